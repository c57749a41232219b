import { LOCK_TIMEOUT_MS } from '@daysheaf/config';

/**
 * Measures a stay in the background.
 * @param {{now: () => number, getMonotonicTime: () => number}} clock
 * @returns {{start: () => void, restart: () => void, stop: () => void, hasExpired: () => boolean}}
 *   `restart` applies only to a started timer. It expires after `LOCK_TIMEOUT_MS`, or when the
 *   clock is set back.
 */
export function createLockTimer(clock) {
  // The user can change the wall clock, and the monotonic one can stop while the device sleeps.
  const readClocks = () => [clock.now(), clock.getMonotonicTime()];
  let startTimes = null;
  return {
    start: () => void (startTimes ??= readClocks()),
    restart: () => void (startTimes &&= readClocks()),
    stop: () => void (startTimes = null),
    hasExpired: () =>
      startTimes !== null &&
      readClocks()
        .map((time, index) => time - startTimes[index])
        .some((durationMs) => durationMs >= LOCK_TIMEOUT_MS || durationMs < 0),
  };
}
