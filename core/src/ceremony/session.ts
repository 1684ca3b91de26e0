import type { CeremonyView } from '../api/ceremony-views';
import type { ApiClient } from '../api/client';
import type { Receipt } from '../api/views';
import { ERROR_STATUS, isRefusal, refuse } from '../errors';
import { INITIAL_CEREMONY_STATE, type DeviceErrorCode } from './state';
import type { CeremonyStore } from './store';

/** The ceremony's side of its talk with the server: who it speaks as, and what each failure leads to. */
interface Session {
  getCeremonyClient(): ApiClient;
  setView(view: CeremonyView): Promise<void>;
  setReceipt(receipt: Receipt): Promise<void>;
  /** Asks the server where the ceremony stands. A token that no longer opens it is forgotten. */
  refresh(): Promise<void>;
  handleError(error: unknown): Promise<void>;
  /** Runs one thing at a time, and tells whether it went through. A failure leaves the step as it was. */
  runAction(work: () => Promise<DeviceErrorCode | void>): Promise<boolean>;
}

export function isAccessLostError(error: unknown): boolean {
  return (
    isRefusal(error) &&
    (error.code.startsWith('link_') || ['unauthorized', 'not_found', 'ceremony_expired'].includes(error.code))
  );
}

export function createSession(api: ApiClient, { getState, update }: CeremonyStore): Session {
  const getCeremonyClient = (): ApiClient => api.as(getState().token ?? refuse('ceremony_expired'));
  const setReceipt = (receipt: Receipt): Promise<void> =>
    update({ receipt, reviewed: null, drawing: INITIAL_CEREMONY_STATE.drawing, confirming: false });
  const forgetAccess = (): Promise<void> =>
    update({ token: null, view: null, receipt: null, confirming: false });

  async function setView(view: CeremonyView): Promise<void> {
    await Promise.all([update({ view, receipt: view.receipt }), view.receipt && setReceipt(view.receipt)]);
  }

  async function refresh(): Promise<void> {
    try {
      if (getState().token) await setView(await getCeremonyClient().getCeremony());
    } catch (error) {
      if (!isAccessLostError(error)) throw error;
      await forgetAccess();
    }
  }

  async function handleError(error: unknown): Promise<void> {
    if (isRefusal(error) && error.details.receipt) {
      await update({ wasAlreadySigned: true });
      return setReceipt(error.details.receipt);
    }
    const previousStep = getState().view?.step;
    if (isAccessLostError(error)) await forgetAccess();
    // The agreement may have changed, or an earlier request may have succeeded although its response was lost.
    else if (isRefusal(error) && [410, 422].includes(ERROR_STATUS[error.code]))
      await Promise.allSettled([refresh()]);
    const { view } = getState();
    if (!view || view.step === previousStep) await update({ problem: error as Error });
  }

  async function runAction(work: () => Promise<DeviceErrorCode | void>): Promise<boolean> {
    if (getState().busy) return false;
    void update({ busy: true, problem: null });
    try {
      await update({ problem: (await work()) ?? null });
    } catch (error) {
      await handleError(error);
    }
    await update({ busy: false });
    return !getState().problem;
  }

  return { getCeremonyClient, setView, setReceipt, refresh, handleError, runAction };
}
