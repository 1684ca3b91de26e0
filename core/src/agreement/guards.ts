import type { AgreementAction, ParticipantAction } from '../api/views';
import { refuse, refuseIf, type ErrorCode } from '../errors';
import type { Instant } from '../time';
import {
  hasActiveInvitation,
  isOwnerParticipant,
  sentRole,
  requireCallerAccess,
  type CallerAccess,
} from './access';
import type { AgreementState, Caller, Participant, Phase } from './model';
import { findCurrentSignature, listPartiesInTurn, phaseOf } from './progress';
import { listCurrentParticipants, rosterChanged, findRosterError } from './roster';

// Who may do what, and when. A guard gives the reason against an action, or null. The rules refuse by these
// and the views list what they allow, so a screen never offers what the server would refuse.

export interface AgreementSnapshot {
  state: AgreementState;
  now: Instant;
}

export interface GuardContext extends AgreementSnapshot, CallerAccess {
  phase: Phase;
}

type GuardResult = ErrorCode | null;

const PHASE_REASON: Record<Phase, ErrorCode> = {
  draft: 'not_sent_yet',
  revising: 'being_revised',
  pending: 'out_for_signature',
  completed: 'agreement_completed',
  cancelled: 'agreement_cancelled',
  expired: 'agreement_expired',
};

const checkPhase = ({ phase }: GuardContext, ...phases: Phase[]): GuardResult =>
  phases.includes(phase) ? null : PHASE_REASON[phase];
const checkOwnerInPhase = (guardContext: GuardContext, ...phases: Phase[]): GuardResult =>
  guardContext.isOwner ? checkPhase(guardContext, ...phases) : 'owner_only';
const checkSigningRole = ({ role }: GuardContext): GuardResult =>
  role === 'signer' || role === 'witness' ? null : 'role_forbids';
const checkOwnerOrSigningRole = (guardContext: GuardContext): GuardResult =>
  guardContext.isOwner ? null : checkSigningRole(guardContext);
const checkVersionExists = ({ state }: GuardContext): GuardResult => (state.version ? null : 'no_version');
const checkNotErased = (row: Participant): GuardResult => (row.erasedAt ? 'participant_erased' : null);

function checkInviteState(row: Participant, ...alsoAllowed: ('declined' | 'revoked')[]): GuardResult {
  if (hasActiveInvitation(row) || alsoAllowed.some((state) => state === row.inviteState)) return null;
  if (row.inviteState === 'not_sent') return 'participant_not_invited';
  if (row.inviteState === 'signed') return 'participant_signed';
  return row.inviteState === 'declined' ? 'participant_declined' : 'participant_revoked';
}

const checkActiveInvitation = ({ row }: GuardContext): GuardResult =>
  row ? checkInviteState(row) : 'role_forbids';

/** Once others have signed beside a proven contact, changing it would swap a party under their signatures. */
function checkContactUnlocked({ state }: GuardContext, row: Participant): GuardResult {
  const signers = state.participants.filter(({ id }) =>
    state.signatures.some(({ participantId }) => participantId === id),
  );
  const reliedOn =
    row.codePassedAt &&
    row.bar !== 'wrong_contact' &&
    signers.some((signer) => !isOwnerParticipant(state, signer));
  return signers.some(({ id }) => id === row.id) || reliedOn ? 'contact_locked' : null;
}

