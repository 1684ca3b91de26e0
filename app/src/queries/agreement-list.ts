import type { Status } from '@handfast/core/agreement/model';
import type { Outputs } from '@handfast/core/api/client';
import type { AgreementSummary } from '@handfast/core/api/views';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSession } from '@/contexts/session';

export type AgreementList = UseInfiniteQueryResult<AgreementSummary[]>;

export const AGREEMENT_LISTS_KEY = ['agreements'];

const REFETCH_INTERVAL_MS = 30_000;

function joinPages({ pages }: InfiniteData<Outputs['listAgreements']>): AgreementSummary[] {
  return pages.flatMap(({ items }) => items);
}

export function useAgreementList(status: Status): AgreementList {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...AGREEMENT_LISTS_KEY, status],
    queryFn: ({ pageParam }) => api.listAgreements({ status, cursor: pageParam ?? undefined }),
    // Page parameters are persisted as a JSON array, which cannot hold undefined.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    // Polling stops while another screen is focused, and stale data is refetched on return.
    enabled: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
