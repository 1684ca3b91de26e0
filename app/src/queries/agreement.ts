import { isTransient } from '@handfast/core/api/transient';
import type { ApiClient } from '@handfast/core/api/client';
import type { AgreementView } from '@handfast/core/api/views';
import { isRefusal } from '@handfast/core/errors';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from '@/contexts/session';
import { AGREEMENT_LISTS_KEY } from './agreement-list';

const POLL_INTERVAL_MS = 5_000;

/** Whatever else is read about an agreement extends this key, and is then kept and refreshed with it. */
export function getAgreementQueryKey(agreementId: string, ...rest: unknown[]): unknown[] {
  return ['agreement', agreementId, ...rest];
}

function buildAgreementQuery(
  api: ApiClient,
  agreementId: string,
): { queryKey: unknown[]; queryFn(): Promise<AgreementView> } {
  return { queryKey: getAgreementQueryKey(agreementId), queryFn: () => api.getAgreement({ agreementId }) };
}

/** Starts the request before navigating, so that it overlaps the rendering of the next screen. */
export function usePrefetchAgreement(): (agreementId: string) => void {
  const { api, cache } = useSession();
  return useCallback(
    (agreementId) => void cache.prefetchQuery(buildAgreementQuery(api, agreementId)),
    [api, cache],
  );
}

type AgreementQuery = Pick<UseQueryResult<AgreementView>, 'data' | 'error' | 'refetch'>;

/**
 * With `live`, it polls while its screen is focused and the agreement is open.
 * Cached data is withheld once the server answers `not_found`, which means that access was revoked.
 */
export function useAgreement(agreementId: string, { live = false } = {}): AgreementQuery {
  const { api } = useSession();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    ...buildAgreementQuery(api, agreementId),
    refetchInterval: ({ state }) =>
      live && isFocused && !state.data?.closedAt && !isRefusal(state.error, 'not_found') && POLL_INTERVAL_MS,
  });
  return { data: isRefusal(error, 'not_found') ? undefined : data, error, refetch };
}

/** Reads an agreement again, and the lists, after something has changed it. */
export function useRefreshAgreement(): (agreementId: string) => Promise<void> {
  const { cache } = useSession();
  return useCallback(
    (agreementId) => {
      void cache.invalidateQueries({ queryKey: AGREEMENT_LISTS_KEY });
      return cache.invalidateQueries({ queryKey: getAgreementQueryKey(agreementId) });
    },
    [cache],
  );
}

/** A change to an agreement. It stays pending until the screen can show its result. */
export function useAgreementChange<Result, Variables = void>(
  agreementId: string,
  change: (api: ApiClient, variables: Variables) => Promise<Result>,
  onDone?: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const { api } = useSession();
  const refresh = useRefreshAgreement();
  return useMutation({
    mutationFn: (variables) => change(api, variables),
    async onSuccess(result) {
      await refresh(agreementId);
      onDone?.(result);
    },
    onError(error) {
      // A refusal often means that the agreement has moved on since it was read.
      if (!isTransient(error)) void refresh(agreementId);
    },
  });
}
