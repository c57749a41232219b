import { createRequest } from '@daysheaf/core/notifications';

/** Creates a reminder's `NotificationRequest`, whose schedule is the part of `id` before `@`. */
export const createTestRequest = (id, trigger, fields) =>
  createRequest({
    id,
    scheduleId: id.split('@')[0],
    kind: 'reminder',
    trigger,
    title: `Title of ${id}`,
    body: 'Body',
    link: { toolId: 'reminders', noun: 'reminder', id: 'r1' },
    data: { occurrenceAt: 1_800_000_000_000, note: null },
    ...fields,
  });

/** The `fields` of an alarm that can be snoozed. */
export const ALARM_FIELDS = { kind: 'alarm', sound: 'bells', category: 'alarm' };

/** @type {(fireAt: number) => object} */
export const createDateTrigger = (fireAt) => ({ type: 'date', fireAt });
