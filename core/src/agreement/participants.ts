import type { Input } from '../api/requests';
import { refuse } from '../errors';
import { LIMITS } from '../limits';
import { parseContact } from '../people/contact';
import { parseSingleLine } from '../text/normalize';
import { hasAccess, getNextEpochs } from './access';
import type { Change } from './change';
import type { ParticipantSnapshot } from './events';
import { authorizeAction, authorizeParticipantAction, getParticipantAsOwner } from './guards';
import { invite, spendInvitationQuota, notifySignedParticipants } from './invitations';
import type { AgreementState, Caller, Channel, Participant, Role } from './model';
import { sealedRoster } from './progress';
import { listCurrentParticipants, draftRoster } from './roster';

/** What a row knows of whoever is behind a contact that has not been written to yet: nothing. */
const UNINVITED_FIELDS = {
  userId: null,
  inviteState: 'not_sent',
  bar: null,
  declaredName: null,
  language: null,
  deliveryFailure: null,
  codePassedAt: null,
} as const;

function buildParticipantSnapshot(change: Change, row: Participant): ParticipantSnapshot {
  const { id: participantId, role, order, channel } = row;
  return {
    participantId,
    role,
    order,
    channel,
    nameCommitment: change.computeCommitment(row.name, row.nameSalt),
    contactCommitment: change.computeCommitment(row.contact, row.contactSalt),
  };
}

function requireFreeContact(change: Change, channel: Channel, contact: string): void {
  const phoneRefusal = channel === 'phone' && change.context.findPhoneError(contact);
  if (phoneRefusal) refuse(phoneRefusal, { field: 'contact' });
  const holder = listCurrentParticipants(change.state).find((row) => row.contact === contact);
  if (holder) refuse('duplicate_contact', { field: 'contact', name: holder.name ?? undefined });
}

/** A viewer holds nobody up, and so has no place in the order. */
function normalizeOrder(role: Role, order: number | null): number | null {
  return role === 'viewer' ? null : order;
}

export function addParticipant(change: Change, caller: Caller, input: Input<'addParticipant'>): string {
  const { role, channel, id = change.context.newId() } = input;
  const { phase, state } = authorizeAction(
    change,
    caller,
    role === 'viewer' ? 'add_viewer' : 'add_participant',
  );
  const name = parseSingleLine(input.name, 'name', LIMITS.name);
  const contact = parseContact(channel, input.contact, input.region);
  const earlier = state.participants.find((row) => row.id === id);
  // The same request again, as after a time-out.
  if (
    earlier &&
    !earlier.removedAt &&
    earlier.contact === contact &&
    earlier.name === name &&
    earlier.role === role
  )
    return id;
  requireFreeContact(change, channel, contact);
  if (earlier) refuse('invalid_input', { field: 'id' });
  if (listCurrentParticipants(state).length >= LIMITS.participants)
    refuse('too_many_participants', { limit: LIMITS.participants });

  const row: Participant = {
    ...UNINVITED_FIELDS,
    id,
    agreementId: state.agreement.id,
    addedSeq: state.agreement.headSeq + 1,
    name,
    nameSalt: change.newSalt(),
    role,
    channel,
    contact,
    contactSalt: change.newSalt(),
    order: normalizeOrder(role, input.order ?? null),
    declineNotes: [],
    linkEpoch: 0,
    accessEpoch: 0,
    linkSentAt: null,
    removedAt: null,
    erasedAt: null,
  };
  change.updateState({ participants: [...state.participants, row] });
  change.appendEvent('participant_added', buildParticipantSnapshot(change, row));
  if (phase === 'pending') invite(change, [row]);
  return id;
}

