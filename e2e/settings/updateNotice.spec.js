import {
  chooseMenuItem,
  expect,
  expectScreen,
  expectSyncStatus,
  getButton,
  openTool,
} from '../pages/app.js';
import { quickAddTask } from '../pages/tasks.js';
import { getUpdateEntry, getUpdateToast, reloadAndCheck, test } from '../pages/updates.js';

test.describe('update notice', { tag: '@server-state' }, () => {
  test.beforeEach(async ({ page, seedAccount, signIn }) => {
    await seedAccount();
    await signIn(page);
  });

  test('each new version has a toast, and a withdrawn one leaves the menu', async ({
    page,
    setWebVersion,
  }) => {
    for (const version of ['90.9.0', '90.10.0']) {
      await setWebVersion(version);
      await reloadAndCheck(page);
      await expect(getUpdateToast(page)).toHaveText(`Daysheaf ${version} is available.`);
    }
    await setWebVersion('0.0.1');
    await reloadAndCheck(page);
    await getButton(page, 'Menu').click();
    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect(getUpdateEntry(page)).toBeHidden();
  });

  test('an unreachable service shows nothing', async ({
    page,
    setWebVersion,
    setBackendReachable,
  }) => {
    await setBackendReachable(page, false);
    await setWebVersion('90.0.0');
    const failure = page.waitForEvent('console', (message) =>
      message.text().includes('updateCheckFailed'),
    );
    await page.reload();
    await failure;
    await expectSyncStatus(page, 'Offline');
    await expect(page.getByRole('alert')).toBeHidden();
    await getButton(page, 'Menu').click();
    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect(getUpdateEntry(page)).toBeHidden();
  });

  test('updating reloads the app with its data, and needs a connection', async ({
    page,
    context,
    setWebVersion,
    pageProblems,
  }) => {
    pageProblems.allow(/ERR_INTERNET_DISCONNECTED/);
    await openTool(page, 'Tasks');
    await quickAddTask(page, 'Renew the passport');
    await expectSyncStatus(page, 'Synced');
    await setWebVersion('90.0.0');
    await reloadAndCheck(page);

    await expect(getUpdateToast(page)).toBeVisible();
    await context.setOffline(true);
    await getButton(page, 'Update').click();
    await expect(page.getByRole('alert')).toContainText('The update couldn’t be downloaded.');

    await context.setOffline(false);
    await Promise.all([page.waitForEvent('load'), chooseMenuItem(page, /^Update available/)]);
    await expectScreen(page, 'Tasks');
    await expect(page.getByText('Renew the passport')).toBeVisible();
  });
});
