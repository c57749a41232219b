import {
  formatEventTime,
  formatUtcTime,
  getLocalDate,
  getOrCompute,
  getZoneConverter,
} from '@daysheaf/core';
import { quoteText } from '../../importErrors.js';
import { parseCellDate } from './parseCellDate.js';

/**
 * @typedef {object} DateValue
 * @property {number} dateMs Midnight in local milliseconds.
 * @property {number | null} timeMs The time of day.
 * @property {number | null} offsetMs From UTC, if the cell states it.
 * @property {boolean} isYearInferred
 */

const ORDER_NAMES = { dayFirst: 'day', monthFirst: 'month' };

/** @type {(value: DateValue, timeZone: string) => number} `timeZone` applies without an offset. */
export function getValueInstantMs({ dateMs, timeMs, offsetMs }, timeZone) {
  const localMs = dateMs + (timeMs ?? 0);
  return offsetMs === null ? getZoneConverter({ timeZone }).toEpochMs(localMs) : localMs - offsetMs;
}

/** @type {(value: DateValue, timeZone: string) => string} A date, or a UTC instant. */
export const formatDueAt = (value, timeZone) =>
  value.timeMs === null
    ? formatEventTime(value.dateMs, true)
    : formatUtcTime(getValueInstantMs(value, timeZone));

/**
 * Creates the reader of one file's dates. A date such as 13/2 settles the order of day and month
 * for the file. Failing that, reading a date that depends on the order asks the user.
 * @param {import('./readTable.js').TableRow[]} rows
 * @param {string[]} fields Those that hold dates.
 * @param {import('../importTypes.js').ImportSource} source
 * @param {import('../importTypes.js').ImportContext} context
 * @returns {Promise<(text: string) => DateValue | null>}
 */
export async function createDateReader(rows, fields, { fileName }, context) {
  const todayMs = Date.parse(getLocalDate(context.nowMs, context.timeZone));
  const datesByText = new Map();
  const parseDate = (text) => getOrCompute(datesByText, text, () => parseCellDate(text, todayMs));
  const examples = {};
  for (const { values } of rows) {
    await context.pause();
    for (const field of fields) {
      const date = parseDate(values[field]);
      if (date?.monthFirstMs === null) examples.dayFirst ??= values[field];
      if (date?.dayFirstMs === null) examples.monthFirst ??= values[field];
    }
  }
  const [firstOrder = null, secondOrder] = Object.keys(examples);
  const order = secondOrder || !firstOrder ? context.dateOrder : firstOrder;
  if (secondOrder) {
    context.infer(
      fileName,
      `It mixes dates that start with the day (${quoteText(examples.dayFirst)}) and with the month (${quoteText(examples.monthFirst)}). Check the dates after importing.`,
    );
  }

  const notices = new Set();
  function reportOnce(notice, report) {
    if (!notices.has(notice)) report();
    notices.add(notice);
  }

  function reportOrder(text, { dayFirstMs, monthFirstMs }) {
    if (!order) {
      const dayFirstDate = formatEventTime(dayFirstMs, true);
      context.askDateOrder({
        text,
        dayFirstDate,
        monthFirstDate: formatEventTime(monthFirstMs, true),
      });
    } else if (firstOrder && !secondOrder) {
      context.infer(
        fileName,
        `Dates such as ${quoteText(text)} are read with the ${ORDER_NAMES[order]} first, as in ${quoteText(examples[order])}.`,
      );
    }
  }

  return (text) => {
    const date = parseDate(text);
    if (!date) return null;
    const { dayFirstMs, monthFirstMs, timeMs, offsetMs, yearDigitCount } = date;
    if (dayFirstMs !== null && monthFirstMs !== null && dayFirstMs !== monthFirstMs) {
      reportOnce('order', () => reportOrder(text, date));
    }
    const dateMs = (order === 'monthFirst' ? monthFirstMs : null) ?? dayFirstMs ?? monthFirstMs;
    if (yearDigitCount === 2) {
      const year = new Date(dateMs).getUTCFullYear();
      const explanation = `Its years have two digits: ${quoteText(text)} is read as ${year}.`;
      reportOnce('century', () => context.infer(fileName, explanation));
    }
    return { dateMs, timeMs, offsetMs, isYearInferred: yearDigitCount === 0 };
  };
}
