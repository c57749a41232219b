import { CALENDAR_COLOURS, LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema, recordIdSchema } from '../records/fieldSchemas.js';

/** The user's own calendars. */
export const calendarCollection = defineCollection({
  name: 'calendars',
  fields: {
    name: createTextSchema({
      label: 'Name',
      maxLength: LIMITS.calendarNameLength,
      isRequired: true,
    }),
    colour: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/)),
    visible: v.boolean(),
  },
  defaults: { colour: CALENDAR_COLOURS[0].hex, visible: true },
});

/** Single events and series of the user's own calendars. */
export const eventCollection = defineCollection({
  name: 'events',
  fields: {
    calendarId: recordIdSchema,
    title: createTextSchema({ label: 'Title', maxLength: LIMITS.eventTitleLength }),
    start: v.string(),
    end: v.string(),
    allDay: v.boolean(),
    timeZone: v.nullable(v.string()),
  },
  defaults: { allDay: false, timeZone: null },
  mergeGroups: [['start', 'end', 'allDay', 'timeZone']],
});
