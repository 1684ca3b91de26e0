/** The router drops the fragment of an address in the app's own scheme, and that is where a link's token is. */
export function redirectSystemPath({ path }: { path: string }): string {
  const fragment = /\/s\/?(?:\?[^#]*)?(#.*)$/.exec(path)?.[1];
  return fragment ? `/s${fragment}` : path;
}
