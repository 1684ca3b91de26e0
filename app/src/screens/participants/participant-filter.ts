import type { ParticipantView } from '@handfast/core/api/views';
import { isBlockedLabel } from '@handfast/core/views/blocked-labels';

export const STATE_FILTERS = ['all', 'unsigned', 'blocked'] as const;
export type StateFilter = (typeof STATE_FILTERS)[number];

export function matchesStateFilter({ role, label, signedAt }: ParticipantView, filter: StateFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unsigned':
      return role !== 'viewer' && !signedAt;
    case 'blocked':
      return role !== 'viewer' && isBlockedLabel(label);
  }
}
