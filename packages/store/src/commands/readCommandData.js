import { readBlob } from '../persistence/blobStorage.js';

/**
 * Reads the data of a command that has a `dataKey`. Each `{blobKey}` in it becomes the blob's text.
 * @param {object} scope The result of `openUserScope`.
 * @param {string} dataKey
 * @returns {Promise<object | null>} Null if any part is absent.
 */
export async function readCommandData(scope, dataKey) {
  const [json] = await scope.getMany([dataKey]);
  const placeholders = [];
  const data = JSON.parse(json, function collectPlaceholder(name, value) {
    if (value?.blobKey) placeholders.push({ parent: this, name, blobKey: value.blobKey });
    return value;
  });
  for (const { parent, name, blobKey } of placeholders) {
    parent[name] = await readBlob(scope, blobKey);
    if (parent[name] === null) return null;
  }
  return data;
}
