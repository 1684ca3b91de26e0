import { LIFETIME } from '@handfast/core/limits';
import type { Instant } from '@handfast/core/time';
import { useLanguage } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';

/**
 * The returned function sends a code to `email` and resolves with its expiry on the device's clock.
 * The server's `expiresAt` would give a wrong countdown if the two clocks differ.
 */
export function useSendSignInCode(): (email: string) => Promise<Instant> {
  const { api } = useSession();
  const language = useLanguage();
  return async (email) => {
    await api.requestSignInCode({ email, language });
    return new Date(Date.now() + LIFETIME.code).toISOString();
  };
}
