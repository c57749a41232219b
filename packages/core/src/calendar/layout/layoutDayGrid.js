import { overlapsRange } from '../../time/overlapsRange.js';
import { assignLanes } from './assignLanes.js';

/**
 * @typedef {object} DayGridGeometry
 * @property {import('./periods.js').Day[]} days One day, or whole weeks.
 * @property {string} timeZone
 * @property {number} width
 * @property {number} weekHeight
 * @property {number} headerHeight The space above the bars of a week.
 * @property {number} rowHeight
 * @property {boolean} [hasOverflowInHeader] Puts overflow controls in the right half of a cell's
 *   header, where they take no row from the bars.
 */

function listIntervals(occurrences, days) {
  const range = { fromMs: days[0].fromMs, toMs: days.at(-1).toMs };
  const intervals = [];
  for (const occurrence of occurrences) {
    if (!overlapsRange(occurrence, range)) continue;
    let from = 0;
    while (days[from].toMs <= occurrence.startMs) from += 1;
    let to = from + 1;
    while (to < days.length && days[to].fromMs < occurrence.endMs) to += 1;
    intervals.push({ from, to, lane: 0, occurrence });
  }
  return intervals.sort((left, right) => left.from - right.from || right.to - left.to);
}

function layoutWeek(occurrences, days, weekTop, geometry) {
  const { width, weekHeight, headerHeight, rowHeight, hasOverflowInHeader } = geometry;
  const dayWidth = width / days.length;
  const rowCount = Math.floor((weekHeight - headerHeight) / rowHeight);
  const intervals = listIntervals(occurrences, days);
  assignLanes(intervals);
  const createItem = (from, to, lane) => ({
    left: from * dayWidth,
    top: weekTop + headerHeight + lane * rowHeight,
    width: (to - from) * dayWidth,
    height: rowHeight,
    day: days[Math.floor(from)],
  });

  const laneCounts = days.map(() => rowCount);
  for (const { from, to, lane } of intervals) {
    if (lane >= rowCount && !hasOverflowInHeader) laneCounts.fill(rowCount - 1, from, to);
  }
  const columns = days.map(() => ({ bars: [], hiddenOccurrences: [] }));
  for (const { from, to, lane, occurrence } of intervals) {
    if (lane < rowCount && lane < Math.min(...laneCounts.slice(from, to))) {
      const hasEnd = occurrence.allDay && occurrence.endMs <= days.at(-1).toMs;
      const resizeEdge = hasEnd && days.length > 1 ? 'right' : null;
      columns[from].bars.push({ ...createItem(from, to, lane), occurrence, resizeEdge });
    } else {
      for (let index = from; index < to; index += 1) {
        columns[index].hiddenOccurrences.push(occurrence);
      }
    }
  }

  return columns.flatMap(({ bars, hiddenOccurrences }, index) => {
    if (hiddenOccurrences.length === 0) return bars;
    const control = hasOverflowInHeader
      ? createItem(index + 0.5, index + 1, -1)
      : createItem(index, index + 1, rowCount - 1);
    return [...bars, { ...control, hiddenOccurrences }];
  });
}

/**
 * @param {object[]} occurrences
 * @param {import('./periods.js').Day[]} days At most a week.
 * @returns {number} The rows needed to show every occurrence as a bar.
 */
export function countBarLanes(occurrences, days) {
  return assignLanes(listIntervals(occurrences, days));
}

/**
 * Places occurrences as bars across day cells: the month grid, or the all-day row as one week.
 * @param {object[]} occurrences Sorted by `startMs`, with all-day ones first among equals.
 * @param {DayGridGeometry} geometry
 * @returns {import('./layoutTimeGrid.js').GridItem[]} In the order of days.
 */
export function layoutDayGrid(occurrences, geometry) {
  const { days, weekHeight } = geometry;
  return Array.from({ length: Math.ceil(days.length / 7) }, (_, index) =>
    layoutWeek(occurrences, days.slice(index * 7, index * 7 + 7), index * weekHeight, geometry),
  ).flat();
}
