import type { ParticipantLabel, ParticipantView } from '@handfast/core/api/views';

export const STATE_FILTERS = ['all', 'unsigned', 'blocked'] as const;
export type StateFilter = (typeof STATE_FILTERS)[number];

/** Labels that change only when the owner acts. */
const BLOCKED_LABELS: ParticipantLabel[] = [
  'declined',
  'revoked',
  'not_delivered',
  'link_expired',
  'wrong_contact',
  'cannot_sign',
  'erased',
];

export function matchesStateFilter({ role, label, signedAt }: ParticipantView, filter: StateFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unsigned':
      return role !== 'viewer' && !signedAt;
    case 'blocked':
      return role !== 'viewer' && BLOCKED_LABELS.includes(label);
  }
}
