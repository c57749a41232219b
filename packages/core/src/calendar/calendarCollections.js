import { CALENDAR_COLOURS, LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { colourSchema, createTextSchema, recordIdSchema } from '../records/fieldSchemas.js';
import {
  getEventPartition,
  isPastEventPartition,
  isStartupEventPartition,
} from './eventPartitions.js';

const EVENT_TIME_PATTERN =
  /^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])(T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]Z?)?$/;

const eventTimeSchema = v.pipe(v.string(), v.regex(EVENT_TIME_PATTERN, 'Choose a valid date.'));
const recurrenceIdSchema = v.pipe(v.string(), v.regex(/^[0-9]{8}(T[0-9]{6})?$/));
const ruleSchema = v.pipe(v.string(), v.maxLength(2_000), v.regex(/^[A-Z0-9=;,+-]+$/));
const identifierSchema = v.pipe(v.string(), v.maxLength(LIMITS.externalIdLength));
const offsetMinutesSchema = v.pipe(v.number(), v.minValue(-1_440), v.maxValue(1_440));
const titleSchema = createTextSchema({ label: 'Title', maxLength: LIMITS.eventTitleLength });
const locationSchema = v.nullable(
  createTextSchema({ label: 'Location', maxLength: LIMITS.eventLocationLength }),
);
const notesSchema = v.nullable(
  createTextSchema({ label: 'Notes', maxLength: LIMITS.eventNotesLength }),
);
const alertsSchema = v.pipe(
  v.array(
    v.pipe(
      v.number(),
      v.integer(),
      v.minValue(0, 'An alert cannot be after the start.'),
      v.maxValue(LIMITS.eventAlertMinutes, 'An alert can be up to 4 weeks before the start.'),
    ),
  ),
  v.maxLength(LIMITS.eventAlertCount, `An event can have up to ${LIMITS.eventAlertCount} alerts.`),
);

const observanceSchema = v.object({
  start: eventTimeSchema,
  rule: v.nullable(ruleSchema),
  offsetFromMinutes: offsetMinutesSchema,
  offsetToMinutes: offsetMinutesSchema,
});

// In `title`, `location` and `notes`, null inherits the series' text and '' clears it. Without
// `alerts`, the series' alerts apply. `timeZone` is only the zone that the editor shows.
const overrideSchema = v.object({
  id: recurrenceIdSchema,
  includesFuture: v.boolean(),
  title: v.nullable(titleSchema),
  location: locationSchema,
  notes: notesSchema,
  alerts: v.optional(alertsSchema),
  start: eventTimeSchema,
  end: eventTimeSchema,
  allDay: v.boolean(),
  timeZone: v.nullish(identifierSchema),
});

/** The user's own calendars. `sourceName` is the name that an imported one had in its file. */
export const calendarCollection = defineCollection({
  name: 'calendars',
  fields: {
    name: createTextSchema({
      label: 'Name',
      maxLength: LIMITS.calendarNameLength,
      isRequired: true,
    }),
    colour: colourSchema,
    visible: v.boolean(),
    sourceName: v.nullable(identifierSchema),
  },
  defaults: { colour: CALENDAR_COLOURS[0].hex, visible: true, sourceName: null },
  trash: { noun: 'calendar', icon: 'calendar-outline', titleField: 'name' },
});

/**
 * Single events and series of the user's own calendars; docs/calendar-import.md has the format.
 * `start` and `end` are dates (`2027-03-10`, exclusive end), UTC instants
 * (`2027-03-10T14:00:00Z`) or local times (`2027-03-10T09:00:00`). A local time is read in
 * `timeZone`, else in `customZone`, else in the viewer's zone. The `id` of a list item is a
 * recurrence id: the occurrence's original local start (`20270310T090000`) or date (`20270310`).
 */
export const eventCollection = defineCollection({
  name: 'events',
  fields: {
    calendarId: recordIdSchema,
    externalId: v.nullable(identifierSchema),
    title: titleSchema,
    location: locationSchema,
    notes: notesSchema,
    alerts: alertsSchema,
    start: eventTimeSchema,
    end: eventTimeSchema,
    allDay: v.boolean(),
    timeZone: v.nullable(identifierSchema),
    customZone: v.nullable(
      v.object({ name: identifierSchema, observances: v.array(observanceSchema) }),
    ),
    recurrence: v.nullable(
      v.object({
        rules: v.pipe(v.array(ruleSchema), v.maxLength(LIMITS.seriesRuleCount)),
        hasNominalDuration: v.boolean(),
      }),
    ),
    extraDates: v.array(v.object({ id: recurrenceIdSchema, end: v.nullable(eventTimeSchema) })),
    excludedDates: v.array(v.object({ id: recurrenceIdSchema })),
    overrides: v.array(overrideSchema),
  },
  defaults: {
    externalId: null,
    location: null,
    notes: null,
    alerts: [],
    allDay: false,
    timeZone: null,
    customZone: null,
    recurrence: null,
    extraDates: [],
    excludedDates: [],
    overrides: [],
  },
  mergeGroups: [['start', 'end', 'allDay', 'timeZone', 'customZone']],
  itemListFields: ['extraDates', 'excludedDates', 'overrides'],
  trash: {
    noun: 'event',
    icon: 'time-outline',
    titleField: 'title',
    parentFields: { calendarId: 'calendars' },
  },
  getPartition: getEventPartition,
  isStartupPartition: isStartupEventPartition,
  isPastPartition: isPastEventPartition,
});
