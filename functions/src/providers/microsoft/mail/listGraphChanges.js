import { ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { computeDigest } from '../../../database/computeDigest.js';
import { parseToken, timeSchema } from '../../http/mail/deviceInput.js';
import { getFolderMessagesPath } from './createFolderDirectory.js';
import {
  convertMessage,
  convertState,
  createListQuery,
  getReceivedAt,
  linkQuerySchema,
  MAX_PAGE_SIZE,
} from './graphMessages.js';
import { continueDelta, startDelta } from './messageDelta.js';

// A filtered delta stops at this count, and an unfiltered one enumerates the whole folder first.
const MAX_DELTA_ITEM_COUNT = 5_000;
// So a delta follows a window of the newest messages, with room for those that arrive later.
const MAX_WINDOW_SIZE = 4_000;
// The device's messages before that window, the tail, are listed and compared by a digest.
const MAX_TAIL_SIZE = 6_000;

const stateSchema = v.object({
  since: timeSchema,
  windowStartMs: timeSchema,
  tailDigest: v.string(),
  deltaQuery: linkQuerySchema,
  itemCount: v.number(),
});
const cursorSchema = v.object({ state: v.nullable(stateSchema) });

/** The cursor of a first page. Mail has no `$deltatoken=latest`, so the delta starts later. */
export const INITIAL_CURSOR = JSON.stringify({ state: null });

async function findWindowStartMs(client, folder, since) {
  const query = { $select: 'id,receivedDateTime', $skip: MAX_WINDOW_SIZE, $top: 1 };
  const { items } = await client.listItems(getFolderMessagesPath(folder), {
    query: { ...createListQuery({ fromMs: since }), ...query },
    hasEnough: ({ length }) => length > 0,
  });
  return items.length > 0 ? getReceivedAt(items[0]) + 1_000 : since;
}

async function listTail(client, folder, { since, windowStartMs, query }) {
  if (since >= windowStartMs) return [];
  const { items } = await client.listItems(getFolderMessagesPath(folder), {
    query: { ...createListQuery({ fromMs: since, beforeMs: windowStartMs }), ...query },
    hasEnough: ({ length }) => length > MAX_TAIL_SIZE,
  });
  if (items.length <= MAX_TAIL_SIZE) return items;
  throw new ServiceError('cursorExpired', `The tail exceeds ${MAX_TAIL_SIZE} messages.`);
}

function computeTailDigest(messages) {
  const states = messages.map((message) => JSON.stringify([message.id, convertState(message)]));
  return computeDigest(states.sort().join());
}

async function listAllMessages(client, folder, since) {
  const windowStartMs = await findWindowStartMs(client, folder, since);
  const { deltaQuery, ...delta } = await startDelta(client, folder, windowStartMs);
  const query = { $top: MAX_PAGE_SIZE };
  const tail = await listTail(client, folder, { since, windowStartMs, query });
  const messages = [...delta.messages, ...tail];
  const itemCount = delta.messages.length;
  return {
    ...delta,
    messages,
    presentIds: messages.map(({ id }) => id),
    state: { since, windowStartMs, tailDigest: computeTailDigest(tail), deltaQuery, itemCount },
  };
}

// Resolves to null when the delta of `state` cannot give every change.
async function listChangedMessages(client, folder, state) {
  const query = { $select: 'id,isRead,flag', $top: 1_000 };
  const tail = await listTail(client, folder, { ...state, query });
  if (computeTailDigest(tail) !== state.tailDigest) return null;
  const { deltaQuery, ...delta } = await continueDelta(client, folder, state.deltaQuery);
  const itemCount = state.itemCount + delta.messages.length;
  if (itemCount >= MAX_DELTA_ITEM_COUNT) return null;
  return { ...delta, presentIds: null, state: { ...state, deltaQuery, itemCount } };
}

/**
 * Lists a folder's changes. The first call, and one with an earlier `since` than before, start a
 * delta and give every header from `since` on.
 * @param {object} client
 * @param {object | null} folder The mailFolder resource; null for a missing standard folder.
 * @param {{folderId: string, cursor: string, since: number}} request
 */
export async function listGraphChanges(client, folder, { folderId, cursor, since }) {
  const formerState = parseToken(cursorSchema, cursor).state;
  let changes = folder ? null : { messages: [], updates: [], removedIds: [], presentIds: [] };
  if (since >= formerState?.since)
    changes ??= await listChangedMessages(client, folder, formerState);
  changes ??= await listAllMessages(client, folder, since);
  const { state = null, messages, ...lists } = changes;
  return {
    ...lists,
    cursor: JSON.stringify({ state }),
    hasMore: false,
    headers: messages.map((message) => convertMessage(message, folderId)),
    unreadCount: folder?.unreadItemCount ?? 0,
  };
}
