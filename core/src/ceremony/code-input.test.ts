import { expect, test } from 'vitest';
import { parseCodeInput } from './code-input';

test.each([
  ['an autofilled code with a leading zero', '', '012345', '012345'],
  ['a pasted code with a space', '', '012 345', '012345'],
  ['a code pasted after two digits', '48', '48012 345', '012345'],
  ['a seventh digit', '012345', '0123456', '012345'],
  ['a deleted digit', '012', '01', '01'],
])('parses %s', (_title, previousValue, text, expected) => {
  expect(parseCodeInput(text, previousValue)).toBe(expected);
});
