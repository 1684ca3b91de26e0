import type { SignatureView } from '@handfast/core/api/views';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { agreementKey } from './agreement';

export function useSignatures(agreementId: string): UseQueryResult<SignatureView[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: agreementKey(agreementId, 'signatures'),
    queryFn: async () => (await api.listSignatures({ agreementId })).items,
  });
}
