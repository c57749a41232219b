import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema, timestampSchema } from '../records/fieldSchemas.js';
import { getTaskPartition, isPastTaskPartition, isStartupTaskPartition } from './taskPartitions.js';

const DUE_AT_PATTERN =
  /^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])(T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]Z)?$/;

/** Tasks. `dueAt` is a date (`2027-03-10`), a UTC instant (`2027-03-10T14:00:00Z`) or null. */
export const taskCollection = defineCollection({
  name: 'tasks',
  fields: {
    title: createTextSchema({
      label: 'Title',
      maxLength: LIMITS.taskTitleLength,
      isRequired: true,
    }),
    notes: createTextSchema({ label: 'Notes', maxLength: LIMITS.taskNotesLength }),
    priority: v.picklist([0, 1, 2, 3]),
    dueAt: v.nullable(v.pipe(v.string(), v.regex(DUE_AT_PATTERN, 'Choose a valid due date.'))),
    done: v.boolean(),
    doneAt: v.nullable(timestampSchema),
  },
  defaults: { notes: '', priority: 0, dueAt: null, done: false, doneAt: null },
  mergeGroups: [['done', 'doneAt']],
  conflictCopy: { field: 'notes', titleField: 'title' },
  getPartition: getTaskPartition,
  isStartupPartition: isStartupTaskPartition,
  isPastPartition: isPastTaskPartition,
});