function editDetails(change: Change, caller: Caller, input: Input<'updateParticipant'>): void {
  const row = getParticipantAsOwner(change, caller, input.participantId);
  const name = input.name === undefined ? row.name : parseSingleLine(input.name, 'name', LIMITS.name);
  const role = input.role ?? row.role;
  const order = normalizeOrder(role, input.order === undefined ? row.order : input.order);
  if (name === row.name && role === row.role && order === row.order) return;
  authorizeParticipantAction(change, caller, 'edit', row.id);
  // Disclosing one salt must not open the commitments to earlier names.
  const nameSalt = name === row.name ? row.nameSalt : change.newSalt();
  change.appendEvent(
    'participant_updated',
    buildParticipantSnapshot(change, change.setParticipant(row.id, { name, nameSalt, role, order })),
  );
}

function correctContact(change: Change, caller: Caller, input: Input<'updateParticipant'>): void {
  const row = getParticipantAsOwner(change, caller, input.participantId);
  const channel = input.channel ?? row.channel;
  if (channel === row.channel && input.contact === undefined) return;
  const contact = parseContact(channel, input.contact ?? '', input.region);
  if (contact === row.contact) return;
  authorizeParticipantAction(change, caller, 'correct_contact', row.id);
  requireFreeContact(change, channel, contact);

  const corrected = change.setParticipant(row.id, {
    ...UNINVITED_FIELDS,
    ...getNextEpochs(row),
    channel,
    contact,
    contactSalt: change.newSalt(),
    // The notes belong to the previous contact, whose account deletion would no longer reach this row.
    declineNotes: [],
  });
  change.appendEvent(
    row.linkSentAt ? 'contact_corrected' : 'participant_updated',
    buildParticipantSnapshot(change, corrected),
  );
  if (row.linkSentAt) notifySignedParticipants(change, 'contact_corrected', row.id);
  spendInvitationQuota(change, change.messages.length);
  if (change.state.agreement.status === 'pending') invite(change, [corrected]);
}

/** Fields that are given as they already stand are no change, so a retry is harmless. */
export function updateParticipant(change: Change, caller: Caller, input: Input<'updateParticipant'>): void {
  editDetails(change, caller, input);
  correctContact(change, caller, input);
}

/** Someone who was ever invited leaves the roster but stays in the record. */
export function removeParticipant(change: Change, caller: Caller, participantId: string): void {
  const row = authorizeParticipantAction(change, caller, 'remove', participantId);
  if (row.linkSentAt || row.erasedAt)
    change.setParticipant(row.id, { removedAt: change.now, ...(hasAccess(row) && getNextEpochs(row)) });
  else change.updateState({ participants: change.state.participants.filter(({ id }) => id !== row.id) });
  change.appendEvent('participant_removed', { participantId });
  if (hasAccess(row)) change.notifyParticipant(row.id, 'removed');
}

/**
 * Returns the `order` value of each of `stepCount` steps. A sealed roster's values can have gaps, such as 1 and 3.
 * They are reused where they fit, so that the same sequence does not count as a changed roster.
 */
function getStepOrders(state: AgreementState, stepCount: number): number[] {
  const sealedOrders = [...new Set(sealedRoster(state).flatMap(({ order }) => order ?? []))];
  if (sealedOrders.length === stepCount) return sealedOrders;
  return Array.from({ length: stepCount }, (_, index) => index + 1);
}

export function setOrder(change: Change, caller: Caller, { steps }: Input<'setOrder'>): void {
  authorizeAction(change, caller, 'add_participant');
  const roster = draftRoster(change.state);
  if (steps && steps.flat().length !== roster.length) refuse('order_incomplete', { field: 'steps' });
  const stepOrders = getStepOrders(change.state, steps?.length ?? 0);
  function getOrder(participantId: string): number | null {
    if (!steps) return null;
    const stepIndex = steps.findIndex((step) => step.includes(participantId));
    return stepOrders[stepIndex] ?? refuse('order_incomplete', { field: 'steps' });
  }
  const orders = roster.map(({ id }) => ({ participantId: id, order: getOrder(id) }));
  if (orders.every(({ order }, index) => order === roster[index]?.order)) return;
  for (const { participantId, order } of orders) change.setParticipant(participantId, { order });
  change.appendEvent('order_changed', { orders });
}
