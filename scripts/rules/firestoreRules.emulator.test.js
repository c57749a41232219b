import { readFileSync } from 'node:fs';
import { LIMITS } from '@daysheaf/config';
import { addMissingDefaults, advanceHead, COLLECTIONS, isValidRecord } from '@daysheaf/core';
import { createNoteContent, EMPTY_DOCUMENT } from '@daysheaf/core/notes';
import { SERVER_COLLECTIONS } from '@daysheaf/functions/administration';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import * as v from 'valibot';
import { createRulesFixture, FIRST_HEAD } from './testSupport/createRulesFixture.js';
import { createSampleContent } from './testSupport/createSampleContent.js';

const UNLOCKED_CONTENT = createNoteContent(EMPTY_DOCUMENT);
const COLLECTION_NAMES = Object.keys(COLLECTIONS);
const listWrittenBy = (writer) =>
  COLLECTION_NAMES.filter((name) => COLLECTIONS[name].writer === writer);

let fixture;
let account;
beforeAll(async () => {
  fixture = await createRulesFixture(readFileSync('firestore.rules', 'utf8'));
});
beforeEach(async () => {
  account = await fixture.createAccount();
});
afterAll(() => fixture.cleanUp());

const createRecord = (name, id) => account.createRecord(createSampleContent(COLLECTIONS[name]), id);
const createTagList = (length) => Array.from({ length }, (item, index) => ({ id: `tag-${index}` }));
const storeRecord = (name) =>
  fixture.writeAsServer({
    [account.headPath]: advanceHead(FIRST_HEAD, [name]),
    [account.getPath(name, 'current')]: createRecord(name),
  });

async function assertNoAccess(database, path, data) {
  const reference = database.doc(path);
  await assertFails(reference.get());
  await assertFails(reference.parent.get());
  await assertFails(database.collectionGroup(reference.parent.id).get());
  await assertFails(reference.set(data));
  await assertFails(reference.parent.doc('new').set({ ...data, id: 'new' }));
  await assertFails(reference.delete());
}

const CALLERS = {
  'another user': async () => (await fixture.createAccount()).database,
  'a signed-out caller': () => fixture.connectAs(null),
  'a deleted account': async () => {
    await fixture.writeAsServer({ [`deletedAccounts/${account.uid}`]: {} });
    return account.database;
  },
};

describe.each(Object.entries(CALLERS))('%s', (title, connectCaller) => {
  test.each(COLLECTION_NAMES)('can read and write nothing in %s', async (name) => {
    await storeRecord(name);
    const caller = await connectCaller();
    await assertNoAccess(caller, account.getPath(name, 'current'), createRecord(name));
    await assertFails(account.push(name, [createRecord(name)], caller));
  });

  test('cannot read or write the head', async () => {
    await assertNoAccess(await connectCaller(), account.headPath, advanceHead(FIRST_HEAD, []));
  });
});

test.each([...Object.entries(CALLERS), ['the owner', () => account.database]])(
  '%s cannot reach server collections or unknown paths',
  async (title, connectCaller) => {
    const caller = await connectCaller();
    const collectionPaths = [
      ...Object.values(SERVER_COLLECTIONS),
      'users',
      `users/${account.uid}/unknown`,
      `users/${account.uid}/metadata`,
      `users/${account.uid}/tasks/current/nested`,
    ];
    for (const path of collectionPaths) await assertNoAccess(caller, `${path}/${account.uid}`, {});
  },
);

describe('the owner', () => {
  test.each(COLLECTION_NAMES)('can pull %s, but not delete its documents', async (name) => {
    await storeRecord(name);
    const reference = account.database.doc(account.getPath(name, 'current'));
    const page = await reference.parent.where('revision', '>', 1).orderBy('revision').get();
    expect(page.docs.map((snapshot) => snapshot.data())).toEqual([createRecord(name)]);
    await assertFails(reference.delete());
  });

  test('cannot create, change or purge the entitlement or any other server record', async () => {
    expect(listWrittenBy('server')).toEqual(
      expect.arrayContaining(['entitlements', 'accounts', 'providerCalendars']),
    );
    for (const name of listWrittenBy('server')) {
      await assertFails(account.push(name, [createRecord(name)]));
      await storeRecord(name);
      await assertFails(account.push(name, [createRecord(name)]));
      await assertFails(account.push(name, [{ ...account.createRecord({}), deleted: true }]));
    }
  });
});

