import { isDraftEmpty } from '@handfast/core/text/draft';
import type { AgreementSummary } from '@handfast/core/api/views';
import { useCallback, useState } from 'react';
import { useAgreementList, type AgreementList } from '@/queries/agreement-list';
import { useDrafts, type SavedDraft } from '@/queries/drafts';

export const LIST_TABS = ['draft', 'pending', 'completed', 'cancelled'] as const;
type Tab = (typeof LIST_TABS)[number];

const BY_URGENCY: Tab[] = ['pending', 'draft', 'completed', 'cancelled'];

export type ListEntry = AgreementSummary | SavedDraft;

interface ListTabs {
  tab: Tab;
  list: AgreementList;
  entries: ListEntry[];
  /** True only if every list has loaded and is empty. */
  hasNoAgreements: boolean;
  selectTab(tab: Tab): void;
  /** Selects the tab that contains `agreementId`, also after its status changes. */
  trackAgreement(agreementId: string): void;
}

export function useTabs(): ListTabs {
  const lists = {
    draft: useAgreementList('draft'),
    pending: useAgreementList('pending'),
    completed: useAgreementList('completed'),
    cancelled: useAgreementList('cancelled'),
  };
  const localDrafts =
    useDrafts().data?.filter((draft) => draft.baseVersion === 0 && !isDraftEmpty(draft)) ?? [];
  const [selection, setSelection] = useState<{ tab?: Tab; agreementId?: string }>({});

  function getEntries(tab: Tab): ListEntry[] {
    const summaries = lists[tab].data ?? [];
    if (tab !== 'draft') return summaries;
    const serverDrafts = summaries.filter(({ id }) => !localDrafts.some((draft) => draft.id === id));
    return [...localDrafts, ...serverDrafts].sort(
      (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    );
  }

  const trackedTab = LIST_TABS.find((tab) => getEntries(tab).some(({ id }) => id === selection.agreementId));
  // A list that is loading or has failed may have entries, so it is not skipped.
  const defaultTab = BY_URGENCY.find((tab) => !lists[tab].data || getEntries(tab).length > 0);
  const tab = trackedTab ?? selection.tab ?? defaultTab ?? 'pending';
  return {
    tab,
    list: lists[tab],
    entries: getEntries(tab),
    hasNoAgreements: defaultTab === undefined,
    selectTab: (selectedTab) => setSelection({ tab: selectedTab }),
    trackAgreement: useCallback((agreementId) => setSelection({ tab, agreementId }), [tab]),
  };
}
