/** Calls `listener` when another tab or window writes to storage. Returns the function that unsubscribes. */
export function subscribeToExternalWrites(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
