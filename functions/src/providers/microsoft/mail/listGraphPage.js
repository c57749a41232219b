import { parseToken, positionSchema } from '../../http/mail/deviceInput.js';
import { createListQuery, getReceivedAt, MAX_PAGE_SIZE } from './graphMessages.js';

// Room for the previous page's last messages and for ties, so that one request is usually enough.
const EXTRA_ITEM_COUNT = 10;

const getPosition = (message) => ({ receivedAt: getReceivedAt(message), id: message.id });

// Graph gives whole seconds, and promises no order within one.
const comparePositions = (first, second) =>
  second.receivedAt - first.receivedAt ||
  Number(first.id > second.id) - Number(first.id < second.id);

/**
 * Lists a page of message resources, newest first. It continues from the time and id of the
 * previous page's last message, since Graph's `$skip` leaves a gap when a message is removed.
 * @param {object} client
 * @param {{path: string, isUnreadOnly?: boolean, pageToken: string | null, limit: number}} request
 * @returns {Promise<{messages: object[], nextPageToken: string | null}>}
 */
export async function listGraphPage(client, { path, isUnreadOnly, pageToken, limit }) {
  const position = pageToken && parseToken(positionSchema, pageToken);
  const pageSize = Math.min(limit, MAX_PAGE_SIZE);
  const selectFollowing = (items) =>
    [...new Map(items.map((item) => [item.id, item])).values()]
      .filter((item) => !position || comparePositions(position, getPosition(item)) < 0)
      .sort((first, second) => comparePositions(getPosition(first), getPosition(second)));
  const query = createListQuery({
    beforeMs: position ? position.receivedAt + 1_000 : undefined,
    condition: isUnreadOnly && 'isRead eq false',
  });
  const { items } = await client.listItems(path, {
    query: { ...query, $top: pageSize + EXTRA_ITEM_COUNT },
    // The order of the page's last second is known only when an older message follows.
    hasEnough(listedItems) {
      const timesMs = selectFollowing(listedItems).map(getReceivedAt);
      return timesMs.at(-1) < timesMs[pageSize - 1];
    },
  });
  const messages = selectFollowing(items);
  const hasMore = messages.length > pageSize;
  return {
    messages: messages.slice(0, pageSize),
    nextPageToken: hasMore ? JSON.stringify(getPosition(messages[pageSize - 1])) : null,
  };
}
