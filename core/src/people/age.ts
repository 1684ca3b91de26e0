import { refuse } from '../errors';

const ADULT_AGE = 18;
export const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Both days are YYYY-MM-DD. Comparing month and day as text puts a 29 February birthday on 1 March. */
function calculateAge(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** Whether the person is an adult today. Refuses a day that does not exist or is yet to come. */
export function isAdult(birthDate: string, today: string): boolean {
  if (!birthDate) refuse('required', { field: 'birthDate' });
  const exists = new Date(`${birthDate}T00:00:00Z`).toJSON()?.slice(0, 10) === birthDate;
  if (!exists || birthDate < EARLIEST_BIRTH_DATE || birthDate > today) {
    refuse('invalid_birth_date', { field: 'birthDate' });
  }
  return calculateAge(birthDate, today) >= ADULT_AGE;
}

/** The calendar day that a date shows on this device, whatever its zone. */
export function formatLocalIsoDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}
