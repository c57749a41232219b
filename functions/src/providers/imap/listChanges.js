import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { createSinceCriteria } from './dateCriteria.js';
import { fetchHeaders } from './fetchHeaders.js';
import { openFolderById } from './folders.js';
import {
  countUnread,
  formatCursor,
  getLastUid,
  hashEntries,
  parseCursor,
  readEntries,
} from './folderState.js';
import { formatId } from './identities.js';
import { checkUidValidity } from './listPage.js';
import { getUids, intersectUids } from './uidSets.js';

const MAX_REMOVED_ID_COUNT = 5_000;

/** Returns the UID ranges that differ from `buckets`, each with its visible entries. */
function findChangedRanges(folder, entries, buckets) {
  const newRange = { firstUid: buckets.at(-1).lastUid + 1, lastUid: getLastUid(folder, entries) };
  let endIndex = 0;
  return [...buckets, newRange].flatMap((range) => {
    const startIndex = endIndex;
    while (entries[endIndex]?.uid <= range.lastUid) endIndex += 1;
    const rangeEntries = entries.slice(startIndex, endIndex);
    const { hash, deletedHash } = hashEntries(rangeEntries);
    if (hash === range.hash || range.lastUid < range.firstUid) return [];
    // A message whose \Deleted flag is cleared returns with its old UID.
    const hasArrivals = range === newRange || !['', deletedHash].includes(range.deletedHash);
    return { ...range, hasArrivals, entries: rangeEntries.filter(({ deleted }) => !deleted) };
  });
}

/** Returns the unused UIDs of `ranges`, which include the removed ones, or null if too many. */
function listUnusedUids(ranges) {
  const getLength = ({ firstUid, lastUid }) => lastUid - firstUid + 1;
  const count = ranges.reduce((sum, range) => sum + getLength(range) - range.entries.length, 0);
  if (count > MAX_REMOVED_ID_COUNT) return null;
  return ranges.flatMap((range) => {
    const usedUids = new Set(getUids(range.entries));
    return Array.from({ length: getLength(range) }, (_, index) => range.firstUid + index).filter(
      (uid) => !usedUids.has(uid),
    );
  });
}

/** The hashes miss a flag that this device set and another client cleared. CONDSTORE shows it. */
async function searchModifiedUids(session, folder, modseq) {
  if ([modseq, folder.modseq].includes('0') || modseq === folder.modseq) return [];
  return session.search({ modseq: BigInt(modseq) + 1n }).catch((error) => {
    if (error.reason !== 'providerRefused') throw error;
    return [];
  });
}

/** Implements the adapter's `listChanges`. */
export async function listChanges(session, { folderId, cursor, since }) {
  const { uidValidity, modseq, buckets } = parseCursor(cursor);
  const folder = await openFolderById(session, folderId);
  if (uidValidity !== 0) checkUidValidity(folder, uidValidity);
  const entries = await readEntries(session, folder);
  const visibleEntries = entries.filter(({ deleted }) => !deleted);
  const ranges = findChangedRanges(folder, entries, buckets);
  const getRangeUids = (someRanges) => someRanges.flatMap((range) => getUids(range.entries));
  const keepRecent = async (uids) =>
    since > 0 && uids.length > 0
      ? intersectUids(uids, await session.search(createSinceCriteria(since)))
      : uids;

  const arrivedUids = getRangeUids(ranges.filter(({ hasArrivals }) => hasArrivals));
  const headerUids = await keepRecent(arrivedUids);
  if (headerUids.length > MAIL.maxPageSize) {
    throw new ServiceError('cursorExpired', `More than ${MAIL.maxPageSize} messages have arrived.`);
  }
  const updatedUids = new Set([
    ...getRangeUids(ranges),
    ...(await searchModifiedUids(session, folder, modseq)),
  ]);
  for (const uid of arrivedUids) updatedUids.delete(uid);
  const removedUids = listUnusedUids(ranges);
  const formatIds = (uids) => uids.map((uid) => formatId(folder, uid));
  return {
    cursor: formatCursor(folder, entries),
    hasMore: false,
    headers: await fetchHeaders(session, folder, headerUids),
    updates: visibleEntries
      .filter(({ uid }) => updatedUids.has(uid))
      .map(({ uid, unread, flagged }) => ({ id: formatId(folder, uid), unread, flagged })),
    removedIds: formatIds(removedUids ?? []),
    presentIds: removedUids ? null : formatIds(await keepRecent(getUids(visibleEntries))),
    unreadCount: countUnread(entries),
  };
}
