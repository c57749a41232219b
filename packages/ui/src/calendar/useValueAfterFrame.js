import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later. `useDeferredValue` can render before that frame and delay it.
 * @param {unknown} value Not a function.
 * @returns {unknown}
 */
export function useValueAfterFrame(value) {
  const [laterValue, setLaterValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setLaterValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return laterValue;
}
