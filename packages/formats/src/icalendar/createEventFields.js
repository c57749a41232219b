import {
  formatEventTime,
  formatRecurrenceId,
  getZoneConverter,
  joinRule,
  parseBasicTime,
  splitRule,
} from '@daysheaf/core';
import { mapInSteps } from '../steps.js';
import { formatSpan } from './formatSpan.js';
import { convertToDate, convertToZone, UTC_ZONE } from './timeValues.js';

const NO_RULES = { rules: [], hasNominalDuration: false };

// Keeps the last item of each id. Sorting makes the record independent of the file's order.
function mergeItems(items) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...itemsById.keys()].sort().map((id) => itemsById.get(id));
}

function formatTimes(span, title, report) {
  return formatSpan(span, () =>
    report.addWarning('Events that end before they start, imported without their end', title),
  );
}

/**
 * @param {import('./timeValues.js').TimeValue} time An occurrence's original start, in any zone.
 * @param {object} fields Of its series.
 * @returns {string}
 */
export function getRecurrenceId(time, fields) {
  if (fields.allDay || time.isDate) return formatRecurrenceId(convertToDate(time), true);
  const isUtc = !fields.timeZone && !fields.customZone && fields.start.endsWith('Z');
  return formatRecurrenceId(convertToZone(time, isUtc ? UTC_ZONE : fields), false);
}

function createSingleFields(entry, report) {
  const { start, end, allDay } = formatTimes(entry, entry.title, report);
  return {
    title: entry.title,
    location: entry.location || null,
    notes: entry.notes || null,
    alerts: entry.alerts,
    start,
    end,
    allDay,
    timeZone: entry.start.zone === UTC_ZONE ? null : entry.start.zone.timeZone,
    customZone: null,
    recurrence: null,
    extraDates: [],
    excludedDates: [],
    overrides: [],
  };
}

// An instant in the second pass of a repeated hour has no local form, and stays in UTC.
function convertToLocalTime(time, zone) {
  const converter = getZoneConverter(zone);
  if (!converter) return time;
  const epochMs = Date.parse(time);
  const localMs = converter.toLocalMs(epochMs);
  return converter.toEpochMs(localMs) === epochMs ? formatEventTime(localMs, false) : time;
}

// A series stores local times, since its rules follow the wall clock.
function* createSeriesFields(entry, report) {
  const { start, duration, rules, title } = entry;
  const singleFields = createSingleFields(entry, report);
  const fields = {
    ...singleFields,
    ...start.zone,
    start: formatEventTime(start.localMs, start.isDate),
    end: convertToLocalTime(singleFields.end, start.zone),
    recurrence: { rules, hasNominalDuration: !start.isDate && duration?.nominalMs > 0 },
  };
  const extraDates = yield* mapInSteps(entry.extraDates, (span) => ({
    id: getRecurrenceId(span.start, fields),
    end: span.end || span.duration ? formatTimes(span, title, report).end : null,
  }));
  const excludedDates = yield* mapInSteps(entry.excludedDates, (time) => ({
    id: getRecurrenceId(time, fields),
  }));
  return {
    ...fields,
    extraDates: mergeItems(extraDates),
    excludedDates: mergeItems(excludedDates),
  };
}

// An exception normally restates the whole event. Outlook omits unchanged text, title included.
function createOverride(exception, fields, report) {
  function getOwnText(fieldName) {
    const text = exception[fieldName];
    const isInherited = text === (fields[fieldName] ?? '') || (!text && !exception.isComplete);
    return isInherited ? null : text;
  }
  const { alerts } = exception;
  const inheritsAlerts =
    String(alerts) === String(fields.alerts) || (alerts.length === 0 && !exception.isComplete);
  return {
    id: getRecurrenceId(exception.recurrenceId, fields),
    includesFuture: exception.includesFuture,
    title: getOwnText('title'),
    location: getOwnText('location'),
    notes: getOwnText('notes'),
    ...(!inheritsAlerts && { alerts }),
    ...formatTimes(exception, exception.title, report),
  };
}

function endSeriesBefore(fields, recurrenceId) {
  const cutoff = formatRecurrenceId(parseBasicTime(recurrenceId) - 1_000, fields.allDay);
  const rules = fields.recurrence.rules.map((rule) => {
    const parts = splitRule(rule);
    return joinRule({ ...parts, UNTIL: parts.UNTIL < cutoff ? parts.UNTIL : cutoff });
  });
  const isEarlier = ({ id }) => id < recurrenceId;
  return {
    ...fields,
    recurrence: { ...fields.recurrence, rules },
    extraDates: fields.extraDates.filter(isEarlier),
    overrides: fields.overrides.filter(isEarlier),
  };
}

function* applyExceptions(fields, exceptions, report) {
  const excludedIds = new Set(fields.excludedDates.map(({ id }) => id));
  const overrides = [...fields.overrides];
  const latestExceptions = new Map(
    yield* mapInSteps(exceptions, (exception) => [
      getRecurrenceId(exception.recurrenceId, fields),
      exception,
    ]),
  );
  for (const [id, exception] of latestExceptions) {
    if (exception.isCancelled) excludedIds.add(id);
    else overrides.push(createOverride(exception, fields, report));
    if (exception.includesFuture && exception.rules?.length > 0) {
      report.addWarning(
        'Events whose repeat rule changes part-way, imported with their first rule',
        fields.title,
      );
    }
    yield;
  }
  const series = {
    ...fields,
    recurrence: fields.recurrence ?? NO_RULES,
    excludedDates: [...excludedIds].sort().map((id) => ({ id })),
    overrides: mergeItems(overrides),
  };
  const cutoff = series.excludedDates.find(({ id }) => {
    const exception = latestExceptions.get(id);
    return exception?.isCancelled && exception.includesFuture;
  });
  return cutoff ? endSeriesBefore(series, cutoff.id) : series;
}

// Someone invited to only some occurrences receives exceptions without their series.
function createImpliedMaster(exceptions) {
  const first = exceptions.find((exception) => !exception.isCancelled);
  return { ...first, start: first.recurrenceId, end: undefined, rules: [], extraDates: [] };
}

/**
 * Creates the content fields of an event, except `calendarId` and `externalId`.
 * @param {import('./groupEntries.js').EntryGroup} group Not cancelled as a whole.
 * @param {object | undefined} storedFields From an earlier import. A group that has only
 *   exceptions amends them; any other group replaces them.
 * @param {import('../createImportReport.js').ImportReport} report
 * @returns {import('../steps.js').Steps<object>}
 * @throws {import('../importErrors.js').ItemError}
 */
export function* createEventFields({ master, exceptions }, storedFields, report) {
  if (!master && storedFields) return yield* applyExceptions(storedFields, exceptions, report);
  const entry = master ?? createImpliedMaster(exceptions);
  const lists = [entry.rules, entry.extraDates, entry.excludedDates, exceptions];
  if (lists.every((list) => list.length === 0)) return createSingleFields(entry, report);
  return yield* applyExceptions(yield* createSeriesFields(entry, report), exceptions, report);
}
