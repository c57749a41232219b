import {
  chooseMenuItem,
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getRegion,
  getTextbox,
  openTab,
} from '../pages/app.js';
import {
  buildGoal,
  buildGoalEntries,
  expectPercent,
  getGoalCard,
  logProgress,
  openGoal,
  SAMPLE_GOALS,
  test,
} from '../pages/goals.js';
import { saveEditor, undoChange } from '../pages/tasks.js';

const RUN = buildGoal('Run');

test('the editor explains each invalid value, then creates and edits a goal', async ({
  page,
  openGoals,
}) => {
  await openGoals([]);
  await expect(getHeading(page, 'No goals yet')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Set a goal').click();
  const editor = getDialog(page, 'New goal');
  await getButton(editor, 'Save').click();
  await expect(editor.getByText('Enter a title.')).toBeVisible();
  await getTextbox(editor, 'Title').fill('Save up');
  for (const [text, message] of [
    ['0', 'The target must be more than 0.'],
    ['lots', 'Enter a number, such as 12 or 2.5.'],
    ['1e400', 'Enter a number from 0.001 to 1,000,000,000,000.'],
    ['0.0001', 'Use at most 3 decimal places.'],
  ]) {
    await getTextbox(editor, 'Target').fill(text);
    await expect(editor.getByText(message)).toBeVisible();
  }
  await getButton(editor, 'Deadline: No date').click();
  await getRadio(editor, 'Monday, October 19, 2026').click();
  await expect(editor.getByText('The deadline is before the start.')).toBeVisible();
  await expectAccessible(page);
  await getRadio(editor, 'End of year').click();
  await getTextbox(editor, 'Unit').fill('$');
  await getTextbox(editor, 'Target').fill('1,460');
  await page.keyboard.press('Enter');
  await expect(getGoalCard(page, 'Save up')).toContainText('$0 of $1,460');

  const goalPage = await openGoal(page, 'Save up');
  await expect(goalPage).toContainText('You need $20 a day to finish by Dec 31, 2026.');
  await getButton(goalPage, 'Edit goal').click();
  await getTextbox(page, 'Target').fill('36.5');
  await saveEditor(getDialog(page, 'Edit goal'));
  await expect(goalPage).toContainText('You need $3.50 a week');
});

test('each card gives its pace, and a page describes its chart', async ({ page, openGoals }) => {
  await openGoals([
    buildGoal('Late', { deadline: '2026-10-17' }),
    buildGoal('Due', { deadline: '2026-10-20' }),
    ...SAMPLE_GOALS,
  ]);
  const title = 'Run 300 km before the half marathon';
  await expect(getGoalCard(page, 'Late')).toContainText('3 days overdue');
  await expect(getGoalCard(page, 'Due')).toContainText('Due today');
  await expect(getGoalCard(page, title)).toContainText('26 km behind · 49 days left');
  await expectAccessible(page);

  const goalPage = await openGoal(page, title);
  await page.reload();
  await expect(goalPage.getByRole('img', { name: /^Progress from/ })).toHaveAccessibleName(
    'Progress from Sep 8, 2026 to Dec 7, 2026: 112.7 of 300 km. 26 km behind · 49 days left.',
  );
  await expect(goalPage).toContainText('You need 3.9 km a day to finish by Dec 7, 2026.');
  await expectAccessible(page);
});

test('Today logs progress, and leaves out an archived goal', async ({ page, openGoals }) => {
  await openGoals([RUN, buildGoal('Walk')]);
  const goalPage = await openGoal(page, 'Walk');
  await getButton(goalPage, 'Archive goal').click();
  await expect(getButton(goalPage, 'Unarchive goal')).toBeVisible();
  await getButton(goalPage, 'Close').click();
  await expect(getHeading(page, 'Archived, 1')).toBeVisible();
  await expect(getGoalCard(page, 'Walk')).toBeHidden();

  await openTab(page, 'Today');
  const summary = getRegion(page, 'Goals');
  await logProgress(page, '2.5', 'Run');
  await expectPercent(summary, 25);
  await expectAccessible(page);
  await undoChange(page, 'Logged 2.5 km');
  await expectPercent(summary, 0);

  await getButton(page, 'Goals, 1 active').click();
  await getButton(page, 'Show').click();
  await getButton(await openGoal(page, 'Walk'), 'Unarchive goal').click();
  await getButton(goalPage, 'Close').click();
  await expect(getHeading(page, 'Active, 2')).toBeVisible();
});

test('Today shows no partial sum while entries load, and keeps its height', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount({ records: [RUN, ...buildGoalEntries(RUN, Array(500).fill(0.01))] });
  await signIn(page);
  await page.addInitScript(() => {
    window.goalCardStates = [];
    new MutationObserver(() => {
      const card = document.querySelector('[role=region][aria-label=Goals]');
      if (card) window.goalCardStates.push([card.textContent, card.offsetHeight]);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await page.reload();
  await expectPercent(getRegion(page, 'Goals'), 50);
  const states = await page.evaluate(() => window.goalCardStates);
  const totals = states.map(([text]) => text.match(/[\d.]+ of 10/)?.[0]);
  expect([...new Set(totals)]).toEqual([undefined, '5 of 10']);
  expect(new Set(states.map(([, height]) => height)).size).toBe(1);
});

test('a deleted goal returns whole from Undo and from Trash', async ({ page, openGoals }) => {
  await openGoals([RUN, ...buildGoalEntries(RUN, [1, 2, 3])]);
  await getButton(await openGoal(page, 'Run'), 'Delete goal').click();
  await expect(getHeading(page, 'No goals yet')).toBeVisible();
  await undoChange(page, 'Deleted “Run”');
  await expectPercent(getGoalCard(page, 'Run'), 60);

  await getButton(await openGoal(page, 'Run'), 'Delete goal').click();
  await chooseMenuItem(page, 'Trash');
  await getButton(page, 'Restore Run').click();
  await openTab(page, 'Today');
  await expectPercent(getRegion(page, 'Goals'), 60);
});
