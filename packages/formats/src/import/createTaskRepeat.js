import { DAY_MS } from '@daysheaf/config';
import {
  createRepeat,
  findRepeatDate,
  getLocalDate,
  isValidRule,
  joinDueAt,
  joinRule,
  MAX_PERIOD_MS,
  splitDueAt,
  splitRule,
} from '@daysheaf/core';
import { normaliseRule } from '../icalendar/normaliseRule.js';
import { readOptional } from '../importErrors.js';

// A task has one time of day, which is that of its due date.
const SEVERAL_TIMES_PATTERN = /BY(HOUR|MINUTE|SECOND)=\d+,/i;

function convertUntil(until, time, timeZone) {
  const match = time && /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/.exec(until);
  if (!match) return null;
  const [year, month, ...rest] = match.slice(1).map(Number);
  return getLocalDate(Date.UTC(year, month - 1, ...rest), timeZone).replaceAll('-', '');
}

function convertRule(text, time, timeZone) {
  if (SEVERAL_TIMES_PATTERN.test(text)) return null;
  const ruleText = text.trim().replace(/^RRULE:/i, '');
  const parts = splitRule(normaliseRule(ruleText, true));
  const until = convertUntil(splitRule(ruleText.toUpperCase()).UNTIL, time, timeZone);
  const rule = joinRule(until ? { ...parts, UNTIL: until } : parts);
  return MAX_PERIOD_MS[parts.FREQ] >= DAY_MS && isValidRule(rule) ? rule : null;
}

/**
 * Converts an RRULE to the fields of a repeating task.
 * @param {object} options
 * @param {string} options.rule With or without the `RRULE:` prefix.
 * @param {string | null} [options.dueAt] The open occurrence. Without it, the task is due on the
 *   rule's first date from today, which the reader should list as inferred.
 * @param {string | null} [options.time] `HH:mm`, for a rule without `dueAt`.
 * @param {string} options.timeZone
 * @param {number} options.nowMs
 * @param {boolean} [options.isAfterCompletion]
 * @returns {{dueAt: string, repeat: object} | null} Null if the rule is invalid, repeats within a
 *   day, or has ended and there is no `dueAt`.
 */
export function createTaskRepeat({
  rule: text,
  dueAt = null,
  time: statedTime = null,
  timeZone,
  nowMs,
  isAfterCompletion = false,
}) {
  if (dueAt !== null && Number.isNaN(Date.parse(dueAt))) return null;
  const { date, time } = dueAt ? splitDueAt(dueAt, timeZone) : { date: null, time: statedTime };
  const rule = readOptional(() => convertRule(text, time, timeZone));
  if (!rule) return null;
  const today = getLocalDate(nowMs, timeZone);
  // The interval counts from the first date, or "every other Monday" could start a week late.
  const { INTERVAL: _interval, ...unspacedParts } = splitRule(rule);
  const startDate =
    date ?? findRepeatDate({ rule: joinRule(unspacedParts), startDate: today }, today);
  if (!startDate) return null;
  return {
    dueAt: dueAt ?? joinDueAt({ date: startDate, time }, timeZone),
    repeat: createRepeat({ rule, startDate, time, timeZone, isAfterCompletion }),
  };
}
