import { parseEligibility } from '@handfast/core/accounts/eligibility';
import { buildPasskeyCreationOptions, parsePasskeyLabel } from '@handfast/core/accounts/passkeys';
import {
  detachDeletedAccount,
  eraseDeletedParticipants,
  shouldDeleteAgreement,
} from '@handfast/core/agreement/erasure';
import { refuse } from '@handfast/core/errors';
import { parseEmail } from '@handfast/core/people/email';
import { buildSuggestions } from '@handfast/core/views/suggestions';
import { requireAccount, requireEligibleAccount, requireFreshAccount, type Handlers } from './callers';
import { generateHex, generateId } from './random';

export const RP_ID = 'handfast.test';

export const accountHandlers = {
  requestSignInCode(store, input) {
    const email = parseEmail(input.email, 'email');
    return { expiresAt: store.sendCode(email, email, null) };
  },
  signIn(store, input) {
    const email = parseEmail(input.email, 'email');
    store.useCode(email, null, input.code);
    const user = [...store.users.values()].find((known) => known.email === email) ?? {
      id: generateId(),
      email,
      legalName: null,
      birthDate: null,
      eligibilityConfirmedAt: null,
      language: input.language ?? 'en',
      createdAt: store.now(),
    };
    const token = generateHex(32);
    store.users.set(user.id, user);
    store.sessions.set(token, { userId: user.id, confirmedAt: store.now() });
    return { token, user };
  },
  confirmSignIn(store, { code }, token) {
    const { email, userId } = requireAccount(store, token);
    store.useCode(email, null, code);
    store.sessions.set(token, { userId, confirmedAt: store.now() });
    return {};
  },
  signOut: (store, _input, token) => (store.sessions.delete(token) ? {} : refuse('unauthorized')),
  getMe: (store, _input, token) => requireAccount(store, token).user,
  updateMe: (store, input, token) => Object.assign(requireAccount(store, token).user, input),
  confirmEligibility(store, input, token) {
    const { user } = requireAccount(store, token);
    const eligibility = parseEligibility(input, store.now()) ?? refuse('under_age', { field: 'birthDate' });
    if (user.eligibilityConfirmedAt) return user;
    return Object.assign(user, eligibility, { eligibilityConfirmedAt: store.now() });
  },
  deleteMe(store, _input, token) {
    const account = requireFreshAccount(store, token);
    store.users.delete(account.userId);
    for (const id of [...store.agreements.keys()]) {
      store.applyChange(id, (change) => {
        detachDeletedAccount(change, account);
        eraseDeletedParticipants(change);
      });
      if (shouldDeleteAgreement(store.beginChange(id))) store.agreements.delete(id);
    }
    return {};
  },

  listPasskeys(store, _input, token) {
    const { userId } = requireAccount(store, token);
    return {
      items: store.passkeys
        .filter((key) => key.userId === userId)
        .map(({ id, label, createdAt }) => ({ id, label, createdAt })),
    };
  },
  beginPasskey(store, _input, token) {
    const { user } = requireFreshAccount(store, token);
    return buildPasskeyCreationOptions(
      {
        rpId: RP_ID,
        challenge: generateHex(32),
        registered: store.passkeys.filter(({ userId }) => userId === user.id),
      },
      user,
    );
  },
  /** Stores only the credential id. The attestation is not verified. */
  addPasskey(store, { label, credential }, token) {
    const view = { id: generateId(), label: parsePasskeyLabel(label), createdAt: store.now() };
    store.passkeys.push({
      ...view,
      userId: requireFreshAccount(store, token).userId,
      credentialId: credential.id,
    });
    return view;
  },
  removePasskey(store, { passkeyId }, token) {
    const { userId } = requireFreshAccount(store, token);
    const key =
      store.passkeys.find((passkey) => passkey.id === passkeyId && passkey.userId === userId) ??
      refuse('not_found');
    store.passkeys = store.passkeys.filter((passkey) => passkey !== key);
    return {};
  },
  listSuggestions(store, _input, token) {
    const owner = requireEligibleAccount(store, token);
    const owned = [...store.agreements.values()].filter(
      ({ state }) => state.agreement.ownerId === owner.userId,
    );
    return {
      items: buildSuggestions(
        owned.flatMap(({ state }) => state.participants),
        owner,
      ),
    };
  },
} satisfies Partial<Handlers>;
