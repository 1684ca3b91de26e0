import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

export type UnlockResult = 'passed' | 'refused' | 'no_lock';

/** Asks for the device's own lock: a face, a finger or the passcode. */
export type Unlock = (reason: string) => Promise<UnlockResult>;

/** Null where there is no such thing, which makes a ceremony's surface `web`. */
export const unlock = (async (reason) => {
  // `isEnrolledAsync` knows only of biometrics, and would turn away a phone that has just a passcode.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_lock';
  const { success } = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
  return success ? 'passed' : 'refused';
}) as Unlock | null;
