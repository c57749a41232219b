const MAX_SLICE_RECORD_COUNT = 200;
const MAX_SLICE_LENGTH = 300_000;

/**
 * Groups items so that writing one group is a short task. A larger item gets a group of its own.
 * @template Item
 * @param {Iterable<Item>} items
 * @param {(item: Item) => number} getLength The characters that writing an item stores.
 * @returns {Generator<{items: Item[], length: number}>} It measures only as far as it is read.
 */
export function* splitIntoSlices(items, getLength) {
  let slice = { items: [], length: 0 };
  for (const item of items) {
    const length = getLength(item);
    const isFull =
      slice.items.length === MAX_SLICE_RECORD_COUNT || slice.length + length > MAX_SLICE_LENGTH;
    if (isFull && slice.items.length > 0) {
      yield slice;
      slice = { items: [], length: 0 };
    }
    slice.items.push(item);
    slice.length += length;
  }
  if (slice.items.length > 0) yield slice;
}
