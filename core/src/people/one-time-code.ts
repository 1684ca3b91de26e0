export const CODE_LENGTH = 6;

/** The digits of a code as typed, pasted or filled in: `012 345` is `012345`. */
export function codeDigits(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '');
}
