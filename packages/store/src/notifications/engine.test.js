import { CHIME_SOUND, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { createMemoryNotifier } from '../../../../dev/fakes/memoryServices.js';
import {
  answerAlarm,
  answerNotification,
  changeNotificationSettings,
  clearTimerNotification,
  createRecord,
  dismissDueNotifications,
  requestNotificationPermission,
  selectCurrentRing,
  selectDueNotifications,
  selectHasPhone,
  selectNotificationStatus,
  setTimerNotification,
  startTestRing,
  stopBackgroundWork,
  updateRecord,
} from '../../index.js';
import { advanceTime, signInDevice, START_MS, useFakeTime } from '../testSupport/testDevices.js';

const DUE_MS = START_MS + 5 * MINUTE_MS;
const LINK = { toolId: 'routines' };

let device;

const advanceTo = (timeMs) => advanceTime(timeMs - Date.now());
const listDue = (tab = device) =>
  tab.select(selectDueNotifications).map(({ title, isMissed }) => ({ title, isMissed }));
const listPendingTitles = async (tab = device) => [
  ...new Set((await tab.services.notifier.listPending()).map(({ title }) => title)),
];
const countChimes = (tab = device) =>
  tab.services.soundPlayer.plays.filter(({ sound }) => sound === CHIME_SOUND).length;

async function runAndPlan(thunk, tab = device) {
  await tab.run(thunk);
  await advanceTime(SECOND_MS);
}

const addReminder = (id, fields) =>
  runAndPlan(
    createRecord({ collection: 'reminders', id, fields: { title: id, fireAt: DUE_MS, ...fields } }),
  );

const addAlarm = (id, fields) =>
  runAndPlan(
    createRecord({
      collection: 'alarms',
      id,
      fields: { label: id, time: '11:05', ringAt: DUE_MS, ...fields },
    }),
  );

async function closeUntil(timeMs) {
  device.dispatch(stopBackgroundWork());
  jest.setSystemTime(timeMs);
  device = await device.restart();
  await advanceTime(SECOND_MS);
}

useFakeTime();

describe('in a browser', () => {
  beforeEach(async () => {
    device = await signInDevice();
  });

  test('a due reminder is listed with one chime, and stays dismissed after a reload', async () => {
    await addReminder('call');
    await advanceTo(DUE_MS - SECOND_MS);
    expect(listDue()).toEqual([]);
    await advanceTo(DUE_MS + 3 * MINUTE_MS);
    expect(listDue()).toEqual([{ title: 'call', isMissed: false }]);
    expect(countChimes()).toBe(1);

    await device.run(dismissDueNotifications([device.select(selectDueNotifications)[0].id]));
    await closeUntil(Date.now());
    expect(listDue()).toEqual([]);
    expect(device.select(selectHasPhone)).toBe(false);
  });

  test('what fell due while the tab was closed is listed as missed, once per record', async () => {
    const repeat = { freq: 'daily', weekdays: [], startDate: '2027-02-01', time: '12:00' };
    await addReminder('daily', { repeat });
    await addAlarm('nap');
    await closeUntil(START_MS + 3 * DAY_MS);

    expect(listDue()).toEqual(['nap', 'daily'].map((title) => ({ title, isMissed: true })));
    expect(device.select(selectDueNotifications)[1].data.occurrenceAt).toBe(
      START_MS + 2 * DAY_MS + HOUR_MS,
    );
    expect(countChimes()).toBe(0);
  });

  test('a snoozed reminder returns after 10 minutes, and Done removes it', async () => {
    const answerDue = (action) =>
      device.run(answerNotification({ action, request: device.select(selectDueNotifications)[0] }));
    await addReminder('call');
    await advanceTo(DUE_MS + 20 * SECOND_MS);
    await answerDue('snooze');
    await advanceTime(10 * MINUTE_MS - SECOND_MS);
    expect(listDue()).toEqual([]);
    await advanceTime(2 * SECOND_MS);
    expect(listDue()).toEqual([{ title: 'call', isMissed: false }]);

    await answerDue('done');
    await advanceTime(20 * MINUTE_MS);
    expect(listDue()).toEqual([]);
  });

  test('an unanswered alarm rings for 5 minutes and is then listed as missed', async () => {
    await addAlarm('nap');
    await advanceTo(DUE_MS + 5 * MINUTE_MS - SECOND_MS);
    expect(device.select(selectCurrentRing)).toMatchObject({ ringAt: DUE_MS });
    await advanceTime(2 * SECOND_MS);

    expect(device.select(selectCurrentRing)).toBeNull();
    expect(listDue()).toEqual([{ title: 'nap', isMissed: true }]);
  });

  test('an alarm that is saved between two ticks does not ring for a time just passed', async () => {
    await advanceTime(30 * SECOND_MS);
    await addAlarm('wake', { time: '10:58', weekdays: [1], ringAt: null });

    expect(device.select(selectCurrentRing)).toBeNull();
  });

  test('switching a snoozed alarm off and on ends its snooze', async () => {
    await addAlarm('nap');
    await advanceTo(DUE_MS);
    await runAndPlan(answerAlarm(device.select(selectCurrentRing), 'snooze'));
    expect(await listPendingTitles()).toEqual(['nap']);
    for (const enabled of [false, true]) {
      await runAndPlan(updateRecord({ collection: 'alarms', id: 'nap', changes: { enabled } }));
    }

    expect(await listPendingTitles()).toEqual([]);
  });

  test('a timer is due at its second, unless it was replaced or cleared', async () => {
    const setTimer = (id, fireAt) =>
      device.run(setTimerNotification({ id, fireAt, title: id, body: '', link: LINK }));
    await setTimer('step', START_MS + 10_000);
    await setTimer('step', START_MS + 89_500);
    await setTimer('cleared', START_MS + 20_000);
    await device.run(clearTimerNotification('cleared'));
    await advanceTo(START_MS + 89_900);
    expect(listDue()).toEqual([]);
    await advanceTo(START_MS + 90_500);

    expect(listDue()).toEqual([{ title: 'step', isMissed: false }]);
  });

  test('a ringing timer does not chime, and is listed only when its ring ends unanswered', async () => {
    const fireAt = START_MS + 10 * SECOND_MS;
    const timer = { id: 'tea', fireAt, title: 'tea', body: '', link: LINK, ringSound: 'beeps' };
    await device.run(setTimerNotification(timer));
    await advanceTo(fireAt + 5 * MINUTE_MS - SECOND_MS);
    expect(listDue()).toEqual([]);
    await advanceTime(2 * SECOND_MS);
    expect(listDue()).toEqual([{ title: 'tea', isMissed: true }]);
    expect(countChimes()).toBe(0);

    await device.run(clearTimerNotification('tea'));
    expect(listDue()).toEqual([]);
  });

  test('a test ring sounds after 5 s with Stop only, also when alarms are off here', async () => {
    await device.run(changeNotificationSettings({ alarms: false }));
    await device.run(startTestRing({ label: 'Test', sound: 'bells' }));
    await advanceTime(5 * SECOND_MS - 1);
    expect(device.select(selectCurrentRing)).toBeNull();
    await advanceTime(1);
    const ring = device.select(selectCurrentRing);
    expect(ring.alarm).toMatchObject({ sound: 'bells', maxSnoozes: 0 });

    await device.run(answerAlarm(ring, 'stop'));
    await advanceTime(10 * MINUTE_MS);
    expect(device.select(selectCurrentRing)).toBeNull();
    expect(listDue()).toEqual([]);
  });

  test.each([
    ['alarms', ['call', 'task'], null],
    ['reminders', ['nap'], expect.anything()],
  ])('switching %s off on this device leaves the others', async (setting, titles, ring) => {
    await addAlarm('nap');
    await addReminder('call');
    await device.addTask({ title: 'task', dueAt: '2027-02-01T10:05:00Z' });
    await runAndPlan(changeNotificationSettings({ [setting]: false }));
    expect(await listPendingTitles()).toEqual(titles);
    await advanceTo(DUE_MS + SECOND_MS);

    expect(device.select(selectCurrentRing)).toEqual(ring);
    expect(listDue().map(({ title }) => title)).toEqual(titles.filter((title) => title !== 'nap'));
  });

  describe('with two tabs', () => {
    let otherTab;

    beforeEach(async () => {
      await addReminder('call');
      await addAlarm('nap');
      otherTab = await device.openTab();
      await advanceTime(SECOND_MS);
    });

    test('only the leader plans and rings', async () => {
      expect(await listPendingTitles(otherTab)).toEqual(['nap', 'call']);
      expect(await listPendingTitles()).toEqual([]);
      await advanceTo(DUE_MS + SECOND_MS);

      expect(otherTab.select(selectCurrentRing)).toMatchObject({ ringAt: DUE_MS });
      expect(device.select(selectCurrentRing)).toBeNull();
      expect([countChimes(), countChimes(otherTab)]).toEqual([0, 1]);
    });

    test.each([-300, -100, 0, 100, 200, 300])(
      'a hand-over %i ms after the due time neither loses nor repeats',
      async (offsetMs) => {
        await advanceTo(DUE_MS + offsetMs);
        device.services.tabCoordinator.focus();
        await advanceTime(2 * MINUTE_MS);

        expect(countChimes() + countChimes(otherTab)).toBe(1);
        expect(listDue()).toEqual([{ title: 'call', isMissed: false }]);
        expect(device.select(selectCurrentRing)).toMatchObject({ ringAt: DUE_MS });
      },
    );

    test('a snooze rings in the remaining tab after the leader has closed', async () => {
      await advanceTo(DUE_MS + 10 * SECOND_MS);
      await otherTab.run(answerAlarm(otherTab.select(selectCurrentRing), 'snooze'));
      otherTab.dispatch(stopBackgroundWork());
      await advanceTime(9 * MINUTE_MS - 1);
      expect(device.select(selectCurrentRing)).toBeNull();
      await advanceTime(1);

      expect(device.select(selectCurrentRing)).toMatchObject({ snoozeCount: 1 });
    });
  });
});

describe('on a phone', () => {
  let notifier;

  beforeEach(async () => {
    notifier = createMemoryNotifier({ clock: { now: () => Date.now() }, isInPage: false });
    notifier.permission = 'undetermined';
    device = await signInDevice({ notifier });
    await advanceTime(SECOND_MS);
  });

  test('a failed call is reported, and repeated at the next tick', async () => {
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('The system refused.'));
    await addReminder('call');
    expect(device.select(selectNotificationStatus).hasSchedulingFailed).toBe(true);
    await advanceTime(MINUTE_MS);

    expect(await listPendingTitles()).toEqual(['call']);
    expect(device.select(selectNotificationStatus).hasSchedulingFailed).toBe(false);
  });

  test('requests that the system ignored without permission are scheduled once it is given', async () => {
    jest.spyOn(notifier, 'schedule').mockResolvedValueOnce();
    await addReminder('call');
    notifier.permission = 'granted';
    await runAndPlan(requestNotificationPermission());

    expect(await listPendingTitles()).toEqual(['call']);
  });

  test('due items are listed in the app only while the permission is missing', async () => {
    await addReminder('before');
    await addReminder('after', { fireAt: DUE_MS + 5 * MINUTE_MS });
    await advanceTo(DUE_MS + SECOND_MS);
    expect(device.select(selectHasPhone)).toBe(false);
    notifier.permission = 'granted';
    await device.run(requestNotificationPermission());
    await advanceTime(10 * MINUTE_MS);

    expect(listDue()).toEqual([{ title: 'before', isMissed: false }]);
    expect(device.select(selectHasPhone)).toBe(true);
  });
});
