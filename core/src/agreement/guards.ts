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
const checkOwnerInPhase = (at: GuardContext, ...phases: Phase[]): GuardResult =>
  at.isOwner ? checkPhase(at, ...phases) : 'owner_only';
const checkSigningRole = ({ role }: GuardContext): GuardResult =>
  role === 'signer' || role === 'witness' ? null : 'role_forbids';
const checkOwnerOrSigningRole = (at: GuardContext): GuardResult => (at.isOwner ? null : checkSigningRole(at));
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

export const AGREEMENT_GUARDS: Record<AgreementAction, (at: GuardContext) => GuardResult> = {
  freeze: (at) => checkOwnerInPhase(at, 'draft', 'revising'),
  add_participant: (at) => checkOwnerInPhase(at, 'draft', 'revising'),
  add_viewer: (at) => checkOwnerInPhase(at, 'draft', 'revising', 'pending'),
  send: (at) => checkOwnerInPhase(at, 'draft') ?? checkVersionExists(at) ?? findRosterError(at.state),
  revise: (at) => checkOwnerInPhase(at, 'pending'),
  resume: (at) => checkOwnerInPhase(at, 'revising') ?? (rosterChanged(at.state) ? 'roster_changed' : null),
  cancel: (at) => checkOwnerInPhase(at, 'pending', 'revising'),
  delete: (at) => checkOwnerInPhase(at, 'draft'),
  copy: (at) => checkPhase(at, 'completed', 'cancelled', 'expired'),
  sign: (at) =>
    (at.row && findCurrentSignature(at.state, at.row.id) ? 'already_signed' : null) ??
    checkSigningRole(at) ??
    checkPhase(at, 'pending') ??
    checkActiveInvitation(at) ??
    (listPartiesInTurn(at.state).some(({ id }) => id === at.row?.id) ? null : 'not_your_turn'),
  decline: (at) => checkSigningRole(at) ?? checkPhase(at, 'pending') ?? checkActiveInvitation(at),
  disown: (at) => (at.isOwner ? 'role_forbids' : checkActiveInvitation(at)),
  read_history: checkOwnerOrSigningRole,
  export_pdf: checkVersionExists,
  export_evidence: (at) => checkOwnerOrSigningRole(at) ?? (at.phase === 'draft' ? 'not_sent_yet' : null),
};

export const PARTICIPANT_GUARDS: Record<
  ParticipantAction,
  (at: GuardContext, row: Participant) => GuardResult
> = {
  edit: (at, row) => checkOwnerInPhase(at, 'draft', 'revising') ?? checkNotErased(row),
  correct_contact: (at, row) =>
    checkOwnerInPhase(at, 'draft', 'revising', 'pending') ??
    checkNotErased(row) ??
    checkContactUnlocked(at, row),
  remove: (at) => checkOwnerInPhase(at, 'draft', 'revising'),
  resend: (at, row) =>
    checkOwnerInPhase(at, 'pending') ??
    checkNotErased(row) ??
    (row.bar && `participant_${row.bar}`) ??
    checkInviteState(row, 'declined', 'revoked'),
  revoke: (at, row) =>
    (sentRole(at.state, row) === 'viewer'
      ? checkOwnerInPhase(at, at.phase)
      : checkOwnerInPhase(at, 'pending', 'revising')) ??
    checkNotErased(row) ??
    checkInviteState(row, 'declined'),
};

export function createGuardContext({ state, now }: AgreementSnapshot, standing: CallerAccess): GuardContext {
  return { state, now, ...standing, phase: phaseOf(state.agreement, now) };
}

export function requireGuardContext(moment: AgreementSnapshot, caller: Caller): GuardContext {
  return createGuardContext(moment, requireCallerAccess(moment.state, caller));
}

export function authorizeAction(
  moment: AgreementSnapshot,
  caller: Caller,
  action: AgreementAction,
): GuardContext {
  const situation = requireGuardContext(moment, caller);
  refuseIf(AGREEMENT_GUARDS[action](situation));
  return situation;
}

/** One of the owner's rows, for an action whose guard comes next. */
export function getParticipantAsOwner(
  moment: AgreementSnapshot,
  caller: Caller,
  participantId: string,
): Participant {
  if (!requireCallerAccess(moment.state, caller).isOwner) refuse('owner_only');
  return listCurrentParticipants(moment.state).find(({ id }) => id === participantId) ?? refuse('not_found');
}

export function authorizeParticipantAction(
  moment: AgreementSnapshot,
  caller: Caller,
  action: ParticipantAction,
  participantId: string,
): Participant {
  const row = getParticipantAsOwner(moment, caller, participantId);
  refuseIf(PARTICIPANT_GUARDS[action](requireGuardContext(moment, caller), row));
  return row;
}
