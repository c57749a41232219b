import fc from 'fast-check';
import { selectSyncProblems, stopBackgroundWork, syncNow, updateRecord } from '../../index.js';
import { createServer, useFakeTime } from '../testSupport/testDevices.js';
import {
  deleteShoppingItem,
  deleteShoppingList,
  editShoppingItem,
  forgetSuggestion,
  selectShoppingLists,
} from './index.js';
import { signInShopper } from './testSupport/shoppingDevices.js';

useFakeTime();

async function signInShoppers() {
  const { backend } = createServer();
  return [await signInShopper({ backend }), await signInShopper({ backend })];
}

async function disconnectDevices(devices) {
  for (const device of devices) await device.run(syncNow());
  for (const device of devices) await device.setOnline(false);
}

async function reconnectDevices(devices) {
  for (const device of devices) await device.setOnline(true);
  for (const device of devices) await device.run(syncNow());
}

const listListNames = (device) => device.select(selectShoppingLists).map(({ name }) => name);

describe.each([
  ['the first', 0],
  ['the second', 1],
])('when %s device reconnects first', (title, firstIndex) => {
  let first;
  let second;
  beforeEach(async () => {
    [first, second] = await signInShoppers();
  });

  async function runOffline(actions) {
    const devices = firstIndex === 0 ? [first, second] : [second, first];
    await disconnectDevices(devices);
    for (const runAction of actions) await runAction();
    await reconnectDevices(devices);
    expect(first.listRows()).toEqual(second.listRows());
  }

  test('two first items end in one list, which keeps a name given on one device', async () => {
    const changes = { name: 'Food' };
    await runOffline([
      () => first.addText('Milk'),
      () => first.run(updateRecord({ collection: 'shoppingLists', id: 'default', changes })),
      () => second.addText('Tea'),
    ]);
    expect([listListNames(second), second.listRows()]).toEqual([['Food'], ['Milk', 'Tea']]);
  });

  test('an item added on both shows once with the later quantity, and acts as one', async () => {
    await runOffline([() => first.addText('1 l Milk'), () => second.addText('2 l milk')]);
    expect(first.listRows()).toEqual(['2 l Milk']);
    await first.run(editShoppingItem(first.findEntry('Milk').id, { text: 'Cream', qty: null }));
    await first.toggleItem('Cream');
    expect(first.listRows()).toEqual(['✓ Cream']);
    await first.clearChecked();
    expect([first.listRows(), first.listSuggestedTexts('c')]).toEqual([[], ['Cream']]);
  });

  test('an item added on both and bought on one is still to buy', async () => {
    await runOffline([
      () => first.addText('Milk'),
      () => second.addText('Milk'),
      () => first.toggleItem('Milk'),
    ]);
    expect(first.listRows()).toEqual(['Milk']);
  });

  describe.each([
    ['earlier', (actions) => actions],
    ['later', (actions) => actions.reverse()],
  ])('an %s change', (timing, orderActions) => {
    beforeEach(async () => {
      await first.addText('2 l Milk');
      await first.toggleItem('Milk');
    });

    test('that unchecks an item survives its clearing', async () => {
      await runOffline(orderActions([() => first.toggleItem('Milk'), () => second.clearChecked()]));
      expect(first.listRows()).toEqual(['2 l Milk']);
      await first.toggleItem('Milk');
      expect(first.listRows()).toEqual(['✓ 2 l Milk']);
    });

    test('that adds an item again survives the removal of its suggestion', async () => {
      await first.clearChecked();
      await runOffline(
        orderActions([
          () => first.addText('Milk'),
          () => second.run(forgetSuggestion({ text: 'Milk' })),
        ]),
      );
      expect([first.listRows(), first.listTrashTitles()]).toEqual([['Milk'], []]);
    });

    test('that adds to a deleted list shows in the first list', async () => {
      const listId = await first.createList('Hardware');
      await runOffline(
        orderActions([
          () => first.addText('Glue', listId),
          () => second.run(deleteShoppingList(listId)),
        ]),
      );
      expect([listListNames(first), first.listRows()]).toEqual([
        ['Groceries'],
        ['Glue', '✓ 2 l Milk'],
      ]);
    });

    test('that adds to the only list, which is deleted, stays reachable', async () => {
      await runOffline(
        orderActions([() => first.addText('Tea'), () => second.run(deleteShoppingList('default'))]),
      );
      expect(first.listRows()).toEqual(['Tea']);
    });
  });
});

const ACTIONS = {
  add: (device, text) => device.addText(text),
  addQuantity: (device, text) => device.addText(`2 kg ${text}`),
  toggle: (device, text, entry) => entry && device.toggleItem(text),
  clear: (device) => device.clearChecked(),
  rename: (device, text, entry) => entry && device.run(editShoppingItem(entry.id, { text: 'Tea' })),
  remove: (device, text, entry) => entry && device.run(deleteShoppingItem(entry.id)),
  forget: (device, text) => device.run(forgetSuggestion({ text })),
  goOffline: (device) => device.setOnline(false),
  goOnline: (device) => device.setOnline(true),
};

test('two devices converge on a list without repeated rows, whatever they do', async () => {
  const stepArbitrary = fc.tuple(
    fc.nat(1),
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom('Milk', 'milk', 'Tea'),
  );
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
    async (steps) => {
      const devices = await signInShoppers();
      for (const [deviceIndex, name, text] of steps) {
        const device = devices[deviceIndex];
        await ACTIONS[name](device, text, device.findEntry(text));
        if (name.startsWith('add')) expect(device.findEntry(text).checked).toBe(false);
        if (name === 'remove') expect(device.findEntry(text)).toBeUndefined();
        if (name === 'clear') expect(device.getEntries().checkedEntries).toEqual([]);
      }
      await reconnectDevices(devices);
      expect(devices[0].listRows()).toEqual(devices[1].listRows());
      expect(devices[0].listRows().length).toBeLessThanOrEqual(2);
      for (const device of devices) {
        expect(device.select(selectSyncProblems)).toEqual([]);
        device.dispatch(stopBackgroundWork());
      }
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 40 });
}, 60_000);
