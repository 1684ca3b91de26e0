import { requireFreshSignIn } from '@handfast/core/accounts/codes';
import type { AccountCaller, Caller, Ceremony } from '@handfast/core/agreement/model';
import type { Outputs } from '@handfast/core/api/client';
import type { Input } from '@handfast/core/api/requests';
import type { Operation } from '@handfast/core/api/routes';
import type { UserView } from '@handfast/core/api/views';
import { refuse } from '@handfast/core/errors';
import { toGuestCaller, requireActive } from '@handfast/core/signing/lifecycle';
import type { Store } from './store';

export type Handlers = {
  [N in Operation]: (store: Store, input: Input<N>, token: string) => Outputs[N] | Promise<Outputs[N]>;
};

type Account = AccountCaller & { user: UserView };

export function requireAccount(store: Store, token: string): Account {
  const { userId } = store.sessions.get(token) ?? refuse('unauthorized');
  const user = store.users.get(userId) ?? refuse('unauthorized', { accountDeleted: true });
  return { kind: 'account', userId: user.id, email: user.email, user };
}

export function requireFreshAccount(store: Store, token: string): Account {
  const account = requireAccount(store, token);
  requireFreshSignIn(store.sessions.get(token)?.confirmedAt ?? refuse('unauthorized'), store.now());
  return account;
}

export function requireEligibleAccount(store: Store, token: string): Account {
  const found = requireAccount(store, token);
  return found.user.eligibilityConfirmedAt ? found : refuse('eligibility_needed');
}

function findActiveCeremony(store: Store, token: string): Ceremony {
  const ceremony = store.ceremonies.get(store.ceremonyTokens.get(token) ?? '') ?? refuse('unauthorized');
  requireActive(ceremony, store.now());
  return ceremony;
}

export function requireCeremony(store: Store, token: string): Ceremony {
  return Object.assign(findActiveCeremony(store, token), { lastActiveAt: store.now() });
}

export function requireParty(store: Store, token: string): Caller {
  return store.ceremonyTokens.has(token)
    ? toGuestCaller(findActiveCeremony(store, token))
    : requireEligibleAccount(store, token);
}
