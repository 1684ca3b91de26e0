import { clearInitialURL, getLinkingURL } from 'expo-linking';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  // When a link restarts a task whose process Android had killed, `path` comes from the task's first intent.
  // Only expo-linking records the new one.
  const url = (initial && getLinkingURL()) || path;
  // Otherwise a recreated activity would open the same link again.
  clearInitialURL();
  // The router drops the fragment of a custom-scheme URL, and the fragment is the invitation's token.
  const fragment = /\/s\/?(?:\?[^#]*)?(#.*)$/.exec(url)?.[1];
  return fragment ? `/s${fragment}` : url;
}