test.each([
  ['a task', 'tasks', { completionOf: null }],
  ['a completion', 'tasks', { id: 'current_2027-02-01_0', repeat: null }],
  ['a task list', 'taskLists', {}],
  ['a snooze', 'mailSnoozes', {}],
  ['mail settings', 'mailSettings', {}],
  ['an unlocked note', 'notes', UNLOCKED_CONTENT],
])('only the owner reads and writes %s', async (title, name, changes) => {
  const record = { ...createRecord(name), ...changes };
  const path = account.getPath(name, record.id);
  await assertSucceeds(account.push(name, [record]));
  await assertSucceeds(account.database.doc(path).get());
  const otherUser = await CALLERS['another user']();
  await assertNoAccess(otherUser, path, record);
  await assertFails(account.push(name, [record], otherUser));
});

describe('mail', () => {
  test.each(['accountCredentials', 'mailSends'])(
    'the owner cannot reach their %s',
    async (name) => {
      const { uid, database } = account;
      const path = `${name}/${uid}_stored`;
      await fixture.writeAsServer({ [path]: { uid } });
      await assertNoAccess(database, path, { uid });
      await assertFails(database.collection(name).where('uid', '==', uid).get());
    },
  );
});

describe.each(['eventIndexes', 'eventChunks'])('a document of %s', (name) => {
  const getPath = () => account.getPath(name, 'current');
  beforeEach(() => fixture.writeAsServer({ [getPath()]: { hash: 'stored' } }));

  test('can be read by its owner, but not listed, written or deleted', async () => {
    const reference = account.database.doc(getPath());
    expect((await reference.get()).data()).toEqual({ hash: 'stored' });
    await assertFails(reference.parent.get());
    await assertFails(reference.update({ hash: 'changed' }));
    await assertFails(reference.parent.doc('new').set({ hash: 'new' }));
    await assertFails(reference.delete());
  });

  test.each(Object.entries(CALLERS))('is denied to %s', async (title, connectCaller) => {
    await assertNoAccess(await connectCaller(), getPath(), { hash: 'changed' });
  });
});

describe.each(listWrittenBy('owner'))('a push to %s', (name) => {
  test('can hold the largest number of records', async () => {
    const records = Array.from({ length: LIMITS.pushRecordCount }, (item, index) =>
      createRecord(name, `record-${index}`),
    );
    v.assert(COLLECTIONS[name].recordSchema, records[0]);
    await assertSucceeds(account.push(name, records));
  });

  test('is denied if any field has the wrong type, or is missing and has no default', async () => {
    const record = createRecord(name);
    for (const fieldName of Object.keys(record).filter((key) => key !== 'id')) {
      const { [fieldName]: value, ...partialRecord } = record;
      const collection = COLLECTIONS[name];
      // The rules apply no defaults to the fields that a constraint relates.
      const isOptional =
        isValidRecord(collection, addMissingDefaults(collection, partialRecord)) &&
        v.is(collection.constraint ?? v.any(), partialRecord);
      await (isOptional ? assertSucceeds : assertFails)(account.push(name, [partialRecord]));
      await assertFails(account.push(name, [{ ...record, [fieldName]: new Date(0) }]));
    }
  });

  test('is denied with an unknown field', async () => {
    await assertFails(account.push(name, [{ ...createRecord(name), role: 'admin' }]));
  });

  test('can delete, purge and recreate a record, unless the collection is permanent', async () => {
    const assertDeletion = COLLECTIONS[name].isPermanent ? assertFails : assertSucceeds;
    await assertDeletion(account.push(name, [{ ...createRecord(name), deleted: true }]));
    await assertDeletion(account.push(name, [{ ...account.createRecord({}), deleted: true }]));
    await assertSucceeds(account.push(name, [createRecord(name)]));
  });
});

