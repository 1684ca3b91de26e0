import { refuse } from '../errors';

/** NUL, a lone surrogate, a bidi override, or more combining marks in a row than any script needs. */
const FORBIDDEN = /[\0\p{Cs}\u202D\u202E]|\p{M}{31}/u;

export function countCharacters(text: string): number {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

/** Word processors copy a manual line break as VT and a page break as FF. */
function normalizeLineEnds(text: string): string {
  return text.replace(/^\uFEFF+/, '').replace(/\r\n?|[\v\f]/g, '\n');
}

/** NFC, LF line ends and no byte-order mark. */
export function normalizeText(text: string): string {
  return normalizeLineEnds(text).normalize('NFC');
}

function refuseForbidden(text: string, field: string): void {
  const index = text.search(FORBIDDEN);
  if (index >= 0) refuse('forbidden_character', { field, line: text.slice(0, index).split('\n').length });
}

/** Normalizes text of several lines, or refuses it. */
export function parseMultilineText(input: string, field: string, limit: number): string {
  // Checked before as well as after: normalizing a long run of marks takes quadratic time, and can lengthen it.
  refuseForbidden(normalizeLineEnds(input), field);
  const text = normalizeText(input);
  refuseForbidden(text, field);
  if (countCharacters(text) > limit) refuse('too_long', { field, limit });
  return text;
}

export function isBlank(text: string): boolean {
  return !/[^\s\p{Cf}\p{Cc}\u2800\u3164]/u.test(text);
}

/** Replaces each run of spaces, tabs and line ends with one space, and trims the result. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\t-\r \u0085\u2028\u2029]+/g, ' ').trim();
}

/** A required value of one line, such as a title or a name. */
export function parseSingleLine(input: string, field: string, limit: number): string {
  const line = parseMultilineText(collapseWhitespace(input), field, limit);
  if (isBlank(line)) refuse('required', { field });
  if (/\p{Cc}/u.test(line)) refuse('forbidden_character', { field, line: 1 });
  return line;
}

/** Replaces what word processors paste: a Symbol-font bullet, and a no-break space after a heading mark. */
export function replacePasteArtifacts(text: string): string {
  return text.replace(/\uF0B7/g, '•').replace(/^(#{1,3})\u00A0/gm, '$1 ');
}
