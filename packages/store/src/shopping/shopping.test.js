import { restoreRecords, selectRecords } from '../../index.js';
import { createServer, restoreDevice, useFakeTime } from '../testSupport/testDevices.js';
import { selectTrashEntries } from '../trash/index.js';
import {
  addShoppingItems,
  deleteShoppingItem,
  deleteShoppingList,
  editShoppingItem,
  forgetSuggestion,
  moveShoppingEntry,
  rememberShoppingList,
  selectOpenShoppingList,
  selectShoppingLists,
} from './index.js';
import { signInShopper } from './testSupport/shoppingDevices.js';

useFakeTime();

let account;
let device;
beforeEach(async () => {
  const server = createServer();
  account = server.account;
  device = await signInShopper({ backend: server.backend });
});

const listListNames = () => device.select(selectShoppingLists).map(({ name }) => name);

async function buyItems(...texts) {
  await device.addText(texts.join('\n'));
  for (const text of texts) await device.toggleItem(text);
  await device.clearChecked();
}

describe('adding', () => {
  test('the first item creates the list', async () => {
    await device.addText('2 kg potatoes');
    expect(account.listRecords('shoppingLists')).toMatchObject([
      { id: 'default', name: 'Groceries' },
    ]);
    expect(account.listRecords('shoppingItems')).toMatchObject([
      { listId: 'default', text: 'potatoes', qty: '2 kg', checked: false },
    ]);
  });

  test('additions before the items are loaded keep their order and find earlier items', async () => {
    await device.addText('Milk');
    const restarted = await restoreDevice(device.persistentOptions);
    expect(restarted.select(selectRecords, 'shoppingItems')).toEqual([]);
    await Promise.all(
      ['Tea', 'milk', 'Jam', 'tea', 'Eggs'].map((text) =>
        restarted.dispatch(addShoppingItems('default', [{ text, qty: null }])),
      ),
    );
    const items = [...restarted.select(selectRecords, 'shoppingItems')];
    items.sort((left, right) => left.order - right.order);
    expect(items.map(({ text }) => text)).toEqual(['Milk', 'Tea', 'Jam', 'Eggs']);
  });

  test('an item that is there is unchecked in its position, and takes a new quantity', async () => {
    await device.addText('1 l Oat milk\nBread');
    await device.toggleItem('Oat milk');
    expect(device.listRows()).toEqual(['Bread', '✓ 1 l Oat milk']);
    const { existingEntries } = await device.addText('oat   MILK');
    expect(existingEntries).toMatchObject([{ text: 'Oat milk', checked: true }]);
    expect(device.listRows()).toEqual(['1 l Oat milk', 'Bread']);
    await device.addText('oat milk 2l');
    expect(device.listRows()).toEqual(['2l Oat milk', 'Bread']);
    expect(account.listRecords('shoppingItems')).toHaveLength(2);
  });

  test('undoing a paste restores each item and leaves Trash empty', async () => {
    await buyItems('Tea');
    await device.addText('Milk');
    await device.toggleItem('Milk');
    const { undoThunk } = await device.addText('2 l milk\nTea\nTofu');
    await device.run(undoThunk);
    expect(device.listRows()).toEqual(['✓ Milk']);
    expect(device.listSuggestedTexts('t')).toEqual(['Tea']);
    expect(device.listTrashTitles()).toEqual([]);
  });
});

test('a check-off keeps the identity of the other rows', async () => {
  await device.addText('Milk\nTea');
  const entry = device.findEntry('Tea');
  await device.toggleItem('Milk');
  expect(device.findEntry('Tea')).toBe(entry);
});

test('a checked item returns to its position after others have moved', async () => {
  await device.addText('A\nB\nC\nD');
  await device.toggleItem('B');
  await device.run(moveShoppingEntry(device.getEntries().openEntries, 2, 0));
  await device.toggleItem('B');
  expect(device.listRows()).toEqual(['D', 'A', 'B', 'C']);
});

describe('clearing', () => {
  test('can be undone', async () => {
    await device.addText('2 l Milk\nTea');
    await device.toggleItem('Milk');
    const undoThunk = await device.clearChecked();
    expect(device.listRows()).toEqual(['Tea']);
    await device.run(undoThunk);
    expect(device.listRows()).toEqual(['Tea', '✓ 2 l Milk']);
  });

  test('every week adds no record and nothing to Trash', async () => {
    for (let week = 0; week < 3; week += 1) await buyItems('Milk', 'Tea');
    expect(account.listRecords('shoppingItems')).toMatchObject([
      { useCount: 3, deleted: false },
      { useCount: 3, deleted: false },
    ]);
    expect(device.listTrashTitles()).toEqual([]);
  });

  test('and adding again appends the item without its former quantity', async () => {
    await device.addText('2 l Milk\nTea');
    await device.toggleItem('Milk');
    await device.clearChecked();
    await device.addText('Milk');
    expect(device.listRows()).toEqual(['Tea', 'Milk']);
  });
});

