import type { SignatureView } from '@handfast/core/api/views';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { getAgreementQueryKey } from './agreement';

export function useSignatures(agreementId: string): UseQueryResult<SignatureView[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: getAgreementQueryKey(agreementId, 'signatures'),
    queryFn: async () => (await api.listSignatures({ agreementId })).items,
  });
}
