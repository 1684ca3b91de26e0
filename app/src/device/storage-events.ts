/** On a phone, no other process writes to the app's storage. */
export function subscribeToExternalWrites(_listener: () => void): () => void {
  return () => {};
}
