import fc from 'fast-check';
import { createIncrementalMapper } from './createIncrementalMapper.js';

test('after any sequence of arguments, the result equals that of map', () => {
  const wrapItem = (item) => ({ item });
  const property = fc.property(fc.array(fc.array(fc.nat(2)), { minLength: 2 }), (itemLists) => {
    const mapItems = createIncrementalMapper(wrapItem);
    expect(itemLists.map(mapItems)).toEqual(itemLists.map((items) => items.map(wrapItem)));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('an insertion maps only the new item', () => {
  const mappedItems = [];
  const mapItems = createIncrementalMapper((item) => mappedItems.push(item));
  mapItems(['a', 'c']);
  mapItems(['a', 'b', 'c']);
  expect(mappedItems).toEqual(['a', 'c', 'b']);
});
