import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/button';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { columnContent } from '@/components/scroller';
import { Segments } from '@/components/segments';
import { EmptyState, Loading, Pending, StaleBanner } from '@/components/states';
import { useLanguage, useWords } from '@/contexts/preferences';
import { agreementsWords } from '@/lang/agreements';
import { common } from '@/lang/common';
import { useResumeCeremonyOnLaunch } from '@/navigation/use-resume-ceremony';
import { usePrefetchAgreement } from '@/queries/agreement';
import { useCreateDraft } from '@/queries/new-draft';
import { AgreementCard } from './agreement-card';
import { formatLastUpdate } from './format-last-update';
import { LIST_TABS, useTabs, type ListEntry } from './use-tabs';

function getEntryRoute(entry: ListEntry): string {
  const participants = `/agreements/${entry.id}`;
  if (!('phase' in entry)) return `${participants}/edit`;
  if (entry.yourTurn && !entry.isOwner) return `${participants}/review`;
  return entry.status === 'draft' || entry.status === 'pending' ? participants : `${participants}/case-file`;
}

export function AgreementsScreen(): ReactNode {
  const language = useLanguage();
  const messages = useWords(agreementsWords);
  const { tabs } = useWords(common);
  const { tab, list, entries, hasNoAgreements, selectTab, trackAgreement } = useTabs();
  const prefetchAgreement = usePrefetchAgreement();
  const createMutation = useCreateDraft();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useResumeCeremonyOnLaunch();

  const createDraft = (): void => createMutation.mutate(undefined, { onSuccess: trackAgreement });
  const openEntry = useCallback(
    (entry: ListEntry): void => {
      if ('phase' in entry) prefetchAgreement(entry.id);
      trackAgreement(entry.id);
      router.push(getEntryRoute(entry));
    },
    [prefetchAgreement, trackAgreement],
  );
  const refreshList = (): void => {
    setIsRefreshing(true);
    void list.refetch().finally(() => setIsRefreshing(false));
  };

  const pinned = (
    <>
      <Segments
        options={LIST_TABS.map((value) => ({ value, label: messages.tabs[value] }))}
        value={tab}
        onChange={selectTab}
      />
      {(list.data || entries.length > 0) && <StaleBanner query={list} />}
    </>
  );
  const emptyState = (
    <EmptyState icon="documents" {...(hasNoAgreements ? messages.none : messages.empty[tab])}>
      <Button icon="add" label={messages.create} onPress={createDraft} />
    </EmptyState>
  );
  return (
    <Screen
      large
      title={tabs.agreements}
      trailing={<RoundButton filled icon="add" label={messages.newAgreement} onPress={createDraft} />}
      pinned={pinned}
      scroll={false}
    >
      <FlatList
        key={tab}
        data={entries}
        renderItem={({ item }) => (
          <AgreementCard
            entry={item}
            lastUpdate={formatLastUpdate(item.updatedAt, language)}
            onOpen={openEntry}
          />
        )}
        contentContainerStyle={columnContent}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={() =>
          list.hasNextPage && !list.isFetchingNextPage && !list.isError && list.fetchNextPage()
        }
        ListEmptyComponent={list.data ? emptyState : <Pending query={list} />}
        ListFooterComponent={list.isFetchingNextPage ? <Loading /> : null}
      />
    </Screen>
  );
}
