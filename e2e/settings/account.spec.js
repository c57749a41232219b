import {
  expect,
  expectAccessible,
  expectScreen,
  getButton,
  getDialog,
  getTextbox,
  setFakeStates,
  test,
} from '../pages/app.js';
import { chooseOption } from '../pages/calendar.js';
import { openSettings, openSettingsPage } from '../pages/settings.js';

test.describe('with a plan', () => {
  test.beforeEach(async ({ page, seedAccount, signIn }) => {
    await seedAccount();
    await signIn(page);
    await openSettings(page);
  });

  test('Manage subscription leads to the store, which cancels it', async ({ page }) => {
    await getButton(page, /^Manage subscription/).click();
    await expectAccessible(page);
    const storePromise = page.context().waitForEvent('page');
    await getButton(page, 'Open Test store').click();
    const store = await storePromise;
    await getButton(store, 'Cancel subscription').click();
    await expect(store.getByText(/active, cancelled/)).toBeVisible();
  });

  test('Google is linked, signs in to the account, and is unlinked', async ({
    page,
    email,
    openDevice,
  }) => {
    const identityEmail = `google-${email}`;
    await openSettingsPage(page, 'Sign-in methods');
    await expect(page.getByText(/^Email can’t be unlinked/)).toBeVisible();
    await setFakeStates(page, { identityEmail });
    await getButton(page, 'Link Google').click();
    await expect(page.getByText(identityEmail)).toBeVisible();
    await expectAccessible(page);

    const otherPage = await openDevice();
    await otherPage.goto('/sign-in');
    await setFakeStates(otherPage, { identityEmail });
    await getButton(otherPage, 'Continue with Google').click();
    await expectScreen(otherPage, 'Today');

    await getButton(page, 'Unlink Google').click();
    await expectAccessible(page);
    await getButton(getDialog(page, 'Unlink Google?'), 'Unlink').click();
    await expect(getButton(page, 'Link Google')).toBeVisible();
  });

  test('a failed link says why, and a cancelled one says nothing', async ({
    page,
    email,
    control,
    pageProblems,
    setBackendReachable,
  }) => {
    pageProblems.allow(/actionFailed|status of 400/);
    const linkApple = async (states) => {
      await setFakeStates(page, states);
      await getButton(page, 'Link Apple').click();
    };
    await control.seedAccount({ email: `other-${email}` });
    await openSettingsPage(page, 'Sign-in methods');
    await linkApple({ identityEmail: `other-${email}` });
    await expect(page.getByRole('alert')).toHaveText(/another Daysheaf account/);
    await linkApple({ identityResult: 'cancelled' });
    await expect(page.getByRole('alert')).toBeHidden();

    await setFakeStates(page, {});
    await setBackendReachable(page, false);
    await getButton(page, 'Link Google').click();
    await expect(page.getByRole('alert')).toHaveText(/Check your connection/);
  });

  test('the address changes once its code is entered', async ({
    page,
    email,
    control,
    pageProblems,
  }) => {
    pageProblems.allow(/actionFailed|status of 4\d\d/);
    const newEmail = `new-${email}`;
    await openSettingsPage(page, 'Sign-in methods');
    await getButton(page, 'Change email address').click();
    await getTextbox(page, 'Email address').fill('new');
    await page.keyboard.press('Enter');
    await expect(page.getByText(/^Enter an email address/)).toBeVisible();
    await expectAccessible(page);
    await control.clearSignInLimits(newEmail);
    await getTextbox(page, 'Email address').fill(newEmail);
    await page.keyboard.press('Enter');
    const code = await control.waitForSignInCode(newEmail);
    await getTextbox(page, '6-digit code').fill(code === '000000' ? '000001' : '000000');
    await expect(page.getByText(/^That code isn’t right/)).toBeVisible();
    await expectAccessible(page);
    await getTextbox(page, '6-digit code').fill(code);
    await expect(page.getByText('Email is linked.')).toBeVisible();

    await page.goto('/settings');
    await expect(page.getByText(newEmail)).toBeVisible();
    await getButton(page, 'Restore purchase').click();
    await expect(page.getByText('Your plan is up to date.')).toBeVisible();
  });
});

for (const [title, plan, subscriptionText] of [
  ['an expired plan', { plan: 'monthly', status: 'expired', expiresAt: 1 }, /^Change or cancel it/],
  ['no plan', null, /^This account has no subscription/],
]) {
  test(`Settings and its pages work with ${title}`, async ({
    page,
    seedAccount,
    submitSignInForm,
  }) => {
    await seedAccount({ plan });
    await page.goto('/sign-in');
    await submitSignInForm(page);
    await expectScreen(page, plan ? 'Your plan has ended' : 'Choose your plan');
    await getButton(page, 'Settings').click();
    await expect(page.getByText(subscriptionText)).toBeVisible();
    await chooseOption(page, 'Time format', /^24-hour/);
    await expect(getButton(page, /^Wake time 07:00,/)).toBeVisible();
    await expect(getButton(page, 'Public holidays: None')).toBeVisible();
    await expectAccessible(page);

    for (const name of [/^Import/, /^Export/, /^Delete account/]) {
      await getButton(page, name).click();
      await expectScreen(page, name);
      await getButton(page, 'Back').click();
    }
    await openSettingsPage(page, 'Sign-in methods');
    await expect(getButton(page, 'Link Apple')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, /^About Daysheaf/).click();
    await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    await expect(page.getByText(/Your data is never sold/)).toBeVisible();
    await expectAccessible(page);

    await openSettingsPage(page, 'Open-source licences');
    await expect(page).toHaveURL(/\/licences$/);
    await page.reload();
    await getButton(page, /^Inter /).click();
    await expect(getDialog(page, 'Inter')).toContainText('SIL OPEN FONT LICENSE');
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expectAccessible(page);
    await getButton(page, 'Back').click();
    await expectScreen(page, 'About');
  });
}
