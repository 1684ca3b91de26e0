import { CEREMONY_STEPS, type CeremonyStep } from '../agreement/events';
import type { Surface } from '../agreement/model';
import type { CeremonyView, CodeSent } from '../api/ceremony-views';
import type { Receipt, VersionView } from '../api/views';

import type { Drawing } from './drawing';

/** What the device, and not the server, said no to. */
export type DeviceErrorCode = 'passkey_unused' | 'unlock_cancelled' | 'no_lock';
export type CeremonyError = DeviceErrorCode | Error;

export interface CeremonyState {
  /** False until what was kept on the device has been read and held against the server. */
  isRestored: boolean;
  /** The code that is awaited. `deadline` is on the device's clock, which may differ from the server's. */
  code: (CodeSent & { deadline: number }) | null;
  token: string | null;
  view: CeremonyView | null;
  /** The version that was read, with the hash that this device computed. Nothing else is ever signed. */
  reviewed: Pick<VersionView, 'id' | 'number' | 'title' | 'sha256'> | null;
  drawing: Drawing;
  confirming: boolean;
  isConfirmDisabled: boolean;
  receipt: Receipt | null;
  /** True if `receipt` came with an `already_signed` response. */
  wasAlreadySigned: boolean;
  busy: boolean;
  problem: CeremonyError | null;
}

export const INITIAL_CEREMONY_STATE: CeremonyState = {
  isRestored: false,
  code: null,
  token: null,
  view: null,
  reviewed: null,
  drawing: [],
  confirming: false,
  isConfirmDisabled: false,
  receipt: null,
  wasAlreadySigned: false,
  busy: false,
  problem: null,
};

type Stage = CeremonyStep | 'loading' | 'start' | 'eligibility' | 'review' | 'blocked' | 'done';

export function stageOf({ isRestored, code, view, reviewed, confirming, receipt }: CeremonyState): Stage {
  if (!isRestored) return 'loading';
  if (receipt) return 'done';
  if (code) return 'otp';
  if (!view) return 'start';
  if (view.step === 'eligibility') return 'eligibility';
  if (reviewed?.id !== view.versionId || view.step === 'signed') return 'review';
  if (view.blocked) return 'blocked';
  return view.step === 'drawn' && confirming ? 'confirm' : view.step;
}

export function isStep(stage: Stage): stage is CeremonyStep {
  return CEREMONY_STEPS.some((step) => step === stage);
}

export function listSteps(surface: Surface): CeremonyStep[] {
  return CEREMONY_STEPS.filter((step) => surface === 'app' || step !== 'device_auth');
}

/** `stepNumber` starts at 1. */
export function getStepProgress(
  state: CeremonyState,
  surface: Surface,
): { stepNumber: number; stepCount: number } {
  const steps = listSteps(surface);
  const stage = stageOf(state);
  return { stepNumber: isStep(stage) ? steps.indexOf(stage) + 1 : 1, stepCount: steps.length };
}
