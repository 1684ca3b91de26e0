import { catalogue, type Language } from './language';

const messages = catalogue(
  { validFor: (time: string) => `Valid for ${time}`, expired: 'This code has expired.' },
  { validFor: (time) => `Valable encore ${time}`, expired: 'Ce code a expiré.' },
);

export function formatCodeCountdown(remainingMs: number, language: Language): string {
  const seconds = Math.floor(remainingMs / 1_000);
  if (seconds <= 0) return messages[language].expired;
  return messages[language].validFor(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
}
