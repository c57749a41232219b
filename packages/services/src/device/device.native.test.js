import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { createAppLifecycle } from './createAppLifecycle.js';
import { createClock } from './createClock.js';
import { createFileSystem } from './createFileSystem';
import { createLocalAuthentication } from './createLocalAuthentication';
import { createLocale } from './createLocale';
import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'de-DE' }],
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('appLifecycle ignores the inactive state of a system prompt', () => {
  const states = [];
  createAppLifecycle().subscribe((state) => states.push(state));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);
  expect(states).toEqual(['background', 'active']);
});

test('clock follows a change of the time zone', () => {
  const clock = createClock();
  for (const timeZone of ['Europe/Berlin', 'America/Los_Angeles']) {
    getCalendars.mockReturnValue([{ timeZone }]);
    expect(clock.getTimeZone()).toBe(timeZone);
  }
});

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])(
  'locale converts the first weekday %s to its ISO number',
  (name, nativeWeekday, firstWeekday) => {
    getCalendars.mockReturnValue([{ firstWeekday: nativeWeekday, uses24hourClock: true }]);
    expect(createLocale().getSettings()).toEqual({
      languageTag: 'de-DE',
      firstWeekday,
      uses24HourClock: true,
    });
  },
);

describe('networkMonitor', () => {
  const emitState = (isConnected) => addNetworkStateListener.mock.lastCall[0]({ isConnected });

  test('reports the initial state and each change until unsubscribed', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    const monitor = createNetworkMonitor();
    const onChange = jest.fn();
    const unsubscribe = monitor.subscribe(onChange);
    await getNetworkStateAsync();
    expect(monitor.isOnline()).toBe(false);
    [true, true].forEach(emitState);
    unsubscribe();
    emitState(false);
    expect(onChange.mock.calls).toEqual([[false], [true]]);
  });

  test('prefers an event to an initial state that arrives after it', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    const monitor = createNetworkMonitor();
    emitState(true);
    await getNetworkStateAsync();
    expect(monitor.isOnline()).toBe(true);
  });
});

describe('localAuthentication', () => {
  test.each([
    ['no screen lock', 0, false],
    ['only a passcode', 1, true],
    ['biometrics', 3, true],
  ])('isAvailable on a device with %s', async (description, securityLevel, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(securityLevel);
    expect(await createLocalAuthentication().isAvailable()).toBe(expected);
  });

  test.each([[{ success: true }], [{ success: false, error: 'user_cancel' }]])(
    'authenticate reduces %j to a boolean',
    async (result) => {
      authenticateAsync.mockResolvedValue(result);
      const options = { promptMessage: 'Unlock' };
      expect(await createLocalAuthentication().authenticate(options)).toBe(result.success);
      expect(authenticateAsync).toHaveBeenLastCalledWith(options);
    },
  );
});

test('attachments are read only on request, and leave the cache even after a failure', async () => {
  const cachedCopy = { size: 1, base64: jest.fn(async () => 'YQ=='), delete: jest.fn() };
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'a', mimeType: 'text/plain' }, { name: 'b' }],
  });
  File.mockImplementation(() => cachedCopy);
  const picking = createFileSystem().pickAttachments(async ([file]) => {
    throw new Error(`${file.name} ${file.contentType} ${await file.readBase64()}`);
  });
  await expect(picking).rejects.toThrow('a text/plain YQ==');
  expect(cachedCopy.base64).toHaveBeenCalledTimes(1);
  expect(cachedCopy.delete).toHaveBeenCalledTimes(2);
});

test.each([
  ['../../Documents/a.pdf', '.._.._Documents_a.pdf'],
  ['..', '_'],
  [`${'🙂'.repeat(100)}.pdf`, `${'🙂'.repeat(59)}.pdf`],
])('shared file %# replaces the previous one under a safe name', async (name, expectedName) => {
  const directory = { exists: true, delete: jest.fn() };
  const file = { uri: 'file:///cache/shared/a', create: jest.fn(), write: jest.fn() };
  Directory.mockImplementation(() => directory);
  File.mockImplementation(() => file);
  await createFileSystem().saveFile({ name, contentType: 'application/pdf', content: 'YQ==' });
  expect(directory.delete).toHaveBeenCalledTimes(1);
  expect(File).toHaveBeenLastCalledWith(directory, expectedName);
  expect(file.write).toHaveBeenCalledWith('YQ==', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'application/pdf' });
});
