import { DAY_MS } from '@daysheaf/config';
import { getEventBounds, MAX_OFFSET_MS } from './eventBounds.js';
import { MAX_EVENT_TIME_MS, MIN_EVENT_TIME_MS } from './eventTimes.js';
import { MIN_QUERY_STEP_COUNT } from './expansionBudget.js';
import { listOccurrences } from './listOccurrences.js';

const FIRST_WINDOW_MS = 8 * DAY_MS;
const WINDOW_GROWTH_FACTOR = 8;

/**
 * Lists the occurrences in a window that grows from one end of the events' bounds until it is not
 * empty, and that therefore holds the first or the last occurrence.
 * @param {object[]} events
 * @param {'first' | 'last'} side
 * @param {string} timeZone The viewer's zone.
 * @returns {ReturnType<typeof listOccurrences>}
 */
export function listOutermostOccurrences(events, side, timeZone) {
  const bounds = events.map(getEventBounds);
  const earliestMs = bounds.reduce((min, { minMs }) => Math.min(min, minMs), MAX_EVENT_TIME_MS);
  const latestMs = bounds.reduce((max, { maxMs }) => Math.max(max, maxMs), MIN_EVENT_TIME_MS);
  const minMs = Math.max(earliestMs, MIN_EVENT_TIME_MS) - MAX_OFFSET_MS;
  const maxMs = Math.min(latestMs, MAX_EVENT_TIME_MS) + MAX_OFFSET_MS;

  for (let windowMs = FIRST_WINDOW_MS; ; windowMs *= WINDOW_GROWTH_FACTOR) {
    const fromMs = side === 'first' ? minMs : maxMs - windowMs;
    const range = { fromMs, toMs: fromMs + windowMs, timeZone };
    const result = listOccurrences(events, { ...range, queryStepCount: MIN_QUERY_STEP_COUNT });
    const isEmpty = result.occurrences.length + result.incompleteEventIds.length === 0;
    if (!isEmpty || windowMs >= maxMs - minMs) return result;
  }
}
