import { useCallback, useLayoutEffect, useRef, useState } from 'preact/hooks';

export interface LoadState<T> {
  value?: T;
  error?: unknown;
  /** The value stays while it loads again, and if that fails. */
  reload: () => Promise<void>;
}

/** Loads at once, and afresh whenever `load` is another function. Only the latest answer counts. */
export function useLoaded<T>(load: () => Promise<T>): LoadState<T> {
  const [result, setResult] = useState<{ from?: typeof load; value?: T; error?: unknown }>({});
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const turn = ++latest.current;
    setResult(({ from, value }) => ({ from: load, value: from === load ? value : undefined }));
    const outcome = await load().then(
      (value) => ({ value }),
      (error: unknown) => ({ error }),
    );
    if (turn === latest.current) setResult((before) => ({ ...before, ...outcome }));
  }, [load]);

  useLayoutEffect(() => void reload(), [reload]);
  return result.from === load ? { value: result.value, error: result.error, reload } : { reload };
}
