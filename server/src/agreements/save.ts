import type { Change } from '@handfast/core/agreement/change';
import { erasedSignatureFields, rosterWithout } from '@handfast/core/agreement/erasure';
import type { EventPayloads } from '@handfast/core/agreement/events';
import type { AgreementState } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { agreements, ceremonies, participants, signatures, versions } from '../db/schema';
import { canOverwriteRows } from '../evidence/overwrite-guard';
import { enqueue, type Job } from '../jobs/queue';
import { spendQuotas } from '../quotas';
import { appendEvents } from './event-log';
import { beginChange, lockAgreement, type StoredAgreement } from './store';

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

async function saveParticipants(tx: Db, before: AgreementState, after: AgreementState): Promise<void> {
  const rowWith = (id: string): SQL | undefined =>
    and(eq(participants.agreementId, after.agreement.id), eq(participants.id, id));
  const gone = new Map(before.participants.map((row) => [row.id, row]));
  for (const row of after.participants) {
    const earlier = gone.get(row.id);
    gone.delete(row.id);
    const fields = earlier && changedFields(earlier, row);
    if (!earlier) await tx.insert(participants).values(row);
    if (fields) await tx.update(participants).set(fields).where(rowWith(row.id));
  }
  for (const id of gone.keys()) await tx.delete(participants).where(rowWith(id));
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
  const rosters = await tx
    .select({ id: versions.id, roster: versions.roster })
    .from(versions)
    .where(eq(versions.agreementId, agreementId));
  for (const { id, roster } of rosters) {
    if (roster?.some((entry) => entry.id === participantId && entry.name !== null)) {
      await tx
        .update(versions)
        .set({ roster: rosterWithout(roster, participantId) })
        .where(eq(versions.id, id));
    }
  }
}

function jobsOf({ events, messages }: Change): Job[] {
  const sealing = events.filter(({ type }) => type === 'agreement_completed');
  return [
    ...sealing.map(({ agreementId }): Job => ({ task: 'seal', payload: { agreementId } })),
    ...messages.map((payload): Job => ({ task: 'deliver', payload })),
  ];
}

/**
 * Stores state, events, seal and queued messages together. The seal is renewed only if the old one held,
 * or one ordinary action would launder a rewritten chain.
 */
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
  if (events.length > 0) {
    const intact =
      context.seal.holds(before.agreement, stored.seal) &&
      (await canOverwriteRows(context, tx, before.agreement, events));
    if (!intact && ifBroken === 'refuse') refuse('integrity_error');
    const seal = intact ? context.seal.sealHead(agreement) : stored.seal;
    await tx
      .update(agreements)
      .set({ ...changedFields(before.agreement, agreement), ...seal })
      .where(eq(agreements.id, agreement.id));
  } else if (agreement.remindAt !== before.agreement.remindAt) {
    await tx.update(agreements).set({ remindAt: agreement.remindAt }).where(eq(agreements.id, agreement.id));
  }
  await saveVersion(tx, before, after);
  await saveParticipants(tx, before, after);
  const voided = events.flatMap((event) =>
    event.type === 'signature_voided' ? event.payload.signatureId : [],
  );
  if (voided.length > 0)
    await tx.update(signatures).set({ voidedAt: change.now }).where(inArray(signatures.id, voided));
  for (const event of events)
    if (event.type === 'person_erased') await applyErasure(tx, agreement.id, event.payload);
  await appendEvents(tx, events);
  await enqueue(tx, jobsOf(change));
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
