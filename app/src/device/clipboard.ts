import { setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** False where a browser refuses. */
  copy: (text: string): Promise<boolean> => setStringAsync(text),
};
