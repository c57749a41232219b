import { pickFields } from '../records/recordContent.js';

/** The fields of a note that merge as one. `bodyVersion` names the text, whatever its encryption. */
export const NOTE_CONTENT_FIELDS = [
  'locked',
  'keyId',
  'body',
  'bodyVersion',
  'preview',
  'imageIds',
];

/**
 * Keeps the text of the only side that changed it, and the lock unless the edit removed it from the
 * stored version. Where that text is not encrypted, the locked side is kept until it is.
 * @type {import('../records/mergeEdits.js').ConflictResolver}
 */
export function resolveNoteConflict({ base, edited, stored, merged }, changes) {
  if (!('locked' in changes)) return {};
  const isTextChangedIn = (version) => version.bodyVersion !== base.bodyVersion;
  let winner = merged;
  if (!isTextChangedIn(stored)) winner = edited;
  else if (!isTextChangedIn(edited)) winner = stored;

  const isLockRemoved = base.locked && !isTextChangedIn(stored);
  const isLocked = edited.locked || (stored.locked && !isLockRemoved);
  if (isLocked && !winner.locked) winner = edited.locked ? edited : stored;
  return pickFields(winner, NOTE_CONTENT_FIELDS);
}
