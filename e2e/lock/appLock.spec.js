import { DAY_MS, LOCK_TIMEOUT_MS, SECOND_MS } from '@daysheaf/config';
import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getDialog,
  getSwitch,
  getTextbox,
  openTool,
  readClock,
  SAMPLE_WEEK,
  setFakeStates,
  test,
} from '../pages/app.js';
import {
  completePasscodeSetup,
  enterPasscode,
  expectLockScreen,
  expectNoteText,
  getField,
  PASSCODE,
} from '../pages/lock.js';
import { KEY_ENTRY, setVisibility } from '../pages/noteEditor.js';
import { createNoteEntry, getNoteRow } from '../pages/notes.js';
import { answerQuestions } from '../pages/onboarding.js';

const LOCKED_ACCOUNT = {
  records: [KEY_ENTRY, createNoteEntry('diary', { title: 'Diary', text: 'A private line' })],
  profile: { lockEnabled: true },
};

test('L1: after a minute away, no frame shows the open note', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount(LOCKED_ACCOUNT);
  await signIn(page);
  await setFakeStates(page, { biometrics: 'failure' });
  await openTool(page, 'Notes');
  await getNoteRow(page, 'Diary').click();
  await expectNoteText(page, 'A private line');

  const suspendApp = async (durationMs) => {
    await setVisibility(page, 'hidden');
    await expect(page.getByTestId('privacy-cover').last()).toBeVisible();
    await page.clock.fastForward(durationMs);
  };
  await suspendApp(LOCK_TIMEOUT_MS / 4);
  await setVisibility(page, 'visible');
  await expect(page.getByTestId('privacy-cover')).toHaveCount(0);
  await expectNoteText(page, 'A private line');

  await suspendApp(LOCK_TIMEOUT_MS + SECOND_MS);
  await page.evaluate(() => {
    window.exposedCount = 0;
    new MutationObserver(() => {
      const isCovered = document.querySelector('[data-testid="privacy-cover"]');
      if (!isCovered && /Diary|private line/.test(document.body.innerText))
        window.exposedCount += 1;
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  await setVisibility(page, 'visible');
  await expectLockScreen(page);
  await expect(page.getByRole('alert')).toHaveText(/couldn’t confirm/);
  expect(await page.evaluate(() => window.exposedCount)).toBe(0);
  expect(await page.title()).not.toContain('Diary');
  await expectAccessible(page);

  await enterPasscode(page);
  await expectNoteText(page, 'A private line');
});

test('Settings turns the lock on, and it guards the menu entry, other tabs and links', async ({
  context,
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  await chooseMenuItem(page, 'Settings');
  await getSwitch(page, 'App lock').click();
  await completePasscodeSetup(page);
  await expect(getSwitch(page, 'App lock')).toBeChecked();
  await expectSyncStatus(page, 'Synced');

  const otherTab = await context.newPage();
  await otherTab.goto('/today');
  await expectScreen(otherTab, 'Today');
  await setFakeStates(page, { biometrics: 'failure' });
  await chooseMenuItem(page, 'Lock');
  await expectLockScreen(page);
  await expectLockScreen(otherTab);

  await page.goto('/today/task/sample-task-1');
  await expect(page.getByRole('alert')).toHaveText(/couldn’t confirm/);
  await expect(page.getByText('Design review')).toBeHidden();
  await expect(getTextbox(page, 'Title')).toBeHidden();
  await setFakeStates(page, { biometrics: 'success' });
  await getButton(page, 'Use screen lock').click();
  await expect(getTextbox(page, 'Title')).toHaveValue('Return the library books');
});

test('the delay after wrong passcodes survives a reload and a clock change', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount(LOCKED_ACCOUNT);
  await signIn(page);
  await setFakeStates(page, { biometrics: 'unavailable' });
  await chooseMenuItem(page, 'Lock');
  const enterWrongPasscode = async () => {
    await enterPasscode(page, 'wrong passcode');
    await expect(page.getByRole('alert')).toHaveText('That passcode isn’t right. Try again.');
    await expect(getField(page, 'Passcode')).toHaveValue('');
  };
  const waitOutDelay = async (delayMs) => {
    await expect(page.getByRole('timer')).toContainText('Too many tries');
    await page.clock.fastForward(delayMs);
    await expect(getButton(page, 'Unlock')).toBeEnabled();
  };
  for (let count = 0; count < 5; count += 1) await enterWrongPasscode();
  for (const delayMs of [30 * SECOND_MS, 60 * SECOND_MS]) {
    await waitOutDelay(delayMs);
    await enterWrongPasscode();
  }

  await page.clock.setSystemTime((await readClock(page)) + DAY_MS);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('2 minutes');
  await enterPasscode(page);
  await expect(getButton(page, 'Unlock')).toBeDisabled();
  await expectAccessible(page);

  await waitOutDelay(120 * SECOND_MS);
  await expect(getField(page, 'Passcode')).toHaveValue(PASSCODE);
  await getButton(page, 'Unlock').click();
  await expectScreen(page, 'Today');
});

test('the onboarding answer leads to set-up after sign-up and the paywall', async ({
  page,
  submitSignInForm,
}) => {
  await page.goto('/');
  await setFakeStates(page, { biometrics: 'unavailable' });
  await answerQuestions(page, [null, null, null, 'Yes, lock it']);
  await submitSignInForm(page);
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await expect(getDialog(page, 'Set a passcode')).toBeHidden();
  await getButton(page, 'Start free trial').click();

  await expect(getDialog(page, 'Set a passcode')).toContainText(
    'Titles of locked notes stay visible. On a new device, you need this passcode or your recovery code.',
  );
  await expectAccessible(page);
  await completePasscodeSetup(page);
  await page.reload();
  await expectLockScreen(page);
  await enterPasscode(page);
  await expectScreen(page, 'Today');
});
