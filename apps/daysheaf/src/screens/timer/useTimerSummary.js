import { getLocalDate } from '@daysheaf/core';
import { hasTimerEnded } from '@daysheaf/core/timerState';
import { selectClock } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { selectTimers } from './timerSelectors.js';

/** @type {(endAt: number, formatter: object) => string} The time, with its day unless that is today. */
export const formatEndTime = (endAt, { today, timeZone, formatInstant, formatTime }) =>
  getLocalDate(endAt, timeZone) === today ? formatTime(endAt) : formatInstant(endAt);

/** @returns {string | null} What has ended, or else the next end. It changes only with the timers. */
export function useTimerSummary() {
  const formatter = useFormatter();
  return useSelector((state) => {
    const timers = selectTimers(state);
    const endTimes = timers.flatMap(({ endAt }) => endAt ?? []);
    if (timers.some((timer) => hasTimerEnded(timer, selectClock(state).nowMs))) return 'Time’s up';
    if (endTimes.length === 0) return timers.length > 0 ? 'Paused' : null;
    const endText = formatEndTime(Math.min(...endTimes), formatter);
    return `${endTimes.length > 1 ? 'Next ends' : 'Ends'} ${endText}`;
  });
}
