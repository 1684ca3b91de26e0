import type { ParticipantLabel, Remedy } from '../api/views';

/** The labels that change only when the owner acts, each with its remedies, most suitable first. */
export const REMEDIES_BY_LABEL: Partial<Record<ParticipantLabel, Remedy[]>> = {
  declined: ['revise', 'resend'],
  erased: ['revise'],
  cannot_sign: ['revise'],
  wrong_contact: ['correct_contact', 'revise'],
  not_delivered: ['correct_contact', 'revise', 'resend'],
  revoked: ['resend'],
  link_expired: ['resend'],
};

export function isBlockedLabel(label: ParticipantLabel): boolean {
  return label in REMEDIES_BY_LABEL;
}
