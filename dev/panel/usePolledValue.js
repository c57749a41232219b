import { useCallback, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1_500;

/**
 * Reads a value repeatedly while the tab is visible.
 * @param {() => Promise<unknown>} readValue Must keep its identity between renders.
 * @returns {{value: unknown, error: Error | undefined, submit: (write: Promise<unknown>) => void}}
 *   `submit` reads again once `write` has succeeded, and reports its failure as `error`.
 */
export function usePolledValue(readValue) {
  const [result, setResult] = useState({});
  const [writeCount, setWriteCount] = useState(0);
  const setError = useCallback((error) => setResult(({ value }) => ({ value, error })), []);

  useEffect(() => {
    let isCurrent = true;
    const pollValue = () => {
      if (document.hidden) return;
      readValue().then(
        (value) => isCurrent && setResult({ value }),
        (error) => isCurrent && setError(error),
      );
    };
    pollValue();
    const timer = setInterval(pollValue, POLL_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [readValue, setError, writeCount]);

  const submit = (write) => write.then(() => setWriteCount((count) => count + 1), setError);
  return { ...result, submit };
}
