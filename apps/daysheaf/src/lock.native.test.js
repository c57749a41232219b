import { HOUR_MS, LOCK_TIMEOUT_MS } from '@daysheaf/config';
import { showToast } from '@daysheaf/ui';
import { act, screen } from '@testing-library/react-native';
import { createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import { createNoteKeyEntry, SAMPLE_PASSCODE } from '../../../dev/sampleData/createNoteKeyEntry.js';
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
// A new passcode is derived at its real cost.
jest.setTimeout(120_000);

const LOCKED_PROFILE = { collection: 'profiles', id: 'current', fields: { lockEnabled: true } };
const KEY_ENTRY = createNoteKeyEntry({ id: 'key-1', secret: new Uint8Array(32).fill(7) });

const queryHeading = (name) => screen.queryByRole('heading', { name });
const isLocked = () => queryHeading('Daysheaf is locked') !== null;
const countCovers = () =>
  screen.queryAllByTestId('privacy-cover', { includeHiddenElements: true }).length;

async function renderWithRecords(records, { isAvailable = true } = {}) {
  const services = await renderSubscriberApp({
    localAuthentication: {
      isAvailable: jest.fn(async () => isAvailable),
      authenticate: jest.fn(async () => false),
    },
    screenProtection: { enable: jest.fn(() => () => {}) },
  });
  services.backend.getAccount(EMAIL).writeRecords(records, Date.now());
  await advanceTime();
  await advanceTime();
  return { ...services, ...services.localAuthentication };
}

async function restartApp({ backend, storage, secureStorage, credentials, localAuthentication }) {
  screen.unmount();
  await renderApp(
    createMemoryServices({ backend, storage, secureStorage, credentials, localAuthentication }),
  );
}

async function suspendApp({ appLifecycle }, durationMs) {
  act(() => appLifecycle.emit('background'));
  await advanceTime(durationMs);
  act(() => appLifecycle.emit('active'));
  await advanceTime();
}

async function enterPasscode(passcode, submitLabel = 'Unlock') {
  await enterText('Passcode', passcode);
  await pressControl('button', submitLabel);
}

async function enterNewPasscode(passcode, repetition = passcode) {
  await enterText('New passcode', passcode);
  await enterText('Repeat passcode', repetition);
  await pressControl('button', 'Continue');
  await advanceTime();
}

async function openSettings() {
  await pressControl('button', 'Menu');
  await pressControl('button', 'Settings');
}

test('L1: no content shows in the app switcher, in the first frame or behind the prompt', async () => {
  const services = await renderWithRecords([LOCKED_PROFILE, KEY_ENTRY]);
  const { appLifecycle, authenticate, screenProtection } = services;
  await pressControl('button', /^Open Water the plants/);
  await enterText('Notes', 'The fern too');

  // The app and its open sheet each have a cover.
  act(() => screenProtection.enable.mock.lastCall[0](true));
  expect(countCovers()).toBe(2);
  act(() => {
    screenProtection.enable.mock.lastCall[0](false);
    appLifecycle.emit('background');
  });
  await advanceTime(LOCK_TIMEOUT_MS + 1_000);
  expect(countCovers()).toBe(2);

  act(() => appLifecycle.emit('active'));
  expect(screen.queryByDisplayValue('The fern too')).toBeNull();
  expect(screen.queryByText('Water the plants')).toBeNull();
  await advanceTime();
  act(() => showToast({ message: 'A private message' }));
  await advanceTime();
  expect(authenticate).toHaveBeenCalledTimes(1);
  expect(isLocked()).toBe(true);
  expect(screen.queryByText('A private message')).toBeNull();

  authenticate.mockResolvedValue(true);
  await pressControl('button', 'Use screen lock');
  expect(screen.getByDisplayValue('The fern too')).toBeOnTheScreen();
  expect(countCovers()).toBe(0);
});

test('the lock does not engage within a minute, and setting the clock back does not evade it', async () => {
  const services = await renderWithRecords([LOCKED_PROFILE, KEY_ENTRY]);
  await suspendApp(services, LOCK_TIMEOUT_MS - 1_000);
  expect(isLocked()).toBe(false);

  const startMs = Date.now();
  act(() => services.appLifecycle.emit('background'));
  await advanceTime(LOCK_TIMEOUT_MS);
  jest.setSystemTime(startMs + 1_000);
  await suspendApp(services, 0);
  expect(isLocked()).toBe(true);
});

test('a slow prompt that Android reports as the background does not lock again', async () => {
  const services = await renderWithRecords([LOCKED_PROFILE, KEY_ENTRY]);
  const { appLifecycle, authenticate } = services;
  authenticate.mockImplementation(async () => {
    appLifecycle.emit('background');
    jest.setSystemTime(Date.now() + HOUR_MS);
    return true;
  });
  await suspendApp(services, LOCK_TIMEOUT_MS);
  await suspendApp(services, 0);
  expect(isLocked()).toBe(false);
  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('a lock without a passcode keeps working, and its set-up can be declined', async () => {
  const services = await renderWithRecords([LOCKED_PROFILE]);
  await pressControl('button', 'Not now');
  await restartApp(services);
  expect(screen.getByText(/couldn’t confirm/)).toBeOnTheScreen();

  services.authenticate.mockResolvedValue(true);
  await pressControl('button', 'Unlock');
  expect(queryHeading('Today')).toBeOnTheScreen();
  expect(queryHeading('Set a passcode')).toBeNull();
});

test('a device without a screen lock is led to set-up, and then needs the passcode', async () => {
  const services = await renderWithRecords([LOCKED_PROFILE], { isAvailable: false });
  expect(screen.getByText(/^Titles of locked notes stay visible/)).toBeOnTheScreen();
  await enterNewPasscode('short');
  expect(screen.getByText('Use 8 to 128 characters.')).toBeOnTheScreen();
  await enterNewPasscode('long enough', 'long enuogh');
  expect(screen.getByText('The two passcodes don’t match.')).toBeOnTheScreen();
  await enterNewPasscode('long enough');
  expect(services.backend.getAccount(EMAIL).listRecords('noteKeys')).toEqual([]);
  await pressControl('button', 'I’ve saved it');

  // Whoever holds the device can add a screen lock.
  services.isAvailable.mockResolvedValue(true);
  await restartApp(services);
  await enterPasscode('long enuogh');
  expect(screen.getByText('That passcode isn’t right. Try again.')).toBeOnTheScreen();
  await enterPasscode('long enough');
  expect(queryHeading('Today')).toBeOnTheScreen();
  expect(services.authenticate).not.toHaveBeenCalled();
});

test('turning the lock off needs the prompt or the passcode', async () => {
  await renderWithRecords([LOCKED_PROFILE, KEY_ENTRY]);
  await openSettings();
  await pressControl('switch', 'App lock');
  await pressControl('button', 'Cancel');
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await pressControl('switch', 'App lock');
  await enterPasscode(SAMPLE_PASSCODE, 'Continue');
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('on a device with a screen lock, starting again needs its prompt', async () => {
  const { authenticate } = await renderWithRecords([KEY_ENTRY]);
  await openSettings();
  for (const name of ['Change passcode', 'Forgot passcode?', 'I’ve lost that too', 'Start again']) {
    await pressControl('button', name);
  }
  expect(screen.getByText('We couldn’t confirm that it’s you.')).toBeOnTheScreen();
  authenticate.mockResolvedValue(true);
  await pressControl('button', 'Start again');
  expect(queryHeading('Set a passcode')).toBeOnTheScreen();
});
