import { CALENDAR_COLOURS, LIMITS } from '@daysheaf/config';
import { createContainerFinder } from './createContainerFinder.js';
import { fitTask } from './fitTask.js';
import { hasSameDueAt } from './hasSameDueAt.js';
import { identifyTasks } from './identifyTasks.js';
import { createParagraphs, toTimestamp } from './texts.js';

const INBOX_PATTERN = /^\s*inbox\s*$/i;

// A task that is known only by its title can be another one, such as next month's "Pay rent".
function reportOtherDate({ id, task, title, hasUniqueKey }, planner) {
  const record = planner.getLiveRecord('tasks', id);
  if (hasUniqueKey || !record || !task.dueAt || hasSameDueAt(record, task)) return;
  planner.skip(title, 'A task with this title is already here, and keeps its own due date.');
}

/**
 * Plans the tasks of all files, and their lists.
 * @param {object[]} files Of an `ImportContent`.
 * @param {import('./createPlanner.js').Planner} planner
 * @returns {Promise<import('../importTypes.js').ImportedNote[]>} The notes too long for a task.
 */
export async function planTasks(files, planner) {
  const items = await identifyTasks(files, planner);
  const findListId = createContainerFinder(planner, {
    collection: 'taskLists',
    maxNameLength: LIMITS.taskListNameLength,
    createFields: (index) => ({ colour: CALENDAR_COLOURS[index % CALENDAR_COLOURS.length].hex }),
  });
  function getListId({ id, task }) {
    const record = planner.getLiveRecord('tasks', id);
    if (record) return record.listId;
    return INBOX_PATTERN.test(task.listName) ? null : findListId(task.listName);
  }

  const subtaskRecords = [];
  const overflowNotes = [];
  for (const [index, item] of items.entries()) {
    await planner.pause();
    const { id, task, parent, root } = item;
    if (!planner.claim('tasks', id)) {
      reportOtherDate(item, planner);
      continue;
    }
    const { fields, explanations, longNotes } = fitTask(task, parent === root ? '' : parent?.title);
    for (const explanation of explanations) planner.omit(fields.title, explanation);
    if (longNotes) {
      const document = { type: 'doc', content: createParagraphs(longNotes) };
      overflowNotes.push({ key: id, folderPath: [], title: fields.title, document });
    }
    fields.listId = getListId(root);
    fields.parentId = parent ? root.id : null;
    fields.position = planner.nowMs - items.length + index;
    // Without `updatedAt`, the import is the last edit, and no earlier due time counts as missed.
    const createdAt = toTimestamp(task.createdAt);
    const record = {
      collection: 'tasks',
      id,
      fields,
      ...(createdAt < planner.nowMs && { createdAt }),
    };
    if (parent) subtaskRecords.push(record);
    else planner.addRecord(record);
  }
  for (const record of subtaskRecords) planner.addRecord(record);
  return overflowNotes;
}
