import type { AgreementView, ParticipantView } from '@handfast/core/api/views';
import { formatContact } from '@handfast/core/people/contact';

/** A whole number gets its spaces; a masked one is shown as it came. */
export function formatParticipantContact(
  { channel, contact, isYou }: ParticipantView,
  { isOwner }: AgreementView,
): string {
  return contact && (isOwner || isYou) ? formatContact(channel, contact) : (contact ?? '');
}
