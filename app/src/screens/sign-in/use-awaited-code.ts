import type { Instant } from '@handfast/core/time';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import { readJson } from '@/device/store';

type AwaitedCode = { email: string; expiresAt: Instant } | null;

const KEY = 'awaited-code';

/** The code that was asked for. It outlasts a restart, as happens on the way back from the mail app. */
export function useAwaitedCode(): [AwaitedCode, (next: AwaitedCode) => void] {
  const { storage } = useServices();
  const [awaited, setAwaited] = useState<AwaitedCode>(null);
  useEffect(() => {
    void readJson<AwaitedCode>(storage, KEY).then((kept) =>
      kept && Date.parse(kept.expiresAt) > Date.now() ? setAwaited(kept) : storage.removeItem(KEY),
    );
  }, [storage]);
  return [
    awaited,
    (next) => {
      setAwaited(next);
      void (next ? storage.setItem(KEY, JSON.stringify(next)) : storage.removeItem(KEY));
    },
  ];
}
