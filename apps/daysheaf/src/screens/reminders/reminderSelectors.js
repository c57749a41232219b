import { DAY_MS } from '@daysheaf/config';
import { groupReminders } from '@daysheaf/core';
import { selectClock, selectRecords } from '@daysheaf/store';

/** @type {(state: object) => object} The result of `groupReminders`. */
export const selectReminderGroups = (state) =>
  groupReminders(selectRecords(state, 'reminders'), selectClock(state));

/** @type {(state: object) => object[]} The statuses that are due or fire within 24 hours. */
export function selectImminentReminders(state) {
  const { due, upcoming } = selectReminderGroups(state);
  const untilMs = selectClock(state).nowMs + DAY_MS;
  return due.concat(upcoming.filter(({ dueAt, nextAt }) => dueAt === null && nextAt <= untilMs));
}
