const EMPTY_HEAD = { revision: 0, collectionRevisions: {}, acknowledgedSequences: {} };

/**
 * Returns the head after one more write.
 * @param {object | undefined} head Undefined for an account without one.
 * @param {string[]} collectionNames The collections written.
 * @returns {object}
 */
export function advanceHead(head = EMPTY_HEAD, collectionNames) {
  const revision = head.revision + 1;
  const changedRevisions = Object.fromEntries(collectionNames.map((name) => [name, revision]));
  return {
    ...head,
    revision,
    collectionRevisions: { ...head.collectionRevisions, ...changedRevisions },
  };
}
