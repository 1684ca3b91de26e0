import type { Assertion } from '@handfast/core/agreement/model';
import { canonicalJson } from '@handfast/core/evidence/hashes';
import { sha256 } from '../secrets';

const MAX_CACHE_SIZE = 5_000;
/** Hashes of inputs that verified. One verification costs more CPU time than all other checks of a record. */
const verifiedInputs = new Set<string>();

/**
 * Verifies a stored assertion: its challenge, its relying party, user verification and the signature.
 * Its origin and counter were validated at signing, against settings that may since have changed.
 */
async function verifyWithWebAuthn(assertion: Assertion, statementSha256: string): Promise<boolean> {
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const { credentialId: id, publicKey, rpId, ...response } = assertion;
  const { origin } = JSON.parse(Buffer.from(response.clientDataJSON, 'base64url').toString()) as {
    origin: string;
  };
  return verifyAuthenticationResponse({
    response: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
    credential: { id, publicKey: Buffer.from(publicKey, 'base64url'), counter: 0 },
    expectedChallenge: Buffer.from(statementSha256, 'hex').toString('base64url'),
    expectedOrigin: origin,
    expectedRPID: rpId,
    requireUserVerification: true,
  }).then(
    ({ verified }) => verified,
    () => false,
  );
}

export async function verifyAssertion(assertion: Assertion, statementSha256: string): Promise<boolean> {
  const cacheKey = sha256(canonicalJson({ assertion, statementSha256 }));
  if (verifiedInputs.has(cacheKey)) return true;
  if (!(await verifyWithWebAuthn(assertion, statementSha256))) return false;
  if (verifiedInputs.size >= MAX_CACHE_SIZE) verifiedInputs.clear();
  verifiedInputs.add(cacheKey);
  return true;
}
