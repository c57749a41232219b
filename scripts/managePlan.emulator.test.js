import { spawnSync } from 'node:child_process';
import { DAY_MS } from '@daysheaf/config';
import { PROJECT_ID } from '../dev/ports.js';
import { getEmulatorEnvironment } from '../dev/stack/environment.js';
import { createEmail, createUser, readRecord } from '../functions/src/testSupport/backendClient.js';

function runCommand(email, command) {
  const accountArguments = ['--project', PROJECT_ID, '--email', email];
  return spawnSync('node', ['scripts/managePlan.js', ...command.split(' '), ...accountArguments], {
    env: { ...process.env, ...getEmulatorEnvironment() },
    encoding: 'utf8',
  });
}

const readEntitlement = (uid) => readRecord(uid, 'entitlements/current');

test('grants a plan and revokes it', async () => {
  const { uid, email } = await createUser();
  expect(runCommand(email, 'revoke').stdout).toBe(`${email}: no plan\n`);

  expect(runCommand(email, 'grant --plan yearly --days 30').status).toBe(0);
  const entitlement = await readEntitlement(uid);
  expect(entitlement).toMatchObject({ plan: 'yearly', status: 'active' });
  expect(Math.round((entitlement.expiresAt - Date.now()) / DAY_MS)).toBe(30);

  expect(runCommand(email, 'revoke').stdout).toContain('yearly, expired');
  expect((await readEntitlement(uid)).status).toBe('expired');
});

test.each([
  ['grant --plan yearly --days 30', 'No user has the verified address'],
  ['grant --plan weekly --days 30', '"plan" is missing or invalid'],
  ['grant --plan yearly --days 0', '"days" is missing or invalid'],
  ['extend', '"action" is missing or invalid'],
])('"%s" for an unknown address fails with a message', (command, expectedMessage) => {
  expect(runCommand(createEmail(), command)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
