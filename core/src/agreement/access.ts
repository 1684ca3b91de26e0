import { refuse, type ErrorCode } from '../errors';
import type { AccountCaller, AgreementState, Caller, Participant, Role } from './model';
import { sealedRoster } from './progress';

/** What a caller is to an agreement. Owner is a permission, so the owner may have a row and a role as well. */
export interface CallerAccess {
  isOwner: boolean;
  row: Participant | null;
  role: Role | null;
}

export function belongsTo(row: Participant, account: { userId: string; email: string | null }): boolean {
  if (row.erasedAt) return false;
  return row.channel === 'email' ? row.contact === account.email : row.userId === account.userId;
}

export function isOwnerParticipant({ agreement, owner }: AgreementState, row: Participant): boolean {
  return belongsTo(row, { userId: agreement.ownerId, email: owner.email });
}

export function hasAccess(row: Participant): boolean {
  return (
    !row.removedAt &&
    !row.erasedAt &&
    !row.bar &&
    row.inviteState !== 'not_sent' &&
    row.inviteState !== 'revoked'
  );
}

export function hasActiveInvitation(row: Participant): boolean {
  return hasAccess(row) && (row.inviteState === 'sent' || row.inviteState === 'opened');
}

/** The role that was sent, which a revision does not change until it is frozen. */
export function sentRole(state: AgreementState, row: Participant): Role {
  return sealedRoster(state).find(({ id }) => id === row.id)?.role ?? 'viewer';
}

/** Returns the name on the sealed roster, or the row's own name if it is not on that roster. */
export function getSentName(state: AgreementState, row: Participant): string | null {
  return (sealedRoster(state).find(({ id }) => id === row.id) ?? row).name;
}

/** Why a link, code or ceremony from that epoch no longer lets anyone in. */
export function findAccessError(row: Participant, accessEpoch: number): ErrorCode | null {
  if (hasAccess(row) && row.accessEpoch === accessEpoch) return null;
  if (row.bar) return row.bar === 'wrong_contact' ? 'link_disowned' : 'link_under_age';
  return row.removedAt || row.erasedAt || row.inviteState === 'revoked' ? 'link_revoked' : 'link_corrected';
}

/** The fields that kill a row's links, codes and ceremonies. */
export function getNextEpochs(row: Participant): Partial<Participant> {
  return { linkEpoch: row.linkEpoch + 1, accessEpoch: row.accessEpoch + 1 };
}

/** An account can have two rows, one by e-mail and one by phone. A row on the sealed roster takes precedence. */
export function findAccountParticipant(state: AgreementState, account: AccountCaller): Participant | null {
  const rows = state.participants
    .filter((row) => belongsTo(row, account) && hasAccess(row))
    .sort((first, second) => first.addedSeq - second.addedSeq);
  return rows.find((row) => sentRole(state, row) !== 'viewer') ?? rows[0] ?? null;
}

/** Someone without access learns no more than a stranger does. */
export function requireCallerAccess(state: AgreementState, caller: Caller): CallerAccess {
  if (caller.kind === 'guest') {
    const row = state.participants.find(({ id }) => id === caller.participantId);
    if (!row || findAccessError(row, caller.accessEpoch)) refuse('not_found');
    if (!row.declaredName) refuse('eligibility_needed');
    return { isOwner: false, row, role: sentRole(state, row) };
  }
  const isOwner = state.agreement.ownerId === caller.userId;
  const row = findAccountParticipant(state, caller);
  if (!isOwner && !row) refuse('not_found');
  return { isOwner, row, role: row && sentRole(state, row) };
}
