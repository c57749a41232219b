import { createSampleLists } from '../../dev/sampleData/index.js';
import {
  DEVICE_START_MS,
  expect,
  expectLabels,
  getButton,
  getCheckbox,
  getDialog,
  getTextbox,
  openTab,
  test as appTest,
} from './app.js';

export const SAMPLE_LISTS = createSampleLists({
  nowMs: DEVICE_START_MS,
  timeZone: 'America/New_York',
});

export const test = appTest.extend({
  /** Opens the Tasks screen of a new account, in a window that is tall enough for every row. */
  openTasks: ({ page, seedAccount, signIn }, use) =>
    use(async (records = []) => {
      await page.setViewportSize({ ...page.viewportSize(), height: 1800 });
      await seedAccount({ records });
      await signIn(page);
      await openTab(page, 'Tasks');
    }),
});

/** Asserts that a row has exactly this title and these details, separated by commas. */
export const expectTaskRow = (scope, description) =>
  expect(getButton(scope, `Open ${description}`)).toBeVisible();

export const expectTaskTitles = (page, titles) =>
  expectLabels(page.getByRole('main').getByRole('checkbox'), titles);

export const expectSections = (page, labels) =>
  expectLabels(page.getByRole('main').getByRole('heading', { level: 2 }), labels);

/** Presses Undo in the toast that shows `message`. */
export async function undoChange(page, message) {
  await expect(page.getByText(message, { exact: true })).toBeVisible();
  await getButton(page, 'Undo').click();
}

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

/** Waits until a draft is in IndexedDB, since a reload aborts a write that is under way. */
export const waitForStoredText = (page, text) =>
  expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true })).includes(text),
    )
    .toBe(true);
