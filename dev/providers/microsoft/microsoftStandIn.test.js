import { openTestAccount, SINGLE_EVENT, WEEKLY_SERIES } from '../testSupport/openTestAccount.js';
import { startMicrosoftStandIn } from './startMicrosoftStandIn.js';

const WINDOW = 'startDateTime=2027-01-01T00:00:00Z&endDateTime=2027-06-01T00:00:00Z';

let standIn;
beforeAll(async () => {
  standIn = await startMicrosoftStandIn();
});
afterAll(() => standIn.stop());

async function openCalendar(event) {
  const account = await openTestAccount(standIn, { events: [event] });
  const listPages = async (url) => {
    const { body } = await account.request('GET', url);
    return [body, ...(body['@odata.nextLink'] ? await listPages(body['@odata.nextLink']) : [])];
  };
  const listItems = async (url) => (await listPages(url)).flatMap(({ value }) => value);
  const [{ id }] = await listItems(`${standIn.origin}/v1.0/me/calendars`);
  const calendarUrl = `${standIn.origin}/v1.0/me/calendars/${id}`;
  return {
    ...account,
    listPages,
    listItems,
    items: await listItems(`${calendarUrl}/calendarView?${WINDOW}`),
    patchEvent: async (eventId, body) =>
      (await account.request('PATCH', `${calendarUrl}/events/${eventId}`, body)).body,
  };
}

const createTimes = (date) => ({
  start: { dateTime: `${date}T14:00:00`, timeZone: 'W. Europe Standard Time' },
  end: { dateTime: `${date}T15:00:00`, timeZone: 'W. Europe Standard Time' },
});

test.each([
  ['a timed event in UTC', SINGLE_EVENT, '2027-02-03T08:00:00.0000000'],
  [
    'an all-day event at midnight',
    { ...SINGLE_EVENT, start: '2027-03-10', end: '2027-03-11' },
    '2027-03-10T00:00:00.0000000',
  ],
])('serves %s, without an offset and with a Windows zone', async (description, event, dateTime) => {
  expect((await openCalendar(event)).items).toMatchObject([
    { start: { dateTime, timeZone: 'UTC' }, originalStartTimeZone: 'W. Europe Standard Time' },
  ]);
});

test.each([
  ['FREQ=MONTHLY;COUNT=3', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['FREQ=MONTHLY;BYDAY=-1SU;COUNT=3', ['2027-01-31', '2027-02-28', '2027-03-28']],
  ['FREQ=DAILY;INTERVAL=2;UNTIL=20270202T235959Z', ['2027-01-31', '2027-02-02']],
])('expands %s as Outlook does', async (rule, expectedDates) => {
  const calendar = await openCalendar({
    title: 'Report',
    start: '2027-01-31',
    end: '2027-02-01',
    rule,
  });
  expect((await calendar.listInstances()).map(({ start }) => start)).toEqual(expectedDates);
});

test('a body without the meeting block removes the meeting', async () => {
  const joinUrl = 'https://teams.example.test/join?a=1&b=2';
  const {
    items: [{ id, body }],
    patchEvent,
  } = await openCalendar({ ...SINGLE_EVENT, meetingUrl: joinUrl });
  expect((await patchEvent(id, { body })).onlineMeeting).toEqual({ joinUrl });
  expect((await patchEvent(id, { body: { content: 'Agenda' } })).onlineMeeting).toBeNull();
});

test('an occurrence cannot move to the day of a neighbour', async () => {
  const { items, patchEvent } = await openCalendar(WEEKLY_SERIES);
  for (const date of ['2027-02-03', '2027-02-17', '2027-02-18']) {
    const { error } = await patchEvent(items[1].id, createTimes(date));
    expect(error.code).toBe('ErrorOccurrenceCrossingBoundary');
  }
  expect((await patchEvent(items[1].id, createTimes('2027-02-16'))).type).toBe('exception');
});

test('new times of a series restore its deleted occurrences; a new subject does not', async () => {
  const calendar = await openCalendar({
    ...WEEKLY_SERIES,
    excludedStarts: ['2027-02-10T09:00:00'],
  });
  const [{ seriesMasterId }] = calendar.items;
  await calendar.patchEvent(seriesMasterId, { subject: 'New' });
  expect(await calendar.listInstances()).toHaveLength(3);
  await calendar.patchEvent(seriesMasterId, createTimes('2027-02-03'));
  expect(await calendar.listInstances()).toHaveLength(4);
});

test('a delta omits the content of occurrences, and removes events outside its window', async () => {
  const { listPages, listItems, callDriver } = await openCalendar(WEEKLY_SERIES);
  const pages = await listPages(`${standIn.origin}/v1.0/me/calendarView/delta?${WINDOW}`);
  expect(pages.map(({ value }) => value.length)).toEqual([2, 0, 3]);
  const itemsWithSubject = pages.flatMap(({ value }) => value).filter(({ subject }) => subject);
  expect(itemsWithSubject).toMatchObject([{ type: 'seriesMaster' }]);

  const deltaLink = pages.at(-1)['@odata.deltaLink'];
  expect(await listItems(deltaLink)).toEqual([]);
  await callDriver('addEvents', {
    events: [{ title: 'Later', start: '2027-09-01', end: '2027-09-02' }],
  });
  expect(await listItems(deltaLink)).toMatchObject([{ '@removed': { reason: 'deleted' } }]);
  await callDriver('setFault', { fault: 'expiredCursor' });
  expect(await listPages(deltaLink)).toMatchObject([{ error: { code: 'SyncStateNotFound' } }]);
});

test('throttling says when to retry', async () => {
  const { request, callDriver } = await openTestAccount(standIn);
  await callDriver('setFault', { fault: 'rateLimit' });
  const { status, headers } = await request('GET', `${standIn.origin}/v1.0/me/calendars`);
  expect([status, headers.get('Retry-After')]).toEqual([429, '1']);
});
