import { createSinceCriteria, createUntilCriteria } from './dateCriteria.js';
import { intersectUids } from './uidSets.js';

const EXTRA_CANDIDATE_COUNT = 100;
const GROWTH_FACTOR = 4;
const MAX_BISECTION_COUNT = 8;

/** @typedef {{receivedAt: number, folderId: string, uidValidity: number, uid: number}} Position */

/** Orders positions newest first. The order is total, also across folders. */
export function comparePositions(first, second) {
  return (
    second.receivedAt - first.receivedAt ||
    Number(first.folderId > second.folderId) - Number(first.folderId < second.folderId) ||
    second.uid - first.uid
  );
}

/** Bisects the dates with SEARCH, to keep `count` or more of the newest of `uids`. */
async function narrowByDate(session, { uids, count, startMs, endMs }) {
  let [narrowedUids, lowMs, highMs] = [uids, startMs, endMs];
  for (let index = 0; index < MAX_BISECTION_COUNT; index += 1) {
    if (narrowedUids.length <= count * GROWTH_FACTOR) break;
    const middleMs = (lowMs + highMs) / 2;
    const newerUids = intersectUids(uids, await session.search(createSinceCriteria(middleMs)));
    if (newerUids.length >= count) [narrowedUids, lowMs] = [newerUids, middleMs];
    else highMs = middleMs;
  }
  return narrowedUids;
}

/**
 * Finds the newest messages of the open folder by INTERNALDATE, without SORT. It reads the dates of
 * the highest UIDs, then asks SEARCH which other messages can be as new, until there are none.
 * @param {object} session
 * @param {object} folder
 * @param {object} options
 * @param {number} options.count
 * @param {Position | null} options.boundary Only what follows it is found.
 * @param {object} [options.criteria] Cheap search criteria, applied to the whole folder.
 * @param {(uids: number[]) => Promise<number[]>} [options.filterUids] An expensive filter, applied
 *   only to as many messages as necessary.
 * @param {number} [options.maxCandidateCount] Considers only so many of the highest matching UIDs.
 * @returns {Promise<Position[]>}
 */
export async function findNewest(session, folder, options) {
  const { count, boundary, criteria, filterUids, maxCandidateCount = Infinity } = options;
  const { id: folderId, uidValidity } = folder;
  let positions = [];
  const matchingUids = await session.search({
    deleted: false,
    ...criteria,
    ...(boundary && createUntilCriteria(boundary.receivedAt)),
  });
  let candidateUids = matchingUids.slice(-maxCandidateCount);
  let likelyUids = candidateUids;
  const firstBatchSize = count + EXTRA_CANDIDATE_COUNT;
  for (let batchSize = firstBatchSize; candidateUids.length > 0; batchSize *= GROWTH_FACTOR) {
    const batch = likelyUids.slice(-batchSize);
    positions = (await session.fetch(filterUids ? await filterUids(batch) : batch))
      .map(({ uid, receivedAt }) => ({ receivedAt, folderId, uidValidity, uid }))
      .filter((position) => !boundary || comparePositions(boundary, position) < 0)
      .concat(positions)
      .sort(comparePositions)
      .slice(0, count);
    const batchSet = new Set(batch);
    candidateUids = candidateUids.filter((uid) => !batchSet.has(uid));
    likelyUids = candidateUids;
    if (positions.length < count || candidateUids.length === 0) continue;

    const startMs = positions.at(-1).receivedAt;
    candidateUids = intersectUids(
      candidateUids,
      await session.search(createSinceCriteria(startMs)),
    );
    // Many remain after an import of old mail, which has the highest UIDs.
    likelyUids = await narrowByDate(session, {
      uids: candidateUids,
      count: firstBatchSize,
      startMs,
      endMs: boundary?.receivedAt ?? Date.now(),
    });
  }
  return positions;
}
