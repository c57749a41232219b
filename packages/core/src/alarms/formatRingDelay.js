import { HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { formatDuration } from '../time/durations.js';

const MINUTES_PER_DAY = 24 * 60;

/**
 * @param {number} delayMs
 * @returns {string} For example `7 h 20 min` or `2 days 5 h`. It is rounded up to a minute, and
 *   from one day to an hour.
 */
export function formatRingDelay(delayMs) {
  const minuteCount = Math.max(Math.ceil(delayMs / MINUTE_MS), 1);
  if (minuteCount < MINUTES_PER_DAY) return formatDuration(minuteCount);
  const hourCount = Math.ceil(delayMs / HOUR_MS);
  const dayCount = Math.floor(hourCount / 24);
  return `${dayCount} ${dayCount === 1 ? 'day' : 'days'} ${formatDuration((hourCount % 24) * 60)}`.trim();
}
