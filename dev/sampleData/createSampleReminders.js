import { getLocalDate, shiftDate } from '@daysheaf/core';
import { joinReminderSchedule, planReminderEdit } from '@daysheaf/core/reminderEdits';

const SAMPLES = [
  { title: 'Take vitamin D', days: 0, time: '08:30', freq: 'daily' },
  { title: 'Put the bins out', days: 0, time: '19:30', freq: 'weekly', weekdays: [1, 4] },
  { title: 'Read the gas meter', days: 11, time: '18:00', freq: 'monthly' },
  { title: 'Renew the car insurance', days: 45, time: '09:00', freq: 'yearly' },
  { title: 'Water the tomatoes', days: 0, time: '07:30', freq: 'daily', active: false },
  { title: 'Move the car for street cleaning', days: 1, time: '07:45' },
  { title: 'Confirm the table for Saturday', days: -1, time: '17:00' },
];

/**
 * Creates a reminder of each repeat rule, a paused one and one that is due.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleReminders(clock) {
  const { nowMs, timeZone } = clock;
  return SAMPLES.map(({ title, active = true, days, time, freq = null, weekdays }, index) => {
    const date = shiftDate(getLocalDate(nowMs, timeZone), { days });
    const schedule = joinReminderSchedule({ date, time, freq, weekdays }, timeZone);
    const fields = { title, active, ...schedule };
    return {
      collection: 'reminders',
      id: `sample-reminder-${index}`,
      fields: planReminderEdit({ fields, changes: fields }, clock),
    };
  });
}
