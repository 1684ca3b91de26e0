import { toggleHeading } from './toggle-heading';

test.each([
  ['|', '# |'],
  ['One\nTw|o\nThree', 'One\n# Tw|o\nThree'],
  ['One|\nTwo', '# One|\nTwo'],
  ['One\n### Two|', 'One\nTwo|'],
  ['One\n#| Two', 'One\n|Two'],
  ['#1 wins|', '# #1 wins|'],
])('%j becomes %j', (before, after) => {
  expect(toggleHeading(before.replace('|', ''), before.indexOf('|'))).toEqual({
    body: after.replace('|', ''),
    caret: after.indexOf('|'),
  });
});
