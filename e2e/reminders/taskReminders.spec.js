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
  openTab,
  setFakeStates,
} from '../pages/app.js';
import { chooseOption } from '../pages/calendar.js';
import { test } from '../pages/reminders.js';
import { expectTaskRow, openTaskEditor, saveEditor } from '../pages/tasks.js';

const createTask = (fields) => ({
  collection: 'tasks',
  id: 'vet',
  fields: { title: 'Vet', ...fields },
});

test('a task with a due time reminds by default, and Done completes it', async ({
  page,
  openReminders,
}) => {
  await openReminders();
  await openTab(page, 'Tasks');
  await getTextbox(page, 'Add a task').fill('Call Sam today 3pm');
  await page.keyboard.press('Enter');
  await expectTaskRow(page, 'Call Sam, Today, 3:00 PM, Reminder set');

  await advanceClockTo(page, '2026-10-20T15:00-04:00');
  await expectTaskRow(page, 'Call Sam, Today, 3:00 PM');
  await getButton(getNotification(page, 'Call Sam'), 'Done').click();
  await expect(getCheckbox(page, 'Call Sam')).toBeChecked();
});

test('the reminder’s choices follow the due date and time', async ({ page, openReminders }) => {
  await openReminders([createTask()]);
  await openTab(page, 'Tasks');
  const editor = await openTaskEditor(page, 'Vet');
  const passedHint = editor.getByText('This reminder’s time has passed.');
  await expect(editor.getByText('Needs a due date')).toBeVisible();
  await getRadio(editor, 'Today').click();
  await chooseOption(editor, 'Reminder', 'At a time on the day');
  await expect(passedHint).toBeVisible();
  await getTextbox(editor, 'Remind me at').fill('soon');
  await getButton(editor, 'Save').click();
  await expect(editor.getByText('Enter a time such as 9:30 am or 14:00.')).toBeVisible();
  await expectAccessible(page);
  await getTextbox(editor, 'Remind me at').fill('11am');
  await saveEditor(editor);
  await advanceClockTo(page, '2026-10-20T11:00-04:00');
  await getButton(getNotification(page, 'Vet'), 'Dismiss').click();

  await openTaskEditor(page, 'Vet');
  await getTextbox(editor, 'Time').fill('4pm');
  await chooseOption(editor, 'Reminder', '1 day before');
  await expect(passedHint).toBeVisible();
  await chooseOption(editor, 'Reminder', '30 min before');
  await expect(passedHint).toBeHidden();
  await saveEditor(editor);
  await advanceClockTo(page, '2026-10-20T15:30-04:00');
  await getNotification(page, 'Vet').getByText('Due 4:00 PM').click();
  await expect(getButton(editor, 'Reminder: 30 min before')).toBeVisible();
});

test('the editor says what keeps a reminder from ringing, unless there is none', async ({
  page,
  openReminders,
}) => {
  await openReminders([
    createTask({ dueAt: '2026-10-21T14:00:00Z' }),
    { collection: 'phones', id: 'phone', fields: {} },
  ]);
  await setFakeStates(page, { notificationPermission: 'denied' });
  await page.goto('/tasks/task/vet');
  const editor = getDialog(page, 'Edit task');
  const messages = editor.getByText(/^(Notifications are blocked|Not on your phone yet)/);
  await expect(messages).toHaveCount(2);
  await getButton(editor, 'Reminder: At the due time').click();
  await getRadio(editor.getByRole('radiogroup', { name: 'Reminder' }), 'None').click();
  await expect(messages).toHaveCount(0);
  await saveEditor(editor);
  await expectTaskRow(page, 'Vet, Tomorrow, 10:00 AM');
});
