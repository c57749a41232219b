const FIRST_PAGE_SIZE = 2;

/**
 * Splits `items` into a short first page, an empty second page, and then pages of `pageSize`, so
 * that a client which stops at a short or empty page loses items.
 * @returns {{items: object[], hasNextPage: boolean}}
 */
export function getPage(items, pageIndex, pageSize) {
  const getEndIndex = (index) =>
    index < 0 ? 0 : Math.min(FIRST_PAGE_SIZE, pageSize) + Math.max(index - 1, 0) * pageSize;
  return {
    items: items.slice(getEndIndex(pageIndex - 1), getEndIndex(pageIndex)),
    hasNextPage: getEndIndex(pageIndex) < items.length,
  };
}
