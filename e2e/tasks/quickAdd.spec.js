import {
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getTextbox,
  openTab,
} from '../pages/app.js';
import {
  expectRemainingCount,
  expectTaskRow,
  expectTaskTitles,
  test,
  undoChange,
} from '../pages/tasks.js';

const getField = (page) => getTextbox(page, 'Add a task');
const getChips = (page) => page.getByRole('button', { name: /, keep as text$/ });

async function pasteText(page, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
  await getField(page).press('ControlOrMeta+V');
}

test.beforeEach(({ openTasks }) => openTasks());

test('recognised parts show as chips and become fields', async ({ page }) => {
  await getField(page).pressSequentially('Pay rent every month on the 1st !high #home');
  await expect(getChips(page)).toContainText(['Every month on the 1st', 'High', '#home']);
  await expectAccessible(page);
  await getButton(page, 'Add task').click();
  await expectTaskRow(page, 'Pay rent, Sun, Nov 1, Every month on the 1st, High, #home');

  await page.keyboard.type('Call Sam Friday 3pm p2\nSend report in 3 days\n');
  await page.keyboard.type('Check 3rd floor printer\n');
  await expectTaskRow(page, 'Call Sam, Fri, Oct 23, 3:00 PM, Reminder set, Medium');
  await expectTaskRow(page, 'Send report, Fri, Oct 23');
  await expectTaskRow(page, 'Check 3rd floor printer');
});

test('a tap turns a chip back into title text, and Today then supplies the date', async ({
  page,
}) => {
  await openTab(page, 'Today');
  await getField(page).fill('Print the agenda for tomorrow #work');
  await getButton(page, 'Tomorrow, keep as text').click();
  await expect(getChips(page)).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expectTaskRow(page, 'Print the agenda for tomorrow, Today, #work');
});

test('an empty or too long title gets an inline message and keeps the text', async ({ page }) => {
  const longTitle = 'x'.repeat(201);
  for (const [text, message] of [
    ['', 'Enter a title.'],
    [longTitle, 'Title can have up to 200 characters.'],
    ['!high #home', 'Enter a title.'],
    [`Buy milk\n${longTitle}`, 'Task 2: Title can have up to 200 characters.'],
    ['Buy milk\n'.repeat(201), 'You can add up to 200 tasks at once.'],
  ]) {
    await getField(page).fill(text);
    await getField(page).press('Enter');
    await expect(page.getByRole('main').getByRole('alert')).toHaveText(message);
    await expect(getField(page)).toHaveValue(text);
  }
  await getField(page).fill(`${longTitle.slice(1)} tomorrow`);
  await getField(page).press('Enter');
  await expectRemainingCount(page, 1);

  await getButton(page, 'New task').click();
  const editor = getDialog(page, 'New task');
  await getTextbox(editor, 'Notes').fill('Semi-skimmed');
  await getButton(editor, 'Save').click();
  await expect(editor.getByRole('alert').last()).toHaveText('Enter a title.');
  await expect(getTextbox(editor, 'Notes')).toHaveValue('Semi-skimmed');
});

test('pasted lines become several tasks in their order, or one', async ({ page }) => {
  await pasteText(page, '- Eggs\r\n- Flour\r\n\r\n- Butter\r\n- Bake the cake tomorrow\r\n');
  await getButton(page, 'Add 4 tasks').click();
  await expectTaskTitles(page, ['Bake the cake', 'Eggs', 'Flour', 'Butter']);
  await undoChange(page, 'Added 4 tasks');
  await expectRemainingCount(page, 0);

  await pasteText(page, 'Ask about\nthe invoice');
  await getButton(page, 'Join into one').click();
  await page.keyboard.press('Enter');
  await expectTaskTitles(page, ['Ask about the invoice']);
});
