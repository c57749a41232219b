import { getLocalDate } from '../time/localDates.js';
import { getDeadlineMs, getScheduledParts, joinDueAt } from './dueDates.js';
import { getTaskPosition } from './sortTasks.js';

/**
 * @typedef {{id: string, fields: object, undoFields?: object}} TaskWrite `undoFields` is written
 *   to undo the creation of a record.
 * @typedef {object} TaskContext
 * @property {number} nowMs
 * @property {string} timeZone
 * @property {(id: string) => object | undefined} findTask Ignores deleted tasks.
 * @property {(id: string) => object[]} listSubtasks
 * @typedef {(task: object, context: TaskContext) => TaskWrite[]} TaskPlanner
 */

// Positions are about as large as epoch milliseconds, where a double resolves 0.0005.
const MIN_POSITION_STEP = 0.01;

/**
 * @param {object} task
 * @param {{date: string | null, time: string | null}} dueParts
 * @param {string} timeZone
 * @returns {object} The changes that move only the open occurrence. Without a date, repeats end.
 */
export function createDueChanges({ repeat }, dueParts, timeZone) {
  return {
    dueAt: joinDueAt(dueParts, timeZone),
    repeat: repeat && dueParts.date ? { ...repeat, timeZone } : null,
  };
}

/**
 * Moves a task to `date`. It keeps its time, unless that has passed today.
 * @param {object} task
 * @param {TaskContext & {date: string | null}} context
 * @returns {TaskWrite[]}
 */
export function planRescheduling(task, { date, nowMs, timeZone }) {
  const fields = createDueChanges(task, { ...getScheduledParts(task, timeZone), date }, timeZone);
  const hasTimePassed =
    date === getLocalDate(nowMs, timeZone) && getDeadlineMs(fields, timeZone) <= nowMs;
  return [{ id: task.id, fields: hasTimePassed ? { ...fields, dueAt: date } : fields }];
}

/**
 * Writes `fields` to a task and its subtasks. An open completion, which an app without repeats can
 * leave, becomes a task of its own, so that deleting it does not count as a withdrawal.
 * @param {object} task
 * @param {TaskContext & {fields: object}} context
 * @returns {TaskWrite[]}
 */
export function planCascade(task, { fields, listSubtasks }) {
  return [task, ...listSubtasks(task.id)].map(({ id, done, completionOf }) => ({
    id,
    fields: completionOf && !done ? { ...fields, completionOf: null } : fields,
  }));
}

/**
 * Gives one task a position between its new neighbours. Where they leave no room, the tasks before
 * it get new positions too.
 * @param {object[]} tasks At least two, in manual order.
 * @param {number} fromIndex
 * @param {number} toIndex
 * @returns {TaskWrite[]}
 */
export function planReordering(tasks, fromIndex, toIndex) {
  const movedTasks = tasks.filter((_, index) => index !== fromIndex);
  movedTasks.splice(toIndex, 0, tasks[fromIndex]);
  const getPosition = (index) => getTaskPosition(movedTasks[index]);
  const endPosition =
    toIndex + 1 < tasks.length ? getPosition(toIndex + 1) : getPosition(toIndex - 1) + 2;
  const getStep = (index) =>
    index === 0 ? 1 : (endPosition - getPosition(index - 1)) / (toIndex - index + 2);

  let startIndex = toIndex;
  while (getStep(startIndex) < MIN_POSITION_STEP) startIndex -= 1;
  return movedTasks.slice(startIndex, toIndex + 1).map(({ id }, index, { length }) => ({
    id,
    fields: { position: endPosition - (length - index) * getStep(startIndex) },
  }));
}
