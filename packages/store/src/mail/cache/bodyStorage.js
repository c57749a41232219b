import { parseCachedValue } from '../../calendar/provider/eventCache.js';
import { readBlob, removeBlobs, writeBlob } from '../../persistence/blobStorage.js';
import { hashMessageKey } from '../messageLists.js';
import { isStoredHeader } from './headerChunks.js';
import {
  ACCOUNTS_PREFIX,
  BODY_INDEX_KEY,
  createDeletions,
  getAccountPrefix,
} from './storageKeys.js';

const MAX_BODY_COUNT = 500;
const MAX_TOTAL_LENGTH = 30_000_000;

const getBodyKey = (link) => `${getAccountPrefix(link.accountId)}bodies/${hashMessageKey(link)}/`;

function parseIndex(text) {
  const entries = parseCachedValue(text);
  return new Map(Array.isArray(entries) && entries.every(Array.isArray) ? entries : []);
}

async function updateIndex(scope, changeLengths) {
  let lengths;
  await scope.update([BODY_INDEX_KEY], ([text]) => {
    lengths = parseIndex(text);
    changeLengths(lengths);
    return { [BODY_INDEX_KEY]: lengths.size > 0 ? JSON.stringify([...lengths]) : null };
  });
  return lengths;
}

const listBodyKeys = async (scope) =>
  (await scope.getKeys(ACCOUNTS_PREFIX)).filter((key) => key.includes('/bodies/'));

async function removeUnlistedBodies(scope) {
  const keys = await listBodyKeys(scope);
  if (keys.length === 0) return;
  await scope.update([BODY_INDEX_KEY], ([text]) => {
    const listedKeys = [...parseIndex(text).keys()];
    return createDeletions(
      keys.filter((key) => !listedKeys.some((prefix) => key.startsWith(prefix))),
    );
  });
}

function recordUse(scope, key, length) {
  return updateIndex(scope, (lengths) => {
    lengths.delete(key);
    lengths.set(key, length);
  });
}

/**
 * @param {Map<string, number>} lengths Least recently used first.
 * @param {{maxCount: number, maxLength: number}} limits
 * @returns {string[]} The keys to remove so that the rest fits. The last one always stays.
 */
export function listEvictedKeys(lengths, { maxCount, maxLength }) {
  const keys = [...lengths.keys()];
  let totalLength = 0;
  const lastIndex = keys.findLastIndex((key, index) => {
    totalLength += lengths.get(key);
    return index < keys.length - 1 && (totalLength > maxLength || keys.length - index > maxCount);
  });
  return keys.slice(0, lastIndex + 1);
}

/**
 * Stores a message, and removes the least recently used ones beyond the limits.
 * @param {object} scope
 * @param {{accountId: string, reference: string}} link
 * @param {{header: object, body: object}} content
 * @returns {Promise<void>}
 */
export async function writeBody(scope, link, content) {
  const text = JSON.stringify(content);
  // The index names a body from before its write until after its removal, so none is orphaned.
  const lengths = await recordUse(scope, getBodyKey(link), text.length);
  // An index without other entries can have been unreadable.
  if (lengths.size === 1) await removeUnlistedBodies(scope);
  const keys = listEvictedKeys(lengths, { maxCount: MAX_BODY_COUNT, maxLength: MAX_TOTAL_LENGTH });
  for (const key of keys) await removeBlobs(scope, key);
  if (keys.length > 0) await removeIndexEntries(scope, (key) => keys.includes(key));
  await writeBlob(scope, getBodyKey(link), text);
}

/**
 * @param {object} scope
 * @param {{accountId: string, reference: string}} link
 * @returns {Promise<{header: object, body: object, recordUse: () => Promise} | null>}
 */
export async function readBody(scope, link) {
  const text = await readBlob(scope, getBodyKey(link));
  const { header, body } = parseCachedValue(text) ?? {};
  if (!isStoredHeader(header) || header.reference !== link.reference || !body) return null;
  return { header, body, recordUse: () => recordUse(scope, getBodyKey(link), text.length) };
}

/** @type {(scope: object, links: object[]) => Promise<object[]>} */
export async function listLinksWithoutBody(scope, links) {
  const keys = new Set(await listBodyKeys(scope));
  return links.filter((link) => !keys.has(getBodyKey(link)));
}

/** @type {(scope: object, isRemoved: (key: string) => boolean) => Promise} */
export function removeIndexEntries(scope, isRemoved) {
  return updateIndex(scope, (lengths) => {
    for (const key of [...lengths.keys()].filter(isRemoved)) lengths.delete(key);
  });
}
