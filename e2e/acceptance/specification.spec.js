import {
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
  openTab,
  test,
} from '../pages/app.js';
import { answerQuestions, QUESTION_TITLES } from '../pages/onboarding.js';
import { expectRemainingCount, quickAddTask, saveEditor } from '../pages/tasks.js';

test('Onboarding order', async ({ page, email, submitSignInForm }) => {
  await page.goto('/');
  await expectScreen(page, QUESTION_TITLES[0]);
  await expectAccessible(page);
  await answerQuestions(page);

  await expectScreen(page, 'Create your account');
  await expectAccessible(page);
  await submitSignInForm(page);

  await expectScreen(page, 'Choose your plan');
  await expect(getRadio(page, /^Yearly, 7-day free trial/)).toBeChecked();
  await expect(getRadio(page, /^Monthly, \$/)).toBeVisible();
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await expectAccessible(page);
});

test('Task counts', async ({ page, seedAccount, signIn }) => {
  await seedAccount();
  await signIn(page);
  await openTab(page, 'Tasks');
  await expect(getHeading(page, 'No tasks yet')).toBeVisible();

  await quickAddTask(page, 'Buy stamps');
  await getButton(page, 'New task').click();
  const editor = getDialog(page, 'New task');
  await getTextbox(editor, 'Title').fill('Post the letter');
  await getButton(editor, 'Due date: No date').click();
  await expectAccessible(page);
  await getRadio(editor, 'Monday, October 19, 2026').click();
  await saveEditor(editor);

  await expect(getHeading(page, 'Overdue, 1')).toBeVisible();
  await expectRemainingCount(page, 2);
  await getCheckbox(page, 'Buy stamps').click();
  await expectRemainingCount(page, 1);
  await expectAccessible(page);
});

test('Offline sync of a task, across a reload', async ({
  page,
  seedAccount,
  signIn,
  openDevice,
  setBackendReachable,
}) => {
  await seedAccount();
  await signIn(page);
  const secondDevice = await signIn(await openDevice());

  await setBackendReachable(page, false);
  await quickAddTask(page, 'Milk');
  await expectSyncStatus(page, 'Offline, 1 pending');
  await page.reload();
  await expect(getCheckbox(page, 'Milk')).toBeVisible();
  await expectSyncStatus(page, 'Offline, 1 pending');
  await expect(getCheckbox(secondDevice, 'Milk')).toBeHidden();

  await setBackendReachable(page, true);
  await expect(getCheckbox(secondDevice, 'Milk')).toBeVisible();
  await expectSyncStatus(page, 'Synced');
});

test('Expired plan', async ({ page, email, control, seedAccount, submitSignInForm }) => {
  await seedAccount({ plan: { plan: 'monthly', status: 'expired', expiresAt: Date.now() - 1 } });
  await page.goto('/sign-in');
  await submitSignInForm(page);
  await expectScreen(page, 'Your plan has ended');

  await page.goto('/tasks');
  await expectScreen(page, 'Your plan has ended');
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toHaveText(/No active subscription/);

  await control.setBillingMode(email, 'renewing');
  await getButton(page, 'Restore purchase').click();
  await expectScreen(page, 'Tasks');
});
