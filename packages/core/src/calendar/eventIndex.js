import { DAY_MS } from '@daysheaf/config';
import { getEventBounds } from './eventBounds.js';
import { MAX_EVENT_TIME_MS, MIN_EVENT_TIME_MS, parseEventTime } from './eventTimes.js';

// An index has one row per event: its first and last date as YYYYMMDD numbers, the day of the
// month on which it always starts (or 0), and a bit mask of the months in which it then does.
const [FIRST_DATE, LAST_DATE, FIXED_DAY, MONTH_MASK] = [0, 1, 2, 3];
const ROW_LENGTH = 4;
const MAX_DATE_NUMBER = 9999_12_31;
const ZERO_CODE = '0'.charCodeAt(0);
const FIXED_DAY_RULE_PATTERN =
  /^FREQ=(YEARLY|MONTHLY)(?:;INTERVAL=(\d+))?(?:;BYMONTH=(\d+))?(?:;BYMONTHDAY=(\d+))?$/;

// The array after an edit nearly always begins with the same event as the one before it.
const indexByFirstEvent = new WeakMap();

const readDigitPair = (text, index) =>
  (text.charCodeAt(index) - ZERO_CODE) * 10 + text.charCodeAt(index + 1) - ZERO_CODE;

/** Returns the date of a stored time as a YYYYMMDD number. */
export function readDateNumber(time) {
  const year = readDigitPair(time, 0) * 100 + readDigitPair(time, 2);
  return year * 1e4 + readDigitPair(time, 5) * 100 + readDigitPair(time, 8);
}

/** Returns the UTC date of an instant as a YYYYMMDD number, within the stored format's years. */
export function getDateNumber(timeMs) {
  const date = new Date(Math.min(Math.max(timeMs, MIN_EVENT_TIME_MS), MAX_EVENT_TIME_MS));
  return date.getUTCFullYear() * 1e4 + (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
}

// Most endless series are birthdays and monthly dates, which need no compiling to be rejected.
// Returns 0 for any other series.
function getFixedDayMonthMask({ start, end, recurrence: { rules }, extraDates, overrides }) {
  const isPlain = rules.length === 1 && extraDates.length + overrides.length === 0;
  const match = isPlain && FIXED_DAY_RULE_PATTERN.exec(rules[0]);
  if (!match || start.endsWith('Z') || end.endsWith('Z')) return 0;
  const { 1: frequency, 2: interval, 3: ruleMonth, 4: ruleDay } = match;
  const month = readDigitPair(start, 5);
  if (ruleMonth && Number(ruleMonth) !== month) return 0;
  if (ruleDay && Number(ruleDay) !== readDigitPair(start, 8)) return 0;
  if (parseEventTime(end) - parseEventTime(start) > DAY_MS) return 0;
  if (frequency === 'YEARLY') return ruleDay && !ruleMonth ? 0 : 1 << (month - 1);

  const monthStep = 12 % interval === 0 ? Number(interval) : 1;
  let mask = 0;
  for (let index = (month - 1) % monthStep; index < 12; index += monthStep) mask |= 1 << index;
  return mask;
}

function writeSeriesRow(event, rows, offset) {
  rows[offset + MONTH_MASK] = getFixedDayMonthMask(event);
  if (rows[offset + MONTH_MASK]) {
    rows[offset + FIRST_DATE] = readDateNumber(event.start);
    rows[offset + LAST_DATE] = MAX_DATE_NUMBER;
    rows[offset + FIXED_DAY] = rows[offset + FIRST_DATE] % 100;
  } else {
    const { minMs, maxMs } = getEventBounds(event);
    rows[offset + FIRST_DATE] = getDateNumber(minMs);
    rows[offset + LAST_DATE] = getDateNumber(maxMs);
  }
}

function writeRows(events, rows, fromIndex, toIndex) {
  for (let index = fromIndex; index < toIndex; index += 1) {
    const event = events[index];
    const offset = index * ROW_LENGTH;
    if (event.recurrence) {
      writeSeriesRow(event, rows, offset);
    } else {
      rows[offset + FIRST_DATE] = readDateNumber(event.start);
      rows[offset + LAST_DATE] = Math.max(rows[offset + FIRST_DATE], readDateNumber(event.end));
    }
  }
}

// Copies the rows of the events that begin and end both `events` and the array indexed before.
function getRows(events) {
  const previous = indexByFirstEvent.get(events[0]) ?? { events: [], rows: new Int32Array() };
  if (previous.events === events) return previous.rows;
  const lengthChange = events.length - previous.events.length;
  const differenceIndex = events.findIndex((event, index) => event !== previous.events[index]);
  const fromIndex = differenceIndex === -1 ? events.length : differenceIndex;
  const toIndex =
    events.findLastIndex((event, index) => event !== previous.events[index - lengthChange]) + 1;

  const rows = new Int32Array(events.length * ROW_LENGTH);
  rows.set(previous.rows.subarray(0, fromIndex * ROW_LENGTH));
  rows.set(previous.rows.subarray((toIndex - lengthChange) * ROW_LENGTH), toIndex * ROW_LENGTH);
  writeRows(events, rows, fromIndex, toIndex);
  indexByFirstEvent.set(events[0], { events, rows });
  return rows;
}

/**
 * Lists the events that can occur between two dates, from an index of the array.
 * @param {object[]} events Must not be mutated afterwards.
 * @param {object} query
 * @param {number} query.firstDate A YYYYMMDD number.
 * @param {number} query.lastDate
 * @param {Int32Array} query.monthMasksByDay For each day of the month, a bit mask of the months in
 *   which it lies between the two dates.
 * @returns {object[]}
 */
export function queryEventIndex(events, { firstDate, lastDate, monthMasksByDay }) {
  if (events.length === 0) return [];
  const rows = getRows(events);
  const matches = [];
  for (let offset = 0; offset < rows.length; offset += ROW_LENGTH) {
    if (rows[offset + LAST_DATE] < firstDate || rows[offset + FIRST_DATE] > lastDate) continue;
    const day = rows[offset + FIXED_DAY];
    if (day === 0 || rows[offset + MONTH_MASK] & monthMasksByDay[day]) {
      matches.push(events[offset / ROW_LENGTH]);
    }
  }
  return matches;
}
