import { MINUTE_MS } from '@daysheaf/config';
import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { screen } from '@testing-library/react-native';
import { createMemoryNotifier, createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderApp,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

// The tests start at 10:00 on a Monday in the device's zone.
const ALARM_FIELDS = { time: '10:02', weekdays: [1, 2], label: 'Tea', snoozeMin: 5, maxSnoozes: 1 };

const createPhoneNotifier = (permission = 'granted') =>
  Object.assign(createMemoryNotifier({ clock: Date, isInPage: false }), { permission });

async function renderWithAlarm(serviceOverrides, otherRecords = []) {
  const services = await renderSubscriberApp({
    notifier: createPhoneNotifier(),
    ...serviceOverrides,
  });
  const alarm = { collection: 'alarms', id: 'tea', fields: ALARM_FIELDS };
  services.backend.getAccount(EMAIL).writeRecords([alarm, ...otherRecords], Date.now());
  await advanceTime();
  return services;
}

const queryStopButton = () => screen.queryByRole('button', { name: 'Stop' });

test('an alarm is created, skipped and switched off', async () => {
  const { notifier } = await renderSubscriberApp({ notifier: createPhoneNotifier() });
  const listAlarmRequests = async () =>
    (await notifier.listPending()).filter(({ kind }) => kind === 'alarm');
  await pressControl('button', /^Alarms,/);
  await pressControl('button', 'Set an alarm');
  expect(await screen.findByText('Rings in 21 h')).toBeOnTheScreen();
  await pressControl('checkbox', 'Tuesday');
  await enterText('Snooze minutes', '31');
  expect(screen.getByText('Snooze can be from 1 to 30 minutes.')).toBeOnTheScreen();
  await enterText('Snooze minutes', '5');
  await pressControl('button', 'Save');
  expect((await listAlarmRequests()).map(({ trigger }) => trigger)).toContainEqual(
    expect.objectContaining({ type: 'weekly', weekday: 2, hour: 7, minute: 0 }),
  );

  await pressControl('button', 'Skip next');
  expect(screen.getByText(/^Skips Tue,? 2 Feb$/)).toBeOnTheScreen();
  await pressControl('switch', '07:00');
  expect(await listAlarmRequests()).toEqual([]);
});

test('a ring replaces an open editor, holds the wake lock and snoozes once', async () => {
  const releaseWakeLock = jest.fn();
  const { soundPlayer } = await renderWithAlarm({
    screenWakeLock: { acquire: () => releaseWakeLock },
  });
  await pressControl('tab', 'Tasks');
  await pressControl('button', 'New task');
  await enterText('Title', 'Buy stamps');

  await advanceTime(2 * MINUTE_MS);
  await advanceTime();
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(releaseWakeLock).not.toHaveBeenCalled();
  await pressControl('button', 'Snooze 5 min, 1 snooze left');
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  expect(screen.getByDisplayValue('Buy stamps')).toBeOnTheScreen();

  await advanceTime(5 * MINUTE_MS);
  await advanceTime();
  expect(screen.queryByRole('button', { name: /^Snooze/ })).toBeNull();
  await pressControl('button', 'Stop');
  expect(queryStopButton()).toBeNull();
  expect(soundPlayer.plays.filter(({ isLooping }) => isLooping)).toEqual([]);
});

test('the app loops the sound on a phone that denies notifications', async () => {
  const { soundPlayer } = await renderWithAlarm({ notifier: createPhoneNotifier('denied') });
  const listLoops = () => soundPlayer.plays.filter(({ isLooping }) => isLooping);
  await advanceTime(2 * MINUTE_MS);
  await advanceTime();
  expect(listLoops()).toMatchObject([{ isStopped: false }]);
  await pressControl('button', 'Stop');
  expect(listLoops()).toMatchObject([{ isStopped: true }]);
});

test('at a launch during a ring, the lock prompts only after the answer', async () => {
  const profile = {
    collection: profileCollection.name,
    id: PROFILE_ID,
    fields: { lockEnabled: true },
  };
  const { backend, storage, credentials } = await renderWithAlarm({}, [profile]);
  screen.unmount();
  await advanceTime(2 * MINUTE_MS);

  const authenticate = jest.fn(async () => false);
  const localAuthentication = { isAvailable: async () => true, authenticate };
  const notifier = createPhoneNotifier();
  await renderApp(
    createMemoryServices({ backend, storage, credentials, localAuthentication, notifier }),
  );
  await advanceTime();
  expect(authenticate).not.toHaveBeenCalled();
  await pressControl('button', 'Stop');
  expect(authenticate).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Daysheaf is locked')).toBeOnTheScreen();
});
