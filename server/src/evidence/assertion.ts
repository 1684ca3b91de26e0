import type { Assertion } from '@handfast/core/agreement/model';

/**
 * Checks a stored assertion again: its challenge, its relying party, user verification and the signature.
 * Its origin and counter were judged when it was made, against settings that may since have changed.
 */
export async function assertionHolds(assertion: Assertion, statementSha256: string): Promise<boolean> {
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
