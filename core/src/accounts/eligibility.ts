import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { refuse } from '../errors';
import { addMilliseconds, type Instant } from '../time';
import { validateEligibility, type EligibilityAnswers } from './validate-eligibility';

interface Eligibility {
  legalName: string;
  birthDate: string;
}

/** Throws the first invalid field's refusal. Returns null if the person is under 18 on their own date. */
export function parseEligibility(answers: EligibilityAnswers, now: Instant): Eligibility | null {
  const offsetMs = getTimezoneOffset(answers.timeZone ?? 'UTC', new Date(now));
  if (Number.isNaN(offsetMs)) refuse('invalid_input', { field: 'timeZone' });
  const birthDate = answers.birthDate.trim();
  const today = addMilliseconds(now, offsetMs).slice(0, 10);
  const { errors, isMinor, legalName = '' } = validateEligibility({ ...answers, birthDate }, today);
  const [firstError] = errors.values();
  if (firstError) throw firstError;
  return isMinor ? null : { legalName, birthDate };
}
