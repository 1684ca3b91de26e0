import * as SecureStore from 'expo-secure-store';
import type { Store } from './store';

// A sign-in must not travel to another phone in a backup.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** For small values. Keys hold only letters, digits, `.`, `-` and `_`. */
export const secrets: Store = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