// Emoji make the rules evaluate both halves of each length condition.
test('a full push of tasks with every field at its limit stays within the expression limit', () => {
  const task = createRecord('tasks');
  const records = Array.from({ length: LIMITS.pushRecordCount }, (item, index) => ({
    ...task,
    id: `task-${index}`,
    title: '🌾'.repeat(LIMITS.taskTitleLength),
    notes: `🌾${'n'.repeat(LIMITS.taskNotesLength - 1)}`,
    tags: createTagList(LIMITS.taskTagCount),
  }));
  v.assert(COLLECTIONS.tasks.recordSchema, records[0]);
  expect(Object.values(records[0])).not.toContain(null);
  return assertSucceeds(account.push('tasks', records));
});

describe('the rules agree with the schema on', () => {
  const { repeat, completionOf } = createSampleContent(COLLECTIONS.tasks);
  const changeRepeat = (changes) => ({ repeat: { ...repeat, ...changes } });
  const createUnlockedNote = (byteCount) => {
    const text = 'é'.padEnd(byteCount - '{"type":"doc","text":""}'.length - 1, 'a');
    return { ...UNLOCKED_CONTENT, body: JSON.stringify({ type: 'doc', text }) };
  };
  const changeCompletion = (changes) => ({ completionOf: { ...completionOf, ...changes } });

  test.each([
    ['200 letters in a title', 'tasks', { title: 'a'.repeat(200) }, true],
    ['201 letters in a title', 'tasks', { title: 'a'.repeat(201) }, false],
    ['200 emoji in a title', 'tasks', { title: '🌾'.repeat(200) }, true],
    ['201 emoji in a title', 'tasks', { title: '🌾'.repeat(201) }, false],
    ['the longest notes', 'events', { notes: '🌾'.repeat(LIMITS.eventNotesLength) }, true],
    ['an empty title', 'tasks', { title: '' }, false],
    ['an empty title in Trash', 'tasks', { title: '', deleted: true }, false],
    ['a null title', 'tasks', { title: null }, false],
    ['priority 4', 'tasks', { priority: 4 }, false],
    ['a date', 'tasks', { dueAt: '2027-03-10' }, true],
    ['no date', 'tasks', { dueAt: null, doneAt: null }, true],
    ['month 13', 'tasks', { dueAt: '2027-13-10' }, false],
    ['a date with a line break', 'tasks', { dueAt: '2027-03-10\n' }, false],
    ['a fractional time', 'tasks', { updatedAt: 1.5 }, false],
    ['a negative time', 'tasks', { doneAt: -1 }, false],
    ['an id with a space', 'tasks', { id: 'a b' }, false],
    ['a repeat without a time', 'tasks', changeRepeat({ time: null }), true],
    ['a repeat that is a string', 'tasks', { repeat: 'FREQ=DAILY' }, false],
    ['a repeat with only a rule', 'tasks', { repeat: { rule: 'FREQ=DAILY' } }, false],
    ['an empty rule', 'tasks', changeRepeat({ rule: '' }), false],
    ['a rule in words', 'tasks', changeRepeat({ rule: 'every day' }), false],
    ['an unknown frequency', 'tasks', changeRepeat({ rule: 'FREQ=SOMETIMES' }), false],
    [
      'a frequency after an interval',
      'tasks',
      changeRepeat({ rule: 'INTERVAL=2;FREQ=DAILY' }),
      true,
    ],
    ['a rule with signs', 'tasks', changeRepeat({ rule: 'FREQ=MONTHLY;BYDAY=+1MO,-1FR' }), true],
    ['an anchor with a time', 'tasks', changeRepeat({ startDate: '2027-02-01T09:00:00Z' }), false],
    ['a repeat at 24:00', 'tasks', changeRepeat({ time: '24:00' }), false],
    ['a repeat without a zone', 'tasks', changeRepeat({ timeZone: '' }), false],
    ['a negative occurrence', 'tasks', changeRepeat({ occurrenceIndex: -1 }), false],
    ['a completion with only a task', 'tasks', { completionOf: { taskId: 'a' } }, false],
    ['a completion of a path', 'tasks', changeCompletion({ taskId: 'a/b' }), false],
    ['a fractional occurrence', 'tasks', changeCompletion({ occurrenceIndex: 0.5 }), false],
    ['done subtasks in a map', 'tasks', changeCompletion({ doneSubtasks: {} }), false],
    ['21 tags', 'tasks', { tags: createTagList(21) }, false],
    ['a duration over a day', 'tasks', { durationMinutes: 1_441 }, false],
    ['a fractional position', 'tasks', { position: -0.5 }, true],
    ['an infinite position', 'tasks', { position: Infinity }, false],
    ['100 emoji in a list name', 'taskLists', { name: '🌾'.repeat(100) }, true],
    ['101 letters in a list name', 'taskLists', { name: 'a'.repeat(101) }, false],
    ['an empty list name', 'taskLists', { name: '' }, false],
    ['a named list colour', 'taskLists', { colour: 'red' }, false],
    ['31 pinned tools', 'profiles', { pinnedTools: Array(31).fill('tasks') }, false],
    ['an incomplete nested object', 'events', { recurrence: { rules: [] } }, false],
    ['a locked note with a preview', 'notes', { preview: 'a' }, false],
    ['a locked note with a clear body', 'notes', { body: UNLOCKED_CONTENT.body }, false],
    ['a locked note without a key', 'notes', { keyId: null }, false],
    ['an unlocked note with a key', 'notes', { ...UNLOCKED_CONTENT, keyId: 'a' }, false],
    ['the longest preview', 'notes', { ...UNLOCKED_CONTENT, preview: '🌾'.repeat(160) }, true],
    ['a longer preview', 'notes', { ...UNLOCKED_CONTENT, preview: 'a'.repeat(161) }, false],
    ['the largest body', 'notes', createUnlockedNote(LIMITS.noteBodyBytes), true],
    [
      'a body that is one byte larger',
      'notes',
      createUnlockedNote(LIMITS.noteBodyBytes + 1),
      false,
    ],
  ])('%s', async (title, name, changes, isValid) => {
    const record = { ...createRecord(name), ...changes };
    expect(isValidRecord(COLLECTIONS[name], record)).toBe(isValid);
    await (isValid ? assertSucceeds : assertFails)(account.push(name, [record]));
  });
});

