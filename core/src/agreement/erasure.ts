import { LIFETIME } from '../limits';
import { addMilliseconds } from '../time';
import { belongsTo, hasAccess, getNextEpochs } from './access';
import type { Change } from './change';
import type { ErasedPart, EventPayloads } from './events';
import { voidSignatures } from './freeze';
import type { AgreementSnapshot } from './guards';
import { cancel } from './lifecycle';
import type { AccountCaller, AgreementState, Participant, RosterEntry, Signature } from './model';
import { phaseOf, sealedRoster, statusOf } from './progress';

const PERSONAL_DATA_PARTS: ErasedPart[] = ['name', 'contact', 'declared_name', 'user_agent', 'notes'];

/** A row that was answered with "This isn't me" names another person, unless it had already signed. */
function isMisaddressed({ signatures }: AgreementState, row: Participant): boolean {
  return row.bar === 'wrong_contact' && !signatures.some(({ participantId }) => participantId === row.id);
}

/** Keeps the name, so that the owner can still correct the contact. */
function eraseContactOnly(change: Change, participantId: string): void {
  change.setParticipant(participantId, {
    userId: null,
    contact: null,
    contactSalt: null,
    language: null,
    declineNotes: [],
  });
  change.appendEvent('person_erased', { participantId, parts: ['contact', 'notes'] });
}

/** Takes a deleted account out of an agreement. `eraseDeletedParticipants` then removes what is known of the person. */
export function detachDeletedAccount(change: Change, account: AccountCaller): void {
  if (change.state.agreement.ownerId === account.userId) {
    if (['pending', 'revising'].includes(phaseOf(change.state.agreement, change.now)))
      cancel(change, account);
    change.updateState({ owner: { ...change.state.owner, legalName: null, email: null } });
    change.appendEvent('owner_erased', {});
  }
  const open = ['draft', 'pending'].includes(statusOf(change.state.agreement, change.now));
  for (const row of change.state.participants.filter((participant) => belongsTo(participant, account))) {
    if (isMisaddressed(change.state, row)) {
      eraseContactOnly(change, row.id);
      continue;
    }
    change.setParticipant(row.id, { erasedAt: change.now, userId: null, ...getNextEpochs(row) });
    if (!open) continue;
    change.setParticipant(row.id, { inviteState: 'declined' });
    voidSignatures(change, ({ participantId }) => participantId === row.id);
    if (hasAccess(row) && row.role !== 'viewer') change.notifyOwner('someone_left', row.id);
  }
}

export function isErasurePending(row: Participant): boolean {
  return row.erasedAt !== null && row.contact !== null;
}

/** Applies a `person_erased` event to `roster`. */
export function redactRosterEntry(
  roster: RosterEntry[],
  { participantId, parts }: EventPayloads['person_erased'],
): RosterEntry[] {
  return roster.map((entry) =>
    entry.id === participantId && parts.includes('name') ? { ...entry, name: null, nameSalt: null } : entry,
  );
}

/** What a `person_erased` event clears in that person's stored signatures. */
export function erasedSignatureFields(parts: ErasedPart[]): Partial<Signature> & { drawnImagePng?: null } {
  return {
    contact: null,
    contactSalt: null,
    declaredName: null,
    declaredNameSalt: null,
    userAgent: null,
    userAgentSalt: null,
    ...(parts.includes('assertion') && { assertion: null }),
    ...(parts.includes('image') && { drawnImagePng: null }),
  };
}

/**
 * In a completed agreement, call this only once the sealed files exist: they are made from these names.
 * The store applies each `person_erased` event to signatures and earlier rosters.
 */
export function eraseDeletedParticipants(change: Change): void {
  const finalParties = change.state.agreement.status === 'completed' ? sealedRoster(change.state) : [];
  for (const { id } of change.state.participants.filter(isErasurePending)) {
    const { version } = change.state;
    const isFinalParty = finalParties.some((party) => party.id === id);
    const parts: ErasedPart[] = isFinalParty
      ? PERSONAL_DATA_PARTS
      : [...PERSONAL_DATA_PARTS, 'image', 'assertion'];
    change.setParticipant(id, {
      name: null,
      nameSalt: null,
      contact: null,
      contactSalt: null,
      declaredName: null,
      language: null,
      declineNotes: [],
    });
    const erasure = { participantId: id, parts };
    if (version?.roster)
      change.updateState({ version: { ...version, roster: redactRosterEntry(version.roster, erasure) } });
    change.appendEvent('person_erased', erasure);
  }
}

/** Cancellation notices are composed from the agreement when they are delivered. */
function mayHaveQueuedNotices({ state: { agreement, participants }, now }: AgreementSnapshot): boolean {
  const isRecent = addMilliseconds(agreement.closedAt ?? now, LIFETIME.queuedMessage) > now;
  return agreement.status === 'cancelled' && isRecent && participants.some(hasAccess);
}

/** An agreement stays while its owner or any signer or witness remains, guests included. */
export function shouldDeleteAgreement(snapshot: AgreementSnapshot): boolean {
  const { state } = snapshot;
  const isErased = (id: string): boolean => state.participants.some((row) => row.id === id && row.erasedAt);
  const hasParty = state.owner.email !== null || sealedRoster(state).some(({ id }) => !isErased(id));
  return !hasParty && !mayHaveQueuedNotices(snapshot);
}
