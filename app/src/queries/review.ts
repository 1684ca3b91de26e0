import type { VersionDiff, VersionView } from '@handfast/core/api/views';
import { loadComparisons, type ComparisonRequest } from '@handfast/core/ceremony/comparisons';
import { versionJson } from '@handfast/core/evidence/hashes';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { agreementKey } from './agreement';

export function useEarlierVersion(
  agreementId: string,
  number: number | undefined,
): UseQueryResult<VersionView> {
  const { api } = useSession();
  return useQuery({
    queryKey: agreementKey(agreementId, 'version', number),
    queryFn: number ? () => api.getVersion({ agreementId, number }) : skipToken,
  });
}

export function useComparisons(request: ComparisonRequest): UseQueryResult<VersionDiff[]> {
  const { version, signedVersion } = request;
  const { api } = useSession();
  return useQuery({
    queryKey: agreementKey(version.agreementId, 'comparisons', version.number, signedVersion),
    queryFn: () => loadComparisons(api, request),
  });
}

/** This device's own hash of the text that it shows. */
export function useComputedHash(version: VersionView): string | undefined {
  const { crypto } = useServices();
  const [computed, setComputed] = useState<{ of: VersionView; hash: string }>();
  useEffect(() => {
    void crypto.sha256(versionJson(version)).then((hash) => setComputed({ of: version, hash }));
  }, [crypto, version]);
  return computed?.of === version ? computed.hash : undefined;
}
