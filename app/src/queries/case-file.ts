import type { ExportKind } from '@handfast/core/api/verify-views';
import type { AgreementView, VersionListing } from '@handfast/core/api/views';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { getAgreementQueryKey, useRefreshAgreement } from './agreement';

export function useVersions(agreementId: string): UseQueryResult<VersionListing[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: getAgreementQueryKey(agreementId, 'versions'),
    queryFn: async () => (await api.listVersions({ agreementId })).items,
  });
}

/** Refetches the history, versions and signatures when polling returns a new `updatedAt`. */
export function useRefreshOnUpdate({ id, updatedAt }: AgreementView): void {
  const refreshAgreement = useRefreshAgreement();
  const previousUpdatedAt = useRef(updatedAt);
  useEffect(() => {
    if (previousUpdatedAt.current !== updatedAt) void refreshAgreement(id);
    previousUpdatedAt.current = updatedAt;
  }, [refreshAgreement, id, updatedAt]);
}

/** Downloads an export and passes it to the share sheet. */
export function useExport(agreementId: string): UseMutationResult<void, Error, ExportKind> {
  const { api } = useSession();
  const { files } = useServices();
  return useMutation({
    mutationFn: async (kind) => files.share(await api.exportFile({ agreementId, kind })),
  });
}
