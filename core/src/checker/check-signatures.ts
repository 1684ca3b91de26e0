import type { ErasedPart, EventPayloads } from '../agreement/events';
import { canonicalJson } from '../evidence/hashes';
import type { CheckTools, Evidence, Opening, SignatureEvidence } from './evidence';
import { hasExpectedFields, createFaultUnless, findUnmatchedKeyFaults, type Fault } from './faults';
import { verifyCommitment, wasErased, type ReplayedState } from './replay';

type Signed = EventPayloads['signed'];

function verifySignerCommitments(
  signature: SignatureEvidence,
  signed: Signed,
  replayed: ReplayedState,
  tools: CheckTools,
): boolean {
  const isVoided = signature.voidedAt !== null;
  const isFinal = !isVoided && replayed.agreement.status === 'completed';
  const holds = (
    opening: Opening | undefined,
    commitment: string,
    part: ErasedPart,
    withheld: boolean,
  ): boolean =>
    verifyCommitment(tools.sha256, opening, commitment, {
      erased: wasErased(replayed, signature.statement.participantId, part),
      withheld,
    });
  return (
    holds(signature.declaredName, signed.declaredNameCommitment, 'declared_name', isVoided) &&
    holds(signature.contact, signed.contactCommitment, 'contact', !isFinal) &&
    holds(signature.userAgent, signed.userAgentCommitment, 'user_agent', !isFinal)
  );
}

async function verifyPasskeyAssertion(
  { assertion, statement }: SignatureEvidence,
  { assertionSha256, statementSha256 }: Signed,
  replayed: ReplayedState,
  tools: CheckTools,
): Promise<boolean> {
  if (!assertion) return !assertionSha256 || wasErased(replayed, statement.participantId, 'assertion');
  return (
    tools.sha256(canonicalJson(assertion)) === assertionSha256 &&
    tools.verifyAssertion(assertion, statementSha256)
  );
}

async function checkSignature(
  signature: SignatureEvidence,
  drawing: string | null,
  replayed: ReplayedState,
  tools: CheckTools,
): Promise<Fault[]> {
  const { id, statement } = signature;
  const { event, voidedAt } = replayed.signatures.get(id) ?? {};
  if (!event) return [];
  const signed = event.payload;
  const { versionNumber, factors, skips, surface, channel, ipHash, imageSha256 } = signed;
  const version = replayed.versions.get(versionNumber);
  const isAsMade =
    hasExpectedFields(signature, { versionNumber, factors, skips, surface, channel, ipHash, imageSha256 }) &&
    hasExpectedFields(signature, { signedAt: event.at, voidedAt }) &&
    tools.sha256(canonicalJson(statement)) === signed.statementSha256 &&
    statement.participantId === event.actorParticipantId &&
    statement.versionSha256 === version?.sha256 &&
    statement.rosterSha256 === version.rosterSha256 &&
    statement.consentSha256 === tools.sha256(signature.consent);
  const drawingHolds = drawing
    ? drawing === imageSha256
    : wasErased(replayed, statement.participantId, 'image');
  return [
    ...createFaultUnless(isAsMade, 'signature_altered', id),
    ...createFaultUnless(verifySignerCommitments(signature, signed, replayed, tools), 'signer_altered', id),
    ...createFaultUnless(drawingHolds, 'drawing_altered', id),
    ...createFaultUnless(
      await verifyPasskeyAssertion(signature, signed, replayed, tools),
      'assertion_invalid',
      id,
    ),
  ];
}

export async function checkSignatures(
  { signatures, drawingSha256 }: Evidence,
  replayed: ReplayedState,
  tools: CheckTools,
): Promise<Fault[]> {
  const ids = signatures.map(({ id }) => id);
  const faults = await Promise.all(
    signatures.map((signature) => checkSignature(signature, drawingSha256(signature.id), replayed, tools)),
  );
  return [
    ...findUnmatchedKeyFaults(ids, replayed.signatures.keys(), 'signature_unmatched'),
    ...faults.flat(),
  ];
}
