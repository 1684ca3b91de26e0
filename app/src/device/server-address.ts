import Constants from 'expo-constants';

export function getServerUrl(): string {
  const address: unknown = Constants.expoConfig?.extra?.publicUrl;
  if (typeof address !== 'string') throw new Error('Set PUBLIC_URL when building the app for a phone.');
  return address;
}
