import { getImpliedParts, WEEKDAY_CODES } from '@daysheaf/core';

const DAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const POSITIONS_BY_INDEX = { first: 1, second: 2, third: 3, fourth: 4, last: -1 };
const MIN_MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTH_END_DAYS = [28, 29, 30, 31];

const formatWeekday = (dayName) => WEEKDAY_CODES[DAY_NAMES.indexOf(dayName.toLowerCase())];

// In a month without that day, Outlook takes the last day, where BYMONTHDAY alone skips the month.
function formatMonthDay(dayOfMonth, month) {
  if (dayOfMonth <= (MIN_MONTH_LENGTHS[month - 1] ?? 28)) return { BYMONTHDAY: dayOfMonth };
  if (month || dayOfMonth === 31) return { BYMONTHDAY: -1 };
  return { BYMONTHDAY: MONTH_END_DAYS.filter((day) => day <= dayOfMonth).join(), BYSETPOS: -1 };
}

function formatDayParts(pattern, month) {
  const { type, interval, dayOfMonth, daysOfWeek, firstDayOfWeek, index } = pattern;
  if (type === 'daily') return {};
  if (type.startsWith('absolute')) return formatMonthDay(dayOfMonth, month);
  const BYDAY = daysOfWeek.map(formatWeekday).join();
  if (type === 'weekly') {
    const WKST = formatWeekday(firstDayOfWeek ?? 'sunday');
    return interval > 1 && WKST !== 'MO' ? { BYDAY, WKST } : { BYDAY };
  }
  const position = POSITIONS_BY_INDEX[index ?? 'first'];
  return daysOfWeek.length > 1 ? { BYDAY, BYSETPOS: position } : { BYDAY: position + BYDAY };
}

/** Converts a recurrencePattern to the parts of an RRULE. */
export function convertPatternToParts(pattern) {
  const FREQ = /daily|weekly|monthly|yearly/i.exec(pattern.type)[0].toUpperCase();
  const month = FREQ === 'YEARLY' ? pattern.month : undefined;
  return {
    FREQ,
    ...(pattern.interval > 1 && { INTERVAL: pattern.interval }),
    ...(month && { BYMONTH: month }),
    ...formatDayParts(pattern, month),
  };
}

function findDayOfMonth({ BYMONTHDAY: days, BYSETPOS, BYMONTH: [month] = [] }) {
  const lastDay = month === 2 ? 29 : (MIN_MONTH_LENGTHS[month - 1] ?? 31);
  if (days.length === 1 && !BYSETPOS) return days[0] === -1 ? lastDay : days[0];
  const isClamped = BYSETPOS?.join() === '-1' && MONTH_END_DAYS.join().startsWith(days.join());
  return isClamped && days[0] === 28 ? days.at(-1) : null;
}

function findMonthDayPattern(period, { BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS }) {
  if (!BYDAY) {
    const dayOfMonth = findDayOfMonth({ BYMONTH, BYMONTHDAY, BYSETPOS });
    return dayOfMonth > 0 ? { type: `absolute${period}`, dayOfMonth } : null;
  }
  // The position comes either from BYSETPOS or from the only weekday, as in `2TU`.
  const dayPositions = Object.values(BYDAY).flat();
  const positions = BYSETPOS ? [...BYSETPOS, ...dayPositions.filter(Boolean)] : dayPositions;
  const index = Object.keys(POSITIONS_BY_INDEX).find(
    (name) => POSITIONS_BY_INDEX[name] === positions[0],
  );
  const isSupported = index && positions.length === 1 && !BYMONTHDAY;
  return isSupported ? { type: `relative${period}`, index } : null;
}

function findDayPattern(rule) {
  const { FREQ, INTERVAL, WKST, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS } = rule;
  if (FREQ === 'MONTHLY') return BYMONTH ? null : findMonthDayPattern('Monthly', rule);
  if (FREQ === 'YEARLY') {
    const pattern = BYMONTH?.length === 1 ? findMonthDayPattern('Yearly', rule) : null;
    return pattern && { ...pattern, month: BYMONTH[0] };
  }
  if (!['DAILY', 'WEEKLY'].includes(FREQ) || BYMONTH || BYMONTHDAY || BYSETPOS) return null;
  if (!BYDAY) return { type: 'daily' };
  const isWeekly = FREQ === 'WEEKLY' || INTERVAL === 1;
  return isWeekly ? { type: 'weekly', firstDayOfWeek: DAY_NAMES[WKST] } : null;
}

/**
 * Finds the recurrencePattern that has a rule's days.
 * @param {object} parsedRule The result of `parseRule`.
 * @param {number} startMs The local start, which gives the days that the rule does not name.
 * @returns {object | null}
 */
export function findPattern(parsedRule, startMs) {
  const rule = { ...parsedRule, ...getImpliedParts(parsedRule, startMs) };
  if (rule.BYWEEKNO || rule.BYYEARDAY || rule.BYHOUR || rule.BYMINUTE || rule.BYSECOND) return null;
  const pattern = findDayPattern(rule);
  const daysOfWeek = rule.BYDAY && Object.keys(rule.BYDAY).map((weekday) => DAY_NAMES[weekday]);
  return pattern && { ...pattern, interval: rule.INTERVAL, daysOfWeek };
}
