/**
 * Declares the tests that every implementation of `Storage` must pass.
 * @param {() => object} openStorage Opens the same data again, as a restart of the app does.
 */
export function describeStorageContract(openStorage) {
  const openScope = (name = 'user-a') => openStorage().openScope(name);
  const writeValues = (scope, changes) => scope.update([], () => changes);

  describe('storage contract', () => {
    test('values survive a restart and come back in the order of the keys', async () => {
      await writeValues(openScope(), { a: '1', b: 'zwölf 🌾' });
      expect(await openScope().getMany(['b', 'missing', 'a'])).toEqual(['zwölf 🌾', null, '1']);
    });

    test('update passes the stored values, writes any key and deletes with null', async () => {
      const scope = openScope();
      await writeValues(scope, { a: '1', b: '2' });
      await scope.update(['b', 'missing', 'a'], (values) => ({
        a: null,
        c: JSON.stringify(values),
      }));
      expect(await scope.getKeys()).toEqual(['b', 'c']);
      expect(await scope.getMany(['c'])).toEqual(['["2",null,"1"]']);
    });

    test('empty reads and writes succeed', async () => {
      const scope = openScope();
      await writeValues(scope, {});
      await scope.clear();
      expect(await scope.getMany([])).toEqual([]);
    });

    test('getKeys lists the keys with a prefix in ascending order', async () => {
      const scope = openScope();
      await writeValues(scope, { 'outbox/2': 'x', outbox: 'x', 'outbox/10': 'x', other: 'x' });
      expect(await scope.getKeys('outbox/')).toEqual(['outbox/10', 'outbox/2']);
    });

    test('scopes are isolated, also when one name is a prefix of another', async () => {
      const names = ['user-a', 'user-ab', 'user-a/b'];
      for (const name of names) await writeValues(openScope(name), { key: name });
      await openScope('user-a').clear();
      const values = [];
      for (const name of names) values.push(...(await openScope(name).getMany(['key'])));
      expect(values).toEqual([null, 'user-ab', 'user-a/b']);
    });

    test('concurrent updates lose no increment', async () => {
      const scope = openScope();
      const incrementCounter = () =>
        scope.update(['count'], ([count]) => ({
          count: String(Number(count) + 1),
          [`entry/${count}`]: 'x',
        }));
      await Promise.all(Array.from({ length: 30 }, incrementCounter));
      expect(await scope.getMany(['count'])).toEqual(['30']);
      expect(await scope.getKeys('entry/')).toHaveLength(30);
    });

    test('a transform that throws rejects with its error and changes nothing', async () => {
      const scope = openScope();
      const error = new Error('transform failed');
      await writeValues(scope, { a: '1' });
      await expect(
        scope.update(['a'], () => {
          throw error;
        }),
      ).rejects.toBe(error);
      expect(await scope.getMany(['a'])).toEqual(['1']);
    });
  });
}
