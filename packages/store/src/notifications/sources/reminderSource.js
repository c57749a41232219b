import { findReminderTime } from '@daysheaf/core';
import { selectRecords } from '../../records/recordSelectors.js';
import { updateRecord } from '../../records/recordThunks.js';

const collection = 'reminders';
const selectReminders = (state) => selectRecords(state, collection);

function createSchedule(reminder, { timeZone, formatTime }) {
  const { id, title, fireAt, repeat, doneUntil, updatedAt } = reminder;
  return {
    id: `${collection}/${id}`,
    kind: 'reminder',
    updatedAt,
    findNext: (afterMs) => findReminderTime(reminder, afterMs, timeZone),
    // After a change of zone, a repeating reminder no longer has the instant at which it fired.
    isOpen: (occurrenceAt) => occurrenceAt > doneUntil && (!!repeat || occurrenceAt === fireAt),
    describe: (occurrenceAt) => ({
      title,
      body: `Reminder for ${formatTime(occurrenceAt)}`,
      link: { toolId: collection, noun: 'reminder', id },
    }),
  };
}

/** @type {import('./index.js').NotificationSource['list']} */
function listSchedules(state, context) {
  const reminders = selectReminders(state).filter(({ active }) => active);
  return { schedules: reminders.map((reminder) => createSchedule(reminder, context)) };
}

/** @type {import('./index.js').NotificationSource['complete']} */
function completeReminder(id, doneUntil) {
  return updateRecord({ collection, id, changes: { doneUntil } });
}

/** @type {import('./index.js').NotificationSource} */
export const reminderSource = {
  id: collection,
  setting: 'reminders',
  selectors: [selectReminders],
  list: listSchedules,
  complete: completeReminder,
};
