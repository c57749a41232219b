import { DAY_MS } from '@daysheaf/config';
import {
  chooseMenuItem,
  expect,
  expectScreen,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getRadio,
  getTextbox,
  openTab,
  test,
} from '../pages/app.js';
import { quickAddTask } from '../pages/tasks.js';

async function openPaywall(page, submitSignInForm) {
  await page.goto('/sign-in');
  await submitSignInForm(page);
  await expectScreen(page, 'Choose your plan');
}

test.describe('with a controlled clock', { tag: '@server-state' }, () => {
  async function restartOnDay(dayIndex, { page, control }) {
    await control.setClockOffset(dayIndex * DAY_MS);
    await page.clock.setSystemTime(Date.now() + dayIndex * DAY_MS);
    await page.reload();
  }

  test.beforeEach(async ({ page, submitSignInForm }) => {
    await openPaywall(page, submitSignInForm);
    await getButton(page, 'Start free trial').click();
    await expectSyncStatus(page, 'Synced');
  });

  test('a cancelled trial ends after 7 days', async ({ page, control, email }) => {
    await control.setBillingMode(email, 'cancelled');
    await restartOnDay(6.9, { page, control });
    await quickAddTask(page, 'Last day of the trial');
    await expectSyncStatus(page, 'Synced');
    await restartOnDay(7.1, { page, control });
    await expectScreen(page, 'Your plan has ended');
  });

  test('a trial becomes a plan that renews', async ({ page, control, email }) => {
    await chooseMenuItem(page, 'Settings');
    await expect(page.getByText(/^Free trial until/)).toBeVisible();
    for (const dayIndex of [8, 374]) {
      await restartOnDay(dayIndex, { page, control });
      const { expiresAt } = await control.getPurchase(email);
      expect(expiresAt).toBeGreaterThan(Date.now() + (dayIndex + 360) * DAY_MS);
      const dateOptions = { dateStyle: 'medium', timeZone: 'America/New_York' };
      const expiryDate = new Date(expiresAt).toLocaleDateString('en-US', dateOptions);
      await expect(page.getByText(`Active until ${expiryDate}`)).toBeVisible();
    }
    await openTab(page, 'Tasks');
  });

  test('an expired account still syncs what it saved within the offline tolerance', async ({
    page,
    control,
    email,
    openDevice,
    signIn,
    setBackendReachable,
  }) => {
    await control.setBillingMode(email, 'cancelled');
    await setBackendReachable(page, false);
    await restartOnDay(9.9, { page, control });
    await quickAddTask(page, 'Written offline');
    await restartOnDay(10.1, { page, control });
    await expectScreen(page, 'Your plan has ended');

    await getButton(page, 'Settings').click();
    await expectSyncStatus(page, 'Offline, 1 pending');
    await setBackendReachable(page, true);
    await expectSyncStatus(page, 'Synced');
    await expect(page.getByText('No active plan')).toBeVisible();
    await page.close();

    await control.setBillingMode(email, 'renewing', { notifyBackend: true });
    const secondDevice = await signIn(await openDevice(), {
      deviceTimeMs: Date.now() + 11 * DAY_MS,
    });
    await expect(getCheckbox(secondDevice, 'Written offline')).toBeVisible();
  });
});

test('a refused purchase keeps the paywall and can be retried', async ({
  page,
  control,
  email,
  submitSignInForm,
}) => {
  await control.setBillingMode(email, 'refused');
  await openPaywall(page, submitSignInForm);
  await getRadio(page, /^Monthly/).click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toHaveText(/didn’t go through/);

  await control.setBillingMode(email, 'renewing');
  await getButton(page, 'Try again').click();
  await chooseMenuItem(page, 'Settings');
  await expect(page.getByText('Monthly plan')).toBeVisible();

  await control.setBillingMode(email, 'grace', { notifyBackend: true });
  await expect(page.getByText(/Your payment didn’t go through/)).toBeVisible();
  await openTab(page, 'Tasks');
});

test('text typed before the paywall appears is there after Restore', async ({
  page,
  control,
  email,
  seedAccount,
  signIn,
}) => {
  await seedAccount();
  await signIn(page);
  await page.goto('/tasks/task/new');
  await getTextbox(page, 'Title').fill('Half a thought');

  await control.setBillingMode(email, 'expired', { notifyBackend: true });
  await expectScreen(page, 'Your plan has ended');
  await control.setBillingMode(email, 'renewing');
  await getButton(page, 'Restore purchase').click();
  await getButton(page, 'New task').click();
  await expect(getTextbox(page, 'Title')).toHaveValue('Half a thought');
});
