import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function renderRoutines(serviceOverrides) {
  const services = await renderSubscriberApp(serviceOverrides);
  expect(screen.queryByText('Today’s routine')).toBeNull();
  await pressControl('button', 'Routines, Step by step');
  return services;
}

test('the editor adds steps with the return key, times and reorders them', async () => {
  const { backend } = await renderRoutines();
  await pressControl('button', 'New routine');
  await enterText('Name', 'Early');
  await enterText('Add a step', 'Shower\nStretch');
  fireEvent(screen.getByLabelText('Add a step'), 'submitEditing');
  await pressControl('button', 'Timer for Stretch: none');
  await enterText('Seconds', '45');
  await pressControl('button', 'Reorder Stretch');
  await pressControl('button', 'Move up');
  await pressControl('button', 'Save');
  expect(backend.getAccount(EMAIL).listRecords('routines')[0].steps).toMatchObject([
    { title: 'Stretch', durationSec: 45 },
    { title: 'Shower', durationSec: null },
  ]);
});

test('a run keeps the screen awake, counts down, notifies and enters the history', async () => {
  const release = jest.fn();
  const acquire = jest.fn(() => release);
  const { notifier } = await renderRoutines({ screenWakeLock: { acquire } });
  const listTimers = async () =>
    (await notifier.listPending()).filter(({ kind }) => kind === 'timer');
  await pressControl('button', /^Add Focused morning/);
  await pressControl('button', 'Start Focused morning');
  await pressControl('button', 'Next');
  await advanceTime(9_000);
  expect(screen.getByText('2:50')).toBeTruthy();
  expect(await listTimers()).toMatchObject([{ title: 'Time’s up: Breathe slowly' }]);
  expect(acquire).toHaveBeenCalledTimes(1);
  expect(release).not.toHaveBeenCalled();

  for (const label of ['Skip', 'Next', 'Finish']) await pressControl('button', label);
  expect(screen.getByLabelText('Done: 3 of 4')).toBeTruthy();
  expect(release).toHaveBeenCalledTimes(1);
  expect(await listTimers()).toEqual([]);

  fireEvent.press(screen.getByLabelText('Done'));
  await pressControl('button', 'History of Focused morning, 1-day streak');
  expect(screen.getByLabelText('Best streak: 1 day')).toBeTruthy();
});
