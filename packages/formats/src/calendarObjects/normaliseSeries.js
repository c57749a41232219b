import { DAY_MS } from '@daysheaf/config';
import {
  compileRule,
  formatEventTime,
  formatRecurrenceId,
  joinRule,
  parseBasicTime,
  splitRule,
} from '@daysheaf/core';

const DATE_ID_LENGTH = 'YYYYMMDD'.length;
const COUNT_STEP_COUNT = 1_000_000;

const parseLocalTime = (time) => parseBasicTime(time.replace(/[-:]/g, ''));

// RFC 5545 allows COUNT or UNTIL, and requires an UNTIL of the start's type, in UTC unless floating.
function normaliseRuleEnd(rule, { allDay, start }, converter) {
  const { UNTIL, COUNT, ...parts } = splitRule(rule);
  if (!UNTIL || (!COUNT && converter && !allDay && UNTIL.endsWith('Z'))) return rule;
  const startMs = parseLocalTime(start);
  const { untilMs, visitStarts } = compileRule(rule, startMs, allDay ? null : converter);
  let lastMs = untilMs;
  if (COUNT) {
    let lastStartMs = Math.min(startMs, untilMs);
    const visit = (localMs) => (lastStartMs = localMs);
    if (visitStarts(startMs, untilMs, { stepCount: COUNT_STEP_COUNT }, visit)) lastMs = lastStartMs;
  }
  if (allDay || !converter)
    return joinRule({ ...parts, UNTIL: formatRecurrenceId(lastMs, allDay) });
  const epochMs = Math.min(converter.toEpochMs(lastMs), Date.UTC(9999, 11, 31) + DAY_MS - 1);
  return joinRule({ ...parts, UNTIL: `${formatRecurrenceId(epochMs, false)}Z` });
}

// A date cannot be a PERIOD, so an extra day with its own end also needs an exception.
function listExtraDayOverrides({ extraDates, overrides }) {
  const overriddenIds = new Set(overrides.map(({ id }) => id));
  const [firstFutureId] = overrides.flatMap((item) => (item.includesFuture ? item.id : [])).sort();
  return extraDates
    .filter(({ id, end }) => end && !overriddenIds.has(id) && !(id >= firstFutureId))
    .map(({ id, end }) => ({
      id,
      allDay: true,
      start: formatEventTime(parseBasicTime(id), true),
      end: end.split('T')[0],
    }));
}

/**
 * Restates a stored series in the forms that RFC 5545 allows, with the same occurrences.
 * @param {object} event A record whose `recurrence` is not null.
 * @param {object} [converter] Of its zone. Floating and all-day series have none.
 * @returns {object}
 */
export function normaliseSeries(event, converter) {
  const { allDay } = event;
  const start =
    converter && event.start.endsWith('Z')
      ? formatEventTime(converter.toLocalMs(Date.parse(event.start)), false)
      : event.start;

  // The lists merge separately from `allDay`, so an id can have either form in any series.
  const timeOfDay = formatRecurrenceId(parseLocalTime(start), false).slice(DATE_ID_LENGTH);
  function normaliseId(item) {
    if (item.id.includes('T') !== allDay) return item;
    return { ...item, id: item.id.slice(0, DATE_ID_LENGTH) + (allDay ? '' : timeOfDay) };
  }
  const series = {
    ...event,
    start,
    extraDates: event.extraDates.map(normaliseId),
    // In a timed series, a date excludes every occurrence of its day.
    excludedDates: allDay ? event.excludedDates.map(normaliseId) : event.excludedDates,
    overrides: event.overrides.map(normaliseId),
  };
  const rules = event.recurrence.rules.map((rule) => normaliseRuleEnd(rule, series, converter));

  // Other apps can show an exception despite its EXDATE.
  const excludedIds = new Set(series.excludedDates.map(({ id }) => id));
  const overrides = [...series.overrides, ...(allDay ? listExtraDayOverrides(series) : [])].filter(
    ({ id, includesFuture }) => includesFuture || !excludedIds.has(id),
  );
  return { ...series, recurrence: { ...event.recurrence, rules }, overrides };
}
