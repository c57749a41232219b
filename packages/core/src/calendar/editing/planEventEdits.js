import { ServiceError } from '../../ServiceError.js';
import { compileSeries } from '../compileSeries.js';
import { createExclusionChanges } from '../createExclusionChanges.js';
import { formatRecurrenceId, parseBasicTime } from '../eventTimes.js';
import { findOccurrence } from '../findOccurrence.js';
import { listOutermostOccurrences } from '../listOutermostOccurrences.js';
import { getZoneConverter } from '../zoneConverters.js';
import { changeDetails, changeOccurrence, replaceRules } from './changeSeries.js';
import { createHead, createTail } from './divideSeries.js';
import { moveSeries } from './moveSeries.js';
import { readOccurrenceFields } from './seriesParts.js';
import { convertDetails, createStoredFields, formatLocalTimes } from './storedFields.js';

/**
 * @typedef {object} EditTarget
 * @property {string | null} recurrenceId Null selects the first occurrence.
 * @property {'this' | 'following' | 'all'} scope Ignored for a single event.
 * @property {string} timeZone The viewer's zone.
 */

function openTarget(event, { recurrenceId, timeZone }) {
  const occurrence = findOccurrence(event, recurrenceId, timeZone);
  if (!occurrence) throw new ServiceError('notFound', 'The event has no such recurrenceId.');
  const fields = readOccurrenceFields(event, occurrence, timeZone);
  return {
    fields,
    timeZone,
    recurrenceId: occurrence.recurrenceId,
    anchorMs: parseBasicTime(occurrence.recurrenceId),
    shownZone: fields.times.timeZone ?? timeZone,
    compile: (version) => compileSeries(version, getZoneConverter({ timeZone })),
  };
}

function hasOccurrences(event, timeZone) {
  const { occurrences, incompleteEventIds } = listOutermostOccurrences([event], 'first', timeZone);
  return occurrences.length + incompleteEventIds.length > 0;
}

// Rewrites an event from the fields of one occurrence.
function replaceEvent(event, { fields, shownZone }, changes) {
  const times = changes.times ?? { ...fields.times, timeZone: shownZone };
  const isFloating = !event.allDay && !event.start.endsWith('Z') && !getZoneConverter(event);
  const staysFloating = isFloating && !times.allDay && times.timeZone === shownZone;
  return {
    ...event,
    ...createStoredFields({ ...fields, ...changes, times }),
    ...(staysFloating && { ...formatLocalTimes(times), timeZone: null }),
  };
}

function updateWholeEvent(original, target, changes) {
  const { times, rule } = changes;
  if (original.recurrence ? rule === null : times || rule) {
    return { event: replaceEvent(original, target, changes), recurrenceId: null };
  }
  if (!original.recurrence) {
    return { event: { ...original, ...convertDetails(changes) }, recurrenceId: null };
  }
  const { compile, shownZone, timeZone } = target;
  let { anchorMs } = target;
  let event = changeDetails(compile(original), anchorMs, changes);
  if (times) {
    ({ event, anchorMs } = moveSeries(compile(event), { anchorMs, times, shownZone }));
    // Exceptions or a rule that cannot follow can leave the occurrence somewhere else.
    const moved = findOccurrence(event, formatRecurrenceId(anchorMs, event.allDay), timeZone);
    if (moved?.start !== times.start || moved.end !== times.end) {
      event = changeOccurrence(compile(event), anchorMs, { times });
    }
  }
  if (rule) event = replaceRules(compile(event), anchorMs, rule);
  return { event, recurrenceId: formatRecurrenceId(anchorMs, event.allDay) };
}

/**
 * Applies changes that were made on one occurrence of an event record.
 * @param {object} event
 * @param {EditTarget & {changes: object, calendarId?: string}} edit `changes` are event fields.
 * @returns {{event: object, recurrenceId: string | null, remainder?: object}} The content that
 *   holds the edited occurrence, and that occurrence's id in it. With a `remainder`, the series
 *   was divided: the record keeps the remainder, and `event` is the content of a new record.
 * @throws {ServiceError} `notFound` or `unsupportedRule`.
 */
export function planEventUpdate(event, edit) {
  const { scope, changes, timeZone, calendarId = event.calendarId } = edit;
  const target = openTarget(event, edit);
  const { recurrenceId, anchorMs } = target;
  const update = (part, fields) => updateWholeEvent({ ...part, calendarId }, target, fields);
  if (!event.recurrence || scope === 'all') return update(event, changes);

  const series = target.compile(event);
  if (scope === 'this' && calendarId === event.calendarId) {
    return { event: changeOccurrence(series, anchorMs, changes), recurrenceId };
  }
  const remainder = planEventDeletion(event, { recurrenceId, scope, timeZone });
  const plan =
    scope === 'this'
      ? update(event, { ...changes, rule: null })
      : update(createTail(series, anchorMs, changes.rule === undefined), changes);
  return remainder ? { ...plan, remainder } : plan;
}

/**
 * Removes occurrences from an event record.
 * @param {object} event
 * @param {EditTarget} target
 * @returns {object | null} The remaining content, or null when no occurrence remains.
 * @throws {ServiceError} `notFound` or `unsupportedRule`.
 */
export function planEventDeletion(event, target) {
  if (!event.recurrence || target.scope === 'all') return null;
  const { recurrenceId, anchorMs, compile } = openTarget(event, target);
  const remainder =
    target.scope === 'this'
      ? { ...event, ...createExclusionChanges(event, recurrenceId) }
      : createHead(compile(event), anchorMs);
  return hasOccurrences(remainder, target.timeZone) ? remainder : null;
}
