import type { ApiClient, Outputs } from '@handfast/core/api/client';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';

const queryKey = ['account', 'passkeys'];

export function usePasskeys(): UseQueryResult<Outputs['listPasskeys']> {
  const { api } = useSession();
  return useQuery({ queryKey, queryFn: () => api.listPasskeys() });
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
