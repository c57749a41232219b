import { useLayoutEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';

/**
 * Derives a value from the clock at each render, and renders the caller again when the value is
 * due to change. It schedules nothing while `useIsScreenVisible` is false. Neither function needs
 * to be memoised.
 * @template Value
 * @param {(nowMs: number) => Value} getValue
 * @param {(nowMs: number) => number | null} getDelayMs The time until the value changes: 0 for the
 *   next animation frame, or null if it is constant.
 * @returns {Value}
 */
export function useTickingValue(getValue, getDelayMs) {
  const nowMs = useServices().clock.now();
  const isVisible = useIsScreenVisible();
  const [, forceRender] = useReducer((count) => count + 1, 0);

  useLayoutEffect(() => {
    const delayMs = isVisible ? getDelayMs(nowMs) : null;
    if (delayMs === null) return undefined;
    if (delayMs === 0) {
      const frame = requestAnimationFrame(forceRender);
      return () => cancelAnimationFrame(frame);
    }
    const timer = setTimeout(forceRender, delayMs);
    return () => clearTimeout(timer);
  });

  return getValue(nowMs);
}
