import { getGuestErrorMessage } from '@handfast/core/lang/errors';
import { useState } from 'preact/hooks';
import { useLanguage } from './language';

interface Action<Arguments extends unknown[]> {
  run: (...given: Arguments) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, in words. */
  errorMessage: string | null;
}

export function useAction<Arguments extends unknown[]>(
  work: (...given: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const language = useLanguage();
  const [{ busy, error }, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });

  async function run(...given: Arguments): Promise<void> {
    setState({ busy: true });
    try {
      await work(...given);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error });
    }
  }

  return { run, busy, errorMessage: error ? getGuestErrorMessage(error, language) : null };
}
