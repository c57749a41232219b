import {
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getRadio,
  getTextbox,
  openTab,
} from '../pages/app.js';
import { chooseOption } from '../pages/calendar.js';
import {
  expectSections,
  expectTaskRow,
  openTaskEditor,
  SAMPLE_LISTS,
  saveEditor,
  test,
  undoChange,
} from '../pages/tasks.js';

const TIMESHEET = 'Submit the timesheet';
const RENT = 'Pay the rent';

const getTick = (page, name, checked) => page.getByRole('checkbox', { name, exact: true, checked });
const expectRent = (page, schedule) =>
  expectTaskRow(page, `${RENT}, ${schedule}, High, Household, #money`);

test('completing opens the next occurrence; Undo and unticking reverse both', async ({
  page,
  openTasks,
}) => {
  await openTasks(SAMPLE_LISTS);
  const openRow = `${TIMESHEET}, Today, 4:00 PM, Reminder set, Every week on Tuesday, Office`;
  await getCheckbox(page, TIMESHEET).click();
  await undoChange(page, `Completed “${TIMESHEET}”. Next: Tue, Oct 27, 4:00 PM`);
  await expectTaskRow(page, openRow);

  await getCheckbox(page, TIMESHEET).click();
  await expectSections(page, ['Upcoming, 3', 'No date, 1', 'Done, 1']);
  await expectTaskRow(
    page,
    `${TIMESHEET}, Tue, Oct 27, 4:00 PM, Reminder set, Every week on Tuesday, Office`,
  );
  await getTick(page, TIMESHEET, true).click();
  await expectSections(page, ['Today, 1', 'Upcoming, 2', 'No date, 1']);
  await expectTaskRow(page, openRow);
});

test('skipping or postponing one occurrence keeps the day of the month', async ({
  page,
  openTasks,
}) => {
  await openTasks(SAMPLE_LISTS);
  await getButton(await openTaskEditor(page, RENT), 'Skip to Mon, Nov 30').click();
  await expectRent(page, 'Mon, Nov 30, Every month on the 31st');
  await getButton(await openTaskEditor(page, RENT), 'Skip to Thu, Dec 31').click();
  await expectRent(page, 'Thu, Dec 31, Every month on the 31st');
  await expectSections(page, ['Today, 1', 'Upcoming, 2', 'No date, 1']);

  const editor = await openTaskEditor(page, RENT);
  await getRadio(editor, 'Tomorrow').click();
  await expect(getRadio(editor, 'Only this time')).toBeChecked();
  await saveEditor(editor);
  await expectRent(page, 'Tomorrow, Every month on the 31st');

  await openTaskEditor(page, RENT);
  await getRadio(editor, 'In a week').click();
  await getRadio(editor, 'All repeats').click();
  await saveEditor(editor);
  await expectRent(page, 'Tue, Oct 27, Every month on the 27th');
});

test('the editor sets each kind of repeat and its end', async ({ page, openTasks }) => {
  await openTasks();
  await getButton(page, 'New task').click();
  const newEditor = getDialog(page, 'New task');
  await getTextbox(newEditor, 'Title').fill('Stretch');
  await chooseOption(newEditor, 'Repeat', 'Daily');
  await expectAccessible(page);
  await saveEditor(newEditor);
  await expectTaskRow(page, 'Stretch, Today, Every day');

  const changeRepeat = async (expectedText, edit) => {
    const editor = await openTaskEditor(page, 'Stretch');
    await edit(editor);
    await saveEditor(editor);
    await expectTaskRow(page, `Stretch, Today, ${expectedText}`);
  };
  await changeRepeat('Every week on Tuesday and Friday', async (editor) => {
    await chooseOption(editor, 'Repeat', 'Weekly');
    await getCheckbox(editor, 'Friday').click();
  });
  await changeRepeat('Every year on the 20th of October', (editor) =>
    chooseOption(editor, 'Repeat', 'Yearly'),
  );
  await changeRepeat('Every 3 months on the third Tuesday', async (editor) => {
    await chooseOption(editor, 'Repeat', 'Monthly');
    await getTextbox(editor, 'Months between repeats').fill('3');
    await chooseOption(editor, 'Repeat on', 'The third Tuesday');
  });
  await changeRepeat('Every 3 days after completion, until 20 January 2027', async (editor) => {
    await chooseOption(editor, 'Repeat', 'Daily');
    await chooseOption(editor, 'Counted from', 'The day it’s completed');
    await chooseOption(editor, 'Repeat ends', 'On a date');
  });
  await changeRepeat('Every 3 days after completion, 2 times', async (editor) => {
    await chooseOption(editor, 'Repeat ends', 'After a number of times');
    await getTextbox(editor, 'Number of times').fill('2');
  });

  await getTick(page, 'Stretch', false).click();
  await expectTaskRow(page, 'Stretch, Fri, Oct 23, Every 3 days after completion, once');
  await getTick(page, 'Stretch', false).click();
  await expectSections(page, ['Done, 2']);
});

test('two offline devices that complete one occurrence record it once', async ({
  page,
  openTasks,
  signIn,
  openDevice,
  setBackendReachable,
}) => {
  await openTasks(SAMPLE_LISTS);
  const secondDevice = await signIn(await openDevice({ viewport: page.viewportSize() }));
  await openTab(secondDevice, 'Tasks');
  const devices = [page, secondDevice];
  for (const device of devices) await setBackendReachable(device, false);
  for (const device of devices) {
    await getTick(device, TIMESHEET, false).click();
    await expect(getButton(device, /^Sync status: Offline/)).toBeVisible();
  }
  for (const device of devices) {
    await setBackendReachable(device, true);
    await expectSyncStatus(device, 'Synced');
    await expectSections(device, ['Upcoming, 3', 'No date, 1', 'Done, 1']);
  }
});
