import { connectToEmulators } from '../control/connectToEmulators.js';
import { seedAccount } from '../control/seedAccount.js';
import { createSampleWeek, TEST_LOGIN_EMAIL } from '../sampleData/index.js';
import { createActivePlan } from './createActivePlan.js';

/**
 * Creates the test login with its sample week, unless the account exists.
 * @param {Record<string, number>} ports
 */
export async function seedTestLogin(ports) {
  const { users } = await connectToEmulators(ports).auth.getUsers([{ email: TEST_LOGIN_EMAIL }]);
  if (users.length > 0) return;

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await seedAccount({
    ports,
    email: TEST_LOGIN_EMAIL,
    records: createSampleWeek({ nowMs: Date.now(), timeZone }),
    plan: createActivePlan(),
  });
}
