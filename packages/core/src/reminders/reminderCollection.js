import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema } from '../records/fieldSchemas.js';
import { dateSchema, instantSchema, timeOfDaySchema, weekdaysSchema } from '../time/timeSchemas.js';

/**
 * A reminder without `repeat` fires at the instant `fireAt`. With it, `fireAt` is only the first
 * occurrence when it was saved, and the others follow the wall clock from `startDate`. Occurrences
 * up to `doneUntil` are done.
 */
export const reminderCollection = defineCollection({
  name: 'reminders',
  fields: {
    title: createTextSchema({
      label: 'Title',
      maxLength: LIMITS.reminderTitleLength,
      isRequired: true,
    }),
    fireAt: instantSchema,
    repeat: v.nullable(
      v.object({
        freq: v.picklist(['daily', 'weekly', 'monthly', 'yearly']),
        weekdays: weekdaysSchema,
        startDate: dateSchema,
        time: timeOfDaySchema,
      }),
    ),
    active: v.boolean(),
    doneUntil: v.nullable(instantSchema),
  },
  defaults: { repeat: null, active: true, doneUntil: null },
  mergeGroups: [['fireAt', 'repeat']],
  trash: { noun: 'reminder', icon: 'notifications-outline', titleField: 'title' },
});
