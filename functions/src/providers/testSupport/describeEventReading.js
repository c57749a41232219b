import { LIMITS } from '@daysheaf/config';
import { getLocalDate, getLocalTime } from '@daysheaf/core';
import {
  BERLIN,
  buildDeleteCommand,
  buildUpdateCommand,
  createAllDayTimes,
  createTimes,
} from './commands.js';
import { expectEvents } from './openTestCalendar.js';
import {
  createSeedEvent,
  GUEST,
  MEETING_PROPERTIES,
  SERIES_WITH_EXCEPTIONS,
  SINGLE_EVENT,
} from './seedEvents.js';

function formatLocalStart({ start }, timeZone) {
  const startMs = Date.parse(start);
  return `${getLocalDate(startMs, timeZone)} ${getLocalTime(startMs, timeZone)}`;
}

export function describeEventReading(openCalendar) {
  test('reads every field of a meeting', async () => {
    const calendar = await openCalendar([{ ...SINGLE_EVENT, ...MEETING_PROPERTIES }]);
    const [event] = await calendar.listEvents();
    const { attendees, extension, ...properties } = MEETING_PROPERTIES;
    expect(event).toMatchObject({
      ...properties,
      ...createTimes('2027-02-02T09:00'),
      title: 'Review',
      uid: expect.any(String),
      recurrenceId: null,
      rule: null,
      isBusy: true,
      canEdit: true,
    });
    expect(event.attendees.toSorted((left, right) => left.isSelf - right.isSelf)).toMatchObject([
      { email: GUEST, response: 'accepted', isOrganiser: false, isSelf: false },
      { email: calendar.email, isOrganiser: true, isSelf: true },
    ]);
  });

  test('does not shorten texts, so that a command can tell when the cache did', async () => {
    const texts = {
      title: 't'.repeat(LIMITS.eventTitleLength + 1),
      location: 'l'.repeat(LIMITS.eventLocationLength + 1),
      notes: 'n'.repeat(LIMITS.eventNotesLength + 1),
    };
    const getLengths = ({ title, location, notes }) => [
      title.length,
      location.length,
      notes.length,
    ];
    const calendar = await openCalendar([{ ...SINGLE_EVENT, ...texts }]);
    expect((await calendar.listEvents()).map(getLengths)).toEqual([getLengths(texts)]);
  });

  test('keeps the dates of an all-day event when its location changes', async () => {
    const dates = { start: '2027-03-10', end: '2027-03-11' };
    const calendar = await openCalendar([{ title: 'Offsite', ...dates }]);
    const times = createAllDayTimes(dates.start, dates.end);
    const [event] = await calendar.listEvents();
    expect(event).toMatchObject(times);

    const changes = { location: 'Harbour' };
    await calendar.runCommand(buildUpdateCommand(event, changes));
    expect(await calendar.listSourceEvents()).toMatchObject([
      { ...dates, ...changes, allDay: true },
    ]);
    expect(await calendar.listEvents()).toMatchObject([{ ...times, ...changes }]);
  });

  test('keeps a series on the wall clock of its own zone', async () => {
    const calendar = await openCalendar([
      {
        title: 'Stand-up',
        start: '2027-03-08T09:00:00',
        end: '2027-03-08T09:30:00',
        timeZone: 'America/New_York',
        rule: 'FREQ=WEEKLY;BYDAY=MO',
      },
    ]);
    const events = await calendar.listEvents();
    expect(events.slice(0, 4).map((event) => formatLocalStart(event, BERLIN))).toEqual([
      '2027-03-08 15:00',
      '2027-03-15 14:00',
      '2027-03-22 14:00',
      '2027-03-29 15:00',
    ]);
    expect(events[3]).toMatchObject({
      eventId: events[0].eventId,
      timeZone: 'America/New_York',
      rule: expect.stringMatching(/^FREQ=WEEKLY;.*BYDAY=MO/),
    });
  });

  test('applies the exceptions of a series, and keeps them when an occurrence is deleted', async () => {
    const calendar = await openCalendar([SERIES_WITH_EXCEPTIONS]);
    const events = await calendar.listEvents();
    expect(events.map((event) => [formatLocalStart(event, BERLIN), event.recurrenceId])).toEqual([
      ['2027-02-02 10:00', '2027-02-02T09:00:00Z'],
      ['2027-02-17 14:00', '2027-02-16T09:00:00Z'],
      ['2027-02-23 10:00', '2027-02-23T09:00:00Z'],
    ]);
    await calendar.runCommand(buildDeleteCommand(events[2], 'this'));
    await expectEvents(calendar, ['02-02T09:00 Weekly', '02-17T13:00 Weekly']);
  });

  test('applies daylight time to a Windows zone name', async () => {
    const calendar = await openCalendar([
      {
        title: 'Call',
        start: '2027-07-06T14:00:00',
        end: '2027-07-06T15:00:00',
        timeZone: 'Eastern Standard Time',
      },
    ]);
    const [event] = await calendar.listEvents();
    expect(event.start).toBe('2027-07-06T18:00:00Z');
    expect(formatLocalStart(event, 'America/Chicago')).toBe('2027-07-06 13:00');
    expect(formatLocalStart(event, BERLIN)).toBe('2027-07-06 20:00');
  });

  test('reads one event exactly as a sync lists it, with or without its instance id', async () => {
    const calendar = await openCalendar([
      createSeedEvent('Review', '2027-02-01', MEETING_PROPERTIES),
      SERIES_WITH_EXCEPTIONS,
      { title: 'Bins', start: '2027-03-01', end: '2027-03-02', rule: 'FREQ=DAILY;COUNT=2' },
    ]);
    const { calendarId, openAdapter } = calendar;
    const events = await calendar.listEvents();
    expect(events).toHaveLength(6);
    for (const event of events) {
      for (const instanceId of [event.instanceId, null]) {
        const target = { ...buildDeleteCommand(event).target, instanceId };
        const stored = await openAdapter().readEvent({ calendarId, target });
        expect(stored.event).toEqual(event);
        expect(stored.series.fields.rule).toBe(event.rule);
      }
    }
  });
}
