const UNSPACED = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => `\\p{Script=${script}}`)
  .join('');
const LETTERS = `(?:(?![${UNSPACED}])[\\p{L}\\p{N}]\\p{M}*)+`;
/** "€3,000.50" and "l’accord" are one word each. */
const WORD = `\\p{Sc}?${LETTERS}(?:[.,'’]${LETTERS})*`;
// The segmenter takes quadratic time, so it only gets short runs of what the pattern cannot split itself.
const PIECES = new RegExp(`(${WORD}|\\n|[^\\S\\n]+)|(?:(?!${WORD})\\S){1,200}`, 'gu');

/** Words, spaces and punctuation, in any script. Joined again they give the text exactly. */
export function splitWords(text: string, segmenter: Intl.Segmenter): string[] {
  return [...text.matchAll(PIECES)].flatMap(([piece, whole]) =>
    whole || piece.length === 1 ? piece : Array.from(segmenter.segment(piece), ({ segment }) => segment),
  );
}
