import { DAY_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { formatSeconds } from '@daysheaf/core';

/** @type {(lengthMs: number) => string} For example `1 h 5 min 30 s`. */
export const formatLength = (lengthMs) => formatSeconds(Math.floor(lengthMs / SECOND_MS));

/** @type {(setting: {name: string, durationMs: number}) => string} */
export const getTimerTitle = ({ name, durationMs }) => name || `${formatLength(durationMs)} timer`;

/** @type {(elapsedMs: number) => number} The precision of `describeTimeSinceEnd`. */
export const getElapsedUnitMs = (elapsedMs) => (elapsedMs < MINUTE_MS ? SECOND_MS : MINUTE_MS);

/** @type {(elapsedMs: number, formatter: object) => string} */
export function describeTimeSinceEnd(elapsedMs, { formatCount }) {
  if (elapsedMs < SECOND_MS) return 'Ended just now';
  if (elapsedMs >= DAY_MS) return `Ended ${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
  return `Ended ${formatLength(elapsedMs - (elapsedMs % getElapsedUnitMs(elapsedMs)))} ago`;
}
