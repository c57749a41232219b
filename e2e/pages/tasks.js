import { expect, getButton, getCheckbox, getDialog, getTextbox } from './app.js';

export async function quickAddTask(page, title) {
  await getTextbox(page, 'Add a task').fill(title);
  await page.keyboard.press('Enter');
  await expect(page.getByText(`Added “${title}”`)).toBeVisible();
  await expect(getCheckbox(page, title)).toBeVisible();
}

export async function openTaskEditor(page, title) {
  await page.getByRole('button', { name: `Open ${title}` }).click();
  return getDialog(page, 'Edit task');
}

export async function saveEditor(editor) {
  await getButton(editor, 'Save').click();
  await expect(editor).toBeHidden();
}

export const expectRemainingCount = (page, count) =>
  expect(page.getByRole('main').getByText(`${count} remaining`, { exact: true })).toBeVisible();
