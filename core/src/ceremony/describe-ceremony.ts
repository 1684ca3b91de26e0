import type { CeremonyStep } from '../agreement/events';
import type { CeremonyView } from '../api/ceremony-views';
import type { Receipt } from '../api/views';
import { isRefusal } from '../errors';
import { getGuestErrorMessage } from '../lang/errors';
import type { Language } from '../lang/language';
import { signing } from '../lang/signing';
import { glossary } from '../lang/glossary';
import type { CeremonyError } from './state';

const ICONS = {
  otp: 'mail-outline',
  passkey: 'key-outline',
  browser_auth: 'lock-closed-outline',
  device_auth: 'finger-print-outline',
  drawn: 'create-outline',
} as const;

export interface FactorProgress extends Pick<Receipt, 'factors' | 'skips'> {
  /** Listed as pending unless passed or skipped. */
  expectedSteps?: CeremonyStep[];
}

interface FactorRow {
  icon: (typeof ICONS)[keyof typeof ICONS];
  name: string;
  status: 'passed' | 'skipped' | 'pending';
  result?: string;
  skipReason?: string;
}

/** Returns one row for each passed, skipped or pending factor, in the ceremony's order. */
export function listFactorRows(
  { factors, skips, expectedSteps = [] }: FactorProgress,
  language: Language,
): FactorRow[] {
  const { outcome, skipped } = signing[language];
  const { factor: names, skipReason } = glossary[language];
  return (Object.keys(ICONS) as (keyof typeof ICONS)[]).flatMap((step): FactorRow | [] => {
    const row = { icon: ICONS[step], name: names[step] };
    const passedFactor = factors.find((factor) => factor === step);
    if (passedFactor) return { ...row, status: 'passed', result: outcome[passedFactor] };
    const reason = skips.find((skip) => skip.step === step)?.reason;
    if (reason) return { ...row, status: 'skipped', skipReason: skipped(skipReason[reason]) };
    return expectedSteps.some((expectedStep) => expectedStep === step) ? { ...row, status: 'pending' } : [];
  });
}

export function formatCeremonyError(problem: CeremonyError, language: Language): string {
  return typeof problem === 'string'
    ? signing[language].problems[problem]
    : getGuestErrorMessage(problem, language);
}

export function needsNewCode(problem: CeremonyError | null): boolean {
  return (
    isRefusal(problem) &&
    (problem.details.attemptsLeft === 0 || ['code_expired', 'code_exhausted'].includes(problem.code))
  );
}

/** Tells why the count of steps has jumped. */
export function passkeySkipNote({ skips }: CeremonyView, language: Language): string | null {
  const skip = skips.find(({ step }) => step === 'passkey');
  return skip ? signing[language].passkeySkipped(glossary[language].skipReason[skip.reason]) : null;
}
