import { PASSKEY_ALGORITHMS } from '@handfast/core/accounts/passkeys';
import type { Input } from '@handfast/core/api/requests';
import { refuse } from '@handfast/core/errors';
import type { Services } from '../context';

interface StoredKey {
  credentialId: string;
  publicKey: string;
  counter: number;
}

// Loaded at first use: most signers are guests with no passkey, and the library is large.
const loadWebAuthnLibrary = (): Promise<typeof import('@simplewebauthn/server')> =>
  import('@simplewebauthn/server');

export function relyingPartyId({ settings }: Services): string {
  return new URL(settings.publicUrl).hostname;
}

/** An Android app's origin is the hash of its signing certificate. */
function androidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

function getVerificationOptions(services: Services): {
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
} {
  const { settings, appOrigins } = services;
  return {
    expectedOrigin: [settings.publicUrl, ...appOrigins, ...settings.androidCertificates.map(androidOrigin)],
    expectedRPID: relyingPartyId(services),
    requireUserVerification: true,
  };
}

const refusePasskey = (): never => refuse('passkey_refused', { field: 'credential' });

export async function checkRegistration(
  services: Services,
  credential: Input<'addPasskey'>['credential'],
  challenge: string | null,
): Promise<StoredKey> {
  const { verifyRegistrationResponse } = await loadWebAuthnLibrary();
  const { registrationInfo } = await verifyRegistrationResponse({
    ...getVerificationOptions(services),
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: challenge ?? refusePasskey(),
    supportedAlgorithmIDs: PASSKEY_ALGORITHMS,
  }).catch(refusePasskey);
  const { id, publicKey, counter } = registrationInfo?.credential ?? refusePasskey();
  return { credentialId: id, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
}

/** Gives the authenticator's new counter. */
export async function checkAssertion(
  services: Services,
  credential: Input<'assertPasskey'>['credential'],
  challenge: string,
  key: StoredKey,
): Promise<number> {
  const { verifyAuthenticationResponse } = await loadWebAuthnLibrary();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...getVerificationOptions(services),
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: challenge,
    credential: {
      id: key.credentialId,
      publicKey: Buffer.from(key.publicKey, 'base64url'),
      counter: key.counter,
    },
  }).catch(refusePasskey);
  return verified ? authenticationInfo.newCounter : refusePasskey();
}
