export const CODE_LENGTH = 6;

/** The digits of a code as typed, pasted or filled in: `012 345` is `012345`. */
export function codeDigits(input: string): string {
  // Arabic and Persian keypads type digits whose value is their code point modulo 16.
  const latinDigits = input
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return latinDigits.replace(/\D/g, '');
}
