import type { History } from '@handfast/core/api/views';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { getAgreementQueryKey } from './agreement';

export function useHistory(agreementId: string): UseQueryResult<History> {
  const { api } = useSession();
  return useQuery({
    queryKey: getAgreementQueryKey(agreementId, 'history'),
    queryFn: () => api.getHistory({ agreementId }),
  });
}
