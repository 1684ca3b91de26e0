import { completeSteps, idsOf, moved } from './steps';

const person = (id, role = 'signer', order = null) => ({ id, role, order });

test('turning the order on puts witnesses last and leaves viewers out', () => {
  const people = [person('w', 'witness'), person('a'), person('v', 'viewer'), person('b')];
  expect(idsOf(completeSteps(people))).toEqual([['a'], ['b'], ['w']]);
});

test('equal numbers share a step, and a new signer goes before the witnesses', () => {
  const people = [
    person('w', 'witness', 10),
    person('a', 'signer', 0),
    person('b', 'signer', 0),
    person('c'),
  ];
  expect(idsOf(completeSteps(people))).toEqual([['a', 'b'], ['c'], ['w']]);
});

test('moving later joins the next step, then passes it, then stops', () => {
  const [a, b] = [person('a'), person('b')];
  const beside = moved([[a], [b]], a, 1);
  const after = moved(beside, a, 1);
  expect([idsOf(beside), idsOf(after)]).toEqual([[['b', 'a']], [['b'], ['a']]]);
  expect(moved(after, a, 1)).toBeNull();
  expect(idsOf(moved(beside, a, -1))).toEqual([['a'], ['b']]);
});
