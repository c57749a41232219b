/**
 * Applies the profile's choices to the device's locale settings. A null choice follows the device.
 * @param {{languageTag: string, firstWeekday: number, uses24HourClock: boolean}} deviceSettings
 * @param {{firstWeekday?: number | null, timeFormat?: '12h' | '24h' | null}} profile
 * @returns {{languageTag: string, firstWeekday: number, uses24HourClock: boolean}}
 */
export function resolveLocaleSettings(deviceSettings, { firstWeekday, timeFormat }) {
  return {
    ...deviceSettings,
    firstWeekday: firstWeekday ?? deviceSettings.firstWeekday,
    uses24HourClock: timeFormat ? timeFormat === '24h' : deviceSettings.uses24HourClock,
  };
}
