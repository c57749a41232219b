import { DAY_MS } from '@daysheaf/config';
import { getOrCompute } from '../getOrCompute.js';
import { COLLECTIONS } from '../records/collections.js';
import { getRecordKey } from '../records/recordContent.js';
import { getDeletedAt, hasAdjustedDeletionTime } from './deletionTimes.js';

const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;

/** @typedef {{collection: string, id: string, record: object}} Deletion */

/**
 * @typedef {object} TrashEntry
 * @property {string} key
 * @property {string} collection Of the record after which the entry is named.
 * @property {string} title
 * @property {number} deletedAt
 * @property {Deletion[]} deletions What restoring it restores. An entry of siblings is named after
 *   their parent, but does not include it.
 * @property {Deletion[]} descendants `deletions` without the named record.
 */

// `clockMs` is what the deleting device's clock showed, which all records of one write share.
function createNode(deletion) {
  const deletedAt = getDeletedAt(deletion.record);
  const isAdjusted = hasAdjustedDeletionTime(deletion.record);
  const clockMs = isAdjusted ? 0 : deletedAt;
  return { key: getRecordKey(deletion), deletion, deletedAt, isAdjusted, clockMs, owner: null };
}

function listParentReferences({ collection, record }) {
  return Object.entries(COLLECTIONS[collection].trash.parentFields ?? {})
    .filter(([fieldName]) => record[fieldName])
    .map(([fieldName, name]) => ({ collection: name, id: record[fieldName] }));
}

function listParentLinks(nodes) {
  const nodesByKey = new Map(nodes.map((node) => [node.key, node]));
  return nodes.flatMap((child) =>
    listParentReferences(child.deletion)
      .map((reference) => ({ child, parent: nodesByKey.get(getRecordKey(reference)) }))
      .filter(({ parent }) => parent),
  );
}

const findRoot = (node) => (node.owner ? findRoot(node.owner) : node);

function isSameWrite({ child, parent }) {
  return child.isAdjusted ? child.deletedAt >= parent.clockMs : child.deletedAt === parent.clockMs;
}

function assignOwners(links) {
  // A parent whose own time was adjusted takes the latest clock reading of its children.
  for (const { child, parent } of links) {
    const skewMs = parent.deletedAt - child.deletedAt;
    if (parent.isAdjusted && !child.isAdjusted && skewMs >= 0 && skewMs <= MAX_CLOCK_SKEW_MS) {
      parent.clockMs = Math.max(parent.clockMs, child.deletedAt);
    }
  }
  for (const { child, parent } of links.filter(isSameWrite)) {
    // Edits on two devices can make records each other's parent.
    if (findRoot(parent) !== child) child.owner ??= parent;
  }
}

// Keeps siblings in one entry where their parent has returned without them, as the default calendar
// does for a new event, or where its deletion time is too far off to compare.
function assignSiblingOwners(nodes, findRecord) {
  const groupsByKey = new Map();
  for (const child of nodes.filter(({ owner }) => !owner)) {
    const [reference] = listParentReferences(child.deletion);
    const record = reference && findRecord(reference);
    const isParentLater = record?.fieldUpdatedAt.deleted > child.deletedAt;
    if (!isParentLater || (record.deleted && !hasAdjustedDeletionTime(record))) continue;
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

function createEntry({ key, deletion: { collection, record }, clockMs, deletedAt }) {
  const title = record[COLLECTIONS[collection].trash.titleField];
  return {
    key,
    collection,
    title,
    deletedAt: clockMs || deletedAt,
    deletions: [],
    descendants: [],
  };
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
  assignOwners(listParentLinks(nodes));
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
