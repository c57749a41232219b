import {
  createNoteKeyEntry,
  SAMPLE_RECOVERY_CODE,
} from '../../dev/sampleData/createNoteKeyEntry.js';
import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getDialog,
  getHeading,
  getTextbox,
  openTool,
  setFakeStates,
  test as appTest,
} from '../pages/app.js';
import {
  BANK_NOTE,
  BANK_NOTE_PATH,
  completePasscodeSetup,
  enterNewPasscode,
  enterPasscode,
  expectLockScreen,
  expectNoteText,
  PASSCODE,
  saveRecoveryCode,
} from '../pages/lock.js';
import { chooseNoteAction, KEY_ENTRY } from '../pages/noteEditor.js';
import { createNoteEntry, getNoteRow } from '../pages/notes.js';

const NEW_PASSCODE = 'another passcode';

// No device has a screen lock, so each request needs a passcode.
const test = appTest.extend({
  signIn: ({ signIn }, use) =>
    use(async (page) => {
      await signIn(page);
      await setFakeStates(page, { biometrics: 'unavailable' });
      return page;
    }),
});

const expectAlert = (page, text) => expect(page.getByRole('alert').last()).toContainText(text);

async function enterRecoveryCode(page, code) {
  await getTextbox(page, 'Recovery code').fill(code);
  await page.keyboard.press('Enter');
}

async function openWithPasscode(page, path, passcode) {
  await page.goto(path);
  await enterPasscode(page, passcode);
}

async function waitForSync(page) {
  await page.goto('/today');
  await expectSyncStatus(page, 'Synced');
}

test('a changed passcode replaces the old one on a second device', async ({
  page,
  openDevice,
  seedAccount,
  signIn,
}) => {
  await seedAccount({ records: [KEY_ENTRY, BANK_NOTE] });
  await signIn(page);
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'Change passcode').click();
  await enterPasscode(page);
  await enterNewPasscode(page, NEW_PASSCODE);
  await expectAlert(page, 'Your passcode has been changed.');
  await waitForSync(page);

  const secondDevice = await signIn(await openDevice());
  await openWithPasscode(secondDevice, BANK_NOTE_PATH, PASSCODE);
  await expectAlert(secondDevice, 'That passcode isn’t right.');
  await enterPasscode(secondDevice, NEW_PASSCODE);
  await expectNoteText(secondDevice, 'code 4711');
});

test('a new recovery code opens a note on a second device and sets a new passcode', async ({
  page,
  openDevice,
  seedAccount,
  signIn,
}) => {
  await seedAccount({ records: [KEY_ENTRY, BANK_NOTE] });
  await signIn(page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'New recovery code').click();
  await enterPasscode(page);
  await getButton(page, 'Copy').click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  await expectAccessible(page);
  const code = await saveRecoveryCode(page);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await waitForSync(page);

  const secondDevice = await signIn(await openDevice());
  await secondDevice.goto(BANK_NOTE_PATH);
  await getButton(secondDevice, 'Forgot passcode?').click();
  await enterRecoveryCode(secondDevice, SAMPLE_RECOVERY_CODE);
  await expectAlert(secondDevice, 'That recovery code isn’t right.');
  await enterRecoveryCode(secondDevice, code.toLowerCase().replaceAll('-', ' '));
  await enterNewPasscode(secondDevice, NEW_PASSCODE);
  await expectNoteText(secondDevice, 'code 4711');
  await waitForSync(secondDevice);

  await waitForSync(page);
  await openWithPasscode(page, BANK_NOTE_PATH, NEW_PASSCODE);
  await expectNoteText(page, 'code 4711');
});

