import { expect, test } from 'vitest';
import { toBlock } from './blocks';
import { replacePasteArtifacts } from './normalize';
import { parseDraft, splitJurisdiction } from './draft';

const DRAFT = { title: 'Loan', body: 'Ten euros.', jurisdiction: '' };

test.each([
  ['NUL', '\0'],
  ['a lone surrogate', '\uD83D'],
  ['a bidi override', '\u202E'],
  ['31 combining marks', `q${'\u0301'.repeat(31)}`],
])('readDraft refuses %s and reports its line', (_name, text) => {
  expect(() => parseDraft({ ...DRAFT, body: `One\r\nTwo\r\n${text}` }, 'en')).toThrow(
    expect.objectContaining({ code: 'forbidden_character', details: { field: 'body', line: 3 } }),
  );
});

test('readDraft counts code points, not UTF-16 units', () => {
  const title = '🤝'.repeat(120);
  expect(parseDraft({ ...DRAFT, title }, 'en').title).toBe(title);
});

test('readDraft counts the jurisdiction note towards the body limit', () => {
  expect(() => parseDraft({ ...DRAFT, body: 'a'.repeat(49_990), jurisdiction: 'Irish law' }, 'en')).toThrow(
    'too_long',
  );
});

test('readDraft collapses whitespace in the title', () => {
  expect(parseDraft({ ...DRAFT, title: ' Loan\r\n of\ta ladder ' }, 'en').title).toBe('Loan of a ladder');
});

test.each(['en', 'fr'] as const)('splitJurisdiction reverses readDraft in %s', (language) => {
  const draft = { ...DRAFT, jurisdiction: 'Irish law' };
  expect(splitJurisdiction(parseDraft(draft, language))).toEqual(draft);
});

test.each([
  ['# Rent', 1],
  ['### Rent', 3],
  ['#### Rent', 0],
  ['#1 Rent', 0],
  [' # Rent', 0],
])('toBlock gives %j heading level %i', (line, expected) => {
  expect(toBlock(line).level).toBe(expected);
});

test('replacePasteArtifacts restores a heading and a bullet pasted from a word processor', () => {
  expect(replacePasteArtifacts('##\u00A0Rent\n\uF0B7 500\u00A0€')).toBe('## Rent\n• 500\u00A0€');
});
