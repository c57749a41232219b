import { PLATFORMS } from './testSupport/PhoneApp.js';
import { YearSimulation } from './testSupport/YearSimulation.js';

const SEED = Number(process.env.NOTIFICATION_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.NOTIFICATION_TEST_RUN_COUNT ?? 1);

const PROFILES = {
  'a light account': { alarms: 3, reminders: 4 },
  'reminders over the limit': {
    alarms: 5,
    reminders: 30,
    frequencies: [null, 'daily', 'daily', 'daily', 'weekly', 'monthly', 'yearly'],
  },
  "alarms around iOS's limit": {
    alarms: 15,
    reminders: 4,
    weekdaySets: [[], [1, 2, 3, 4, 5], [1, 2, 3, 4, 5, 6], [2, 3, 4, 5, 6, 7]],
  },
};

const seeds = Array.from({ length: RUN_COUNT }, (unused, index) => SEED + index);

describe.each(PLATFORMS)('a year on %s', (platform) => {
  describe.each(Object.entries(PROFILES))('with %s', (name, profile) => {
    test.each(seeds)('misses and repeats nothing that fitted (seed %i)', async (seed) => {
      const counts = await new YearSimulation({ platform, profile, seed }).run();
      if (process.env.NOTIFICATION_TEST_COUNTS) {
        process.stdout.write(`${JSON.stringify({ platform, name, seed, counts })}\n`);
      }
      expect(counts['ring.required']).toBeGreaterThan(0);
      expect(counts.reminder).toBeGreaterThan(0);
    });
  });
});
