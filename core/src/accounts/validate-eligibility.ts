import type { Input } from '../api/requests';
import { refuse } from '../errors';
import { CONFIRMATIONS } from '../lang/eligibility';
import { LIMITS } from '../limits';
import { isAdult } from '../people/age';
import { parseSingleLine } from '../text/normalize';

export type EligibilityAnswers = Input<'confirmEligibility'>;

interface EligibilityValidation {
  /** The refusal of each invalid field, in the form's order. */
  errors: Map<string, unknown>;
  isMinor: boolean;
  /** Normalized. Undefined if it is invalid. */
  legalName?: string;
}

/** `today` is the person's own date, as YYYY-MM-DD. The confirmations are not required of a minor. */
export function validateEligibility(answers: EligibilityAnswers, today: string): EligibilityValidation {
  const errors = new Map<string, unknown>();
  function validateField<T>(field: string, validate: () => T): T | undefined {
    try {
      return validate();
    } catch (error) {
      errors.set(field, error);
      return undefined;
    }
  }
  const legalName = validateField('legalName', () =>
    parseSingleLine(answers.legalName, 'legalName', LIMITS.name),
  );
  const isMinor = validateField('birthDate', () => isAdult(answers.birthDate, today)) === false;
  for (const field of CONFIRMATIONS)
    validateField(field, () => isMinor || answers[field] || refuse('confirmation_needed', { field }));
  return { errors, isMinor, legalName };
}
