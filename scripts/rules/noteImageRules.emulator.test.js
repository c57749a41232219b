import { readFileSync } from 'node:fs';
import { advanceHead, noteKeyCollection } from '@daysheaf/core';
import {
  getVariantPath,
  MAX_CLEAR_CONTENT_LENGTH,
  MAX_ENCRYPTED_CONTENT_LENGTH,
} from '@daysheaf/core/noteImages';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createNoteKeyEntry } from '../../dev/sampleData/createNoteKeyEntry.js';
import { createRulesFixture, FIRST_HEAD } from './testSupport/createRulesFixture.js';

const CLEAR = { imageId: 'image', keyId: null, noteId: 'note', content: '/9j/AAAA' };
const ENCRYPTED = { ...CLEAR, keyId: 'key', content: '1AAAA' };

let fixture;
let account;
beforeAll(async () => {
  fixture = await createRulesFixture(readFileSync('firestore.rules', 'utf8'));
});
beforeEach(async () => {
  account = await fixture.createAccount();
});
afterAll(() => fixture.cleanUp());

const getReference = (variant, database = account.database) =>
  database.doc(getVariantPath(account.uid, variant));

describe.each([
  ['a clear image', CLEAR, MAX_CLEAR_CONTENT_LENGTH],
  ['an encrypted image', ENCRYPTED, MAX_ENCRYPTED_CONTENT_LENGTH],
])('%s', (title, variant, maxLength) => {
  test('is created and read by its owner, but never changed or deleted', async () => {
    const reference = getReference(variant);
    await assertSucceeds(reference.set(variant));
    expect((await reference.get()).data()).toEqual(variant);
    await assertFails(reference.set(variant));
    await assertFails(reference.update({ noteId: 'other' }));
    await assertFails(reference.delete());
  });

  test('is closed to other users, signed-out callers and a deleted account', async () => {
    await getReference(variant).set(variant);
    await fixture.writeAsServer({ [`deletedAccounts/${account.uid}`]: {} });
    const newVariant = { ...variant, imageId: 'new' };
    await assertFails(getReference(variant).get());
    await assertFails(getReference(newVariant).set(newVariant));

    account = await fixture.createAccount();
    await getReference(variant).set(variant);
    for (const caller of [fixture.connectAs('other'), fixture.connectAs(null)]) {
      await assertFails(getReference(variant, caller).get());
      await assertFails(getReference(variant, caller).parent.get());
      await assertFails(getReference(newVariant, caller).set(newVariant));
    }
  });

  test('is accepted up to its size limit', async () => {
    const pad = (length) => ({ ...variant, content: variant.content.padEnd(length, 'A') });
    await assertFails(getReference(variant).set(pad(maxLength + 1)));
    await assertSucceeds(getReference(variant).set(pad(maxLength)));
  });

  test.each([
    { imageId: 'other' },
    { keyId: 'other' },
    { noteId: null },
    { noteId: 'a/b' },
    { content: 1 },
    { content: 'PHN2Zz4=' },
    { content: `${variant.content}"><` },
    { unknown: true },
  ])('is refused with %j', (changes) =>
    assertFails(getReference(variant).set({ ...variant, ...changes })),
  );
});

test('a locked note accepts only encrypted images', async () => {
  await fixture.writeAsServer({ [account.getPath('notes', 'note')]: { locked: true } });
  await assertFails(getReference(CLEAR).set(CLEAR));
  await assertFails(getReference(ENCRYPTED).set({ ...ENCRYPTED, content: CLEAR.content }));
  await assertSucceeds(getReference(ENCRYPTED).set(ENCRYPTED));
});

test('the key of encrypted images cannot be deleted or get another public key', async () => {
  const { name, defaults } = noteKeyCollection;
  const createKey = (byte) => {
    const { fields } = createNoteKeyEntry({ id: 'key', secret: new Uint8Array(32).fill(byte) });
    return account.createRecord({ ...defaults, ...fields }, 'key');
  };
  const key = createKey(1);
  await fixture.writeAsServer({
    [account.headPath]: advanceHead(FIRST_HEAD, [name]),
    [account.getPath(name, 'key')]: key,
  });
  await assertFails(account.push(name, [createKey(2)]));
  await assertFails(account.push(name, [{ ...key, deleted: true }]));
  await assertSucceeds(account.push(name, [{ ...key, isRetired: true }]));
});
