import { compileRule } from './rules/compileRule.js';
import { floorToDay, parseBasicTime, parseEventTime } from './eventTimes.js';
import { getZoneConverter } from './zoneConverters.js';

/**
 * A series with its lists indexed by original start, in local milliseconds.
 * @typedef {object} Series
 * @property {object} event
 * @property {import('./zoneConverters.js').ZoneConverter} converter Reads the series' local times.
 * @property {import('./zoneConverters.js').ZoneConverter} viewerConverter
 * @property {boolean} isFloating
 * @property {(time: string, allDay: boolean) => number} getLocalMs Reads a stored time.
 * @property {(item: {id: string}) => number} getOriginalStartMs
 * @property {ReturnType<typeof compileRule>[]} rules
 * @property {Map<number, string | null>} explicitStarts The first start and the extra dates, each
 *   with its own end or null.
 * @property {Set<number>} excludedStarts
 * @property {Set<number>} excludedDays
 * @property {Map<number, object>} overrides
 * @property {Segment[]} segments In ascending order.
 * @property {Map<number, object>} occurrences Those created so far, which keep their identity.
 */

/**
 * The occurrences that take their times and text from one source: the event, or an override that
 * includes future occurrences.
 * @typedef {object} Segment
 * @property {number} firstMs The first original start in the segment.
 * @property {number} shiftMs Added to each original start.
 * @property {number} localStartMs The source's own start.
 * @property {number} localEndMs
 * @property {object} source
 * @property {import('./createOccurrence.js').Period} [period] The source's, resolved on first use.
 */

const seriesByEvent = new WeakMap();

function createSeries(event, viewerConverter) {
  const isUtc = event.start.endsWith('Z');
  const ownConverter = event.allDay
    ? null
    : (getZoneConverter(event) ?? (isUtc ? getZoneConverter({ timeZone: 'UTC' }) : null));
  const converter = ownConverter ?? viewerConverter;

  function getLocalMs(time, allDay) {
    const timeMs = parseEventTime(time);
    if (allDay) return floorToDay(timeMs);
    return time.endsWith('Z') ? converter.toLocalMs(timeMs) : timeMs;
  }
  const startMs = getLocalMs(event.start, event.allDay);

  // The lists merge separately from `allDay`, so an id can have either form in any series.
  function getOriginalStartMs({ id }) {
    const idMs = parseBasicTime(id);
    const hasOwnTime = id.includes('T') && !event.allDay;
    return hasOwnTime ? idMs : floorToDay(idMs) + startMs - floorToDay(startMs);
  }

  function createSegment(source, originalStartMs) {
    const localStartMs = getLocalMs(source.start, source.allDay);
    const localEndMs = Math.max(localStartMs, getLocalMs(source.end, source.allDay));
    const shiftMs = localStartMs - originalStartMs;
    return { firstMs: originalStartMs, shiftMs, localStartMs, localEndMs, source };
  }

  const futureSegments = event.overrides
    .filter((override) => override.includesFuture)
    .map((override) => createSegment(override, getOriginalStartMs(override)))
    .sort((left, right) => left.firstMs - right.firstMs);
  const excludedWholeDays = event.excludedDates.filter(({ id }) => !id.includes('T'));

  return {
    event,
    converter,
    viewerConverter,
    isFloating: !ownConverter,
    getLocalMs,
    getOriginalStartMs,
    rules: event.recurrence.rules.map((rule) => compileRule(rule, startMs, ownConverter)),
    explicitStarts: new Map([
      [startMs, null],
      ...event.extraDates.map((item) => [getOriginalStartMs(item), item.end]),
    ]),
    excludedStarts: new Set(event.excludedDates.map(getOriginalStartMs)),
    excludedDays: new Set(excludedWholeDays.map(({ id }) => parseBasicTime(id))),
    overrides: new Map(event.overrides.map((item) => [getOriginalStartMs(item), item])),
    segments: [{ ...createSegment(event, startMs), firstMs: -Infinity }, ...futureSegments],
    occurrences: new Map(),
  };
}

/**
 * Prepares a series for expansion. The result is cached by the identity of `event`.
 * @param {object} event An event record whose `recurrence` is not null.
 * @param {import('./zoneConverters.js').ZoneConverter} viewerConverter
 * @returns {Series}
 */
export function compileSeries(event, viewerConverter) {
  if (seriesByEvent.get(event)?.viewerConverter !== viewerConverter) {
    seriesByEvent.set(event, createSeries(event, viewerConverter));
  }
  return seriesByEvent.get(event);
}
