import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

const TICK_INTERVAL_MS = 250;

/**
 * Counts down from mount. It reads the clock, because timers pause while the app is suspended.
 * @param {number} durationMs
 * @returns {{remainingSeconds: number, restartCountdown: () => void}}
 */
export function useCountdown(durationMs) {
  const { clock } = useServices();
  const [endMs, setEndMs] = useState(() => clock.now() + durationMs);
  const [remainingSeconds, setRemainingSeconds] = useState(durationMs / 1_000);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((endMs - clock.now()) / 1_000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, endMs]);

  const restartCountdown = () => {
    setEndMs(clock.now() + durationMs);
    setRemainingSeconds(durationMs / 1_000);
  };
  return { remainingSeconds, restartCountdown };
}
