// Keeps a command under the 8,192 bytes that RFC 7162 recommends.
const MAX_RANGE_COUNT = 300;

/**
 * Formats UIDs as sequence sets such as `1:4,9`, one for each command.
 * @param {number[]} uids
 * @returns {string[]}
 */
export function formatUidSets(uids) {
  const ranges = [];
  for (const uid of [...new Set(uids)].sort((first, second) => first - second)) {
    if (ranges.at(-1)?.end === uid - 1) ranges.at(-1).end = uid;
    else ranges.push({ start: uid, end: uid });
  }
  const texts = ranges.map(({ start, end }) => (start === end ? start : `${start}:${end}`));
  return Array.from({ length: Math.ceil(texts.length / MAX_RANGE_COUNT) }, (_, index) =>
    texts.slice(index * MAX_RANGE_COUNT, (index + 1) * MAX_RANGE_COUNT).join(','),
  );
}

/** Returns the UIDs that are in both arrays, in the order of `uids`. */
export function intersectUids(uids, otherUids) {
  const otherUidSet = new Set(otherUids);
  return uids.filter((uid) => otherUidSet.has(uid));
}

/** Returns the UIDs of fetched messages. */
export function getUids(messages) {
  return messages.map(({ uid }) => uid);
}
