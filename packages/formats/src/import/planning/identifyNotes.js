import { getOrCompute } from '@daysheaf/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { deriveId } from '../../deriveId.js';
import { quoteText } from '../../importErrors.js';
import { createOccurrenceCounter, deriveScope, indexImportedIds, joinId } from './itemIds.js';
import { getNameKey } from './texts.js';

const HASH_SLICE_LENGTH = 20_000;
const encoder = new TextEncoder();

// Only the text and the images count, so a change to the conversion of styles changes no id.
async function hashContent({ document, images }, pause) {
  const hash = sha256.create();
  const pendingNodes = [document];
  let text = '';
  let isEmpty = true;
  while (pendingNodes.length > 0) {
    const node = pendingNodes.pop();
    for (let index = (node.content?.length ?? 0) - 1; index >= 0; index -= 1) {
      pendingNodes.push(node.content[index]);
    }
    text += node.text ?? images?.get(node.attrs?.src)?.name ?? '';
    if (text.length < HASH_SLICE_LENGTH && pendingNodes.length > 0) continue;
    for (let start = 0; start < text.length; start += HASH_SLICE_LENGTH) {
      hash.update(encoder.encode(text.slice(start, start + HASH_SLICE_LENGTH)));
      isEmpty = false;
      await pause();
    }
    text = '';
  }
  return isEmpty ? '' : bytesToHex(hash.digest());
}

// Equal notes are numbered across files. Only a file of the same name repeats the numbers.
async function listItems(files, pause) {
  const items = [];
  const fingerprints = new Map();
  const countInImport = createOccurrenceCounter();
  for (const file of files) {
    const countInFile = createOccurrenceCounter();
    for (const note of file.notes) {
      await pause();
      const contentHash = await hashContent(note, pause);
      const titleKey = getNameKey(note.title);
      const isNamedByFile = contentHash !== '' && note.isNamedByFile;
      const identity = JSON.stringify([note.key, isNamedByFile ? '' : titleKey, contentHash]);
      const scope = deriveScope(getNameKey(note.folderPath.join('/')), titleKey);
      const key = scope + identity;
      const fingerprint = getOrCompute(
        fingerprints,
        `${key} ${countInFile(key)} ${getNameKey(file.name)}`,
        () => deriveId(identity, countInImport(key)),
      );
      items.push({ note, scope, fingerprint });
    }
  }
  return items;
}

/**
 * Derives the ids of the notes of all files. A note that an earlier import stored from another
 * directory or file name gets the id that it has.
 * @param {{notes: object[]}[]} files
 * @param {import('./createPlanner.js').Planner} planner
 * @returns {Promise<{id: string, note: import('../importTypes.js').ImportedNote}[]>}
 */
export async function identifyNotes(files, { listRecords, getLiveRecord, infer, pause }) {
  const items = await listItems(files, pause);
  if (items.length === 0) return items;
  const { scopesByFingerprint } = await indexImportedIds(listRecords('notes'), pause);
  const claimedIds = new Set();
  for (const item of items) {
    await pause();
    item.id = joinId(item.scope, item.fingerprint);
    claimedIds.add(item.id);
  }
  const adoptedIds = new Map();
  for (const item of items) {
    await pause();
    if (getLiveRecord('notes', item.id)) continue;
    const scopes = scopesByFingerprint.get(item.fingerprint) ?? [];
    while (!adoptedIds.has(item.id) && scopes.length > 0) {
      const storedId = joinId(scopes.pop(), item.fingerprint);
      if (!claimedIds.has(storedId)) adoptedIds.set(item.id, storedId);
    }
    if (!adoptedIds.has(item.id)) continue;
    item.id = adoptedIds.get(item.id);
    const { title } = getLiveRecord('notes', item.id);
    if (item.note.isNamedByFile && getNameKey(title) !== getNameKey(item.note.title)) {
      infer(
        item.note.title,
        `It has the same text as the imported note ${quoteText(title)}, so it counts as a copy of that.`,
      );
    }
  }
  return items;
}
