import { EVERY_DAY, PhoneApp, PLATFORMS } from './testSupport/PhoneApp.js';
import { createRepeat, PROFILE_ID, profileCollection } from '@daysheaf/core';
import {
  createRecord,
  purchasePlan,
  saveRecords,
  selectAccess,
  selectNotificationStatus,
  updateRecord,
} from '@daysheaf/store';

let app;
afterEach(() => app.phone.terminate());

const listActions = ({ actions }) => actions.map(({ identifier }) => identifier);
const countDeliveriesAfter = (time) =>
  app.phone.deliveries.filter(({ at }) => at > Date.parse(time)).length;

async function pressWhileTerminated(action, options) {
  expect(app.phone.process).toBeNull();
  await app.pressAction(action, options);
  app.phone.terminate();
}

async function installApp(platform) {
  app = await PhoneApp.install({ platform, now: '2027-02-01T05:00Z', timeZone: 'UTC' });
}

async function closeAndUnmount() {
  await app.close();
  app.mountsScreen = false;
}

describe.each(PLATFORMS)('an alarm with one snooze of 5 minutes on %s', (platform) => {
  beforeEach(async () => {
    await installApp(platform);
    await app.addAlarm('wake', { time: '07:00', weekdays: EVERY_DAY, snoozeMin: 5, maxSnoozes: 1 });
  });

  async function ringAlarm() {
    await closeAndUnmount();
    await app.advanceTo('2027-02-01T07:00:10Z');
    expect(app.phone.deliveries.map(listActions)).toEqual([['snooze', 'stop']]);
  }

  async function expectOneRingWithStopOnly() {
    expect(app.phone.presented.size).toBe(0);
    await app.advanceTo('2027-02-01T07:05:10Z');
    expect(app.listFiringTimes('wake')).toEqual(['2027-02-01T07:00Z', '2027-02-01T07:05:10Z']);
    expect(app.phone.deliveries.map(listActions)).toEqual([['snooze', 'stop'], ['stop']]);

    await pressWhileTerminated('stop');
    await app.advanceTo('2027-02-02T07:00Z');
    expect(countDeliveriesAfter('2027-02-01T07:05:10Z')).toBe(1);
    expect(listActions(app.phone.deliveries.at(-1))).toEqual(['snooze', 'stop']);
  }

  test.each([
    ['every route', { reachesListeners: true }],
    ['no listener', { reachesListeners: false }],
  ])('rings again with Stop only after a response through %s', async (name, options) => {
    await ringAlarm();
    await pressWhileTerminated('snooze', options);
    await expectOneRingWithStopOnly();
    expect(app.problems).toEqual([]);
  });

  test('snoozes offline, with the app lock on and an expired plan', async () => {
    await app.run(purchasePlan('yearly'));
    expect(app.select(selectAccess)).toBe('granted');
    const [{ id, plan }] = app.account.listRecords('entitlements');
    const fields = { plan, status: 'expired', expiresAt: Date.now() };
    app.account.writeRecords([{ collection: 'entitlements', id, fields }]);
    const profile = { collection: profileCollection.name, id: PROFILE_ID };
    await app.run(saveRecords([{ ...profile, fields: { lockEnabled: true } }]));
    expect(app.select(selectAccess)).toBe('denied');
    await ringAlarm();
    app.isOnline = false;
    await pressWhileTerminated('snooze');
    await expectOneRingWithStopOnly();
  });

  test('keeps its time when a relaunch replays the response', async () => {
    await ringAlarm();
    await pressWhileTerminated('snooze');
    await app.advanceTo('2027-02-01T07:02Z');
    app.mountsScreen = true;
    await app.phone.open({ replaysResponse: true });
    await closeAndUnmount();
    await expectOneRingWithStopOnly();
  });

  test('keeps a snooze that could not be stored', async () => {
    await ringAlarm();
    app.storage.failWrites('storageFull');
    await pressWhileTerminated('snooze');
    await app.advanceTo('2027-02-01T07:04:50Z');
    await app.phone.runBackgroundTasks();
    app.phone.terminate();
    await expectOneRingWithStopOnly();
  });

  test.each(['stop', 'snooze'])('%s on a follow-up cancels the others', async (action) => {
    await ringAlarm();
    await app.advanceTo('2027-02-01T07:01:10Z');
    await pressWhileTerminated(action);
    await app.advanceTo('2027-02-01T07:06:09Z');

    expect(app.phone.deliveries).toHaveLength(3);
    expect(app.phone.presented.size).toBe(0);
  });

  test('sounds every 30 s for 5 minutes, also after a press on its body', async () => {
    await ringAlarm();
    app.mountsScreen = true;
    await app.pressAction();
    expect(app.select(selectNotificationStatus).pendingLink).toEqual({ toolId: 'alarms' });
    await app.advanceTo('2027-02-01T07:10Z');

    const delays = app.phone.deliveries.map(({ at }) => at - Date.parse('2027-02-01T07:00Z'));
    expect(delays).toEqual(Array.from({ length: 10 }, (unused, index) => index * 30_000));
  });
});

