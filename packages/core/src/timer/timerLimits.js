import { HOUR_MS } from '@daysheaf/config';

/** The limits of timers. Each running timer claims one of the 64 notifications that iOS keeps. */
export const TIMER_LIMITS = Object.freeze({
  timerCount: 10,
  recentCount: 6,
  nameLength: 100,
  durationMs: 99 * HOUR_MS,
});

/** For each limit, the message to the user who exceeds it. */
export const TIMER_LIMIT_MESSAGES = Object.freeze({
  tooShort: 'Set at least 1 second.',
  tooLong: `A timer can run for up to ${TIMER_LIMITS.durationMs / HOUR_MS} hours.`,
  tooMany: `You can have up to ${TIMER_LIMITS.timerCount} timers. Stop or delete one first.`,
});

/** An edit that would exceed a limit. Its `message` is for the user. */
export class TimerLimitError extends Error {
  name = 'TimerLimitError';
}
