import {
  expect,
  getButton,
  getCheckbox,
  getDialog,
  getRadio,
  getTextbox,
  SAMPLE_WEEK,
} from '../pages/app.js';
import { expectRemainingCount, expectTaskRow, test } from '../pages/tasks.js';

const MAX_PRESS_COUNT = 60;

async function tabTo(locator, key = 'Tab') {
  const hasFocus = () => locator.and(locator.page().locator(':focus')).isVisible();
  for (let count = 0; count < MAX_PRESS_COUNT && !(await hasFocus()); count += 1) {
    await locator.page().keyboard.press(key);
  }
  await expect(locator).toBeFocused();
}

test('the keyboard alone adds, edits, completes and reopens a task', async ({
  page,
  seedAccount,
  signIn,
}) => {
  const { keyboard } = page;
  await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  await tabTo(page.getByRole('tab', { name: 'Tasks' }));
  await keyboard.press('Enter');
  await tabTo(getTextbox(page, 'Add a task'));
  await keyboard.type('Call the bank today 11am\n');
  await expectRemainingCount(page, 11);

  await tabTo(getButton(page, /^Open Call the bank/));
  await keyboard.press('Enter');
  const editor = getDialog(page, 'Edit task');
  await expect(editor.and(page.locator(':focus-within'))).toBeVisible();
  await tabTo(getRadio(editor, 'High'));
  await keyboard.press('Space');
  await tabTo(getTextbox(editor, 'Title'), 'Shift+Tab');
  await keyboard.press('ControlOrMeta+A');
  await keyboard.type('Call the branch\n');
  await expectTaskRow(page, 'Call the branch, Today, 11:00 AM, Reminder set, High');
  await expect(getButton(page, /^Open Call the branch/)).toBeFocused();

  await keyboard.press('Shift+Tab');
  await keyboard.press('Space');
  await expectRemainingCount(page, 10);
  await keyboard.press('Tab');
  await expect(getCheckbox(page, 'Collect the parcel')).toBeFocused();

  await tabTo(getCheckbox(page, 'Call the branch'));
  await keyboard.press('Space');
  await expectRemainingCount(page, 11);
});
