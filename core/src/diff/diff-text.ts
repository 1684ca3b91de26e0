import { diffArrays } from 'diff';
import type { DiffSpan } from '../api/views';
import { splitWords } from './words';

/** A stretch of the old text and what stands for it in the new one: the same, or changed. */
interface Hunk {
  before: string;
  after: string;
}

/** A search for n edits costs about n². Past these bounds a passage is shown as replaced whole. */
const MAX_EDIT_COUNT = 1_000;
const MAX_DIFF_COST = 4 * MAX_EDIT_COUNT ** 2;

const isChanged = ({ before, after }: Hunk): boolean => before !== after;
const splitLines = (text: string): string[] => text.match(/[^\n]*\n|[^\n]+/g) ?? [];

function createComparer(): (before: string[], after: string[]) => Hunk[] | null {
  let workLeft = MAX_DIFF_COST;
  return (before, after) => {
    const maxEditLength = Math.min(MAX_EDIT_COUNT, Math.floor(Math.sqrt(workLeft)));
    const changes = diffArrays(before, after, { maxEditLength });
    const edits = changes?.reduce(
      (sum, { added, removed, count }) => sum + (added || removed ? count : 0),
      0,
    );
    workLeft -= (edits ?? maxEditLength) ** 2;
    if (!changes) return null;
    return changes.map(({ added, removed, value }) => ({
      before: added ? '' : value.join(''),
      after: removed ? '' : value.join(''),
    }));
  };
}

/** Joins neighbours of a kind. A lone space between two changes joins them, so a rewritten phrase reads as one. */
function joinHunks(hunks: Hunk[]): Hunk[] {
  const joined: (Hunk & { changed: boolean })[] = [];
  hunks.forEach((hunk, index) => {
    const [last, next] = [joined.at(-1), hunks[index + 1]];
    const changed =
      isChanged(hunk) || Boolean(hunk.before === ' ' && last?.changed && next && isChanged(next));
    if (last?.changed !== changed) return void joined.push({ ...hunk, changed });
    last.before += hunk.before;
    last.after += hunk.after;
  });
  return joined;
}

/** A name replaced all through a long text changes every line, but keeps the lines in step. */
function splitHunkByLine(passage: Hunk): Hunk[] | null {
  const [before, after] = [splitLines(passage.before), splitLines(passage.after)];
  if (before.length !== after.length || before.length === 1) return null;
  return before.map((line, index) => ({ before: line, after: after[index] ?? '' }));
}

function toSpans(hunk: Hunk): DiffSpan[] {
  if (!isChanged(hunk)) return [{ change: 'same', text: hunk.after }];
  return [
    { change: 'removed', text: hunk.before },
    { change: 'added', text: hunk.after },
  ];
}

/** Finds the changed lines, then the changed words within them. */
export function diffText(before: string, after: string): { spans: DiffSpan[]; changeCount: number } {
  const compare = createComparer();
  const segmenter = new Intl.Segmenter('und', { granularity: 'word' });
  const byWords = (passage: Hunk): Hunk[] => {
    if (!isChanged(passage) || !passage.before || !passage.after) return [passage];
    const words = compare(splitWords(passage.before, segmenter), splitWords(passage.after, segmenter));
    return words ?? splitHunkByLine(passage)?.flatMap(byWords) ?? [passage];
  };
  const passages = joinHunks(compare(splitLines(before), splitLines(after)) ?? [{ before, after }]);
  const hunks = joinHunks(passages.flatMap(byWords));
  return {
    spans: hunks.flatMap(toSpans).filter(({ text }) => text),
    changeCount: hunks.filter(isChanged).length,
  };
}
