import { LOCK_TIMEOUT_MS } from '@daysheaf/config';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';

// The user can change the wall clock, and the monotonic one can stop while the device sleeps.
const readClocks = (clock) => [clock.now(), clock.getMonotonicTime()];

/**
 * Calls `onTimeout` when the app returns after `LOCK_TIMEOUT_MS` in the background, or with its clock
 * set back. `isInBackground` becomes false in the same render.
 * @param {() => void} onTimeout
 * @returns {{isInBackground: boolean, restartTimeout: () => void}}
 */
export function useBackgroundTimeout(onTimeout) {
  const { appLifecycle, clock } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);
  const startTimesRef = useRef(null);

  const handleStateChange = useEffectEvent((state) => {
    const startTimes = startTimesRef.current;
    const times = readClocks(clock);
    setIsInBackground(state === 'background');
    startTimesRef.current = state === 'background' ? (startTimes ?? times) : null;
    if (state === 'background' || !startTimes) return;
    const durations = times.map((time, index) => time - startTimes[index]);
    if (durations.some((durationMs) => durationMs >= LOCK_TIMEOUT_MS || durationMs < 0))
      onTimeout();
  });
  useEffect(() => appLifecycle.subscribe((state) => handleStateChange(state)), [appLifecycle]);

  const restartTimeout = () => {
    startTimesRef.current &&= readClocks(clock);
  };
  return { isInBackground, restartTimeout };
}
