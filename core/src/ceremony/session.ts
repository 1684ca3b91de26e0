import type { CeremonyView } from '../api/ceremony-views';
import type { ApiClient } from '../api/client';
import type { Receipt } from '../api/views';
import { ERROR_STATUS, isRefusal, refuse } from '../errors';
import { BLANK, type DeviceProblem } from './state';
import type { CeremonyStore } from './store';

/** The ceremony's side of its talk with the server: who it speaks as, and what each failure leads to. */
interface Session {
  signer(): ApiClient;
  show(view: CeremonyView): Promise<void>;
  showReceipt(receipt: Receipt): Promise<void>;
  /** Asks the server where the ceremony stands. A token that no longer opens it is forgotten. */
  refresh(): Promise<void>;
  handleError(error: unknown): Promise<void>;
  /** Runs one thing at a time, and tells whether it went through. A failure leaves the step as it was. */
  attempt(work: () => Promise<DeviceProblem | void>): Promise<boolean>;
}

export function endsAccess(error: unknown): boolean {
  return (
    isRefusal(error) &&
    (error.code.startsWith('link_') || ['unauthorized', 'not_found', 'ceremony_expired'].includes(error.code))
  );
}

export function createSession(api: ApiClient, { getState, update }: CeremonyStore): Session {
  const signer = (): ApiClient => api.as(getState().token ?? refuse('ceremony_expired'));
  const showReceipt = (receipt: Receipt): Promise<void> =>
    update({ receipt, reviewed: null, drawing: BLANK.drawing, confirming: false });
  const forgetAccess = (): Promise<void> =>
    update({ token: null, view: null, receipt: null, confirming: false });

  async function show(view: CeremonyView): Promise<void> {
    await Promise.all([update({ view, receipt: view.receipt }), view.receipt && showReceipt(view.receipt)]);
  }

  async function refresh(): Promise<void> {
    try {
      if (getState().token) await show(await signer().getCeremony());
    } catch (error) {
      if (!endsAccess(error)) throw error;
      await forgetAccess();
    }
  }

  async function handleError(error: unknown): Promise<void> {
    if (isRefusal(error) && error.details.receipt) {
      await update({ wasAlreadySigned: true });
      return showReceipt(error.details.receipt);
    }
    const previousStep = getState().view?.step;
    if (endsAccess(error)) await forgetAccess();
    // The agreement may have changed, or an earlier request may have succeeded although its response was lost.
    else if (isRefusal(error) && [410, 422].includes(ERROR_STATUS[error.code]))
      await Promise.allSettled([refresh()]);
    const { view } = getState();
    if (!view || view.step === previousStep) await update({ problem: error as Error });
  }

  async function attempt(work: () => Promise<DeviceProblem | void>): Promise<boolean> {
    if (getState().busy) return false;
    void update({ busy: true, problem: null });
    try {
      await update({ problem: (await work()) ?? null });
    } catch (error) {
      await handleError(error);
    }
    await update({ busy: false });
    return !getState().problem;
  }

  return { signer, show, showReceipt, refresh, handleError, attempt };
}
