import fc from 'fast-check';
import { compareItems, groupItems } from './groupItems.js';
import { planMove } from './planItemWrites.js';

const listEntries = (items) => [...groupItems([...items].sort(compareItems)).values()];
const listIds = (entries) => entries.map(({ id }) => id);

test('each move gives the expected order with safe integers, also where orders tie', () => {
  const property = fc.property(
    fc.constantFrom(0, Date.parse('2060-01-01') * 1_000),
    fc.array(fc.constantFrom(0, 1, 1_000, 2_000), { minLength: 2, maxLength: 6 }),
    fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 30, maxLength: 60 }),
    (baseOrder, offsets, moves) => {
      let items = offsets.map((offset, index) => {
        return { id: `item-${index}`, text: `${index}`, qty: null, order: baseOrder + offset };
      });
      for (const move of moves) {
        const [fromIndex, toIndex] = move.map((index) => index % items.length);
        const entries = listEntries(items);
        const expectedIds = listIds(entries);
        expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
        const writes = planMove(entries, fromIndex, toIndex);
        items = items.map((item) => ({
          ...item,
          ...writes.find(({ id }) => id === item.id)?.fields,
        }));
        expect(listIds(listEntries(items))).toEqual(expectedIds);
        expect(items.every(({ order }) => Number.isSafeInteger(order))).toBe(true);
      }
    },
  );
  fc.assert(property, { seed: 8, numRuns: 100 });
});
