import type { ApiClient } from '@handfast/core/api/client';
import type { AgreementView } from '@handfast/core/api/views';
import { isAccessLostError } from '@handfast/core/ceremony/session';
import { isRefusal, Refusal } from '@handfast/core/errors';
import { useCallback, useEffect } from 'preact/hooks';
import { useLoaded, type LoadState } from '../ui/use-loaded';
import type { StepProps } from './step-props';

const POLL_INTERVAL_MS = 5_000;

/** Calls `reload` while the page is visible. Each interval starts after the previous response. */
function usePolling(isEnabled: boolean, reload: () => Promise<void>): void {
  useEffect(() => {
    let timer: number | undefined;
    let isActive = isEnabled;
    function schedulePoll(): void {
      if (!isActive) return;
      timer = window.setTimeout(async () => {
        if (!document.hidden) await reload();
        schedulePoll();
      }, POLL_INTERVAL_MS);
    }
    schedulePoll();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [isEnabled, reload]);
}

/** Loads the agreement, reloads it after a signature or an error, and polls while the guest waits for others. */
export function useAgreement(
  client: ApiClient,
  agreementId: string,
  { flow, state }: StepProps,
): LoadState<AgreementView> {
  const query = useLoaded(useCallback(() => client.getAgreement({ agreementId }), [client, agreementId]));
  const { value: agreement, error, reload } = query;
  const { receipt, problem, view } = state;
  const isWaiting = !!agreement && !agreement.closedAt && (!agreement.yourTurn || !!receipt);
  usePolling(isWaiting && !isAccessLostError(error), reload);

  const lastOutcome = receipt?.signatureId ?? problem;
  useEffect(() => {
    if (lastOutcome) void reload();
  }, [lastOutcome, reload]);

  // Sending a newer version replaces this page's link, and only the new link can sign it.
  const hasNewerVersion = !!agreement && agreement.currentVersion?.id !== view?.versionId;
  useEffect(() => {
    if (hasNewerVersion) void flow.reportError(new Refusal('link_replaced'));
  }, [hasNewerVersion, flow]);

  useEffect(() => {
    // After an idle timeout the loaded text stays readable, and the next action asks for a new code.
    const canKeepReading = agreement && isRefusal(error, 'ceremony_expired');
    if (isAccessLostError(error) && !canKeepReading) void flow.reportError(error);
  }, [error, agreement, flow]);

  return query;
}
