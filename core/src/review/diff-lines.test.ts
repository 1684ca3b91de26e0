import { expect, test } from 'vitest';
import { splitDiffLines, diffMatchesVersion } from './diff-lines';

/** `a[-b][+c]` is "a", with "b" removed and "c" added. */
const spans = (marked) =>
  marked
    .match(/\[[^\]]*\]|[^[]+/g)
    .map((part) =>
      part[0] === '['
        ? { change: part[1] === '+' ? 'added' : 'removed', text: part.slice(2, -1) }
        : { change: 'same', text: part },
    );
const mark = ({ change, text }) => ({ same: text, added: `[+${text}]`, removed: `[-${text}]` })[change];

test.each([
  ['a word in a heading', '# [-Rent][+Deposit]\nPay', ['1 [-Rent][+Deposit]', '0 Pay']],
  ['a line made a heading', '[+# ]Rent', ['1 [+# ]Rent']],
  ['a heading made a line', '[-# ]Rent', ['0 [-# ]Rent']],
  ['a whole new section', '[+## Pets\nNone\n]End', ['2 [+Pets]', '0 [+None]', '0 End']],
  ['a heading after a removed line', '[-Old\n]# Rent', ['0 [-Old]', '1 Rent']],
  ['a heading joined to the line above', 'Pay[-\n]# Rent', ['0 Pay[-¶]', '0 # Rent']],
  ['spaces and tabs', '10[- ][+\t]500', ['0 10[-·][+→]500']],
  ['an invisible mark', '10[+\u200B]500', ['0 10[+[U+200B]]500']],
  ['an appended section', 'A[+\n\n# Pets\nNone]', ['0 A', '0 ', '1 [+Pets]', '0 [+None]']],
  ['an empty line', 'A\n[+\n]B', ['0 A', '0 [+¶]', '0 B']],
])('shows %s', (_, marked, expected) => {
  expect(
    splitDiffLines(spans(marked)).map((line) => `${line.level} ${line.spans.map(mark).join('')}`),
  ).toEqual(expected);
});

test('each line runs the way that its own first letter does', () => {
  expect(splitDiffLines('1. الإيجار\nRent').map(({ direction }) => direction)).toEqual(['rtl', 'ltr']);
});

test('a diff counts only if it spells the version', () => {
  const diff = { title: spans('Loan'), body: spans('Pay [-250][+200]') };
  expect(diffMatchesVersion(diff, { title: 'Loan', body: 'Pay 200' })).toBe(true);
  expect(diffMatchesVersion(diff, { title: 'Loan', body: 'Pay 2000' })).toBe(false);
  expect(diffMatchesVersion(diff, { title: 'Gift', body: 'Pay 200' })).toBe(false);
});
