import { EVERY_DAY, PhoneApp, PLATFORMS, REFILL_TITLE } from './testSupport/PhoneApp.js';
import { HOUR_MS } from '@daysheaf/config';
import { completeTasks, createRecord, updateRecord } from '@daysheaf/store';
import { listAlarmTimes } from './testSupport/occurrences.js';

const FIRST_HOUR_MS = Date.parse('2027-02-01T08:00Z');

let app;
afterEach(() => app.phone.terminate());

async function addHourlyReminders() {
  for (let index = 0; index < 100; index += 1) {
    await app.addReminder(`hour-${index}`, new Date(FIRST_HOUR_MS + index * HOUR_MS).toISOString());
  }
  await app.close();
}

const listShownTitles = () => app.phone.deliveries.map(({ request }) => request.content.title);
const listHourTitles = (fromIndex, toIndex) =>
  Array.from({ length: toIndex - fromIndex + 1 }, (unused, index) => `hour-${fromIndex + index}`);

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a monthly reminder returns to its day after a shorter month', async () => {
    app = await PhoneApp.install({ platform, now: '2027-01-29T12:00Z', timeZone: 'UTC' });
    await app.addReminder('rent', '2027-01-31T09:00Z', { freq: 'monthly', time: '09:00' });
    await app.addReminder('bills', '2027-01-30T09:00Z', { freq: 'monthly', time: '09:00' });
    for (const time of ['2027-03-01T00:00Z', '2027-05-01T00:00Z']) {
      await app.close();
      await app.advanceTo(time);
      await app.phone.open();
    }

    const toTimes = (...days) => days.map((day) => `2027-${day}T09:00Z`);
    expect(app.listFiringTimes('rent')).toEqual(toTimes('01-31', '02-28', '03-31', '04-30'));
    expect(app.listFiringTimes('bills')).toEqual(toTimes('01-30', '02-28', '03-30', '04-30'));
  });

  test('a daily reminder follows the wall clock into another zone', async () => {
    app = await PhoneApp.install({ platform, now: '2027-03-16T06:00Z' });
    await app.addReminder('pills', '2027-03-16T07:00Z', { freq: 'daily', time: '08:00' });
    await app.close();
    await app.advanceTo('2027-03-16T20:00Z');
    app.phone.centre.setTimeZone('America/New_York');
    await app.phone.runBackgroundTasks();
    await app.advanceTo('2027-03-17T23:00Z');

    expect(app.listFiringTimes('pills')).toEqual(['2027-03-16T07:00Z', '2027-03-17T12:00Z']);
  });

  test('daily alarms ring once a day while the app stays closed across both transitions', async () => {
    app = await PhoneApp.install({ platform, now: '2027-03-26T12:00Z' });
    await app.addAlarm('six', { time: '06:00', weekdays: EVERY_DAY });
    await app.addAlarm('night', { time: '02:30', weekdays: EVERY_DAY });
    await app.close();
    const range = { fromMs: Date.now(), toMs: Date.parse('2027-11-08T12:00Z') };
    await app.phone.advanceTo(range.toMs);

    const [six, night] = ['six', 'night'].map((label) => app.listFiringTimes(label));
    expect(six.slice(0, 2)).toEqual(['2027-03-27T05:00Z', '2027-03-28T04:00Z']);
    expect(night.filter((time) => /-(03-2[89]|10-31)T/.test(time))).toEqual([
      '2027-03-28T01:30Z',
      '2027-03-29T00:30Z',
      '2027-10-31T00:30Z',
    ]);
    const listExpectedTimes = (time) =>
      listAlarmTimes({ time, weekdays: EVERY_DAY, exceptions: [] }, range, 'Europe/Berlin');
    expect(six.map(Date.parse)).toEqual(listExpectedTimes('06:00').map(({ at }) => at));
    expect(night.map(Date.parse)).toEqual(listExpectedTimes('02:30').map(({ at }) => at));
  });

  test.each([
    ['the background task', () => app.phone.runBackgroundTasks()],
    ['opening the app', () => app.phone.open()],
  ])('%s cancels what the laptop completed or disabled', async (name, syncPhone) => {
    app = await PhoneApp.install({ platform, now: '2027-02-01T13:00Z', timeZone: 'UTC' });
    const fields = { title: 'Call', dueAt: '2027-02-01T15:00:00Z' };
    const taskId = await app.run(createRecord({ collection: 'tasks', fields }));
    await app.addAlarm('nap', { time: '15:00', weekdays: EVERY_DAY });
    await app.close();
    const titles = [...app.phone.centre.requests.values()].map(({ content }) => content.title);
    expect(new Set(titles)).toEqual(new Set(['Call', 'nap']));

    await app.advanceTo('2027-02-01T14:00Z');
    await app.runOnLaptop(completeTasks([taskId]));
    await app.runOnLaptop(
      updateRecord({ collection: 'alarms', id: 'nap', changes: { enabled: false } }),
    );
    await app.advanceTo('2027-02-01T14:30Z');
    await syncPhone();
    await app.close();
    await app.advanceTo('2027-02-03T00:00Z');

    expect(app.phone.deliveries).toEqual([]);
  });

  test('reopening the app schedules the reminders that did not fit at first', async () => {
    app = await PhoneApp.install({ platform, now: '2027-02-01T07:00Z' });
    await addHourlyReminders();
    await app.advanceTo('2027-02-03T12:30Z');
    await app.phone.open();
    await app.close();
    expect(app.phone.centre.requests.size).toBe(47);
    await app.advanceTo('2027-02-06T00:00Z');

    expect(listShownTitles()).toEqual(listHourTitles(0, 99));
    expect(app.listFiringTimes('hour-99')).toEqual(['2027-02-05T11:00Z']);
  });
});

test('on iOS, the earliest reminders that fit are followed by a request to open the app', async () => {
  app = await PhoneApp.install({ platform: 'ios', now: '2027-02-01T07:00Z' });
  await addHourlyReminders();
  await app.advanceTo('2027-02-06T00:00Z');

  expect(listShownTitles()).toEqual([...listHourTitles(0, 60), REFILL_TITLE]);
});
