import { ServiceError } from '@daysheaf/core';
import { startGoogleStandIn } from '../../../../dev/providers/google/startGoogleStandIn.js';
import { startMicrosoftStandIn } from '../../../../dev/providers/microsoft/startMicrosoftStandIn.js';
import { getGoogleClient, getMicrosoftClient } from '../../../../dev/providers/oauthClients.js';
import { createGoogleAdapter } from '../google/createGoogleAdapter.js';
import { createMicrosoftAdapter } from '../microsoft/createMicrosoftAdapter.js';
import {
  buildCreateCommand,
  buildUpdateCommand,
  createAllDayTimes,
  createTimes,
} from '../testSupport/commands.js';
import { createOAuthConnector } from '../testSupport/connections.js';
import { expectEvents, openTestCalendar } from '../testSupport/openTestCalendar.js';
import { SERIES_WITH_EXCEPTIONS, SINGLE_EVENT, WEEKLY_SERIES } from '../testSupport/seedEvents.js';

// 26 January, 2 February, 17 February at 13:00Z, and 23 February.
const SERIES = {
  ...SERIES_WITH_EXCEPTIONS,
  start: '2027-01-26T10:00:00',
  end: '2027-01-26T11:00:00',
  rule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=5',
};
const MOVE = { title: 'Moved', times: createTimes('2027-02-04T11:00') };
const MOVED_LINES = ['02-04T11:00 Moved', '02-17T13:00 Moved', '02-25T11:00 Moved'];
const SPLIT_LINES = ['01-26T09:00 Weekly', ...MOVED_LINES];

const optionsByProvider = {
  google: { createAdapter: createGoogleAdapter, connect: createOAuthConnector(getGoogleClient) },
  microsoft: {
    createAdapter: createMicrosoftAdapter,
    connect: createOAuthConnector(getMicrosoftClient),
  },
};
beforeAll(async () => {
  optionsByProvider.google.server = await startGoogleStandIn({});
  optionsByProvider.microsoft.server = await startMicrosoftStandIn({});
});
afterAll(() => Promise.all(Object.values(optionsByProvider).map(({ server }) => server.stop())));

