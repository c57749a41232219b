import { DAY_MS } from '@daysheaf/config';
import { connectToEmulators } from '../../dev/control/connectToEmulators.js';
import { requestControl } from '../../dev/control/requestControl.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import {
  advanceClockTo,
  chooseMenuItem,
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getDialog,
  getTextbox,
  listPendingRequests,
  openTool,
  readClock,
  setFakeStates,
  test,
} from '../pages/app.js';
import { readPageData } from '../support/readStoredData.js';

const TITLE = 'Collect the heirloom';
const RECORDS = [
  { collection: 'tasks', id: 'task', fields: { title: TITLE } },
  { collection: 'alarms', id: 'alarm', fields: { time: '07:00', weekdays: [1, 3] } },
];
const REFUSED_REQUEST = /Failed to load resource|Firestore|ERR_/;

const getBackend = () => connectToEmulators(getStackPorts());
const getConfirmation = (page) => getDialog(page, 'Delete your account?');

async function openDeletionPage(page) {
  await chooseMenuItem(page, 'Settings');
  await page.getByRole('button', { name: /^Delete account/ }).click();
  await expectScreen(page, 'Delete account');
}

async function confirmDeletion(page) {
  await getButton(page, 'Delete my account').click();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();
}

async function expectEmptyDevice(page, { uid, email }) {
  await expectScreen(page, 'Sign in');
  await expect(page.getByText(/^Your account was deleted/)).toBeVisible();
  await expect
    .poll(async () => {
      const text = JSON.stringify(await readPageData(page));
      return [uid, email, TITLE].filter((value) => text.includes(value));
    })
    .toEqual([]);
  await expect.poll(() => listPendingRequests(page)).toEqual([]);
}

async function expectEmptyServer({ uid }) {
  const { auth, firestore } = getBackend();
  await expect.poll(() => firestore.doc(`users/${uid}`).listCollections()).toEqual([]);
  expect((await auth.getUsers([{ uid }])).users).toEqual([]);
}

test.beforeEach(({ pageProblems }) => pageProblems.allow(REFUSED_REQUEST));

test('a deletion empties every tab and device, also one that was offline with an edit', async ({
  page,
  email,
  seedAccount,
  signIn,
  submitSignInForm,
  openDevice,
  setBackendReachable,
}) => {
  const user = { email, ...(await seedAccount({ records: RECORDS })) };
  await signIn(page);
  const otherDevice = await signIn(await openDevice());
  await expect.poll(() => listPendingRequests(otherDevice)).not.toEqual([]);
  await setBackendReachable(otherDevice, false);
  await otherDevice.goto('/tasks');
  await otherDevice.getByRole('checkbox', { name: TITLE }).click();
  await expect(otherDevice.getByRole('button', { name: /^Sync status: Offline/ })).toBeVisible();
  const otherTab = await page.context().newPage();
  await otherTab.goto('/today');
  await expectScreen(otherTab, 'Today');

  await page.bringToFront();
  await openDeletionPage(page);
  await confirmDeletion(page);
  await expectEmptyDevice(page, user);
  await expectAccessible(page);
  await expectEmptyDevice(otherTab, user);
  await expectEmptyServer(user);
  await otherTab.close();

  // The ID token lasts an hour.
  await advanceClockTo(otherDevice, (await readClock(otherDevice)) + DAY_MS / 12);
  await setBackendReachable(otherDevice, true);
  await expectEmptyDevice(otherDevice, user);
  await expectEmptyServer(user);

  await submitSignInForm(page);
  await expectScreen(page, 'Choose your plan');
  await getButton(page, 'Restore purchase').click();
  await expectScreen(page, 'Today');
  await openTool(page, 'Tasks');
  await expect(page.getByText(TITLE)).toBeHidden();
});

test('with an expired plan, the page offers the export and needs a typed word', async ({
  page,
  email,
  seedAccount,
  submitSignInForm,
}) => {
  const plan = { plan: 'monthly', status: 'expired', expiresAt: Date.now() - DAY_MS };
  const user = { email, ...(await seedAccount({ records: RECORDS, plan })) };
  await page.goto('/sign-in');
  await submitSignInForm(page);
  await expectScreen(page, 'Your plan has ended');
  await page.goto('/delete-account');
  await expect(page.getByText('Deleting doesn’t cancel a subscription')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Manage subscription/ })).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await getButton(page, 'Export everything').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);

  await page.context().setOffline(true);
  await expect(page.getByText(/^You’re offline\. Connect/)).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.context().setOffline(false);

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').dblclick();
  await expect(page.getByText('Type the word DELETE first.')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(getConfirmation(page)).toBeHidden();
  expect((await getBackend().auth.getUser(user.uid)).email).toBe(email);

  await confirmDeletion(page);
  await expectEmptyDevice(page, user);
  await expectEmptyServer(user);
});

test('a request that fails keeps the account, and a lost response still ends in deletion', async ({
  page,
  email,
  seedAccount,
  signIn,
}) => {
  const user = { email, ...(await seedAccount({ records: RECORDS })) };
  await openDeletionPage(await signIn(page));
  await page.route('**/deleteAccount', (route) => route.abort());
  await confirmDeletion(page);
  await expect(getConfirmation(page).getByRole('alert')).toHaveText(/can’t be reached\. Check/);

  await page.route('**/deleteAccount', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Delete for good').click();
  await expectEmptyDevice(page, user);
  await expectEmptyServer(user);
});

test('Apple sign-in is confirmed with the same Apple Account, and revoked', async ({
  page,
  email,
  seedAccount,
}) => {
  const user = { email, ...(await seedAccount({ records: RECORDS })) };
  const readAppleUser = () => requestControl(getStackPorts(), 'GET', `/apple/users/${email}`);
  await page.goto('/sign-in');
  await setFakeStates(page, { identityEmail: email });
  await getButton(page, 'Continue with Apple').click();
  await expectSyncStatus(page, 'Synced');
  await openDeletionPage(page);

  await setFakeStates(page, { identityEmail: `other-${email}` });
  await confirmDeletion(page);
  await expect(getConfirmation(page).getByRole('alert')).toHaveText(
    /^Nothing was deleted\. That isn’t/,
  );
  await expect(getButton(page, 'Delete without Apple')).toBeVisible();
  await expectAccessible(page);
  expect(await readAppleUser()).toEqual({ isAuthorized: true });

  await setFakeStates(page, { identityEmail: email });
  await getButton(page, 'Delete for good').click();
  await expectScreen(page, 'Sign in');
  await expectEmptyServer(user);
  expect(await readAppleUser()).toEqual({ isAuthorized: false });
});
