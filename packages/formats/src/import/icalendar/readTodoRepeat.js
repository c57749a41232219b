import {
  compileRule,
  floorToDay,
  formatEventTime,
  getZoneConverter,
  joinRule,
  MAX_EVENT_TIME_MS,
  splitDueAt,
  splitRule,
} from '@daysheaf/core';
import { normaliseRule } from '../../icalendar/normaliseRule.js';
import { listProperties } from '../../icalendar/properties.js';
import { readSpans } from '../../icalendar/readEntry.js';
import { convertToDate, convertToZone } from '../../icalendar/timeValues.js';
import { readOptional } from '../../importErrors.js';
import { mapInSteps } from '../../steps.js';
import { createTaskRepeat } from '../createTaskRepeat.js';
import { describeDueAt } from '../taskTimes.js';
import { formatDueAt } from './todoTimes.js';

// Tasks.org's mark of a rule that counts from the day of completion.
const COMPLETION_PATTERN = /;?FROM=COMPLETION/i;
const SCAN_STEP_COUNT = 500_000;

// A task occurs at most once a day, so its occurrences are compared by day.
const getDayMs = (time, anchor) =>
  anchor.isDate ? convertToDate(time) : floorToDay(convertToZone(time, anchor.zone));

// Returns the first occurrence that is not on a closed day, with the rule that remains from there.
function findOpenOccurrence(ruleText, anchor, closedDays) {
  const rule = readOptional(() => normaliseRule(ruleText, anchor.isDate));
  if (!rule || !closedDays.has(floorToDay(anchor.localMs))) {
    return { localMs: anchor.localMs, rule: ruleText };
  }
  const starts = [];
  // One more occurrence than there are closed days includes an open one.
  const { COUNT, ...parts } = splitRule(rule);
  const scanCount = Math.min(COUNT ?? Infinity, closedDays.size + 1);
  const scanRule = joinRule({ ...parts, COUNT: scanCount });
  const { visitStarts } = compileRule(scanRule, anchor.localMs, getZoneConverter(anchor.zone));
  const budget = { stepCount: SCAN_STEP_COUNT };
  const visit = (localMs) => starts.push(localMs);
  const isComplete = visitStarts(anchor.localMs, MAX_EVENT_TIME_MS, budget, visit);
  const index = starts.findIndex((localMs) => !closedDays.has(floorToDay(localMs)));
  if (index < 0) return isComplete ? null : { localMs: anchor.localMs, rule };
  const remainingRule = COUNT ? joinRule({ ...parts, COUNT: COUNT - index }) : rule;
  return { localMs: starts[index], rule: remainingRule };
}

// A rule names days in the to-do's own zone, so that zone is kept where the user's day differs.
function chooseRuleZone(due, dueAt, timeZone) {
  const ownZone = due?.zone.timeZone;
  if (!ownZone || ownZone === 'UTC') return timeZone;
  const isSameDay = splitDueAt(dueAt, timeZone).date === formatEventTime(due.localMs, true);
  return isSameDay ? timeZone : ownZone;
}

/**
 * Reads the repeat of a VTODO that has an RRULE.
 * @param {object} todo As for `readTodoSchedule`, with its `start` and `due` if it has them.
 * @param {import('../importTypes.js').ImportContext} context
 * @param {import('./readTodoSchedule.js').TodoRemarks} remarks
 * @returns {import('../../steps.js').Steps<{dueAt: ?string, repeat?: object} | null>} Null when every
 *   occurrence is excluded or replaced.
 * @throws {import('../../importErrors.js').ItemError}
 */
export function* readTodoRepeat(todo, { timeZone, nowMs }, { lines, omit, infer }) {
  const { component, resolveZone, start, due } = todo;
  const [statedRule, ...otherRules] = listProperties(component, 'RRULE').map(({ value }) => value);
  const exclusions = yield* readSpans(component, 'EXDATE', resolveZone);
  const extraSpans = yield* readSpans(component, 'RDATE', resolveZone);
  const anchor = start ?? due;
  const closedStarts = anchor && !todo.done ? todo.replacedStarts : [];
  const closedTimes = closedStarts.concat(anchor ? exclusions.map((span) => span.start) : []);
  const closedDays = new Set(yield* mapInSteps(closedTimes, (time) => getDayMs(time, anchor)));

  const ruleText = statedRule.replace(COMPLETION_PATTERN, '');
  const open = anchor ? findOpenOccurrence(ruleText, anchor, closedDays) : { rule: ruleText };
  if (!open) return null;
  const openDue = due && { ...due, localMs: due.localMs + open.localMs - anchor.localMs };
  const dueAt = openDue ? formatDueAt(openDue, timeZone) : null;
  const schedule = createTaskRepeat({
    rule: open.rule,
    dueAt,
    timeZone: chooseRuleZone(openDue, dueAt, timeZone),
    nowMs,
    isAfterCompletion: COMPLETION_PATTERN.test(statedRule),
  });

  const lostRules = schedule ? otherRules : [statedRule, ...otherRules];
  const laterDays = [...closedDays].filter((dayMs) => dayMs > open.localMs);
  const extraDates = yield* mapInSteps(extraSpans, (span) =>
    describeDueAt(formatDueAt(span.start, timeZone), timeZone),
  );
  for (const [label, values, explanation] of [
    ['Repeat', lostRules, 'A task cannot repeat by this rule, so the rule is in its notes.'],
    [
      'Does not repeat on',
      laterDays.map((dayMs) => formatEventTime(dayMs, true)).sort(),
      'A repeating task cannot leave out later dates. They are in its notes.',
    ],
    ['Also due on', extraDates, 'A repeating task cannot have extra dates. They are in its notes.'],
  ]) {
    if (values.length === 0) continue;
    lines.push(`${label}: ${values.join(', ')}`);
    omit(explanation);
  }
  if (!schedule) return { dueAt };
  if (!anchor) infer(`It repeats and has no date, so it is first due on ${schedule.dueAt}.`);
  if (start && /BY/.test(schedule.repeat.rule) && getDayMs(due, start) !== getDayMs(start, start)) {
    infer('Its rule names the days on which it starts. They are now the days on which it is due.');
  }
  return schedule;
}
