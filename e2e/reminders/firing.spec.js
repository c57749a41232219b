import {
  advanceClockTo,
  expect,
  expectAccessible,
  getButton,
  getCheckbox,
  getDialog,
  getNotification,
  getRadio,
  getTextbox,
} from '../pages/app.js';
import { chooseOption } from '../pages/calendar.js';
import {
  expectPreview,
  expectReminderRow,
  openNewReminder,
  openReminderEditor,
  test,
} from '../pages/reminders.js';
import { expectSections, saveEditor } from '../pages/tasks.js';

const LONG_PLAN = { plan: 'yearly', status: 'active', expiresAt: Date.parse('2100-01-01') };
const MONTH_END_RULE = 'Every month on the 31st';

test('acceptance 5: a monthly reminder for 31 January is next on the last day of February', async ({
  page,
  openReminders,
}) => {
  await openReminders([], { deviceTimeMs: Date.parse('2027-01-20T10:05-05:00'), plan: LONG_PLAN });
  const newEditor = await openNewReminder(page, 'Rent');
  await chooseOption(newEditor, 'Date', 'Sunday, January 31, 2027');
  await getTextbox(newEditor, 'Time').fill('9am');
  await chooseOption(newEditor, 'Repeat', 'Monthly');
  await expectPreview(newEditor, [
    MONTH_END_RULE,
    'Sun, Jan 31, 9:00 AM',
    'Sun, Feb 28, 9:00 AM',
    'Wed, Mar 31, 9:00 AM',
  ]);
  await saveEditor(newEditor);
  await expectReminderRow(page, `Rent, Sun, Jan 31, 9:00 AM, ${MONTH_END_RULE}`);

  await advanceClockTo(page, '2027-01-31T09:00-05:00');
  await expectReminderRow(page, `Rent, Due Today, 9:00 AM, Next: Sun, Feb 28, ${MONTH_END_RULE}`);
  await getButton(getNotification(page, 'Rent'), 'Done').click();
  await expectReminderRow(page, `Rent, Sun, Feb 28, 9:00 AM, ${MONTH_END_RULE}`);

  await advanceClockTo(page, '2027-02-28T09:00-05:00');
  await expect(getNotification(page, 'Rent')).toBeVisible();
  const editor = await openReminderEditor(page, 'Rent');
  await getTextbox(editor, 'Title').fill('Pay rent');
  await saveEditor(editor);
  await expectReminderRow(
    page,
    `Pay rent, Due Today, 9:00 AM, Next: Wed, Mar 31, ${MONTH_END_RULE}`,
  );
});

test('the card of a reminder snoozes it, opens it and completes it', async ({
  page,
  openReminders,
}) => {
  await openReminders();
  const editor = await openNewReminder(page, 'Tea');
  await getRadio(editor, 'This evening').click();
  await saveEditor(editor);
  const card = getNotification(page, 'Tea');

  await advanceClockTo(page, '2026-10-20T18:00-04:00');
  await expect(card).toContainText('Reminder for 6:00 PM');
  await expectSections(page, ['Past, 1']);
  await expectAccessible(page);
  await advanceClockTo(page, '2026-10-20T18:05-04:00');
  await getButton(card, 'Snooze').click();
  await expectReminderRow(page, 'Tea, Snoozed until 6:15 PM');
  await expect(card).toBeHidden();

  await advanceClockTo(page, '2026-10-20T18:16-04:00');
  await card.getByText('Tea').click();
  await expect(getTextbox(getDialog(page, 'Edit reminder'), 'Title')).toHaveValue('Tea');
  await getButton(getDialog(page, 'Edit reminder'), 'Cancel').click();
  await expectReminderRow(page, 'Tea, Due Today, 6:00 PM');

  await getButton(page, 'Snooze Tea').click();
  await expectReminderRow(page, 'Tea, Snoozed until 6:26 PM');
  await advanceClockTo(page, '2026-10-20T18:27-04:00');
  await getButton(card, 'Done').click();
  await expect(getCheckbox(page, 'Tea')).toBeChecked();
  await expect(card).toBeHidden();
});

test('a paused reminder does not fire, and is not due when it resumes', async ({
  page,
  openReminders,
}) => {
  await openReminders();
  const editor = await openNewReminder(page, 'Walk');
  await chooseOption(editor, 'Repeat', 'Daily');
  await saveEditor(editor);
  await getButton(page, 'Pause Walk').click();
  await expectReminderRow(page, 'Walk, Paused, Every day');

  await advanceClockTo(page, '2026-10-22T12:00-04:00');
  await getButton(page, 'Resume Walk').click();
  await expectReminderRow(page, 'Walk, Tomorrow, 11:00 AM, Every day');
  await expect(getNotification(page, 'Walk')).toBeHidden();

  await advanceClockTo(page, '2026-10-23T11:00-04:00');
  await expect(getNotification(page, 'Walk')).toBeVisible();
  await getCheckbox(page, 'Walk').click();
  await expect(getNotification(page, 'Walk')).toBeHidden();
});
