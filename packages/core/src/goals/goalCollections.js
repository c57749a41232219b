import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema, recordIdSchema } from '../records/fieldSchemas.js';
import { getLocalDate } from '../time/localDates.js';
import { dateSchema, instantSchema } from '../time/timeSchemas.js';

const createAmountSchema = (minimum) =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(LIMITS.goalAmount));

/** A goal stores no sum and no status besides `archived`, so that no merge can outdate them. */
export const goalCollection = defineCollection({
  name: 'goals',
  fields: {
    title: createTextSchema({
      label: 'Title',
      maxLength: LIMITS.goalTitleLength,
      isRequired: true,
    }),
    target: createAmountSchema(0.001),
    unit: createTextSchema({ label: 'Unit', maxLength: LIMITS.goalUnitLength }),
    startDate: dateSchema,
    deadline: v.nullable(dateSchema),
    archived: v.boolean(),
  },
  defaults: { unit: '', deadline: null, archived: false },
  trash: { noun: 'goal', icon: 'flag-outline', titleField: 'title' },
});

/** An amount logged for a goal. It stays unchanged while the goal is in Trash. */
export const goalEntryCollection = defineCollection({
  name: 'goalEntries',
  fields: {
    goalId: recordIdSchema,
    at: instantSchema,
    value: createAmountSchema(-LIMITS.goalAmount),
  },
  purgedWith: { collection: 'goals', fieldName: 'goalId' },
  isStartupPartition: () => false,
  trash: {
    noun: 'progress update',
    icon: 'trending-up-outline',
    formatUntitled: ({ at, value }, { formatNumber, formatDate, timeZone }) =>
      `${formatNumber(value)} logged on ${formatDate(getLocalDate(at, timeZone), 'withYear')}`,
  },
});
