import { shoppingItemCollection } from '@daysheaf/core';
import { createSampleShopping } from '../../dev/sampleData/index.js';
import {
  expect,
  expectLabels,
  getButton,
  getCheckbox,
  getDialog,
  getTextbox,
  openTool,
  test as appTest,
} from './app.js';

export const SAMPLE_SHOPPING = createSampleShopping();
/** The rows of the first list of `SAMPLE_SHOPPING`. */
export const OPEN_TEXTS = ['Potatoes', 'Eggs', 'Sourdough bread', 'Greek yoghurt', 'Basil'];
export const CHECKED_TEXTS = ['Olive oil', 'Lemons'];

export const test = appTest.extend({
  /** Opens the Shopping screen of a new account, in a window that is tall enough for every row. */
  openShopping: ({ page, seedAccount, signIn }, use) =>
    use(async (records = []) => {
      await page.setViewportSize({ ...page.viewportSize(), height: 1200 });
      await seedAccount({ records });
      await signIn(page);
      await openTool(page, 'Shopping');
    }),
});

/** Returns the records of a list whose id is `generated`, with an unchecked item for each text. */
export const createListRecords = (name, texts) => [
  { collection: 'shoppingLists', id: 'generated', fields: { name } },
  ...texts.map((text, index) => ({
    collection: 'shoppingItems',
    id: `generated-${index}`,
    fields: { ...shoppingItemCollection.defaults, listId: 'generated', text, order: 1_000 * index },
  })),
];

export const getItemInput = (page) => getTextbox(page, 'Add an item');

export const expectItemTexts = (page, texts) =>
  expectLabels(page.getByRole('main').getByRole('checkbox'), texts);

export async function addItem(page, line) {
  await getItemInput(page).fill(line);
  await page.keyboard.press('Enter');
  await expect(getItemInput(page)).toHaveValue('');
}

export const toggleItem = (page, text) => getCheckbox(page, text).click();

export async function openItemEditor(page, description) {
  await getButton(page, `Open ${description}`).click();
  return getDialog(page, 'Edit item');
}
