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
} from '../pages/app.js';
import { test } from '../pages/routines.js';
import { saveEditor, undoChange } from '../pages/tasks.js';

const expectSteps = (editor, titles) =>
  expect
    .poll(() =>
      editor
        .getByRole('textbox', { name: /^Step \d/ })
        .evaluateAll((inputs) => inputs.map(({ value }) => value)),
    )
    .toEqual(titles);

async function openEditor(page, name) {
  await page.getByRole('button', { name: `Open ${name}` }).click();
  return getDialog(page, 'Edit routine');
}

test('an empty account offers templates, and adds only the chosen one', async ({
  page,
  openRoutines,
}) => {
  await openRoutines([]);
  await expect(getHeading(page, 'No routines yet')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Add Wind down, 5 steps · 20 min').dblclick();
  await expect(getButton(getRegion(page, 'Evening'), 'Start Wind down')).toBeVisible();
  await expect(page.getByText('0 of 1 done today')).toBeVisible();
  await expect(page.getByText('No morning routine yet.')).toBeVisible();
  await undoChange(page, 'Added “Wind down”');
  await expect(getHeading(page, 'No routines yet')).toBeVisible();
});

test('a routine is created with the keyboard, and its draft survives a reload', async ({
  page,
  openRoutines,
}) => {
  await openRoutines([]);
  await getButton(page, 'New routine').click();
  const editor = getDialog(page, 'New routine');
  await getRadio(editor, 'Evening').click();
  await getTextbox(editor, 'Name').fill('Bedtime');
  await page.keyboard.press('Enter');
  await expect(getTextbox(editor, 'Add a step')).toBeFocused();
  await page.keyboard.type('Lock up\nBrush teeth\n');
  await getButton(editor, 'Timer for Brush teeth: none').click();
  await expect(getTextbox(editor, 'Minutes')).toBeFocused();
  await page.keyboard.type('2');
  await page.keyboard.press('Tab');
  await page.keyboard.type('30');
  await expectAccessible(page);
  await page.keyboard.type('\nRead');
  await expect(getTextbox(editor, 'Add a step')).toHaveValue('Read');
  await expect(getButton(editor, 'Timer for Brush teeth: 2 min 30 s')).toBeVisible();

  await expect(page).toHaveURL('/routines/routine/new');
  await page.reload();
  await expectSteps(editor, ['Lock up', 'Brush teeth']);
  await getTextbox(editor, 'Add a step').fill('Read');
  await saveEditor(editor);
  await expect(
    getButton(getRegion(page, 'Evening'), 'Open Bedtime, 3 steps · 2 min 30 s'),
  ).toBeVisible();
});

test('each invalid input gets a message that names its limit', async ({ page, openRoutines }) => {
  await openRoutines([]);
  await getButton(page, 'Create your own').click();
  const editor = getDialog(page, 'New routine');
  async function expectMessage(label, text, message) {
    await getTextbox(editor, label).fill(text);
    await getButton(editor, 'Save').click();
    await expect(editor.getByText(message)).toBeVisible();
    await expect(editor.getByText('Not saved yet.')).toBeVisible();
  }

  await expectMessage('Name', ' ', 'Enter a name.');
  await expectMessage('Name', 'n'.repeat(101), 'Name can have up to 100 characters.');
  await expectMessage('Name', 'Early', 'Add at least one step.');
  await expectMessage('Add a step', 's\n'.repeat(51), 'A routine can have up to 50 steps.');
  await expectMessage('Add a step', 's'.repeat(201), 'Step can have up to 200 characters.');
  await getTextbox(editor, 'Add a step').fill('Jog');
  await getButton(editor, 'Add step').click();
  await expectMessage('Step 1', '', 'Enter a step.');
  await getTextbox(editor, 'Step 1').fill('Jog');
  await getButton(editor, 'Timer for Jog: none').click();
  await expectMessage('Minutes', '181', 'A timer can be from 1 second to 180 minutes.');
  await expectMessage('Minutes', '1.5', 'A timer can be from 1 second to 180 minutes.');
  await getTextbox(editor, 'Minutes').fill('');
  await expectMessage('Seconds', '60', 'Seconds can be from 0 to 59.');
  await expectAccessible(page);

  await getTextbox(editor, 'Seconds').fill('0');
  await getTextbox(editor, 'Minutes').fill('180');
  await saveEditor(editor);
  await expect(getButton(page, 'Open Early, 1 step · 3 h')).toBeVisible();
});

test('steps move by key, menu and drag, and are removed', async ({ page, openRoutines }) => {
  await openRoutines();
  const editor = await openEditor(page, 'Lights out');
  await getButton(editor, 'Reorder Load the dishwasher').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectSteps(editor, ['Brush teeth', 'Read', 'Load the dishwasher']);

  await getButton(editor, 'Reorder Read').click();
  await getButton(page, 'Move to the top').click();
  await expectSteps(editor, ['Read', 'Brush teeth', 'Load the dishwasher']);

  await getButton(editor, 'Reorder Read').hover();
  const { x, y } = await getButton(editor, 'Reorder Brush teeth').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 22, { steps: 8 });
  await page.mouse.up();
  await expectSteps(editor, ['Brush teeth', 'Read', 'Load the dishwasher']);

  await getButton(editor, 'Remove Brush teeth').dblclick();
  await saveEditor(editor);
  await expectSteps(await openEditor(page, 'Lights out'), ['Read', 'Load the dishwasher']);
});

test('a routine is deleted with its history, and returns by Undo or from Trash', async ({
  page,
  openRoutines,
}) => {
  await openRoutines();
  const history = getButton(page, 'History of Weekday morning, 4-day streak');
  const deleteRoutine = async () =>
    getButton(await openEditor(page, 'Weekday morning'), 'Delete routine').click();
  await deleteRoutine();
  await expect(history).toBeHidden();
  await undoChange(page, 'Deleted “Weekday morning” and its history');
  await expect(history).toBeVisible();

  await deleteRoutine();
  await chooseMenuItem(page, 'Trash');
  await expect(page.getByText('6 runs')).toBeVisible();
  await page.getByRole('button', { name: 'Restore Weekday morning' }).click();
  await page.goBack();
  await expect(history).toBeVisible();
});
