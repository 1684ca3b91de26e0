import type { PasskeyCreationOptions, PasskeyRequestOptions } from '../api/ceremony-views';
import type { UserView } from '../api/views';
import { refuse } from '../errors';
import { LIMITS } from '../limits';
import { parseSingleLine } from '../text/normalize';
import { MINUTE } from '../time';

/** ES256, EdDSA and RS256 by their COSE numbers: the ones that the evidence checker can verify. */
export const PASSKEY_ALGORITHMS = [-7, -8, -257];

const timeout = 2 * MINUTE;

interface PasskeyOptionsInput {
  rpId: string;
  /** Base64url. */
  challenge: string;
  registered: { credentialId: string }[];
}

export function parsePasskeyLabel(label: string): string {
  return parseSingleLine(label, 'label', LIMITS.passkeyLabel);
}

function descriptors({ registered }: PasskeyOptionsInput): PasskeyRequestOptions['allowCredentials'] {
  return registered.map(({ credentialId }) => ({ id: credentialId, type: 'public-key' }));
}

export function buildPasskeyCreationOptions(
  prompt: PasskeyOptionsInput,
  user: UserView,
): PasskeyCreationOptions {
  if (prompt.registered.length >= LIMITS.passkeys) refuse('too_many_passkeys', { limit: LIMITS.passkeys });
  return {
    challenge: prompt.challenge,
    rp: { id: prompt.rpId, name: 'Handfast' },
    // A UUID's 32 hex digits are valid base64url as they stand.
    user: { id: user.id.replaceAll('-', ''), name: user.email, displayName: user.legalName ?? user.email },
    pubKeyCredParams: PASSKEY_ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: descriptors(prompt),
    authenticatorSelection: { residentKey: 'preferred', userVerification: 'required' },
    attestation: 'none',
    timeout,
  };
}

export function buildPasskeyRequestOptions(prompt: PasskeyOptionsInput): PasskeyRequestOptions {
  return {
    challenge: prompt.challenge,
    rpId: prompt.rpId,
    allowCredentials: descriptors(prompt),
    userVerification: 'required',
    timeout,
  };
}
