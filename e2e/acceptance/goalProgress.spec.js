import {
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getHeading,
  getTextbox,
} from '../pages/app.js';
import { expectPercent, getGoalCard, logProgress, test } from '../pages/goals.js';
import { saveEditor } from '../pages/tasks.js';

test('Goal progress', async ({ page, openGoals }) => {
  await openGoals([]);
  await getButton(page, 'New goal').click();
  const editor = getDialog(page, 'New goal');
  await getTextbox(editor, 'Title').fill('Run');
  await getTextbox(editor, 'Target').fill('10');
  await saveEditor(editor);

  const card = getGoalCard(page, 'Run');
  await logProgress(page, '4', 'Run');
  await expectPercent(card, 40);
  await expect(getHeading(page, 'Active, 1')).toBeVisible();
  await logProgress(page, '7', 'Run');
  await expectPercent(card, 100);
  await expect(card).toContainText('Achieved');
  await expect(getHeading(page, 'Achieved, 1')).toBeVisible();
  await expectAccessible(page);
});
