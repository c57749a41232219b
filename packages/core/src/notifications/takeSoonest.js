import { NOTIFICATIONS } from '@daysheaf/config';

// Ties are ordered by id, so that the result does not depend on the order of records.
const compareFirings = (left, right) =>
  left.fireAt - right.fireAt || (left.schedule.id < right.schedule.id ? -1 : 1);

const createFiring = (schedule, fireAt) => ({ schedule, occurrenceAt: fireAt, fireAt });

/**
 * Merges schedules into their soonest firings. Past the horizon, only a schedule's first counts.
 * @param {{id: string, findNext: (afterMs: number) => number | null, horizonMs?: number}[]} schedules
 * @param {{nowMs: number, count: number}} options
 * @returns {{firings: import('./requests.js').Firing[], firstOmittedAt: number}} `firstOmittedAt`
 *   is `Infinity` when every occurrence is included.
 */
export function takeSoonest(schedules, { nowMs, count }) {
  const firstFirings = [];
  for (const schedule of schedules) {
    const fireAt = schedule.findNext(nowMs);
    if (fireAt !== null) firstFirings.push(createFiring(schedule, fireAt));
  }
  const queue = firstFirings.sort(compareFirings).slice(0, count + 1);

  const firings = [];
  let firstOmittedAt = Infinity;
  while (queue.length > 0 && firings.length < count) {
    const firing = queue.shift();
    firings.push(firing);
    const nextAt = firing.schedule.findNext(firing.fireAt);
    if (nextAt > nowMs + (firing.schedule.horizonMs ?? NOTIFICATIONS.horizonMs)) {
      firstOmittedAt = Math.min(firstOmittedAt, nextAt);
    } else if (nextAt !== null) {
      const next = createFiring(firing.schedule, nextAt);
      queue.splice(queue.findLastIndex((item) => compareFirings(item, next) < 0) + 1, 0, next);
    }
  }
  return { firings, firstOmittedAt: Math.min(firstOmittedAt, queue[0]?.fireAt ?? Infinity) };
}
