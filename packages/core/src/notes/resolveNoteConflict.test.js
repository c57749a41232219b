import { coalesceEdits } from '../records/coalesceEdits.js';
import { createUpdateEdit } from '../records/createEdit.js';
import { mergeEdits } from '../records/mergeEdits.js';
import { noteCollection } from './noteCollections.js';

// "a" is the clear text a. "a#1" is the same text, encrypted with the key 1.
function createContent(body) {
  const [bodyVersion, keyId = null] = body.split('#');
  const preview = keyId ? '' : bodyVersion;
  return { locked: keyId !== null, keyId, body, bodyVersion, preview, imageIds: [bodyVersion] };
}

const createRecord = (body, createdAt = 0) => ({
  ...noteCollection.defaults,
  ...createContent(body),
  id: 'note',
  createdAt,
  updatedAt: createdAt,
  fieldUpdatedAt: {},
});

const createEdit = (body, changes, nowMs = 10) =>
  createUpdateEdit(noteCollection, { record: createRecord(body), changes, nowMs });

// The base, the stored and the edited body; the result if the edit is later, and if it is earlier.
// A result is the kept body, followed by that of the conflict copy.
test.each([
  ['a', 'a', 'b', ['b'], ['b']],
  ['a', 'b', 'c', ['c', 'b'], ['b', 'c']],
  ['a', 'a', 'a#1', ['a#1'], ['a#1']],
  ['a', 'a#1', 'a#2', ['a#2'], ['a#2']],
  ['a', 'b#1', 'a#2', ['b#1'], ['b#1']],
  ['a', 'a#1', 'b#1', ['b#1'], ['b#1']],
  ['a#1', 'b#1', 'c#1', ['c#1', 'b#1'], ['b#1', 'c#1']],
  ['a#1', 'a#1', 'a', ['a'], ['a']],
  ['a#1', 'a#1', 'b', ['b'], ['b']],
  ['a#1', 'b#1', 'a', ['b#1'], ['b#1']],
  ['a#1', 'b', 'a', ['b'], ['b']],
  ['a#1', 'a', 'b#1', ['b#1'], ['b#1']],
  // The device encrypts the clear side of these before it pushes.
  ['a', 'a#1', 'b', ['a#1', 'b'], ['a#1', 'b']],
  ['a', 'b', 'a#1', ['a#1', 'b'], ['a#1', 'b']],
  ['a#1', 'b#1', 'c', ['b#1', 'c'], ['b#1', 'c']],
])('from %s, the stored %s and the edited %s give %j or %j', (base, stored, edited, ...results) => {
  [30, 10].forEach((nowMs, index) => {
    const edits = [createEdit(base, createContent(edited), nowMs)];
    const merge = mergeEdits(noteCollection, { record: createRecord(stored, 20), edits });
    expect([merge.record, ...merge.lostValues]).toMatchObject(results[index].map(createContent));
  });
});

test('an edit of another field keeps the stored content', () => {
  const edits = [createEdit('a', { pinned: true }, 30)];
  expect(mergeEdits(noteCollection, { record: createRecord('b#1', 20), edits })).toMatchObject({
    record: { ...createContent('b#1'), pinned: true },
    lostValues: [],
  });
});

test('a clear body does not stay in the base of an edit that is coalesced with a locked one', () => {
  const edit = coalesceEdits(
    createEdit('a', { pinned: true }),
    createEdit('a#1', createContent('b#1')),
  );
  expect(edit.base).toMatchObject({ locked: true, preview: '' });
  expect(edit.base).not.toHaveProperty('body');
});
