import type { Change } from '@handfast/core/agreement/change';
import { erasedSignatureFields, rosterWithout } from '@handfast/core/agreement/erasure';
import type { EventPayloads } from '@handfast/core/agreement/events';
import type { AgreementState } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { buildInputTable } from '../db/json-rows';
import { ceremonies, participants, signatures, versions } from '../db/schema';
import { canOverwriteRows } from '../evidence/overwrite-guard';
import type { HeadSeal } from '../evidence/seal';
import type { Job } from '../jobs/queue';
import { spendQuotas } from '../quotas';
import { beginChange, lockAgreement, type StoredAgreement } from './store';
import { writeChangeRows } from './write-change';

/** The fields that a rule replaced, or null if none. */
export function changedFields<T extends object>(before: T, after: T): Partial<T> | null {
  const changed = Object.entries(after).filter(([field, value]) => before[field as keyof T] !== value);
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<T>) : null;
}

async function saveVersion(
  tx: Db,
  { version: before }: AgreementState,
  { version }: AgreementState,
): Promise<void> {
  if (!version) return;
  if (before?.id !== version.id) return void (await tx.insert(versions).values(version));
  const fields = changedFields(before, version);
  if (fields) await tx.update(versions).set(fields).where(eq(versions.id, version.id));
}

async function deleteRemovedParticipants(
  tx: Db,
  before: AgreementState,
  after: AgreementState,
): Promise<void> {
  const remainingIds = after.participants.map(({ id }) => id);
  const removedIds = before.participants.map(({ id }) => id).filter((id) => !remainingIds.includes(id));
  if (removedIds.length === 0) return;
  await tx
    .delete(participants)
    .where(and(eq(participants.agreementId, after.agreement.id), inArray(participants.id, removedIds)));
}

async function markVoidedSignatures(tx: Db, { events, now }: Change): Promise<void> {
  const signatureIds = events.flatMap(({ type, payload }) =>
    type === 'signature_voided' ? payload.signatureId : [],
  );
  if (signatureIds.length === 0) return;
  await tx.update(signatures).set({ voidedAt: now }).where(inArray(signatures.id, signatureIds));
}

/** Reaches what the rules' state leaves out: whole signatures, earlier rosters and ceremonies. */
async function applyErasure(
  tx: Db,
  agreementId: string,
  { participantId, parts }: EventPayloads['person_erased'],
): Promise<void> {
  await tx
    .update(signatures)
    .set(erasedSignatureFields(parts))
    .where(and(eq(signatures.agreementId, agreementId), eq(signatures.participantId, participantId)));
  await tx
    .update(ceremonies)
    .set({ assertion: null })
    .where(and(eq(ceremonies.agreementId, agreementId), eq(ceremonies.participantId, participantId)));
  const rosterColumns = { id: versions.id, roster: versions.roster };
  const storedRosters = await tx
    .select(rosterColumns)
    .from(versions)
    .where(eq(versions.agreementId, agreementId));
  const erasedRosters = storedRosters.map(({ id, roster }) => ({
    id,
    roster: roster && rosterWithout(roster, participantId),
  }));
  await tx
    .update(versions)
    .set({ roster: sql`input.roster` })
    .from(buildInputTable(rosterColumns, 'rosters'))
    .where(and(eq(versions.agreementId, agreementId), eq(versions.id, sql`input.id`)))
    .execute({ rosters: JSON.stringify(erasedRosters) });
}

function buildJobs({ events, messages }: Change): Job[] {
  const completions = events.filter(({ type }) => type === 'agreement_completed');
  return [
    ...completions.map(({ agreementId }): Job => ({ identifier: 'seal', payload: { agreementId } })),
    ...messages.map((payload): Job => ({ identifier: 'deliver', payload })),
  ];
}

/** Returns the seal of the new head, or null if the stored record was tampered with and must not be sealed again. */
async function renewSeal(
  context: Context,
  tx: Db,
  stored: StoredAgreement,
  change: Change,
): Promise<HeadSeal | null> {
  if (change.events.length === 0) return stored.seal;
  const { agreement } = stored.state;
  const isIntact =
    context.seal.holds(agreement, stored.seal) &&
    (await canOverwriteRows(context, tx, agreement, change.events));
  return isIntact ? context.seal.sealHead(change.state.agreement) : null;
}

/** Stores the state, events, seal, jobs and quota uses of `change` in the transaction `tx`. */
export async function saveChange(
  context: Context,
  tx: Db,
  stored: StoredAgreement,
  change: Change,
  ifBroken: 'refuse' | 'keep_broken',
): Promise<void> {
  const { state: before } = stored;
  const { state: after, events } = change;
  const { agreement } = after;
  const renewedSeal = await renewSeal(context, tx, stored, change);
  if (!renewedSeal && ifBroken === 'refuse') refuse('integrity_error');

  const storedIds = new Set(before.participants.map(({ id }) => id));
  const changedParticipants = after.participants.filter((row) => !before.participants.includes(row));
  await writeChangeRows(tx, agreement.id, {
    updatedAgreements:
      agreement === before.agreement ? [] : [{ ...agreement, ...(renewedSeal ?? stored.seal) }],
    addedParticipants: changedParticipants.filter(({ id }) => !storedIds.has(id)),
    updatedParticipants: changedParticipants.filter(({ id }) => storedIds.has(id)),
    events,
    jobs: buildJobs(change),
  });
  await saveVersion(tx, before, after);
  await deleteRemovedParticipants(tx, before, after);
  await markVoidedSignatures(tx, change);
  for (const event of events) {
    if (event.type === 'person_erased') await applyErasure(tx, agreement.id, event.payload);
  }
  await spendQuotas(context, tx, change.quotaUses);
}

/** Locks an agreement, lets rules change it, and commits all of that or none. */
export function changeAgreement<T>(
  context: Context,
  id: string,
  apply: (change: Change, tx: Db) => T | Promise<T>,
): Promise<T> {
  return context.transaction(async (tx) => {
    const stored = (await lockAgreement(tx, id)) ?? refuse('not_found');
    const change = beginChange(context, stored.state);
    const result = await apply(change, tx);
    await saveChange(context, tx, stored, change, 'refuse');
    return result;
  });
}
