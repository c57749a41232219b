import { MAX_EVENT_TIME_MS } from '@daysheaf/core';
import { listProperties, readText } from '../../icalendar/properties.js';
import { parseDuration, parseTimeValue } from '../../icalendar/timeValues.js';
import { readOptional } from '../../importErrors.js';
import { describeDueAt, fitReminder, formatInstant } from '../taskTimes.js';
import { getEpochMs } from './itemProperties.js';
import { formatDueAt } from './todoTimes.js';

// Apple writes a trigger in 1976 for an alarm that is off or that depends on a place.
const MIN_ALARM_MS = Date.UTC(1977, 0);

// Returns an alarm's instant, or undefined if it has none.
function readAlarmMs(alarm, { start, due }, timeZone) {
  const [trigger] = listProperties(alarm, 'TRIGGER');
  if (!trigger) return undefined;
  if (/^\d/.test(trigger.value)) return getEpochMs(parseTimeValue(trigger.value), timeZone);
  const base = /^END$/i.test(trigger.parameters.related) ? (due ?? start) : (start ?? due);
  if (!base) return undefined;
  const { nominalMs, exactMs } = parseDuration(trigger.value);
  const localMs = base.localMs + nominalMs;
  const isInRange = Math.abs(localMs) < MAX_EVENT_TIME_MS;
  return isInRange ? getEpochMs({ ...base, localMs }, timeZone) + exactMs : undefined;
}

/**
 * Converts the earliest alarm that a task can hold to its reminder. The others are kept as text.
 * @param {import('../../icalendar/readComponents.js').Component} component A VTODO.
 * @param {{start?: object, due?: object}} times Its own.
 * @param {string} timeZone The user's.
 * @param {import('./readTodoSchedule.js').TodoRemarks} remarks
 * @returns {{reminderMinutes: number | null, reminderTime?: string}}
 */
export function readTodoReminder(component, times, timeZone, { lines, omit }) {
  const alarms = component.children.filter(
    (child) =>
      child.name === 'VALARM' && !/^NONE$/i.test(readOptional(() => readText(child, 'ACTION'))),
  );
  const instants = alarms
    .map((alarm) => readOptional(() => readAlarmMs(alarm, times, timeZone)))
    .filter((epochMs) => epochMs >= MIN_ALARM_MS && epochMs <= MAX_EVENT_TIME_MS)
    .map(formatInstant);
  if (instants.length < alarms.length) {
    omit('A reminder that has no time, such as one at a place, was left out.');
  }
  const dueAt = times.due ? formatDueAt(times.due, timeZone) : null;
  let reminder = null;
  const otherTimes = [];
  for (const alarmAt of [...new Set(instants)].sort()) {
    const fields = reminder ? null : fitReminder(alarmAt, dueAt, timeZone);
    if (fields) reminder = fields;
    else otherTimes.push(describeDueAt(alarmAt, timeZone));
  }
  if (otherTimes.length > 0) {
    lines.push(`Reminder: ${otherTimes.join(', ')}`);
    omit(
      'A task has one reminder, before its due time or on its due date. Others are in its notes.',
    );
  }
  return { reminderMinutes: null, ...reminder };
}
