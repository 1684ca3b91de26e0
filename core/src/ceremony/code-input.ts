import { CODE_LENGTH, codeDigits } from '../people/one-time-code';

/** Returns the next value of a code field. A whole code pasted after `previousValue` replaces it. */
export function parseCodeInput(text: string, previousValue: string): string {
  const digits = codeDigits(text);
  const isWholeCodePasted = digits.length === previousValue.length + CODE_LENGTH;
  return isWholeCodePasted ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}
