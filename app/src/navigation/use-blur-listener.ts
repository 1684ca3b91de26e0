import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when another screen, such as one opened by a link, covers the enclosing one. */
export function useBlurListener(onBlur: () => void): void {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}
