import { ServiceError } from '@daysheaf/core';
import { ignoreReasons } from '../../http/createJsonClient.js';
import { ID_PREFERENCE } from '../openGraphCalendar.js';
import { getFolderMessagesPath } from './createFolderDirectory.js';
import { convertState, createListQuery, fetchMessage, MAX_PAGE_SIZE } from './graphMessages.js';

const DELTA_HEADERS = { Prefer: `${ID_PREFERENCE}, odata.maxpagesize=${MAX_PAGE_SIZE}` };
const STATE_FIELDS = ['id', 'parentFolderId', 'isRead', 'flag'];
// Every whole item has these. A draft can lack `from`.
const REQUIRED_FIELDS = ['receivedDateTime', 'conversationId', 'isRead', 'hasAttachments'];
// Each takes a request, so listing the folder anew is cheaper beyond this count.
const MAX_AMBIGUOUS_COUNT = 50;

const isRemoval = (item) => '@removed' in item;
const isWhole = (item) => REQUIRED_FIELDS.every((name) => name in item);
const isStateOnly = (item) =>
  Object.keys(item).every((name) => name.startsWith('@') || STATE_FIELDS.includes(name));

// A message can have several items in a round, in any order. Returns null if they disagree.
function mergeItems(items) {
  if (items.some(isRemoval)) return items.every(isRemoval) ? items[0] : null;
  const mergedItem = Object.assign({}, ...items);
  const isMerged = ([name, value]) =>
    name.startsWith('@') || JSON.stringify(value) === JSON.stringify(mergedItem[name]);
  return items.slice(0, -1).flatMap(Object.entries).every(isMerged) ? mergedItem : null;
}

async function readRound(client, folder, { items, lastPage }) {
  const itemsById = new Map();
  for (const item of items) itemsById.set(item.id, [...(itemsById.get(item.id) ?? []), item]);
  const [messages, updates, removedIds, ambiguousIds] = [[], [], [], []];
  for (const [id, messageItems] of itemsById) {
    const item = mergeItems(messageItems);
    if (!item) ambiguousIds.push(id);
    else if (isRemoval(item)) removedIds.push(id);
    else if (isWhole(item)) messages.push(item);
    else if (isStateOnly(item)) updates.push({ id, ...convertState(item) });
    else ambiguousIds.push(id);
  }
  if (ambiguousIds.length > MAX_AMBIGUOUS_COUNT) {
    throw new ServiceError('cursorExpired', `Over ${MAX_AMBIGUOUS_COUNT} items are ambiguous.`);
  }
  for (const id of ambiguousIds) {
    const message = await ignoreReasons(['notFound'], fetchMessage(client, id));
    if (message?.parentFolderId === folder.id) messages.push(message);
    else removedIds.push(id);
  }
  const deltaQuery = new URL(lastPage['@odata.deltaLink']).search;
  return { messages, updates, removedIds, deltaQuery };
}

/**
 * Runs the first round of a delta over the messages of `folder` from `fromMs` on.
 * @returns {Promise<{messages: object[], updates: object[], removedIds: string[],
 *   deltaQuery: string}>} `deltaQuery` is the query string of the next round.
 */
export async function startDelta(client, folder, fromMs) {
  const { $select, $filter } = createListQuery({ fromMs });
  const options = { query: { $select, $filter }, headers: DELTA_HEADERS };
  const listing = await client.listItems(`${getFolderMessagesPath(folder)}/delta`, options);
  return readRound(client, folder, listing);
}

/** Runs a later round, with a result like that of `startDelta`. Rejects with `cursorExpired`. */
export async function continueDelta(client, folder, deltaQuery) {
  const path = `${getFolderMessagesPath(folder)}/delta${deltaQuery}`;
  const request = client.listItems(path, { headers: DELTA_HEADERS });
  const listing = await ignoreReasons(['notFound', 'providerRefused'], request);
  if (!listing) throw new ServiceError('cursorExpired', 'Graph refused the delta token.');
  return readRound(client, folder, listing);
}
