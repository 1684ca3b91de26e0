import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import type { Input } from '../api/requests';
import { refuse } from '../errors';
import { LIMITS } from '../limits';
import { isAdult } from '../people/age';
import { readLine } from '../text/clean';
import { later, type Instant } from '../time';

interface Eligibility {
  legalName: string;
  birthDate: string;
}

/** Reads the Eligibility answers. Null means under 18 on the person's own date today. */
export function readEligibility(answers: Input<'confirmEligibility'>, now: Instant): Eligibility | null {
  const legalName = readLine(answers.legalName, 'legalName', LIMITS.name);
  const offset = getTimezoneOffset(answers.timeZone ?? 'UTC', new Date(now));
  if (Number.isNaN(offset)) refuse('invalid_input', { field: 'timeZone' });
  const birthDate = answers.birthDate.trim();
  if (!isAdult(birthDate, later(now, offset).slice(0, 10))) return null;
  const field = (['adult', 'naturalPerson', 'ownBehalf'] as const).find((statement) => !answers[statement]);
  if (field) refuse('confirmation_needed', { field });
  return { legalName, birthDate };
}
