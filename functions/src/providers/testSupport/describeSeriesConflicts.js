import { buildDeleteCommand, buildUpdateCommand, createTimes } from './commands.js';
import { createResponder, interceptRequests, loseResponse } from './faults.js';
import { expectEvents } from './openTestCalendar.js';
import { createSeedEvent } from './seedEvents.js';

const SERIES = createSeedEvent('Daily', '2027-02-01', { rule: 'FREQ=DAILY;COUNT=4' });
const CHANGES = { title: 'Mine', times: createTimes('2027-02-03T13:00') };
const HEAD_LINES = ['02-01T09:00 Daily', '02-02T09:00 Daily'];
const TAIL_LINES = ['02-03T13:00 Mine', '02-04T13:00 Mine'];
const REFUSAL = { reason: expect.stringMatching(/^(conflict|notFound)$/) };

const formatLines = (days, text) => days.map((day) => `02-0${day}T${text}`);
const bindChange = (changes) => (calendar) =>
  calendar.callDriver('changeEvent', { title: 'Daily', changes });
const moveByHours = bindChange({ start: '2027-02-01T08:00:00', end: '2027-02-01T09:00:00' });
const moveByDay = bindChange({ start: '2027-02-02T10:00:00', end: '2027-02-02T11:00:00' });
const removeSeries = (calendar) => calendar.callDriver('removeEvent', { title: 'Daily' });
const buildSplit = (event) => buildUpdateCommand(event, CHANGES, 'following');

export function describeSeriesConflicts(openCalendar) {
  async function prepareCommand(buildCommand, faultIndex, fault) {
    const calendar = await openCalendar([SERIES]);
    const command = buildCommand((await calendar.listEvents())[2]);
    const runFault = (sendRequest) => fault(sendRequest, calendar);
    interceptRequests(calendar, ({ writeIndex }) => writeIndex === faultIndex && runFault);
    return { calendar, command };
  }

  async function interruptCommand(...options) {
    const { calendar, command } = await prepareCommand(...options);
    const run = calendar.runCommand(command);
    await expect(run).rejects.toMatchObject({ reason: 'providerUnavailable' });
    return { calendar, command };
  }

  const prepareConcurrentSplit = (changeSeries) =>
    prepareCommand(buildSplit, 1, async (sendRequest, calendar) => {
      await changeSeries(calendar);
      return sendRequest();
    });

  describe.each([
    ['moved by hours', moveByHours, formatLines([1, 2, 3, 4], '07:00 Daily')],
    ['moved by its interval', moveByDay, formatLines([2, 3, 4, 5], '09:00 Daily')],
    ['renamed', bindChange({ title: 'Theirs' }), formatLines([1, 2, 3, 4], '09:00 Theirs')],
    ['deleted', removeSeries, []],
  ])('when the series is %s elsewhere', (_, changeSeries, expectedLines) => {
    test.each([
      ['a move', (event) => buildUpdateCommand(event, CHANGES, 'all'), createResponder(503)],
      ['a deletion', (event) => buildDeleteCommand(event, 'following'), createResponder(503)],
      ['a split that wrote nothing', buildSplit, createResponder(503)],
      ['a split that wrote only its tail', buildSplit, loseResponse],
    ])('refuses the retry of %s', async (_, buildCommand, fault) => {
      const { calendar, command } = await interruptCommand(buildCommand, 0, fault);
      await changeSeries(calendar);
      await expect(calendar.runCommand(command)).rejects.toMatchObject(REFUSAL);
      await expectEvents(calendar, expectedLines);
    });

    test('refuses a split between its writes, and removes its tail', async () => {
      const { calendar, command } = await prepareConcurrentSplit(changeSeries);
      await expect(calendar.runCommand(command)).rejects.toMatchObject(REFUSAL);
      await expectEvents(calendar, expectedLines);
    });
  });

  test('makes one tail when a split overwrites after a conflict', async () => {
    const { calendar, command } = await prepareConcurrentSplit(bindChange({ title: 'Theirs' }));
    await expect(calendar.runCommand(command)).rejects.toMatchObject({ reason: 'conflict' });
    await calendar.runCommand({ ...command, commandId: crypto.randomUUID(), base: {} });
    await expectEvents(calendar, [...formatLines([1, 2], '09:00 Theirs'), ...TAIL_LINES]);
  });

  test('gives the tail a change to another field that is made during the split', async () => {
    const { calendar, command } = await prepareConcurrentSplit(bindChange({ location: 'Room 2' }));
    await calendar.runCommand(command);
    expect(await calendar.listSourceEvents()).toMatchObject(Array(4).fill({ location: 'Room 2' }));
  });

  test('refuses a retry when the same move was made elsewhere without the new title', async () => {
    const changes = { ...CHANGES, times: createTimes('2027-02-03T07:00') };
    const buildMove = (event) => buildUpdateCommand(event, changes, 'all');
    const { calendar, command } = await interruptCommand(buildMove, 0, createResponder(503));
    await moveByHours(calendar);
    await expect(calendar.runCommand(command)).rejects.toMatchObject({ reason: 'conflict' });
  });

  test('keeps the tail if the source applies the end of the series but reports a conflict', async () => {
    const { calendar, command } = await prepareCommand(buildSplit, 1, (sendRequest) =>
      sendRequest().then(createResponder(412)),
    );
    await calendar.runCommand(command);
    await expectEvents(calendar, [...HEAD_LINES, ...TAIL_LINES]);
  });

  test('creates the tail again if it is deleted before the series is ended', async () => {
    const { calendar, command } = await interruptCommand(buildSplit, 1, createResponder(503));
    await calendar.callDriver('removeEvent', { title: 'Mine' });
    await calendar.runCommand(command);
    await expectEvents(calendar, [...HEAD_LINES, ...TAIL_LINES]);
  });

  test('removes the tail if the series is moved after the write to end it failed', async () => {
    const { calendar, command } = await interruptCommand(buildSplit, 1, createResponder(503));
    await moveByHours(calendar);
    await expect(calendar.runCommand(command)).rejects.toMatchObject({ reason: 'conflict' });
    await expectEvents(calendar, formatLines([1, 2, 3, 4], '07:00 Daily'));
  });

  test.each([
    ['unchanged', () => {}, HEAD_LINES],
    ['moved', moveByDay, formatLines([2, 3], '09:00 Daily')],
    ['deleted', removeSeries, []],
  ])('keeps and returns the tail if the ended series is %s', async (_, changeHead, headLines) => {
    const { calendar, command } = await interruptCommand(buildSplit, 1, loseResponse);
    await changeHead(calendar);
    const { eventId } = await calendar.runCommand(command);
    await expectEvents(calendar, [...headLines, ...TAIL_LINES]);
    expect(eventId).toBe((await calendar.listEvents()).at(-1).eventId);
  });
}
