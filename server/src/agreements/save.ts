import type { Change } from '@handfast/core/agreement/change';
import type { AgreementState } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { LIFETIME } from '@handfast/core/limits';
import { addMilliseconds, MINUTE } from '@handfast/core/time';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { getChangedFields } from '../db/changed-fields';
import type { Db } from '../db/database';
import { participants, signatures, versions } from '../db/schema';
import type { Job } from '../jobs/queue';
import { spendQuotas } from '../quotas';
import { applyErasure } from './apply-erasure';
import { renewSeal } from './renew-seal';
import { beginChange } from './rule-context';
import { lockAgreement, type StoredAgreement } from './store';
import { writeChangeRows } from './write-change';

/** The margin allows for a difference between the clocks of the database and the server. */
const ERASE_DELAY_MS = LIFETIME.queuedMessage + 10 * MINUTE;

async function saveVersion(
  tx: Db,
  { version: before }: AgreementState,
  { version }: AgreementState,
): Promise<void> {
  if (!version) return;
  if (before?.id !== version.id) return void (await tx.insert(versions).values(version));
  const fields = getChangedFields(before, version);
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

function buildJobs({ events, messages, now }: Change): Job[] {
  const eventJobs = events.flatMap(({ type, agreementId }): Job[] => {
    if (type === 'agreement_completed') return [{ identifier: 'seal', payload: { agreementId } }];
    if (type !== 'owner_erased') return [];
    return [{ identifier: 'erase', payload: { agreementId }, run_at: addMilliseconds(now, ERASE_DELAY_MS) }];
  });
  return [...eventJobs, ...messages.map((payload): Job => ({ identifier: 'deliver', payload }))];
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
