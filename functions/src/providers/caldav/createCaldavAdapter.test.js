import { startCaldavStandIn } from '../../../../dev/providers/caldav/startCaldavStandIn.js';
import { buildUpdateCommand } from '../testSupport/commands.js';
import { connectWithPassword } from '../testSupport/connections.js';
import { expectEvents, openTestCalendar } from '../testSupport/openTestCalendar.js';
import { createSeedEvent, SINGLE_EVENT, WEEKLY_SERIES } from '../testSupport/seedEvents.js';
import { createCaldavAdapter } from './createCaldavAdapter.js';

const AUDIT = createSeedEvent('Audit', '2027-03-01');

let server;
beforeAll(async () => {
  server = await startCaldavStandIn();
});
afterAll(() => server.stop());

// A quirk is `(send, request) => Response`, where `send` passes a request to the stand-in.
const sendUnchanged = (send, request) => send(request);
const applyWhen = (pattern, quirk) => (send, request) =>
  pattern.test(request.url + request.body) ? quirk(send, request) : send(request);
const respondWith = (status, body) => () => new Response(body, { status });
const rewriteRequest = (pattern, replacement) => (send, request) =>
  send({ ...request, body: request.body?.replace(pattern, replacement) });
const rewriteResponse = (pattern, replacement) => async (send, request) => {
  const response = await send(request);
  const text = (await response.text()).replace(pattern, replacement);
  return Object.defineProperty(new Response(text, response), 'url', { value: response.url });
};

function openCalendar(events, { quirk = sendUnchanged, getPath = () => '' } = {}) {
  function createAdapter(connection) {
    const send = ({ url, ...init }) => connection.fetch(url, init);
    const fetch = async (url, init) => quirk(send, { url, ...init });
    const baseUrl = connection.baseUrl + getPath(connection.address);
    return createCaldavAdapter({ ...connection, baseUrl, fetch });
  }
  return openTestCalendar({ server, createAdapter, connect: connectWithPassword }, events);
}

describe('discovery', () => {
  test.each([
    ['the principal', { getPath: (email) => `${email}/principal/` }],
    ['the calendar home', { getPath: (email) => `${email}/calendars/` }],
    ['a page of the web app', { getPath: () => 'login?next=calendar' }],
    ['a root without a well-known URL', { quirk: applyWhen(/well-known/, respondWith(404)) }],
  ])('finds only the event calendars from %s', async (_, options) => {
    const { openAdapter } = await openCalendar([], options);
    expect(await openAdapter().listCalendars()).toMatchObject([{ name: 'Work', isPrimary: true }]);
  });

  test.each([
    ['with', sendUnchanged],
    ['without', rewriteRequest(/<d:current-user-principal\/>/, '')],
  ])('finds a calendar once from its own URL, %s a principal', async (_, quirk) => {
    const { calendarId, sendRequest } = await openCalendar([]);
    const fetch = (url, init) => quirk((request) => sendRequest(url, request), init);
    const adapter = createCaldavAdapter({ baseUrl: server.origin + calendarId, fetch });
    expect(await adapter.listCalendars()).toMatchObject([{ externalId: calendarId }]);
  });

  test.each([200, 403, 405, 501])('takes a site that answers %i for no server', async (status) => {
    await expect(
      openCalendar([], { quirk: respondWith(status, '<html></html>') }),
    ).rejects.toMatchObject({ reason: 'notCalendarServer' });
  });
});

describe('sync', () => {
  const applyToSync = (quirk) => applyWhen(/sync-collection/, quirk);
  test.each([
    ['has no sync token', rewriteRequest(/<d:sync-token\/>/, '')],
    ['has no sync token and no CTag', rewriteRequest(/<(d:sync-token|cs:getctag)\/>/g, '')],
    ['refuses a token with 412', applyToSync(respondWith(412))],
    ['refuses a token with 500', applyToSync(respondWith(500))],
    ['ignores a token and lists everything', applyToSync(rewriteRequest(/urn:sync[^<]+/, ''))],
    [
      'ignores a token and lists nothing',
      applyToSync(rewriteResponse(/<response>.*<\/response>/, '')),
    ],
    ['fails time-range queries', applyWhen(/calendar-query/, respondWith(500))],
    ['sends event data as invalid XML', applyWhen(/multiget/, rewriteResponse('Audit', 'A & <'))],
    ['names another host', applyWhen(/getetag/, rewriteResponse(/<href>/g, '$&https://p1.test'))],
    ['encodes hrefs in two ways', applyWhen(/multiget/, rewriteResponse(/@seed/g, '%40%73eed'))],
  ])('follows changes on a server that %s', async (_, quirk) => {
    const calendar = await openCalendar([SINGLE_EVENT, AUDIT], { quirk });
    await calendar.syncEvents();
    expect((await calendar.syncEvents()).changedEventIds).toEqual([]);
    await calendar.callDriver('removeEvent', { title: 'Review' });
    await calendar.callDriver('addEvents', { events: [createSeedEvent('Plan', '2027-03-02')] });
    await expectEvents(calendar, ['03-01T09:00 Audit', '03-02T09:00 Plan']);
  });

  test('follows truncated reports, and fetches only what changed', async () => {
    const calendar = await openCalendar([SINGLE_EVENT]);
    await calendar.syncEvents();
    await calendar.callDriver('addEvents', { events: Array(60).fill(AUDIT) });
    const { events, changedEventIds } = await calendar.syncEvents();
    expect([events.length, changedEventIds.length]).toEqual([61, 60]);
  });

  test.each([
    ['a maintenance page', respondWith(200, '<html></html>'), 'notCalendarServer'],
    ['truncated XML', rewriteResponse(/<response>.*/s, '<respo'), 'providerUnavailable'],
  ])('does not take %s for an empty calendar', async (_, quirk, reason) => {
    const calendar = await openCalendar([AUDIT], { quirk: applyWhen(/calendar-query/, quirk) });
    await expect(calendar.syncEvents()).rejects.toMatchObject({ reason });
  });

  test('reports a resource whose data the server withholds', async () => {
    const quirk = applyWhen(/multiget/, rewriteResponse('200 OK', '403 Forbidden'));
    const calendar = await openCalendar([SINGLE_EVENT, AUDIT], { quirk });
    expect(await calendar.syncEvents()).toMatchObject({
      events: [{ title: 'Audit' }],
      skipped: [{ explanation: expect.stringMatching(/incomplete/) }],
    });
  });
});

test.each(['', '.', '..', '%2e%2e', '../tasks/a.ics', 'a?b'])(
  'requests nothing for the event id "%s"',
  async (eventId) => {
    const quirk = jest.fn(sendUnchanged);
    const { openAdapter, calendarId } = await openCalendar([AUDIT], { quirk });
    expect(await openAdapter().readEvent({ calendarId, target: { eventId } })).toBeNull();
    expect(quirk.mock.calls.filter(([, { method }]) => method !== 'PROPFIND')).toEqual([]);
  },
);

test('removes the new series again when the server refuses to end the old one', async () => {
  const quirk = (send, request) =>
    request.headers['If-Match'] ? new Response('', { status: 403 }) : send(request);
  const calendar = await openCalendar([WEEKLY_SERIES], { quirk });
  const events = await calendar.listEvents();
  await expect(
    calendar.runCommand(buildUpdateCommand(events[2], { title: 'Audit' }, 'following')),
  ).rejects.toMatchObject({ reason: 'readOnly' });
  expect(await calendar.listEvents()).toEqual(events);
});
