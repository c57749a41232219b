import {
  expect,
  expectAccessible,
  expectLabels,
  expectScreen,
  getButton,
  getCheckbox,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
  openTab,
  SAMPLE_WEEK,
  test,
} from '../pages/app.js';
import {
  expectRemainingCount,
  openTaskEditor,
  saveEditor,
  waitForStoredText,
} from '../pages/tasks.js';

const TITLE = 'Return the library books';

test.beforeEach(async ({ page, seedAccount, signIn }) => {
  await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  await openTab(page, 'Tasks');
});

test('tasks are in five sections, and the sort order survives a reload', async ({ page }) => {
  await page.setViewportSize({ ...page.viewportSize(), height: 1800 });
  await expectLabels(page.getByRole('heading', { level: 2 }), [
    'Overdue, 2',
    'Today, 3',
    'Upcoming, 3',
    'No date, 2',
    'Done, 2',
  ]);
  const upcomingTasks = getCheckbox(page, /^(Print|Buy|Renew)/);
  const [print, buy, renew] = [
    'Print the budget figures',
    'Buy an anniversary present',
    'Renew the home insurance',
  ];
  await expectLabels(upcomingTasks, [print, buy, renew]);

  await getRadio(page, 'Priority').click();
  await expectLabels(upcomingTasks, [buy, print, renew]);
  await page.reload();
  await expectLabels(upcomingTasks, [buy, print, renew]);
});

test('the editor names invalid fields, keeps the text and then saves', async ({ page }) => {
  const editor = await openTaskEditor(page, TITLE);
  const longestTitle = `<b>مرحبا</b> ${'🌾'.repeat(187)}`;
  await getTextbox(editor, 'Title').fill(`${longestTitle}!`);
  await getTextbox(editor, 'Time').fill('25:00');
  await getButton(editor, 'Save').click();
  await expect(editor.getByRole('alert')).toHaveText([
    'Not saved yet. Check the marked fields.',
    'Title can have up to 200 characters.',
    /^Enter a time/,
  ]);
  await expectAccessible(page);

  await getTextbox(editor, 'Title').fill(longestTitle);
  await getRadio(editor, 'Today').click();
  await getTextbox(editor, 'Time').fill('14:30');
  await getRadio(editor, 'High').click();
  await getTextbox(editor, 'Notes').fill('Two are in the car.');
  await saveEditor(editor);
  await expect(
    getButton(page, /^Open <b>.*🌾, Today, 2:30\sPM, Reminder set, High, Notes$/),
  ).toBeVisible();
});

test('unsaved text survives a reload, and Escape asks before discarding it', async ({ page }) => {
  const editor = await openTaskEditor(page, TITLE);
  await getTextbox(editor, 'Notes').fill('Ask about the fine');
  await expect(page).toHaveURL('/tasks/task/sample-task-1');
  await waitForStoredText(page, 'Ask about the fine');
  await page.reload();
  await expect(getTextbox(editor, 'Notes')).toHaveValue('Ask about the fine');

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Keep editing')).toBeHidden();
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await getButton(editor, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL('/tasks');
  await openTaskEditor(page, TITLE);
  await expect(getTextbox(editor, 'Notes')).toHaveValue('');
});

test('Escape closes an editor in its first frame', async ({ page }) => {
  await openTaskEditor(page, TITLE);
  await page.addInitScript(() => {
    // The callback runs before React's passive effects; a real key press does only sometimes.
    new MutationObserver((mutations, observer) => {
      if (!document.querySelector('[role=dialog] textarea')) return;
      observer.disconnect();
      document.body.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape', bubbles: true }));
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.reload();
  await expect(page).toHaveURL('/tasks');
});

test('Back closes the editor and then returns to the previous screen', async ({ page }) => {
  const editor = await openTaskEditor(page, TITLE);
  await expect(page).toHaveURL('/tasks/task/sample-task-1');
  await page.goBack();
  await expect(editor).toBeHidden();
  await expectScreen(page, 'Tasks');
  await page.goBack();
  await expectScreen(page, 'Today');
});

test('a deletion can be undone, and a link to a deleted task says so', async ({ page }) => {
  await getButton(await openTaskEditor(page, TITLE), 'Delete task').click();
  await getButton(page, 'Undo').click();
  await getButton(await openTaskEditor(page, TITLE), 'Delete task').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expectRemainingCount(page, 9);

  await page.goto('/tasks/task/sample-task-1');
  await expect(getHeading(page, 'This task was deleted')).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(getTextbox(page, 'Title')).toHaveValue(TITLE);
  await page.goto('/tasks/task/unknown');
  await expect(getHeading(page, 'Nothing found at this link')).toBeVisible();
});

test('the keyboard adds one task for two presses of Enter and completes it', async ({ page }) => {
  await getButton(page, 'New task').press('Enter');
  const editor = getDialog(page, 'New task');
  await expect(getTextbox(editor, 'Title')).toBeFocused();
  await page.keyboard.type('Call the bank');
  await getTextbox(editor, 'Title').evaluate((input) => {
    const pressEnter = () =>
      input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    pressEnter();
    pressEnter();
  });
  await expect(editor).toBeHidden();
  await expectRemainingCount(page, 11);

  await getCheckbox(page, TITLE).press('Space');
  await expectRemainingCount(page, 10);
  await getButton(page, 'Undo').press('Enter');
  await expectRemainingCount(page, 11);
});

test('a double click ticks one task, not also the row that moves up', async ({ page }) => {
  await getCheckbox(page, 'Send the expense claim').dblclick();
  await expect(page.getByText('Completed “Send the expense claim”')).toBeVisible();
  await expectRemainingCount(page, 9);
});
