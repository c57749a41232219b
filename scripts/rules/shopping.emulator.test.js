import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesFixture } from './testSupport/createRulesFixture.js';

const CONTENTS = {
  shoppingLists: { name: 'Groceries' },
  shoppingItems: {
    listId: 'default',
    text: 'Milk',
    qty: null,
    checked: false,
    cleared: false,
    order: 1_800_000_000_000_000,
    useCount: 1,
  },
};

let fixture;
beforeAll(async () => {
  fixture = await createRulesFixture(readFileSync('firestore.rules', 'utf8'));
});
afterAll(() => fixture.cleanUp());

test.each(Object.keys(CONTENTS))('only the owner reads and writes %s', async (name) => {
  const account = await fixture.createAccount();
  const record = account.createRecord(CONTENTS[name]);
  const path = account.getPath(name, record.id);
  for (const caller of [(await fixture.createAccount()).database, fixture.connectAs(null)]) {
    await assertFails(account.push(name, [record], caller));
    await assertFails(caller.doc(path).get());
  }
  await assertSucceeds(account.push(name, [record]));
  await assertSucceeds(account.database.doc(path).get());
});

test.each([
  ['shoppingLists', 'name', ['🛒'.repeat(100)], ['', 'a'.repeat(101), null]],
  ['shoppingItems', 'text', ['🥔'.repeat(200)], ['', 'a'.repeat(201), null]],
  ['shoppingItems', 'qty', [null, '½'.repeat(50)], ['', 'a'.repeat(51), 2]],
  ['shoppingItems', 'listId', ['a'], [null, '', 'a/b']],
  ['shoppingItems', 'checked', [true], [null, 'true']],
  ['shoppingItems', 'cleared', [true], [null, 1]],
  ['shoppingItems', 'order', [-1_000, 0], [0.5, '1', null]],
  ['shoppingItems', 'useCount', [0], [-1, 0.5]],
])('%s limit %s', async (name, fieldName, validValues, invalidValues) => {
  const pushValue = async (value) => {
    const account = await fixture.createAccount();
    return account.push(name, [account.createRecord({ ...CONTENTS[name], [fieldName]: value })]);
  };
  for (const value of validValues) await assertSucceeds(pushValue(value));
  for (const value of invalidValues) await assertFails(pushValue(value));
});
