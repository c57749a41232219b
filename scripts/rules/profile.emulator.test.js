import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesFixture } from './testSupport/createRulesFixture.js';

let fixture;
beforeAll(async () => {
  fixture = await createRulesFixture(readFileSync('firestore.rules', 'utf8'));
});
afterAll(() => fixture.cleanUp());

async function pushProfile(fields, database) {
  const account = await fixture.createAccount();
  return account.push('profiles', [account.createRecord(fields)], database);
}

test.each([
  [{}, true],
  [{ firstWeekday: null, timeFormat: null }, true],
  [{ firstWeekday: 1, timeFormat: '24h' }, true],
  [{ firstWeekday: 7, timeFormat: '12h' }, true],
  [{ firstWeekday: 0 }, false],
  [{ firstWeekday: 8 }, false],
  [{ firstWeekday: 1.5 }, false],
  [{ timeFormat: '13h' }, false],
])("the owner's profile %j is accepted: %s", async (fields, isAccepted) => {
  const assertOutcome = isAccepted ? assertSucceeds : assertFails;
  await assertOutcome(pushProfile(fields));
});

test('nobody else can write a profile', async () => {
  for (const database of [(await fixture.createAccount()).database, fixture.connectAs(null)]) {
    await assertFails(pushProfile({ firstWeekday: 7 }, database));
  }
});
