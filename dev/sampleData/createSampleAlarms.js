import { alarmCollection } from '@daysheaf/core';

const SAMPLE_ALARMS = [
  { time: '06:45', weekdays: [1, 2, 3, 4, 5], label: 'Wake up' },
  { time: '08:30', weekdays: [6, 7], sound: 'birdsong', snoozeMin: 15, enabled: false },
  { time: '15:10', weekdays: [2, 4], label: 'School pick-up', sound: 'marimba', enabled: false },
];

/**
 * Creates three alarms. Only the early one is on, so that none interrupts a working day.
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleAlarms() {
  return SAMPLE_ALARMS.map((fields, index) => ({
    collection: 'alarms',
    id: `sample-alarm-${index}`,
    fields: { ...alarmCollection.defaults, ...fields },
  }));
}
