import { createRecordBuilder } from './createRecordBuilder.js';
import { SAMPLE_EMAILS, SAMPLE_FEED_EMAIL } from './sampleEmails.js';

const createTeam = (name, response = 'accepted') => ({
  email: `${name.toLowerCase()}@company.test`,
  name: `${name} team`,
  response,
});

const createInvitation = (organiser, response, guests = []) => ({
  organiser: organiser.email,
  attendees: [organiser, { email: SAMPLE_EMAILS.microsoft, response }, ...guests],
});

const createTeamsMeeting = (id) => ({
  location: 'Microsoft Teams Meeting',
  meetingUrl: `https://teams.microsoft.com/l/meetup-join/sample-${id}`,
  alerts: [15],
});

const listMicrosoftCalendars = ({ monday, workdays }) => [
  {
    name: 'Calendar',
    colour: '#8764B8',
    events: [
      {
        title: 'Customer demo',
        day: workdays[0],
        time: '11:30',
        notes: 'Show the new checkout, then take questions about the rollout.',
        attendees: [
          createTeam('Sales'),
          createTeam('Design', 'tentative'),
          createTeam('Support', 'needsAction'),
        ],
        ...createTeamsMeeting('demo'),
      },
      {
        title: 'Roadmap workshop',
        day: workdays[1],
        time: '13:00',
        minutes: 90,
        notes: 'Bring your three priorities for next quarter.',
        ...createInvitation(createTeam('Product'), 'needsAction', [createTeam('Design')]),
        ...createTeamsMeeting('roadmap'),
      },
      {
        title: 'Interview: support engineer',
        day: workdays[1],
        time: '14:00',
        minutes: 45,
        location: 'Room 3',
        ...createInvitation(createTeam('Recruiting'), 'accepted'),
      },
      {
        title: 'Release check-in',
        day: monday - 18,
        time: '16:30',
        minutes: 30,
        rule: 'FREQ=WEEKLY;BYDAY=TH',
        attendees: [createTeam('Platform'), createTeam('Support', 'declined')],
        ...createTeamsMeeting('release'),
      },
      {
        title: 'Company update',
        day: monday - 19,
        time: '16:00',
        rule: 'FREQ=WEEKLY;INTERVAL=4;BYDAY=WE',
        ...createInvitation(createTeam('Leadership'), 'tentative'),
        ...createTeamsMeeting('update'),
      },
      { title: 'Security training', day: monday - 6, time: '13:30', minutes: 120 },
      { title: 'Team offsite', day: monday + 23, location: 'Riverside conference centre' },
    ],
  },
];

const listGoogleCalendars = ({ monday }) => [
  {
    name: SAMPLE_EMAILS.google,
    colour: '#D81B60',
    events: [
      {
        title: 'Yoga',
        day: monday - 15,
        time: '09:00',
        rule: 'FREQ=WEEKLY;BYDAY=SU',
        alerts: [30],
      },
      { title: 'Haircut', day: monday - 2, time: '13:00', minutes: 30, location: 'High Street' },
      {
        title: 'Mortgage advice',
        day: monday + 15,
        time: '17:30',
        minutes: 45,
        organiser: 'advice@bank.test',
        attendees: [{ email: SAMPLE_EMAILS.google, response: 'accepted' }],
        meetingUrl: 'https://meet.google.com/sample-advice',
        alerts: [10],
      },
    ],
  },
  {
    name: 'Family',
    colour: '#F4511E',
    events: [
      {
        title: 'Swimming lesson',
        day: monday - 16,
        time: '09:00',
        minutes: 45,
        rule: 'FREQ=WEEKLY;BYDAY=SA;COUNT=12',
        location: 'Leisure centre',
      },
      { title: 'Sunday roast', day: monday + 6, time: '13:30', minutes: 120 },
      {
        title: 'Trip to the coast',
        day: monday + 18,
        dayCount: 4,
        notes: 'Check-in is from 3 pm.',
      },
    ],
  },
  {
    name: 'School dates',
    colour: '#616161',
    writable: false,
    events: [
      { title: 'Parents’ evening', day: monday + 9, time: '17:30', location: 'School hall' },
      { title: 'No school: staff training', day: monday + 21 },
    ],
  },
];

const listCaldavCalendars = ({ monday }) => [
  {
    name: 'Allotment',
    colour: '#A2845E',
    events: [
      { title: 'Work party', day: monday - 9, time: '10:30', rule: 'FREQ=WEEKLY;INTERVAL=2' },
      { title: 'Seed swap', day: monday + 13, time: '15:00', location: 'Allotment hut' },
    ],
  },
];

const listFeedCalendars = ({ monday }) => [
  {
    name: 'Hockey fixtures',
    colour: '#00838F',
    events: ['Home match', 'Away match', 'Cup match', 'Home match'].map((title, index) => ({
      title,
      day: monday - 2 + 14 * index,
      time: '15:00',
      minutes: 90,
    })),
  },
];

/**
 * Creates the sample accounts of the provider stand-ins, with events around the current day.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{provider: string, email: string, calendars: object[]}[]} Arguments of `createAccount`.
 */
export function createSampleAccounts(clock) {
  const { getLocalMs, buildTimes } = createRecordBuilder(clock);
  const getWeekdayIndex = (day) => (new Date(getLocalMs(day)).getUTCDay() + 6) % 7;
  const days = {
    monday: -getWeekdayIndex(0),
    workdays: [0, 1, 2, 3].filter((day) => getWeekdayIndex(day) < 5),
  };
  const buildSeed = ({ day, time, minutes, dayCount, ...fields }) => {
    const { start, end, allDay } = buildTimes({ day, time, minutes, dayCount });
    return { ...fields, start, end, ...(!allDay && { timeZone: clock.timeZone }) };
  };
  const buildAccount = (provider, listCalendars, email = SAMPLE_EMAILS[provider]) => ({
    provider,
    email,
    calendars: listCalendars(days).map((calendar) => ({
      ...calendar,
      events: calendar.events.map(buildSeed),
    })),
  });

  return [
    buildAccount('google', listGoogleCalendars),
    buildAccount('microsoft', listMicrosoftCalendars),
    buildAccount('caldav', listCaldavCalendars),
    buildAccount('caldav', listFeedCalendars, SAMPLE_FEED_EMAIL),
  ];
}
