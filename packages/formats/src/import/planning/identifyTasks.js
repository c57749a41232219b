import { getOrCompute } from '@daysheaf/core';
import { deriveId } from '../../deriveId.js';
import { adoptScopesOfOriginals } from './adoptScopesOfOriginals.js';
import { getWholeTitle } from './fitTask.js';
import { createOccurrenceCounter, deriveScope, joinId } from './itemIds.js';
import { getNameKey } from './texts.js';

// Shorter ids are often row numbers, which change between exports and which other files share.
const MIN_UNIQUE_KEY_LENGTH = 16;

// Gives each item its `parent` and its top-level `root`. A cycle is cut where it closes.
async function linkParents(items, itemsByKey, pause) {
  for (const item of items) {
    await pause();
    const chain = new Set();
    let ancestor = item;
    while (ancestor && !ancestor.root) {
      chain.add(ancestor);
      const [parent] = itemsByKey.get(ancestor.task.parentKey) ?? [];
      ancestor.parent = chain.has(parent) ? undefined : parent;
      ancestor = ancestor.parent;
    }
    for (const link of [...chain].reverse()) link.root = link.parent?.root ?? link;
  }
}

async function listItems(file, planner) {
  const items = [];
  const itemsByKey = new Map();
  for (const task of file.tasks) {
    await planner.pause();
    const item = { task, title: getWholeTitle(task) };
    if (!item.title) {
      planner.skip(file.name, 'A task has no title.');
      continue;
    }
    items.push(item);
    if (task.key) getOrCompute(itemsByKey, task.key, () => []).push(item);
  }
  await linkParents(items, itemsByKey, planner.pause);
  for (const item of items) {
    const { key } = item.task;
    item.hasUniqueKey = key?.length >= MIN_UNIQUE_KEY_LENGTH && itemsByKey.get(key).length === 1;
  }
  return items;
}

// Tasks without an id of their own are grouped by list, since two lists can have equal tasks.
async function groupItems(file, items, pause) {
  const fileKey = getNameKey(file.name);
  const groups = new Map();
  for (const item of items) {
    await pause();
    if (item.hasUniqueKey) {
      item.id = deriveId('task', file.readerId, item.task.key);
      continue;
    }
    const group = getOrCompute(groups, getNameKey(item.root.task.listName) || fileKey, (key) => ({
      name: file.name,
      scope: deriveScope(key),
      isNamedByFile: fileKey.includes(key),
      countOccurrence: createOccurrenceCounter(),
      items: [],
    }));
    const identity = JSON.stringify([item.title, item.parent?.title ?? '']).normalize('NFC');
    item.fingerprint = deriveId(file.readerId, identity, group.countOccurrence(identity));
    group.items.push(item);
  }
  return [...groups.values()];
}

// Two files of one import can have the same name. A task that differs between them is kept twice.
async function assignIds(groups, pause) {
  const detailsById = new Map();
  for (const { scope, items } of groups) {
    for (const item of items) {
      await pause();
      const { notes = '', dueAt = null, done = false } = item.task;
      const details = `${dueAt} ${done} ${notes}`;
      const id = joinId(scope, item.fingerprint);
      const isFirstVersion = getOrCompute(detailsById, id, () => details) === details;
      item.id = isFirstVersion ? id : joinId(scope, deriveId(item.fingerprint, details));
    }
  }
}

/**
 * Derives the ids of the tasks of all files. docs/import-formats.md has the rules.
 * @param {object[]} files Of an `ImportContent`.
 * @param {import('./createPlanner.js').Planner} planner
 * @returns {Promise<{id: string, task: object, title: string, parent?: object, root: object}[]>} In
 *   file order. A task that is in two files has the same id twice.
 */
export async function identifyTasks(files, planner) {
  const itemLists = [];
  const groupLists = [];
  for (const file of files.filter(({ tasks }) => tasks.length > 0)) {
    itemLists.push(await listItems(file, planner));
    groupLists.push(await groupItems(file, itemLists.at(-1), planner.pause));
  }
  const groups = groupLists.flat();
  if (groups.length > 0) await adoptScopesOfOriginals(groups, planner);
  await assignIds(groups, planner.pause);
  return itemLists.flat();
}
