import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { taskCollection } from '../tasks/taskCollections.js';
import { defineCollection } from './defineCollection.js';
import {
  coalesceEdits,
  createConflictCopy,
  createInsertEdit,
  createUpdateEdit,
  isValidRecord,
  mergeEdits,
} from './index.js';

const goalCollection = defineCollection({
  name: 'goals',
  fields: { entries: v.array(v.object({ id: v.string(), value: v.number() })), total: v.number() },
  defaults: { entries: [], total: 0 },
  itemListFields: ['entries'],
  deriveFields: ({ entries }) => ({ total: entries.reduce((sum, { value }) => sum + value, 0) }),
});

const createHelpers = (collection) => ({
  insert: (fields, nowMs = 10) => createInsertEdit(collection, { id: 'a', fields, nowMs }),
  update: (record, changes, nowMs) => createUpdateEdit(collection, { record, changes, nowMs }),
  merge: (record, ...edits) => mergeEdits(collection, { record, edits, userId: 'user' }),
});

describe('tasks', () => {
  const { insert, update, merge } = createHelpers(taskCollection);
  const task = merge(undefined, insert({ title: 'Title', notes: 'Notes' })).record;
  const { id, userId, createdAt, fieldUpdatedAt } = task;
  const metadata = { id, userId, createdAt, fieldUpdatedAt };
  const tombstone = { ...metadata, updatedAt: 50, revision: 7, deleted: true };

  test('the later change of each field wins in either order of arrival', () => {
    const earlier = update(task, { title: 'Earlier', priority: 2 }, 20);
    const later = update(task, { title: 'Later' }, 30);
    const { record } = merge(task, earlier, later);

    expect(record).toMatchObject({ title: 'Later', priority: 2, updatedAt: 30 });
    expect(record.fieldUpdatedAt).toEqual({ title: 30, priority: 20 });
    expect(merge(task, later, earlier).record).toEqual(record);
  });

  test('a merge group never mixes values from two edits', () => {
    const doneTask = merge(task, update(task, { done: true, doneAt: 20 }, 20)).record;
    const untick = update(doneTask, { done: false, doneAt: null }, 30);
    const changeTime = update(doneTask, { doneAt: 15 }, 40);
    expect(merge(doneTask, untick, changeTime).record).toMatchObject({ done: true, doneAt: 15 });
  });

  test('an edit is later than its base version even when the clock is behind', () => {
    expect(update(task, { title: 'New' }, 1).fieldUpdatedAt).toEqual({ title: 11 });
  });

  test('unchanged values and metadata make no edit', () => {
    expect(update(task, { title: 'Title', notes: undefined, revision: 9 }, 20)).toBeNull();
  });

  test('notes are lost only when both sides changed them to different values', () => {
    const first = update(task, { notes: 'First' }, 20);
    const second = update(task, { notes: 'Second' }, 30);
    const sequel = update(merge(task, first).record, { notes: 'Sequel' }, 30);

    expect(merge(task, first, second).lostValues).toEqual([{ notes: 'First' }]);
    expect(merge(task, second, first).lostValues).toEqual([{ notes: 'First' }]);
    expect(merge(task, first, sequel).lostValues).toEqual([]);
    expect(merge(task, first, update(task, { notes: 'First' }, 30)).lostValues).toEqual([]);
    expect(merge(task, update(task, { notes: '' }, 20), second).lostValues).toEqual([]);
  });

  test('the conflict copy of a task with the longest title is valid', () => {
    const record = { ...task, title: '😀'.repeat(LIMITS.taskTitleLength) };
    const copy = createConflictCopy(taskCollection, {
      record,
      lostValue: { notes: 'Lost' },
      id: 'b',
    });
    expect(copy).toMatchObject({ id: 'b', notes: 'Lost' });
    expect(copy.title).toBe(`${'😀'.repeat(184)} (conflict copy)`);
    expect(isValidRecord(taskCollection, copy)).toBe(true);
  });

  test('an edit of a task deleted elsewhere is kept in the deleted task', () => {
    const edits = [update(task, { deleted: true }, 20), update(task, { title: 'New' }, 30)];
    expect(merge(task, ...edits).record).toMatchObject({ title: 'New', deleted: true });
  });

  test('an edit or a restore recreates a purged task, and a deletion does not', () => {
    const restore = update({ ...task, deleted: true }, { deleted: false }, 20);
    const expected = { title: 'Title', notes: 'Notes', deleted: false };

    expect(merge(tombstone, restore).record).toMatchObject(expected);
    expect(merge(tombstone, update(task, { priority: 1 }, 20)).record).toMatchObject({
      ...expected,
      priority: 1,
    });
    expect(merge(tombstone, update(task, { deleted: true }, 60)).record).toBe(tombstone);
  });

  test('adding a task whose id exists changes only the given fields', () => {
    const { record } = merge({ ...task, newerField: 1 }, insert({ title: 'Again' }, 20));
    expect(record).toMatchObject({ title: 'Again', notes: 'Notes', newerField: 1, createdAt: 10 });
  });

  test('coalesced edits keep the first base and the time of each field', () => {
    const first = update(task, { notes: 'One', priority: 1 }, 20);
    const second = update(merge(task, first).record, { notes: 'Two' }, 40);
    const edit = coalesceEdits(first, second);

    expect(edit.base.notes).toBe('Notes');
    expect(merge(task, edit)).toEqual(merge(task, first, second));
  });

  test('conflicting edits are not coalesced', () => {
    const edits = [update(task, { notes: 'One' }, 20), update(task, { notes: 'Two' }, 30)];
    expect(coalesceEdits(...edits)).toBeNull();
  });
});

describe('item lists', () => {
  const { insert, update, merge } = createHelpers(goalCollection);
  const parseEntries = (text) => text.split(' ').map(([id, value]) => ({ id, value: +value }));
  const goal = merge(undefined, insert({ entries: parseEntries('a1 b1') })).record;
  const createEdit = (text, nowMs) => update(goal, { entries: parseEntries(text) }, nowMs);

  test.each([
    ['a removal and an addition', 'b1', 'a1 b1 c1', 'b1 c1'],
    ['changes of different items', 'a2 b1', 'a1 b3', 'a2 b3'],
    ['changes of one item', 'a2 b1', 'a3 b1', 'a3 b1'],
    ['a removal and a later change', 'b1', 'b1 a3', 'b1 a3'],
    ['a new order and an addition', 'b1 a1', 'a1 b1 c1', 'b1 a1 c1'],
  ])('%s merge in either order of arrival', (title, earlierText, laterText, expectedText) => {
    const [earlier, later] = [createEdit(earlierText, 20), createEdit(laterText, 30)];
    expect(merge(goal, earlier, later).record.entries).toEqual(parseEntries(expectedText));
    expect(merge(goal, later, earlier).record.entries).toEqual(parseEntries(expectedText));
  });

  test('derived fields reflect the additions of both sides', () => {
    const { record } = merge(goal, createEdit('a1 b1 c4', 30), createEdit('a1 b1 d7', 20));
    expect(record.total).toBe(13);
  });
});
