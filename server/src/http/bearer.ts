import type { AccountCaller, Caller, Ceremony } from '@handfast/core/agreement/model';
import { isRefusal, refuse } from '@handfast/core/errors';
import { guestOf } from '@handfast/core/signing/entry';
import { resumeSession, type Account } from '../accounts/sessions';
import type { Context } from '../context';
import { findActiveCeremony, isCeremonyToken, resumeCeremony } from '../signing/ceremonies';

/** Who a handler is given, by the kind of bearer that its route needs. */
export interface Bearers {
  /** The token as it came, for the few open routes that can make use of one. */
  none: string | null;
  account: Account;
  eligible: Account;
  ceremony: Ceremony;
  party: Caller;
}

async function eligible(context: Context, token: string | null): Promise<Account> {
  const account = await resumeSession(context, token);
  return account.user.eligibilityConfirmedAt ? account : refuse('eligibility_needed');
}

export const authenticate: {
  [B in keyof Bearers]: (context: Context, token: string | null) => Promise<Bearers[B]>;
} = {
  none: async (_context, token) => token,
  account: resumeSession,
  eligible,
  ceremony: resumeCeremony,
  // An unattended guest page polls these routes, so they must not keep its ceremony active.
  party: async (context, token) =>
    isCeremonyToken(token) ? guestOf(await findActiveCeremony(context, token)) : eligible(context, token),
};

export async function accountIfAny(context: Context, token: string | null): Promise<AccountCaller | null> {
  return resumeSession(context, token).catch((error: unknown) => {
    if (isRefusal(error, 'unauthorized')) return null;
    throw error;
  });
}
