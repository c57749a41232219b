import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectScreen,
  getButton,
  getDialog,
  getRadio,
  getTextbox,
  SAMPLE_WEEK,
  setFakeStates,
  test,
} from '../pages/app.js';
import { QUESTION_TITLES } from '../pages/onboarding.js';
import { quickAddTask } from '../pages/tasks.js';

const readStoredText = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('answers survive a reload, and Back returns to the previous question', async ({ page }) => {
  await page.goto('/');
  await getRadio(page, /^Work/).click();
  await getButton(page, 'Continue').click();
  await expectScreen(page, QUESTION_TITLES[1]);
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL('/welcome/tools');
  await page.goBack();
  await expectScreen(page, QUESTION_TITLES[1]);
  await page.reload();
  await getButton(page, 'Back').click();
  await expect(getRadio(page, /^Work/)).toBeChecked();
});

test('sign-in errors appear inline and keep what was typed', async ({
  page,
  email,
  control,
  setBackendReachable,
}) => {
  await page.clock.install();
  await page.goto('/sign-in');
  const addressField = getTextbox(page, 'Email address');
  await addressField.fill('no address');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText(/^Enter an email address/);

  await setBackendReachable(page, false);
  await addressField.fill(email.toUpperCase());
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText(/Check your connection/);
  await expect(addressField).toHaveValue(email.toUpperCase());

  await setBackendReachable(page, true);
  await getButton(page, 'Send code').dblclick();
  const firstCode = await control.waitForSignInCode(email);
  await getTextbox(page, '6-digit code').fill(firstCode === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText(/That code isn’t right/);
  await expectAccessible(page);
  expect(await control.listMail(email)).toHaveLength(1);

  await control.clearSignInLimits(email);
  await page.clock.fastForward(30_000);
  await getButton(page, 'Send a new code').click();
  await expect(getButton(page, /^Send a new code in/)).toBeDisabled();
  const secondCode = await control.waitForSignInCode(email);
  await getTextbox(page, '6-digit code').fill(`${secondCode.slice(0, 3)} ${secondCode.slice(3)}`);
  await expectScreen(page, 'Choose your plan');
});

test('a subscriber in the wrong account signs in another way', async ({
  page,
  email,
  seedAccount,
}) => {
  await seedAccount();
  await page.goto('/sign-in');
  await setFakeStates(page, { identityEmail: `other-${email}` });
  await getButton(page, 'Continue with Apple').click();
  await expect(page.getByText(`Signed in as other-${email}`)).toBeVisible();
  await expectScreen(page, 'Choose your plan');

  await getButton(page, 'Sign in another way').click();
  await setFakeStates(page, { identityEmail: email });
  await getButton(page, 'Continue with Google').click();
  await expectScreen(page, 'Today');
});

test('a deep link waits for sign-in and then opens', async ({
  page,
  seedAccount,
  submitSignInForm,
}) => {
  await seedAccount({ records: SAMPLE_WEEK });
  await page.goto('/tasks/task/sample-task-1');
  await getButton(page, 'Sign in').click();
  await submitSignInForm(page);
  await expect(getTextbox(page, 'Title')).toHaveValue('Return the library books');
});

test('signing out warns about unsynced work and leaves nothing in the browser', async ({
  page,
  email,
  seedAccount,
  signIn,
  setBackendReachable,
}) => {
  const { uid } = await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/tasks');
  await setBackendReachable(page, false);
  await quickAddTask(page, 'Unsynced task');
  await getTextbox(page, 'Add a task').fill('Unsaved draft');
  const userTexts = [email, 'Unsynced task', 'Unsaved draft', 'Design review', uid];
  for (const text of userTexts) await expect.poll(() => readStoredText(page)).toContain(text);

  await chooseMenuItem(page, 'Sign out');
  await expect(getDialog(page, 'Sign out?')).toContainText('1 change not yet synced');
  await expectAccessible(page);
  await getButton(page, 'Sign out anyway').click();

  await expectScreen(page, 'Sign in');
  await expectScreen(secondTab, 'Sign in');
  for (const text of userTexts) await expect.poll(() => readStoredText(page)).not.toContain(text);
});
