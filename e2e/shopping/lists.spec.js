import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getDialog,
  getRadio,
  getTextbox,
} from '../pages/app.js';
import {
  addItem,
  expectItemTexts,
  getItemInput,
  SAMPLE_SHOPPING,
  test,
} from '../pages/shopping.js';
import { saveEditor, undoChange, waitForStoredText } from '../pages/tasks.js';

const HARDWARE_URL = '/shopping?list=sample-hardware';
const HARDWARE_TEXTS = ['Picture hooks', 'AA batteries'];
const HARDWARE_TEXT = 'Hardware:\n☐ Picture hooks\n☐ AA batteries — 2 packs';

test.beforeEach(({ openShopping }) => openShopping(SAMPLE_SHOPPING));

async function deleteOpenList(page, name) {
  await getButton(page, 'Edit list').click();
  await getButton(page, 'Delete list').click();
  const dialog = getDialog(page, `Delete “${name}”?`);
  await expect(dialog).toContainText('and its 2 items');
  await getButton(dialog, 'Delete').click();
}

test('a list is created, renamed and remembered', async ({ page }) => {
  await getButton(page, 'New list').click();
  const dialog = getDialog(page, 'New list');
  await getButton(dialog, 'Save').click();
  await expect(dialog).toContainText('Enter a name.');
  await expectAccessible(page);
  await getTextbox(dialog, 'Name').fill('Chemist');
  await page.keyboard.press('Enter');
  await expect(getRadio(page, 'Chemist')).toBeChecked();
  await addItem(page, 'Plasters');

  await getButton(page, 'Edit list').click();
  await getTextbox(page, 'Name').fill('Pharmacy');
  await saveEditor(getDialog(page, 'Edit list'));
  await expectSyncStatus(page, 'Synced');
  await waitForStoredText(page, 'Pharmacy');
  await page.goto('/shopping');
  await expect(getRadio(page, 'Pharmacy')).toBeChecked();
  await expectItemTexts(page, ['Plasters']);

  await page.goto(HARDWARE_URL);
  await expectItemTexts(page, HARDWARE_TEXTS);
});

test('a deleted list returns by Undo or from Trash, and its link says so', async ({ page }) => {
  await getRadio(page, 'Hardware').click();
  await expect(page).toHaveURL(HARDWARE_URL);
  await deleteOpenList(page, 'Hardware');
  await expect(page).toHaveURL('/shopping?list=sample-groceries');
  await undoChange(page, 'Deleted “Hardware”');
  await getRadio(page, 'Hardware').click();
  await deleteOpenList(page, 'Hardware');
  await expect(page.getByText('Deleted “Hardware”')).toBeVisible();

  await page.goto(HARDWARE_URL);
  await expect(page.getByRole('alert')).toHaveText(
    '“Hardware” was deleted. You can restore it from Trash.',
  );
  await chooseMenuItem(page, 'Trash');
  await expect(page.getByText('Shopping list with 2 shopping items')).toBeVisible();
  await getButton(page, 'Restore Hardware').click();
  await expect(page.getByText('Restored “Hardware”')).toBeVisible();
  await page.goto(HARDWARE_URL);
  await expectItemTexts(page, HARDWARE_TEXTS);
});

test('a link to an unknown list says so', async ({ page }) => {
  await page.goto('/shopping?list=unknown');
  await expect(page.getByRole('alert')).toContainText('No list was found at this link.');
  await getButton(page, 'Dismiss').click();
  await expect(page).toHaveURL('/shopping?list=sample-groceries');
});

test('a list goes to the share sheet', async ({ page }) => {
  await page.evaluate(() => {
    navigator.share = async (content) => void (window.sharedContent = content);
  });
  await getRadio(page, 'Hardware').click();
  await getButton(page, 'Share list').click();
  await expect
    .poll(() => page.evaluate(() => window.sharedContent))
    .toEqual({ title: 'Hardware', text: HARDWARE_TEXT });
});

test('without a share sheet a list is copied, and pastes into another', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => (navigator.share = undefined));
  await getRadio(page, 'Hardware').click();
  await getButton(page, 'Share list').click();
  await expect(page.getByText('Copied the list.')).toBeVisible();
  await getRadio(page, 'Groceries').click();
  await getItemInput(page).press('ControlOrMeta+v');
  await expect(getItemInput(page)).toHaveValue(HARDWARE_TEXT);
  await getButton(page, 'Add 2 items').click();
  await expect(getButton(page, 'Open AA batteries, 2 packs')).toBeVisible();
});
