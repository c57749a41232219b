/**
 * Creates a function like `items.map(mapItem)`. It reuses the results for the items that start and
 * end both `items` and its previous argument.
 * @param {(item: object) => object} mapItem
 * @returns {(items: object[]) => object[]}
 */
export function createIncrementalMapper(mapItem) {
  let lastItems = [];
  let results = [];
  return (items) => {
    const sharedCount = Math.min(items.length, lastItems.length);
    let start = 0;
    while (start < sharedCount && items[start] === lastItems[start]) start += 1;
    let [end, lastEnd] = [items.length, lastItems.length];
    while (end > start && lastEnd > start && items[end - 1] === lastItems[lastEnd - 1]) {
      end -= 1;
      lastEnd -= 1;
    }
    const changedResults = items.slice(start, end).map((item) => mapItem(item));
    results = results.slice(0, start).concat(changedResults, results.slice(lastEnd));
    lastItems = items;
    return results;
  };
}
