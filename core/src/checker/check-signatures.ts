import type { ErasedPart, EventPayloads } from '../agreement/events';
import { canonicalJson } from '../evidence/hashes';
import type { CheckTools, Evidence, Opening, SignatureEvidence } from './evidence';
import { agrees, unless, unmatched, type Fault } from './faults';
import { opens, wasErased, type Ledger } from './ledger';

type Signed = EventPayloads['signed'];

function signerHolds(
  signature: SignatureEvidence,
  signed: Signed,
  ledger: Ledger,
  tools: CheckTools,
): boolean {
  const isVoided = signature.voidedAt !== null;
  const isFinal = !isVoided && ledger.agreement.status === 'completed';
  const holds = (
    opening: Opening | undefined,
    commitment: string,
    part: ErasedPart,
    withheld: boolean,
  ): boolean =>
    opens(tools.sha256, opening, commitment, {
      erased: wasErased(ledger, signature.statement.participantId, part),
      withheld,
    });
  return (
    holds(signature.declaredName, signed.declaredNameCommitment, 'declared_name', isVoided) &&
    holds(signature.contact, signed.contactCommitment, 'contact', !isFinal) &&
    holds(signature.userAgent, signed.userAgentCommitment, 'user_agent', !isFinal)
  );
}

async function passkeyHolds(
  { assertion, statement }: SignatureEvidence,
  { assertionSha256, statementSha256 }: Signed,
  ledger: Ledger,
  tools: CheckTools,
): Promise<boolean> {
  if (!assertion) return !assertionSha256 || wasErased(ledger, statement.participantId, 'assertion');
  return (
    tools.sha256(canonicalJson(assertion)) === assertionSha256 &&
    tools.assertionHolds(assertion, statementSha256)
  );
}

async function checkSignature(
  signature: SignatureEvidence,
  drawing: string | null,
  ledger: Ledger,
  tools: CheckTools,
): Promise<Fault[]> {
  const { id, statement } = signature;
  const { event, voidedAt } = ledger.signatures.get(id) ?? {};
  if (!event) return [];
  const signed = event.payload;
  const { versionNumber, factors, skips, surface, channel, ipHash, imageSha256 } = signed;
  const version = ledger.versions.get(versionNumber);
  const isAsMade =
    agrees(signature, { versionNumber, factors, skips, surface, channel, ipHash, imageSha256 }) &&
    agrees(signature, { signedAt: event.at, voidedAt }) &&
    tools.sha256(canonicalJson(statement)) === signed.statementSha256 &&
    statement.participantId === event.actorParticipantId &&
    statement.versionSha256 === version?.sha256 &&
    statement.rosterSha256 === version.rosterSha256 &&
    statement.consentSha256 === tools.sha256(signature.consent);
  const drawingHolds = drawing
    ? drawing === imageSha256
    : wasErased(ledger, statement.participantId, 'image');
  return [
    ...unless(isAsMade, 'signature_altered', id),
    ...unless(signerHolds(signature, signed, ledger, tools), 'signer_altered', id),
    ...unless(drawingHolds, 'drawing_altered', id),
    ...unless(await passkeyHolds(signature, signed, ledger, tools), 'assertion_invalid', id),
  ];
}

export async function checkSignatures(
  { signatures, drawingSha256 }: Evidence,
  ledger: Ledger,
  tools: CheckTools,
): Promise<Fault[]> {
  const ids = signatures.map(({ id }) => id);
  const faults = await Promise.all(
    signatures.map((signature) => checkSignature(signature, drawingSha256(signature.id), ledger, tools)),
  );
  return [...unmatched(ids, ledger.signatures.keys(), 'signature_unmatched'), ...faults.flat()];
}
