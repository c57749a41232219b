import { getDeadlineMs, getTaskReminderTime, hasDueTime } from '@daysheaf/core';
import { createTimeFinder } from '@daysheaf/core/notifications';
import { selectRecords } from '../../records/recordSelectors.js';
import { completeTasks } from '../../tasks/taskThunks.js';

const collection = 'tasks';

function createSchedule(task, fireAt, { timeZone, formatTimeFrom }) {
  const describeDue = () =>
    hasDueTime(task.dueAt) ? formatTimeFrom(getDeadlineMs(task, timeZone), fireAt) : 'today';
  return {
    id: `${collection}/${task.id}`,
    kind: 'reminder',
    updatedAt: task.updatedAt,
    findNext: createTimeFinder([fireAt]),
    describe: () => ({
      title: task.title,
      body: `Due ${describeDue()}`,
      link: { toolId: collection, noun: 'task', id: task.id },
    }),
  };
}

/** @type {import('./index.js').NotificationSource['list']} */
function listSchedules(state, context) {
  const schedules = [];
  for (const task of selectRecords(state, collection)) {
    const fireAt = getTaskReminderTime(task, context.timeZone);
    if (fireAt !== null) schedules.push(createSchedule(task, fireAt, context));
  }
  return { schedules };
}

/** @type {import('./index.js').NotificationSource['complete']} */
function completeTask(id) {
  return completeTasks([id]);
}

/** @type {import('./index.js').NotificationSource} */
export const taskSource = {
  id: collection,
  setting: 'reminders',
  // Listing the records at each edit would delay its paint.
  selectors: [(state) => state.replica.shardsByCollection[collection]],
  list: listSchedules,
  complete: completeTask,
};
