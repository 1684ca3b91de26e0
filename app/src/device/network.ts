import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Returns the function that stops watching. */
  watch(onChange: (connected: boolean) => void): () => void {
    const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
    return () => subscription.remove();
  },
};
