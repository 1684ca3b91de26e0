import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useRequired } from './required';
import { useServices } from './services';
import { createSignInStore, type Account, type SignInActions, type SignInState } from './sign-in-store';

interface Session extends SignInState, SignInActions {
  /** Where to go once signed in and eligible. It is kept out of the address, since it may hold a link's token. */
  returnTo: RefObject<string>;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [state, setState] = useState<SignInState | null>(null);
  const [store] = useState(() => createSignInStore(services, setState));
  const returnTo = useRef('/');
  useEffect(() => void store.restore(), [store]);

  const session = useMemo(() => state && { ...state, ...store, returnTo }, [state, store]);
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.cache}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequired(SessionContext);
}

/** For screens inside `SignedInOnly`. */
export function useAccount(): Account {
  const { account } = useSession();
  if (!account) throw new Error('This screen needs a sign-in.');
  return account;
}
