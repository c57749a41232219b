import { getCalendars } from 'expo-localization';

/**
 * @typedef {object} Clock
 * @property {() => number} now Epoch milliseconds.
 * @property {() => string} getTimeZone The device's current IANA zone.
 */

/**
 * Creates the adapter for the device's clock.
 * @returns {Clock}
 */
export function createClock() {
  return {
    now: () => Date.now(),
    // Hermes keeps the zone of the process's start, so the operating system is asked instead.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
