import { DAY_MS } from '@daysheaf/config';
import { MAX_OFFSET_MS } from './eventBounds.js';
import { getDateNumber, queryEventIndex, readDateNumber } from './eventIndex.js';
import { floorToDay } from './eventTimes.js';

const YEAR_MS = 366 * DAY_MS;
const EVERY_MONTH_MASK = 0xfff;

function getMonthMasksByDay(firstMs, lastMs) {
  const masks = new Int32Array(32);
  if (lastMs - firstMs > YEAR_MS) return masks.fill(EVERY_MONTH_MASK);
  for (let dayMs = floorToDay(firstMs); dayMs <= lastMs; dayMs += DAY_MS) {
    const date = new Date(dayMs);
    masks[date.getUTCDate()] |= 1 << date.getUTCMonth();
  }
  return masks;
}

/**
 * Creates the filters that reject what cannot overlap a range in any zone, without parsing a date
 * or compiling a series.
 * @param {number} fromMs
 * @param {number} toMs
 * @returns {{
 *   isNear: (times: {start: string, end: string}) => boolean,
 *   listNearEvents: (events: object[]) => object[],
 * }}
 */
export function createRangeFilters(fromMs, toMs) {
  const [firstMs, lastMs] = [fromMs - MAX_OFFSET_MS - DAY_MS, toMs + MAX_OFFSET_MS];
  const [firstDate, lastDate] = [firstMs, lastMs].map(getDateNumber);
  const query = { firstDate, lastDate, monthMasksByDay: getMonthMasksByDay(firstMs, lastMs) };
  return {
    isNear({ start, end }) {
      const startDate = readDateNumber(start);
      return startDate <= lastDate && Math.max(startDate, readDateNumber(end)) >= firstDate;
    },
    listNearEvents: (events) => queryEventIndex(events, query),
  };
}