test('two devices that set up offline keep both notes and end with one passcode', async ({
  page,
  openDevice,
  seedAccount,
  setBackendReachable,
  signIn,
}) => {
  await seedAccount({
    records: ['First', 'Second'].map((title) =>
      createNoteEntry(title, { title, text: `${title} text` }),
    ),
  });
  const secondDevice = await signIn(await openDevice());
  await signIn(page);
  const setUps = [
    [page, 'First', PASSCODE],
    [secondDevice, 'Second', NEW_PASSCODE],
  ];
  for (const [device] of setUps) {
    await setBackendReachable(device, false);
    await device.reload();
  }
  for (const [device, title, passcode] of setUps) {
    await openTool(device, 'Notes');
    await getNoteRow(device, title).click();
    await chooseNoteAction(device, 'Lock note');
    await completePasscodeSetup(device, passcode);
    await expect(device.getByText('This note is locked.')).toBeVisible();
  }
  for (const [device] of [...setUps, ...setUps]) {
    await setBackendReachable(device, true);
    await waitForSync(device);
  }

  await page.goto('/notes/note/Second');
  await expect(
    page.getByText(/^Enter the passcode that you set in a browser on Oct 20, 2026 at/),
  ).toBeVisible();
  await enterPasscode(page, NEW_PASSCODE);
  await expect(getHeading(page, 'You have another passcode')).toBeVisible();
  await enterPasscode(page, PASSCODE);
  await saveRecoveryCode(page);
  await expectNoteText(page, 'Second text');
  await waitForSync(page);

  await waitForSync(secondDevice);
  for (const title of ['First', 'Second']) {
    await openWithPasscode(secondDevice, `/notes/note/${title}`, PASSCODE);
    await expectNoteText(secondDevice, `${title} text`);
  }
});

test('someone who lost both gets back in, and the old passcode still opens its notes', async ({
  page,
  seedAccount,
  signIn,
  submitSignInForm,
}) => {
  await seedAccount({ records: [KEY_ENTRY, BANK_NOTE], profile: { lockEnabled: true } });
  await signIn(page);
  await page.reload();
  await expectLockScreen(page);
  await getButton(page, 'Forgot passcode?').click();
  await getButton(page, 'I’ve lost that too').click();
  await expect(page.getByText(/^Sign out and sign in again/)).toBeVisible();
  await expect(getButton(page, 'Start again')).toBeHidden();
  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page, 'Sign out?'), 'Sign out').click();
  await submitSignInForm(page);
  await expectScreen(page, 'Today');

  await chooseMenuItem(page, 'Settings');
  for (const name of ['Change passcode', 'Forgot passcode?', 'I’ve lost that too'])
    await getButton(page, name).click();
  await expectAlert(page, 'stay unreadable');
  await getButton(page, 'Start again').click();
  await completePasscodeSetup(page, NEW_PASSCODE);

  await openWithPasscode(page, BANK_NOTE_PATH, PASSCODE);
  await expectAlert(page, 'That passcode isn’t right.');
  await enterPasscode(page, NEW_PASSCODE);
  await expect(
    page.getByText(/^Enter the passcode that you set on an iPhone or iPad on Oct 1, 2026/),
  ).toBeVisible();
  await enterPasscode(page, PASSCODE);
  await getButton(page, 'Not now').click();
  await expectNoteText(page, 'code 4711');
});

test('a second passcode that is lost can be given up', async ({ page, seedAccount, signIn }) => {
  const lostKey = { id: 'key-2', secret: new Uint8Array(32).fill(2) };
  const lostEntry = createNoteKeyEntry(lostKey);
  lostEntry.fields.passcodeWrap.salt = 'f'.repeat(32);
  await seedAccount({ records: [KEY_ENTRY, BANK_NOTE, lostEntry] });
  await signIn(page);

  await openWithPasscode(page, BANK_NOTE_PATH, PASSCODE);
  await expect(getHeading(page, 'You have another passcode')).toBeVisible();
  for (const name of ['Forgot passcode?', 'I’ve lost that too', 'Stop asking'])
    await getButton(page, name).click();
  await expectNoteText(page, 'code 4711');
  await openWithPasscode(page, BANK_NOTE_PATH, PASSCODE);
  await expectNoteText(page, 'code 4711');
});
