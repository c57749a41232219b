import { getOrCompute } from '../getOrCompute.js';
import { COLLECTIONS } from '../records/collections.js';
import { getRecordKey } from '../records/recordContent.js';
import { getDeletedAt } from './deletionTimes.js';

/** @typedef {{collection: string, id: string, record: object}} Deletion */

/**
 * @typedef {object} TrashEntry
 * @property {string} key
 * @property {string} collection Of `record`.
 * @property {object} record The record after which the entry is named.
 * @property {string} title
 * @property {number} deletedAt
 * @property {Deletion[]} deletions What restoring it restores. An entry of siblings is named after
 *   their parent, but does not include it.
 * @property {Deletion[]} descendants `deletions` without the named record.
 */

function createNode(deletion) {
  const deletedAt = getDeletedAt(deletion.record);
  return { key: getRecordKey(deletion), deletion, deletedAt, owner: null };
}

function listParentReferences({ collection, record }) {
  return Object.entries(COLLECTIONS[collection].trash.parentFields ?? {})
    .filter(([fieldName]) => record[fieldName])
    .map(([fieldName, name]) => ({ collection: name, id: record[fieldName] }));
}

const findRoot = (node) => (node.owner ? findRoot(node.owner) : node);

function assignOwners(nodes) {
  const nodesByKey = new Map(nodes.map((node) => [node.key, node]));
  for (const child of nodes) {
    // Edits on two devices can make records each other's parent.
    child.owner = listParentReferences(child.deletion)
      .map((reference) => nodesByKey.get(getRecordKey(reference)))
      .find((parent) => parent?.deletedAt === child.deletedAt && findRoot(parent) !== child);
  }
}

// Keeps siblings in one entry where their parent has returned without them, as the default calendar
// does for a new event.
function assignSiblingOwners(nodes, findRecord) {
  const groupsByKey = new Map();
  for (const child of nodes.filter(({ owner }) => !owner)) {
    const [reference] = listParentReferences(child.deletion);
    const record = reference && findRecord(reference);
    const hasReturned = !record?.deleted && record?.fieldUpdatedAt.deleted > child.deletedAt;
    if (!hasReturned) continue;
    const group = getOrCompute(
      groupsByKey,
      `${getRecordKey(reference)}/${child.deletedAt}`,
      (key) => ({
        owner: { key, deletion: { ...reference, record }, deletedAt: child.deletedAt },
        children: [],
      }),
    );
    group.children.push(child);
  }
  for (const { owner, children } of groupsByKey.values()) {
    if (children.length > 1) children.forEach((child) => (child.owner = owner));
  }
}

function createEntry({ key, deletion: { collection, record }, deletedAt }) {
  const title = record[COLLECTIONS[collection].trash.titleField];
  return { key, collection, record, title, deletedAt, deletions: [], descendants: [] };
}

/**
 * Lists what Trash shows. A record that was deleted in one write with its parent belongs to the
 * parent's entry.
 * @param {Deletion[]} deletions Records with content, of collections that have a `trash` option.
 * @param {(reference: {collection: string, id: string}) => object | undefined} findRecord
 * @returns {TrashEntry[]} Newest first.
 */
export function listTrashEntries(deletions, findRecord) {
  const nodes = deletions
    .filter(({ collection, record }) => !COLLECTIONS[collection].trash.isHidden?.(record))
    .map(createNode);
  assignOwners(nodes);
  assignSiblingOwners(nodes, findRecord);

  const entriesByRoot = new Map();
  for (const node of nodes) {
    const entry = getOrCompute(entriesByRoot, findRoot(node), createEntry);
    entry.deletions.push(node.deletion);
    if (node.owner) entry.descendants.push(node.deletion);
  }
  return [...entriesByRoot.values()].sort(
    (left, right) => right.deletedAt - left.deletedAt || (left.key < right.key ? -1 : 1),
  );
}
