import type { ApiClient } from '@handfast/core/api/client';
import type { UseMutationResult } from '@tanstack/react-query';
import { useToast } from '@/components/toast';
import { useServices } from '@/contexts/services';
import { useAgreementChange } from '@/queries/agreement';
import type { PageProps } from './sheet-page-types';

/** A change that closes the sheet once it is made. `done` is for a result that the screen does not make plain. */
export function usePageChange(
  { agreement, showPage }: PageProps,
  change: (api: ApiClient) => Promise<unknown>,
  done?: string,
): UseMutationResult<unknown, Error, void> {
  const { haptics } = useServices();
  const toast = useToast();
  return useAgreementChange(agreement.id, change, () => {
    haptics.tap();
    toast(done ? { message: done } : null);
    showPage(null);
  });
}
