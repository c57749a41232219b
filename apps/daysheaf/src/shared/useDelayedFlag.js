import { useEffect, useState } from 'react';

/**
 * @param {boolean} flag
 * @param {number} delayMs
 * @returns {boolean} Whether `flag` has been true for `delayMs`.
 */
export function useDelayedFlag(flag, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  if (hasElapsed && !flag) setHasElapsed(false);
  useEffect(() => {
    if (!flag) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [flag, delayMs]);
  return flag && hasElapsed;
}
