import type { Factor } from '../agreement/model';
import type { CeremonyView } from '../api/ceremony-views';
import type { Receipt } from '../api/views';
import { isRefusal } from '../errors';
import { explain } from '../lang/errors';
import type { Language } from '../lang/language';
import { signing } from '../lang/signing';
import { terms } from '../lang/terms';
import type { Problem } from './state';

const ICONS = {
  otp: 'mail-outline',
  passkey: 'key-outline',
  browser_auth: 'lock-closed-outline',
  device_auth: 'finger-print-outline',
  drawn: 'create-outline',
} as const;

export interface Layer {
  icon: (typeof ICONS)[keyof typeof ICONS];
  name: string;
  outcome: string;
  passed: boolean;
}

/** Each layer of a signature in the ceremony's order, whether passed or skipped. The drawing is always one. */
export function layersOf(
  { factors, skips }: Pick<Receipt, 'factors' | 'skips'>,
  language: Language,
): Layer[] {
  const t = signing[language];
  return (Object.keys(ICONS) as (keyof typeof ICONS)[]).flatMap((layer) => {
    const skip = skips.find(({ step }) => step === layer);
    const factor = [...factors, 'drawn' as Factor].find((passed) => passed === layer);
    const outcome = factor ? t.outcome[factor] : skip && t.skipped(terms[language].skipReason[skip.reason]);
    return outcome
      ? { icon: ICONS[layer], name: terms[language].factor[layer], outcome, passed: !!factor }
      : [];
  });
}

export function explainProblem(problem: Problem, language: Language): string {
  return typeof problem === 'string' ? signing[language].problems[problem] : explain(problem, language);
}

export function codeIsDead(problem: Problem | null): boolean {
  return (
    isRefusal(problem) &&
    (problem.details.attemptsLeft === 0 || ['code_expired', 'code_exhausted'].includes(problem.code))
  );
}

/** Tells why the count of steps has jumped. */
export function passkeySkipNote({ skips }: CeremonyView, language: Language): string | null {
  const skip = skips.find(({ step }) => step === 'passkey');
  return skip ? signing[language].passkeySkipped(terms[language].skipReason[skip.reason]) : null;
}
