import type { VersionDiff, VersionView } from '@handfast/core/api/views';
import { loadComparisons, type ComparisonRequest } from '@handfast/core/review/comparisons';
import { serializeVersion } from '@handfast/core/evidence/hashes';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { getAgreementQueryKey } from './agreement';

export function useEarlierVersion(
  agreementId: string,
  number: number | undefined,
): UseQueryResult<VersionView> {
  const { api } = useSession();
  return useQuery({
    queryKey: getAgreementQueryKey(agreementId, 'version', number),
    queryFn: number ? () => api.getVersion({ agreementId, number }) : skipToken,
  });
}

export function useComparisons(request: ComparisonRequest): UseQueryResult<VersionDiff[]> {
  const { version, signedVersion } = request;
  const { api } = useSession();
  return useQuery({
    queryKey: getAgreementQueryKey(version.agreementId, 'comparisons', version.number, signedVersion),
    queryFn: () => loadComparisons(api, request),
  });
}

/** This device's own hash of the text that it shows. */
export function useComputedHash(version: VersionView): string | undefined {
  const { crypto } = useServices();
  const [computed, setComputed] = useState<{ of: VersionView; hash: string }>();
  useEffect(() => {
    void crypto.sha256(serializeVersion(version)).then((hash) => setComputed({ of: version, hash }));
  }, [crypto, version]);
  return computed?.of === version ? computed.hash : undefined;
}