describe.each(PLATFORMS)('from a terminated app on %s', (platform) => {
  const getServerRecord = (collection, id) => app.account.getRecord(collection, id);
  const addDailyReminder = () =>
    app.addReminder('pills', '2027-02-01T09:00Z', { freq: 'daily', time: '09:00' });

  function addDailyTask() {
    const schedule = { rule: 'FREQ=DAILY', startDate: '2027-02-01', timeZone: 'UTC' };
    const repeat = createRepeat(schedule);
    const fields = { title: 'pills', dueAt: '2027-02-01', reminderTime: '09:00', repeat };
    return app.run(createRecord({ collection: 'tasks', id: 'pills', fields }));
  }

  beforeEach(() => installApp(platform));

  describe.each([
    ['a reminder', addDailyReminder, 'reminders', { doneUntil: Date.parse('2027-02-01T09:00Z') }],
    ['a repeating task', addDailyTask, 'tasks', { done: false, dueAt: '2027-02-02' }],
  ])('%s', (name, addRecord, collection, completedFields) => {
    beforeEach(async () => {
      await addRecord();
      await closeAndUnmount();
      await app.advanceTo('2027-02-01T09:01Z');
    });

    test('is completed by Done on the server too, and fires on the next day', async () => {
      await pressWhileTerminated('done');
      expect(getServerRecord(collection, 'pills')).toMatchObject(completedFields);
      expect(app.phone.presented.size).toBe(0);
      await app.advanceTo('2027-02-02T12:00Z');

      expect(app.listFiringTimes('pills')).toEqual(['2027-02-01T09:00Z', '2027-02-02T09:00Z']);
    });

    test('fires again 10 minutes after Snooze, and Done then completes it', async () => {
      await pressWhileTerminated('snooze');
      await app.phone.runBackgroundTasks();
      app.phone.terminate();
      await app.advanceTo('2027-02-01T10:00Z');
      expect(app.listFiringTimes('pills')).toEqual(['2027-02-01T09:00Z', '2027-02-01T09:11Z']);

      await pressWhileTerminated('done');
      expect(getServerRecord(collection, 'pills')).toMatchObject(completedFields);
    });

    test('is not changed by Done on a notification whose occurrence is over', async () => {
      const changes =
        collection === 'tasks' ? { dueAt: '2027-02-03' } : { doneUntil: Date.now() + 1 };
      await app.runOnLaptop(updateRecord({ collection, id: 'pills', changes }));
      await app.phone.runBackgroundTasks();
      app.phone.terminate();
      const record = getServerRecord(collection, 'pills');
      await pressWhileTerminated('done');

      expect(getServerRecord(collection, 'pills')).toEqual(record);
      expect(app.account.listRecords(collection)).toHaveLength(1);
      expect(app.phone.presented.size).toBe(0);
    });

    test('also plans, after Done, what its sync has pulled', async () => {
      const fields = { label: 'nap', time: '15:00', weekdays: EVERY_DAY };
      await app.runOnLaptop(createRecord({ collection: 'alarms', fields }));
      await pressWhileTerminated('done');
      await app.advanceTo('2027-02-01T16:00Z');

      expect(app.listFiringTimes('nap')).toEqual(['2027-02-01T15:00Z']);
    });
  });
});
