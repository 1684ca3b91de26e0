import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSession } from '@/contexts/session';

/** Leaves for Sign-in, and comes back to `route` afterwards. */
export function useSignInFirst(): (route: string) => void {
  const { returnTo } = useSession();
  return useCallback(
    (route) => {
      returnTo.current = route;
      router.replace('/sign-in');
    },
    [returnTo],
  );
}

function RedirectToSignIn(): ReactNode {
  const signInFirst = useSignInFirst();
  const path = usePathname();
  useFocusEffect(
    useCallback(() => {
      if (path !== '/sign-in') signInFirst(path.startsWith('/agreements/') ? path : '/');
    }, [path, signInFirst]),
  );
  return null;
}

export function SignedInOnly({ children }: { children: ReactNode }): ReactNode {
  return useSession().account?.user.eligibilityConfirmedAt ? children : <RedirectToSignIn />;
}

/** Goes on to where the person was heading when they were asked to sign in. */
export function RedirectAfterSignIn(): ReactNode {
  const { returnTo } = useSession();
  useFocusEffect(useCallback(() => router.dismissTo(returnTo.current), [returnTo]));
  return null;
}
