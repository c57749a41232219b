import { HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import {
  chooseMenuItem,
  DEVICE_START_MS,
  expect,
  expectAccessible,
  expectLabels,
  expectScreen,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getNotification,
  getRegion,
  getSwitch,
  getTextbox,
  listPendingRequests,
  openTab,
  setFakeStates,
  test,
} from '../pages/app.js';

const FIRE_AT = DEVICE_START_MS + HOUR_MS;
const RECORDS = [
  { collection: 'reminders', id: 'bank', fields: { title: 'Call the bank', fireAt: FIRE_AT } },
  {
    collection: 'tasks',
    id: 'report',
    fields: { title: 'Send the report', dueAt: '2026-10-20T15:30:00Z' },
  },
  {
    collection: 'alarms',
    id: 'lunch',
    fields: { label: 'Lunch', time: '12:00', ringAt: Date.parse('2026-10-20T16:00:00Z') },
  },
];

const expectPendingTitles = (page, titles) =>
  expect
    .poll(async () => (await listPendingRequests(page)).map(({ title }) => title).sort())
    .toEqual(titles);

test.beforeEach(async ({ page, seedAccount, signIn }) => {
  await seedAccount({ records: RECORDS });
  await signIn(page);
  await expectPendingTitles(page, ['Call the bank', 'Lunch', 'Send the report']);
});

test('what fell due while the tab was closed is listed until it is dismissed', async ({ page }) => {
  await page.goto('about:blank');
  await page.clock.setSystemTime(DEVICE_START_MS + 3 * HOUR_MS);
  await page.goto('/today');
  const cards = getRegion(page, 'Notifications').getByRole('group');
  await expectLabels(cards, ['Lunch', 'Send the report', 'Call the bank']);
  await expect(getNotification(page, 'Call the bank')).toContainText(/Missed · Today, 11:05\sAM/);
  expect(await page.evaluate(() => window.daysheafFakes.soundPlayer.plays)).toEqual([]);
  await expectAccessible(page);

  await getCheckbox(page, 'Send the report').click();
  await expectLabels(cards, ['Lunch', 'Call the bank']);
  await expectSyncStatus(page, 'Synced');
  await page.reload();
  await expectLabels(cards, ['Lunch', 'Call the bank']);
  await getButton(page, 'Dismiss all').click();
  await expect(cards).toHaveCount(0);
});

test('a task completed on another device no longer notifies', async ({
  page,
  openDevice,
  signIn,
}) => {
  const laptop = await signIn(await openDevice(), { deviceTimeMs: DEVICE_START_MS + MINUTE_MS });
  await getCheckbox(laptop, 'Send the report').click();
  await expectPendingTitles(page, ['Call the bank', 'Lunch']);
});

test('a pressed notification opens its record, and closing that leads to the tool', async ({
  page,
}) => {
  const request = (await listPendingRequests(page)).find(
    ({ title }) => title === 'Send the report',
  );
  await page.evaluate((response) => window.daysheafFakes.notifier.respond(response), {
    action: 'open',
    request,
  });
  const editor = getDialog(page, 'Edit task');
  await expect(getTextbox(editor, 'Title')).toHaveValue('Send the report');
  await expect(page).toHaveURL('/tasks/task/report');
  await getButton(editor, 'Cancel').click();
  await expectScreen(page, 'Tasks');
});

test('Settings chooses what notifies here, and signing out cancels the rest', async ({ page }) => {
  await setFakeStates(page, { notificationPermission: 'undetermined' });
  await page.reload();
  await chooseMenuItem(page, 'Settings');
  await getButton(page, 'Allow').click();
  await expect(page.getByText('Notifications are allowed')).toBeVisible();
  await getSwitch(page, 'Reminders and due tasks').click();
  await expectPendingTitles(page, ['Lunch']);
  await expectAccessible(page);

  await chooseMenuItem(page, 'Sign out');
  await getButton(getDialog(page, 'Sign out?'), 'Sign out').click();
  await expectPendingTitles(page, []);
});

test('a pinned tool gets a tab, and More holds the others', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const tabs = page.getByRole('tab');
  await expectLabels(tabs, ['Today', 'Calendar', 'Mail', 'Tasks', 'More']);
  await getButton(page, 'Edit tools').click();
  await getSwitch(page, 'Pin Alarms').click();
  await getButton(page, 'Close').click();
  await expectLabels(tabs, ['Today', 'Alarms', 'Calendar', 'Mail', 'More']);
  await openTab(page, 'Alarms');

  await page.getByRole('tab', { name: 'More' }).click();
  await expectAccessible(page);
  await getButton(getDialog(page, 'More tools'), 'Tasks').click();
  await expectScreen(page, 'Tasks');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('More');
});
