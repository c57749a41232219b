import { createProps, getText } from './createDavClient.js';
import { getMemberName } from './hrefs.js';

const BATCH_SIZE = 200;

/**
 * Downloads one resource.
 * @returns {Promise<{bytes: Uint8Array, etag: string | null} | null>} Null when it is gone.
 */
export async function fetchObject(client, url) {
  try {
    // Proxies that compress a response alter its ETag, which If-Match then never matches.
    const response = await client.fetch(url, { headers: { 'Accept-Encoding': 'identity' } });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { bytes, etag: response.headers.get('ETag') };
  } catch (error) {
    if (error.reason === 'notFound') return null;
    throw error;
  }
}

// Returns the bytes of each member that the reply names, or null for one that is gone.
async function fetchBatch(client, calendarUrl, members) {
  const query = {
    'd:prop': createProps(['d:getetag', 'c:calendar-data']),
    'd:href': members.map(({ href }) => new URL(href, calendarUrl).pathname),
  };
  try {
    const { entries } = await client.report(calendarUrl, '1', { 'c:calendar-multiget': query });
    return new Map(
      entries.map(({ href, status, props }) => [
        getMemberName(href, calendarUrl),
        status === 404 ? null : Buffer.from(getText(props.calendarData)),
      ]),
    );
  } catch (error) {
    // One resource can make the whole reply too large, invalid XML or a server error.
    if (error.reason === 'responseTooLarge' || [207, 500].includes(error.details?.status)) {
      return new Map();
    }
    throw error;
  }
}

/**
 * Downloads members of a calendar. A server can cap a reply, so omitted members are requested
 * again. When a reply has none of them, they are downloaded one by one.
 * @returns {Promise<Map<string, Uint8Array>>} By name. Empty bytes stand for an unreadable member.
 */
export async function fetchMembers(client, calendarUrl, members) {
  const bytesByName = new Map();
  const queue = members.filter(({ isDeleted }) => !isDeleted);
  while (queue.length > 0) {
    const batch = queue.splice(0, BATCH_SIZE);
    const reply = await fetchBatch(client, calendarUrl, batch);
    if (!batch.some(({ name }) => reply.has(name))) {
      for (const { name } of batch) {
        reply.set(name, (await fetchObject(client, calendarUrl + name))?.bytes);
      }
    }
    queue.unshift(...batch.filter(({ name }) => !reply.has(name)));
    for (const { name } of batch) {
      if (reply.get(name)) bytesByName.set(name, reply.get(name));
    }
  }
  return bytesByName;
}
