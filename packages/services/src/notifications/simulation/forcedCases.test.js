import { EVERY_DAY, PhoneApp, PLATFORMS, REFILL_TITLE } from './testSupport/PhoneApp.js';

let app;
afterEach(() => app.phone.terminate());

// In Berlin, the alarm rings at 06:00Z and the reminder fires at 08:00Z.
async function installWithDailyRecords(platform) {
  app = await PhoneApp.install({ platform, now: '2027-02-01T12:00Z' });
  await app.addAlarm('wake', { time: '07:00', weekdays: EVERY_DAY });
  await app.addReminder('pills', '2027-02-02T08:00Z', { freq: 'daily', time: '09:00' });
  await app.close();
}

const listShortTimes = (title) => app.listFiringTimes(title).map((time) => time.slice(8, 16));

test.each(PLATFORMS)('%s drops what falls due while it is off, then resumes', async (platform) => {
  await installWithDailyRecords(platform);
  app.phone.powerOffUntil(Date.parse('2027-02-02T12:00Z'));
  await app.advanceTo('2027-02-04T12:00Z');

  expect(listShortTimes('wake')).toEqual(['03T06:00', '04T06:00']);
  expect(listShortTimes('pills')).toEqual(['03T08:00', '04T08:00']);
});

test.each([
  ['ios', ['02', '03', '04']],
  ['android', ['04']],
])('after a force stop until 3 February, %s notifies on the days %j', async (platform, days) => {
  await installWithDailyRecords(platform);
  app.phone.forceStop();
  await app.advanceTo('2027-02-03T12:00Z');
  await app.phone.open();
  await app.close();
  await app.advanceTo('2027-02-04T12:00Z');

  expect(listShortTimes('wake')).toEqual(days.map((day) => `${day}T06:00`));
  expect(listShortTimes('pills')).toEqual(days.map((day) => `${day}T08:00`));
});

describe('after a change of zone, until the app next runs', () => {
  test.each([
    ['ios', ['02T12:00', '03T12:00', '04T12:00']],
    ['android', ['02T06:00', '02T12:00', '03T12:00', '04T12:00']],
  ])('%s rings at %j, and reminders keep their instants', async (platform, ringTimes) => {
    await installWithDailyRecords(platform);
    await app.advanceTo('2027-02-01T20:00Z');
    app.phone.centre.setTimeZone('America/New_York');
    await app.advanceTo('2027-02-03T20:00Z');
    await app.phone.runBackgroundTasks();
    await app.advanceTo('2027-02-04T20:00Z');

    expect(listShortTimes('wake')).toEqual(ringTimes);
    expect(listShortTimes('pills')).toEqual(['02T08:00', '03T08:00', '04T14:00']);
  });

  test("iOS sounds the follow-ups at the former zone's time", async () => {
    await installWithDailyRecords('ios');
    app.phone.centre.setTimeZone('Europe/London');
    await app.advanceTo('2027-02-02T06:59Z');

    expect(app.phone.deliveries).toHaveLength(9);
    expect(app.phone.deliveries[0].at).toBe(Date.parse('2027-02-02T06:00:30Z'));
  });
});

test.each([
  ['ios', '2027-03-28T01:00Z'],
  ['android', '2027-03-28T01:30Z'],
])('unopened since January, %s rings a skipped 02:30 at %s', async (platform, ringTime) => {
  app = await PhoneApp.install({ platform, now: '2027-01-04T12:00Z' });
  await app.addAlarm('night', { time: '02:30', weekdays: [7] });
  await app.close();
  await app.advanceTo('2027-04-05T00:00Z');

  expect(app.listFiringTimes('night').slice(-2)).toEqual([ringTime, '2027-04-04T00:30Z']);
});

test('Android loses a late repeating ring to a cold start, but not its follow-ups', async () => {
  await installWithDailyRecords('android');
  app.phone.deliveryDelayMs = 20 * 60_000;
  await app.advanceTo('2027-02-02T06:02Z');
  await app.phone.runBackgroundTasks();
  await app.advanceTo('2027-02-02T07:00Z');

  expect(listShortTimes('wake')).toEqual([]);
  expect(app.phone.deliveries).toHaveLength(9);
});

test.each([
  ['ios', 61],
  ['android', 91],
])('unopened, %s shows a daily reminder %i times, then asks to be opened', async (...row) => {
  const [platform, firingCount] = row;
  app = await PhoneApp.install({ platform, now: '2027-02-01T12:00Z' });
  await app.addReminder('pills', '2027-02-02T08:00Z', { freq: 'daily', time: '09:00' });
  await app.close();
  await app.advanceTo('2027-12-01T00:00Z');

  const titles = app.phone.deliveries.map(({ request }) => request.content.title);
  expect(titles).toEqual([...Array(firingCount).fill('pills'), REFILL_TITLE]);
});
