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

async function fetchBatch(client, calendarUrl, members) {
  const { entries } = await client.report(calendarUrl, '1', {
    'c:calendar-multiget': {
      'd:prop': createProps(['d:getetag', 'c:calendar-data']),
      'd:href': members.map(({ href }) => new URL(href, calendarUrl).pathname),
    },
  });
  return new Map(entries.map((entry) => [getMemberName(entry.href, calendarUrl), entry]));
}

/**
 * Downloads members of a calendar. A server can cap a reply, so omitted members are requested
 * again; those of a reply that answers none of them are gone.
 * @returns {Promise<Map<string, Uint8Array>>} By name. Empty bytes stand for an unreadable member.
 */
export async function fetchMembers(client, calendarUrl, members) {
  const bytesByName = new Map();
  const queue = members.filter(({ isDeleted }) => !isDeleted);
  while (queue.length > 0) {
    const batch = queue.splice(0, BATCH_SIZE);
    const entriesByName = await fetchBatch(client, calendarUrl, batch);
    const omittedMembers = batch.filter(({ name }) => !entriesByName.has(name));
    if (omittedMembers.length < batch.length) queue.unshift(...omittedMembers);
    for (const [name, { status, props }] of entriesByName) {
      if (name && status !== 404) bytesByName.set(name, Buffer.from(getText(props.calendarData)));
    }
  }
  return bytesByName;
}
