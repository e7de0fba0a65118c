import { useCallback, useEffect, useEffectEvent, useState } from 'react';

/**
 * Loads something for each `key`. A load that failed is tried again by `retry`, and each time that it comes
 * into view.
 * @template Value
 * @param {string | null} key Null loads nothing
 * @param {() => Promise<Value>} load
 * @param {{isViewed?: boolean, preload?: boolean}} [when] With `preload` it also loads out of view
 * @returns {{status: 'loading' | 'ready' | 'failed', value?: Value, lastValue?: Value, retry: () => void}}
 *   `lastValue` is an earlier key's, until this one's is there
 */
export function useLoader(key, load, { isViewed = true, preload = false } = {}) {
  const [result, setResult] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const current = result?.key === key ? result : null;

  const start = useEffectEvent(() => {
    const isDue = current ? isViewed && current.status === 'failed' : isViewed || preload;
    return key !== null && isDue ? load() : null;
  });
  useEffect(() => {
    let isCurrent = true;
    start()?.then(
      (value) => isCurrent && setResult({ key, status: 'ready', value }),
      () => isCurrent && setResult({ key, status: 'failed' }),
    );
    return () => void (isCurrent = false);
  }, [key, attempt, isViewed]);

  const retry = useCallback(() => {
    setResult(null);
    setAttempt((count) => count + 1);
  }, []);

  return { status: current?.status ?? 'loading', value: current?.value, lastValue: result?.value, retry };
}
