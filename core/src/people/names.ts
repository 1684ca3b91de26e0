/** The first letters of the first and last word; one letter for a name written as one word. */
export function initialLetters(name: string): string[] {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]\p{M}*/u.exec(word)?.[0].toUpperCase() ?? []);
  return letters.filter((_, index) => index === 0 || index === letters.length - 1);
}

/** "M. O.", as Verify shows a signer. */
export function formatInitials(name: string): string {
  return initialLetters(name)
    .map((letter) => `${letter}.`)
    .join(' ');
}

export function firstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
