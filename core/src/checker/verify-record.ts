import { closedAt, findCurrentSignature, phaseOf, statusOf } from '../agreement/progress';
import type { CheckName, Verification } from '../api/verify-views';
import { refuse } from '../errors';
import { formatInitials } from '../people/names';
import type { Instant } from '../time';
import { checkRecord } from './check-record';
import type { CheckTools } from './evidence';
import type { StoredRecord } from './record';

/** A mismatch is a text that differs from a history which can itself be trusted. */
function resultOf(failed: CheckName[]): Verification['result'] {
  if (failed.length === 0) return 'match';
  const historyHolds = !failed.includes('chain') && !failed.includes('seal');
  return historyHolds && failed.includes('versions') ? 'mismatch' : 'integrity_error';
}

/** The public answer: never the text, a full name, a contact or an id. */
export async function verifyRecord(
  record: StoredRecord,
  now: Instant,
  tools: CheckTools,
): Promise<Verification> {
  const { agreement, events, signatures } = record;
  const version = record.versions.at(-1) ?? refuse('no_document');
  const checks = (await checkRecord(record, now, tools)).map(({ name, faults }) => ({
    name,
    passed: faults.length === 0,
  }));
  return {
    title: version.title,
    versionNumber: version.number,
    sha256: version.sha256,
    status: statusOf(agreement, now),
    phase: phaseOf(agreement, now),
    closedAt: closedAt(agreement, now),
    signers: (version.roster ?? []).map(({ id, name, role }) => ({
      initials: name ? formatInitials(name) : null,
      role,
      signedAt: findCurrentSignature({ signatures, version }, id)?.signedAt ?? null,
    })),
    result: resultOf(checks.filter(({ passed }) => !passed).map(({ name }) => name)),
    checks,
    eventCount: events.length,
    sealFingerprint: record.seal.fingerprint,
  };
}