describe.each(Object.entries(optionsByProvider))('%s', (_, options) => {
  async function prepareUpdate(series, instanceIndex, changes, scope) {
    const calendar = await openTestCalendar(options, [series]);
    const command = buildUpdateCommand(
      (await calendar.listEvents())[instanceIndex],
      changes,
      scope,
    );
    return { calendar, runUpdate: () => calendar.runCommand(command) };
  }

  test.each([
    ['following', SPLIT_LINES],
    ['all', ['01-28T11:00 Moved', ...MOVED_LINES]],
  ])('keeps exceptions when a series moves with scope %s', async (scope, expectedLines) => {
    const { calendar, runUpdate } = await prepareUpdate(SERIES, 1, MOVE, scope);
    await runUpdate();
    await expectEvents(calendar, expectedLines);
  });

  test.each([
    ['keeps', 0, 'Own title'],
    ['replaces', 2, 'Renamed'],
  ])("%s an occurrence's own title on renaming all from instance %i", async (_, index, title) => {
    const series = { ...SERIES, overrides: [{ ...SERIES.overrides[0], title: 'Own title' }] };
    const { calendar, runUpdate } = await prepareUpdate(series, index, { title: 'Renamed' }, 'all');
    await runUpdate();
    const titles = (await calendar.listSourceEvents()).map((event) => event.title);
    expect(titles).toEqual(['Renamed', 'Renamed', title, 'Renamed']);
  });

  test('keeps the exceptions of an all-day series in the tail of a split', async () => {
    const series = {
      title: 'Bins',
      start: '2027-03-01',
      end: '2027-03-02',
      timeZone: 'Pacific/Auckland',
      rule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270329',
      excludedStarts: ['2027-03-15'],
      overrides: [{ originalStart: '2027-03-22', start: '2027-03-25', end: '2027-03-26' }],
    };
    const times = createAllDayTimes('2027-03-09', '2027-03-10');
    const { calendar, runUpdate } = await prepareUpdate(series, 1, { times }, 'following');
    await runUpdate();
    await expectEvents(calendar, ['03-01 Bins', '03-09 Bins', '03-25 Bins', '03-30 Bins']);
  });

  test('completes a split with exceptions when every write loses its response once', async () => {
    const { calendar, runUpdate } = await prepareUpdate(SERIES, 1, MOVE, 'following');
    const writtenUrls = new Set();
    calendar.sendWrite.mockImplementation(async (url, init) => {
      const response = await calendar.sendRequest(url, init);
      if (writtenUrls.has(url)) return response;
      writtenUrls.add(url);
      throw new ServiceError('providerUnavailable', 'The response was lost.');
    });
    const retryUpdate = () =>
      runUpdate().catch((error) => {
        expect(error.message).toBe('The response was lost.');
        return retryUpdate();
      });
    await retryUpdate();
    await expectEvents(calendar, SPLIT_LINES);
  });

  test('moves a series once when an exception changes while it is restored', async () => {
    const { calendar, runUpdate } = await prepareUpdate(SERIES, 1, MOVE, 'all');
    calendar.sendWrite
      .mockImplementationOnce(calendar.sendRequest)
      .mockResolvedValueOnce(Response.json({}, { status: 412 }));
    await runUpdate();
    await expectEvents(calendar, ['01-28T11:00 Moved', ...MOVED_LINES]);
  });

  test('reports only the events that changed since the cursor', async () => {
    const calendar = await openTestCalendar(options, [SERIES, SINGLE_EVENT]);
    const [event] = await calendar.listEvents();
    expect((await calendar.syncEvents()).changedEventIds).toEqual([]);
    await calendar.runCommand(buildUpdateCommand(event, { title: 'Renamed' }, 'this'));
    expect((await calendar.syncEvents()).changedEventIds).toEqual([event.eventId]);
  });

  test('reads the rules of many series without a request for each', async () => {
    const series = { ...WEEKLY_SERIES, rule: 'FREQ=DAILY;COUNT=2' };
    const { calendarId, email } = await openTestCalendar(options, Array(30).fill(series));
    const connection = await options.connect(options.server, { email });
    const fetch = jest.fn(connection.fetch);
    const range = { fromMs: Date.parse('2027-02-01'), toMs: Date.parse('2027-03-01') };
    const adapter = options.createAdapter({ ...connection, address: email, fetch });
    const { events } = await adapter.syncEvents({ calendarId, range, cursor: null });
    expect(events.map(({ rule }) => rule)).toEqual(Array(60).fill(series.rule));
    expect(fetch.mock.calls.filter(([url]) => url.includes('/events/'))).toEqual([]);
  });
});

describe('Outlook', () => {
  const openCalendar = (events) => openTestCalendar(optionsByProvider.microsoft, events);

  test('takes the existing event when Graph refuses a repeated transactionId', async () => {
    const calendar = await openCalendar([SINGLE_EVENT]);
    const command = buildCreateCommand();
    const result = await calendar.runCommand(command);
    const error = { code: 'ErrorDuplicateTransactionId' };
    calendar.sendWrite.mockResolvedValue(Response.json({ error }, { status: 400 }));
    expect(await calendar.runCommand(command)).toEqual(result);
  });

  test.each([
    [409, 'ConcurrentItemSave', 'providerUnavailable'],
    [409, 'IrresolvableConflict', 'providerUnavailable'],
    [412, 'ErrorIrresolvableConflict', 'providerUnavailable'],
    [423, 'Locked', 'providerUnavailable'],
    [507, 'ErrorQuotaExceeded', 'providerRefused'],
  ])('reports status %i with %s on a creation as %s', async (status, code, reason) => {
    const calendar = await openCalendar();
    calendar.sendWrite.mockImplementation(() => Response.json({ error: { code } }, { status }));
    await expect(calendar.runCommand(buildCreateCommand())).rejects.toMatchObject({ reason });
  });

  test('refuses a rule without an occurrence', async () => {
    const command = buildCreateCommand({ rule: 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20270204T000000Z' });
    const run = (await openCalendar()).runCommand(command);
    await expect(run).rejects.toMatchObject({ reason: 'unsupportedRule' });
  });

  test("keeps an occurrence's title when its times would now pass another one", async () => {
    const series = { ...SERIES, overrides: [{ ...SERIES.overrides[0], title: 'Own title' }] };
    const calendar = await openCalendar([series]);
    const changes = { times: createTimes('2027-01-12T09:00') };
    await calendar.runCommand(buildUpdateCommand((await calendar.listEvents())[0], changes, 'all'));
    expect((await calendar.listSourceEvents())[2]).toMatchObject({
      start: '2027-02-02T09:00:00Z',
      title: 'Own title',
    });
  });
});
