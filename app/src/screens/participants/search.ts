function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}\s]/gu, '')
    .toLowerCase();
}

/** Whether a person's name or contact holds what was typed, whatever its case, accents and spaces. */
export function matchesSearchText(
  searchText: string,
  { name, contact }: { name: string | null; contact: string | null },
): boolean {
  // A national number starts with a 0 that the stored one lacks.
  const searchTerm = normalizeForSearch(searchText).replace(/^0+/, '');
  return [name, contact].some((text) => normalizeForSearch(text ?? '').includes(searchTerm));
}
