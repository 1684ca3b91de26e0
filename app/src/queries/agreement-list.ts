import type { Status } from '@handfast/core/agreement/model';
import type { Outputs } from '@handfast/core/api/client';
import type { AgreementSummary } from '@handfast/core/api/views';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSession } from '@/contexts/session';

export type AgreementList = UseInfiniteQueryResult<AgreementSummary[]>;

const REFRESH_EVERY = 30_000;

function joinPages({ pages }: InfiniteData<Outputs['listAgreements']>): AgreementSummary[] {
  return pages.flatMap(({ items }) => items);
}

export function useAgreementList(status: Status): AgreementList {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: ['agreements', status],
    queryFn: ({ pageParam }) => api.listAgreements({ status, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    // It rests behind other screens, and is read again on coming back.
    enabled: useIsFocused(),
    refetchInterval: REFRESH_EVERY,
  });
}
