import { HOUR_MS, LIMITS, LOCK_TIMEOUT_MS, MINUTE_MS } from '@daysheaf/config';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import {
  advanceTime,
  EMAIL,
  pressControl,
  renderApp,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const expectTime = (digits) => expect(screen.getByRole('timer')).toHaveTextContent(digits);
const getLapList = () => within(screen.getByLabelText('Laps'));

async function renderStopwatch(serviceOverrides) {
  const services = await renderSubscriberApp(serviceOverrides);
  await pressControl('button', /^Stopwatch/);
  return services;
}

/** Starts the stopwatch and records a lap after each duration. */
async function recordLaps(durationsMs) {
  pressButton('Start');
  for (const durationMs of durationsMs) {
    await advanceTime(durationMs);
    pressButton('Lap');
  }
}

async function restartWithStoredValue({ backend, storage, credentials }, value) {
  screen.unmount();
  await storage
    .openScope(`user-${credentials.session.account.user.uid}`)
    .update([], () => ({ 'preferences/stopwatch': JSON.stringify(value) }));
  await renderApp(createMemoryServices({ backend, storage, credentials }));
  await pressControl('button', /^Stopwatch/);
}

test('it times laps in the device’s locale, copies them, and resets with Undo', async () => {
  const copyText = jest.fn(async () => true);
  const getSettings = () => ({ languageTag: 'de-DE', firstWeekday: 1, uses24HourClock: true });
  await renderStopwatch({ clipboard: { copyText }, locale: { getSettings } });
  expect(screen.getByRole('button', { name: 'Lap' })).toBeDisabled();
  await recordLaps([61_250, 500]);
  pressButton('Stop');
  expectTime('01:01,75');
  expect(
    screen.getByLabelText('Lap 2, Fastest, 0,5 seconds, total 1 minute 1,75 seconds'),
  ).toBeTruthy();

  await pressControl('button', 'Copy laps');
  expect(copyText).toHaveBeenLastCalledWith(expect.stringContaining('\n2\t0:00:00,50\t0:01:01,75'));
  copyText.mockRejectedValue(new Error('The clipboard is unavailable.'));
  await pressControl('button', 'Copy time');
  expect(screen.getByText('That couldn’t be copied. Try again.')).toBeTruthy();

  await pressControl('button', 'Reset');
  expectTime('00:00,00');
  await pressControl('button', 'Undo');
  expectTime('01:01,75');
  await pressControl('tab', 'Today');
  expect(screen.getByText('Stopped at 01:01,75')).toBeTruthy();
});

test('two presses of Lap before a render both count', async () => {
  await renderStopwatch();
  pressButton('Start');
  const lapButton = screen.getByRole('button', { name: 'Lap' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(lapButton)));
  expect(screen.getByText('Running · 2 laps')).toBeTruthy();
});

test('it continues from the shown time when the clock is set backwards', async () => {
  await renderStopwatch();
  pressButton('Start');
  await advanceTime(5_000);
  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceTime(20);
  await advanceTime(2_100);
  expectTime(/^00:07/);
});

test('the lap limit is named, and an invalid stored value opens as zero', async () => {
  const services = await renderStopwatch();
  const laps = Array.from({ length: LIMITS.stopwatchLapCount }, (_, index) => index);
  await restartWithStoredValue(services, { startedAt: Date.now(), accumulatedMs: 1_000, laps });
  await pressControl('button', 'Lap');
  expect(screen.getByText(/^The stopwatch holds up to 1,000 laps/)).toBeTruthy();
  expect(screen.getByText('Running · 1,000 laps')).toBeTruthy();

  await restartWithStoredValue(services, { laps: 'none' });
  expectTime('00:00.00');
});

test('a frame renders only the digits', async () => {
  await renderStopwatch();
  await recordLaps([1_000, 2_000]);
  await advanceTime();
  // Each render gives a host element a new props object.
  const listProps = () =>
    [
      screen.getByRole('timer'),
      screen.getByText('Running · 2 laps'),
      screen.getByText('Stop'),
      getLapList().getByText('Total'),
      getLapList().getByText('Lap 1'),
    ].map(({ props }) => props);
  const previousProps = listProps();
  await advanceTime(100);
  const hasRendered = listProps().map((props, index) => props !== previousProps[index]);
  expect(hasRendered).toEqual([true, false, false, false, false]);
});

describe('a running stopwatch that is not visible', () => {
  const setAppState = ({ appLifecycle }, state) => act(async () => appLifecycle.emit(state));

  async function lockApp(services) {
    await setAppState(services, 'background');
    await advanceTime(LOCK_TIMEOUT_MS + 1_000);
    await setAppState(services, 'active');
    await screen.findByText('Daysheaf is locked');
  }

  /** Counts the frames and timers that the whole app requests in a minute. */
  async function countScheduledCallbacks() {
    await advanceTime(10_000);
    const spies = ['requestAnimationFrame', 'setTimeout', 'setInterval'].map((name) =>
      jest.spyOn(globalThis, name),
    );
    for (let second = 0; second < MINUTE_MS / 1_000; second += 1) await advanceTime();
    const callCounts = spies.map((spy) => spy.mock.calls.length);
    spies.forEach((spy) => spy.mockRestore());
    return callCounts;
  }

  test.each([
    ['behind another screen', () => pressControl('tab', 'Today')],
    ['in the background', (services) => setAppState(services, 'background')],
    ['behind the lock', lockApp],
  ])('schedules nothing and lets the screen sleep %s', async (_, hideStopwatch) => {
    const releaseWakeLock = jest.fn();
    const services = await renderStopwatch({
      screenWakeLock: { acquire: () => releaseWakeLock },
      localAuthentication: { isAvailable: async () => true, authenticate: async () => false },
    });
    const profile = { collection: 'profiles', id: 'current', fields: { lockEnabled: true } };
    services.backend.getAccount(EMAIL).writeRecords([profile], Date.now());
    const idleCounts = await countScheduledCallbacks();
    pressButton('Start');
    const [visibleFrameCount] = await countScheduledCallbacks();
    expect(visibleFrameCount).toBeGreaterThanOrEqual(60);
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await hideStopwatch(services);
    expect(await countScheduledCallbacks()).toEqual(idleCounts);
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});
