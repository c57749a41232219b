import { getLocalDate } from '@daysheaf/core';
import { listNoteSections, selectListedNotes, selectNoteSortOrder } from '@daysheaf/store/notes';
import { useFormatter } from '@daysheaf/ui';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDelayedFlag } from '../../../shared/useDelayedFlag.js';
import { useNoteSearch } from '../search/useNoteSearch.js';

const REINDEXING_DELAY_MS = 300;

// Each save of the open note is indexed again within milliseconds, which would flicker.
function useIsIndexingShown({ isSearching, isIndexing }) {
  const [hasIndexed, setHasIndexed] = useState(false);
  if (isSearching && !isIndexing && !hasIndexed) setHasIndexed(true);
  return useDelayedFlag(isIndexing, REINDEXING_DELAY_MS) || (isIndexing && !hasIndexed);
}

function haveSameLayout(notes, nextNotes, timeZone) {
  const isEquivalent = (note, nextNote) =>
    note === nextNote ||
    (['id', 'pinned', 'locked'].every((name) => note[name] === nextNote[name]) &&
      getLocalDate(note.editedAt, timeZone) === getLocalDate(nextNote.editedAt, timeZone));
  return (
    notes === nextNotes ||
    (notes.length === nextNotes.length &&
      notes.every((note, index) => isEquivalent(note, nextNotes[index])))
  );
}

const createNoteRow = (note) => ({ key: note.id, type: 'note', note });

function createSectionRows(sections) {
  const rows = [];
  for (const { id, notes } of sections) {
    const needsHeading = id !== 'unpinned' || sections.length > 1;
    if (needsHeading) rows.push({ key: `section:${id}`, type: 'heading', sectionId: id });
    for (const note of notes) rows.push(createNoteRow(note));
  }
  return rows;
}

/**
 * Lists a folder in sections, or its matches of `query` without sections. Outside a search, a save
 * that moves no row does not render the caller, so a row's `note` can have an earlier text.
 * @param {string | null} folderId
 * @param {string} query
 * @returns {{notes: object[], rows: object[], sortOrder: string, search: object}} `notes` has the
 *   whole folder, and `search` is the result of `useNoteSearch`.
 */
export function useListedNotes(folderId, query) {
  const { today, timeZone } = useFormatter();
  const sortOrder = useSelector(selectNoteSortOrder);
  const notes = useSelector(
    (state) => selectListedNotes(state, folderId),
    query ? undefined : (left, right) => haveSameLayout(left, right, timeZone),
  );
  const search = useNoteSearch(notes, query);
  const rows = useMemo(
    () =>
      search.isSearching
        ? search.notes.map(createNoteRow)
        : createSectionRows(listNoteSections(search.notes, { sortOrder, today, timeZone })),
    [search.isSearching, search.notes, sortOrder, today, timeZone],
  );
  return { notes, rows, sortOrder, search: { ...search, isIndexing: useIsIndexingShown(search) } };
}
