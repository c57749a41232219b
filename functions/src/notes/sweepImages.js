import { TRASH_RETENTION_MS } from '@daysheaf/config';
import { readPages } from '../database/readPages.js';
import { getNoteQuery, getVariantQuery, reconcileImage } from './reconcileImages.js';

const PAGE_DOCUMENT_COUNT = 1_000;
// The list must fit the purge state's document. Later sweeps take the other images.
const MAX_UNUSED_IMAGE_COUNT = 5_000;

/** @typedef {{nextSweepAt: number, unusedIds: string[]}} ImageSweep */

// Lists the images that no note names, and the clear ones that only locked notes name.
async function listCandidateIds(firestore, uid) {
  const imageIds = new Set();
  const clearIds = new Set();
  for await (const variants of readPages(getVariantQuery(firestore, uid), PAGE_DOCUMENT_COUNT)) {
    for (const { imageId, keyId } of variants.map((variant) => variant.data())) {
      imageIds.add(imageId);
      if (keyId === null) clearIds.add(imageId);
    }
  }
  if (imageIds.size === 0) return imageIds;
  for await (const notes of readPages(getNoteQuery(firestore, uid), PAGE_DOCUMENT_COUNT)) {
    for (const { locked, imageIds: namedIds = [] } of notes.map((note) => note.data())) {
      namedIds.filter((id) => !locked || !clearIds.has(id)).forEach((id) => imageIds.delete(id));
    }
  }
  return imageIds;
}

/**
 * Deletes the images that no note named at the last sweep, at least `TRASH_RETENTION_MS` ago, and
 * that none names now. It also finishes the work of an interrupted lock or purge.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @param {ImageSweep} [lastSweep]
 * @returns {Promise<ImageSweep>} `lastSweep` if the next one is not due.
 */
export async function sweepImages({ firestore, clock }, uid, lastSweep) {
  const nowMs = clock.now();
  if (nowMs < lastSweep?.nextSweepAt) return lastSweep;
  const expiredIds = new Set(lastSweep?.unusedIds);
  const unusedIds = [];
  for (const imageId of await listCandidateIds(firestore, uid)) {
    const image = { uid, imageId, deletesUnused: expiredIds.has(imageId) };
    if (await reconcileImage(firestore, image)) unusedIds.push(imageId);
  }
  return {
    nextSweepAt: nowMs + TRASH_RETENTION_MS,
    unusedIds: unusedIds.slice(0, MAX_UNUSED_IMAGE_COUNT),
  };
}
