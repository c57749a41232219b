import { spawnSync } from 'node:child_process';
import { PROJECT_ID } from '../dev/ports.js';
import { getEmulatorEnvironment } from '../dev/stack/environment.js';
import { callFunction, getOutcome } from '../functions/src/testSupport/backendClient.js';

const STORE_URL = 'https://store.example.test/daysheaf';

const runCommand = (command) =>
  spawnSync(
    'node',
    ['scripts/setLatestVersion.js', ...command.split(' '), '--project', PROJECT_ID],
    { env: { ...process.env, ...getEmulatorEnvironment() }, encoding: 'utf8' },
  );
const getLatestVersion = (platform) => callFunction('getLatestVersion', { platform });

test('each platform reports the version that was last set for it', async () => {
  expect(runCommand(`ios 1.10.0 --store-url ${STORE_URL}`).stdout).toBe('ios: 1.10.0\n');
  runCommand('web 2.0.0');
  runCommand('web 1.9.0');

  expect(await getLatestVersion('ios')).toEqual({ version: '1.10.0', storeUrl: STORE_URL });
  expect(await getLatestVersion('web')).toEqual({ version: '1.9.0', storeUrl: null });
  expect(await getLatestVersion('android')).toEqual({ version: null, storeUrl: null });
  expect(await getOutcome(getLatestVersion('windows'))).toBe('invalidArgument');
});

test.each([
  ['android 1.2.0', 'storeUrl'],
  ['android 1.2.0 --store-url javascript:void(0)', 'storeUrl'],
  [`android 1.2 --store-url ${STORE_URL}`, 'version'],
  ['windows 1.2.0', 'platform'],
])('"%s" fails with a message that names %s', (command, argumentName) => {
  expect(runCommand(command)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`"${argumentName}" is missing or invalid`),
  });
});
