import {
  allowAccess,
  createSeedEvent,
  getAccountCard,
  PASSWORD,
  submitConnectForm,
  test,
} from '../pages/accounts.js';
import {
  chooseMenuItem,
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getRegion,
  getSwitch,
  getTextbox,
  openTab,
  setFakeStates,
} from '../pages/app.js';
import { getEventRows } from '../pages/calendar.js';

const REVIEW = createSeedEvent('Budget review', 0);

test('a wrong password, an unreachable host and a private address each get their own message', async ({
  page,
  email,
  signInOnTuesday,
  createSource,
}) => {
  const { serverUrl } = await createSource('CalDAV');
  await signInOnTuesday(page);
  await chooseMenuItem(page, 'Accounts');
  await expectAccessible(page);
  await getButton(page, 'Add CalDAV').click();

  // The development host policy answers these without a DNS query or a connection.
  const attempts = [
    [serverUrl, 'wrong', 'The user name or password wasn’t accepted'],
    ['calendar.example.test', PASSWORD, 'The server can’t be reached'],
    ['https://192.168.1.20/dav', PASSWORD, 'That address is on a private network'],
    ['http://calendar.example.test', PASSWORD, 'doesn’t use a secure connection'],
  ];
  for (const [address, password, expectedMessage] of attempts) {
    const values = { 'Server address': address, 'User name': email, 'App password': password };
    await submitConnectForm(page, values);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    for (const [label, value] of Object.entries(values)) {
      await expect(page.getByLabel(label, { exact: true })).toHaveValue(value);
    }
  }
  await expectAccessible(page);

  await submitConnectForm(page, { 'Server address': serverUrl });
  await expect(getAccountCard(page, email)).toContainText('Last synced');
});

test('an account is renamed, reconnected and removed from every device', async ({
  page,
  email,
  openDevice,
  signInOnTuesday,
  createSource,
}) => {
  const source = await createSource('Google', { events: [REVIEW] });
  await source.connect(await signInOnTuesday(page));
  await expect(page).toHaveURL('/accounts');
  const secondPage = await signInOnTuesday(await openDevice());
  await expect(getEventRows(secondPage, 'Budget review')).toBeVisible();

  await getButton(page, 'Rename').click();
  await getTextbox(page, 'Name').fill('Family');
  await page.keyboard.press('Enter');
  const card = getAccountCard(page, 'Family');
  await source.call('revokeAccess');
  await getButton(card, 'Sync now').click();
  await expect(getButton(card, 'Reconnect')).toBeVisible();
  await expectAccessible(page);
  await expect(getRegion(secondPage, 'Schedule')).toContainText('“Family” needs reconnecting.');
  await expect(getEventRows(secondPage, 'Budget review')).toBeVisible();

  await getButton(card, 'Reconnect').click();
  await allowAccess(page, email);
  await expect(getButton(card, 'Sync now')).toBeVisible();
  await expect(getRegion(secondPage, 'Schedule')).not.toContainText('reconnecting');

  await getButton(card, 'Disconnect').click();
  await getButton(getDialog(page, 'Disconnect “Family”?'), 'Disconnect').click();
  await expect(page.getByText('No accounts yet')).toBeVisible();
  await expect(getEventRows(secondPage, 'Budget review')).toBeHidden();
  const readStorage = async () =>
    JSON.stringify(await secondPage.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).not.toContain('Budget review');
});

test('an account can be disconnected but not added after the plan has expired', async ({
  page,
  email,
  control,
  signInOnTuesday,
  createSource,
}) => {
  const source = await createSource('iCloud');
  await source.connect(await signInOnTuesday(page));
  await control.setBillingMode(email, 'expired', { notifyBackend: true });
  await expect(getRegion(page, 'Add an account')).toContainText('needs a plan');

  await getButton(page, 'Disconnect').click();
  await getButton(page.getByRole('dialog'), 'Disconnect').click();
  await expect(page.getByText('No accounts yet')).toBeVisible();
});

test('a tenant that needs approval gets a request to copy and a read-only link meanwhile', async ({
  page,
  email,
  signInOnTuesday,
  createSource,
}) => {
  await createSource('Outlook', { account: { requiresAdminConsent: true } });
  const { feedUrls } = await createSource('Calendar link', { events: [REVIEW] });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInOnTuesday(page);
  await getButton(page, /^Connect a calendar/).click();
  await getButton(page, 'Add Outlook').click();
  await allowAccess(page, email);

  await getButton(page, 'Copy request').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Please approve Daysheaf.*adminconsent/,
  );
  await expectAccessible(page);

  await getButton(page, 'Use a link').click();
  await submitConnectForm(page, { Link: feedUrls.Team });
  await openTab(page, 'Today');
  await getEventRows(page, 'Budget review').click();
  await expect(getDialog(page, 'Event')).toContainText('Read-only');
  await expect(getButton(page, /^(Edit|Delete) event/)).toHaveCount(0);
});

test('a malformed event is reported and the rest of its calendar loads', async ({
  page,
  email,
  signInOnTuesday,
  createSource,
}) => {
  const events = [createSeedEvent('Broken entry', 0, { isMalformed: true }), REVIEW];
  const source = await createSource('iCloud', { events });
  await source.connect(await signInOnTuesday(page));
  await expect(getAccountCard(page, email)).toContainText(
    /1 event in “Team” couldn’t be read\.\sBroken entry: /,
  );
  await openTab(page, 'Today');
  await expect(getEventRows(page, 'Budget review')).toBeVisible();
  await expect(getRegion(page, 'Schedule')).toContainText('1 unreadable event');
});

test('a refused calendar permission says how to allow it', async ({ page, signInOnTuesday }) => {
  await signInOnTuesday(page);
  await setFakeStates(page, { calendarPermission: 'blocked' });
  await chooseMenuItem(page, 'Accounts');
  await getSwitch(page, 'Calendars on this device').click();
  await expect(getRegion(page, 'This device')).toContainText('in this device’s settings');
});
