import isEqual from 'fast-deep-equal';
import { COLLECTIONS } from './collections.js';
import { omitDetachedField, pickFields } from './recordContent.js';

/**
 * Combines two consecutive edits of one record into one.
 * @param {import('./createEdit.js').Edit} earlierEdit
 * @param {import('./createEdit.js').Edit} laterEdit
 * @returns {import('./createEdit.js').Edit | null} Null when `laterEdit` changes a field without
 *   having seen its value from `earlierEdit`. That is a conflict, which the merge resolves.
 *   An imported edit stays apart, because the merge can drop its changes.
 */
export function coalesceEdits(earlierEdit, laterEdit) {
  if (earlierEdit.isImported || laterEdit.isImported) return null;
  const { detachedField } = COLLECTIONS[earlierEdit.collection] ?? {};
  const earlierFieldNames = Object.keys(earlierEdit.changes).filter(
    (name) => name !== detachedField,
  );
  const hasConflict = earlierFieldNames.some(
    (name) =>
      name in laterEdit.changes && !isEqual(laterEdit.base[name], earlierEdit.changes[name]),
  );
  if (hasConflict) return null;

  const otherFieldNames = Object.keys(laterEdit.base).filter(
    (name) => !(name in earlierEdit.changes),
  );
  const base = { ...earlierEdit.base, ...pickFields(laterEdit.base, otherFieldNames) };
  const changes = { ...earlierEdit.changes, ...laterEdit.changes };
  return {
    ...earlierEdit,
    base: detachedField in changes ? omitDetachedField({ detachedField }, base) : base,
    changes,
    fieldUpdatedAt: { ...earlierEdit.fieldUpdatedAt, ...laterEdit.fieldUpdatedAt },
  };
}
