import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import { ServiceError } from '../../ServiceError.js';
import { floorToDay, MAX_EVENT_TIME_MS } from '../eventTimes.js';
import { compileRule } from '../rules/compileRule.js';
import { createDayFilter } from '../rules/createDayFilter.js';
import { getFieldValue, TIME_FIELDS } from '../rules/createRuleScanner.js';
import { parseRule } from '../rules/parseRule.js';
import { joinRule, splitRule, WEEKDAY_CODES } from '../rules/ruleParts.js';
import { repeatsWithinDay } from './divideRule.js';
import { formatUntil } from './wallClock.js';

// The day after the second Tuesday is at most a week from the second Wednesday.
const NEARBY_DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((dayCount) => [dayCount, -dayCount]);
const listDayOffsets = (sign) => Array.from({ length: 4 * 366 }, (_, index) => sign * index);

const wrap = (value, valueCount) => ((value % valueCount) + valueCount) % valueCount;
const mapList = (list, mapItem) => list.split(',').map(mapItem).join();
const createFilter = (rule, startMs) => createDayFilter(parseRule(rule), startMs);
const matchesDay = (parts, dayMs) => createFilter(joinRule(parts), dayMs)(dayMs);
const followsMonths = (rule) => /FREQ=(MONTHLY|YEARLY)/.test(rule);

function findMatch(isMatch, localMs, dayOffsets) {
  const dayOffset = dayOffsets.find((offset) => isMatch(floorToDay(localMs) + offset * DAY_MS));
  return dayOffset === undefined ? null : localMs + dayOffset * DAY_MS;
}

/**
 * @param {number} localMs
 * @returns {string} The BYDAY value of the day within its month: `2TU`, or `-1TU` for a fifth.
 */
export function formatMonthWeekday(localMs) {
  const date = new Date(localMs);
  const position = Math.ceil(date.getUTCDate() / 7);
  return `${position > 4 ? -1 : position}${WEEKDAY_CODES[date.getUTCDay()]}`;
}

// Returns the parts that select `newDayMs` where `parts` selected `oldDayMs`.
function moveDayParts(parts, oldDayMs, newDayMs) {
  const dayCount = (newDayMs - oldDayMs) / DAY_MS;
  const [oldDate, newDate] = [new Date(oldDayMs), new Date(newDayMs)];
  const moveItemByPart = {
    BYDAY: (item) =>
      item.slice(0, -2) + WEEKDAY_CODES[wrap(WEEKDAY_CODES.indexOf(item.slice(-2)) + dayCount, 7)],
    BYMONTHDAY: (day) =>
      day < 0 ? wrap(Number(day) + dayCount, 31) - 31 : wrap(day - 1 + dayCount, 31) + 1,
    BYYEARDAY: (day) => wrap(day - 1 + dayCount, 366) + 1,
    BYMONTH: (month) => wrap(month - 1 + newDate.getUTCMonth() - oldDate.getUTCMonth(), 12) + 1,
  };
  const moved = { ...parts };
  for (const [name, moveItem] of Object.entries(moveItemByPart)) {
    if (parts[name]) moved[name] = mapList(parts[name], moveItem);
  }
  // The days of a week stay in one period only when the week's boundary moves with them.
  if (parts.FREQ === 'WEEKLY' && parts.INTERVAL > 1 && parts.BYDAY?.includes(',')) {
    moved.WKST = moveItemByPart.BYDAY(parts.WKST ?? 'MO');
  }

  const { BYDAY, BYMONTHDAY, BYYEARDAY, BYWEEKNO, BYSETPOS, ...otherParts } = moved;
  const hasSeveralDays = (BYSETPOS ?? `${BYDAY}${BYMONTHDAY}${BYYEARDAY}`).includes(',');
  if (hasSeveralDays || !followsMonths(joinRule(moved))) return moved;
  // The day filter ignores BYSETPOS, which for one weekday equals a position in BYDAY.
  const selectsNewDay = BYSETPOS
    ? BYDAY?.length === 2 && matchesDay({ ...otherParts, BYDAY: BYSETPOS + BYDAY }, newDayMs)
    : matchesDay(moved, newDayMs);
  if (selectsNewDay) return moved;
  if (parts.FREQ === 'YEARLY') otherParts.BYMONTH ??= newDate.getUTCMonth() + 1;
  return BYDAY
    ? { ...otherParts, BYDAY: formatMonthWeekday(newDayMs) }
    : { ...otherParts, BYMONTHDAY: newDate.getUTCDate() };
}

