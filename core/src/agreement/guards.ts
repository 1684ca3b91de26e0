import type { AgreementAction, ParticipantAction } from '../api/views';
import { refuse, refuseIf, type ErrorCode } from '../errors';
import type { Instant } from '../time';
import { isLive, isOwnersRow, sentRole, standingOf, type Standing } from './access';
import type { AgreementState, Caller, Participant, Phase } from './model';
import { countingSignature, inTurn, phaseOf } from './progress';
import { currentRows, rosterChanged, findRosterError } from './roster';

// Who may do what, and when. A guard gives the reason against an action, or null. The rules refuse by these
// and the views list what they allow, so a screen never offers what the server would refuse.

export interface Moment {
  state: AgreementState;
  now: Instant;
}

export interface Situation extends Moment, Standing {
  phase: Phase;
}

type Reason = ErrorCode | null;

const PHASE_REASON: Record<Phase, ErrorCode> = {
  draft: 'not_sent_yet',
  revising: 'being_revised',
  pending: 'out_for_signature',
  completed: 'agreement_completed',
  cancelled: 'agreement_cancelled',
  expired: 'agreement_expired',
};

const during = ({ phase }: Situation, ...phases: Phase[]): Reason =>
  phases.includes(phase) ? null : PHASE_REASON[phase];
const asOwner = (at: Situation, ...phases: Phase[]): Reason =>
  at.isOwner ? during(at, ...phases) : 'owner_only';
const asParty = ({ role }: Situation): Reason =>
  role === 'signer' || role === 'witness' ? null : 'role_forbids';
const asOwnerOrParty = (at: Situation): Reason => (at.isOwner ? null : asParty(at));
const onceFrozen = ({ state }: Situation): Reason => (state.version ? null : 'no_version');
const unlessErased = (row: Participant): Reason => (row.erasedAt ? 'participant_erased' : null);

function whileState(row: Participant, ...alsoAllowed: ('declined' | 'revoked')[]): Reason {
  if (isLive(row) || alsoAllowed.some((state) => state === row.inviteState)) return null;
  if (row.inviteState === 'not_sent') return 'participant_not_invited';
  if (row.inviteState === 'signed') return 'participant_signed';
  return row.inviteState === 'declined' ? 'participant_declined' : 'participant_revoked';
}

const whileLive = ({ row }: Situation): Reason => (row ? whileState(row) : 'role_forbids');

/** Once others have signed beside a proven contact, changing it would swap a party under their signatures. */
function contactLock({ state }: Situation, row: Participant): Reason {
  const signers = state.participants.filter(({ id }) =>
    state.signatures.some(({ participantId }) => participantId === id),
  );
  const reliedOn =
    row.codePassedAt && row.bar !== 'wrong_contact' && signers.some((signer) => !isOwnersRow(state, signer));
  return signers.some(({ id }) => id === row.id) || reliedOn ? 'contact_locked' : null;
}

export const AGREEMENT_GUARDS: Record<AgreementAction, (at: Situation) => Reason> = {
  freeze: (at) => asOwner(at, 'draft', 'revising'),
  add_participant: (at) => asOwner(at, 'draft', 'revising'),
  add_viewer: (at) => asOwner(at, 'draft', 'revising', 'pending'),
  send: (at) => asOwner(at, 'draft') ?? onceFrozen(at) ?? findRosterError(at.state),
  revise: (at) => asOwner(at, 'pending'),
  resume: (at) => asOwner(at, 'revising') ?? (rosterChanged(at.state) ? 'roster_changed' : null),
  cancel: (at) => asOwner(at, 'pending', 'revising'),
  delete: (at) => asOwner(at, 'draft'),
  copy: (at) => during(at, 'completed', 'cancelled', 'expired'),
  sign: (at) =>
    (at.row && countingSignature(at.state, at.row.id) ? 'already_signed' : null) ??
    asParty(at) ??
    during(at, 'pending') ??
    whileLive(at) ??
    (inTurn(at.state).some(({ id }) => id === at.row?.id) ? null : 'not_your_turn'),
  decline: (at) => asParty(at) ?? during(at, 'pending') ?? whileLive(at),
  disown: (at) => (at.isOwner ? 'role_forbids' : whileLive(at)),
  read_history: asOwnerOrParty,
  export_pdf: onceFrozen,
  export_evidence: (at) => asOwnerOrParty(at) ?? (at.phase === 'draft' ? 'not_sent_yet' : null),
};

export const PARTICIPANT_GUARDS: Record<ParticipantAction, (at: Situation, row: Participant) => Reason> = {
  edit: (at, row) => asOwner(at, 'draft', 'revising') ?? unlessErased(row),
  correct_contact: (at, row) =>
    asOwner(at, 'draft', 'revising', 'pending') ?? unlessErased(row) ?? contactLock(at, row),
  remove: (at) => asOwner(at, 'draft', 'revising'),
  resend: (at, row) =>
    asOwner(at, 'pending') ??
    unlessErased(row) ??
    (row.bar && `participant_${row.bar}`) ??
    whileState(row, 'declined', 'revoked'),
  revoke: (at, row) =>
    (sentRole(at.state, row) === 'viewer' ? asOwner(at, at.phase) : asOwner(at, 'pending', 'revising')) ??
    unlessErased(row) ??
    whileState(row, 'declined'),
};

export function situate({ state, now }: Moment, standing: Standing): Situation {
  return { state, now, ...standing, phase: phaseOf(state.agreement, now) };
}

export function situationOf(moment: Moment, caller: Caller): Situation {
  return situate(moment, standingOf(moment.state, caller));
}

export function allow(moment: Moment, caller: Caller, action: AgreementAction): Situation {
  const situation = situationOf(moment, caller);
  refuseIf(AGREEMENT_GUARDS[action](situation));
  return situation;
}

/** One of the owner's rows, for an action whose guard comes next. */
export function ownersRow(moment: Moment, caller: Caller, participantId: string): Participant {
  if (!standingOf(moment.state, caller).isOwner) refuse('owner_only');
  return currentRows(moment.state).find(({ id }) => id === participantId) ?? refuse('not_found');
}

export function allowOn(
  moment: Moment,
  caller: Caller,
  action: ParticipantAction,
  participantId: string,
): Participant {
  const row = ownersRow(moment, caller, participantId);
  refuseIf(PARTICIPANT_GUARDS[action](situationOf(moment, caller), row));
  return row;
}
