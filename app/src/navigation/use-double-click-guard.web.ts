import { useEffect } from 'react';

/** Ignores the second click of a double click on a button if something else has appeared under the pointer. */
export function useDoubleClickGuard(): void {
  useEffect(() => {
    let firstClickedButton: Element | null = null;
    function filterMouseEvent(event: MouseEvent): void {
      const target = event.target as Element;
      // `detail` is the number of consecutive clicks.
      if (event.detail === 1) firstClickedButton = target.closest('[role="button"]');
      if (event.detail > 1 && firstClickedButton && !firstClickedButton.contains(target)) {
        event.preventDefault();
        event.stopPropagation();
      }
    }
    const abortController = new AbortController();
    for (const type of ['mousedown', 'mouseup', 'click'] as const)
      window.addEventListener(type, filterMouseEvent, { capture: true, signal: abortController.signal });
    return () => abortController.abort();
  }, []);
}