describe('a record', () => {
  const writeTask = (head, changes) =>
    account.write({
      ...(head && { [account.headPath]: head }),
      [account.getPath('tasks', 'current')]: { ...createRecord('tasks'), ...changes },
    });

  test.each([{ userId: 'other' }, { id: 'other' }, { revision: 1 }, { revision: 3 }])(
    'is denied with %j',
    (changes) => assertFails(writeTask(advanceHead(FIRST_HEAD, ['tasks']), changes)),
  );

  test("needs its revision in the head and in the head's entry for its collection", async () => {
    await assertFails(writeTask(null));
    await assertFails(writeTask(advanceHead(FIRST_HEAD, ['events'])));
    await assertSucceeds(writeTask(advanceHead(FIRST_HEAD, ['tasks'])));
  });

  test('cannot lack its content unless it is deleted', () =>
    assertFails(account.push('tasks', [account.createRecord({})])));

  test('cannot reuse a revision that other devices may have pulled', async () => {
    await storeRecord('tasks');
    await assertFails(writeTask(null));
    await assertFails(writeTask(advanceHead(FIRST_HEAD, ['tasks'])));
  });
});

describe('the head', () => {
  test('can be read and advanced by the owner, but not deleted', async () => {
    const reference = account.database.doc(account.headPath);
    expect((await reference.get()).data()).toEqual(FIRST_HEAD);
    await assertSucceeds(reference.update({ revision: 2, 'acknowledgedSequences.phone': 1 }));
    await assertFails(reference.delete());
  });

  test('cannot be created by a client', async () => {
    account = await fixture.createAccount({ hasHead: false });
    await assertFails(account.write({ [account.headPath]: FIRST_HEAD }));
    await assertFails(account.push('tasks', [createRecord('tasks')]));
  });

  test.each([
    { revision: '2' },
    { revision: 0 },
    { revision: 1 },
    { revision: 3 },
    { collectionRevisions: { unknown: 2 } },
    { collectionRevisions: null },
    { acknowledgedSequences: [] },
    { role: 'admin' },
  ])('is denied with %j', (changes) =>
    assertFails(account.write({ [account.headPath]: { ...FIRST_HEAD, revision: 2, ...changes } })),
  );
});
