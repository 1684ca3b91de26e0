import type { ApiClient, Outputs } from '@handfast/core/api/client';
import type { UserView } from '@handfast/core/api/views';
import { isRefusal } from '@handfast/core/errors';
import type { QueryClient } from '@tanstack/react-query';
import { createPrefixedStore, readJson, type PrefixedStore } from '@/device/store';
import { createCache, restoreCache } from '@/queries/cache';
import { CEREMONY_SECRET } from '@/queries/ceremony-storage';
import { observeClient } from '@/queries/observe-client';
import type { Services } from './services';

type SignIn = Outputs['signIn'];

export interface Account extends SignIn {
  /** This account's own part of the device's storage. It outlives a 401, and sign-out wipes it. */
  storage: PrefixedStore;
}

export interface SignInState {
  account: Account | null;
  /** Carries the sign-in's bearer, if there is one. */
  api: ApiClient;
  cache: QueryClient;
  /** Why the last sign-in ended, if it did while the app was open. */
  endReason: 'expired' | 'signed_out' | 'deleted' | null;
}

export interface SignInActions {
  startSession(signIn: SignIn): Promise<void>;
  updateUser(user: UserView): Promise<void>;
  endSession(reason: NonNullable<SignInState['endReason']>): Promise<void>;
}

const KEY = 'sign-in';
/** The iOS keychain outlives the app and plain storage does not, so a fresh install lacks this. */
const INSTALLED = 'installed';

/** Each account gets a cache and a storage key prefix of its own, so that none can see another's. */
export function createSignInStore(
  { api, secrets, storage, files }: Services,
  onChange: (state: SignInState) => void,
): SignInActions & { restore(): Promise<void> } {
  let state: SignInState = { account: null, api, cache: createCache(), endReason: null };
  let cacheStorage: PrefixedStore | undefined;
  const publish = (change: Partial<SignInState>): void => onChange((state = { ...state, ...change }));
  const keep = ({ token, user }: SignIn): Promise<void> =>
    secrets.setItem(KEY, JSON.stringify({ token, user }));

  const endSession: SignInActions['endSession'] = async (reason) => {
    const { account } = state;
    publish({ account: null, api, cache: createCache(), endReason: reason });
    await Promise.all([
      secrets.removeItem(KEY),
      secrets.removeItem(CEREMONY_SECRET),
      cacheStorage?.wipe(),
      files.clear(),
      reason !== 'expired' && account?.storage.wipe(),
    ]);
  };

  async function open({ token, user }: SignIn): Promise<void> {
    const watched = observeClient(api, (call) => {
      if (!isRefusal(call.error, 'unauthorized') || call.token !== state.account?.token) return;
      void endSession(call.error.details.accountDeleted ? 'deleted' : 'expired');
    });
    cacheStorage = createPrefixedStore(storage, `cache/${user.id}/`);
    publish({
      account: { token, user, storage: createPrefixedStore(storage, `account/${user.id}/`) },
      api: watched.as(token),
      cache: await restoreCache(cacheStorage),
      endReason: null,
    });
  }

  return {
    endSession,
    async restore() {
      // The keystore can lose its key, as when the screen lock is reset. The user then signs in again.
      const storedSignIn = await readJson<SignIn>(secrets, KEY).catch(() => null);
      return storedSignIn && (await storage.getItem(INSTALLED)) ? open(storedSignIn) : publish({});
    },
    async startSession(signIn) {
      await Promise.all([keep(signIn), storage.setItem(INSTALLED, 'yes')]);
      await open(signIn);
    },
    async updateUser(user) {
      if (state.account?.user.id !== user.id) return;
      const account = { ...state.account, user };
      publish({ account });
      await keep(account);
    },
  };
}
