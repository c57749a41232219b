import { formatRingDelay } from '@daysheaf/core';
import { selectClock, selectNotificationSettings } from '@daysheaf/store';

/**
 * @param {object} state
 * @param {{ringAt: number, snoozeCount: number}} ring
 * @param {object} formatter
 * @returns {string} For example `Rings in 7 h 20 min` or `Snoozed until 07:09`.
 */
export function describeRing(state, { ringAt, snoozeCount }, { formatTime }) {
  const delayMs = ringAt - selectClock(state).nowMs;
  const suffix = selectNotificationSettings(state).alarms ? '' : ', but not on this device';
  if (delayMs <= 0) return `Ringing now${suffix}`;
  if (snoozeCount > 0) return `Snoozed until ${formatTime(ringAt)}${suffix}`;
  return `Rings in ${formatRingDelay(delayMs)}${suffix}`;
}
