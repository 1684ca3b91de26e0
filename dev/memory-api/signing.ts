import { buildPasskeyRequestOptions } from '@handfast/core/accounts/passkeys';
import { belongsTo } from '@handfast/core/agreement/access';
import type { Change } from '@handfast/core/agreement/change';
import { disownLink, requireInvitee, buildLandingView, renewLink } from '@handfast/core/agreement/links';
import type { Ceremony, Link } from '@handfast/core/agreement/model';
import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { refuse } from '@handfast/core/errors';
import { hashStatement } from '@handfast/core/evidence/hashes';
import { maskContact } from '@handfast/core/people/contact';
import * as entry from '@handfast/core/signing/lifecycle';
import { sign } from '@handfast/core/signing/sign';
import * as steps from '@handfast/core/signing/steps';
import { ceremonyView } from '@handfast/core/views/ceremony';
import { buildReceipt } from '@handfast/core/views/receipt';
import { RP_ID } from './accounts';
import { requireAccount, requireCeremony, requireEligibleAccount, type Handlers } from './callers';
import { SEAL_FINGERPRINT } from './evidence';
import { generateHex } from './random';
import { sha256, type Store } from './store';

type Attempt = steps.CeremonyContext & { accountName: string | null; registered: Store['passkeys'] };

const getLink = (store: Store, token: string): Link => store.links.get(token) ?? refuse('not_found');
const getStartedCeremony = (store: Store, id = ''): Ceremony =>
  store.ceremonies.get(id) ?? refuse('ceremony_expired');

function loadAttempt(store: Store, ceremony: Ceremony): Attempt {
  const row = store.beginChange(ceremony.agreementId).getParticipant(ceremony.participantId);
  const user = [...store.users.values()].find(({ id, email }) => belongsTo(row, { userId: id, email }));
  const registered = store.passkeys.filter(({ userId }) => userId === user?.id);
  return { ceremony, registered, hasPasskey: registered.length > 0, accountName: user?.legalName ?? null };
}

function applyStep(
  store: Store,
  current: Ceremony,
  step: (change: Change, attempt: Attempt) => Ceremony,
): CeremonyView {
  return store.applyChange(current.agreementId, (change) => {
    const ceremony = step(change, loadAttempt(store, current));
    store.ceremonies.set(ceremony.id, ceremony);
    return ceremonyView(change, loadAttempt(store, ceremony));
  });
}

export const signingHandlers = {
  readLink(store, { linkToken }, token) {
    const link = getLink(store, linkToken);
    return buildLandingView(
      store.beginChange(link.agreementId),
      link,
      store.sessions.has(token) ? requireAccount(store, token) : null,
    );
  },
  renewLink(store, { linkToken }) {
    const link = getLink(store, linkToken);
    return store.applyChange(link.agreementId, (change) => renewLink(change, link));
  },
  disownLink(store, { linkToken }) {
    const link = getLink(store, linkToken);
    store.applyChange(link.agreementId, (change) => disownLink(change, link));
    return {};
  },

  startCeremony(store, input, token) {
    const link = input.linkToken === undefined ? null : getLink(store, input.linkToken);
    const agreementId = link?.agreementId ?? input.agreementId ?? refuse('required', { field: 'linkToken' });
    const from = link ?? requireEligibleAccount(store, token);
    const {
      ceremony,
      invitee: { row, contact },
    } = entry.startCeremony(store.createRuleContext(), store.beginChange(agreementId).state, from, input);
    const expiresAt = store.sendCode(row.id, contact, ceremony.id);
    store.ceremonies.set(ceremony.id, ceremony);
    return {
      ceremonyId: ceremony.id,
      channel: row.channel,
      maskedContact: maskContact(row.channel, contact),
      expiresAt,
    };
  },
  passCode(store, { ceremonyId, code }) {
    const ceremony = applyStep(store, getStartedCeremony(store, ceremonyId), (change, attempt) => {
      store.useCode(requireInvitee(change, attempt.ceremony).row.id, ceremonyId, code);
      return entry.passCode(change, attempt.ceremony, attempt.accountName);
    });
    const token = generateHex(32);
    store.ceremonyTokens.set(token, ceremonyId);
    return { token, agreementId: ceremony.agreementId, ceremony };
  },
  abandon(store, { ceremonyId, step }, token) {
    const current = store.ceremonyTokens.has(token)
      ? requireCeremony(store, token)
      : getStartedCeremony(store, ceremonyId);
    applyStep(store, current, (change) => entry.abandon(change, current, step));
    return {};
  },
  claimInvitation(store, { ceremonyToken }, token) {
    const [claimant, ceremony] = [
      requireEligibleAccount(store, token),
      requireCeremony(store, ceremonyToken),
    ];
    store.applyChange(ceremony.agreementId, (change) => entry.claimInvitation(change, ceremony, claimant));
    return { agreementId: ceremony.agreementId };
  },
  getCeremony: (store, _input, token) =>
    applyStep(store, requireCeremony(store, token), (_change, { ceremony }) => ceremony),
  declareEligibility(store, answers, token) {
    const ceremony = requireCeremony(store, token);
    const adult = store.applyChange(ceremony.agreementId, (change) =>
      entry.declareEligibility(change, ceremony, answers),
    );
    return adult ? applyStep(store, ceremony, () => ceremony) : refuse('under_age', { field: 'birthDate' });
  },
  challengePasskey(store, _input, token) {
    const attempt = loadAttempt(store, requireCeremony(store, token));
    const statement = steps.passkeyStatement(store.beginChange(attempt.ceremony.agreementId), attempt);
    return buildPasskeyRequestOptions({
      rpId: RP_ID,
      challenge: hashStatement(sha256, statement),
      registered: attempt.registered,
    });
  },
  assertPasskey: (store, { credential }, token) =>
    applyStep(store, requireCeremony(store, token), (change, attempt) => {
      if (!attempt.registered.some(({ credentialId }) => credentialId === credential.id))
        refuse('passkey_refused', { field: 'credential' });
      return steps.passPasskey(change, attempt, {
        rpId: RP_ID,
        credentialId: credential.id,
        publicKey: '',
        ...credential.response,
      });
    }),
  skipPasskey: (store, _input, token) => applyStep(store, requireCeremony(store, token), steps.skipPasskey),
  reportDeviceAuth: (store, _input, token) =>
    applyStep(store, requireCeremony(store, token), steps.reportDeviceAuth),
  sign(store, claim, token) {
    const attempt = loadAttempt(store, requireCeremony(store, token));
    const { drawnImagePng } = claim;
    const observed = {
      imageSha256: sha256(drawnImagePng),
      ipHash: sha256(''),
      userAgent: '',
      sealFingerprint: SEAL_FINGERPRINT,
    };
    return store.applyChange(attempt.ceremony.agreementId, (change) => {
      const signature = sign(change, attempt, claim, observed);
      store.getAgreement(signature.agreementId).signatures.push({ ...signature, drawnImagePng });
      return buildReceipt(change, signature);
    });
  },
} satisfies Partial<Handlers>;
