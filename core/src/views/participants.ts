import { belongsTo, hasActiveInvitation } from '../agreement/access';
import {
  AGREEMENT_GUARDS,
  PARTICIPANT_GUARDS,
  requireGuardContext,
  type AgreementSnapshot,
  type GuardContext,
} from '../agreement/guards';
import { canBeInvited } from '../agreement/invitations';
import type { Caller, Participant } from '../agreement/model';
import { findCurrentSignature, listPartiesInTurn, sealedRoster } from '../agreement/progress';
import { listCurrentParticipants, draftRoster } from '../agreement/roster';
import type { ParticipantAction, ParticipantLabel, ParticipantView, Remedy } from '../api/views';
import { refuse } from '../errors';
import { LIFETIME } from '../limits';
import { maskContact } from '../people/contact';
import { addMilliseconds } from '../time';
import { REMEDIES_BY_LABEL } from './blocked-labels';

/** A row as this caller knows it, with where it stands. */
export interface ParticipantStatus {
  row: Participant;
  theirTurn: boolean;
  label: ParticipantLabel;
}

function isEditing({ isOwner, state }: GuardContext): boolean {
  return isOwner && state.agreement.status === 'draft';
}

/** The owner of a draft sees the rows being edited. Everyone else sees the roster that was sent. */
function listVisibleParticipants(guardContext: GuardContext): Participant[] {
  const { state } = guardContext;
  if (isEditing(guardContext))
    return [...draftRoster(state), ...listCurrentParticipants(state).filter(({ role }) => role === 'viewer')];
  const parties = sealedRoster(state).flatMap(({ id, name, role, order }) => {
    const row = state.participants.find((participant) => participant.id === id);
    return row ? { ...row, name, role, order } : [];
  });
  const viewers = listCurrentParticipants(state).filter(
    (row) => row.linkSentAt && !parties.some(({ id }) => id === row.id),
  );
  return [...parties, ...viewers.map((row) => ({ ...row, role: 'viewer' as const, order: null }))];
}

function findVoidedVersionNumber({ state }: GuardContext, { id }: Participant): number | null {
  const numbers = state.signatures
    .filter(({ participantId }) => participantId === id)
    .map(({ versionNumber }) => versionNumber);
  return numbers.length === 0 || findCurrentSignature(state, id) ? null : Math.max(...numbers);
}

function getParticipantLabel(
  guardContext: GuardContext,
  row: Participant,
  theirTurn: boolean,
): ParticipantLabel {
  if (row.erasedAt && row.inviteState !== 'signed') return 'erased';
  if (!hasActiveInvitation(row)) return row.bar ?? row.inviteState;
  if (row.deliveryFailure) return 'not_delivered';
  if (guardContext.phase !== 'pending') return row.inviteState;
  if (row.role !== 'viewer' && !theirTurn) return 'waiting';
  if (row.linkSentAt && addMilliseconds(row.linkSentAt, LIFETIME.link) <= guardContext.now)
    return 'link_expired';
  return theirTurn && findVoidedVersionNumber(guardContext, row) ? 'must_sign_again' : row.inviteState;
}

export function listParticipantStatuses(guardContext: GuardContext): ParticipantStatus[] {
  const turn = new Set(
    guardContext.phase === 'pending' ? listPartiesInTurn(guardContext.state).map(({ id }) => id) : [],
  );
  return listVisibleParticipants(guardContext).map((row) => ({
    row,
    theirTurn: turn.has(row.id),
    label: getParticipantLabel(guardContext, row, turn.has(row.id)),
  }));
}

export function listAllowedRemedies(guardContext: GuardContext, { row, label }: ParticipantStatus): Remedy[] {
  const isTemporaryFailure = label === 'not_delivered' && row.deliveryFailure === 'unreachable';
  const remedies: Remedy[] = isTemporaryFailure ? ['resend'] : (REMEDIES_BY_LABEL[label] ?? []);
  return remedies.filter((remedy) =>
    remedy === 'revise'
      ? !AGREEMENT_GUARDS.revise(guardContext)
      : !PARTICIPANT_GUARDS[remedy](guardContext, row),
  );
}

export function toParticipantView(
  guardContext: GuardContext,
  caller: Caller,
  participantStatus: ParticipantStatus,
): ParticipantView {
  const { row, theirTurn, label } = participantStatus;
  const { id, role, channel, order, inviteState, deliveryFailure } = row;
  const isYou =
    caller.kind === 'account' ? belongsTo(row, caller) && !row.removedAt : id === caller.participantId;
  const seesPeople = guardContext.isOwner || guardContext.role !== 'viewer';
  const contact = row.erasedAt ? null : row.contact;
  const othersContact = seesPeople && contact ? maskContact(channel, contact) : null;
  const actions = Object.keys(PARTICIPANT_GUARDS) as ParticipantAction[];
  return {
    id,
    name: row.erasedAt ? null : row.name,
    role,
    channel,
    contact: guardContext.isOwner || isYou ? contact : othersContact,
    order,
    inviteState,
    label,
    isYou,
    theirTurn,
    signedAt: findCurrentSignature(guardContext.state, id)?.signedAt ?? null,
    voidedVersion: findVoidedVersionNumber(guardContext, row),
    declineNote: (seesPeople && label === 'declined' && row.declineNotes.at(-1)?.text) || null,
    deliveryFailure,
    wasInvited: row.linkSentAt !== null,
    willBeInvited: guardContext.isOwner && canBeInvited(row),
    actions: actions.filter((action) => !PARTICIPANT_GUARDS[action](guardContext, row)),
    remedies: listAllowedRemedies(guardContext, participantStatus),
  };
}

export function participantView(
  snapshot: AgreementSnapshot,
  caller: Caller,
  participantId: string,
): ParticipantView {
  const guardContext = requireGuardContext(snapshot, caller);
  return toParticipantView(
    guardContext,
    caller,
    listParticipantStatuses(guardContext).find(({ row }) => row.id === participantId) ?? refuse('not_found'),
  );
}
