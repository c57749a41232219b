import withStorageLimit from './plugin.cjs';

test("the plugin replaces AsyncStorage's size limit and keeps other Gradle properties", async () => {
  const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const sizeProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };
  const { modResults } = await withStorageLimit({}).mods.android.gradleProperties({
    modRequest: {},
    modResults: [sizeProperty, otherProperty],
  });
  expect(modResults).toEqual([otherProperty, { ...sizeProperty, value: '2048' }]);
});
