import { HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  createMemoryNotifier,
  createMemoryServices,
  createMemoryStorage,
} from '../../../dev/fakes/memoryServices.js';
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

const createPhoneNotifier = (permission = 'granted') =>
  Object.assign(createMemoryNotifier({ clock: Date, isInPage: false }), { permission });

async function openTimer({ permission, records = [] } = {}) {
  const services = await renderSubscriberApp({ notifier: createPhoneNotifier(permission) });
  services.backend.getAccount(EMAIL).writeRecords(records, Date.now());
  await advanceTime();
  await pressControl('button', /^Timer,/);
  return services;
}

async function relaunchApp({ backend, storage, credentials }, overrides) {
  const notifier = createPhoneNotifier();
  return renderApp(createMemoryServices({ backend, storage, credentials, notifier, ...overrides }));
}

const getCard = (name) => within(screen.getByLabelText(name));
const queryRingingView = () => screen.queryByLabelText(/ is ringing$/);
const listRequests = async ({ notifier }, kind = 'timer') =>
  (await notifier.listPending()).filter((request) => request.kind === kind);
const listSounds = ({ soundPlayer }) => soundPlayer.plays.filter(({ isStopped }) => !isStopped);

async function pressOnCard(cardName, name) {
  fireEvent.press(getCard(cardName).getByRole('button', { name }));
  await advanceTime();
}

async function advanceToAnswer(durationMs) {
  await advanceTime(durationMs);
  await advanceTime();
}

// The tests start at 10:00 on a Monday in the device's zone.
const createAlarm = (time) => ({
  collection: 'alarms',
  id: 'wake',
  fields: { time, weekdays: [1], label: 'Wake' },
});

test('pausing or deleting a timer cancels only its own requests', async () => {
  const services = await openTimer({ records: [createAlarm('11:00')] });
  const alarmRequests = await listRequests(services, 'alarm');
  const listBodies = async () => [
    ...new Set((await listRequests(services)).map(({ body }) => body)),
  ];
  await pressControl('button', 'Start 5 min');
  await pressControl('button', 'New timer');
  await enterText('Minutes', 'ten');
  expect(screen.getByText('Enter the minutes as a whole number.')).toBeOnTheScreen();
  await enterText('Minutes', '90');
  await enterText('Name', 'Bread');
  await pressControl('button', 'Start');
  expect(await listBodies()).toHaveLength(2);

  await pressOnCard('Bread', 'Pause');
  expect(getCard('Bread').getByText('Paused')).toBeOnTheScreen();
  expect(await listBodies()).toEqual(['Your 5 min timer has ended.']);
  await pressOnCard('5 min timer', 'Delete');
  expect(await listBodies()).toEqual([]);
  await pressControl('button', 'Undo');
  expect(await listBodies()).toEqual(['Your 5 min timer has ended.']);
  expect(alarmRequests).not.toEqual([]);
  expect(await listRequests(services, 'alarm')).toEqual(alarmRequests);
});

test('Stop in the app ends the notifications, which alone made the sound', async () => {
  const services = await openTimer();
  await pressControl('button', 'Start 1 min');
  await advanceToAnswer(MINUTE_MS);
  expect(queryRingingView()).toBeOnTheScreen();
  expect(services.soundPlayer.plays).toEqual([]);
  const [{ scheduleId }] = await listRequests(services);

  await pressControl('button', 'Stop');
  expect(await listRequests(services)).toEqual([]);
  expect(services.notifier.calls.at(-1)).toEqual({ method: 'dismiss', scheduleId });
  expect(screen.getByText('No timers running')).toBeOnTheScreen();
});

test('Stop on a notification removes the timer, unless it has been restarted since', async () => {
  const services = await openTimer();
  const pressStop = async (request) => {
    await act(() => services.notifier.respond({ action: 'stop', request }));
    await advanceTime();
  };
  await pressControl('button', 'Start 1 min');
  const [firstRequest] = await listRequests(services);
  await advanceToAnswer(MINUTE_MS);
  await pressControl('button', 'Restart, 1 min');
  await pressStop(firstRequest);
  const [secondRequest] = await listRequests(services);
  await advanceToAnswer(MINUTE_MS);
  expect(queryRingingView()).toBeOnTheScreen();

  await pressStop(secondRequest);
  expect(screen.getByText('No timers running')).toBeOnTheScreen();
  expect(await listRequests(services)).toEqual([]);
});

test('without permission the app loops one sound, and an alarm goes first', async () => {
  const services = await openTimer({ permission: 'denied', records: [createAlarm('10:02')] });
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  await pressControl('button', 'Start 1 min');
  await advanceToAnswer(MINUTE_MS);
  expect(listSounds(services)).toMatchObject([{ sound: 'beeps', isLooping: true }]);
  await advanceToAnswer(MINUTE_MS);
  expect(listSounds(services)).toMatchObject([{ sound: 'sunrise' }]);

  await pressControl('button', 'Stop');
  expect(listSounds(services)).toMatchObject([{ sound: 'beeps' }]);
  await advanceTime();
  await pressControl('button', 'Stop');
  expect(listSounds(services)).toEqual([]);
});

test.each([
  ['timerNotifications', 10],
  ['countdowns', 0],
])('a launch repairs a lost write of %s', async (key, requestCount) => {
  const services = await openTimer();
  await pressControl('button', 'Start 5 min');
  screen.unmount();
  const scopes = services.storage.dump();
  const userScope = Object.values(scopes).find((scope) => `preferences/${key}` in scope);
  delete userScope[`preferences/${key}`];

  const relaunchedServices = await relaunchApp(services, { storage: createMemoryStorage(scopes) });
  await advanceTime();
  expect(await listRequests(relaunchedServices)).toHaveLength(requestCount);
});

test('at a launch during a ring, the lock prompts only after the answer', async () => {
  const fields = { lockEnabled: true };
  const services = await openTimer({
    records: [{ collection: profileCollection.name, id: PROFILE_ID, fields }],
  });
  await pressControl('button', 'Start 1 min');
  screen.unmount();
  await advanceTime(2 * MINUTE_MS);

  const authenticate = jest.fn(async () => false);
  await relaunchApp(services, {
    localAuthentication: { isAvailable: async () => true, authenticate },
  });
  await advanceTime();
  expect(authenticate).not.toHaveBeenCalled();
  await pressControl('button', 'Stop');
  expect(authenticate).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Daysheaf is locked')).toBeOnTheScreen();
});

test('at a launch long after its end, a timer is silent and says when it ended', async () => {
  const services = await openTimer();
  await pressControl('button', 'Start 1 min');
  screen.unmount();
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);

  const relaunchedServices = await relaunchApp(services);
  await pressControl('button', 'Timer, Time’s up');
  expect(screen.getByText('Ended 1 h 59 min ago')).toBeOnTheScreen();
  expect(await listRequests(relaunchedServices)).toEqual([]);
  expect(relaunchedServices.notifier.shownRequests).toEqual([]);
  expect(relaunchedServices.soundPlayer.plays).toEqual([]);
});
