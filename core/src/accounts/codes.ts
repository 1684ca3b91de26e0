import { Refusal, refuse } from '../errors';
import { LIFETIME, LIMITS } from '../limits';
import { CODE_LENGTH, codeDigits } from '../people/one-time-code';
import { addMilliseconds, type Instant } from '../time';

export type CodePurpose = 'sign_in' | 'signing';

export interface StoredCode {
  digest: string;
  /** The ceremony that it was sent for; null for a sign-in. */
  ceremonyId: string | null;
  attemptsLeft: number;
  expiresAt: Instant;
}

export function newCode(digest: string, ceremonyId: string | null, now: Instant): StoredCode {
  return {
    digest,
    ceremonyId,
    attemptsLeft: LIMITS.codeAttempts,
    expiresAt: addMilliseconds(now, LIFETIME.code),
  };
}

/** Anything but six digits is a slip of the hand, and costs no attempt. */
export function parseOneTimeCode(input: string): string {
  const digits = codeDigits(input);
  if (digits.length !== CODE_LENGTH) refuse('invalid_code', { field: 'code' });
  return digits;
}

/** A miss is returned, not thrown, because the lost attempt must be stored before it is reported. */
export function checkCodeAttempt(
  code: StoredCode | undefined,
  guess: Pick<StoredCode, 'digest' | 'ceremonyId'>,
  now: Instant,
): { attemptsLeft: number; refusal: Refusal } | null {
  if (!code || code.ceremonyId !== guess.ceremonyId || code.expiresAt <= now) refuse('code_expired');
  if (code.attemptsLeft === 0) refuse('code_exhausted');
  if (code.digest === guess.digest) return null;
  const attemptsLeft = code.attemptsLeft - 1;
  return { attemptsLeft, refusal: new Refusal('wrong_code', { field: 'code', attemptsLeft }) };
}

export function requireFreshSignIn(confirmedAt: Instant, now: Instant): void {
  if (addMilliseconds(confirmedAt, LIFETIME.freshSignIn) <= now) refuse('fresh_code_needed');
}
