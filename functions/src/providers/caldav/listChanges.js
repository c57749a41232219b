import { DAY_MS } from '@daysheaf/config';
import { formatRecurrenceId } from '@daysheaf/core';
import { computeDigest } from '../../database/computeDigest.js';
import { createProps, getText } from './createDavClient.js';
import { getMemberName } from './hrefs.js';

// iCloud's time-range filter misses an occurrence that was moved into the range from outside it.
const QUERY_PADDING_MS = 92 * DAY_MS;
const MAX_PAGE_COUNT = 50;
const SAMPLE_COUNT = 5;
const ETAG_PROPS = createProps(['d:getetag']);

const formatInstant = (epochMs) => `${formatRecurrenceId(epochMs, false)}Z`;
const isTruncated = ({ entries }) => entries.some(({ status }) => status === 507);
const listVersions = (members) => members.map(({ version }) => version).filter(Boolean);

// Servers answer an unsupported report or an expired token with 400, 403, 409, 412 or 500.
function ignoreRefusal(error) {
  const { status } = error.details ?? {};
  if (!(status >= 400 && status <= 501) || error.reason === 'rateLimited') throw error;
  return null;
}

function getMembers(entries, calendarUrl) {
  return entries.flatMap(({ href, status, props, propStats }) => {
    const name = getMemberName(href, calendarUrl);
    if (!name || href.endsWith('/')) return [];
    const etag = getText(props.getetag);
    const isDeleted = status === 404 && propStats.length === 0;
    return { name, href, isDeleted, version: etag && computeDigest(`${name} ${etag}`) };
  });
}

async function listAllMembers(client, calendarUrl) {
  const { entries } = await client.findProperties(calendarUrl, '1', ['d:getetag']);
  return getMembers(entries, calendarUrl);
}

async function listMembersNearRange(client, calendarUrl, { fromMs, toMs }) {
  const start = formatInstant(fromMs - QUERY_PADDING_MS);
  const end = formatInstant(toMs + QUERY_PADDING_MS);
  const createFilter = (name, content) => ({
    'c:comp-filter': { _attributes: { name }, ...content },
  });
  const eventFilter = createFilter('VEVENT', { 'c:time-range': { _attributes: { start, end } } });
  const query = { 'd:prop': ETAG_PROPS, 'c:filter': createFilter('VCALENDAR', eventFilter) };
  const result = await client
    .report(calendarUrl, '1', { 'c:calendar-query': query })
    .catch(ignoreRefusal);
  return result && !isTruncated(result)
    ? getMembers(result.entries, calendarUrl)
    : listAllMembers(client, calendarUrl);
}

// Returns null when the server does not honour the cursor's token.
async function listChangedMembers(client, calendarUrl, cursor) {
  let { syncToken } = cursor;
  const members = [];
  for (let pageCount = 0; syncToken && pageCount < MAX_PAGE_COUNT; pageCount += 1) {
    const query = { 'd:sync-token': syncToken, 'd:sync-level': 1, 'd:prop': ETAG_PROPS };
    const page = await client
      .report(calendarUrl, '0', { 'd:sync-collection': query })
      .catch(ignoreRefusal);
    if (!page) return null;
    members.push(...getMembers(page.entries, calendarUrl));
    ({ syncToken } = page);
    if (isTruncated(page)) continue;
    // Some servers answer an expired token without an error, listing nothing or everything. Neither
    // names the deletions. The second shows in members that are listed although they are unchanged.
    const listsUnchanged = members.some(({ version }) => cursor.samples.includes(version));
    return members.length === 0 || listsUnchanged ? null : { members, syncToken };
  }
  return null;
}

/**
 * Finds the members of a calendar to fetch: those that changed since `cursor`, or else all that can
 * overlap `range`. Without sync-collection, any change of the CTag or of an ETag lists all.
 * @returns {Promise<{
 *   members: {name: string, href: string, isDeleted: boolean}[],
 *   isIncremental: boolean,
 *   cursor: {version: string, syncToken: string, samples: string[]},
 * }>}
 */
export async function listChanges(client, { calendarUrl, range, cursor }) {
  // The version is read first, so that a change during the listing is found by the next sync.
  const { entries } = await client.findProperties(calendarUrl, '0', ['d:sync-token', 'cs:getctag']);
  const syncToken = getText(entries[0]?.props.syncToken);
  const version = computeDigest(
    getText(entries[0]?.props.getctag) + syncToken ||
      listVersions(await listAllMembers(client, calendarUrl))
        .sort()
        .join(),
  );
  if (version === cursor?.version) return { members: [], isIncremental: true, cursor };

  const changes = cursor && (await listChangedMembers(client, calendarUrl, cursor));
  const members = changes?.members ?? (await listMembersNearRange(client, calendarUrl, range));
  const samples = [...listVersions(members), ...(changes ? cursor.samples : [])];
  return {
    members,
    isIncremental: Boolean(changes),
    cursor: {
      version,
      syncToken: changes?.syncToken ?? syncToken,
      samples: samples.slice(0, SAMPLE_COUNT),
    },
  };
}
