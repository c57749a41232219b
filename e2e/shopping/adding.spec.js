import {
  expect,
  expectAccessible,
  expectLabels,
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  openTab,
} from '../pages/app.js';
import {
  addItem,
  CHECKED_TEXTS,
  expectItemTexts,
  getItemInput,
  OPEN_TEXTS,
  SAMPLE_SHOPPING,
  test,
} from '../pages/shopping.js';
import { undoChange, waitForStoredText } from '../pages/tasks.js';

test('a new user types a whole list without a pause', async ({ page, openShopping }) => {
  await openShopping();
  await expect(getHeading(page, 'This list is empty')).toBeVisible();
  await expectAccessible(page);
  await getItemInput(page).click();
  await page.keyboard.type('2 kg potatoes\n3x eggs\n\n7up\n2% milk\nEGGS\nbutter 250g\n');

  await expectItemTexts(page, ['potatoes', 'eggs', '7up', '2% milk', 'butter']);
  for (const description of ['potatoes, 2 kg', 'eggs, 3', '7up', 'butter, 250g']) {
    await expect(getButton(page, `Open ${description}`)).toBeVisible();
  }
  await expect(getItemInput(page)).toBeFocused();
  await expect(getRadio(page, 'Groceries')).toBeChecked();
  await openTab(page, 'Today');
  await expect(page.getByText('5 to buy', { exact: true })).toBeVisible();
});

test('an item that is there is unchecked and takes the new quantity', async ({
  page,
  openShopping,
}) => {
  await openShopping(SAMPLE_SHOPPING);
  await addItem(page, '5 LEMONS');
  await expect(getButton(page, 'Open Lemons, 5')).toBeVisible();
  await expect(getCheckbox(page, 'Lemons')).not.toBeChecked();
  await undoChange(page, '“Lemons” was already on the list and is unchecked. Quantity: 5');
  await expect(getCheckbox(page, 'Lemons')).toBeChecked();
  await addItem(page, 'basil');
  await expect(page.getByText('“Basil” is already on the list')).toBeVisible();
  await expectItemTexts(page, [...OPEN_TEXTS, ...CHECKED_TEXTS]);
});

test('earlier items are suggested, added and forgotten', async ({ page, openShopping }) => {
  await openShopping(SAMPLE_SHOPPING);
  const suggestions = page.getByRole('button', { name: /^Add M/ });
  await getItemInput(page).fill('2 l mi');
  await expectLabels(suggestions, ['Add Milk', 'Add Minced beef', 'Add Mint']);
  await expectAccessible(page);
  await getButton(page, 'Stop suggesting Minced beef').click();
  await expectLabels(suggestions, ['Add Milk', 'Add Mint']);
  await getButton(page, 'Add Milk').click();
  await expect(getButton(page, 'Open Milk, 2 l')).toBeVisible();
  await expect(getItemInput(page)).toBeFocused();
  await expect(getItemInput(page)).toHaveValue('');
});

test('a number that belongs to a name is kept, and then known', async ({ page, openShopping }) => {
  await openShopping();
  await getItemInput(page).fill('4 Roses');
  await getButton(page, '4, keep in the name').click();
  await page.keyboard.press('Enter');
  await expectItemTexts(page, ['4 Roses']);
  await addItem(page, '4 roses');
  await expect(page.getByText('“4 Roses” is already on the list')).toBeVisible();
});

test('pasted lines become items, and Undo removes them', async ({
  page,
  context,
  openShopping,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShopping();
  await addItem(page, 'Milk');
  const pastedText = 'Pancakes:\r\n- 2 eggs\r\n\r\n• milk\r\n3. Flour (200 g)\r\n[ ] Jam';
  await page.evaluate((text) => navigator.clipboard.writeText(text), pastedText);
  await page.keyboard.press('ControlOrMeta+v');
  await getButton(page, 'Add 4 items').click();
  await expectItemTexts(page, ['Milk', 'eggs', 'Flour', 'Jam']);
  await undoChange(page, 'Added 3 items. 1 was already on the list');
  await expectItemTexts(page, ['Milk']);
});

test('a pasted megabyte is refused before it is laid out', async ({
  page,
  context,
  openShopping,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShopping();
  await page.evaluate(() => navigator.clipboard.writeText('2 kg potatoes\n'.repeat(75_000)));
  await getItemInput(page).press('ControlOrMeta+v');
  await expect(page.getByRole('alert')).toHaveText(/^This text is too long/);
  expect(await getItemInput(page).inputValue()).toHaveLength(20_001);
});

test('refused text stays in the field, also after a reload', async ({ page, openShopping }) => {
  await openShopping();
  const manyLines = Array.from({ length: 201 }, (_, index) => `Item ${index}`).join('\n');
  const longName = 'z'.repeat(201);
  for (const [text, message] of [
    ['-', 'Enter the name of an item.'],
    [manyLines, 'Add up to 200 items at a time.'],
    [longName, 'Name can have up to 200 characters.'],
  ]) {
    await getItemInput(page).fill(text);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(getItemInput(page)).toHaveValue(text);
  }
  await waitForStoredText(page, longName);
  await expect(page).toHaveURL('/shopping');
  await page.reload();
  await expect(getItemInput(page)).toHaveValue(longName);
});
