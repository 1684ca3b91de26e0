import { useEffect, useEffectEvent } from 'react';

/**
 * While `isEnabled`, cancels Back and Forward and calls `onBlocked`, and makes the browser confirm a reload or close.
 * The router learns of Back only afterwards, so this uses the Navigation API, which older browsers lack.
 */
export function useNavigationBlocker(isEnabled: boolean, onBlocked: () => void): void {
  const handleBlocked = useEffectEvent(onBlocked);
  useEffect(() => {
    if (!isEnabled) return;
    function cancelTraversal(event: NavigateEvent): void {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      handleBlocked();
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    window.navigation?.addEventListener('navigate', cancelTraversal, { signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => abortController.abort();
  }, [isEnabled]);
}
