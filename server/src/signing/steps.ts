import { buildPasskeyRequestOptions } from '@handfast/core/accounts/passkeys';
import type { Change } from '@handfast/core/agreement/change';
import type { AgreementSnapshot } from '@handfast/core/agreement/guards';
import type { Ceremony } from '@handfast/core/agreement/model';
import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { refuse } from '@handfast/core/errors';
import { hashStatement } from '@handfast/core/evidence/hashes';
import {
  passkeyStatement,
  passPasskey,
  reportDeviceAuth,
  skipPasskey,
  type CeremonyContext,
} from '@handfast/core/signing/steps';
import { ceremonyView } from '@handfast/core/views/ceremony';
import { eq } from 'drizzle-orm';
import { checkAssertion, relyingPartyId } from '../accounts/webauthn';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { passkeys } from '../db/schema';
import type { Handlers } from '../http/handler';
import { sha256 } from '../secrets';
import {
  changeAgreementInCeremony,
  loadCeremonyContext,
  saveCeremony,
  type AccountCeremonyContext,
} from './ceremonies';

type Step = (change: Change, attempt: AccountCeremonyContext, tx: Db) => Ceremony | Promise<Ceremony>;

function applyCeremonyStep(context: Context, current: Ceremony, step: Step): Promise<CeremonyView> {
  return changeAgreementInCeremony(context, current, async (change, attempt, tx) => {
    const ceremony = await step(change, attempt, tx);
    await saveCeremony(tx, attempt.ceremony, ceremony);
    return ceremonyView(change, { ...attempt, ceremony });
  });
}

/** The challenge is the statement's hash, so the passkey signs this version, roster, role and consent. */
function computePasskeyChallenge(snapshot: AgreementSnapshot, attempt: CeremonyContext): string {
  return Buffer.from(hashStatement(sha256, passkeyStatement(snapshot, attempt)), 'hex').toString('base64url');
}

export const stepHandlers = {
  async getCeremony(context, { caller }) {
    const snapshot = await loadAgreementSnapshot(context, caller.agreementId);
    return ceremonyView(snapshot, await loadCeremonyContext(context.db, caller.id));
  },

  async challengePasskey(context, { caller }) {
    const snapshot = await loadAgreementSnapshot(context, caller.agreementId);
    const attempt = await loadCeremonyContext(context.db, caller.id);
    return buildPasskeyRequestOptions({
      rpId: relyingPartyId(context),
      challenge: computePasskeyChallenge(snapshot, attempt),
      registered: attempt.passkeys,
    });
  },

  assertPasskey: (context, { caller, input: { credential } }) =>
    applyCeremonyStep(context, caller, async (change, attempt, tx) => {
      // The same request again, as after a time-out.
      if (attempt.ceremony.assertion?.signature === credential.response.signature) return attempt.ceremony;
      const challenge = computePasskeyChallenge(change, attempt);
      const key =
        attempt.passkeys.find(({ credentialId }) => credentialId === credential.id) ??
        refuse('passkey_refused', { field: 'credential' });
      const counter = await checkAssertion(context, credential, challenge, key);
      if (counter !== key.counter) await tx.update(passkeys).set({ counter }).where(eq(passkeys.id, key.id));
      const { credentialId, publicKey } = key;
      return passPasskey(change, attempt, {
        rpId: relyingPartyId(context),
        credentialId,
        publicKey,
        ...credential.response,
      });
    }),

  skipPasskey: (context, { caller }) => applyCeremonyStep(context, caller, skipPasskey),

  reportDeviceAuth: (context, { caller }) => applyCeremonyStep(context, caller, reportDeviceAuth),
} satisfies Partial<Handlers>;
