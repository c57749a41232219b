import { shoppingItemCollection } from '@daysheaf/core';

const CLEARED = { checked: true, cleared: true };
const SAMPLE_LISTS = [
  {
    id: 'sample-groceries',
    name: 'Groceries',
    items: [
      { text: 'Potatoes', qty: '2 kg', useCount: 4 },
      { text: 'Eggs', qty: '12', useCount: 7 },
      { text: 'Sourdough bread', useCount: 6 },
      { text: 'Olive oil', checked: true },
      { text: 'Greek yoghurt', qty: '500 g', useCount: 3 },
      { text: 'Lemons', qty: '3', checked: true },
      { text: 'Basil' },
      { text: 'Milk', useCount: 9, ...CLEARED },
      { text: 'Mint', ...CLEARED },
      { text: 'Minced beef', useCount: 3, ...CLEARED },
      { text: 'Coffee beans', useCount: 5, ...CLEARED },
    ],
  },
  {
    id: 'sample-hardware',
    name: 'Hardware',
    items: [{ text: 'Picture hooks' }, { text: 'AA batteries', qty: '2 packs' }],
  },
];

/**
 * Creates two shopping lists, and cleared items that are suggested.
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleShopping() {
  return SAMPLE_LISTS.flatMap(({ id: listId, name, items }) => [
    { collection: 'shoppingLists', id: listId, fields: { name } },
    ...items.map((fields, index) => ({
      collection: 'shoppingItems',
      id: `${listId}-${index}`,
      fields: { ...shoppingItemCollection.defaults, listId, order: 1_000 * index, ...fields },
    })),
  ]);
}
