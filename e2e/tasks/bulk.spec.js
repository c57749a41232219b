import {
  expect,
  expectAccessible,
  expectScreen,
  getButton,
  getCheckbox,
  getRadio,
  getRegion,
  openTab,
  SAMPLE_WEEK,
} from '../pages/app.js';
import {
  expectRemainingCount,
  expectSections,
  expectTaskRow,
  expectTaskTitles,
  SAMPLE_LISTS,
  test,
  undoChange,
} from '../pages/tasks.js';

const [PARCEL, PHOTOS] = ['Collect the parcel', 'Sort the holiday photos'];
const INITIAL_SECTIONS = ['Overdue, 2', 'Today, 3', 'Upcoming, 3', 'No date, 2', 'Done, 2'];

async function applyToTasks(page, titles, actionLabel) {
  await getButton(page, 'Select tasks').click();
  for (const title of titles) await getCheckbox(page, new RegExp(`^Select ${title}`)).click();
  await expectScreen(page, `${titles.length} selected`);
  await getButton(page, actionLabel).click();
}

test.beforeEach(({ openTasks }) =>
  openTasks([...SAMPLE_WEEK, ...SAMPLE_LISTS.filter(({ collection }) => collection !== 'tasks')]),
);

test('selected tasks are completed, deleted and moved, each with Undo', async ({ page }) => {
  await applyToTasks(page, [PARCEL, PHOTOS], 'Complete');
  await expectSections(page, ['Overdue, 2', 'Today, 2', 'Upcoming, 3', 'No date, 1', 'Done, 4']);
  await undoChange(page, 'Completed 2 tasks');
  await expectSections(page, INITIAL_SECTIONS);

  await applyToTasks(page, [PARCEL, PHOTOS], 'Delete');
  await expectSections(page, ['Overdue, 2', 'Today, 2', 'Upcoming, 3', 'No date, 1', 'Done, 2']);
  await undoChange(page, 'Deleted 2 tasks');
  await expectSections(page, INITIAL_SECTIONS);

  await applyToTasks(page, [PARCEL, PHOTOS], 'Move');
  await getButton(page, 'Household').click();
  await getRadio(page, 'Household').click();
  await expectTaskTitles(page, [PARCEL, PHOTOS]);
  await undoChange(page, 'Moved 2 tasks to Household');
  await expectTaskTitles(page, []);
});

test('rescheduling offers presets and any date, and keeps times', async ({ page }) => {
  await applyToTasks(page, [PARCEL, PHOTOS], 'Reschedule');
  await expectAccessible(page);
  await getButton(page, /^Next week/).click();
  await expectTaskRow(page, `${PARCEL}, Mon, Oct 26, 5:30 PM, Reminder set, Low`);
  await undoChange(page, 'Moved 2 tasks to Mon, Oct 26');
  await expectSections(page, INITIAL_SECTIONS);

  await applyToTasks(page, [PHOTOS], 'Reschedule');
  await getButton(page, 'Date: Another date').click();
  await page.getByLabel(/October 29/).click();
  await expectTaskRow(page, `${PHOTOS}, Thu, Oct 29`);
});

test('a long press starts a selection, which takes a section or everything', async ({ page }) => {
  await getButton(page, `Open ${PHOTOS}`).hover();
  await page.mouse.down();
  await expectScreen(page, '1 selected');
  await page.mouse.up();
  await getButton(page, 'Select all in Today').click();
  await expectScreen(page, '4 selected');
  await expectAccessible(page);
  await getButton(page, 'Select all').click();
  await expectScreen(page, '12 selected');
  await page.keyboard.press('Escape');
  await expectScreen(page, 'Tasks');

  await applyToTasks(page, ['Pay the electricity bill'], 'Reopen');
  await expectRemainingCount(page, 11);
});

test('all overdue tasks move to today, from the list and from Today', async ({ page }) => {
  await getButton(page, 'Move all overdue to today').click();
  await expectSections(page, ['Today, 5', 'Upcoming, 3', 'No date, 2', 'Done, 2']);
  await undoChange(page, 'Moved 2 tasks to Today');

  await openTab(page, 'Today');
  await getButton(page, 'Move all overdue to today').click();
  await expect(getRegion(page, 'Due today').getByRole('checkbox')).toHaveCount(5);
});
