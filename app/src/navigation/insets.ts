import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** True where a tab bar takes up the bottom edge. On iOS screens run under it, and their insets include it. */
export const AboveTabBar = createContext(false);

/** Provided by the native tabs, inside which `useSafeAreaInsets` includes the tab bar on iOS. */
export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** Returns the insets for a modal, which covers the tab bar. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? insets;
}

export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(AboveTabBar) ? { ...insets, bottom: 0 } : insets;
}