function moveTimeParts(parts, oldStart, newStart) {
  if (newStart.allDay && repeatsWithinDay(parts)) {
    throw new ServiceError('unsupportedRule', 'An all-day series cannot repeat within a day.');
  }
  const moved = { ...parts };
  for (const field of TIME_FIELDS.filter(({ partName }) => parts[partName])) {
    const shift = getFieldValue(newStart.localMs, field) - getFieldValue(oldStart.localMs, field);
    const moveValue = (value) => wrap(Number(value) + shift, field.valueCount);
    if (newStart.allDay) delete moved[field.partName];
    else moved[field.partName] = mapList(parts[field.partName], moveValue);
  }
  return moved;
}

/**
 * Corrects a shifted start of a monthly or yearly series, whose occurrences do not all move by the
 * same number of days.
 * @param {number} localMs
 * @param {string | null} rule The moved rule.
 * @param {number} startMs A start of the moved series.
 * @returns {number} The nearest start of the rule, or `localMs` when there is none within a week.
 */
export function snapToRule(localMs, rule, startMs) {
  if (!followsMonths(rule)) return localMs;
  return findMatch(createFilter(rule, startMs), localMs, NEARBY_DAY_OFFSETS) ?? localMs;
}

/**
 * @param {number} localMs
 * @param {string} rule
 * @param {number} startMs The start from which the rule takes the days that it does not name.
 * @returns {number} The same time on the first day from `localMs` that the rule selects.
 */
export function advanceToRule(localMs, rule, startMs) {
  return findMatch(createFilter(rule, startMs), localMs, listDayOffsets(1)) ?? localMs;
}

/**
 * Moves a rule's days, times and UNTIL with its series.
 * @param {string} rule
 * @param {object} move
 * @param {import('./wallClock.js').WallTime} move.oldStart The series' start.
 * @param {import('./wallClock.js').WallTime} move.newStart The same, shifted like the anchor.
 * @param {number} move.anchorMs The original local start of the occurrence that the user moved.
 * @returns {{rule: string, startMs: number, moveRuleStart: (localMs: number) => number | null}}
 *   `moveRuleStart` maps a start of the old rule to one of the new rule, and other times to null.
 */
export function moveRule(rule, { oldStart, newStart, anchorMs }) {
  const shiftMs = newStart.localMs - oldStart.localMs;
  const isOldDay = createFilter(rule, oldStart.localMs);
  const regularMs = oldStart.localMs + floorToDay(anchorMs) - floorToDay(oldStart.localMs);
  const oldAnchorMs = advanceToRule(regularMs, rule, oldStart.localMs);
  const [oldDayMs, newDayMs] = [oldAnchorMs, oldAnchorMs + shiftMs].map(floorToDay);
  let parts = moveTimeParts(splitRule(rule), oldStart, newStart);
  if (oldDayMs !== newDayMs) parts = moveDayParts(parts, oldDayMs, newDayMs);
  const pattern = joinRule(parts);
  const moveStart = (localMs) => snapToRule(localMs + shiftMs, pattern, newDayMs);

  if (parts.UNTIL) {
    const { untilMs } = compileRule(rule, oldStart.localMs, oldStart.converter);
    let lastMs = oldStart.localMs + floorToDay(untilMs - oldStart.localMs);
    if (followsMonths(rule)) lastMs = findMatch(isOldDay, lastMs, listDayOffsets(-1)) ?? lastMs;
    const newUntilMs = repeatsWithinDay(parts)
      ? untilMs + shiftMs
      : floorToDay(moveStart(lastMs)) + DAY_MS - SECOND_MS;
    parts.UNTIL = formatUntil(Math.min(newUntilMs, MAX_EVENT_TIME_MS - DAY_MS), newStart);
  }
  const moveRuleStart = (localMs) => (isOldDay(floorToDay(localMs)) ? moveStart(localMs) : null);
  const firstMs = moveRuleStart(oldStart.localMs);
  const startMs = firstMs === null ? newStart.localMs : advanceToRule(firstMs, pattern, newDayMs);
  return { rule: joinRule(parts), startMs, moveRuleStart };
}
