import { getCalendars, getLocales } from 'expo-localization';

/**
 * @typedef {object} LocaleSettings
 * @property {string} languageTag BCP 47.
 * @property {number} firstWeekday 1 (Monday) to 7 (Sunday).
 * @property {boolean} uses24HourClock
 */

/** @typedef {{getSettings: () => LocaleSettings}} Locale */

/**
 * Creates the adapter for the phone's regional settings.
 * @returns {Locale}
 */
export function createLocale() {
  return {
    getSettings() {
      const [{ firstWeekday, uses24hourClock }] = getCalendars();
      return {
        languageTag: getLocales()[0].languageTag,
        // expo-localization numbers weekdays from 1 = Sunday.
        firstWeekday: firstWeekday === 1 ? 7 : firstWeekday - 1,
        uses24HourClock: uses24hourClock,
      };
    },
  };
}
