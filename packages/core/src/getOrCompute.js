/**
 * Returns the value cached under `key`, computing and caching it first when there is none.
 * @param {Map | WeakMap} cache
 * @param {unknown} key
 * @param {(key: unknown) => unknown} computeValue
 * @returns {unknown}
 */
export function getOrCompute(cache, key, computeValue) {
  let value = cache.get(key);
  if (value === undefined) {
    value = computeValue(key);
    cache.set(key, value);
  }
  return value;
}
