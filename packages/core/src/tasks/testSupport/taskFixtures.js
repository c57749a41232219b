import { createRepeat, joinDueAt, taskCollection } from '../index.js';

export const BERLIN = 'Europe/Berlin';

/** Zones with half-hour offsets or changes, or changes at midnight, and the extreme offsets. */
export const TIME_ZONES = [
  BERLIN,
  'America/Los_Angeles',
  'America/Nuuk',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Returns a task with default values for the fields that are not given. */
export const createTask = (id, fields) => ({
  ...taskCollection.defaults,
  id,
  title: id,
  createdAt: 0,
  ...fields,
});

/** Returns a task that is due on the anchor of its repeat. */
export function createRepeatingTask(rule, startDate, repeatFields) {
  const repeat = createRepeat({ rule, startDate, timeZone: BERLIN, ...repeatFields });
  const dueAt = joinDueAt({ date: startDate, time: repeat.time }, repeat.timeZone);
  return createTask('series', { dueAt, repeat });
}

/** Returns a task without subtasks after the writes that a `TaskPlanner` makes to it. */
export function applyPlanner(task, planWrites, context) {
  const writes = planWrites(task, { timeZone: BERLIN, listSubtasks: () => [], ...context });
  return { ...task, ...writes.find(({ id }) => id === task.id)?.fields };
}
