import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import type { SignedInUser } from '@handfast/dev/scenarios/users';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const hashSha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const [USER_PRESENT, USER_VERIFIED, ATTESTED_CREDENTIAL_DATA] = [0x01, 0x04, 0x40];

/** A passkey in software, with a real P-256 key and, like a synced one, a counter that stays at 0. */
export function createAuthenticator(defaultOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const credential = {
    id: rawId.toString('base64url'),
    rawId: rawId.toString('base64url'),
    type: 'public-key' as const,
  };
  const buildAuthenticatorData = (rpId: string, flags: number) =>
    Buffer.concat([hashSha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const buildClientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));

  return {
    create({ challenge, rp }: { challenge: string; rp: { id: string } }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const cose = new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
      ])
        .set(-2, Buffer.from(x!, 'base64url'))
        .set(-3, Buffer.from(y!, 'base64url'));
      const authData = Buffer.concat([
        buildAuthenticatorData(rp.id, USER_PRESENT | USER_VERIFIED | ATTESTED_CREDENTIAL_DATA),
        Buffer.alloc(16),
        Buffer.from([0, 16]),
        rawId,
        isoCBOR.encode(cose),
      ]);
      const attestation = isoCBOR.encode(
        new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      );
      const clientDataJSON = buildClientData('webauthn.create', challenge, defaultOrigin).toString(
        'base64url',
      );
      return {
        ...credential,
        response: { clientDataJSON, attestationObject: Buffer.from(attestation).toString('base64url') },
      };
    },

    get(
      { challenge, rpId }: { challenge: string; rpId: string },
      { origin = defaultOrigin, verified = true } = {},
    ) {
      const data = buildAuthenticatorData(rpId, verified ? USER_PRESENT | USER_VERIFIED : USER_PRESENT);
      const client = buildClientData('webauthn.get', challenge, origin);
      const signature = sign('sha256', Buffer.concat([data, hashSha256(client)]), privateKey).toString(
        'base64url',
      );
      return {
        ...credential,
        response: {
          clientDataJSON: client.toString('base64url'),
          authenticatorData: data.toString('base64url'),
          signature,
        },
      };
    },
  };
}

export async function registerPasskey(user: SignedInUser) {
  const authenticator = createAuthenticator((await user.api.getService()).publicUrl);
  await user.api.addPasskey({
    label: 'Phone',
    credential: authenticator.create(await user.api.beginPasskey()),
  });
  return authenticator;
}
