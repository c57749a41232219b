import { DAY_MS } from '@daysheaf/config';

/** @type {(timeMs: number) => number} Whole weeks since 1970. Stored partition names contain it. */
export const getWeekIndex = (timeMs) => Math.floor(timeMs / (7 * DAY_MS));
