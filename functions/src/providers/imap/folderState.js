import { ServiceError } from '@daysheaf/core';
import { hashValue } from './hashValue.js';

const MAX_BUCKET_COUNT = 64;
const MIN_BUCKET_SIZE = 25;
const HASH_LENGTH = 8;
const CURSOR_PATTERN = new RegExp(
  String.raw`^\d{1,20}\.\d{1,19}(\.\d{1,10}:[\w-]{${HASH_LENGTH}}:[\w-]*){1,${MAX_BUCKET_COUNT}}$`,
);

/**
 * Reads the UIDs and flags of the open folder. SEARCH gives them far faster than FETCH.
 * @returns {Promise<{uid: number, unread: boolean, flagged: boolean, deleted: boolean}[]>} In
 *   ascending order of UID.
 */
export async function readEntries(session, folder) {
  if (folder.messageCount === 0) return [];
  const uids = await session.search({ all: true });
  const unreadUids = new Set(await session.search({ seen: false }));
  const flaggedUids = new Set(await session.search({ flagged: true }));
  const deletedUids = new Set(await session.search({ deleted: true }));
  return uids.map((uid) => ({
    uid,
    unread: unreadUids.has(uid),
    flagged: flaggedUids.has(uid),
    deleted: deletedUids.has(uid),
  }));
}

/** Counts the visible, unread entries. */
export function countUnread(entries) {
  return entries.filter(({ unread, deleted }) => unread && !deleted).length;
}

/** Returns a hash of `entries`, and one of the \Deleted ones that is empty if there are none. */
export function hashEntries(entries) {
  const codes = entries.map(
    ({ uid, unread, flagged, deleted }) => uid * 8 + unread * 4 + flagged * 2 + Number(deleted),
  );
  const deletedUids = entries.filter(({ deleted }) => deleted).map(({ uid }) => uid);
  return {
    hash: hashValue(codes.join(), HASH_LENGTH),
    deletedHash: deletedUids.length > 0 ? hashValue(deletedUids.join(), HASH_LENGTH) : '',
  };
}

/** Returns the highest UID that the folder has assigned. */
export function getLastUid(folder, entries) {
  return Math.max(folder.uidNext - 1, entries.at(-1)?.uid ?? 0);
}

/**
 * Formats a cursor. It divides the UIDs into buckets and holds the hashes of each, so its size is
 * bounded, and a later comparison shows where the folder has changed.
 */
export function formatCursor(folder, entries) {
  const size = Math.max(MIN_BUCKET_SIZE, Math.ceil(entries.length / MAX_BUCKET_COUNT));
  const count = Math.max(1, Math.ceil(entries.length / size));
  const buckets = Array.from({ length: count }, (_, index) => {
    const bucketEntries = entries.slice(index * size, (index + 1) * size);
    const lastUid = index === count - 1 ? getLastUid(folder, entries) : bucketEntries.at(-1).uid;
    const { hash, deletedHash } = hashEntries(bucketEntries);
    return [lastUid, hash, deletedHash].join(':');
  });
  return [folder.uidValidity, folder.modseq, ...buckets].join('.');
}

/** Parses an untrusted cursor, or throws `cursorExpired`. */
export function parseCursor(cursor) {
  const [uidValidity, modseq, ...bucketTexts] = cursor.split('.');
  const buckets = bucketTexts.map((text, index) => {
    const [lastUid, hash, deletedHash] = text.split(':');
    const firstUid = parseInt(bucketTexts[index - 1] ?? '0', 10) + 1;
    return { firstUid, lastUid: Number(lastUid), hash, deletedHash };
  });
  if (
    !CURSOR_PATTERN.test(cursor) ||
    buckets.some((bucket) => bucket.lastUid < bucket.firstUid - 1)
  ) {
    throw new ServiceError('cursorExpired', 'cursor is malformed.');
  }
  return { uidValidity: Number(uidValidity), modseq, buckets };
}
