import { DAY_MS } from '@daysheaf/config';
import { getMonthIndex, getMonthStartMs } from './monthIndexes.js';

const getWeekday = (dayMs) => new Date(dayMs).getUTCDay();

// Returns a day's position in its month (`monthCount` 1) or year (12), in units of `dayCount`
// days, counted both from the start (1, 2, …) and from the end (-1, -2, …).
function getPositions(dayMs, monthCount, dayCount) {
  const firstMonthIndex = Math.floor(getMonthIndex(dayMs) / monthCount) * monthCount;
  const unitMs = dayCount * DAY_MS;
  return [
    Math.floor((dayMs - getMonthStartMs(firstMonthIndex)) / unitMs) + 1,
    Math.floor((dayMs - getMonthStartMs(firstMonthIndex + monthCount)) / unitMs),
  ];
}

const includesEither = (values, [first, second]) =>
  values.includes(first) || values.includes(second);

function matchesWeekday({ FREQ, BYDAY, BYMONTH }, dayMs) {
  const positions = BYDAY[getWeekday(dayMs)];
  if (!positions) return false;
  if (positions.includes(0) || (FREQ !== 'MONTHLY' && FREQ !== 'YEARLY')) return true;
  return includesEither(positions, getPositions(dayMs, FREQ === 'YEARLY' && !BYMONTH ? 12 : 1, 7));
}

// A week belongs to the year of its fourth day.
function matchesWeekNumber({ BYWEEKNO, WKST }, dayMs) {
  const fourthDayMs = dayMs + (3 - ((getWeekday(dayMs) - WKST + 7) % 7)) * DAY_MS;
  return includesEither(BYWEEKNO, getPositions(fourthDayMs, 12, 7));
}

/**
 * @param {import('./parseRule.js').Rule} rule
 * @param {number} startMs The series' start in local milliseconds.
 * @returns {object} The parts that a rule which names no day takes from the start.
 */
export function getImpliedParts(
  { FREQ, BYDAY, BYMONTHDAY, BYYEARDAY, BYWEEKNO, BYMONTH },
  startMs,
) {
  if (BYDAY || BYMONTHDAY || BYYEARDAY) return {};
  const start = new Date(startMs);
  if (FREQ === 'WEEKLY' || BYWEEKNO) return { BYDAY: { [start.getUTCDay()]: [0] } };
  if (FREQ === 'MONTHLY') return { BYMONTHDAY: [start.getUTCDate()] };
  if (FREQ !== 'YEARLY') return {};
  return { BYMONTHDAY: [start.getUTCDate()], BYMONTH: BYMONTH ?? [start.getUTCMonth() + 1] };
}

/**
 * Creates the test of a rule's day-level parts. It ignores INTERVAL and BYSETPOS.
 * @param {import('./parseRule.js').Rule} statedRule
 * @param {number} startMs The series' start in local milliseconds.
 * @returns {(dayMs: number) => boolean} Takes a local midnight.
 */
export function createDayFilter(statedRule, startMs) {
  const rule = { ...statedRule, ...getImpliedParts(statedRule, startMs) };
  const { BYMONTH, BYMONTHDAY, BYYEARDAY, BYDAY, BYWEEKNO } = rule;
  return (dayMs) =>
    (!BYMONTH || BYMONTH.includes(new Date(dayMs).getUTCMonth() + 1)) &&
    (!BYDAY || matchesWeekday(rule, dayMs)) &&
    (!BYMONTHDAY || includesEither(BYMONTHDAY, getPositions(dayMs, 1, 1))) &&
    (!BYYEARDAY || includesEither(BYYEARDAY, getPositions(dayMs, 12, 1))) &&
    (!BYWEEKNO || matchesWeekNumber(rule, dayMs));
}
