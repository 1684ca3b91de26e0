import type { AgreementSummary } from '@handfast/core/api/views';
import { useState } from 'react';
import { useAgreementList, type AgreementList } from '@/queries/agreement-list';
import { isEmpty, useDrafts, type SavedDraft } from '@/queries/drafts';

export const LIST_TABS = ['draft', 'pending', 'completed', 'cancelled'] as const;
type Tab = (typeof LIST_TABS)[number];

const BY_URGENCY: Tab[] = ['pending', 'draft', 'completed', 'cancelled'];

export type Entry = AgreementSummary | SavedDraft;

interface ListTabs {
  tab: Tab;
  list: AgreementList;
  entries: Entry[];
  allEmpty: boolean;
  choose(tab: Tab): void;
  /** Shows whichever tab holds this agreement, which may have moved on by the time that the person is back. */
  follow(agreementId: string): void;
}

export function useTabs(): ListTabs {
  const lists = {
    draft: useAgreementList('draft'),
    pending: useAgreementList('pending'),
    completed: useAgreementList('completed'),
    cancelled: useAgreementList('cancelled'),
  };
  const local = useDrafts().data?.filter((draft) => draft.baseVersion === 0 && !isEmpty(draft)) ?? [];
  const [wish, setWish] = useState<{ tab?: Tab; agreementId?: string }>({});

  function entriesOf(tab: Tab): Entry[] {
    const listed = lists[tab].data ?? [];
    if (tab !== 'draft') return listed;
    const others = listed.filter(({ id }) => !local.some((draft) => draft.id === id));
    return [...local, ...others].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  }

  const followed = LIST_TABS.find((tab) => entriesOf(tab).some(({ id }) => id === wish.agreementId));
  const firstFilled = BY_URGENCY.find((tab) => lists[tab].isPending || entriesOf(tab).length > 0);
  const tab = followed ?? wish.tab ?? firstFilled ?? 'pending';
  return {
    tab,
    list: lists[tab],
    entries: entriesOf(tab),
    allEmpty: LIST_TABS.every((each) => entriesOf(each).length === 0),
    choose: (chosen) => setWish({ tab: chosen }),
    follow: (agreementId) => setWish({ tab, agreementId }),
  };
}
