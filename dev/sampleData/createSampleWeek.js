import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { formatRecurrenceId } from '@daysheaf/core';
import { createRecordBuilder } from './createRecordBuilder.js';

function listWorkEvents({ getLocalMs, buildTimes }) {
  const earlierMonday = -27 - new Date(getLocalMs(0)).getUTCDay();
  const movedPlanning = {
    id: formatRecurrenceId(getLocalMs(2, '11:00'), false),
    includesFuture: false,
    title: null,
    location: 'Room 4',
    notes: 'Moved to the afternoon this week.',
    ...buildTimes({ day: 2, time: '15:00', minutes: 45 }),
  };
  return [
    {
      title: 'Team stand-up',
      day: earlierMonday,
      time: '09:30',
      minutes: 15,
      rule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
      location: 'Video call',
    },
    {
      title: 'Weekly planning',
      day: -26,
      time: '11:00',
      minutes: 45,
      rule: 'FREQ=WEEKLY',
      location: 'Room 2',
      overrides: [movedPlanning],
    },
    { title: 'Supplier call', day: -1, time: '14:00', minutes: 30 },
    {
      title: 'Design review',
      day: 0,
      time: '11:00',
      location: 'Room 2',
      notes: 'Go through the checkout screens and agree what ships first.',
    },
    { title: 'Focus time: quarterly report', day: 0, time: '14:30', minutes: 120 },
    { title: 'Budget meeting', day: 1, time: '10:00', minutes: 90, location: 'Room 1' },
    { title: 'Trade fair', day: 5, dayCount: 2, location: 'Exhibition centre, hall 3' },
  ];
}

function listPersonalEvents({ getLocalMs }) {
  const excludedDates = [{ id: formatRecurrenceId(getLocalMs(7, '18:30'), false) }];
  return [
    { title: 'Morning run', day: -20, time: '07:00', minutes: 40, rule: 'FREQ=DAILY;INTERVAL=2' },
    {
      title: 'Spanish class',
      day: -21,
      time: '18:30',
      minutes: 90,
      rule: 'FREQ=WEEKLY;COUNT=12',
      location: 'Community centre',
      excludedDates,
    },
    { title: 'Lunch at the market', day: 0, time: '12:30', minutes: 45, location: 'Market hall' },
    { title: 'Dentist', day: 1, time: '16:15', minutes: 30, location: '14 Station Road' },
    { title: 'Book club', day: 4, time: '19:30', minutes: 120, location: 'Central library' },
  ];
}

const listHomeEvents = () => [
  { title: 'Recycling collection', day: -28, rule: 'FREQ=WEEKLY;INTERVAL=2' },
  { title: 'Rent due', day: 6, rule: 'FREQ=MONTHLY' },
  { title: 'Anniversary', day: 3, rule: 'FREQ=YEARLY' },
  { title: 'Boiler service', day: 2, time: '08:00' },
  { title: 'Anniversary dinner', day: 3, time: '19:00', minutes: 150, location: 'The harbour' },
];

const listTasks = (nowMs) => [
  { title: 'Send the expense claim', day: -2, priority: 2, notes: 'Train tickets and the hotel.' },
  { title: 'Return the library books', day: -1 },
  {
    title: 'Finish the quarterly report',
    day: 0,
    priority: 3,
    notes: 'The sales chart is missing.',
  },
  { title: 'Collect the parcel', day: 0, time: '17:30', priority: 1 },
  { title: 'Water the plants', day: 0 },
  { title: 'Print the budget figures', day: 1, time: '09:00', priority: 2 },
  { title: 'Buy an anniversary present', day: 2, priority: 3 },
  { title: 'Renew the home insurance', day: 12, priority: 1, notes: 'Compare two other quotes.' },
  { title: 'Fix the bicycle light', priority: 1 },
  { title: 'Sort the holiday photos' },
  { title: 'Book a table for the anniversary', day: 0, doneAt: nowMs - HOUR_MS },
  { title: 'Pay the electricity bill', day: -1, priority: 2, doneAt: nowMs - DAY_MS },
];

/**
 * Creates three calendars, their events and tasks in every section, around the current day.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleWeek(clock) {
  const builder = createRecordBuilder(clock);
  const calendars = { Work: listWorkEvents, Personal: listPersonalEvents, Home: listHomeEvents };
  return [
    ...Object.entries(calendars).flatMap(([name, listEvents], calendarIndex) => {
      const calendarId = `sample-${name.toLowerCase()}`;
      return [
        builder.buildCalendar(calendarId, name, calendarIndex),
        ...listEvents(builder).map((event, index) =>
          builder.buildEvent(`${calendarId}-event-${index}`, { calendarId, ...event }),
        ),
      ];
    }),
    ...listTasks(clock.nowMs).map((task, index) => builder.buildTask(`sample-task-${index}`, task)),
  ];
}
