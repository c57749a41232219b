import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { recordIdSchema } from '../records/fieldSchemas.js';
import { timeOfDaySchema } from '../time/timeSchemas.js';

/** Id of a user's only profile record. */
export const PROFILE_ID = 'current';

/** The user's onboarding answers and synced settings. */
export const profileCollection = defineCollection({
  name: 'profiles',
  fields: {
    focus: v.picklist(['work', 'personal', 'both']),
    wakeTime: timeOfDaySchema,
    pinnedTools: v.pipe(v.array(recordIdSchema), v.maxLength(LIMITS.pinnedToolCount)),
    toolOrder: v.pipe(v.array(recordIdSchema), v.maxLength(LIMITS.orderedToolCount)),
    lockEnabled: v.boolean(),
    holidayCountry: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
    firstWeekday: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7))),
    timeFormat: v.nullable(v.picklist(['12h', '24h'])),
  },
  defaults: {
    focus: 'both',
    wakeTime: '07:00',
    pinnedTools: [],
    toolOrder: [],
    lockEnabled: false,
    holidayCountry: null,
    firstWeekday: null,
    timeFormat: null,
  },
});
