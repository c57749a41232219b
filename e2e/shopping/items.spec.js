import {
  chooseMenuItem,
  expect,
  expectAccessible,
  getButton,
  getCheckbox,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
} from '../pages/app.js';
import {
  CHECKED_TEXTS,
  createListRecords,
  expectItemTexts,
  OPEN_TEXTS,
  openItemEditor,
  SAMPLE_SHOPPING,
  test,
  toggleItem,
} from '../pages/shopping.js';
import { saveEditor, undoChange } from '../pages/tasks.js';

test('checked items drop to the bottom, return, and are cleared', async ({
  page,
  openShopping,
}) => {
  await openShopping(SAMPLE_SHOPPING);
  await expectAccessible(page);
  await toggleItem(page, 'Potatoes');
  await expectItemTexts(page, [...OPEN_TEXTS.slice(1), 'Potatoes', ...CHECKED_TEXTS]);
  await expect(page.getByText('Groceries · 4 to buy')).toBeVisible();
  await getCheckbox(page, 'Potatoes').press('Space');
  await expectItemTexts(page, [...OPEN_TEXTS, ...CHECKED_TEXTS]);

  await getButton(page, 'Clear checked').click();
  await expectItemTexts(page, OPEN_TEXTS);
  await undoChange(page, 'Cleared 2 items');
  await expect(getHeading(page, 'Checked, 2')).toBeVisible();
});

test('an item is edited, moved, deleted and restored', async ({ page, openShopping }) => {
  await openShopping(SAMPLE_SHOPPING);
  const editor = await openItemEditor(page, 'Eggs, 12');
  await getTextbox(editor, 'Name').fill(' ');
  await getTextbox(editor, 'Quantity').fill('1'.repeat(51));
  await getButton(editor, 'Save').click();
  await expect(editor).toContainText('Enter a name.');
  await expect(editor).toContainText('Quantity can have up to 50 characters.');
  await expectAccessible(page);

  await getTextbox(editor, 'Name').fill('Screws');
  await getTextbox(editor, 'Quantity').fill('a handful');
  await getButton(editor, 'List: Groceries').click();
  await getRadio(editor, 'Hardware').click();
  await saveEditor(editor);
  await expect(getCheckbox(page, 'Eggs')).toBeHidden();
  await getRadio(page, 'Hardware').click();
  await expectItemTexts(page, ['Picture hooks', 'AA batteries', 'Screws']);

  await getButton(await openItemEditor(page, 'Screws, a handful'), 'Delete item').click();
  await expect(getCheckbox(page, 'Screws')).toBeHidden();
  await undoChange(page, 'Deleted “Screws”');
  await getButton(await openItemEditor(page, 'Screws, a handful'), 'Delete item').click();
  await chooseMenuItem(page, 'Trash');
  await expect(page.getByRole('button', { name: /^Restore / })).toHaveCount(1);
  await expect(getButton(page, 'Restore Screws')).toBeVisible();
});

test('a link to a cleared item says so and adds it again', async ({ page, openShopping }) => {
  await openShopping(SAMPLE_SHOPPING);
  await page.goto(`/shopping/item/${SAMPLE_SHOPPING.find(({ fields }) => fields.cleared).id}`);
  const editor = getDialog(page, 'Edit item');
  await expect(editor).toContainText('This item was cleared from its list.');
  await getButton(editor, 'Add again').click();
  await getButton(editor, 'Cancel').click();
  await expectItemTexts(page, [...OPEN_TEXTS, 'Milk', ...CHECKED_TEXTS]);
});

test('items move by a drag, a key and a menu', async ({ page, openShopping }) => {
  await openShopping(createListRecords('Market', ['A', 'B', 'C', 'D']));
  await getButton(page, 'Reorder A').hover();
  const { x, y, height } = await getButton(page, 'Reorder C').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expectItemTexts(page, ['B', 'C', 'A', 'D']);

  await getButton(page, 'Reorder D').press('ArrowUp');
  await expectItemTexts(page, ['B', 'C', 'D', 'A']);
  await getButton(page, 'Reorder A').click();
  await getButton(getDialog(page, 'Reorder'), 'Move to the top').click();
  await expectItemTexts(page, ['A', 'B', 'C', 'D']);
  await undoChange(page, 'Moved “A” up');
  await expectItemTexts(page, ['B', 'C', 'D', 'A']);
});

test('a list of 2,000 items mounts only the rows in view', async ({ page, openShopping }) => {
  const texts = Array.from({ length: 2_000 }, (_, index) => `Item ${index}`);
  await openShopping(createListRecords('Wholesale', texts));
  await toggleItem(page, 'Item 0');
  await expect(page.getByText('Wholesale · 1,999 to buy')).toBeVisible();
  await expect(getCheckbox(page, 'Item 0')).toBeHidden();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});
