import { isRefusal } from '../errors';
import { errorsEn } from './errors.en';
import { errorsFr } from './errors.fr';
import { catalogue, type Language } from './language';

const wording = catalogue(errorsEn, errorsFr);

/** Says what went wrong and what to do. Anything but a `Refusal` is our own fault. */
export function explain(error: unknown, language: Language): string {
  const { code, details } = isRefusal(error) ? error : { code: 'server_error' as const, details: {} };
  const words = wording[language][code];
  return typeof words === 'string' ? words : words(details);
}
