import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { diffVersions } from './diff-versions';

const version = (number, fields) => ({ number, title: 'Loan', body: '', roster: null, ...fields });
const diffBodies = (before, after) => diffVersions(version(1, { body: before }), version(2, { body: after }));
const without = (spans, change) =>
  spans.flatMap((span) => (span.change === change ? [] : span.text)).join('');
const marked = (spans) =>
  spans
    .map(({ change, text }) => ({ same: text, removed: `[-${text}]`, added: `[+${text}]` })[change])
    .join('');

function expectBothSides(before, after) {
  const { body, changeCount } = diffBodies(before, after);
  expect(without(body, 'added')).toBe(before);
  expect(without(body, 'removed')).toBe(after);
  expect(changeCount > 0).toBe(before !== after);
}

describe('diffVersions', () => {
  it.each([
    [
      'Pay €2,500 in twelve parts.',
      'Pay €2,000 in ten parts.',
      'Pay [-€2,500][+€2,000] in [-twelve][+ten] parts.',
    ],
    ['Pay by bank transfer.', 'Pay in cash.', 'Pay [-by bank transfer][+in cash].'],
    ['10 500', '10\t500', '10[- ][+\t]500'],
    ['Rent\nDue', '# Rent\nDue\n', '[+# ]Rent\nDue[+\n]'],
    ['借款人每月还款。', '借款人每年还款。', '借款人[-每月][+每年]还款。'],
    ['Agreed 👍🏻', 'Agreed 👍🏿', 'Agreed [-👍🏻][+👍🏿]'],
  ])('marks whole words and spaces in %j', (before, after, expected) => {
    expect(marked(diffBodies(before, after).body)).toBe(expected);
  });

  it('rebuilds both sides exactly', () => {
    const unit = fc.constantFrom(
      'a',
      'rent',
      ' ',
      '  ',
      '\n',
      '\t',
      '# ',
      '€5',
      ',',
      '款',
      'é',
      '\u0301',
      '👍',
    );
    const text = fc.oneof(fc.string({ unit, size: 'medium' }), fc.string({ unit: 'binary' }));
    fc.assert(fc.property(text, text, expectBothSides), { seed: 4, numRuns: 400 });
  });

  it('rebuilds two unrelated texts of the greatest length', () => {
    const han = (step) =>
      Array.from({ length: 50_000 }, (_, i) => String.fromCharCode(0x4e00 + ((i * step) % 9973)));
    expectBothSides(han(7).join(''), han(11).join(''));
  });

  it('stays word by word when a name changes on every line of a long text', () => {
    const text = (name) => Array.from({ length: 800 }, (_, i) => `${i}. ${name} pays the rent.`).join('\n');
    const { body, changeCount } = diffBodies(text('Jonas'), text('Priya'));
    expect(changeCount).toBe(800);
    expect(without(body, 'same')).toBe('JonasPriya'.repeat(800));
  });

  it('lists the parties who came, went or changed, and counts them with the title', () => {
    const party = (name, role = 'signer') => ({ name, role, order: null });
    const roster = (...parties) => parties.map((entry) => ({ id: entry.name, nameSalt: 'salt', ...entry }));
    const diff = diffVersions(
      version(1, { roster: roster(party('Marta'), party('Jonas'), party('Priya')) }),
      version(2, { title: 'Gift', roster: roster(party('Marta'), party('Priya', 'witness'), party('Théo')) }),
    );
    expect(diff.parties).toEqual([
      { before: party('Priya'), after: party('Priya', 'witness') },
      { before: null, after: party('Théo') },
      { before: party('Jonas'), after: null },
    ]);
    expect(diff.changeCount).toBe(4);
  });
});
