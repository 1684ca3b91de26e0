import { refuse, refuseIf } from '../errors';
import { versionJson } from '../evidence/hashes';
import { LIFETIME, LIMITS } from '../limits';
import { codeDigits } from '../people/one-time-code';
import { countPoints } from './drawing';
import type { CeremonyFlow, CeremonyServices } from './flow-types';
import { createSession } from './session';
import { signaturePng } from './signature-image';
import { BLANK, isStep, stageOf } from './state';
import { createStore } from './store';

/** The confirm button replaces Continue in the same position, so a double tap would otherwise sign. */
const CONFIRM_DELAY_MS = 500;

/** The signing ceremony. The app and the guest pages are two views of it. */
export function createCeremony(services: CeremonyServices): CeremonyFlow {
  const { api, entry, now } = services;
  const store = createStore(services.storage);
  const { getState, subscribe, update } = store;
  const { signer, show, showReceipt, refresh, handleError, attempt } = createSession(api, store);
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
    report: handleError,

    resume: () =>
      attempt(async () => {
        await store.restore();
        const { code } = getState();
        if (code && code.deadline <= now()) await update({ code: null });
        await refresh();
        await update({ ready: true });
      }),

    sendCode: () => attempt(sendCode),

    enterCode: (typed) =>
      attempt(async () => {
        const { ceremonyId } = getState().code ?? refuse('code_expired');
        const { token, ceremony } = await api.passCode({ ceremonyId, code: codeDigits(typed) });
        await Promise.all([show(ceremony), update({ token, code: null })]);
      }),

    declare: (answers) => attempt(async () => show(await signer().declareEligibility(answers))),

    begin: (version) =>
      attempt(async () => {
        const { id, number, title } = version;
        const sha256 = await services.sha256(versionJson(version));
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
      attempt(async () => {
        const options = await signer().challengePasskey();
        // By design, WebAuthn does not tell a refusal from a passkey that is missing.
        const credential = await services.getPasskey(options).catch(() => null);
        return credential ? show(await signer().assertPasskey({ credential })) : 'passkey_unused';
      }),

    skipPasskey: () => attempt(async () => show(await signer().skipPasskey())),

    unlock: () =>
      attempt(async () => {
        const outcome = await services.unlock?.();
        if (outcome === 'passed') return show(await signer().reportDeviceAuth());
        return outcome === 'refused' ? 'unlock_cancelled' : 'no_lock';
      }),

    addStroke: (stroke) => void update({ drawing: [...getState().drawing, stroke], problem: null }),
    undo: () => void update({ drawing: getState().drawing.slice(0, -1) }),
    clear: () => void update({ drawing: BLANK.drawing, problem: null }),

    finishDrawing: () =>
      attempt(async () => {
        if (countPoints(getState().drawing) < LIMITS.minStrokePoints) refuse('signature_too_short');
        setTimeout(() => void update({ isConfirmDisabled: false }), CONFIRM_DELAY_MS);
        await update({ confirming: true, isConfirmDisabled: true });
      }),

    backToDrawing: () => void update({ confirming: false, problem: null }),

    sign: () =>
      attempt(async () => {
        const { view, reviewed, drawing, confirming } = getState();
        if (!view || !reviewed || !confirming) refuse('step_out_of_order');
        const receipt = await signer().sign({
          versionId: reviewed.id,
          versionSha256: reviewed.sha256,
          factors: [...view.factors, 'drawn'],
          drawnImagePng: await signaturePng(drawing, services.deflate),
          strokePoints: countPoints(drawing),
        });
        await showReceipt(receipt);
      }),

    cancel: () =>
      attempt(async () => {
        const { code, token } = getState();
        const step = stageOf(getState());
        if (isStep(step)) {
          await Promise.allSettled([
            (token ? signer() : api).abandon({ ceremonyId: code?.ceremonyId, step }),
          ]);
        }
        // A guest reads with the token, and an account has no more use for it.
        const access = 'linkToken' in entry ? {} : { token: null, view: null };
        await update({ ...access, code: null, reviewed: null, confirming: false, drawing: BLANK.drawing });
      }),

    backToReview: () => update({ reviewed: null, confirming: false, problem: null }),
  };
}
