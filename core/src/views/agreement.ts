import {
  AGREEMENT_GUARDS,
  requireGuardContext,
  type AgreementSnapshot,
  type GuardContext,
} from '../agreement/guards';
import type { Change } from '../agreement/change';
import type { Caller } from '../agreement/model';
import { closedAt, findCurrentSignature, statusOf } from '../agreement/progress';
import type { AgreementAction, AgreementSummary, AgreementView } from '../api/views';
import { buildVerificationUrl } from '../evidence/verification-code';
import { findBlocker, findBlockedParticipant } from './blocker';
import { listParticipantStatuses, toParticipantView, type ParticipantStatus } from './participants';
import { versionView } from './versions';

function summarize(at: GuardContext, places: ParticipantStatus[]): AgreementSummary {
  const { state, now, phase, isOwner } = at;
  const { id, title, updatedAt, expiresAt } = state.agreement;
  const required = places.filter(({ row }) => row.role !== 'viewer');
  return {
    id,
    title,
    status: statusOf(state.agreement, now),
    phase,
    isOwner,
    versionNumber: state.version?.number ?? null,
    signedCount: required.filter(({ row }) => findCurrentSignature(state, row.id)).length,
    requiredCount: required.length,
    yourTurn: !AGREEMENT_GUARDS.sign(at),
    waitingFor: places.filter(({ theirTurn }) => theirTurn).map(({ row }) => row.name),
    trouble: (phase === 'pending' && findBlockedParticipant(at, places)?.label) || null,
    updatedAt,
    expiresAt,
  };
}

export function agreementSummary(moment: AgreementSnapshot, caller: Caller): AgreementSummary {
  const at = requireGuardContext(moment, caller);
  return summarize(at, listParticipantStatuses(at));
}

export function agreementView(change: Change, caller: Caller): AgreementView {
  const at = requireGuardContext(change, caller);
  const { agreement, owner, version } = at.state;
  const places = listParticipantStatuses(at);
  const actions = Object.keys(AGREEMENT_GUARDS) as AgreementAction[];
  return {
    ...summarize(at, places),
    ownerName: owner.legalName,
    verificationCode: version && agreement.verificationCode,
    verifyUrl: version && buildVerificationUrl(change.context.publicUrl, agreement.verificationCode),
    createdAt: agreement.createdAt,
    closedAt: closedAt(agreement, at.now),
    currentVersion: version && versionView(version),
    participants: places.map((place) => toParticipantView(at, caller, place)),
    actions: actions.filter((action) => !AGREEMENT_GUARDS[action](at)),
    blocker: findBlocker(at, places),
  };
}
