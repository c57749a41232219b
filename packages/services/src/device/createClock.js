import { getCalendars } from 'expo-localization';

/**
 * @typedef {object} Clock
 * @property {() => number} now Epoch milliseconds.
 * @property {() => number} getMonotonicTime Milliseconds since an arbitrary start, unaffected by
 *   changes of the device's clock. It may stop while the device sleeps.
 * @property {() => string} getTimeZone The device's current IANA zone.
 */

/**
 * Creates the adapter for the device's clock.
 * @returns {Clock}
 */
export function createClock() {
  return {
    now: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    // Hermes keeps the zone of the process's start, so the operating system is asked instead.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
