import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

/** While `isEnabled`, cancels a navigation that would remove the enclosing screen and calls `onBlocked`. */
export function useNavigationBlocker(isEnabled: boolean, onBlocked: () => void): void {
  const navigation = use(NavigationContext);
  const handleBlocked = useEffectEvent(onBlocked);
  useEffect(() => {
    if (!isEnabled) return;
    return navigation?.addListener('beforeRemove', (event) => {
      event.preventDefault();
      handleBlocked();
    });
  }, [isEnabled, navigation]);
}
