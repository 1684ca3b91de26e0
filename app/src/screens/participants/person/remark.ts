import type { AgreementView, ParticipantView } from '@handfast/core/api/views';
import type { Language } from '@handfast/core/lang/language';
import { terms } from '@handfast/core/lang/terms';
import { participantsWords } from '@/lang/participants';
import type { Page } from '../pages';

/** What is wrong with a row, in a line. */
export function troubleOf(person: ParticipantView, language: Language): string | null {
  const words = participantsWords[language];
  const { label, role, channel, deliveryFailure, declineNote } = person;
  if (label === 'not_delivered')
    return deliveryFailure && terms[language].deliveryFailure[channel][deliveryFailure];
  if (declineNote) return words.quote(declineNote);
  if (role === 'viewer' && label !== 'wrong_contact') return null;
  const lines: Partial<Record<typeof label, string>> = words.trouble;
  return lines[label] ?? null;
}

/** The button beside that line: of the actions allowed now, the first that can cure it. */
export function fixOf(
  person: ParticipantView,
  agreement: AgreementView,
  language: Language,
): { label: string; page: Page } | null {
  const { fix } = participantsWords[language];
  const { id: participantId, label, channel, deliveryFailure, actions } = person;
  const misaddressed =
    label === 'wrong_contact' || (label === 'not_delivered' && deliveryFailure === 'refused');
  if (misaddressed && actions.includes('correct_contact')) {
    return { label: fix.correct_contact[channel], page: { name: 'correct_contact', participantId } };
  }
  if (actions.includes('resend')) return { label: fix.resend, page: { name: 'resend', participantId } };
  return agreement.actions.includes('revise') ? { label: fix.revise, page: { name: 'revise' } } : null;
}
