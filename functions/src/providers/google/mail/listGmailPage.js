import { parseToken, positionSchema } from '../../http/mail/deviceInput.js';
import { BATCH_SIZE } from './createGmailClient.js';
import { createListQuery, isInFolder } from './gmailFolders.js';
import { createHeaders, fetchMetadata, getReceivedAt } from './gmailHeaders.js';
import { addTimeRange, listMessageIds } from './listMessageIds.js';

// More ids than the quota lets one call read, so that running out of them means the listing's end.
const ID_COUNT = 300;

// `mayRepeat` means that the position's message has left, so that its whole second is listed again.
async function listIdsAfter(client, query, position) {
  if (!position) return { ids: await listMessageIds(client, query, ID_COUNT) };
  const toMs = position.receivedAt;
  const tiedIds = await listMessageIds(client, addTimeRange(query, { fromMs: toMs, toMs }));
  const listedIds = new Set(tiedIds.slice(0, tiedIds.indexOf(position.id) + 1));
  const olderQuery = addTimeRange(query, { toMs });
  const ids = await listMessageIds(client, olderQuery, listedIds.size + ID_COUNT);
  return { ids: ids.filter((id) => !listedIds.has(id)), mayRepeat: listedIds.size === 0 };
}

/**
 * Lists a page of a folder or a search. Gmail's own page tokens have no documented lifetime, so a
 * page continues from the time and id of the previous page's last message.
 * @param {object} client
 * @param {{folderId: string | null, isUnreadOnly?: boolean, terms?: string[],
 *   pageToken: string | null, limit: number}} request
 */
export async function listGmailPage(client, { pageToken, limit, ...filter }) {
  const { folderId } = filter;
  const query = createListQuery(filter);
  const position = pageToken && parseToken(positionSchema, pageToken);
  const pageSize = Math.min(limit, BATCH_SIZE);
  const { ids, mayRepeat } = await listIdsAfter(client, query, position);
  const isRepeat = (message) => mayRepeat && getReceivedAt(message) > position.receivedAt;
  while (ids.length > 0) {
    const fetchedMessages = await fetchMetadata(client, ids.splice(0, pageSize));
    const messages = fetchedMessages.filter(
      (item) => isInFolder(item, folderId) && !isRepeat(item),
    );
    const lastMessage = messages.at(-1);
    if (!lastMessage) continue;
    const nextPosition = { receivedAt: getReceivedAt(lastMessage), id: lastMessage.id };
    return {
      headers: await createHeaders(client, messages, { folderId, query }),
      nextPageToken: ids.length > 0 ? JSON.stringify(nextPosition) : null,
    };
  }
  return { headers: [], nextPageToken: null };
}
