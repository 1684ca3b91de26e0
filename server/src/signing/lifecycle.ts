import { requireInvitee, type InviteeContext } from '@handfast/core/agreement/links';
import type { AccountCaller, Ceremony, Link } from '@handfast/core/agreement/model';
import { isRefusal, refuse } from '@handfast/core/errors';
import * as rules from '@handfast/core/signing/lifecycle';
import { maskContact } from '@handfast/core/people/contact';
import { ceremonyView } from '@handfast/core/views/ceremony';
import { sendCode, consumeCode, type CodeRecipient } from '../accounts/codes';
import { createRuleContext } from '../agreements/rule-context';
import { changeAgreement } from '../agreements/save';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import { authenticate } from '../http/authentication';
import type { ApiRequest, Handlers } from '../http/handler';
import { findLink } from '../participants/links';
import { mintToken } from '../secrets';
import {
  CEREMONY_TOKEN_PREFIX,
  changeAgreementInCeremony,
  findCeremony,
  insertCeremony,
  isCeremonyToken,
  authenticateCeremony,
  saveCeremony,
} from './ceremonies';

function getSigningCodeRecipient(ceremony: Ceremony, { row, contact }: InviteeContext): CodeRecipient {
  return {
    purpose: 'signing',
    holder: `${row.agreementId} ${row.id}`,
    ceremonyId: ceremony.id,
    channel: row.channel,
    contact,
  };
}

/** A link is its own invitation, whoever happens to be signed in. */
async function resolveCeremonyRequester(
  context: Context,
  { caller, input }: ApiRequest<'startCeremony'>,
): Promise<[string, Link | AccountCaller]> {
  if (input.linkToken !== undefined) {
    const link = await findLink(context, input.linkToken);
    return [link.agreementId, link];
  }
  return [
    input.agreementId ?? refuse('required', { field: 'linkToken' }),
    await authenticate.eligible(context, caller),
  ];
}

/** Until its code has passed a ceremony has no token, and its id stands for it. */
async function resolveCeremonyToAbandon(
  context: Context,
  { caller, input }: ApiRequest<'abandon'>,
): Promise<Ceremony> {
  if (isCeremonyToken(caller) || !input.ceremonyId) return authenticateCeremony(context, caller);
  const ceremony = await findCeremony(context.db, input.ceremonyId);
  rules.requireActive(ceremony, context.now());
  return ceremony.factors.length === 0 ? ceremony : refuse('unauthorized');
}

export const ceremonyLifecycleHandlers = {
  async startCeremony(context, call) {
    const [agreementId, from] = await resolveCeremonyRequester(context, call);
    const { state } = await loadAgreementSnapshot(context, agreementId);
    const { ceremony, invitee } = rules.startCeremony(createRuleContext(context), state, from, call.input);
    const to = getSigningCodeRecipient(ceremony, invitee);
    const expiresAt = await sendCode(context, to, ceremony.language, call.ip);
    await insertCeremony(context.db, ceremony);
    context.pdf.warmUp();
    return {
      ceremonyId: ceremony.id,
      channel: to.channel,
      maskedContact: maskContact(to.channel, to.contact),
      expiresAt,
    };
  },

  async passCode(context, { input }) {
    const outcome = await changeAgreementInCeremony(
      context,
      await findCeremony(context.db, input.ceremonyId),
      async (change, attempt, tx) => {
        const miss = await consumeCode(
          context,
          tx,
          getSigningCodeRecipient(attempt.ceremony, requireInvitee(change, attempt.ceremony)),
          input.code,
        );
        if (miss) return miss;
        const ceremony = rules.passCode(change, attempt.ceremony, attempt.accountName);
        const { token, tokenHash } = mintToken(CEREMONY_TOKEN_PREFIX);
        await saveCeremony(tx, attempt.ceremony, { ...ceremony, tokenHash });
        return {
          token,
          agreementId: ceremony.agreementId,
          ceremony: ceremonyView(change, { ...attempt, ceremony }),
        };
      },
    );
    if (isRefusal(outcome)) throw outcome;
    return outcome;
  },

  async declareEligibility(context, { caller, input }) {
    const view = await changeAgreementInCeremony(context, caller, (change, attempt) =>
      rules.declareEligibility(change, attempt.ceremony, input) ? ceremonyView(change, attempt) : null,
    );
    return view ?? refuse('under_age', { field: 'birthDate' });
  },

  async claimInvitation(context, { caller, input }) {
    const ceremony = await authenticateCeremony(
      context,
      isCeremonyToken(input.ceremonyToken)
        ? input.ceremonyToken
        : refuse('invalid_input', { field: 'ceremonyToken' }),
    );
    await changeAgreement(context, ceremony.agreementId, (change) =>
      rules.claimInvitation(change, ceremony, caller),
    );
    return { agreementId: ceremony.agreementId };
  },

  async abandon(context, call) {
    await changeAgreementInCeremony(
      context,
      await resolveCeremonyToAbandon(context, call),
      (change, { ceremony }, tx) =>
        saveCeremony(tx, ceremony, rules.abandon(change, ceremony, call.input.step)),
    );
    return {};
  },
} satisfies Partial<Handlers>;
