import type { DiffSpan, VersionDiff, VersionView } from '../api/views';
import { toBlock, type Block } from '../text/blocks';
import { formatCodePoint } from '../text/hex';

export interface DiffLine extends Omit<Block, 'text'> {
  spans: DiffSpan[];
}

const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Cc}]/u;
const SIGNS: Record<string, string> = { ' ': '·', '\t': '→' };

function joinSpansExcept(change: DiffSpan['change'], spans: DiffSpan[]): string {
  return spans.map((span) => (span.change === change ? '' : span.text)).join('');
}

/** People sign from the diff too, so it may be shown only if it spells the very text that was hashed. */
export function diffMatchesVersion(
  diff: VersionDiff,
  { title, body }: Pick<VersionView, 'title' | 'body'>,
): boolean {
  return joinSpansExcept('removed', diff.title) === title && joinSpansExcept('removed', diff.body) === body;
}

/** Gives a change that has nothing to see, such as a space or an invisible mark, a sign that shows. */
export function revealInvisibleCharacters(span: DiffSpan): DiffSpan {
  if (span.change === 'same' || VISIBLE_CHARACTER.test(span.text)) return span;
  const sign = (mark: string): string => SIGNS[mark] ?? formatCodePoint(mark);
  return { ...span, text: [...span.text].map(sign).join('') };
}

function toLine(spans: DiffSpan[], end: DiffSpan['change'], midLine: boolean): DiffLine {
  const block = toBlock(joinSpansExcept('removed', spans) || joinSpansExcept('added', spans));
  const level = midLine ? 0 : block.level;
  const whole = spans.every(({ change }) => change === spans[0]?.change);
  // A heading's marks stay in sight where they are what changed.
  const firstChange = whole ? -1 : spans.findIndex(({ change }) => change !== 'same');
  const settled = firstChange < 0 || joinSpansExcept('removed', spans.slice(0, firstChange)).length > level;
  let marks = level && settled ? level + 1 : 0;
  const shown = spans.flatMap((span) => {
    const text = span.text.slice(marks);
    marks = Math.max(0, marks - span.text.length);
    return text ? revealInvisibleCharacters({ ...span, text }) : [];
  });
  // A line that came or went as a whole needs no sign for its line end.
  if (end !== 'same' && !(whole && shown[0]?.change === end)) shown.push({ change: end, text: '¶' });
  return { level, direction: block.direction, spans: shown };
}

/** Splits a text, or the spans of its diff, into lines and headings. */
export function splitDiffLines(body: string | DiffSpan[]): DiffLine[] {
  const spans: DiffSpan[] = typeof body === 'string' ? [{ change: 'same', text: body }] : body;
  const lines: DiffLine[] = [];
  let lineSpans: DiffSpan[] = [];
  let continuesLine = false;
  for (const [spanIndex, { change, text }] of spans.entries()) {
    const hasVisibleText = VISIBLE_CHARACTER.test(text);
    for (const [partIndex, part] of text.split('\n').entries()) {
      if (partIndex > 0) {
        // A blank line inside a changed passage, or the break before an appended one, needs no pilcrow.
        const isBreakImplied = hasVisibleText && (lineSpans.length === 0 || spanIndex === spans.length - 1);
        lines.push(toLine(lineSpans, isBreakImplied ? 'same' : change, continuesLine));
        continuesLine =
          change === 'removed' && (continuesLine || joinSpansExcept('removed', lineSpans) !== '');
        lineSpans = [];
      }
      if (part) lineSpans.push({ change, text: part });
    }
  }
  return [...lines, toLine(lineSpans, 'same', continuesLine)];
}
