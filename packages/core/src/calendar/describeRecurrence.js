import { DateTime, Info } from 'luxon';
import { compileSeries } from './compileSeries.js';
import { splitRule, WEEKDAY_CODES } from './rules/ruleParts.js';
import { getZoneConverter } from './zoneConverters.js';

const LOCALE = { locale: 'en-GB' };
const CUSTOM_SCHEDULE = 'On a custom schedule';
const UNIT_NAMES = {
  SECONDLY: 'second',
  MINUTELY: 'minute',
  HOURLY: 'hour',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};
const POSITION_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];

const createDateTime = (localMs) => DateTime.fromMillis(localMs, { zone: 'utc', ...LOCALE });
const isWorkingWeek = (byDay) => byDay?.split(',').sort().join() === 'FR,MO,TH,TU,WE';

function describeList(commaSeparatedValues, describeValue, conjunction = 'and') {
  const words = commaSeparatedValues.split(',').map(describeValue);
  const lastWord = words.pop();
  return words.length > 0 ? `${words.join(', ')} ${conjunction} ${lastWord}` : lastWord;
}

function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

function describePosition(value) {
  const position = Number(value);
  if (position === -1) return 'last';
  const word = POSITION_WORDS[Math.abs(position) - 1] ?? formatOrdinal(Math.abs(position));
  return position < 0 ? `${word} to last` : word;
}

function describeWeekday(value) {
  const mondayBasedIndex = (WEEKDAY_CODES.indexOf(value.slice(-2)) + 6) % 7;
  const name = Info.weekdays('long', LOCALE)[mondayBasedIndex];
  return value.length > 2 ? `the ${describePosition(value.slice(0, -2))} ${name}` : name;
}

function describeMonthDay(value) {
  return value < 0 ? `${describePosition(value)} day` : formatOrdinal(Number(value));
}

function describeDays({ FREQ, BYDAY, BYMONTHDAY, BYSETPOS }, start) {
  if (BYSETPOS) {
    const days = isWorkingWeek(BYDAY) ? 'weekday' : describeList(BYDAY, describeWeekday, 'or');
    return `the ${describeList(BYSETPOS, describePosition)} ${days}`;
  }
  if (BYDAY) return isWorkingWeek(BYDAY) ? 'weekdays' : describeList(BYDAY, describeWeekday);
  if (BYMONTHDAY || FREQ === 'MONTHLY' || FREQ === 'YEARLY') {
    return `the ${describeList(BYMONTHDAY ?? String(start.day), describeMonthDay)}`;
  }
  return FREQ === 'WEEKLY' ? start.weekdayLong : null;
}

function describePattern(parts, start) {
  const { FREQ, INTERVAL = 1, BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS, ...otherParts } = parts;
  const unit = UNIT_NAMES[FREQ];
  const hasUnusualDays = BYDAY ? BYMONTHDAY : BYSETPOS;
  if (!unit || hasUnusualDays || Object.keys(otherParts).length > 0) return CUSTOM_SCHEDULE;

  const period = INTERVAL > 1 ? `Every ${Number(INTERVAL)} ${unit}s` : `Every ${unit}`;
  const days = describeDays(parts, start);
  const pattern = days ? `${period} on ${days}` : period;
  if (BYMONTH) {
    const months = describeList(BYMONTH, (month) => Info.months('long', LOCALE)[month - 1]);
    return `${pattern} ${days?.startsWith('the ') ? 'of' : 'in'} ${months}`;
  }
  if (FREQ === 'YEARLY' && !BYDAY) {
    return BYMONTHDAY ? CUSTOM_SCHEDULE : `${period} on ${start.toFormat('d MMMM')}`;
  }
  return days === 'weekdays' && Number(INTERVAL) === 1 ? 'Every weekday' : pattern;
}

/**
 * Describes in English how an event repeats, in the event's own zone.
 * @param {object} event
 * @returns {string | null} For example `Every 2 weeks on Monday`; null when it does not repeat.
 */
export function describeRecurrence(event) {
  if (!event.recurrence) return null;
  const { rules } = event.recurrence;
  if (rules.length === 0) {
    return event.extraDates.length > 0 || event.overrides.length > 1 ? 'On selected dates' : null;
  }
  if (rules.length > 1) return CUSTOM_SCHEDULE;

  let series;
  try {
    series = compileSeries(event, getZoneConverter({ timeZone: 'UTC' }));
  } catch {
    return CUSTOM_SCHEDULE;
  }
  const { UNTIL, COUNT, WKST, ...parts } = splitRule(rules[0]);
  const pattern = describePattern(parts, createDateTime(series.segments[0].localStartMs));
  if (UNTIL) {
    return `${pattern}, until ${createDateTime(series.rules[0].untilMs).toFormat('d MMMM y')}`;
  }
  if (COUNT) return `${pattern}, ${COUNT > 1 ? `${Number(COUNT)} times` : 'once'}`;
  return pattern;
}
