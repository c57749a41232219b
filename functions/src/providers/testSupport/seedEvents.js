import { BERLIN } from './commands.js';

export const GUEST = 'guest@example.test';

/** Returns a driver's event from 10:00 to 11:00 in Berlin, which starts at 09:00Z in winter. */
export const createSeedEvent = (title, date, fields) => ({
  title,
  start: `${date}T10:00:00`,
  end: `${date}T11:00:00`,
  timeZone: BERLIN,
  ...fields,
});

export const SINGLE_EVENT = createSeedEvent('Review', '2027-02-02');

/** Tuesdays: 2, 9, 16 and 23 February. */
export const WEEKLY_SERIES = createSeedEvent('Weekly', '2027-02-02', {
  rule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=4',
});

/** Excludes 9 February, and moves 16 February to 17 February at 14:00. */
export const SERIES_WITH_EXCEPTIONS = {
  ...WEEKLY_SERIES,
  excludedStarts: ['2027-02-09T10:00:00'],
  overrides: [
    {
      originalStart: '2027-02-16T10:00:00',
      start: '2027-02-17T14:00:00',
      end: '2027-02-17T15:00:00',
    },
  ],
};

/** What an edit of other fields must leave as it is. */
export const MEETING_PROPERTIES = {
  location: 'Room 1',
  notes: 'Agenda',
  alerts: [15],
  attendees: [{ email: GUEST, response: 'accepted' }],
  meetingUrl: 'https://meet.example.test/review',
  extension: 'kept',
};
