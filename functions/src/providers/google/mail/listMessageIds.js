/** The largest page of `messages.list` and `history.list`. */
export const MAX_RESULT_COUNT = 500;

/**
 * Restricts a query of `messages.list` to a range of times, inclusively. Gmail compares whole
 * seconds, so the result can reach a little further.
 * @param {{q?: string}} query
 * @param {{fromMs?: number, toMs: number}} range
 */
export function addTimeRange(query, { fromMs = 0, toMs }) {
  const afterSeconds = Math.floor(fromMs / 1_000) - 1;
  const beforeSeconds = Math.floor(toMs / 1_000) + 1;
  const terms = [query.q, afterSeconds > 0 && `after:${afterSeconds}`, `before:${beforeSeconds}`];
  return { ...query, q: terms.filter(Boolean).join(' ') };
}

/** Lists the ids of the newest `maxCount` messages that match `query`, newest first. */
export async function listMessageIds(client, query, maxCount = Infinity) {
  const ids = new Set();
  let pageToken;
  do {
    const maxResults = Math.min(maxCount - ids.size, MAX_RESULT_COUNT);
    const page = await client.sendCall('listMessages', {
      query: { ...query, maxResults, pageToken },
    });
    for (const { id } of page.messages ?? []) ids.add(id);
    pageToken = page.nextPageToken;
  } while (pageToken && ids.size < maxCount);
  return [...ids];
}
