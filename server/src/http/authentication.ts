import type { AccountCaller, Caller, Ceremony } from '@handfast/core/agreement/model';
import { isRefusal, refuse } from '@handfast/core/errors';
import { toGuestCaller } from '@handfast/core/signing/lifecycle';
import { authenticateSession, type Account } from '../accounts/sessions';
import type { Context } from '../context';
import { findActiveCeremony, isCeremonyToken, authenticateCeremony } from '../signing/ceremonies';

/** Who a handler is given, by the kind of bearer that its route needs. */
export interface CallerByAuthRequirement {
  /** The token as it came, for the few open routes that can make use of one. */
  none: string | null;
  account: Account;
  eligible: Account;
  ceremony: Ceremony;
  party: Caller;
}

async function authenticateEligibleAccount(context: Context, token: string | null): Promise<Account> {
  const account = await authenticateSession(context, token);
  return account.user.eligibilityConfirmedAt ? account : refuse('eligibility_needed');
}

export const authenticate: {
  [B in keyof CallerByAuthRequirement]: (
    context: Context,
    token: string | null,
  ) => Promise<CallerByAuthRequirement[B]>;
} = {
  none: async (_context, token) => token,
  account: authenticateSession,
  eligible: authenticateEligibleAccount,
  ceremony: authenticateCeremony,
  // An unattended guest page polls these routes, so they must not keep its ceremony active.
  party: async (context, token) =>
    isCeremonyToken(token)
      ? toGuestCaller(await findActiveCeremony(context, token))
      : authenticateEligibleAccount(context, token),
};

export async function findAccountByToken(
  context: Context,
  token: string | null,
): Promise<AccountCaller | null> {
  return authenticateSession(context, token).catch((error: unknown) => {
    if (isRefusal(error, 'unauthorized')) return null;
    throw error;
  });
}
