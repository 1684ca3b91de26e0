import { refuse, refuseIf } from '../errors';
import { serializeVersion } from '../evidence/hashes';
import { LIFETIME, LIMITS } from '../limits';
import { codeDigits } from '../people/one-time-code';
import { countPoints } from './drawing';
import type { CeremonyFlow, CeremonyServices } from './flow-types';
import { createSession } from './session';
import { signaturePng } from './signature-image';
import { INITIAL_CEREMONY_STATE, isStep, stageOf } from './state';
import { createStore } from './store';

/** The confirm button replaces Continue in the same position, so a double tap would otherwise sign. */
const CONFIRM_DELAY_MS = 500;

/** The signing ceremony. The app and the guest pages are two views of it. */
export function createCeremony(services: CeremonyServices): CeremonyFlow {
  const { api, entry, now } = services;
  const store = createStore(services.storage);
  const { getState, subscribe, update } = store;
  const { getCeremonyClient, setView, setReceipt, refresh, handleError, runAction } = createSession(
    api,
    store,
  );
  const surface = services.unlock ? 'app' : 'web';

  async function sendCode(): Promise<void> {
    const sent = await api.startCeremony({ ...entry, surface, language: services.language() });
    await update({
      code: { ...sent, deadline: now() + LIFETIME.code },
      token: null,
      view: null,
      receipt: null,
      wasAlreadySigned: false,
    });
  }

  return {
    surface,
    getState,
    subscribe,
    reportError: handleError,

    resume: () =>
      runAction(async () => {
        await store.restore();
        const { code } = getState();
        if (code && code.deadline <= now()) await update({ code: null });
        await refresh();
        await update({ isRestored: true });
      }),

    sendCode: () => runAction(sendCode),

    enterCode: (typed) =>
      runAction(async () => {
        const { ceremonyId } = getState().code ?? refuse('code_expired');
        const { token, ceremony } = await api.passCode({ ceremonyId, code: codeDigits(typed) });
        await Promise.all([setView(ceremony), update({ token, code: null })]);
      }),

    declareEligibility: (answers) =>
      runAction(async () => setView(await getCeremonyClient().declareEligibility(answers))),

    beginSigning: (version) =>
      runAction(async () => {
        const { id, number, title } = version;
        const sha256 = await services.sha256(serializeVersion(version));
        if (sha256 !== version.sha256) refuse('hash_mismatch');
        await refresh();
        const { code, view, reviewed, receipt } = getState();
        const serves = view
          ? view.versionId === id && view.blocked !== 'ceremony_ended'
          : code && reviewed?.id === id;
        if (!serves) await sendCode();
        else if (view && !receipt) refuseIf(view.blocked);
        await update({ reviewed: { id, number, title, sha256 }, confirming: false });
      }),

    presentPasskey: () =>
      runAction(async () => {
        const options = await getCeremonyClient().challengePasskey();
        // By design, WebAuthn does not tell a refusal from a passkey that is missing.
        const credential = await services.getPasskey(options).catch(() => null);
        return credential
          ? setView(await getCeremonyClient().assertPasskey({ credential }))
          : 'passkey_unused';
      }),

    skipPasskey: () => runAction(async () => setView(await getCeremonyClient().skipPasskey())),

    unlock: () =>
      runAction(async () => {
        const outcome = await services.unlock?.();
        if (outcome === 'passed') return setView(await getCeremonyClient().reportDeviceAuth());
        return outcome === 'refused' ? 'unlock_cancelled' : 'no_lock';
      }),

    addStroke: (stroke) => void update({ drawing: [...getState().drawing, stroke], problem: null }),
    undo: () => void update({ drawing: getState().drawing.slice(0, -1) }),
    clear: () => void update({ drawing: INITIAL_CEREMONY_STATE.drawing, problem: null }),

    finishDrawing: () =>
      runAction(async () => {
        if (countPoints(getState().drawing) < LIMITS.minStrokePoints) refuse('signature_too_short');
        setTimeout(() => void update({ isConfirmDisabled: false }), CONFIRM_DELAY_MS);
        await update({ confirming: true, isConfirmDisabled: true });
      }),

    backToDrawing: () => void update({ confirming: false, problem: null }),

    sign: () =>
      runAction(async () => {
        const { view, reviewed, drawing, confirming } = getState();
        if (!view || !reviewed || !confirming) refuse('step_out_of_order');
        const receipt = await getCeremonyClient().sign({
          versionId: reviewed.id,
          versionSha256: reviewed.sha256,
          factors: [...view.factors, 'drawn'],
          drawnImagePng: await signaturePng(drawing, services.deflate),
          strokePoints: countPoints(drawing),
        });
        await setReceipt(receipt);
      }),

    cancel: () =>
      runAction(async () => {
        const { code, token } = getState();
        const step = stageOf(getState());
        if (isStep(step)) {
          await Promise.allSettled([
            (token ? getCeremonyClient() : api).abandon({ ceremonyId: code?.ceremonyId, step }),
          ]);
        }
        // A guest reads with the token, and an account has no more use for it.
        const access = 'linkToken' in entry ? {} : { token: null, view: null };
        await update({
          ...access,
          code: null,
          reviewed: null,
          confirming: false,
          drawing: INITIAL_CEREMONY_STATE.drawing,
        });
      }),

    backToReview: () => update({ reviewed: null, confirming: false, problem: null }),
  };
}
