import { statusOf } from '../agreement/progress';
import type { CheckName } from '../api/verify-views';
import {
  GENESIS_HASH,
  hashEvent,
  hashRoster,
  serializeChainHead,
  serializeVersion,
} from '../evidence/hashes';
import { checkSignatures } from './check-signatures';
import { checkTransitions } from './check-transitions';
import type { CheckTools, Evidence } from './evidence';
import {
  hasExpectedFields,
  runCheck,
  createFaultUnless,
  findUnmatchedKeyFaults,
  type Check,
  type Fault,
} from './faults';
import { createLazyReplay, verifyCommitment, wasErased, type ReplayedState } from './replay';

/** The seal authenticates the head, the head hash covers every event, and the events determine all other data. */
export function checkEvidence(evidence: Evidence, tools: CheckTools): Promise<Check<CheckName>[]> {
  const getReplayedState = createLazyReplay(evidence.events);
  return Promise.all([
    runCheck('versions', () => checkVersions(evidence, getReplayedState(), tools)),
    runCheck('chain', () => checkChain(evidence, tools)),
    runCheck('seal', () => checkSeal(evidence, tools)),
    runCheck('roster', () => checkRosters(evidence, getReplayedState(), tools)),
    runCheck('signatures', () => checkSignatures(evidence, getReplayedState(), tools)),
    runCheck('status', () => [...checkStatus(evidence, getReplayedState()), ...checkTransitions(evidence)]),
  ]);
}

function checkVersions({ versions }: Evidence, replayed: ReplayedState, { sha256 }: CheckTools): Fault[] {
  const numbers = versions.map(({ number }) => number);
  const altered = versions.flatMap((version) => {
    const frozen = replayed.versions.get(version.number);
    if (!frozen) return [];
    const textHolds =
      'body' in version ? sha256(serializeVersion(version)) === frozen.sha256 : !frozen.sentAt;
    return createFaultUnless(
      textHolds && version.sha256 === frozen.sha256,
      'version_altered',
      version.number,
    );
  });
  return [...findUnmatchedKeyFaults(numbers, replayed.versions.keys(), 'version_unmatched'), ...altered];
}

function checkChain({ agreement, events }: Evidence, { sha256 }: CheckTools): Fault[] {
  const broken = events.flatMap((event, index) => {
    const { seq, eventHash } = events[index - 1] ?? { seq: 0, eventHash: GENESIS_HASH };
    const follows =
      event.agreementId === agreement.id && event.seq === seq + 1 && event.prevEventHash === eventHash;
    return [
      ...createFaultUnless(hashEvent(sha256, event) === event.eventHash, 'event_altered', event.seq),
      ...createFaultUnless(follows, 'event_misplaced', event.seq),
    ];
  });
  const last = events.at(-1);
  const endsAtHead =
    last !== undefined && hasExpectedFields(agreement.head, { seq: last.seq, hash: last.eventHash });
  return [...broken, ...createFaultUnless(endsAtHead, 'head_differs')];
}

function checkSeal({ agreement: { id, head } }: Evidence, { verifySeal }: CheckTools): Fault[] {
  return createFaultUnless(verifySeal(serializeChainHead(id, head), head.seal), 'seal_invalid');
}

function checkRosters(
  { agreement: { rosters } }: Evidence,
  replayed: ReplayedState,
  { sha256 }: CheckTools,
): Fault[] {
  const numbers = rosters.map(({ versionNumber }) => versionNumber);
  const sent = [...replayed.versions].flatMap(([number, { sentAt }]) => (sentAt ? number : []));
  const altered = rosters.flatMap(({ versionNumber, entries, names, sha256: stated }) => {
    const sealed = replayed.versions.get(versionNumber)?.rosterSha256;
    const withheld = versionNumber !== replayed.currentVersionNumber;
    const renamed = entries.flatMap(({ id, nameCommitment }) => {
      const erased = wasErased(replayed, id, 'name');
      return createFaultUnless(
        verifyCommitment(sha256, names?.[id], nameCommitment, { erased, withheld }),
        'name_altered',
        id,
      );
    });
    const holds = stated === sealed && hashRoster(sha256, entries) === sealed;
    return [...createFaultUnless(holds, 'roster_altered', versionNumber), ...renamed];
  });
  return [...findUnmatchedKeyFaults(numbers, sent, 'roster_altered'), ...altered];
}

function checkStatus({ agreement }: Evidence, replayed: ReplayedState): Fault[] {
  const { verificationCode, expiresAt } = replayed.agreement;
  const status = statusOf(replayed.agreement, agreement.asOf);
  return createFaultUnless(
    hasExpectedFields(agreement, { verificationCode, expiresAt, status }),
    'agreement_altered',
  );
}
