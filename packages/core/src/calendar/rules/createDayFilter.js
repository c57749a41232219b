import { DAY_MS } from '@daysheaf/config';
import { getMonth, getMonthStartMs } from './monthIndexes.js';
import { EPOCH_WEEKDAY } from './ruleParts.js';

const WEEK_MS = 7 * DAY_MS;

const getWeekday = (dayMs) => (((dayMs / DAY_MS) % 7) + EPOCH_WEEKDAY + 7) % 7;

function getYear(dayMs) {
  const firstMonthIndex = Math.floor(getMonth(dayMs).monthIndex / 12) * 12;
  return {
    startMs: getMonthStartMs(firstMonthIndex),
    endMs: getMonthStartMs(firstMonthIndex + 12),
  };
}

// Tests a day's position in a month or year, in units of `unitMs`, counted both from the start
// (1, 2, …) and from the end (-1, -2, …).
const hasPosition = (positions, dayMs, { startMs, endMs }, unitMs) =>
  positions.includes(Math.floor((dayMs - startMs) / unitMs) + 1) ||
  positions.includes(Math.floor((dayMs - endMs) / unitMs));

function matchesWeekday({ FREQ, BYDAY, BYMONTH }, dayMs) {
  const positions = BYDAY[getWeekday(dayMs)];
  if (!positions) return false;
  if (positions.includes(0) || (FREQ !== 'MONTHLY' && FREQ !== 'YEARLY')) return true;
  const period = FREQ === 'YEARLY' && !BYMONTH ? getYear(dayMs) : getMonth(dayMs);
  return hasPosition(positions, dayMs, period, WEEK_MS);
}

function matchesMonthDay({ BYMONTHDAY, clampsMonthDay }, dayMs) {
  const month = getMonth(dayMs);
  const isClamped =
    clampsMonthDay &&
    dayMs + DAY_MS === month.endMs &&
    month.startMs + BYMONTHDAY.at(-1) * DAY_MS > month.endMs;
  return isClamped || hasPosition(BYMONTHDAY, dayMs, month, DAY_MS);
}

// A week belongs to the year of its fourth day.
function matchesWeekNumber({ BYWEEKNO, WKST }, dayMs) {
  const fourthDayMs = dayMs + (3 - ((getWeekday(dayMs) - WKST + 7) % 7)) * DAY_MS;
  return hasPosition(BYWEEKNO, fourthDayMs, getYear(fourthDayMs), WEEK_MS);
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
    (!BYMONTH || BYMONTH.includes((getMonth(dayMs).monthIndex % 12) + 1)) &&
    (!BYDAY || matchesWeekday(rule, dayMs)) &&
    (!BYMONTHDAY || matchesMonthDay(rule, dayMs)) &&
    (!BYYEARDAY || hasPosition(BYYEARDAY, dayMs, getYear(dayMs), DAY_MS)) &&
    (!BYWEEKNO || matchesWeekNumber(rule, dayMs));
}
