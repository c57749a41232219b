import { MINUTE_MS } from '@daysheaf/config';
import { floorToDay } from '../calendar/eventTimes.js';
import { getZoneConverter } from '../calendar/zoneConverters.js';
import { getOrCompute } from '../getOrCompute.js';
import { getLocalDate, shiftDate } from './localDates.js';
import { formatTimeOfDay } from './timeOfDay.js';

const DATE_STYLES = {
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  shortMonth: { year: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
};

/**
 * Creates formatters for one locale, time zone and current date.
 * `Intl` objects are slow to construct on phones, so each is created once, on first use. A
 * calendar grid formats hundreds of dates and times, so those texts are cached too.
 * @param {{languageTag: string, uses24HourClock: boolean, firstWeekday: number, timeZone: string,
 *   today: string}} settings
 * @returns {object} `settings` with the `format…` functions.
 */
export function createFormatter(settings) {
  const { languageTag, uses24HourClock, timeZone, today } = settings;
  const formats = {};
  const getFormat = (key, Format, options) => (formats[key] ??= new Format(languageTag, options));
  const dayNames = {
    [shiftDate(today, { days: -1 })]: 'Yesterday',
    [today]: 'Today',
    [shiftDate(today, { days: 1 })]: 'Tomorrow',
  };

  const texts = new Map();
  const timeStyle = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };

  const formatDate = (date, style) =>
    getOrCompute(texts, style + date, () =>
      getFormat(style, Intl.DateTimeFormat, {
        ...DATE_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      }).format(Date.parse(date)),
    );
  const formatRelativeDate = (date) =>
    dayNames[date] ?? formatDate(date, date.startsWith(today.slice(0, 4)) ? 'short' : 'withYear');
  const formatTime = (instantMs) => {
    const localMs = getZoneConverter(settings).toLocalMs(instantMs);
    return getOrCompute(texts, Math.floor((localMs - floorToDay(localMs)) / MINUTE_MS), () =>
      getFormat('time', Intl.DateTimeFormat, { ...timeStyle, timeZone }).format(instantMs),
    );
  };
  const formatNumber = (value) => getFormat('number', Intl.NumberFormat).format(value);

  return {
    ...settings,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatNumber,
    formatDayNumber: (date) => formatNumber(Number(date.slice(8))),
    formatTimeWithZone: (instantMs) =>
      getFormat('timeWithZone', Intl.DateTimeFormat, {
        ...timeStyle,
        timeZone,
        timeZoneName: 'short',
      }).format(instantMs),
    formatInstant: (instantMs) =>
      `${formatRelativeDate(getLocalDate(instantMs, timeZone))}, ${formatTime(instantMs)}`,
    formatTimeOfDay: (time) => formatTimeOfDay(time, uses24HourClock),
    formatCount: (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`,
    formatByteCount: (byteCount) =>
      byteCount > 999_000
        ? `${formatNumber(Math.ceil(byteCount / 100_000) / 10)} MB`
        : `${formatNumber(Math.ceil(byteCount / 1_000))} kB`,
    formatPrice: (amount, currency) =>
      getFormat(currency, Intl.NumberFormat, { style: 'currency', currency }).format(amount),
  };
}
