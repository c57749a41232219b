import { HOUR_MS } from '@daysheaf/config';
import { showToast } from '@daysheaf/ui';
import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createMemoryBackend, createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import { createAppUpdater } from '../../../packages/services/src/device/createAppUpdater.js';
import {
  advanceTime,
  pressControl,
  renderApp,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
setUpAppTests();

const createUpdater = (installedVersion) => ({ ...createAppUpdater(), installedVersion });
const queryToast = () => screen.queryByText('Daysheaf 1.10.0 is available.');
const queryEntry = () => screen.queryByRole('button', { name: /^Update available/ });

function publishRelease(backend) {
  backend.callables.getLatestVersion = ({ platform }) => ({
    version: '1.10.0',
    storeUrl: `https://store.example.test/${platform}`,
  });
  return backend;
}

test('the entry opens the store, and stays offline until the app is updated', async () => {
  const appUpdater = createUpdater('1.9.0');
  const backend = publishRelease(createMemoryBackend());
  const { storage, credentials } = await renderSubscriberApp({ backend, appUpdater });
  expect(queryToast()).toBeTruthy();
  await pressControl('button', 'Update');
  expect(openURL).toHaveBeenLastCalledWith(`https://store.example.test/${appUpdater.platform}`);

  for (const [installedVersion, hasEntry] of [
    ['1.9.0', true],
    ['1.10.0', false],
  ]) {
    screen.unmount();
    const services = createMemoryServices({
      backend,
      storage,
      credentials,
      appUpdater: createUpdater(installedVersion),
    });
    services.networkMonitor.setOnline(false);
    await renderApp(services);
    expect(queryToast()).toBeNull();
    await pressControl('button', 'Menu');
    expect(queryEntry() !== null).toBe(hasEntry);
  }
});

test('the toast waits for the foreground and for the end of another message', async () => {
  const { backend, appLifecycle } = await renderSubscriberApp();
  publishRelease(backend);
  act(() => appLifecycle.emit('background'));
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);
  await advanceTime(61_000);
  expect(queryToast()).toBeNull();

  act(() => showToast({ message: 'Task deleted.', action: { label: 'Undo', onPress() {} } }));
  act(() => appLifecycle.emit('active'));
  await advanceTime();
  expect(screen.getByText('Task deleted.')).toBeTruthy();
  await advanceTime(6_000);
  await advanceTime();
  expect(queryToast()).toBeTruthy();
});
