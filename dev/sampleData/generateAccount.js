import { DAY_MS } from '@daysheaf/config';
import { formatRecurrenceId } from '@daysheaf/core';
import { createRandom } from './createRandom.js';
import { createRecordBuilder } from './createRecordBuilder.js';
import { generateNotes } from './generateNotes.js';

/** Record counts of the benchmark accounts. Every tenth event is a series. */
export const ACCOUNT_SIZES = Object.freeze({
  baseline: { taskCount: 1_000, eventCount: 5_000, noteCount: 2_000 },
  large: { taskCount: 10_000, eventCount: 50_000, noteCount: 20_000 },
});

const FIRST_DAY = -7 * 365;
const LAST_DAY = 365;
const CALENDAR_NAMES = ['Work', 'Personal', 'Home', 'Projects'];
const TOPICS = ['Budget', 'Design', 'Hiring', 'Launch', 'Roadmap', 'Sales', 'Support', 'Website'];
const EVENT_KINDS = ['call', 'check-in', 'demo', 'lunch', 'planning', 'review', 'workshop'];
const TASK_VERBS = ['Check', 'Draft', 'File', 'Print', 'Read', 'Send', 'Update'];
const TASK_OBJECTS = ['agenda', 'contract', 'figures', 'invoice', 'notes', 'plan', 'slides'];
const LOCATIONS = [null, null, 'Room 1', 'Room 2', 'Video call', 'Head office, third floor'];
const NOTES = ['', '', 'Bring the latest figures.', 'Agree the next steps and who owns each one.'];

// A fifth of the series never end. The others end by COUNT or UNTIL, and some have exceptions.
function generateSeriesFields({ day, time }, { pickInteger, pickItem }, builder) {
  const percentile = pickInteger(0, 99);
  if (percentile < 15) return { rule: 'FREQ=YEARLY', time: undefined };
  if (percentile < 19) return { rule: pickItem(['FREQ=MONTHLY', 'FREQ=MONTHLY;INTERVAL=3']) };
  if (percentile < 20) return { rule: `FREQ=WEEKLY;INTERVAL=${pickInteger(1, 2)}` };
  if (percentile < 60) {
    const weekday = pickItem(['MO', 'TU', 'WE', 'TH', 'FR']);
    const monthlyPattern = `MONTHLY;BYDAY=${pickItem([1, 2, 3, -1])}${weekday}`;
    const pattern = pickItem(['DAILY', 'WEEKLY', 'WEEKLY;BYDAY=MO,WE,FR', monthlyPattern]);
    return { rule: `FREQ=${pattern};COUNT=${pickInteger(3, 15)}` };
  }
  const getWeekId = (weekIndex, allDay = !time) =>
    formatRecurrenceId(builder.getLocalMs(day + 7 * weekIndex, time), allDay);
  const inheritedText = { title: null, location: null, notes: null };
  const movedTimes = builder.buildTimes({ day: day + 15, time });
  return {
    rule: `FREQ=WEEKLY;UNTIL=${getWeekId(pickInteger(4, 20), true)}`,
    excludedDates: [{ id: getWeekId(1) }],
    overrides: [{ id: getWeekId(2), includesFuture: false, ...inheritedText, ...movedTimes }],
  };
}

function generateEvent(index, random, builder) {
  const { pickInteger, pickItem, pickTime } = random;
  const event = {
    calendarId: `generated-calendar-${pickInteger(0, CALENDAR_NAMES.length - 1)}`,
    title: `${pickItem(TOPICS)} ${pickItem(EVENT_KINDS)} ${index}`,
    location: pickItem(LOCATIONS),
    notes: pickItem(NOTES) || null,
    day: index === 0 ? 0 : pickInteger(FIRST_DAY, LAST_DAY),
    time: pickInteger(0, 9) === 0 ? undefined : pickTime(),
    minutes: pickItem([15, 30, 30, 60, 60, 90, 120]),
  };
  const seriesFields = index % 10 === 9 ? generateSeriesFields(event, random, builder) : {};
  return builder.buildEvent(`generated-event-${index}`, { ...event, ...seriesFields });
}

// Of 200 tasks, 1 is due today, 1 is overdue, 38 are upcoming, 40 have no date and 120 are done.
function generateTaskSchedule(index, { pickInteger, pickTime }, nowMs) {
  const position = index % 200;
  if (position === 0) return { day: 0 };
  if (position === 1) return { day: pickInteger(-30, -1) };
  if (position < 30) return { day: pickInteger(1, LAST_DAY) };
  if (position < 40) return { day: pickInteger(1, LAST_DAY), time: pickTime() };
  if (position < 80) return {};
  const day = pickInteger(FIRST_DAY, -1);
  return { day, doneAt: nowMs + day * DAY_MS };
}

/**
 * Generates a benchmark account whose records span seven past years and one future year. At least
 * one event and one task fall on the current day. Equal arguments give equal records.
 * @param {{size: 'baseline' | 'large', seed: number, nowMs: number, timeZone: string}} options
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function generateAccount({ size, seed, nowMs, timeZone }) {
  const { taskCount, eventCount, noteCount } = ACCOUNT_SIZES[size];
  const random = createRandom(seed);
  const builder = createRecordBuilder({ nowMs, timeZone });
  const { pickItem } = random;
  const generateTask = (index) =>
    builder.buildTask(`generated-task-${index}`, {
      title: `${pickItem(TASK_VERBS)} the ${pickItem(TASK_OBJECTS)} ${index}`,
      notes: pickItem(NOTES),
      priority: pickItem([0, 0, 0, 1, 2, 3]),
      ...generateTaskSchedule(index, random, nowMs),
    });
  return [
    ...CALENDAR_NAMES.map((name, index) =>
      builder.buildCalendar(`generated-calendar-${index}`, name, index),
    ),
    ...Array.from({ length: taskCount }, (_, index) => generateTask(index)),
    ...Array.from({ length: eventCount }, (_, index) => generateEvent(index, random, builder)),
    ...generateNotes({ noteCount, seed, nowMs }),
  ];
}
