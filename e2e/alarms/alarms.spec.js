import {
  answerRing,
  createAlarm,
  expectSounds,
  getAlarmCard,
  getDeviceTime,
  getRingingView,
  openAlarmEditor,
  test,
} from '../pages/alarms.js';
import {
  advanceClockTo,
  chooseMenuItem,
  expect,
  expectAccessible,
  expectLabels,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getRadio,
  getRegion,
  getSwitch,
  getTextbox,
  openTab,
  setFakeStates,
} from '../pages/app.js';
import { saveEditor, undoChange } from '../pages/tasks.js';

const WAKE_UP = createAlarm('wake', { label: 'Wake up' });

test('an alarm is created at the wake time, edited, toggled and shown on Today', async ({
  page,
  openAlarms,
}) => {
  await openAlarms([], { profile: { wakeTime: '06:30' } });
  await expect(page.getByText('No alarms yet')).toBeVisible();
  await expect(page.getByText(/only while this tab stays open/)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Set an alarm').click();
  const editor = getDialog(page, 'New alarm');
  await expect(getTextbox(editor, 'Time')).toHaveValue('6:30 AM');
  await expect(editor.getByText(/notifications allowed and your ringer on/)).toBeVisible();
  await expectAccessible(page);
  await page.clock.pauseAt(getDeviceTime('23:10:30'));
  await expect(editor.getByText('Rings in 7 h 20 min')).toBeVisible();
  await page.clock.resume();
  await getCheckbox(editor, 'Friday').click();
  await getCheckbox(editor, 'Monday').click();
  await getButton(editor, '+5 min').click();
  await expect(editor.getByText('Rings in 2 days 8 h')).toBeVisible();
  await getTextbox(editor, 'Label').fill('Swim');
  await saveEditor(editor);
  await expect(page.getByRole('alert')).toHaveText('Rings in 2 days 8 h');
  await expect(getAlarmCard(page, '6:35 AM, Swim')).toContainText('Swim · Mon, Fri');
  await expectAccessible(page);

  await getSwitch(page, '6:35 AM, Swim').click();
  await expect(getAlarmCard(page, '6:35 AM, Swim')).not.toContainText('Rings in');
  await openTab(page, 'Today');
  await expect(getRegion(page, 'Next alarm')).toBeHidden();
  await getButton(page, /^Alarms,/).click();

  const secondEditor = await openAlarmEditor(page, '6:35 AM, Swim');
  await getTextbox(secondEditor, 'Time').fill('715');
  await saveEditor(secondEditor);
  await expect(getSwitch(page, '7:15 AM, Swim')).toBeChecked();
  await openTab(page, 'Today');
  await expect(getRegion(page, 'Next alarm')).toContainText('Fri, Oct 23, 7:15 AM');
  await expect(getButton(page, 'Alarms, Fri, Oct 23, 7:15 AM')).toBeVisible();
});

test('a skipped ring is shown, can be restored, and stays silent', async ({ page, openAlarms }) => {
  await openAlarms([WAKE_UP]);
  const card = getAlarmCard(page, '7:00 AM, Wake up');
  await getButton(card, 'Skip next').click();
  await expect(card).toContainText('Skips Wed, Oct 21');
  await undoChange(page, 'Skipped: Tomorrow, 7:00 AM');
  await getButton(card, 'Skip next').click();
  await getButton(card, 'Don’t skip').click();
  await expect(card).toContainText('Rings in 20 h');

  await getButton(card, 'Skip next').click();
  await expect(card).toContainText('Rings in 1 day 21 h');
  await advanceClockTo(page, getDeviceTime('07:01', 21));
  await expect(card).toContainText('Rings in 23 h');
  await expect(card).not.toContainText('Skips');
  await expect(getRingingView(page)).toBeHidden();
});

test('a moved ring is shown until the time is changed', async ({ page, openAlarms }) => {
  await openAlarms([createAlarm('moved', { exceptions: [{ id: '2026-10-21', time: '05:45' }] })]);
  await expect(getAlarmCard(page, '7:00 AM')).toContainText('Moved to 5:45 AM on Wed, Oct 21');
  await expect(getAlarmCard(page, '7:00 AM')).toContainText('Rings in 19 h');

  const editor = await openAlarmEditor(page, '7:00 AM');
  await getButton(editor, '+1 h').click();
  await saveEditor(editor);
  await expect(getAlarmCard(page, '8:00 AM')).toContainText('Rings in 21 h');
  await expect(getAlarmCard(page, '8:00 AM')).not.toContainText('Moved');
});

test('a deleted alarm returns through Undo and from Trash', async ({ page, openAlarms }) => {
  await openAlarms([createAlarm('plain')]);
  const deleteAlarm = async () =>
    getButton(await openAlarmEditor(page, '7:00 AM'), 'Delete alarm').click();
  await deleteAlarm();
  await undoChange(page, 'Deleted “7:00 AM alarm”');
  await deleteAlarm();
  await expect(page.getByText('No alarms yet')).toBeVisible();

  await chooseMenuItem(page, 'Trash');
  await getButton(page, 'Restore 7:00 AM alarm').click();
  await openTab(page, 'Today');
  await expect(getRegion(page, 'Next alarm')).toContainText('Tomorrow, 7:00 AM');
});

test('a one-off alarm rings once, and switching it on sets the next day', async ({
  page,
  openAlarms,
}) => {
  await openAlarms();
  await getButton(page, 'New alarm').click();
  await getTextbox(page, 'Time').fill('11:00');
  await saveEditor(getDialog(page, 'New alarm'));
  await expect(getAlarmCard(page, '11:00 AM')).toContainText('Once');

  await advanceClockTo(page, getDeviceTime('11:01'));
  await answerRing(page, 'Stop');
  await expect(getSwitch(page, '11:00 AM')).not.toBeChecked();
  await getSwitch(page, '11:00 AM').click();
  await expect(getAlarmCard(page, '11:00 AM')).toContainText('Rings in 23 h');
  await advanceClockTo(page, getDeviceTime('11:00', 21));
  await expect(getRingingView(page)).toBeVisible();
});

test('a one-off alarm from another zone is listed at its local time', async ({
  page,
  openAlarms,
}) => {
  const ringAt = Date.parse('2026-10-21T09:00+01:00');
  await openAlarms([WAKE_UP, createAlarm('london', { time: '09:00', weekdays: [], ringAt })]);
  await expectLabels(page.getByRole('main').getByRole('group'), ['4:00 AM', '7:00 AM, Wake up']);
  await expect(getTextbox(await openAlarmEditor(page, '4:00 AM'), 'Time')).toHaveValue('4:00 AM');
});

test('invalid input gets inline messages and is not saved', async ({ page, openAlarms }) => {
  await openAlarms([WAKE_UP]);
  const editor = await openAlarmEditor(page, '7:00 AM, Wake up');
  const rangeMessage = 'Snooze can be from 1 to 30 minutes.';
  const wholeNumberMessage = `Enter a whole number. ${rangeMessage}`;
  const cases = [
    ['Snooze minutes', '0', rangeMessage, '1'],
    ['Snooze minutes', '31', rangeMessage, '30'],
    ['Snooze minutes', '', wholeNumberMessage, '9'],
    ['Snooze minutes', 'ten', wholeNumberMessage, '9'],
    ['Snooze minutes', '2.5', wholeNumberMessage, '9'],
    ['Maximum snoozes', '11', 'You can allow from 0 to 10 snoozes.', '0'],
    ['Time', '25:00', 'Enter a time such as 9:30 am or 14:00.', '7:00'],
    ['Label', 'x'.repeat(101), /Label .* 100 characters/, 'Run'],
  ];
  for (const [name, invalidText, message, validText] of cases) {
    await getTextbox(editor, name).fill(invalidText);
    await getButton(editor, 'Save').click();
    await expect(editor.getByText(message, { exact: true })).toBeVisible();
    await getTextbox(editor, name).fill(validText);
    await expect(editor.getByRole('alert')).toHaveCount(0);
  }
  await saveEditor(editor);
  await expect(getSwitch(page, '7:00 AM, Run')).toBeChecked();
});

test('a sound’s preview plays, and stops on request and on leaving', async ({
  page,
  openAlarms,
}) => {
  await openAlarms([WAKE_UP]);
  const editor = await openAlarmEditor(page, '7:00 AM, Wake up');
  await getButton(editor, 'Play Bells').click();
  await expectSounds(page, ['once']);
  await expect(getRadio(editor, 'Sunrise')).toBeChecked();
  await getButton(editor, 'Stop Bells').click();
  await expectSounds(page, []);

  await getRadio(editor, 'Marimba').click();
  await expectSounds(page, ['once']);
  await saveEditor(editor);
  await expect
    .poll(() => page.evaluate(() => window.daysheafFakes.soundPlayer.plays.at(-1)))
    .toMatchObject({ soundId: 'marimba', isStopped: true });
  await expect(getRadio(await openAlarmEditor(page, '7:00 AM, Wake up'), 'Marimba')).toBeChecked();
});

test('the test ring uses the unsaved input and keeps it', async ({ page, openAlarms }) => {
  await openAlarms();
  await getButton(page, 'New alarm').click();
  const editor = getDialog(page, 'New alarm');
  await getTextbox(editor, 'Label').fill('Bread');
  await getRadio(editor, 'Beeps').click();
  await getButton(editor, 'Test ring').click();

  await expect(getRingingView(page).getByRole('heading')).toHaveText('Bread');
  await expectSounds(page, ['loop']);
  await answerRing(page, 'Stop');
  await expect(getTextbox(editor, 'Label')).toHaveValue('Bread');
  await expect(getRadio(editor, 'Beeps')).toBeChecked();
});

test('an alarm saves while notifications are denied', async ({ page, openAlarms }) => {
  await openAlarms();
  await setFakeStates(page, { notificationPermission: 'denied' });
  await expect(page).toHaveURL(/\/alarms$/);
  await page.reload();
  await expect(page.getByText(/^Notifications are blocked/)).toBeVisible();
  await getButton(page, 'New alarm').click();
  await saveEditor(getDialog(page, 'New alarm'));
  await expect(getSwitch(page, '7:00 AM')).toBeChecked();
  await expectSyncStatus(page, 'Synced');
});

test('an alarm that was switched off says that the phone lacks the change', async ({
  page,
  seedAccount,
  openAlarms,
}) => {
  await seedAccount({ records: [WAKE_UP] });
  // The account's records have revisions up to 2 and times up to now.
  const alarms = { revision: 2, updatedAt: Date.now() };
  await openAlarms([{ collection: 'phones', id: 'phone', fields: { alarms } }]);
  const card = getAlarmCard(page, '7:00 AM, Wake up');
  await expect(card).toContainText('Rings in');
  await expect(card).not.toContainText('Not on your phone yet');
  await getSwitch(card, '7:00 AM, Wake up').click();
  await expect(card).toContainText('Not on your phone yet');
});
