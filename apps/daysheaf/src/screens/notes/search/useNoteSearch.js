import { listWords } from '@daysheaf/core';
import { getNoteExcerpt, getNoteTextIndex, searchNotes } from '@daysheaf/store/notes';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

const IDLE_STATUS = { isIndexing: false, unreadableCount: 0 };
const IDLE_SOURCE = { subscribe: () => () => {}, getStatus: () => IDLE_STATUS };

/**
 * Searches the titles and texts of `notes`. No body is read before the first query or `prepare`.
 * @param {object[]} notes
 * @param {string} query Without a word in it, the result has `notes` itself.
 * @returns {{notes: object[], isSearching: boolean, isIndexing: boolean, unreadableCount: number,
 *   getExcerpt: (note: object) => {title: object[], text: object[]}, prepare: () => void}} Matches
 *   can be missing while `isIndexing`, and among the `unreadableCount` notes whose body could not be
 *   read. `prepare` starts the indexing early, such as when the search field gets the focus.
 */
export function useNoteSearch(notes, query) {
  const index = getNoteTextIndex(useStore());
  const words = useMemo(() => listWords(query), [query]);
  const isSearching = words.length > 0;
  const { subscribe, getStatus } = isSearching ? index : IDLE_SOURCE;
  const status = useSyncExternalStore(subscribe, getStatus);
  return useMemo(
    () => ({
      ...status,
      isSearching,
      notes: isSearching ? searchNotes(index, notes, words) : notes,
      getExcerpt: (note) => getNoteExcerpt(index, note, words),
      prepare: index.load,
    }),
    [index, isSearching, notes, status, words],
  );
}
