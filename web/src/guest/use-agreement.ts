import type { ApiClient } from '@handfast/core/api/client';
import type { AgreementView } from '@handfast/core/api/views';
import { endsAccess } from '@handfast/core/ceremony/session';
import { isRefusal } from '@handfast/core/errors';
import { useCallback, useEffect } from 'preact/hooks';
import { useLoaded, type Loaded } from '../ui/use-loaded';
import type { StepProps } from './step-props';

const REFRESH_EVERY = 5_000;

/** The agreement, kept fresh while the guest waits for others, and after each outcome of their own. */
export function useAgreement(
  reader: ApiClient,
  agreementId: string,
  { flow, state }: StepProps,
): Loaded<AgreementView> {
  const loaded = useLoaded(useCallback(() => reader.getAgreement({ agreementId }), [reader, agreementId]));
  const { value, error, reload } = loaded;
  const waiting = !!value && !value.closedAt && (!value.yourTurn || !!state.receipt) && !endsAccess(error);
  const outcome = state.receipt?.signatureId ?? state.problem;

  useEffect(() => {
    if (outcome) void reload();
  }, [outcome, reload]);

  useEffect(() => {
    let timer: number | undefined;
    let wanted = waiting;
    const later = (): void => {
      if (wanted)
        timer = window.setTimeout(() => (document.hidden ? later() : reload().then(later)), REFRESH_EVERY);
    };
    later();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [waiting, reload]);

  useEffect(() => {
    // A slow reader keeps their place: the next thing that they press asks for a new code.
    if (endsAccess(error) && !(value && isRefusal(error, 'ceremony_expired'))) void flow.report(error);
  }, [error, value, flow]);

  return loaded;
}
