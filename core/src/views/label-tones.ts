import type { ParticipantLabel } from '../api/views';
import type { Tone } from '../palette';

export const LABEL_TONES: Record<ParticipantLabel, Tone> = {
  not_sent: 'neutral',
  sent: 'neutral',
  opened: 'primary',
  signed: 'success',
  declined: 'danger',
  revoked: 'danger',
  waiting: 'neutral',
  not_delivered: 'danger',
  link_expired: 'warning',
  wrong_contact: 'danger',
  cannot_sign: 'danger',
  must_sign_again: 'warning',
  erased: 'danger',
};
