import type { PasskeyCreationOptions, PasskeyRequestOptions } from '@handfast/core/api/ceremony-views';
import type { Input } from '@handfast/core/api/requests';
import { modelName, osName } from 'expo-device';
import { create, get, isSupported } from 'react-native-passkeys';

interface Passkeys {
  isSupported(): boolean;
  /** A first label for a passkey made here. */
  deviceName(): string;
  /** Both reject, with the platform's own error, when the person cancels or has no such passkey. */
  create(options: PasskeyCreationOptions): Promise<Input<'addPasskey'>['credential']>;
  get(options: PasskeyRequestOptions): Promise<Input<'assertPasskey'>['credential']>;
}

function requireCredential<T>(credential: T | null): T & { type: 'public-key' } {
  if (!credential) throw new Error('The device gave no passkey.');
  return { ...credential, type: 'public-key' };
}

export const passkeys: Passkeys = {
  isSupported,
  deviceName: () => modelName ?? osName ?? '',
  create: async (options) => requireCredential(await create(options)),
  get: async (options) => requireCredential(await get(options)),
};