describe('suggestions', () => {
  test('match word starts without accents, the most used first, and omit open items', async () => {
    await buyItems('Crème fraîche', 'Ice-cream', 'Cress', 'Sacred basil');
    await buyItems('Ice-cream');
    expect(device.listSuggestedTexts('CRE')).toEqual(['Ice-cream', 'Cress', 'Crème fraîche']);
    expect(device.listSuggestedTexts('fra cr')).toEqual(['Crème fraîche']);
    expect(device.listSuggestedTexts('ice-c')).toEqual(['Ice-cream']);
    await device.addText('Cress');
    expect(device.listSuggestedTexts('cress')).toEqual([]);
    expect(device.listSuggestedTexts('cress', await device.createList('Market'))).toEqual([
      'Cress',
    ]);
  });

  test('a forgotten one stays on other lists, and Undo brings it back', async () => {
    await buyItems('Milk');
    const listId = await device.createList('Market');
    await device.addText('Milk', listId);
    const undoThunk = await device.run(forgetSuggestion({ text: 'milk' }));
    expect(device.listSuggestedTexts('m')).toEqual([]);
    expect(device.listRows(listId)).toEqual(['Milk']);
    expect(device.listTrashTitles()).toEqual([]);
    await device.run(undoThunk);
    expect(device.listSuggestedTexts('m')).toEqual(['Milk']);
  });

  test('a regular item outlives its deletion and purge, and a mistyped one does not', async () => {
    await buyItems('Milk');
    await device.addText('Milk\nMlik');
    for (const { id } of device.getEntries().openEntries) {
      await device.run(deleteShoppingItem(id));
      account.purgeRecord('shoppingItems', id);
    }
    const newDevice = await signInShopper({ backend: device.services.backend });
    expect(newDevice.listSuggestedTexts('m')).toEqual(['Milk']);
  });
});

describe('editing', () => {
  test('a moved item goes to the end of its new list', async () => {
    await device.addText('Glue');
    const listId = await device.createList('Hardware');
    await device.addText('Nails', listId);
    await device.run(editShoppingItem(device.findEntry('Glue').id, { listId, qty: '2' }));
    expect([device.listRows(), device.listRows(listId)]).toEqual([[], ['Nails', '2 Glue']]);
  });

  test('an item that is renamed to another becomes one row, with one entry in Trash', async () => {
    await device.addText('2 l Mlik');
    await device.addText('1 l Milk');
    await device.toggleItem('Milk');
    await device.run(editShoppingItem(device.findEntry('Mlik').id, { text: 'Milk' }));
    expect(device.listRows()).toEqual(['2 l Milk']);
    const undoThunk = await device.run(deleteShoppingItem(device.findEntry('Milk').id));
    expect([device.listRows(), device.listTrashTitles()]).toEqual([[], ['Milk']]);
    await device.run(undoThunk);
    expect(device.listRows()).toEqual(['2 l Milk']);
  });
});

describe('lists', () => {
  test('a deleted list is one entry in Trash, and its suggestions remain', async () => {
    await buyItems('Milk');
    await device.addText('Tea\nJam');
    await device.toggleItem('Jam');
    await device.run(deleteShoppingList('default'));
    expect([device.listRows(), device.listTrashTitles()]).toEqual([[], ['Groceries']]);
    expect(device.listSuggestedTexts('m')).toEqual(['Milk']);
    await device.run(restoreRecords(device.select(selectTrashEntries)[0].deletions));
    expect(device.listRows()).toEqual(['Tea', '✓ Jam']);
  });

  test('an item added after the last list was deleted starts an empty one', async () => {
    await device.addText('Tea');
    await device.run(deleteShoppingList('default'));
    await device.addText('Milk');
    expect(account.listRecords('shoppingLists')).toMatchObject([{ deleted: false }]);
    expect([listListNames(), device.listRows()]).toEqual([['Groceries'], ['Milk']]);
  });

  test('the remembered list opens until it is deleted', async () => {
    await device.createList('Market');
    const listId = await device.createList('Hardware');
    await device.run(rememberShoppingList(listId));
    expect(device.select(selectOpenShoppingList).name).toBe('Hardware');
    await device.run(deleteShoppingList(listId));
    expect(device.select(selectOpenShoppingList).name).toBe('Market');
  });
});
