import { expect, test } from 'vitest';
import { parseEligibility } from './eligibility';

const ANSWERS = { legalName: 'Sam', adult: true, naturalPerson: true, ownBehalf: true };

test.each([
  ['2009-06-15', '2027-06-14T23:59:59.999Z', 'UTC', false],
  ['2009-06-15', '2027-06-15T00:00:00.000Z', 'UTC', true],
  ['2009-06-15', '2027-06-14T10:00:00.000Z', 'Pacific/Kiritimati', true],
  ['2009-06-15', '2027-06-15T10:00:00.000Z', 'Pacific/Pago_Pago', false],
  ['2008-02-29', '2026-02-28T12:00:00.000Z', 'UTC', false],
  ['2008-02-29', '2026-03-01T12:00:00.000Z', 'UTC', true],
])('birth date %s at %s in %s is eligible: %s', (birthDate, now, timeZone, expected) => {
  expect(parseEligibility({ ...ANSWERS, birthDate, timeZone }, now) !== null).toBe(expected);
});

test('an empty birth date is reported as missing', () => {
  expect(() => parseEligibility({ ...ANSWERS, birthDate: ' ' }, '2027-06-15T00:00:00.000Z')).toThrow(
    'required',
  );
});

test.each(['1990-02-30', '1899-12-31', '2030-01-01', '03/04/1990'])(
  'birth date %j is invalid',
  (birthDate) => {
    expect(() => parseEligibility({ ...ANSWERS, birthDate }, '2027-06-15T00:00:00.000Z')).toThrow(
      'invalid_birth_date',
    );
  },
);
