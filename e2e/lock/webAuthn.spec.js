import { addAuthenticator } from '../../dev/stack/addAuthenticator.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import {
  chooseMenuItem,
  expect,
  expectScreen,
  getButton,
  getDialog,
  setFakeStates,
  test,
} from '../pages/app.js';
import {
  BANK_NOTE,
  BANK_NOTE_PATH,
  enterPasscode,
  expectLockScreen,
  expectNoteText,
  getField,
  PASSCODE,
} from '../pages/lock.js';
import { KEY, KEY_ENTRY } from '../pages/noteEditor.js';

// WebAuthn refuses an IP address as the page's host.
test.use({ baseURL: `http://localhost:${getStackPorts().web}` });

test.beforeEach(async ({ page, seedAccount, signIn }) => {
  await seedAccount({ records: [KEY_ENTRY, BANK_NOTE], profile: { lockEnabled: true } });
  await signIn(page);
  await setFakeStates(page, { biometrics: 'browser' });
});

async function registerAtLaunch(page) {
  await page.reload();
  await enterPasscode(page);
  await getButton(page, 'Use screen lock').click();
  await expectScreen(page, 'Today');
}

async function expectNoStoredSecret(page) {
  const storedText = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(storedText).toContain(KEY_ENTRY.fields.publicKey);
  const secret = Buffer.from(KEY.secret);
  const encodings = ['base64', 'base64url', 'hex'].map((name) =>
    secret.toString(name).slice(0, 40),
  );
  for (const text of [...encodings, KEY.secret.join(), PASSCODE, 'code 4711']) {
    expect(storedText).not.toContain(text);
  }
}

test('with PRF, the authenticator opens the app and the note once the passcode has', async ({
  page,
}) => {
  const authenticator = await addAuthenticator(page, { hasPrf: true });
  await page.reload();
  await expect(getField(page, 'Passcode')).toBeVisible();
  await expect(getButton(page, 'Use screen lock')).toBeHidden();
  expect(await authenticator.listCredentials()).toEqual([]);

  await registerAtLaunch(page);
  await page.goto(BANK_NOTE_PATH);
  await expectNoteText(page, 'code 4711');
  await expectNoStoredSecret(page);

  await authenticator.setUserVerified(false);
  await getButton(page, 'Lock now').click();
  await getButton(page, 'View note').click();
  await expect(page.getByRole('alert')).toHaveText(/couldn’t confirm/);
  await expect(page.getByText('code 4711')).toBeHidden();
  await page.reload();
  await expectLockScreen(page);
  await expect(page.getByRole('alert')).toHaveText(/couldn’t confirm/);
  expect(await authenticator.listCredentials()).toHaveLength(1);
});

test('without PRF, the authenticator opens the app, and the note needs the passcode', async ({
  page,
}) => {
  await addAuthenticator(page, { hasPrf: false });
  await registerAtLaunch(page);
  await page.goto(BANK_NOTE_PATH);
  await expect(getDialog(page, /Bank”$/)).toContainText('Enter your Daysheaf passcode.');
  await enterPasscode(page);
  await expectNoteText(page, 'code 4711');
  await expectNoStoredSecret(page);
});

test('a deleted credential is replaced in Settings, with the passcode', async ({ page }) => {
  const authenticator = await addAuthenticator(page, { hasPrf: true });
  await registerAtLaunch(page);
  await authenticator.clearCredentials();
  await page.reload();
  await enterPasscode(page);
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'Set up screen lock in this browser').click();
  await enterPasscode(page);
  await getButton(page, 'Use screen lock').click();
  await expect(page.getByRole('alert')).toHaveText(/now unlocks Daysheaf/);

  await page.goto(BANK_NOTE_PATH);
  await expectNoteText(page, 'code 4711');
});

test('signing out removes the wrapped key and the credential id', async ({ page }) => {
  await addAuthenticator(page, { hasPrf: true });
  await registerAtLaunch(page);
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(await readStorage()).toContain('noteKeyEnvelopes');
  await chooseMenuItem(page, 'Sign out');
  await getButton(getDialog(page, 'Sign out?'), 'Sign out').click();
  await expect.poll(readStorage).not.toMatch(/noteKeyEnvelopes|appLockCredentialId/);
});
