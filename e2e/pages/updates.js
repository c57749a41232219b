import { setLatestVersion } from '@daysheaf/functions/administration';
import { connectToEmulators } from '../../dev/control/connectToEmulators.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import { test as baseTest, getButton } from './app.js';

export const getUpdateToast = (page) => page.getByRole('alert').filter({ hasText: 'is available' });
export const getUpdateEntry = (page) => getButton(page, /^Update available/);

/** Launches the app again, and waits for the answer of the version service. */
export async function reloadAndCheck(page) {
  const isVersionCall = (request) =>
    request.method() === 'POST' && request.url().endsWith('/getLatestVersion');
  await Promise.all([page.waitForEvent('requestfinished', isVersionCall), page.reload()]);
}

export const test = baseTest.extend({
  /** Changes what every test sees, so its users need the tag `@server-state`. */
  async setWebVersion({}, use) {
    const { firestore } = connectToEmulators(getStackPorts());
    const setVersion = (version) => setLatestVersion(firestore, { platform: 'web', version });
    await use(setVersion);
    await setVersion('0.0.0');
  },
});
