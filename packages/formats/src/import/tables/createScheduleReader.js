import {
  describeRepeat,
  findRepeatDate,
  formatEventTime,
  getLocalDate,
  joinDueAt,
  shiftDate,
  splitDueAt,
} from '@daysheaf/core';
import { quoteText } from '../../importErrors.js';
import { describeDueAt, formatDayAndMonth } from '../taskTimes.js';
import { formatDueAt } from './createDateReader.js';

/**
 * @typedef {object} Schedule
 * @property {string} dueAt
 * @property {object | null} repeat
 * @property {string | null} inference What the text left open, for the user.
 */

const MAX_PHRASE_LENGTH = 200;
const NUMERIC_DATE_PATTERN = /\b\d\d?(?:([/.-])\d\d?\1\d{2,4}|\/\d\d?)\b(?![/.-]\d)/g;
const YEARLESS_START_PATTERN =
  /(?<=\b(?:starting|from) (?:on )?)(?:\d\d?\w* [a-z]+|[a-z]+ \d\d?\w*)(?=$| at )/;
// Todoist's spellings that quick add does not have.
const REWRITES = [
  [/^ev(!?) /, 'every$1 '],
  [/^after (\d+ \w+)$/, 'every! $1'],
  [/^every \d\d?(?:, ?\d\d?)*(?= at |$)/, (days) => days.replace(/\d+/g, '$&th')],
  [/^\+(\d)/, 'in $1'],
  [/^yesterday\b/, '1 day before today'],
  [/^tod\b/, 'today'],
  [/^tom\b/, 'tomorrow'],
  [/^(\d{4}-\d\d-\d\d) ((?:every|[a-z]+ly\b).*)$/, '$2 starting $1'],
];

async function loadParser({ nowMs, timeZone, languageTag, pause }) {
  const { parseQuickAdd, prepareQuickAdd } = await import('@daysheaf/core/quickAdd');
  await prepareQuickAdd({ nowMs, timeZone, languageTag }, pause);
  return parseQuickAdd;
}

/**
 * Creates the reader of cells that hold a date or an English phrase such as "every monday".
 * @param {(text: string) => import('./createDateReader.js').DateValue | null} readDate
 * @param {import('../importTypes.js').ImportContext} context
 * @returns {(text: string, timeZone: string) => Promise<Schedule | null>} Null unless all of
 *   `text` is understood.
 */
export function createScheduleReader(readDate, context) {
  const { nowMs, languageTag, timeZone: deviceZone, pause } = context;
  const schedulesByKey = new Map();
  let parserPromise;

  // Quick add would take the order of day and month from the device instead of the file.
  function spellNumericDate(text) {
    const value = readDate(text);
    if (!value) return text;
    const date = formatEventTime(value.dateMs, true);
    return value.isYearInferred ? formatDayAndMonth(date).toLowerCase() : date;
  }

  // Quick add would take the next such date, but a repeat in an export has usually begun.
  function addStartYear(text) {
    const value = readDate(text);
    if (!value) return text;
    const date = formatEventTime(value.dateMs, true);
    const latestDate = shiftDate(getLocalDate(nowMs, deviceZone), { months: 3 });
    return date > latestDate ? shiftDate(date, { years: -1 }) : date;
  }

  async function parsePhrase(text, timeZone) {
    if (text.length > MAX_PHRASE_LENGTH) return null;
    parserPromise ??= loadParser(context);
    const parseQuickAdd = await parserPromise;
    const phrase = REWRITES.reduce(
      (result, rewrite) => result.replace(...rewrite),
      text
        .toLowerCase()
        .replace(NUMERIC_DATE_PATTERN, spellNumericDate)
        .replace(YEARLESS_START_PATTERN, addStartYear),
    );
    // Only after "due" does quick add accept a past date or a bare "15th".
    for (const candidate of [phrase, `due ${phrase}`]) {
      await pause();
      const result = parseQuickAdd(candidate, { nowMs, timeZone, languageTag });
      const isSchedule = result.parts.every(({ type }) => type === 'due' || type === 'repeat');
      if (result.dueAt && result.title === '' && isSchedule) return result;
    }
    return null;
  }

  async function readPhrase(text, timeZone) {
    const result = await parsePhrase(text, timeZone);
    if (!result) return null;
    const { repeat } = result;
    const today = getLocalDate(nowMs, timeZone);
    // The phrase names when the repeat began, not the occurrence that is open.
    const isPast = repeat && splitDueAt(result.dueAt, timeZone).date < today;
    const nextDate = isPast ? findRepeatDate(repeat, today) : null;
    const dueAt = nextDate
      ? joinDueAt({ date: nextDate, time: repeat.time }, timeZone)
      : result.dueAt;
    const dueText = describeDueAt(dueAt, timeZone);
    const inference = repeat
      ? `${quoteText(text)} is read as ${quoteText(describeRepeat(repeat))}, next due on ${dueText}.`
      : `${quoteText(text)} is read as ${dueText}, counting from today.`;
    return { dueAt, repeat, inference };
  }

  async function readSchedule(text, timeZone) {
    const value = readDate(text);
    if (!value) return readPhrase(text, timeZone);
    const dueAt = formatDueAt(value, timeZone);
    const inference = value.isYearInferred
      ? `${quoteText(text)} has no year and is read as ${describeDueAt(dueAt, timeZone)}.`
      : null;
    return { dueAt, repeat: null, inference };
  }

  return async (text, timeZone) => {
    const key = `${timeZone} ${text}`;
    if (!schedulesByKey.has(key)) schedulesByKey.set(key, await readSchedule(text, timeZone));
    return schedulesByKey.get(key);
  };
}
