import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `condition` every `intervalMs` until it is true. */
export async function waitUntil(condition: () => boolean | Promise<boolean>, intervalMs = 5): Promise<void> {
  while (!(await condition())) await sleep(intervalMs);
}

/** Returns whether a GET of `url` succeeds. A refused connection counts as not ready. */
export function isUrlReady(url: string): Promise<boolean> {
  return fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );
}
