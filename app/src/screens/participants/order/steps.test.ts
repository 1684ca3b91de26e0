import { assignMissingSteps, toStepIds, moveParticipant } from './steps';

const person = (id, role = 'signer', order = null) => ({ id, role, order });

test('turning the order on puts witnesses last and leaves viewers out', () => {
  const people = [person('w', 'witness'), person('a'), person('v', 'viewer'), person('b')];
  expect(toStepIds(assignMissingSteps(people))).toEqual([['a'], ['b'], ['w']]);
});

test('equal numbers share a step, and a new signer goes before the witnesses', () => {
  const people = [
    person('w', 'witness', 10),
    person('a', 'signer', 0),
    person('b', 'signer', 0),
    person('c'),
  ];
  expect(toStepIds(assignMissingSteps(people))).toEqual([['a', 'b'], ['c'], ['w']]);
});

test('moving later joins the next step, then passes it, then stops', () => {
  const [a, b] = [person('a'), person('b')];
  const beside = moveParticipant([[a], [b]], a, 1);
  const after = moveParticipant(beside, a, 1);
  expect([toStepIds(beside), toStepIds(after)]).toEqual([[['b', 'a']], [['b'], ['a']]]);
  expect(moveParticipant(after, a, 1)).toBeNull();
  expect(toStepIds(moveParticipant(beside, a, -1))).toEqual([['a'], ['b']]);
});
