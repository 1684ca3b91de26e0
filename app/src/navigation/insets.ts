import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** True where a tab bar takes up the bottom edge. On iOS screens run under it, and their insets include it. */
export const AboveTabBar = createContext(false);

export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(AboveTabBar) ? { ...insets, bottom: 0 } : insets;
}
