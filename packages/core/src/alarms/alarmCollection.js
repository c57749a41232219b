import { ALARM_SOUNDS, LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createIntegerSchema, createTextSchema } from '../records/fieldSchemas.js';
import { dateSchema, instantSchema, timeOfDaySchema, weekdaysSchema } from '../time/timeSchemas.js';

/**
 * An alarm rings at `time` on its `weekdays`, or once at the instant `ringAt` if it has none. An
 * item of `exceptions` moves the ring of the date `id` to its `time`, or skips it if that is null.
 */
export const alarmCollection = defineCollection({
  name: 'alarms',
  fields: {
    time: timeOfDaySchema,
    weekdays: weekdaysSchema,
    ringAt: v.nullable(instantSchema),
    exceptions: v.pipe(
      v.array(v.object({ id: dateSchema, time: v.nullable(timeOfDaySchema) })),
      v.maxLength(LIMITS.alarmExceptionCount),
    ),
    label: createTextSchema({ label: 'Label', maxLength: LIMITS.alarmLabelLength }),
    // Not a picklist, so that an alarm with a later version's sound stays valid.
    sound: v.pipe(v.string(), v.regex(/^[a-z0-9_]{1,40}$/)),
    snoozeMin: createIntegerSchema(
      1,
      LIMITS.alarmSnoozeMinutes,
      `Snooze can be from 1 to ${LIMITS.alarmSnoozeMinutes} minutes.`,
    ),
    maxSnoozes: createIntegerSchema(
      0,
      LIMITS.alarmSnoozeCount,
      `You can allow from 0 to ${LIMITS.alarmSnoozeCount} snoozes.`,
    ),
    enabled: v.boolean(),
  },
  defaults: {
    weekdays: [],
    ringAt: null,
    exceptions: [],
    label: '',
    sound: ALARM_SOUNDS[0].id,
    snoozeMin: 9,
    maxSnoozes: 3,
    enabled: true,
  },
  mergeGroups: [['time', 'weekdays', 'ringAt']],
  itemListFields: ['exceptions'],
  trash: {
    noun: 'alarm',
    icon: 'alarm-outline',
    titleField: 'label',
    formatUntitled: ({ time }, { formatTimeOfDay }) => `${formatTimeOfDay(time)} alarm`,
  },
});
