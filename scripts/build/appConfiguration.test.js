import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ALARM_SOUNDS, CHIME_SOUND } from '@daysheaf/config';

const APP_DIRECTORY = path.join(__dirname, '../../apps/daysheaf');

// expoCli.js needs import.meta, which Jest lacks.
const INTROSPECTION_SCRIPT = `
  import { execFileSync } from 'node:child_process';
  import { EXPO_COMMAND, prepareExpoEnvironment } from '../../scripts/build/expoCli.js';
  const [executable, ...parameters] = [...EXPO_COMMAND, 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, ...prepareExpoEnvironment(process.argv[1]) };
  execFileSync(executable, parameters, { env, stdio: 'inherit' });
`;

let configuration;
let nativeFiles;

beforeAll(() => {
  const cacheDirectory = mkdtempSync(path.join(os.tmpdir(), 'daysheaf-configuration-'));
  const parameters = ['--input-type=module', '--eval', INTROSPECTION_SCRIPT, cacheDirectory];
  try {
    configuration = JSON.parse(execFileSync(process.execPath, parameters, { cwd: APP_DIRECTORY }));
  } finally {
    rmSync(cacheDirectory, { recursive: true });
  }
  nativeFiles = configuration._internal.modResults;
});

test('iOS may send time-sensitive notifications and run the background task, but not record', () => {
  const { entitlements, infoPlist } = nativeFiles.ios;
  expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.UIBackgroundModes).not.toContain('audio');
  expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('Android may set exact alarms and has a notification icon, but may not record', () => {
  const { manifest } = nativeFiles.android.manifest;
  const listNames = (elements) => elements.map(({ $ }) => $['android:name']);
  const permissions = listNames(
    manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove'),
  );
  expect(permissions).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  expect(permissions).toContain('android.permission.USE_EXACT_ALARM');
  expect(permissions.filter((name) => /RECORD_AUDIO|FOREGROUND_SERVICE/.test(name))).toEqual([]);
  expect(listNames(manifest.application[0]['meta-data'])).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});

test('every sound is bundled for notifications', () => {
  const [, { icon, sounds }] = configuration.plugins.find(
    ([name]) => name === 'expo-notifications',
  );
  expect(sounds.map((soundPath) => path.basename(soundPath, '.wav')).sort()).toEqual(
    [...ALARM_SOUNDS.map(({ id }) => id), CHIME_SOUND].sort(),
  );
  for (const assetPath of [icon, ...sounds]) {
    expect(existsSync(path.join(APP_DIRECTORY, assetPath))).toBe(true);
  }
});
