import { isRefusal } from '../errors';
import { accountErrorsEn, errorsEn, type AccountErrorWording, type ErrorWording } from './errors.en';
import { accountErrorsFr, errorsFr } from './errors.fr';
import type { Language } from './language';

// Object literals instead of `catalogue` calls, so that a bundler can remove an unused one.
const sharedMessages: Record<Language, ErrorWording> = { en: errorsEn, fr: errorsFr };
const accountMessages: Record<Language, AccountErrorWording> = { en: accountErrorsEn, fr: accountErrorsFr };

function formatError(error: unknown, messages: ErrorWording & Partial<AccountErrorWording>): string {
  const { code, details } = isRefusal(error) ? error : { code: 'server_error' as const, details: {} };
  const message = messages[code] ?? messages.server_error;
  return typeof message === 'string' ? message : message(details);
}

/** Returns the localized message for `error`. Anything but a `Refusal` is reported as `server_error`. */
export function getErrorMessage(error: unknown, language: Language): string {
  return formatError(error, { ...sharedMessages[language], ...accountMessages[language] });
}

/** Like `getErrorMessage`, for requests that need no account: links, the ceremony and Verify. */
export function getGuestErrorMessage(error: unknown, language: Language): string {
  return formatError(error, sharedMessages[language]);
}
