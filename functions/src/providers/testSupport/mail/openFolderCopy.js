const MAX_ROUND_COUNT = 20;

/** Formats a header's subject and state, such as `M1 read flagged`. */
const formatHeader = ({ subject, unread, flagged }) =>
  [subject, !unread && 'read', flagged && 'flagged'].filter(Boolean).join(' ');

/** Lists a folder's first page, and keeps that copy current as a device would. */
export async function openFolderCopy(mailbox, { folderId = 'inbox', ...options } = {}) {
  const headersById = new Map();
  let pageToken = null;
  let since;

  async function loadPage() {
    const page = await mailbox.listPage({ folderId, pageToken, ...options });
    for (const header of page.headers) headersById.set(header.id, header);
    pageToken = page.nextPageToken;
    since = pageToken === null ? 0 : page.headers.at(-1).receivedAt;
    return page;
  }

  function applyChanges({ headers, updates, removedIds, presentIds }) {
    for (const id of removedIds) headersById.delete(id);
    for (const header of headers) {
      if (header.receivedAt >= since) headersById.set(header.id, header);
    }
    for (const update of updates) Object.assign(headersById.get(update.id) ?? {}, update);
    for (const id of headersById.keys()) {
      if (presentIds && !presentIds.includes(id)) headersById.delete(id);
    }
  }

  let { cursor } = await loadPage();

  /** Applies all changes, and resolves to the formatted headers, newest first. */
  async function sync(roundCount = 1) {
    expect(roundCount).toBeLessThan(MAX_ROUND_COUNT);
    const changes = await mailbox.call('listChanges', { folderId, cursor, since });
    applyChanges(changes);
    cursor = changes.cursor;
    if (changes.hasMore) return sync(roundCount + 1);
    const headers = [...headersById.values()];
    expect(headers.filter((header) => header.folderId !== folderId)).toEqual([]);
    headers.sort((left, right) => right.receivedAt - left.receivedAt);
    return { lines: headers.map(formatHeader), unreadCount: changes.unreadCount };
  }

  return { loadPage, sync };
}
