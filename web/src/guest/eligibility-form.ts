import type { Input } from '@handfast/core/api/requests';
import { refuse } from '@handfast/core/errors';
import { CONFIRMATIONS } from '@handfast/core/lang/eligibility';
import { LIMITS } from '@handfast/core/limits';
import { isAdult, localDay } from '@handfast/core/people/age';
import { readLine } from '@handfast/core/text/clean';

export type Answers = Input<'declareEligibility'>;

export function answersIn(form: HTMLFormElement): Answers {
  const data = new FormData(form);
  return {
    legalName: String(data.get('legalName')),
    birthDate: String(data.get('birthDate')),
    adult: data.has('adult'),
    naturalPerson: data.has('naturalPerson'),
    ownBehalf: data.has('ownBehalf'),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

/** Every field's refusal at once, in the form's order. A minor is not asked to tick what is untrue. */
export function examine(answers: Answers): { faults: Map<string, unknown>; minor: boolean } {
  const faults = new Map<string, unknown>();
  function read<T>(field: string, reader: () => T): T | void {
    try {
      return reader();
    } catch (error) {
      faults.set(field, error);
    }
  }
  read('legalName', () => readLine(answers.legalName, 'legalName', LIMITS.name));
  const minor = read('birthDate', () => isAdult(answers.birthDate, localDay(new Date()))) === false;
  for (const field of CONFIRMATIONS)
    read(field, () => minor || answers[field] || refuse('confirmation_needed', { field }));
  return { faults, minor };
}
