import { createTags, INBOX_LIST_ID } from '@daysheaf/core';
import { selectTaskFilter } from '@daysheaf/store';
import { useSelector } from 'react-redux';

/** @returns {object} The fields with which a new task passes the current filter. */
export function useFilterFields() {
  const { listId, tag, priority } = useSelector(selectTaskFilter);
  return {
    listId: listId === INBOX_LIST_ID ? null : listId,
    tags: createTags(tag ? [tag] : []),
    priority: priority ?? 0,
  };
}
