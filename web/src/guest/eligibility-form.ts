import type { EligibilityAnswers } from '@handfast/core/accounts/validate-eligibility';

export function readFormAnswers(form: HTMLFormElement): EligibilityAnswers {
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
