import { getEventBounds } from './eventBounds.js';
import { formatEventTime } from './eventTimes.js';
import { listOutermostOccurrences } from './listOutermostOccurrences.js';
import { splitRule } from './rules/ruleParts.js';
import { getZoneConverter } from './zoneConverters.js';

function isEndless({ recurrence }) {
  return recurrence?.rules.map(splitRule).some(({ UNTIL, COUNT }) => !UNTIL && !COUNT);
}

// Returns the sorted dates on which the occurrences start or end, each in its event's zone.
function listLocalDates(occurrences, eventsById) {
  const dates = occurrences.flatMap(({ eventId, allDay, startMs, endMs }) => {
    const converter = allDay ? null : getZoneConverter(eventsById.get(eventId));
    return [startMs, Math.max(startMs, endMs - 1)].map((epochMs) =>
      formatEventTime(converter ? converter.toLocalMs(epochMs) : epochMs, true),
    );
  });
  return [...new Set(dates)].sort();
}

function findLastDate(events, eventsById) {
  if (events.some(isEndless)) return null;
  // Series without a known bound are searched apart, since their window grows to cover every year.
  const results = [true, false].map((isBounded) => {
    const group = events.filter(
      (event) => Number.isFinite(getEventBounds(event).maxMs) === isBounded,
    );
    return listOutermostOccurrences(group, 'last', 'UTC');
  });
  if (results.some(({ incompleteEventIds }) => incompleteEventIds.length > 0)) return null;
  const occurrences = results.flatMap((result) => result.occurrences);
  return listLocalDates(occurrences, eventsById).at(-1) ?? null;
}

/**
 * Finds the first and last dates on which any of some events occurs, each in its own zone.
 * @param {object[]} events
 * @returns {{firstDate: string | null, lastDate: string | null}} Both are null when nothing
 *   occurs. `lastDate` is also null when a series is endless or exceeds the expansion limit.
 */
export function getEventDateRange(events) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const { occurrences } = listOutermostOccurrences(events, 'first', 'UTC');
  return {
    firstDate: listLocalDates(occurrences, eventsById)[0] ?? null,
    lastDate: findLastDate(events, eventsById),
  };
}
