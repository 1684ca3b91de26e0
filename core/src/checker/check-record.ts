import type { CheckName } from '../api/verify-views';
import type { Sha256 } from '../evidence/hashes';
import type { Instant } from '../time';
import { checkEvidence } from './check-evidence';
import { checkParticipants } from './check-participants';
import type { CheckTools } from './evidence';
import { hasExpectedFields, runCheck, createFaultUnless, type Check, type Fault } from './faults';
import { createLazyReplay, type ReplayedState } from './replay';
import { buildEvidence, type StoredRecord } from './record';

function checkReceipts({ signatures, versions, events }: StoredRecord): Fault[] {
  return signatures.flatMap(({ id, versionId, versionNumber, signedAt, headSeq, headHash }) => {
    const head = events[headSeq - 1];
    const holds =
      versions[versionNumber - 1]?.id === versionId && head?.eventHash === headHash && head.at === signedAt;
    return createFaultUnless(holds, 'signature_altered', id);
  });
}

function checkTitleAndDates({ agreement, versions }: StoredRecord, replayed: ReplayedState): Fault[] {
  const current = versions.at(-1);
  const datesHold = versions.every((version) => {
    const { frozenAt, sentAt } = replayed.versions.get(version.number) ?? {};
    return hasExpectedFields(version, { frozenAt, sentAt });
  });
  const expected = { ...replayed.agreement, title: current?.title, currentVersionId: current?.id };
  return createFaultUnless(datesHold && hasExpectedFields(agreement, expected), 'agreement_altered');
}

/** What the screens show of the rows beyond the evidence format, under the check that it belongs to. */
const ROW_STEPS: Partial<
  Record<CheckName, (record: StoredRecord, replayed: ReplayedState, sha256: Sha256) => Fault[]>
> = {
  roster: checkParticipants,
  signatures: checkReceipts,
  status: checkTitleAndDates,
};

export async function checkRecord(
  record: StoredRecord,
  now: Instant,
  tools: CheckTools,
): Promise<Check<CheckName>[]> {
  const checks = await checkEvidence(buildEvidence(tools.sha256, record, now), tools);
  const getReplayedState = createLazyReplay(record.events);
  return Promise.all(
    checks.map(({ name, faults }) =>
      runCheck(name, () => [
        ...faults,
        ...(ROW_STEPS[name]?.(record, getReplayedState(), tools.sha256) ?? []),
      ]),
    ),
  );
}
