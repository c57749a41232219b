import { LIMITS } from '@daysheaf/config';
import { taskCollection } from '../tasks/taskCollections.js';
import { addMissingDefaults, findRecordIssue, isValidRecord } from './index.js';

const METADATA = {
  id: 'a',
  userId: 'user',
  createdAt: 1,
  updatedAt: 1,
  deleted: false,
  revision: 1,
  fieldUpdatedAt: {},
};
const TASK = { ...METADATA, ...taskCollection.defaults, title: 'Title' };

test('a record without content is valid only as a tombstone, which gets no defaults', () => {
  const tombstone = { ...METADATA, deleted: true };
  expect(isValidRecord(taskCollection, METADATA)).toBe(false);
  expect(isValidRecord(taskCollection, tombstone)).toBe(true);
  expect(addMissingDefaults(taskCollection, tombstone)).toBe(tombstone);
});

test('a record from before a field existed gets its default', () => {
  const { priority, ...olderTask } = TASK;
  expect(addMissingDefaults(taskCollection, olderTask)).toEqual(TASK);
  expect(addMissingDefaults(taskCollection, TASK)).toBe(TASK);
});

test('an issue names its field', () => {
  expect(findRecordIssue(taskCollection, TASK)).toBeNull();
  expect(findRecordIssue(taskCollection, { ...TASK, title: '' })).toEqual({
    fieldName: 'title',
    message: 'Enter a title.',
  });
});

test('the size limit counts bytes, not characters', () => {
  const createTask = (character) => ({ ...TASK, body: character.repeat(LIMITS.recordBytes / 2) });
  expect(findRecordIssue(taskCollection, createTask('e'))).toBeNull();
  expect(findRecordIssue(taskCollection, createTask('é'))).toMatchObject({ fieldName: null });
});
