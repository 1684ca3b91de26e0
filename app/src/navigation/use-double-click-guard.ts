/** Needed only in a browser, where screens and sheets appear without a transition. */
export function useDoubleClickGuard(): void {}
