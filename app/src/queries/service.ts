import type { ServiceView } from '@handfast/core/api/views';
import { MINUTE } from '@handfast/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';

/** What this server offers, and who runs it. */
export function useService(): UseQueryResult<ServiceView> {
  const { api } = useServices();
  return useQuery({ queryKey: ['service'], queryFn: () => api.getService(), staleTime: 10 * MINUTE });
}
