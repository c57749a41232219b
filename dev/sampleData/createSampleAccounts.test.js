import { DAY_MS } from '@daysheaf/config';
import { startCaldavStandIn } from '../providers/caldav/startCaldavStandIn.js';
import { startGoogleStandIn } from '../providers/google/startGoogleStandIn.js';
import { startMicrosoftStandIn } from '../providers/microsoft/startMicrosoftStandIn.js';
import { createSampleAccounts } from './index.js';

let standIns;
beforeAll(async () => {
  standIns = {
    google: await startGoogleStandIn(),
    microsoft: await startMicrosoftStandIn(),
    caldav: await startCaldavStandIn(),
  };
});
afterAll(() => Promise.all(Object.values(standIns).map(({ stop }) => stop())));

const isOnWeekend = ({ start }) => [0, 6].includes(new Date(start).getUTCDay());
const getTitles = (events) => new Set(events.map(({ title }) => title));

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the stand-ins serve every sample event, with work on weekdays, from day %i',
  async (dayIndex) => {
    const nowMs = Date.parse('2027-03-10T08:00:00Z') + dayIndex * DAY_MS;
    for (const { provider, ...account } of createSampleAccounts({
      nowMs,
      timeZone: 'Europe/Berlin',
    })) {
      const { driver } = standIns[provider];
      await driver.createAccount(account);
      for (const { name: calendarName, events } of account.calendars) {
        const query = { email: account.email, calendarName, from: '2027-02-20', to: '2027-05-01' };
        const instances = await driver.listInstances(query);
        expect(getTitles(instances)).toEqual(getTitles(events));
        expect(provider === 'microsoft' && instances.some(isOnWeekend)).toBe(false);
      }
    }
  },
);
