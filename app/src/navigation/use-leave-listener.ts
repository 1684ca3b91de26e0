import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * Calls `onLeave` when another screen covers the enclosing one.
 * With `preventsRemoval`, it also cancels a navigation that would remove the screen, and calls `onLeave` instead.
 */
export function useLeaveListener(onLeave: () => void, preventsRemoval: boolean): void {
  const navigation = use(NavigationContext);
  const handleLeave = useEffectEvent(onLeave);
  useEffect(() => navigation?.addListener('blur', () => handleLeave()), [navigation]);
  useEffect(() => {
    if (!preventsRemoval) return;
    return navigation?.addListener('beforeRemove', (event) => {
      event.preventDefault();
      // A browser's Back button arrives as RESET, after the address has already changed.
      if (Platform.OS === 'web' && event.data.action.type === 'RESET') history.forward();
      handleLeave();
    });
  }, [navigation, preventsRemoval]);
}
