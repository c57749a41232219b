import {
  buildCreateCommand,
  buildDeleteCommand,
  buildUpdateCommand,
  createAllDayTimes,
  createTimes,
} from './commands.js';
import { expectEvents } from './openTestCalendar.js';
import {
  GUEST,
  MEETING_PROPERTIES,
  SERIES_WITH_EXCEPTIONS,
  SINGLE_EVENT,
  WEEKLY_SERIES,
} from './seedEvents.js';

const FIRST_LINES = ['02-02T09:00 Weekly', '02-09T09:00 Weekly'];
const MOVED_LINES = ['03', '10', '17', '24'].map((day) => `02-${day}T13:00 Moved`);

export function describeSeriesCommands(openCalendar) {
  /** Seeds a series, and runs the command that `buildCommand` builds from its instances. */
  async function runOnSeries(series, buildCommand) {
    const calendar = await openCalendar([series]);
    const result = await calendar.runCommand(buildCommand(await calendar.listEvents()));
    return { ...calendar, result };
  }

  test.each([
    [
      'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270330T215959Z',
      createTimes('2027-03-23T09:00'),
      ['03-23T09:00', '03-30T08:00'],
    ],
    [
      'FREQ=MONTHLY;BYDAY=-1FR;COUNT=2',
      createTimes('2027-01-29T09:00'),
      ['01-29T09:00', '02-26T09:00'],
    ],
    [
      'FREQ=WEEKLY;BYDAY=TU,TH;COUNT=2',
      createTimes('2027-02-01T23:30'),
      ['02-01T23:30', '02-03T23:30'],
    ],
    [
      'FREQ=DAILY;INTERVAL=2;UNTIL=20270312',
      createAllDayTimes('2027-03-10', '2027-03-11'),
      ['03-10', '03-12'],
    ],
  ])('creates a series with %s', async (rule, times, starts) => {
    const calendar = await openCalendar();
    const { eventId } = await calendar.runCommand(buildCreateCommand({ rule, times }));
    await expectEvents(
      calendar,
      starts.map((start) => `${start} Review`),
    );
    expect(await calendar.listEvents()).toMatchObject([{ eventId }, { eventId }]);
  });

  test.each([
    ['this', [...FIRST_LINES, MOVED_LINES[2], '02-23T09:00 Weekly']],
    ['following', [...FIRST_LINES, ...MOVED_LINES.slice(2)]],
    ['all', MOVED_LINES],
  ])('moves and renames with scope %s', async (scope, expectedLines) => {
    const changes = { title: 'Moved', times: createTimes('2027-02-17T13:00') };
    const calendar = await runOnSeries(WEEKLY_SERIES, (events) =>
      buildUpdateCommand(events[2], changes, scope),
    );
    await expectEvents(calendar, expectedLines);
    expect(calendar.result.eventId).toBe((await calendar.listEvents())[2].eventId);
  });

  test.each(['this', 'following', 'all'])(
    'keeps guests, conference data and unknown properties with scope %s',
    async (scope) => {
      const calendar = await runOnSeries({ ...WEEKLY_SERIES, ...MEETING_PROPERTIES }, (events) =>
        buildUpdateCommand(events[2], { title: 'Renamed' }, scope),
      );
      // Graph gives a new series its own meeting link, and invites the guests again.
      const isNewMeeting = calendar.provider === 'microsoft' && scope === 'following';
      const tail = {
        ...MEETING_PROPERTIES,
        ...(isNewMeeting && { meetingUrl: expect.any(String), attendees: [{ email: GUEST }] }),
      };
      expect(await calendar.listSourceEvents()).toMatchObject([
        MEETING_PROPERTIES,
        MEETING_PROPERTIES,
        tail,
        tail,
      ]);
    },
  );

  test('edits the whole series from its first occurrence with scope following', async () => {
    const changes = { title: 'Moved', times: createTimes('2027-02-03T13:00') };
    const calendar = await runOnSeries(WEEKLY_SERIES, (events) =>
      buildUpdateCommand(events[0], changes, 'following'),
    );
    await expectEvents(calendar, MOVED_LINES);
  });

  test('splits an all-day series', async () => {
    const series = {
      title: 'Bins',
      start: '2027-03-01',
      end: '2027-03-02',
      rule: 'FREQ=DAILY;COUNT=3',
    };
    const calendar = await runOnSeries(series, (events) =>
      buildUpdateCommand(events[1], { title: 'Glass' }, 'following'),
    );
    await expectEvents(calendar, ['03-01 Bins', '03-02 Glass', '03-03 Glass']);
  });

  test.each([
    ['this', 2, [...FIRST_LINES, '02-23T09:00 Weekly']],
    ['following', 2, FIRST_LINES],
    ['following', 0, []],
    ['all', 2, []],
  ])('deletes with scope %s from occurrence %i', async (scope, index, expectedLines) => {
    const calendar = await runOnSeries(WEEKLY_SERIES, (events) =>
      buildDeleteCommand(events[index], scope),
    );
    await expectEvents(calendar, expectedLines);
  });

  test.each([
    ['this', ['02-02T09:00 Weekly', '02-23T09:00 Weekly']],
    ['following', ['02-02T09:00 Weekly']],
  ])('deletes a moved occurrence with scope %s', async (scope, expectedLines) => {
    const calendar = await runOnSeries(SERIES_WITH_EXCEPTIONS, (events) =>
      buildDeleteCommand(events[1], scope),
    );
    await expectEvents(calendar, expectedLines);
  });

  test('keeps deleted and moved occurrences when the whole series is edited', async () => {
    const calendar = await runOnSeries(SERIES_WITH_EXCEPTIONS, (events) =>
      buildUpdateCommand(events[0], { location: 'Room 2' }, 'all'),
    );
    await expectEvents(calendar, [
      '02-02T09:00 Weekly',
      '02-17T13:00 Weekly',
      '02-23T09:00 Weekly',
    ]);
    expect((await calendar.listSourceEvents())[2].location).toBe('Room 2');
  });

  test('keeps a deleted occurrence deleted in the tail of a split', async () => {
    const series = { ...WEEKLY_SERIES, excludedStarts: ['2027-02-16T10:00:00'] };
    const calendar = await runOnSeries(series, (events) =>
      buildUpdateCommand(events[1], { title: 'Tail' }, 'following'),
    );
    await expectEvents(calendar, ['02-02T09:00 Weekly', '02-09T09:00 Tail', '02-23T09:00 Tail']);
  });

  test.each([
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;COUNT=2', 'all', 0, ['02-02', '02-16']],
    ['FREQ=DAILY;COUNT=2', 'following', 2, ['02-02', '02-09', '02-16', '02-17']],
    [null, 'all', 2, ['02-16']],
    [null, 'following', 2, ['02-02', '02-09', '02-16']],
  ])('changes the rule to %s with scope %s', async (rule, scope, index, expectedDates) => {
    const calendar = await runOnSeries(WEEKLY_SERIES, (events) =>
      buildUpdateCommand(events[index], { rule }, scope),
    );
    await expectEvents(
      calendar,
      expectedDates.map((date) => `${date}T09:00 Weekly`),
    );
  });

  test('turns a single event into a series', async () => {
    const calendar = await runOnSeries(SINGLE_EVENT, ([event]) =>
      buildUpdateCommand(event, { rule: 'FREQ=DAILY;COUNT=2' }),
    );
    await expectEvents(calendar, ['02-02T09:00 Review', '02-03T09:00 Review']);
  });
}
