import { CALENDAR_SYNC } from '@daysheaf/config';
import { getDateRange, getLocalDate, getMonthStart, shiftDate } from '@daysheaf/core';

const { pastMonthCount, futureMonthCount, maxExtraMonthCount, extraMonthLifetimeMs } =
  CALENDAR_SYNC;

/**
 * Decides which UTC months a sync covers: the window around today, and the months outside it that
 * devices requested most recently. Each of those has its own range, so that a request does not
 * invalidate the window's cursors.
 * @param {{previousRanges: object[], requestedMonths: string[], nowMs: number}} options
 * @returns {{fromMs: number, toMs: number, requestedAt: number}[]} The window comes first.
 */
export function planRanges({ previousRanges, requestedMonths, nowMs }) {
  function createRange(startDate, monthCount) {
    const { fromMs, toMs } = getDateRange(startDate, { months: monthCount }, 'UTC');
    return { fromMs, toMs, requestedAt: nowMs };
  }
  const window = createRange(
    shiftDate(getMonthStart(getLocalDate(nowMs, 'UTC')), { months: -pastMonthCount }),
    pastMonthCount + 1 + futureMonthCount,
  );
  const requestedRanges = requestedMonths.map((month) => createRange(`${month}-01`, 1));
  const extraRanges = [...requestedRanges, ...previousRanges.slice(1)].filter(
    ({ fromMs, requestedAt }, index, ranges) =>
      (fromMs < window.fromMs || fromMs >= window.toMs) &&
      nowMs < requestedAt + extraMonthLifetimeMs &&
      ranges.findIndex((range) => range.fromMs === fromMs) === index,
  );
  return [window, ...extraRanges.slice(0, maxExtraMonthCount)];
}
