import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { formatRecurrenceId, joinRule, MAX_PERIOD_MS, parseRule, splitRule } from '@daysheaf/core';
import { ItemError, quoteText } from '../importErrors.js';
import { convertToDate, parseTimeValue, UTC_ZONE } from './timeValues.js';

const REDUNDANT_PART_PATTERN = /^($|X-|RSCALE=GREGORIAN$|SKIP=OMIT$|\w+=$)/;
const TIME_PART_PATTERN = /^BY(HOUR|MINUTE|SECOND)=/;

function normaliseUntil(text, allDay) {
  const until = parseTimeValue(text);
  const { localMs, isDate, zone } = until;
  if (zone !== UTC_ZONE) return formatRecurrenceId(localMs, isDate || allDay);
  if (!allDay) return `${formatRecurrenceId(localMs, false)}Z`;
  // A time such as 04:59:59Z is the end of the last local day rather than its start.
  const isEndOfDay = new Date(localMs + MINUTE_MS).getUTCMinutes() % 15 === 0;
  const dayStart = isEndOfDay ? { zone, localMs: localMs + MINUTE_MS - DAY_MS } : until;
  return formatRecurrenceId(convertToDate(dayStart), true);
}

/**
 * Validates an RRULE value and converts it to the stored form.
 * @param {string} text
 * @param {boolean} allDay Whether the series starts on a date without a time.
 * @returns {string}
 * @throws {ItemError}
 */
export function normaliseRule(text, allDay) {
  const partTexts = text
    .toUpperCase()
    .replace(/[\s\\]/g, '')
    .split(';')
    .filter((part) => !REDUNDANT_PART_PATTERN.test(part))
    .filter((part) => !(allDay && TIME_PART_PATTERN.test(part)));
  const parts = splitRule(partTexts.join(';'));
  if (parts.UNTIL) parts.UNTIL = normaliseUntil(parts.UNTIL, allDay);
  const rule = joinRule(parts);
  try {
    parseRule(rule);
  } catch {
    throw new ItemError(`The repeat rule ${quoteText(text)} is not valid or not supported.`);
  }
  if (allDay && MAX_PERIOD_MS[parts.FREQ] < DAY_MS) {
    throw new ItemError('It lasts all day but repeats by the hour, minute or second.');
  }
  return rule;
}
