import {
  advanceClockTo,
  expect,
  expectAccessible,
  expectLabels,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getRadio,
  getRegion,
  getTextbox,
  openTab,
  setFakeStates,
} from '../pages/app.js';
import {
  expectReminderRow,
  openNewReminder,
  openReminderEditor,
  SAMPLE_REMINDERS,
  test,
} from '../pages/reminders.js';
import { expectSections, saveEditor, undoChange } from '../pages/tasks.js';

const TABLE = 'Confirm the table for Saturday';
const CAR = 'Move the car for street cleaning';
const VITAMIN = 'Take vitamin D';
// An account's first revision is its profile.
const SEEDED_REVISION = 2;

const createPhone = (revision) => ({
  collection: 'phones',
  id: 'phone',
  fields: { reminders: { revision, updatedAt: Date.parse('2100-01-01') } },
});

test('ticking completes one occurrence, and Undo and unticking reverse it', async ({
  page,
  openReminders,
}) => {
  await openReminders(SAMPLE_REMINDERS);
  await expectSections(page, ['Upcoming, 5', 'Paused, 1', 'Past, 1']);
  await expectAccessible(page);
  await getCheckbox(page, VITAMIN).click();
  await undoChange(page, `Completed “${VITAMIN}”. Next: Thu, Oct 22, 8:30 AM`);
  await expectReminderRow(page, `${VITAMIN}, Tomorrow, 8:30 AM, Every day`);

  await getRadio(page, 'Due').click();
  await expectSections(page, ['Due, 1']);
  await getCheckbox(page, TABLE).click();
  await expect(page.getByText('Nothing is due')).toBeVisible();
  await getRadio(page, 'Past').click();
  await expectReminderRow(page, `${TABLE}, Yesterday, 5:00 PM`);
  await advanceClockTo(page, '2026-10-20T10:30-04:00');
  await getCheckbox(page, TABLE).click();
  await expectReminderRow(page, `${TABLE}, Due Yesterday, 5:00 PM`);
});

test('Today lists what is due or within 24 hours, and nothing otherwise', async ({
  page,
  openReminders,
}) => {
  const titles = [TABLE, CAR, 'Read the gas meter'];
  await openReminders(SAMPLE_REMINDERS.filter(({ fields }) => titles.includes(fields.title)));
  await openTab(page, 'Today');
  const card = getRegion(page, 'Reminders');
  await expectLabels(card.getByRole('checkbox'), [TABLE, CAR]);
  await expect(getButton(page, 'Reminders, 1 due')).toBeVisible();
  await expectAccessible(page);

  await getCheckbox(card, TABLE).click();
  await getButton(card, `Pause ${CAR}`).click();
  await expect(card).toBeHidden();
  await expect(getButton(page, 'Reminders, 1 upcoming')).toBeVisible();
});

test('with notifications denied, a banner shows and a reminder still saves', async ({
  page,
  openReminders,
}) => {
  await openReminders();
  await setFakeStates(page, { notificationPermission: 'denied' });
  await expect(page).toHaveURL('/reminders');
  await page.reload();
  const banner = page.getByRole('alert').filter({ hasText: 'Notifications are blocked' });
  await expect(banner).toBeVisible();
  await saveEditor(await openNewReminder(page, 'Tea'));
  await expectReminderRow(page, 'Tea, Today, 11:00 AM');
  await expectSyncStatus(page, 'Synced');
  await expect(banner).toBeVisible();
});

test('an edit is marked until the phone has planned it', async ({
  page,
  openReminders,
  seedAccount,
}) => {
  await openReminders([...SAMPLE_REMINDERS, createPhone(SEEDED_REVISION)]);
  await expect(page.getByText('Reminders ring here only while this tab stays open.')).toBeVisible();
  await expect(page.getByText('Not on your phone yet')).toHaveCount(0);
  const editor = await openReminderEditor(page, CAR);
  await getTextbox(editor, 'Time').fill('8am');
  await saveEditor(editor);
  await expectReminderRow(page, `${CAR}, Tomorrow, 8:00 AM, Not on your phone yet`);

  await expectSyncStatus(page, 'Synced');
  await seedAccount({ records: [createPhone(100)] });
  await expectReminderRow(page, `${CAR}, Tomorrow, 8:00 AM`);
});

test('a list of 1,000 repeating reminders mounts only the rows near the window', async ({
  page,
  openReminders,
}) => {
  await openReminders(
    Array.from({ length: 1_000 }, (_, index) => ({ ...SAMPLE_REMINDERS[0], id: `daily-${index}` })),
  );
  await expectSections(page, ['Upcoming, 1000']);
  expect(await getCheckbox(page, VITAMIN).count()).toBeLessThan(40);
});
