import type { PasskeyRequestOptions } from '@handfast/core/api/ceremony-views';
import { createCeremony } from '@handfast/core/ceremony/flow';
import type { CeremonyFlow, PasskeyCredential } from '@handfast/core/ceremony/flow-types';
import type { CeremonyStorage, Slot } from '@handfast/core/ceremony/store';
import { api, sha256 } from '../services';
import { getSelectedLanguage } from '../ui/language';

function fromBase64Url(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text.replace(/-/g, '+').replace(/_/g, '/')), (byte) => byte.charCodeAt(0));
}

function toBase64Url(bytes: ArrayBuffer): string {
  return btoa(String.fromCharCode(...new Uint8Array(bytes)))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');
}

async function deflate(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const stream = new Blob([bytes]).stream().pipeThrough(new CompressionStream('deflate'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

async function getPasskey(options: PasskeyRequestOptions): Promise<PasskeyCredential> {
  const publicKey = {
    ...options,
    challenge: fromBase64Url(options.challenge),
    allowCredentials: options.allowCredentials.map(({ id, type }) => ({ id: fromBase64Url(id), type })),
  };
  const { id, response } = (await navigator.credentials.get({ publicKey })) as PublicKeyCredential;
  const { clientDataJSON, authenticatorData, signature } = response as AuthenticatorAssertionResponse;
  return {
    id,
    rawId: id,
    type: 'public-key',
    response: {
      clientDataJSON: toBase64Url(clientDataJSON),
      authenticatorData: toBase64Url(authenticatorData),
      signature: toBase64Url(signature),
    },
  };
}

/**
 * A mail app closes its browser while the guest reads the code, so the wait for a code outlives the tab.
 * What opens the agreement does not, since the computer may be shared.
 */
function linkStorage(linkToken: string): CeremonyStorage {
  const place = (slot: Slot): Storage => (slot === 'code' ? localStorage : sessionStorage);
  // Enough of the token to tell links apart, and too little to use.
  const key = (slot: Slot): string => `handfast.guest.${linkToken.slice(0, 8)}.${slot}`;
  return {
    read: async (slot) => place(slot).getItem(key(slot)),
    write: async (slot, value) =>
      value === null ? place(slot).removeItem(key(slot)) : place(slot).setItem(key(slot), value),
  };
}

export function browserCeremony(linkToken: string): CeremonyFlow {
  return createCeremony({
    api,
    entry: { linkToken },
    storage: linkStorage(linkToken),
    language: getSelectedLanguage,
    now: Date.now,
    sha256,
    deflate,
    getPasskey,
    unlock: null,
  });
}
