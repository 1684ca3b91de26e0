import type { Landing } from '../api/views';
import { isRefusal } from '../errors';
import type { Language } from '../lang/language';
import { links } from '../lang/links';
import { getDisplayName } from '../lang/glossary';

export const DEAD_LINKS = {
  link_expired: { icon: 'time', renewable: true },
  link_replaced: { icon: 'mail-unread', renewable: true },
  link_revoked: { icon: 'remove-circle', renewable: false },
  link_corrected: { icon: 'mail-unread', renewable: false },
  link_disowned: { icon: 'remove-circle', renewable: false },
  link_under_age: { icon: 'remove-circle', renewable: false },
  not_found: { icon: 'alert-circle', renewable: false },
} as const;

export type DeadLink = keyof typeof DEAD_LINKS;

export function deadLinkOf(error: unknown): DeadLink | null {
  return isRefusal(error) && error.code in DEAD_LINKS ? (error.code as DeadLink) : null;
}

/** The token in a link's fragment, without the punctuation that a message may have glued to it. */
export function parseLinkToken(fragment: string): string {
  return /[\w-]{1,100}/.exec(fragment)?.[0] ?? '';
}

/** `note` says what a code is still good for, and is null while the invitation stands as it was sent. */
export function getLandingText(landing: Landing, language: Language): { title: string; note: string | null } {
  const t = links[language];
  const { phase, inviteState, role, ownerName } = landing;
  if (phase !== 'pending' && phase !== 'draft') return { title: t.phase[phase], note: t.codeOpens[phase] };
  if (inviteState === 'signed' || inviteState === 'declined') {
    return { title: t.answered[inviteState], note: t.codeOpens[inviteState] };
  }
  return { title: t.invites[role](getDisplayName(ownerName, language)), note: null };
}

const LANDING_ICONS = {
  open: { icon: 'document-text', tone: 'primary' },
  signed: { icon: 'checkmark-circle', tone: 'success' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  revising: { icon: 'create', tone: 'warning' },
  expired: { icon: 'time', tone: 'warning' },
} as const;

type LandingIcon = (typeof LANDING_ICONS)[keyof typeof LANDING_ICONS];

export function getLandingIcon({ phase, inviteState }: Landing): LandingIcon {
  if (phase !== 'pending' && phase !== 'draft') return LANDING_ICONS[phase];
  return LANDING_ICONS[inviteState === 'signed' || inviteState === 'declined' ? inviteState : 'open'];
}
