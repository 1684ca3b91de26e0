import type { ApiClient, Outputs } from '@handfast/core/api/client';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSession } from '@/contexts/session';

const queryKey = ['account', 'passkeys'];

export function usePasskeys(): UseQueryResult<Outputs['listPasskeys']> {
  const { api } = useSession();
  // Native tabs mount every screen at startup, so fetching waits for focus.
  return useQuery({ queryKey, queryFn: () => api.listPasskeys(), enabled: useIsFocused() });
}

export function usePasskeyChange(
  change: (api: ApiClient) => Promise<unknown>,
  onDone: () => void,
): UseMutationResult<unknown, Error, void> {
  const { api, cache } = useSession();
  return useMutation({
    mutationFn: () => change(api),
    onSuccess: () => cache.invalidateQueries({ queryKey }).then(onDone),
  });
}
