import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { colourSchema, recordIdSchema } from '../records/fieldSchemas.js';

/**
 * The calendars of connected accounts. `failureReason` is that of the calendar's last sync, and
 * `skippedEvents` holds the first of the `skippedEventCount` events that could not be read.
 */
export const providerCalendarCollection = defineCollection({
  name: 'providerCalendars',
  writer: 'server',
  fields: {
    accountId: recordIdSchema,
    externalId: v.string(),
    name: v.string(),
    colour: colourSchema,
    writable: v.boolean(),
    isPrimary: v.boolean(),
    failureReason: v.nullable(v.string()),
    skippedEventCount: v.number(),
    skippedEvents: v.array(v.object({ title: v.string(), explanation: v.string() })),
  },
  defaults: { failureReason: null, skippedEventCount: 0, skippedEvents: [] },
});

/** The user's choices for the provider calendar with the same id. A null colour is the source's. */
export const calendarSettingsCollection = defineCollection({
  name: 'calendarSettings',
  fields: { visible: v.boolean(), colour: v.nullable(colourSchema) },
  defaults: { visible: true, colour: null },
});
