import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { timestampSchema } from '../records/fieldSchemas.js';

const versionSchema = v.nullable(
  v.object({
    revision: v.pipe(v.number(), v.integer(), v.minValue(0)),
    updatedAt: timestampSchema,
  }),
);

/**
 * One record per phone. Each field is the highest `revision` and `updatedAt` among the records of
 * that collection whose notifications the phone has planned.
 */
export const phoneCollection = defineCollection({
  name: 'phones',
  fields: { alarms: versionSchema, reminders: versionSchema, tasks: versionSchema },
  defaults: { alarms: null, reminders: null, tasks: null },
});
