function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}\s]/gu, '')
    .toLowerCase();
}

/** Whether a person's name or contact holds what was typed, whatever its case, accents and spaces. */
export function matches(
  typed: string,
  { name, contact }: { name: string | null; contact: string | null },
): boolean {
  // A national number starts with a 0 that the stored one lacks.
  const wanted = fold(typed).replace(/^0+/, '');
  return [name, contact].some((text) => fold(text ?? '').includes(wanted));
}
