import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectLabels,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getRegion,
} from '../pages/app.js';
import {
  buildGoal,
  buildGoalEntries,
  expectPercent,
  getAmountField,
  getEntryRows,
  logProgress,
  openGoal,
  test,
} from '../pages/goals.js';
import { saveEditor, undoChange } from '../pages/tasks.js';
import { readUserDocuments } from '../support/readStoredData.js';

const RUN = buildGoal('Run');

test('entries are back-dated, corrected, edited and deleted', async ({ page, openGoals }) => {
  await openGoals([RUN, ...buildGoalEntries(RUN, [6])]);
  const goalPage = await openGoal(page, 'Run');
  await getButton(goalPage, 'Log progress').click();
  const dialog = getDialog(page, 'Log progress');
  await getRadio(dialog, '6 km').click();
  await getButton(dialog, 'Date: Today').click();
  await getRadio(dialog, 'Wednesday, October 21, 2026').click();
  await expect(dialog.getByText('Choose today or an earlier date.')).toBeVisible();
  await expectAccessible(page);
  await getButton(dialog, 'Date: Tomorrow').click();
  await getRadio(dialog, 'Monday, October 19, 2026').click();
  await saveEditor(dialog);
  await expect(page.getByText('Logged 6 km. Goal achieved!')).toBeVisible();

  await logProgress(page, '-0.5');
  await expectLabels(getEntryRows(goalPage), [
    'Edit entry: -0.5 km, Today',
    'Edit entry: +6 km, Today',
    'Edit entry: +6 km, Yesterday',
  ]);
  await getEntryRows(goalPage).first().click();
  const editor = getDialog(page, 'Edit entry');
  await expect(getRadio(editor, 'Subtract')).toBeChecked();
  await getAmountField(editor).fill('1.5');
  await saveEditor(editor);
  await expect(goalPage).toContainText('10.5 of 10 km');

  await getButton(goalPage, 'Edit entry: +6 km, Yesterday').click();
  await getButton(editor, 'Delete').click();
  await expectPercent(goalPage, 45);
  await undoChange(page, 'Entry deleted');
  await expectPercent(goalPage, 100);
});

test('an invalid amount is explained and kept, and Save acts once', async ({ page, openGoals }) => {
  await openGoals([RUN]);
  await getButton(page, 'Log progress for Run').click();
  const dialog = getDialog(page, 'Log progress');
  await expect(getAmountField(dialog)).toBeFocused();
  for (const [text, message] of [
    ['0', 'Enter an amount other than 0.'],
    ['NaN', 'Enter a number, such as 12 or 2.5.'],
    ['9999999999999', 'Enter a number from 0.001 to 1,000,000,000,000.'],
  ]) {
    await getAmountField(dialog).fill(text);
    await page.keyboard.press('Enter');
    await expect(dialog.getByText(message)).toBeVisible();
  }
  await getAmountField(dialog).fill('3');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await getButton(dialog, 'Save').dblclick();
  await expect(dialog).toBeHidden();
  await expectPercent(page.getByRole('main'), 30);
});

test('a long list mounts few rows, and stays in place after an edit', async ({
  page,
  openGoals,
}) => {
  const goal = buildGoal('Walk', { target: 1_000_000 });
  await openGoals([
    goal,
    ...buildGoalEntries(
      goal,
      Array.from({ length: 1_000 }, (_, index) => index + 1),
    ),
  ]);
  const goalPage = await openGoal(page, 'Walk');
  await expect(getHeading(goalPage, 'Entries, 1000')).toBeVisible();
  await goalPage.getByRole('progressbar').hover();
  await page.mouse.wheel(0, 20_000);
  await expect(goalPage.getByRole('progressbar')).toBeHidden();
  expect(await getEntryRows(goalPage).count()).toBeLessThan(40);

  await getEntryRows(goalPage).nth(9).click();
  await getAmountField(page).fill('0.25');
  await saveEditor(getDialog(page, 'Edit entry'));
  await expect(goalPage.getByText('+0.25 km')).toBeInViewport();
});

test('saving an entry that another device has deleted restores it', async ({
  page,
  openGoals,
  signIn,
  openDevice,
}) => {
  await openGoals([RUN, ...buildGoalEntries(RUN, [1])]);
  const otherPage = await signIn(await openDevice());
  for (const device of [page, otherPage]) await getEntryRows(await openGoal(device, 'Run')).click();
  const dialog = getDialog(page, 'Edit entry');
  await getAmountField(dialog).fill('9');
  await getButton(otherPage, 'Delete').click();
  await expect(page.getByText('0 of 10 km').last()).toBeAttached();
  await saveEditor(dialog);
  await expectPercent(getDialog(otherPage, 'Goal'), 90);
});

test('entries logged on two offline devices both count, with either decimal mark', async ({
  page,
  seedAccount,
  signIn,
  openDevice,
  setBackendReachable,
}) => {
  const goal = buildGoal('Run', { target: 1 });
  await seedAccount({ records: [goal, ...buildGoalEntries(goal, Array(8).fill(0.1))] });
  const germanPage = await signIn(await openDevice({ locale: 'de-DE' }));
  const devices = [await signIn(page), germanPage];
  for (const [device, text] of [
    [page, '0.1'],
    [germanPage, '0,1'],
  ]) {
    await setBackendReachable(device, false);
    await logProgress(device, text, 'Run');
    await expect(getRegion(device, 'Goals')).toContainText(`${text.replace('1', '9')} of 1 km`);
  }
  for (const device of devices) await setBackendReachable(device, true);
  for (const device of devices) await expectPercent(getRegion(device, 'Goals'), 100);
});

test('emptying Trash removes a goal together with its entries', async ({
  page,
  email,
  seedAccount,
  signIn,
}) => {
  const [deletedEntry, laterEntry] = buildGoalEntries(RUN, [1, 2]);
  await seedAccount({
    records: [{ ...RUN, deletedAt: 1 }, { ...deletedEntry, deletedAt: 2 }, laterEntry],
  });
  await signIn(page);
  await chooseMenuItem(page, 'Trash');
  await expect(page.getByText('1 logged on Oct 20, 2026')).toBeVisible();
  await getButton(page, 'Empty Trash').click();
  await getButton(getDialog(page, 'Empty Trash?'), 'Empty Trash').click();
  await expect(getHeading(page, 'Trash is empty')).toBeVisible();
  await expect
    .poll(async () => (await readUserDocuments(email))[`goalEntries/${laterEntry.id}`])
    .not.toHaveProperty('value');
});
