import {
  expect,
  expectAccessible,
  expectScreen,
  getButton,
  getCheckbox,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
} from '../pages/app.js';
import { chooseOption } from '../pages/calendar.js';
import { dragPointer } from '../pages/calendarGrid.js';
import {
  expectRemainingCount,
  expectTaskRow,
  expectTaskTitles,
  openTaskEditor,
  quickAddTask,
  SAMPLE_LISTS,
  saveEditor,
  test,
  undoChange,
} from '../pages/tasks.js';

const [TIMESHEET, WORKSHOP, RENT, PLUMBER] = [
  'Submit the timesheet',
  'Prepare the workshop',
  'Pay the rent',
  'Ring the plumber',
];

async function openFilters(page) {
  await getButton(page, 'Lists and filters').click();
  return getDialog(page, 'Lists and filters');
}

test('a list is created, filled, renamed and deleted with its tasks', async ({
  page,
  openTasks,
}) => {
  await openTasks();
  await getButton(await openFilters(page), 'New list').click();
  await getTextbox(page, 'Name').fill('Garden');
  await saveEditor(getDialog(page, 'New list'));
  await quickAddTask(page, 'Buy bulbs');
  const taskEditor = await openTaskEditor(page, 'Buy bulbs');
  await chooseOption(taskEditor, 'List', 'Garden');
  await saveEditor(taskEditor);
  await quickAddTask(page, 'Post the letter');
  await getRadio(page, 'Garden').click();
  await quickAddTask(page, 'Rake the leaves');
  await expectTaskTitles(page, ['Buy bulbs', 'Rake the leaves']);

  await getButton(await openFilters(page), 'Edit Garden').click();
  await getTextbox(page, 'Name').fill('Allotment');
  await saveEditor(getDialog(page, 'Edit list'));
  await expectScreen(page, 'Allotment');
  await getButton(await openFilters(page), 'Edit Allotment').click();
  await getButton(page, 'Delete list').click();
  await expect(page.getByText('This deletes the list and its 2 tasks')).toBeVisible();
  await getButton(page, 'Delete').click();
  await expectTaskTitles(page, ['Post the letter']);
  await undoChange(page, 'Deleted “Allotment”');
  await expectTaskTitles(page, ['Buy bulbs', 'Rake the leaves']);
});

test('the editor sets tags and an estimated duration', async ({ page, openTasks }) => {
  await openTasks(SAMPLE_LISTS);
  const editor = await openTaskEditor(page, PLUMBER);
  await getCheckbox(editor, '#calls').click();
  await getCheckbox(editor, '#money').click();
  await getTextbox(editor, 'Tags').pressSequentially('#kitchen #Money\nwaiting for');
  await getTextbox(editor, 'Estimated duration').fill('25 h');
  await getButton(editor, 'Save').click();
  await expect(editor.getByText('A duration can be from 1 minute to 24 hours.')).toBeVisible();
  await getTextbox(editor, 'Estimated duration').fill('1:15');
  await saveEditor(editor);
  await expectTaskRow(
    page,
    `${PLUMBER}, Medium, 1 h 15 min, Notes, Household, #money, #kitchen, #waiting for`,
  );
});