export const AGREEMENT_GUARDS: Record<AgreementAction, (guardContext: GuardContext) => GuardResult> = {
  freeze: (guardContext) => checkOwnerInPhase(guardContext, 'draft', 'revising'),
  add_participant: (guardContext) => checkOwnerInPhase(guardContext, 'draft', 'revising'),
  add_viewer: (guardContext) => checkOwnerInPhase(guardContext, 'draft', 'revising', 'pending'),
  send: (guardContext) =>
    checkOwnerInPhase(guardContext, 'draft') ??
    checkVersionExists(guardContext) ??
    findRosterError(guardContext.state),
  revise: (guardContext) => checkOwnerInPhase(guardContext, 'pending'),
  resume: (guardContext) =>
    checkOwnerInPhase(guardContext, 'revising') ??
    (rosterChanged(guardContext.state) ? 'roster_changed' : null),
  cancel: (guardContext) => checkOwnerInPhase(guardContext, 'pending', 'revising'),
  delete: (guardContext) => checkOwnerInPhase(guardContext, 'draft'),
  copy: (guardContext) => checkPhase(guardContext, 'completed', 'cancelled', 'expired'),
  sign: (guardContext) =>
    (guardContext.row && findCurrentSignature(guardContext.state, guardContext.row.id)
      ? 'already_signed'
      : null) ??
    checkSigningRole(guardContext) ??
    checkPhase(guardContext, 'pending') ??
    checkActiveInvitation(guardContext) ??
    (listPartiesInTurn(guardContext.state).some(({ id }) => id === guardContext.row?.id)
      ? null
      : 'not_your_turn'),
  decline: (guardContext) =>
    checkSigningRole(guardContext) ??
    checkPhase(guardContext, 'pending') ??
    checkActiveInvitation(guardContext),
  disown: (guardContext) => (guardContext.isOwner ? 'role_forbids' : checkActiveInvitation(guardContext)),
  read_history: checkOwnerOrSigningRole,
  export_pdf: checkVersionExists,
  export_evidence: (guardContext) =>
    checkOwnerOrSigningRole(guardContext) ?? (guardContext.phase === 'draft' ? 'not_sent_yet' : null),
};

export const PARTICIPANT_GUARDS: Record<
  ParticipantAction,
  (guardContext: GuardContext, row: Participant) => GuardResult
> = {
  edit: (guardContext, row) => checkOwnerInPhase(guardContext, 'draft', 'revising') ?? checkNotErased(row),
  correct_contact: (guardContext, row) =>
    checkOwnerInPhase(guardContext, 'draft', 'revising', 'pending') ??
    checkNotErased(row) ??
    checkContactUnlocked(guardContext, row),
  remove: (guardContext) => checkOwnerInPhase(guardContext, 'draft', 'revising'),
  resend: (guardContext, row) =>
    checkOwnerInPhase(guardContext, 'pending') ??
    checkNotErased(row) ??
    (row.bar && `participant_${row.bar}`) ??
    checkInviteState(row, 'declined', 'revoked'),
  revoke: (guardContext, row) =>
    (sentRole(guardContext.state, row) === 'viewer'
      ? checkOwnerInPhase(guardContext, guardContext.phase)
      : checkOwnerInPhase(guardContext, 'pending', 'revising')) ??
    checkNotErased(row) ??
    checkInviteState(row, 'declined'),
};

export function createGuardContext({ state, now }: AgreementSnapshot, standing: CallerAccess): GuardContext {
  return { state, now, ...standing, phase: phaseOf(state.agreement, now) };
}

export function requireGuardContext(snapshot: AgreementSnapshot, caller: Caller): GuardContext {
  return createGuardContext(snapshot, requireCallerAccess(snapshot.state, caller));
}

export function authorizeAction(
  snapshot: AgreementSnapshot,
  caller: Caller,
  action: AgreementAction,
): GuardContext {
  const guardContext = requireGuardContext(snapshot, caller);
  refuseIf(AGREEMENT_GUARDS[action](guardContext));
  return guardContext;
}

/** One of the owner's rows, for an action whose guard comes next. */
export function getParticipantAsOwner(
  snapshot: AgreementSnapshot,
  caller: Caller,
  participantId: string,
): Participant {
  if (!requireCallerAccess(snapshot.state, caller).isOwner) refuse('owner_only');
  return (
    listCurrentParticipants(snapshot.state).find(({ id }) => id === participantId) ?? refuse('not_found')
  );
}

export function authorizeParticipantAction(
  snapshot: AgreementSnapshot,
  caller: Caller,
  action: ParticipantAction,
  participantId: string,
): Participant {
  const row = getParticipantAsOwner(snapshot, caller, participantId);
  refuseIf(PARTICIPANT_GUARDS[action](requireGuardContext(snapshot, caller), row));
  return row;
}
