import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { overlapsRange } from '../../time/overlapsRange.js';
import { getZoneConverter } from '../zoneConverters.js';
import { assignLanes } from './assignLanes.js';

/**
 * @typedef {object} GridItem A rectangle in dp: part of an occurrence, or an overflow control.
 * @property {number} left
 * @property {number} top
 * @property {number} width
 * @property {number} height
 * @property {import('./periods.js').Day} day The first day that it covers.
 * @property {object} [occurrence]
 * @property {'bottom' | 'right' | null} [resizeEdge] The edge that changes the occurrence's end.
 * @property {object[]} [hiddenOccurrences] Those that an overflow control stands for.
 */

const MIN_LANE_WIDTH = 44;

/**
 * @param {{allDay: boolean, startMs: number, endMs: number}} occurrence
 * @returns {boolean} Whether it is a bar in the all-day row rather than a block among the hours.
 */
export function isDayLong({ allDay, startMs, endMs }) {
  return allDay || endMs - startMs >= DAY_MS;
}

function getTimesOfDay({ startMs, endMs }, { localMs, fromMs, toMs, clockChange }, converter) {
  const firstMs = startMs < fromMs ? 0 : converter.toLocalMs(startMs) - localMs;
  // An end at the instant of a clock change takes the offset from before it.
  const lastMs = endMs >= toMs ? DAY_MS : converter.toLocalMs(endMs - 1) + 1 - localMs;
  const spansChange = startMs < clockChange?.instantMs && endMs > clockChange.instantMs;
  return [firstMs, spansChange ? Math.max(lastMs, clockChange.beforeMs) : lastMs];
}

function groupOverlapping(intervals) {
  const groups = [];
  for (const interval of intervals) {
    const group = groups.at(-1);
    if (group?.to > interval.from) {
      group.to = Math.max(group.to, interval.to);
      group.members.push(interval);
    } else {
      groups.push({ from: interval.from, to: interval.to, members: [interval] });
    }
  }
  return groups;
}

function layoutGroup(intervals, { day, dayLeft, dayWidth, rowHeight }) {
  const maxLaneCount = Math.max(2, Math.floor(dayWidth / MIN_LANE_WIDTH));
  const neededLaneCount = assignLanes(intervals);
  const hasOverflow = neededLaneCount > maxLaneCount;
  const laneCount = hasOverflow ? maxLaneCount - 1 : neededLaneCount;
  const laneWidth = (dayWidth - (hasOverflow ? Math.min(rowHeight, dayWidth / 2) : 0)) / laneCount;
  const placed = [
    ...intervals.filter(({ lane }) => lane < laneCount),
    ...groupOverlapping(intervals.filter(({ lane }) => lane >= laneCount)).map((group) => ({
      ...group,
      lane: laneCount,
    })),
  ];

  return placed.map(({ from, to, lane, occurrence, members }) => {
    let right = dayWidth;
    for (const other of placed) {
      if (other.lane > lane && other.from < to && other.to > from) {
        right = Math.min(right, other.lane * laneWidth);
      }
    }
    return {
      left: dayLeft + lane * laneWidth,
      top: from,
      width: right - lane * laneWidth,
      height: to - from,
      day,
      occurrence,
      resizeEdge: occurrence?.endMs <= day.toMs ? 'bottom' : null,
      hiddenOccurrences: members?.map((member) => member.occurrence),
    };
  });
}

/**
 * Places occurrences in day columns by the wall clock, so both passes of a repeated hour share its
 * row. Overlapping ones stand side by side, and those without room join an overflow control.
 * @param {object[]} occurrences
 * @param {{days: import('./periods.js').Day[], timeZone: string, width: number, hourHeight: number,
 *   rowHeight: number}} geometry `rowHeight` is the minimum height of an item.
 * @returns {GridItem[]} In the order of days and times.
 */
export function layoutTimeGrid(occurrences, { days, timeZone, width, hourHeight, rowHeight }) {
  const converter = getZoneConverter({ timeZone });
  const dayWidth = width / days.length;
  const getPosition = (timeOfDayMs) => Math.round((timeOfDayMs * hourHeight) / HOUR_MS);

  return days.flatMap((day, dayIndex) => {
    const intervals = occurrences
      .filter((occurrence) => overlapsRange(occurrence, day))
      .map((occurrence) => {
        const [from, to] = getTimesOfDay(occurrence, day, converter).map(getPosition);
        return { from, to: Math.max(to, from + rowHeight), lane: 0, occurrence };
      })
      .sort((left, right) => left.from - right.from || right.to - left.to);
    return groupOverlapping(intervals).flatMap(({ members }) =>
      layoutGroup(members, { day, dayLeft: dayIndex * dayWidth, dayWidth, rowHeight }),
    );
  });
}
