import { getOrCompute } from '@daysheaf/core';
import { deriveId } from '../../deriveId.js';
import { getWholeTitle } from './fitTask.js';
import { createOccurrenceCounter, deriveScope, indexImportedIds, joinId } from './itemIds.js';
import { getNameKey } from './texts.js';

// Shorter ids are often row numbers, which change between exports and which other files share.
const MIN_UNIQUE_KEY_LENGTH = 16;
const MAX_CANDIDATE_COUNT = 20;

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

// A copy has only known tasks, and most of those that remain. The comparison of details tells it
// from another project that was made from the same template.
async function isCopyOf(scope, { items }, storedCount, { getRecord, pause }) {
  let liveCount = 0;
  let equalCount = 0;
  for (const { task, fingerprint } of items) {
    await pause();
    const record = getRecord('tasks', joinId(scope, fingerprint));
    if (!record) return false;
    if (record.deleted) continue;
    liveCount += 1;
    const hasSameDate = record.repeat || record.dueAt === (task.dueAt ?? null);
    const firstLine = (task.notes ?? '')
      .trim()
      .split(/[\r\n]/, 1)[0]
      .slice(0, 100);
    if (hasSameDate && record.notes.includes(firstLine)) equalCount += 1;
  }
  return 2 * liveCount > storedCount && 2 * equalCount >= liveCount;
}

async function adoptScopesOfOriginals(groups, planner) {
  const storedIds = await indexImportedIds(planner.listRecords('tasks'), planner.pause);
  const claimedScopes = new Set(groups.map(({ scope }) => scope));
  for (const group of groups) {
    await planner.pause();
    if (!group.isNamedByFile || storedIds.countsByScope.has(group.scope)) continue;
    const [rarestScopes = []] = group.items
      .map(({ fingerprint }) => storedIds.scopesByFingerprint.get(fingerprint))
      .filter(Boolean)
      .sort((left, right) => left.length - right.length);
    for (const scope of rarestScopes.slice(0, MAX_CANDIDATE_COUNT)) {
      if (claimedScopes.has(scope)) continue;
      if (!(await isCopyOf(scope, group, storedIds.countsByScope.get(scope), planner))) continue;
      claimedScopes.add(scope);
      group.scope = scope;
      planner.infer(
        group.name,
        'It has the same tasks as a file that was imported under another name, so it counts as a copy of that file.',
      );
      break;
    }
  }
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
