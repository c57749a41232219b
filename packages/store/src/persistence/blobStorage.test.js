import { getByteCount } from '@daysheaf/core';
import { createMemoryStorage } from '../../../../dev/fakes/memoryServices.js';
import { readBlob, removeBlobs, writeBlob } from './blobStorage.js';

const LARGE_TEXT = `${'€'.repeat(499_999)}${'🙂'.repeat(400_000)}`;
const openScope = () => createMemoryStorage().openScope('test');

test('a large text is stored in well-formed values that Android can read', async () => {
  const scope = openScope();
  await writeBlob(scope, 'a', LARGE_TEXT);
  const values = await scope.getMany(await scope.getKeys());
  expect(values.map((value) => value.isWellFormed())).toEqual([true, true, true]);
  expect(Math.max(...values.map(getByteCount))).toBeLessThan(2_000_000);
  expect((await readBlob(scope, 'a')) === LARGE_TEXT).toBe(true);

  await scope.update([], () => ({ 'a#2': null }));
  expect(await readBlob(scope, 'a')).toBeNull();
});

test('replacing or removing a blob leaves none of its chunks', async () => {
  const scope = openScope();
  await Promise.all(['a/1', 'b/1'].map((key) => writeBlob(scope, key, LARGE_TEXT)));
  await writeBlob(scope, 'a/1', '');
  await removeBlobs(scope, 'b/');
  expect(await scope.getKeys()).toEqual(['a/1']);
  expect(await readBlob(scope, 'a/1')).toBe('');
  expect(await readBlob(scope, 'b/1')).toBeNull();
});
