import { PLATFORMS } from './testSupport/PhoneApp.js';
import { YearSimulation } from './testSupport/YearSimulation.js';

const SEED = Number(process.env.NOTIFICATION_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.NOTIFICATION_TEST_RUN_COUNT ?? 1);

const PROFILES = {
  'a light account': { alarms: 3, reminders: 4 },
  'alarms at times that daylight saving skips or repeats': {
    alarms: 3,
    reminders: 2,
    alarmTimes: ['01:30', '02:15', '02:30'],
    zones: ['Europe/Berlin', 'America/New_York', 'Pacific/Auckland'],
    weekdaySets: [[7], [6, 7], [1, 2, 3, 4, 5, 6, 7]],
  },
  'reminders over the limit': {
    alarms: 5,
    reminders: 30,
    frequencies: [null, 'daily', 'daily', 'daily', 'weekly', 'monthly', 'yearly'],
  },
  'alarms around the limit': {
    platforms: ['ios'],
    alarms: 15,
    reminders: 4,
    weekdaySets: [[], [1, 2, 3, 4, 5], [1, 2, 3, 4, 5, 6], [2, 3, 4, 5, 6, 7]],
  },
};

const seeds = Array.from({ length: RUN_COUNT }, (unused, index) => SEED + index);

describe.each(Object.entries(PROFILES))('a year with %s', (name, profile) => {
  describe.each(profile.platforms ?? PLATFORMS)('on %s', (platform) => {
    test.each(seeds)('misses and repeats nothing that fitted (seed %i)', async (seed) => {
      const counts = await new YearSimulation({ platform, profile, seed }).run();
      expect(counts['ring.required']).toBeGreaterThan(0);
      expect(counts['followUp.required']).toBeGreaterThan(0);
    });
  });
});
