import { ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { ignoreReasons } from '../../http/createJsonClient.js';
import { idSchema, parseToken } from '../../http/mail/deviceInput.js';
import { BATCH_SIZE } from './createGmailClient.js';
import { createListQuery, getFolderRule, isInFolder } from './gmailFolders.js';
import { createHeaders, fetchMetadata } from './gmailHeaders.js';
import { MAX_RESULT_COUNT } from './listMessageIds.js';

// Beyond these counts, listing the folder anew is cheaper.
const MAX_HISTORY_PAGE_COUNT = 10;
const MAX_ENTERED_COUNT = 200;

const cursorSchema = v.object({
  historyId: v.pipe(v.string(), v.regex(/^\d{1,20}$/)),
  pendingIds: v.array(idSchema),
});

/** `pendingIds` are messages that entered the folder before `historyId` and are yet to be read. */
export const createCursor = (historyId, pendingIds = []) =>
  JSON.stringify({ historyId, pendingIds });

/** Parses the result of `createCursor`. */
export const parseCursor = (cursor) => parseToken(cursorSchema, cursor);

async function fetchHistory(client, startHistoryId) {
  const records = [];
  let pageToken;
  for (let pageCount = 0; pageCount < MAX_HISTORY_PAGE_COUNT; pageCount += 1) {
    // With a `labelId`, the history omits messages that have lost that label.
    const query = { startHistoryId, maxResults: MAX_RESULT_COUNT, pageToken };
    const page = await ignoreReasons(['notFound'], client.sendCall('listHistory', { query }));
    if (!page) throw new ServiceError('cursorExpired', 'startHistoryId has expired.');
    records.push(...(page.history ?? []));
    pageToken = page.nextPageToken;
    if (!pageToken) return { records, historyId: page.historyId };
  }
  throw new ServiceError('cursorExpired', `The history exceeds ${MAX_HISTORY_PAGE_COUNT} pages.`);
}

// `labelStates` maps each added or removed label to whether the message has it in the end.
function mergeRecords(records, pendingIds) {
  const createChange = (id, isAdded) => ({ id, isAdded, labelStates: new Map() });
  const changesById = new Map(pendingIds.map((id) => [id, createChange(id, true)]));
  for (const record of records) {
    for (const type of ['messagesAdded', 'labelsAdded', 'labelsRemoved', 'messagesDeleted']) {
      for (const { message, labelIds = [] } of record[type] ?? []) {
        const change = changesById.get(message.id) ?? createChange(message.id, false);
        change.isAdded ||= type === 'messagesAdded';
        change.isDeleted = type === 'messagesDeleted';
        change.labelIds = message.labelIds;
        for (const labelId of labelIds) change.labelStates.set(labelId, type === 'labelsAdded');
        changesById.set(message.id, change);
      }
    }
  }
  return [...changesById.values()];
}

// Gmail can omit a message's `labelIds` from the history. Reading the message then decides.
function classifyChange(change, folderId) {
  const { isAdded, isDeleted, labelIds, labelStates } = change;
  const { labelId, excludedLabelIds } = getFolderRule(folderId);
  const hasChanged = (id) => labelStates.has(id);
  if (isDeleted) return 'removed';
  if (!isAdded && ![labelId, ...excludedLabelIds].some(hasChanged)) {
    return ['UNREAD', 'STARRED'].some(hasChanged) ? 'marked' : 'unchanged';
  }
  const isOutside =
    labelStates.get(labelId) === false ||
    excludedLabelIds.some((id) => labelStates.get(id)) ||
    (labelIds && !isInFolder(change, folderId));
  return isOutside ? 'removed' : 'entered';
}

const createUpdate = ({ id, labelStates }) => ({
  id,
  ...(labelStates.has('UNREAD') && { unread: labelStates.get('UNREAD') }),
  ...(labelStates.has('STARRED') && { flagged: labelStates.get('STARRED') }),
});

/**
 * Lists a folder's changes from the mailbox's history. Only messages that may have entered the
 * folder are read: one batch per call, the latest first.
 * @param {object} client
 * @param {{folderId: string, historyId: string, pendingIds: string[]}} request
 */
export async function listGmailChanges(client, { folderId, historyId, pendingIds }) {
  const history = await fetchHistory(client, historyId);
  const changes = mergeRecords(history.records, pendingIds);
  const selectChanges = (type) => changes.filter((item) => classifyChange(item, folderId) === type);
  const enteredIds = selectChanges('entered').map(({ id }) => id);
  if (enteredIds.length > MAX_ENTERED_COUNT) {
    throw new ServiceError('cursorExpired', `Over ${MAX_ENTERED_COUNT} messages entered folderId.`);
  }
  const fetchedIds = enteredIds.slice(-BATCH_SIZE);
  const remainingIds = enteredIds.slice(0, -BATCH_SIZE);
  const fetchedMessages = await fetchMetadata(client, fetchedIds);
  const messages = fetchedMessages.filter((message) => isInFolder(message, folderId));
  const query = createListQuery({ folderId });
  return {
    cursor: createCursor(history.historyId, remainingIds),
    hasMore: remainingIds.length > 0,
    headers: await createHeaders(client, messages, { folderId, query }),
    updates: selectChanges('marked').map(createUpdate),
    removedIds: [
      ...selectChanges('removed').map(({ id }) => id),
      ...fetchedIds.filter((id) => !messages.some((message) => message.id === id)),
    ],
    presentIds: null,
  };
}
