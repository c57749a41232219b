import { createAllDayTimes, createTimes } from '../testSupport/commands.js';
import { convertGoogleEvent } from './convertGoogleEvent.js';
import { createGoogleAdapter } from './createGoogleAdapter.js';
import { createGoogleCopy, createGooglePatch } from './googleWrites.js';

const EMAIL_REMINDER = { method: 'email', minutes: 60 };
const CALENDAR = {
  accessRole: 'owner',
  timeZone: 'Europe/Berlin',
  defaultReminders: [{ method: 'popup', minutes: 30 }, EMAIL_REMINDER],
};
const EVENT = {
  id: 'review',
  summary: 'Review',
  start: { dateTime: '2027-02-02T10:00:00+01:00' },
  end: { dateTime: '2027-02-02T11:00:00+01:00' },
  organizer: { email: 'user@example.test', self: true },
  reminders: { useDefault: true },
};
const INVITATION = { organizer: { email: 'Organiser@example.test' } };

const convertEvent = (properties, calendar = CALENDAR) =>
  convertGoogleEvent({ ...EVENT, ...properties }, {}, calendar);
const createPatch = (properties, changes, mapRecurrenceId) =>
  createGooglePatch({ resource: { ...EVENT, ...properties }, changes, mapRecurrenceId }, CALENDAR);

describe('reading', () => {
  test.each([
    [{}, { start: '2027-02-02T09:00:00Z', timeZone: 'Europe/Berlin', alerts: [30], canEdit: true }],
    [{ reminders: { useDefault: false } }, { alerts: [] }],
    [{ locked: true }, { canEdit: false }],
    [{ eventType: 'fromGmail' }, { canEdit: false }],
    [INVITATION, { canEdit: false }],
    [{ ...INVITATION, guestsCanModify: true }, { canEdit: true }],
    [
      { description: 'Ask <team@example.test>\n 1 < 2' },
      { notes: 'Ask <team@example.test>\n 1 < 2' },
    ],
    [{ description: '<b>One</b>\nTwo<br>Three' }, { notes: 'One\nTwo\nThree' }],
    [{ hangoutLink: 'http://example.test/call' }, { meetingUrl: null }],
  ])('converts %j', (properties, expectedFields) => {
    expect(convertEvent(properties)).toMatchObject(expectedFields);
  });

  test('shows a private event without details as busy and locked', () => {
    const calendar = { accessRole: 'writerWithoutPrivateAccess' };
    const event = convertEvent({ summary: undefined, visibility: 'private' }, calendar);
    expect(event).toMatchObject({ title: 'Busy', canEdit: false });
  });

  test('adds an organiser who is not among the attendees', () => {
    const attendees = [{ email: 'user@example.test', self: true, responseStatus: 'tentative' }];
    expect(convertEvent({ ...INVITATION, attendees }).attendees).toMatchObject([
      { email: 'organiser@example.test', isOrganiser: true, isSelf: false },
      { response: 'tentative', isOrganiser: false, isSelf: true },
    ]);
  });
});

describe('sync', () => {
  function syncItems(items, cursor = null, calendar = CALENDAR) {
    async function fetch(url) {
      if (url.includes('/events/')) return Response.json({}, { status: 404 });
      return Response.json(url.includes('/events') ? { items, nextSyncToken: 'token' } : calendar);
    }
    const adapter = createGoogleAdapter({ baseUrl: 'https://api.example.test', fetch });
    const range = { fromMs: Date.parse('2027-01-01'), toMs: Date.parse('2028-01-01') };
    return adapter.syncEvents({ calendarId: 'primary', range, cursor });
  }

  test('leaves out working locations', async () => {
    const result = await syncItems([{ ...EVENT, eventType: 'workingLocation' }]);
    expect(result).toMatchObject({ events: [], skipped: [] });
  });

  test('lists everything again when the default reminders change', async () => {
    const { cursor } = await syncItems([EVENT]);
    const result = await syncItems([EVENT], cursor, { ...CALENDAR, defaultReminders: [] });
    expect(result).toMatchObject({ events: [{ alerts: [] }], changedEventIds: null });
  });

  test('keeps a changed occurrence whose series is not in the calendar', async () => {
    const instance = { ...EVENT, recurringEventId: 'series', originalStartTime: EVENT.start };
    const { events } = await syncItems([instance], (await syncItems([])).cursor);
    expect(events).toMatchObject([{ eventId: 'series', instanceId: 'review', rule: null }]);
  });
});

describe('writing', () => {
  test('keeps e-mail reminders when the alerts change, and sends nothing else', () => {
    const overrides = [{ method: 'popup', minutes: 5 }, EMAIL_REMINDER];
    expect(createPatch({}, { alerts: [5] })).toEqual({
      reminders: { useDefault: false, overrides },
    });
  });

  test('escapes notes that Google would read as HTML', () => {
    const notes = 'Replace <b> with <strong>\nin the footer';
    expect(convertEvent(createPatch({}, { notes })).notes).toBe(notes);
  });

  test("gives an event its calendar's zone when it becomes a series", () => {
    expect(createPatch({}, { rule: 'FREQ=DAILY' })).toMatchObject({
      start: { timeZone: 'Europe/Berlin' },
      recurrence: ['RRULE:FREQ=DAILY'],
    });
  });

  test.each([
    'EXDATE;TZID=America/New_York:20270209T040000,20270216T040000',
    'EXDATE:20270209T090000Z,20270216T090000Z',
    'EXDATE;VALUE=DATE:20270209,20270216',
  ])('moves %s with the series', (line) => {
    const moveLines = (times, newId) =>
      createPatch({ recurrence: [line, 'RRULE:FREQ=WEEKLY'] }, { times }, (id) =>
        id === '2027-02-16T09:00:00Z' ? newId : null,
      ).recurrence;
    expect(moveLines(createTimes('2027-02-02T12:00'), '2027-02-16T12:00:00Z')).toEqual([
      'RRULE:FREQ=WEEKLY',
      'EXDATE;TZID=Europe/Berlin:20270216T130000',
    ]);
    const allDayLines = moveLines(createAllDayTimes('2027-02-02', '2027-02-03'), '2027-02-16');
    expect(allDayLines).toContain('EXDATE;VALUE=DATE:20270216');
  });

  test('copies unknown properties and the conference, but no identifiers', () => {
    const conferenceData = { conferenceId: 'abc', createRequest: { requestId: 'first' } };
    const resource = { id: 'series', iCalUID: 'uid', colorId: '5', conferenceData };
    expect(createGoogleCopy({ resource, changes: { title: 'Copy' } }, CALENDAR)).toEqual({
      summary: 'Copy',
      colorId: '5',
      conferenceData: { conferenceId: 'abc' },
    });
  });
});
