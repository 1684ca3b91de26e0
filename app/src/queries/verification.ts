import type { CopyCheck, Verification } from '@handfast/core/api/verify-views';
import { MAX_PACKAGE_BYTES } from '@handfast/core/checker/package-files';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';

/** The result is discarded on unmount, so a cached "Match" is never shown. A new `updatedAt` refetches it. */
export function useVerification(code: string, updatedAt?: string): UseQueryResult<Verification> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['verification', code, updatedAt],
    queryFn: () => api.verify({ code }),
    gcTime: 0,
  });
}

type CopyCheckOutcome = CopyCheck | 'cancelled' | 'unreadable';

/** Picks a file and hashes it on the device. The request contains only the hash. */
export function useCopyCheck(code: string): UseMutationResult<CopyCheckOutcome, Error, void> {
  const { api, crypto, files } = useServices();
  return useMutation({
    async mutationFn(): Promise<CopyCheckOutcome> {
      const picked = await files.pick(MAX_PACKAGE_BYTES).catch(() => 'unreadable' as const);
      if (picked === 'cancelled' || picked === 'unreadable') return picked;
      if (picked === 'too_large') return { file: null };
      return api.checkCopy({ code, sha256: await crypto.sha256OfBytes(picked) });
    },
  });
}
