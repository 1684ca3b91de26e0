import { statusOf } from '../agreement/progress';
import type { CheckName } from '../api/verify-views';
import { GENESIS_HASH, hashEvent, hashRoster, headJson, versionJson } from '../evidence/hashes';
import { checkSignatures } from './check-signatures';
import { checkTransitions } from './check-transitions';
import type { CheckTools, Evidence } from './evidence';
import { agrees, runCheck, unless, unmatched, type Check, type Fault } from './faults';
import { createLazyLedger, opens, wasErased, type Ledger } from './ledger';

/** The seal authenticates the head, the head hash covers every event, and the events determine all other data. */
export function checkEvidence(evidence: Evidence, tools: CheckTools): Promise<Check<CheckName>[]> {
  const getLedger = createLazyLedger(evidence.events);
  return Promise.all([
    runCheck('versions', () => checkVersions(evidence, getLedger(), tools)),
    runCheck('chain', () => checkChain(evidence, tools)),
    runCheck('seal', () => checkSeal(evidence, tools)),
    runCheck('roster', () => checkRosters(evidence, getLedger(), tools)),
    runCheck('signatures', () => checkSignatures(evidence, getLedger(), tools)),
    runCheck('status', () => [...checkStatus(evidence, getLedger()), ...checkTransitions(evidence)]),
  ]);
}

function checkVersions({ versions }: Evidence, ledger: Ledger, { sha256 }: CheckTools): Fault[] {
  const numbers = versions.map(({ number }) => number);
  const altered = versions.flatMap((version) => {
    const frozen = ledger.versions.get(version.number);
    if (!frozen) return [];
    const textHolds = 'body' in version ? sha256(versionJson(version)) === frozen.sha256 : !frozen.sentAt;
    return unless(textHolds && version.sha256 === frozen.sha256, 'version_altered', version.number);
  });
  return [...unmatched(numbers, ledger.versions.keys(), 'version_unmatched'), ...altered];
}

function checkChain({ agreement, events }: Evidence, { sha256 }: CheckTools): Fault[] {
  const broken = events.flatMap((event, index) => {
    const { seq, eventHash } = events[index - 1] ?? { seq: 0, eventHash: GENESIS_HASH };
    const follows =
      event.agreementId === agreement.id && event.seq === seq + 1 && event.prevEventHash === eventHash;
    return [
      ...unless(hashEvent(sha256, event) === event.eventHash, 'event_altered', event.seq),
      ...unless(follows, 'event_misplaced', event.seq),
    ];
  });
  const last = events.at(-1);
  const endsAtHead = last !== undefined && agrees(agreement.head, { seq: last.seq, hash: last.eventHash });
  return [...broken, ...unless(endsAtHead, 'head_differs')];
}

function checkSeal({ agreement: { id, head } }: Evidence, { sealHolds }: CheckTools): Fault[] {
  return unless(sealHolds(headJson(id, head), head.seal), 'seal_invalid');
}

function checkRosters({ agreement: { rosters } }: Evidence, ledger: Ledger, { sha256 }: CheckTools): Fault[] {
  const numbers = rosters.map(({ versionNumber }) => versionNumber);
  const sent = [...ledger.versions].flatMap(([number, { sentAt }]) => (sentAt ? number : []));
  const altered = rosters.flatMap(({ versionNumber, entries, names, sha256: stated }) => {
    const sealed = ledger.versions.get(versionNumber)?.rosterSha256;
    const withheld = versionNumber !== ledger.currentNumber;
    const renamed = entries.flatMap(({ id, nameCommitment }) => {
      const erased = wasErased(ledger, id, 'name');
      return unless(opens(sha256, names?.[id], nameCommitment, { erased, withheld }), 'name_altered', id);
    });
    const holds = stated === sealed && hashRoster(sha256, entries) === sealed;
    return [...unless(holds, 'roster_altered', versionNumber), ...renamed];
  });
  return [...unmatched(numbers, sent, 'roster_altered'), ...altered];
}

function checkStatus({ agreement }: Evidence, ledger: Ledger): Fault[] {
  const { verificationCode, expiresAt } = ledger.agreement;
  const status = statusOf(ledger.agreement, agreement.asOf);
  return unless(agrees(agreement, { verificationCode, expiresAt, status }), 'agreement_altered');
}
