import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/button';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { columnContent } from '@/components/scroller';
import { Segments } from '@/components/segments';
import { EmptyState, Loading, Pending, StaleBanner } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { agreementsWords } from '@/lang/agreements';
import { common } from '@/lang/common';
import { useCreateDraft } from '@/queries/drafts';
import { AgreementCard } from './agreement-card';
import { LIST_TABS, useTabs, type Entry } from './use-tabs';

function routeOf(entry: Entry): string {
  const participants = `/agreements/${entry.id}`;
  if (!('phase' in entry)) return `${participants}/edit`;
  if (entry.yourTurn && !entry.isOwner) return `${participants}/review`;
  return entry.status === 'draft' || entry.status === 'pending' ? participants : `${participants}/case-file`;
}

export function AgreementsScreen(): ReactNode {
  const words = useWords(agreementsWords);
  const { tabs } = useWords(common);
  const { tab, list, entries, allEmpty, choose, follow } = useTabs();
  const creating = useCreateDraft();
  const [pulled, setPulled] = useState(false);

  const create = (): void => creating.mutate(undefined, { onSuccess: follow });
  const open = (entry: Entry): void => {
    follow(entry.id);
    router.push(routeOf(entry));
  };
  const refresh = (): void => {
    setPulled(true);
    void list.refetch().finally(() => setPulled(false));
  };

  const pinned = (
    <>
      <Segments
        options={LIST_TABS.map((value) => ({ value, label: words.tabs[value] }))}
        value={tab}
        onChange={choose}
      />
      {(list.data || entries.length > 0) && <StaleBanner query={list} />}
    </>
  );
  const empty = (
    <EmptyState icon="documents" {...(allEmpty ? words.none : words.empty[tab])}>
      <Button icon="add" label={words.create} onPress={create} />
    </EmptyState>
  );
  return (
    <Screen
      large
      title={tabs.agreements}
      trailing={<RoundButton filled icon="add" label={words.newAgreement} onPress={create} />}
      pinned={pinned}
      scroll={false}
    >
      <FlatList
        key={tab}
        data={entries}
        renderItem={({ item }) => <AgreementCard entry={item} onPress={() => open(item)} />}
        contentContainerStyle={columnContent}
        refreshing={pulled}
        onRefresh={refresh}
        onEndReached={() =>
          list.hasNextPage && !list.isFetchingNextPage && !list.isError && list.fetchNextPage()
        }
        ListEmptyComponent={list.data ? empty : <Pending query={list} />}
        ListFooterComponent={list.isFetchingNextPage ? <Loading /> : null}
      />
    </Screen>
  );
}
