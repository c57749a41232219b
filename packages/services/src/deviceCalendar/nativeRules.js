import {
  formatRecurrenceId,
  getInstantMs,
  getLocalDate,
  joinRule,
  parseBasicTime,
  ServiceError,
  splitRule,
  WEEKDAY_CODES,
} from '@daysheaf/core';
import { Platform } from 'react-native';

const PROPERTIES_BY_LIST_PART = {
  BYMONTH: 'monthsOfTheYear',
  BYMONTHDAY: 'daysOfTheMonth',
  BYYEARDAY: 'daysOfTheYear',
  BYSETPOS: 'setPositions',
};

const formatWeekday = ({ dayOfTheWeek, weekNumber }) =>
  `${weekNumber || ''}${WEEKDAY_CODES[dayOfTheWeek - 1]}`;
const parseWeekday = (item) => ({
  dayOfTheWeek: WEEKDAY_CODES.indexOf(item.slice(-2)) + 1,
  weekNumber: Number(item.slice(0, -2)),
});

/**
 * @param {object} nativeEvent An iOS event with a `recurrenceRule`.
 * @param {string} deviceZone
 * @returns {string} An RRULE value.
 */
export function readNativeRule({ recurrenceRule, allDay }, deviceZone) {
  const { frequency, interval, occurrence, endDate, daysOfTheWeek } = recurrenceRule;
  const endMs = Date.parse(endDate);
  const formatUntil = () =>
    allDay
      ? getLocalDate(endMs, deviceZone).replaceAll('-', '')
      : `${formatRecurrenceId(endMs, false)}Z`;
  const parts = [
    ['FREQ', frequency.toUpperCase()],
    ['INTERVAL', interval > 1 && interval],
    ['BYDAY', daysOfTheWeek?.map(formatWeekday).join()],
    ...Object.entries(PROPERTIES_BY_LIST_PART).map(([name, key]) => [
      name,
      recurrenceRule[key]?.join(),
    ]),
    ['COUNT', occurrence],
    ['UNTIL', endDate && formatUntil()],
  ];
  return joinRule(Object.fromEntries(parts.filter(([, value]) => value)));
}

// A rule that names only its start's own day needs no day parts.
function getImpliedParts(frequency, { allDay, start, timeZone }) {
  const date = new Date(allDay ? start : getLocalDate(Date.parse(start), timeZone));
  return {
    WEEKLY: { BYDAY: WEEKDAY_CODES[date.getUTCDay()] },
    MONTHLY: { BYMONTHDAY: date.getUTCDate() },
    YEARLY: { BYMONTH: date.getUTCMonth() + 1, BYMONTHDAY: date.getUTCDate() },
    DAILY: {},
  }[frequency];
}

function convertUntil(until, deviceZone) {
  const untilMs = parseBasicTime(until);
  const isLocalDate = Platform.OS === 'ios' && !until.includes('T');
  return new Date(
    isLocalDate ? getInstantMs(getLocalDate(untilMs, 'UTC'), '23:59', deviceZone) : untilMs,
  ).toISOString();
}

/**
 * Converts an RRULE value to a `recurrenceRule`. On Android, expo-calendar writes no day parts.
 * @param {string} rule
 * @param {object} times Of the first occurrence.
 * @param {string} deviceZone
 * @returns {object}
 * @throws {ServiceError} `unsupportedRule`.
 */
export function createNativeRule(rule, times, deviceZone) {
  const { FREQ, INTERVAL = 1, COUNT, UNTIL, ...dayParts } = splitRule(rule);
  const impliedParts = getImpliedParts(FREQ, { ...times, timeZone: times.timeZone ?? deviceZone });
  const createRefusal = (name) =>
    new ServiceError('unsupportedRule', `${Platform.OS} cannot store the rule's ${name}.`);
  if (!impliedParts) throw createRefusal('FREQ');

  const nativeRule = { frequency: FREQ.toLowerCase(), interval: Number(INTERVAL) };
  if (COUNT) nativeRule.occurrence = Number(COUNT);
  else if (UNTIL) nativeRule.endDate = convertUntil(UNTIL, deviceZone);
  // An endless series is written with a DURATION that Android cannot parse for an all-day event.
  else if (Platform.OS === 'android' && times.allDay) throw createRefusal('missing end');

  const names = Object.keys({ ...dayParts, ...impliedParts });
  if (names.every((name) => dayParts[name] === String(impliedParts[name]))) return nativeRule;
  for (const [name, value] of Object.entries(dayParts)) {
    const property = name === 'BYDAY' ? 'daysOfTheWeek' : PROPERTIES_BY_LIST_PART[name];
    if (Platform.OS === 'android' || !property) throw createRefusal(name);
    nativeRule[property] = value.split(',').map(name === 'BYDAY' ? parseWeekday : Number);
  }
  return nativeRule;
}
