import type { ParticipantView } from '@handfast/core/api/views';
import type { Language } from '@handfast/core/lang/language';
import { glossary } from '@handfast/core/lang/glossary';
import { participantsWords } from '@/lang/participants';
import type { Page } from '../sheet-page-types';

/** Returns a one-line description of the participant's problem, or null. */
export function describeProblem(person: ParticipantView, language: Language): string | null {
  const words = participantsWords[language];
  const { label, role, channel, deliveryFailure, declineNote } = person;
  if (deliveryFailure && (label === 'not_delivered' || label === 'signed')) {
    return glossary[language].deliveryFailure[channel][deliveryFailure];
  }
  if (declineNote) return words.quote(declineNote);
  if (role === 'viewer' && label !== 'wrong_contact') return null;
  const lines: Partial<Record<typeof label, string>> = words.trouble;
  return lines[label] ?? null;
}

/** Returns the row's button. It prefers an action on the participant, because the screen's footer offers Revise. */
export function findFixAction(
  { id: participantId, channel, remedies }: ParticipantView,
  language: Language,
): { label: string; page: Page } | null {
  const { fix } = participantsWords[language];
  if (remedies.includes('correct_contact')) {
    return { label: fix.correct_contact[channel], page: { name: 'correct_contact', participantId } };
  }
  if (remedies.includes('resend')) return { label: fix.resend, page: { name: 'resend', participantId } };
  return remedies.includes('revise') ? { label: fix.revise, page: { name: 'revise' } } : null;
}
