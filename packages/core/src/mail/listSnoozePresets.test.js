import { listSnoozePresets } from './listSnoozePresets.js';

test.each([
  [
    '2027-03-09T10:00-05:00',
    {
      evening: '2027-03-09T18:00-05:00',
      tomorrow: '2027-03-10T08:00-05:00',
      weekend: '2027-03-13T08:00-05:00',
      nextWeek: '2027-03-15T08:00-04:00',
    },
  ],
  [
    '2027-03-12T17:30-05:00',
    { tomorrow: '2027-03-13T08:00-05:00', nextWeek: '2027-03-15T08:00-04:00' },
  ],
  [
    '2027-03-14T23:30-04:00',
    { tomorrow: '2027-03-15T08:00-04:00', weekend: '2027-03-20T08:00-04:00' },
  ],
])('lists distinct later wall-clock times at %s', (now, expectedTimes) => {
  expect(listSnoozePresets({ nowMs: Date.parse(now), timeZone: 'America/New_York' })).toEqual(
    Object.entries(expectedTimes).map(([id, time]) => ({ id, untilMs: Date.parse(time) })),
  );
});
