import type { AccountCaller, Participant } from '../agreement/model';
import type { Suggestion } from '../api/views';

/** People whom this owner has invited, latest first, leaving out contacts that proved wrong. */
export function buildSuggestions(rows: Participant[], owner: AccountCaller): Suggestion[] {
  const reached = rows.filter(
    (row) => row.inviteState !== 'not_sent' && !row.bar && !row.erasedAt && row.deliveryFailure !== 'refused',
  );
  const byContact = new Map<string, Suggestion>();
  for (const { name, channel, contact } of reached.sort((a, b) =>
    (b.linkSentAt ?? '').localeCompare(a.linkSentAt ?? ''),
  )) {
    if (name && contact && contact !== owner.email && !byContact.has(contact))
      byContact.set(contact, { name, channel, contact });
  }
  return [...byContact.values()];
}
