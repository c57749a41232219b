import {
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getRadio,
  getSwitch,
  getTextbox,
  openTool,
} from '../pages/app.js';
import { chooseOption } from '../pages/calendar.js';
import {
  expectPreview,
  expectReminderRow,
  openNewReminder,
  openReminderEditor,
  SAMPLE_REMINDERS,
  test,
} from '../pages/reminders.js';
import { expectSections, saveEditor, undoChange, waitForStoredText } from '../pages/tasks.js';

const PAST_MESSAGE = 'This time has passed. Choose a later date or time.';
const TABLE = 'Confirm the table for Saturday';
const CAR = 'Move the car for street cleaning';

test('each rule shows its next occurrence, and none is due for an earlier one', async ({
  page,
  openReminders,
}) => {
  await openReminders();
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await expectAccessible(page);
  const presetEditor = await openNewReminder(page, 'Once');
  await getRadio(presetEditor, 'This evening').click();
  await saveEditor(presetEditor);
  await expectReminderRow(page, 'Once, Today, 6:00 PM');

  for (const [rule, description] of [
    ['Daily', 'Tomorrow, 8:00 AM, Every day'],
    ['Weekly', 'Fri, Oct 23, 8:00 AM, Every Tue, Fri'],
    ['Monthly', 'Fri, Nov 20, 8:00 AM, Every month on the 20th'],
    ['Yearly', 'Oct 20, 2027, 8:00 AM, Every year on 20 October'],
  ]) {
    const editor = await openNewReminder(page, rule);
    await getTextbox(editor, 'Time').fill('8am');
    await chooseOption(editor, 'Repeat', rule);
    if (rule === 'Weekly') await getCheckbox(editor, 'Friday').click();
    await saveEditor(editor);
    await expectReminderRow(page, `${rule}, ${description}`);
  }
  await expectSections(page, ['Upcoming, 5']);
});

test('invalid inputs get messages, and a draft survives a reload', async ({
  page,
  openReminders,
}) => {
  await openReminders();
  const editor = await openNewReminder(page, '');
  await expect(getTextbox(editor, 'Time')).toHaveValue('11:00 AM');
  await getTextbox(editor, 'Time').fill('9am');
  await getButton(editor, 'Save').click();
  await expect(editor.getByText(PAST_MESSAGE)).toBeVisible();
  await expect(getTextbox(editor, 'Title')).toHaveAttribute('aria-invalid', 'true');

  await getTextbox(editor, 'Title').fill('Stretch');
  await getTextbox(editor, 'Time').fill('25:00');
  await chooseOption(editor, 'Repeat', 'Weekly');
  await getCheckbox(editor, 'Tuesday').click();
  await expect(editor.getByText('Enter a time such as 9:30 am or 14:00.')).toBeVisible();
  await expect(editor.getByText('Choose at least one day.')).toBeVisible();
  await expectAccessible(page);

  await getTextbox(editor, 'Time').fill('9am');
  await getCheckbox(editor, 'Saturday').click();
  await getCheckbox(editor, 'Sunday').click();
  const preview = ['Weekends', 'Sat, Oct 24, 9:00 AM', 'Sun, Oct 25, 9:00 AM'];
  await expectPreview(editor, preview);
  await expectAccessible(page);
  await expect(page).toHaveURL('/reminders/reminder/new');
  await waitForStoredText(page, '[6,7]');
  await page.reload();
  await expectPreview(editor, preview);
  await saveEditor(editor);
  await expectReminderRow(page, 'Stretch, Sat, Oct 24, 9:00 AM, Weekends');
});

test('a past reminder can be renamed, and a new time reopens it', async ({
  page,
  openReminders,
}) => {
  await openReminders(SAMPLE_REMINDERS);
  const editor = await openReminderEditor(page, TABLE);
  await getTextbox(editor, 'Title').fill('Book');
  await saveEditor(editor);
  await expectReminderRow(page, 'Book, Due Yesterday, 5:00 PM');

  await getCheckbox(page, 'Book').click();
  await openReminderEditor(page, 'Book');
  await getTextbox(editor, 'Time').fill('6pm');
  await getButton(editor, 'Save').click();
  await expect(editor.getByText(PAST_MESSAGE)).toBeVisible();
  await getRadio(editor, 'Tomorrow morning').click();
  await saveEditor(editor);
  await expectReminderRow(page, 'Book, Tomorrow, 9:00 AM');
  await expect(getCheckbox(page, 'Book')).not.toBeChecked();

  await getSwitch(await openReminderEditor(page, 'Book'), 'Paused').click();
  await saveEditor(editor);
  await expectReminderRow(page, 'Book, Paused, Tomorrow, 9:00 AM');
});

test('renaming in another zone moves neither an instant nor a wall-clock time', async ({
  page,
  openReminders,
  openDevice,
  signIn,
}) => {
  await openReminders(SAMPLE_REMINDERS);
  const viewport = page.viewportSize();
  const otherPage = await signIn(await openDevice({ timezoneId: 'Europe/London', viewport }));
  await openTool(otherPage, 'Reminders');
  await expectReminderRow(otherPage, `${CAR}, Tomorrow, 12:45 PM`);
  for (const title of [CAR, 'Read the gas meter']) {
    const editor = await openReminderEditor(otherPage, title);
    await getTextbox(editor, 'Title').fill(title.slice(0, 12));
    await saveEditor(editor);
  }
  await expectSyncStatus(otherPage, 'Synced');
  await expectReminderRow(page, 'Move the car, Tomorrow, 7:45 AM');
  await expectReminderRow(page, 'Read the gas, Sat, Oct 31, 6:00 PM, Every month on the 31st');
});

test('a deleted reminder returns through Undo and from Trash', async ({ page, openReminders }) => {
  await openReminders(SAMPLE_REMINDERS);
  await getButton(await openReminderEditor(page, CAR), 'Delete reminder').click();
  await undoChange(page, `Deleted “${CAR}”`);
  await expectReminderRow(page, `${CAR}, Tomorrow, 7:45 AM`);

  await getButton(await openReminderEditor(page, CAR), 'Delete reminder').click();
  await expect(page.getByText(`Deleted “${CAR}”`)).toBeVisible();
  await expectSections(page, ['Upcoming, 4', 'Paused, 1', 'Past, 1']);
  await expectSyncStatus(page, 'Synced');
  await page.goto('/trash');
  await page.getByRole('button', { name: `Restore ${CAR}` }).click();
  await openTool(page, 'Reminders');
  await expectReminderRow(page, `${CAR}, Tomorrow, 7:45 AM`);
});
