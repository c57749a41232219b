// At 3 bytes per code unit, a chunk stays under the 2 MB that Android can read back.
const MAX_CHUNK_LENGTH = 500_000;

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

// Phones store UTF-8, which cannot hold half of a surrogate pair.
function splitText(text) {
  const chunks = [];
  let start = 0;
  do {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return chunks;
}

// The first chunk is stored as `<chunk count>:<text>`, so a small blob takes one read.
const listChunkKeys = (key, firstValue) =>
  Array.from({ length: Number.parseInt(firstValue, 10) }, (_, index) =>
    index === 0 ? key : `${key}#${index}`,
  );

/**
 * Stores a text of any size in one transaction, under `key` and `<key>#<number>`.
 * @param {object} scope The result of `openUserScope`.
 * @param {string} key
 * @param {string} text
 * @returns {Promise<void>}
 */
export function writeBlob(scope, key, text) {
  const values = splitText(text);
  values[0] = `${values.length}:${values[0]}`;
  return scope.update([key], ([previousValue]) =>
    Object.fromEntries([
      ...listChunkKeys(key, previousValue).map((chunkKey) => [chunkKey, null]),
      ...listChunkKeys(key, values[0]).map((chunkKey, index) => [chunkKey, values[index]]),
    ]),
  );
}

/**
 * @param {object} scope
 * @param {string} key
 * @returns {Promise<string | null>} The text that `writeBlob` stored, or null if any of it is absent.
 */
export async function readBlob(scope, key) {
  const [firstValue] = await scope.getMany([key]);
  const chunkKeys = listChunkKeys(key, firstValue);
  if (chunkKeys.length === 0) return null;
  const values = chunkKeys.length === 1 ? [firstValue] : await scope.getMany(chunkKeys);
  if (values[0] !== firstValue) return readBlob(scope, key);
  return values.includes(null) ? null : values.join('').slice(firstValue.indexOf(':') + 1);
}

/**
 * Removes every blob whose key starts with `keyPrefix`.
 * @param {object} scope
 * @param {string} keyPrefix
 * @returns {Promise<void>}
 */
export async function removeBlobs(scope, keyPrefix) {
  const keys = await scope.getKeys(keyPrefix);
  if (keys.length === 0) return;
  await scope.update([], () => Object.fromEntries(keys.map((key) => [key, null])));
}
