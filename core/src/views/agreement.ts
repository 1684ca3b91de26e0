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

function summarize(guardContext: GuardContext, statuses: ParticipantStatus[]): AgreementSummary {
  const { state, now, phase, isOwner } = guardContext;
  const { id, title, updatedAt, expiresAt } = state.agreement;
  const required = statuses.filter(({ row }) => row.role !== 'viewer');
  return {
    id,
    title,
    status: statusOf(state.agreement, now),
    phase,
    isOwner,
    versionNumber: state.version?.number ?? null,
    signedCount: required.filter(({ row }) => findCurrentSignature(state, row.id)).length,
    requiredCount: required.length,
    yourTurn: !AGREEMENT_GUARDS.sign(guardContext),
    waitingFor: statuses.filter(({ theirTurn }) => theirTurn).map(({ row }) => row.name),
    trouble: (phase === 'pending' && findBlockedParticipant(guardContext, statuses)?.label) || null,
    updatedAt,
    expiresAt,
  };
}

export function agreementSummary(snapshot: AgreementSnapshot, caller: Caller): AgreementSummary {
  const guardContext = requireGuardContext(snapshot, caller);
  return summarize(guardContext, listParticipantStatuses(guardContext));
}

export function agreementView(change: Change, caller: Caller): AgreementView {
  const guardContext = requireGuardContext(change, caller);
  const { agreement, owner, version } = guardContext.state;
  const statuses = listParticipantStatuses(guardContext);
  const actions = Object.keys(AGREEMENT_GUARDS) as AgreementAction[];
  return {
    ...summarize(guardContext, statuses),
    ownerName: owner.legalName,
    verificationCode: version && agreement.verificationCode,
    verifyUrl: version && buildVerificationUrl(change.context.publicUrl, agreement.verificationCode),
    createdAt: agreement.createdAt,
    closedAt: closedAt(agreement, guardContext.now),
    currentVersion: version && versionView(version),
    participants: statuses.map((participantStatus) =>
      toParticipantView(guardContext, caller, participantStatus),
    ),
    actions: actions.filter((action) => !AGREEMENT_GUARDS[action](guardContext)),
    blocker: findBlocker(guardContext, statuses),
  };
}
