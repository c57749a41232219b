import { createLoopbackHostPolicy } from '../../../../dev/functions/createLoopbackHostPolicy.js';
import { startCaldavStandIn } from '../../../../dev/providers/caldav/startCaldavStandIn.js';
import { createGuardedFetch } from '../../network/createGuardedFetch.js';
import { formatEvents } from '../testSupport/openTestCalendar.js';
import {
  createSeedEvent,
  SERIES_WITH_EXCEPTIONS,
  SINGLE_EVENT,
} from '../testSupport/seedEvents.js';
import { createSubscriptionAdapter } from './createSubscriptionAdapter.js';

const CALENDAR = { email: 'publisher@example.test', calendarName: 'Club, seniors' };
const RANGE = { fromMs: Date.parse('2027-01-01'), toMs: Date.parse('2028-01-01') };
const FLOATING_FEED =
  'BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20270202T090000\nEND:VEVENT\nEND:VCALENDAR';

let server;
beforeAll(async () => {
  server = await startCaldavStandIn();
});
afterAll(() => server.stop());

function subscribeToUrl(baseUrl) {
  const fetch = createGuardedFetch({ hostPolicy: createLoopbackHostPolicy([server.port]) });
  return createSubscriptionAdapter({ baseUrl, fetch });
}

async function subscribeToEvents(events) {
  const calendars = [{ name: CALENDAR.calendarName, colour: '#3B82F6', events }];
  const { feedUrls } = await server.driver.createAccount({ ...CALENDAR, calendars });
  return subscribeToUrl(feedUrls[CALENDAR.calendarName]);
}

const subscribeWithFetch = (fetch) =>
  createSubscriptionAdapter({ baseUrl: 'https://club.test/secret', timeZone: 'Asia/Tokyo', fetch });
const syncEvents = (adapter, cursor = null) => adapter.syncEvents({ range: RANGE, cursor });

test('reads a feed as one read-only calendar, without its malformed event', async () => {
  const adapter = await subscribeToEvents([
    SERIES_WITH_EXCEPTIONS,
    createSeedEvent('Broken', '2027-02-03', { isMalformed: true }),
    { title: 'Trip', start: '2027-03-10', end: '2027-03-11' },
    createSeedEvent('Call', '2027-03-08', {
      timeZone: 'Eastern Standard Time',
      rule: 'FREQ=WEEKLY;COUNT=2',
    }),
  ]);
  expect(await adapter.listCalendars()).toMatchObject([
    { name: CALENDAR.calendarName, colour: '#3B82F6', writable: false },
  ]);
  const { events, skipped } = await syncEvents(adapter);
  expect(formatEvents(events)).toEqual([
    '02-02T09:00 Weekly',
    '02-17T13:00 Weekly',
    '02-23T09:00 Weekly',
    '03-08T15:00 Call',
    '03-10 Trip',
    '03-15T14:00 Call',
  ]);
  expect(skipped).toMatchObject([{ title: 'Broken' }]);
});

test('lists the events again only when the feed has changed', async () => {
  const adapter = await subscribeToEvents([SINGLE_EVENT]);
  const { cursor } = await syncEvents(adapter);
  expect(await syncEvents(adapter, cursor)).toMatchObject({ cursor, changedEventIds: [] });
  await server.driver.removeEvent({ ...CALENDAR, title: 'Review' });
  expect(await syncEvents(adapter, cursor)).toMatchObject({ events: [], changedEventIds: null });
});

test('downloads a feed once for its calendar and its events', async () => {
  const fetch = jest.fn(async () => new Response(FLOATING_FEED));
  const adapter = subscribeWithFetch(fetch);
  expect(await adapter.listCalendars()).toMatchObject([{ name: 'club.test' }]);
  await syncEvents(adapter);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test("reads floating times in the user's zone", async () => {
  const { events } = await syncEvents(subscribeWithFetch(async () => new Response(FLOATING_FEED)));
  expect(events).toMatchObject([{ start: '2027-02-02T00:00:00Z', timeZone: null }]);
});

test.each([
  ['a web page', 200, '<html></html>', 'notCalendarServer'],
  ['an empty reply', 200, '', 'notCalendarServer'],
  ['a truncated feed', 200, FLOATING_FEED.slice(0, -14), 'notCalendarServer'],
  ['a withdrawn feed', 404, '', 'notCalendarServer'],
  ['a server error', 503, '', 'providerUnavailable'],
])('fails for %s, and does not list an empty calendar', async (_, status, body, reason) => {
  const adapter = subscribeWithFetch(async () => new Response(body, { status }));
  await expect(adapter.listCalendars()).rejects.toMatchObject({ reason });
  await expect(syncEvents(adapter)).rejects.toMatchObject({ reason });
});

test('does not ask to reconnect when a URL needs a password', async () => {
  await expect(subscribeToUrl(server.origin).listCalendars()).rejects.toMatchObject({
    reason: 'notCalendarServer',
  });
});
