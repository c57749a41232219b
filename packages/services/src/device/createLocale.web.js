const MONDAY = 1;

/**
 * Creates the adapter on `Intl`, since expo-localization has no week or clock data on the web.
 * @returns {import('./createLocale.js').Locale}
 */
export function createLocale() {
  return {
    getSettings() {
      const options = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
      // eslint-disable-next-line no-restricted-properties -- Hermes never loads this file.
      const intlLocale = new Intl.Locale(options.locale);
      // Browsers expose week data as a method, as a property or not at all.
      const weekInfo = intlLocale.getWeekInfo?.() ?? intlLocale.weekInfo;
      return {
        languageTag: options.locale,
        firstWeekday: weekInfo?.firstDay ?? MONDAY,
        uses24HourClock: !options.hour12,
      };
    },
  };
}
