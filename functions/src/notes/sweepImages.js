import { TRASH_RETENTION_MS } from '@daysheaf/config';
import pLimit from 'p-limit';
import { readPages } from '../database/readPages.js';
import { getVariantQuery, IMAGE_CONCURRENCY, reconcileImage } from './reconcileImages.js';

const PAGE_VARIANT_COUNT = 300;
// The list must fit the purge state's document. Later sweeps take the other images.
const MAX_UNUSED_IMAGE_COUNT = 5_000;

/** @typedef {{nextSweepAt: number, unusedIds: string[]}} ImageSweep */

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
  const imageIds = new Set();
  for await (const variants of readPages(getVariantQuery(firestore, uid), PAGE_VARIANT_COUNT)) {
    variants.forEach((variant) => imageIds.add(variant.get('imageId')));
  }
  const expiredIds = new Set(lastSweep?.unusedIds);
  const unusedIds = [];
  await pLimit(IMAGE_CONCURRENCY).map(imageIds, async (imageId) => {
    const image = { uid, imageId, deletesUnused: expiredIds.has(imageId) };
    if (await reconcileImage(firestore, image)) unusedIds.push(imageId);
  });
  return {
    nextSweepAt: nowMs + TRASH_RETENTION_MS,
    unusedIds: unusedIds.slice(0, MAX_UNUSED_IMAGE_COUNT),
  };
}
