import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { formatEventTime, formatUtcTime } from '../eventTimes.js';
import { getZoneConverter } from '../zoneConverters.js';

/**
 * @typedef {object} Drag
 * @property {{x: number, y: number}} from Where the pointer went down.
 * @property {{x: number, y: number}} to Where it is now; clamped to the grid.
 * @property {object} [occurrence] Without one, the drag creates an event.
 * @property {boolean} [isResize] Whether only the end follows the pointer.
 */

/** @typedef {{allDay: boolean, start: string, end: string, startMs: number, endMs: number}} Times */

const STEP_MS = 15 * MINUTE_MS;
const TAP_STEP_MS = 30 * MINUTE_MS;

const clamp = (value, max) => Math.max(0, Math.min(value, max));
const floorTo = (valueMs, stepMs) => Math.floor(valueMs / stepMs) * stepMs;
const roundToStep = (valueMs) => floorTo(valueMs + STEP_MS / 2, STEP_MS);
const getCellIndex = (position, size, count) => clamp(Math.floor(position / size), count - 1);

const createTimedTimes = (startMs, endMs) => ({
  allDay: false,
  start: formatUtcTime(startMs),
  end: formatUtcTime(endMs),
  startMs,
  endMs,
});

const createAllDayTimes = (localStartMs, localEndMs, converter) => ({
  allDay: true,
  start: formatEventTime(localStartMs, true),
  end: formatEventTime(localEndMs, true),
  startMs: converter.toEpochMs(localStartMs),
  endMs: converter.toEpochMs(localEndMs),
});

// A time that stays within the second pass of a repeated hour must not jump to the first.
function shiftWallClock(instantMs, shiftMs, { getOffsetMs, toEpochMs, toLocalMs }) {
  const keepsOffset = getOffsetMs(instantMs + shiftMs) === getOffsetMs(instantMs);
  return keepsOffset ? instantMs + shiftMs : toEpochMs(toLocalMs(instantMs) + shiftMs);
}

function moveTimedOccurrence({ startMs, endMs }, shiftMs, converter) {
  const movedStartMs = shiftWallClock(startMs, shiftMs, converter);
  return createTimedTimes(movedStartMs, movedStartMs + endMs - startMs);
}

/**
 * Finds the item at a point, and whether the point is on the edge that resizes it.
 * @param {import('./layoutTimeGrid.js').GridItem[]} items
 * @param {{x: number, y: number}} point
 * @param {number} edgeSize Limited to a third of the item, so that a small one can be moved.
 * @returns {{item: object, isResize: boolean} | null}
 */
export function findGridTarget(items, { x, y }, edgeSize) {
  const item = items.find(
    ({ left, top, width, height }) => x >= left && x < left + width && y >= top && y < top + height,
  );
  if (!item) return null;
  const [offset, size] =
    item.resizeEdge === 'right' ? [x - item.left, item.width] : [y - item.top, item.height];
  const isOnEdge = size - offset <= Math.min(edgeSize, size / 3);
  return { item, isResize: Boolean(item.resizeEdge) && isOnEdge };
}

/**
 * Converts a drag in the time grid to times, in steps of 15 minutes on the wall clock. A move keeps
 * the elapsed length. A new event that has not left its first step lasts an hour.
 * @param {Drag} drag
 * @param {object} geometry That of `layoutTimeGrid`.
 * @returns {Times}
 */
export function getTimeGridDragTimes({ from, to, occurrence, isResize }, geometry) {
  const { days, width, hourHeight } = geometry;
  const converter = getZoneConverter(geometry);
  const getLocalMs = ({ x, y }) =>
    days[getCellIndex(x, width / days.length, days.length)].localMs +
    clamp(Math.round((y * HOUR_MS) / hourHeight), DAY_MS - 1);
  const fromMs = getLocalMs(from);

  if (!occurrence) {
    // A finger drifts sideways by more than a narrow column, so a new event stays on its day.
    const toMs = getLocalMs({ x: from.x, y: to.y });
    if (Math.abs(toMs - fromMs) < STEP_MS / 2) {
      const startMs = converter.toEpochMs(floorTo(fromMs, TAP_STEP_MS));
      return createTimedTimes(startMs, startMs + HOUR_MS);
    }
    const startMs = converter.toEpochMs(floorTo(Math.min(fromMs, toMs), STEP_MS));
    const endMs = converter.toEpochMs(roundToStep(Math.max(fromMs, toMs)));
    return createTimedTimes(startMs, Math.max(endMs, startMs + STEP_MS));
  }

  const shiftMs = roundToStep(getLocalMs(to) - fromMs);
  if (!isResize || shiftMs === 0) return moveTimedOccurrence(occurrence, shiftMs, converter);
  // As in the layout, an end at the instant of a clock change takes the offset from before it.
  const endMs = shiftWallClock(occurrence.endMs - 1, shiftMs + 1, converter);
  return createTimedTimes(occurrence.startMs, Math.max(endMs, occurrence.startMs + STEP_MS));
}

/**
 * Converts a drag in the month grid or the all-day row to times, in steps of a day.
 * @param {Drag} drag
 * @param {import('./layoutDayGrid.js').DayGridGeometry} geometry
 * @returns {Times}
 */
export function getDayGridDragTimes({ from, to, occurrence, isResize }, geometry) {
  const { days, width, weekHeight } = geometry;
  const converter = getZoneConverter(geometry);
  const columnCount = Math.min(days.length, 7);
  const [fromMs, toMs] = [from, to].map(({ x, y }) => {
    const weekIndex = getCellIndex(y, weekHeight, days.length / columnCount);
    return days[weekIndex * 7 + getCellIndex(x, width / columnCount, columnCount)].localMs;
  });

  if (!occurrence) {
    return createAllDayTimes(Math.min(fromMs, toMs), Math.max(fromMs, toMs) + DAY_MS, converter);
  }
  const shiftMs = toMs - fromMs;
  if (!occurrence.allDay) return moveTimedOccurrence(occurrence, shiftMs, converter);
  const startMs = Date.parse(occurrence.start) + (isResize ? 0 : shiftMs);
  const endMs = Math.max(Date.parse(occurrence.end) + shiftMs, startMs + DAY_MS);
  return createAllDayTimes(startMs, endMs, converter);
}
