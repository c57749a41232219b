import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openTestAccount, SINGLE_EVENT, WEEKLY_SERIES } from '../testSupport/openTestAccount.js';
import { startGoogleStandIn } from './startGoogleStandIn.js';

const NEW_EVENT = { id: 'event1', start: { date: '2027-03-10' }, end: { date: '2027-03-11' } };

const getEventsUrl = ({ origin }) => `${origin}/calendar/v3/calendars/primary/events`;
const getRefusal = ({ status, body }) => `${status} ${body.error?.errors[0].reason}`;

let standIn, eventsUrl;
beforeAll(async () => {
  standIn = await startGoogleStandIn();
  eventsUrl = getEventsUrl(standIn);
});
afterAll(() => standIn.stop());

async function listPages({ request }, query) {
  const { body } = await request('GET', `${eventsUrl}?${new URLSearchParams(query)}`);
  const pageToken = body.nextPageToken;
  return [body, ...(pageToken ? await listPages({ request }, { ...query, pageToken }) : [])];
}

test('a listing has an empty page, and a sync token on its last page only', async () => {
  const account = await openTestAccount(standIn, { events: [WEEKLY_SERIES] });
  const pages = await listPages(account, { singleEvents: true });
  expect(pages.map(({ items }) => items?.length)).toEqual([2, undefined, 2]);
  expect(pages.map((page) => 'nextSyncToken' in page)).toEqual([false, false, true]);
});

test('a delta refuses a window, ignores the first one, and names deleted events by id', async () => {
  const account = await openTestAccount(standIn, { events: [SINGLE_EVENT] });
  const timeMin = '2027-06-01T00:00:00Z';
  const [{ nextSyncToken: syncToken }] = await listPages(account, { timeMin });
  await account.callDriver('removeEvent', { title: SINGLE_EVENT.title });

  const [{ items }] = await listPages(account, { syncToken });
  expect(items).toEqual([
    {
      kind: 'calendar#event',
      etag: expect.any(String),
      id: expect.any(String),
      status: 'cancelled',
    },
  ]);
  expect(await listPages(account, { syncToken, timeMin })).toMatchObject([
    { error: { code: 400 } },
  ]);
  await account.callDriver('setFault', { fault: 'expiredCursor' });
  expect(await listPages(account, { syncToken })).toMatchObject([{ error: { code: 410 } }]);
});

test('PATCH merges objects, so a change from all-day to timed must clear the date', async () => {
  const { request } = await openTestAccount(standIn);
  await request('POST', eventsUrl, NEW_EVENT);
  const patchTimes = (time) => request('PATCH', `${eventsUrl}/event1`, { start: time, end: time });
  const dateTime = '2027-03-10T09:00:00Z';
  expect(getRefusal(await patchTimes({ dateTime }))).toBe('400 invalid');
  expect((await patchTimes({ dateTime, date: null })).status).toBe(200);
});

test('refuses a repeated insert, a stale ETag and a repeated delete', async () => {
  const { request, callDriver } = await openTestAccount(standIn);
  const { body } = await request('POST', eventsUrl, NEW_EVENT);
  const deleteEvent = (headers) => request('DELETE', `${eventsUrl}/event1`, undefined, headers);
  expect(getRefusal(await request('POST', eventsUrl, NEW_EVENT))).toBe('409 duplicate');
  await callDriver('setFault', { fault: 'concurrentChange' });
  expect(getRefusal(await deleteEvent({ 'If-Match': body.etag }))).toBe('412 conditionNotMet');
  expect((await deleteEvent()).status).toBe(204);
  expect(getRefusal(await deleteEvent())).toBe('410 deleted');
});

test.each([
  ['403 requiredAccessLevel', { writable: false, events: [SINGLE_EVENT] }],
  [
    '403 forbiddenForNonOrganizer',
    { events: [{ ...SINGLE_EVENT, organiser: 'organiser@example.test' }] },
  ],
])('refuses a new title with %s', async (expectedRefusal, calendar) => {
  const account = await openTestAccount(standIn, calendar);
  const [{ items }] = await listPages(account);
  const reply = await account.request('PATCH', `${eventsUrl}/${items[0].id}`, { summary: 'New' });
  expect(getRefusal(reply)).toBe(expectedRefusal);
});

test.each([
  ['expiredAccessToken', '401 authError'],
  ['quota', '403 rateLimitExceeded'],
  ['rateLimit', '429 rateLimitExceeded'],
  ['serverError', '503 backendError'],
])('the fault %s gives %s once', async (fault, expectedRefusal) => {
  const { request, callDriver } = await openTestAccount(standIn);
  await callDriver('setFault', { fault });
  expect(getRefusal(await request('GET', eventsUrl))).toBe(expectedRefusal);
  expect((await request('GET', eventsUrl)).status).toBe(200);
});

test('a write whose response was lost survives a restart, as does the token', async () => {
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'daysheaf-stand-in-'));
  let server = await startGoogleStandIn({ stateDirectory });
  try {
    const { request, callDriver } = await openTestAccount(server);
    await callDriver('setFault', { fault: 'lostResponse' });
    await expect(request('POST', getEventsUrl(server), NEW_EVENT)).rejects.toThrow('fetch failed');
    await server.stop();
    server = await startGoogleStandIn({ stateDirectory });
    expect((await request('GET', getEventsUrl(server))).body.items).toMatchObject([NEW_EVENT]);
  } finally {
    await server.stop();
    await rm(stateDirectory, { recursive: true });
  }
});
