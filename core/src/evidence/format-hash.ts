export function shortHash(hash: string): string {
  return hash.slice(0, 8);
}

/** Groups of eight, which people can compare by eye. */
export function splitHashIntoGroups(hash: string): string[] {
  return hash.match(/.{1,8}/g) ?? [];
}
