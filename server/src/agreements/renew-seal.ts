import type { Change } from '@handfast/core/agreement/change';
import type { AgreementEvent, EventType } from '@handfast/core/agreement/events';
import type { Agreement } from '@handfast/core/agreement/model';
import type { CheckName } from '@handfast/core/api/verify-views';
import { checkRecord } from '@handfast/core/checker/check-record';
import { allPassed } from '@handfast/core/checker/faults';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { readRecord, createCheckTools } from '../evidence/records';
import type { HeadSeal } from '../evidence/seal';
import type { StoredAgreement } from './store';

/** The events that overwrite columns, each with the check that covers those columns. */
const COVERING_CHECKS: Partial<Record<EventType, CheckName>> = {
  version_frozen: 'status',
  revision_started: 'status',
  signing_resumed: 'status',
  agreement_cancelled: 'status',
  participant_updated: 'roster',
  contact_corrected: 'roster',
  participant_removed: 'roster',
  order_changed: 'roster',
  version_sent: 'roster',
  invitation_resent: 'roster',
  invitation_revoked: 'roster',
  signature_voided: 'signatures',
};

/**
 * Returns false if storing `newEvents` could overwrite a tampered column, which would make Verify match again.
 * Call it in the change's transaction, before any write. A draft that was never sent is not checked.
 */
async function canOverwriteRows(
  context: Context,
  tx: Db,
  agreement: Agreement,
  newEvents: AgreementEvent[],
): Promise<boolean> {
  const requiredChecks = newEvents.flatMap(({ type }) => COVERING_CHECKS[type] ?? []);
  if (requiredChecks.length === 0 || !agreement.firstSentAt) return true;
  const record = await readRecord(tx, agreement.verificationCode);
  const checks = await checkRecord(record, context.now(), createCheckTools(record, context.seal));
  return allPassed(checks.filter(({ name }) => requiredChecks.includes(name)));
}

/** Returns the seal of the new head, or null if the stored record was tampered with and must not be sealed again. */
export async function renewSeal(
  context: Context,
  tx: Db,
  stored: StoredAgreement,
  change: Change,
): Promise<HeadSeal | null> {
  if (change.events.length === 0) return stored.seal;
  const { agreement } = stored.state;
  const isIntact =
    context.seal.verifyHead(agreement, stored.seal) &&
    (await canOverwriteRows(context, tx, agreement, change.events));
  return isIntact ? context.seal.sealHead(change.state.agreement) : null;
}