test('subtasks show progress, and are ticked in the list or the editor', async ({
  page,
  openTasks,
}) => {
  await openTasks(SAMPLE_LISTS);
  const expectProgress = (text) =>
    expectTaskRow(page, `${WORKSHOP}, Thu, Oct 22, High, ${text}, 1 h 30 min, Office`);
  await expectProgress('1 of 3 done');
  const editor = await openTaskEditor(page, WORKSHOP);
  await getCheckbox(editor, 'Write the agenda').click();
  await expect(editor.getByRole('progressbar', { name: '2 of 3 done' })).toBeVisible();
  await getTextbox(editor, 'Add a subtask').pressSequentially('Print name cards\nTest the beamer');
  await expectAccessible(page);

  await getButton(editor, /^Open Order lunch/).click();
  await expect(getTextbox(editor, 'Title')).toHaveValue('Order lunch');
  await getRadio(editor, 'Tomorrow').click();
  await getButton(editor, 'Save').click();
  await expect(getTextbox(editor, 'Add a subtask')).toHaveValue('Test the beamer');
  await saveEditor(editor);
  await expectTaskRow(page, `Order lunch, Tomorrow, Part of ${WORKSHOP}, Office, #calls`);

  await getButton(page, `Show the subtasks of ${WORKSHOP}`).click();
  await getCheckbox(page, 'Test the beamer').click();
  await expectProgress('3 of 5 done');
  await getCheckbox(page, WORKSHOP).click();
  await expectProgress('5 of 5 done');
  await getCheckbox(page, WORKSHOP).click();
  await expectProgress('3 of 5 done');
});

test('filters by list, tag and priority combine and survive a reload', async ({
  page,
  openTasks,
}) => {
  await openTasks(SAMPLE_LISTS);
  const sheet = await openFilters(page);
  await expectAccessible(page);
  await getRadio(sheet, 'High').click();
  await expectTaskTitles(page, [WORKSHOP, RENT]);
  await getButton(page, 'High, remove filter').click();
  await getRadio(await openFilters(page), '#calls').click();
  await expectTaskTitles(page, [PLUMBER, 'Order lunch']);
  await getRadio(page, 'Household').click();
  await quickAddTask(page, 'Ring the bank');

  await page.reload();
  await expectTaskTitles(page, [PLUMBER, 'Ring the bank']);
  await expectRemainingCount(page, 2);
  await getRadio(page, 'Inbox').click();
  await getButton(page, 'Show all tasks').click();
  await expectTaskTitles(page, [TIMESHEET, WORKSHOP, RENT, PLUMBER, 'Ring the bank']);
});

test('search finds titles, notes, tags and subtasks', async ({ page, openTasks }) => {
  await openTasks(SAMPLE_LISTS);
  await getButton(page, 'Search').click();
  for (const [query, titles] of [
    ['AGENDA', ['Write the agenda']],
    ['number cafe', [PLUMBER]],
    ['#money', [RENT]],
    ['.*', []],
  ]) {
    await page.getByRole('searchbox', { name: 'Search tasks' }).fill(query);
    await expectTaskTitles(page, titles);
  }
  await expect(getHeading(page, 'No tasks match')).toBeVisible();
  await page.keyboard.press('Escape');
  await expectTaskTitles(page, [TIMESHEET, WORKSHOP, RENT, PLUMBER]);
});

test('the manual order changes by drag, keys and menu, and survives a reload', async ({
  page,
  openTasks,
}) => {
  await openTasks();
  for (const title of ['Wash', 'Dry', 'Iron', 'Fold']) await quickAddTask(page, title);
  await getRadio(page, 'Manual').click();
  const from = await getButton(page, 'Reorder Wash').boundingBox();
  const to = await getButton(page, 'Reorder Iron').boundingBox();
  const start = { x: from.x + 20, y: from.y + 20 };
  await dragPointer(page, start, { y: to.y - from.y, isImmediate: true });
  await expectTaskTitles(page, ['Dry', 'Iron', 'Wash', 'Fold']);

  await getButton(page, 'Reorder Dry').press('ArrowDown');
  await expectTaskTitles(page, ['Iron', 'Dry', 'Wash', 'Fold']);
  await page.keyboard.press('ArrowDown');
  await expectTaskTitles(page, ['Iron', 'Wash', 'Dry', 'Fold']);
  await getButton(page, 'Reorder Fold').click();
  await getButton(page, 'Move to the top').click();
  await expect(page.getByText('Moved “Fold” up')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expectTaskTitles(page, ['Fold', 'Iron', 'Wash', 'Dry']);
});
