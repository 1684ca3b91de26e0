import type { DiffSpan, VersionDiff, VersionView } from '../api/views';
import { toBlock, type Block } from '../text/blocks';

export interface DiffLine extends Omit<Block, 'text'> {
  spans: DiffSpan[];
}

const SIGNS: Record<string, string> = { ' ': '·', '\t': '→' };

function textWithout(change: DiffSpan['change'], spans: DiffSpan[]): string {
  return spans.map((span) => (span.change === change ? '' : span.text)).join('');
}

/** People sign from the diff too, so it may be shown only if it spells the very text that was hashed. */
export function spellsVersion(
  diff: VersionDiff,
  { title, body }: Pick<VersionView, 'title' | 'body'>,
): boolean {
  return textWithout('removed', diff.title) === title && textWithout('removed', diff.body) === body;
}

/** Gives a change that has nothing to see, such as a space or an invisible mark, a sign that shows. */
export function visibleSpan(span: DiffSpan): DiffSpan {
  if (span.change === 'same' || /[^\s\p{Cf}\p{Cc}]/u.test(span.text)) return span;
  const sign = (mark: string): string =>
    SIGNS[mark] ?? `[U+${mark.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;
  return { ...span, text: [...span.text].map(sign).join('') };
}

function toLine(spans: DiffSpan[], end: DiffSpan['change'], midLine: boolean): DiffLine {
  const block = toBlock(textWithout('removed', spans) || textWithout('added', spans));
  const level = midLine ? 0 : block.level;
  const whole = spans.every(({ change }) => change === spans[0]?.change);
  // A heading's marks stay in sight where they are what changed.
  const firstChange = whole ? -1 : spans.findIndex(({ change }) => change !== 'same');
  const settled = firstChange < 0 || textWithout('removed', spans.slice(0, firstChange)).length > level;
  let marks = level && settled ? level + 1 : 0;
  const shown = spans.flatMap((span) => {
    const text = span.text.slice(marks);
    marks = Math.max(0, marks - span.text.length);
    return text ? visibleSpan({ ...span, text }) : [];
  });
  // A line that came or went as a whole needs no sign for its line end.
  if (end !== 'same' && !(whole && shown[0]?.change === end)) shown.push({ change: end, text: '¶' });
  return { level, direction: block.direction, spans: shown };
}

/** Lays out a text, or a diff of it, in the same lines and headings. */
export function diffLines(body: string | DiffSpan[]): DiffLine[] {
  const spans: DiffSpan[] = typeof body === 'string' ? [{ change: 'same', text: body }] : body;
  const lines: DiffLine[] = [];
  let open: DiffSpan[] = [];
  let midLine = false;
  for (const { change, text } of spans) {
    for (const [index, part] of text.split('\n').entries()) {
      if (index > 0) {
        lines.push(toLine(open, change, midLine));
        midLine = change === 'removed' && (midLine || textWithout('removed', open) !== '');
        open = [];
      }
      if (part) open.push({ change, text: part });
    }
  }
  return [...lines, toLine(open, 'same', midLine)];
}
