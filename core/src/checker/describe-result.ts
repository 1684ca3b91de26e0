import type { CopyCheck, Verification } from '../api/verify-views';
import { formatDate } from '../lang/dates';
import type { Language } from '../lang/language';
import { glossary } from '../lang/glossary';
import { verifyWords } from '../lang/verify';

interface CopyCheckDescription {
  tone: 'success' | 'warning' | 'danger';
  icon: 'checkmark-circle' | 'time' | 'close-circle';
  title: string;
  text: string;
}

/** For example "Completed 7 January 2027 · Version 2". */
export function formatStatusLine(
  { phase, closedAt, versionNumber }: Verification,
  language: Language,
): string {
  const words = verifyWords[language];
  const phaseName = glossary[language].phase[phase];
  const status = closedAt ? words.closedOn(phaseName, formatDate(closedAt, 'day', language)) : phaseName;
  return `${status} · ${words.version(versionNumber)}`;
}

/** A recorded file gets the `warning` tone when its version or status differs from that of `verification`. */
export function describeCopyCheck(
  { file }: CopyCheck,
  verification: Verification,
  language: Language,
): CopyCheckDescription {
  const words = verifyWords[language].copy;
  if (!file)
    return {
      tone: 'danger',
      icon: 'close-circle',
      title: words.altered.title,
      text: words.altered.explanation,
    };
  const title = words.genuine[file.kind];
  const creationDate = formatDate(file.createdAt, 'day', language);
  const text = words.made(file.versionNumber, creationDate, glossary[language].phase[file.status]);
  const isCurrent = file.versionNumber === verification.versionNumber && file.status === verification.status;
  return isCurrent
    ? { tone: 'success', icon: 'checkmark-circle', title, text }
    : { tone: 'warning', icon: 'time', title, text: `${text} ${words.outdated}` };
}
