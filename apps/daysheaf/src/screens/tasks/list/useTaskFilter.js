import { INBOX_LIST_ID } from '@daysheaf/core';
import { changeTaskFilter, selectTaskFilter, selectTaskLists } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { INBOX } from '../taskTexts.js';

const BUILT_IN_CHOICES = [
  { id: null, name: 'All', icon: 'albums-outline' },
  { id: INBOX_LIST_ID, name: INBOX.name, icon: 'file-tray-outline' },
];

/**
 * @returns {{filter: object, changeFilter: (changes: object) => void, listChoices: object[],
 *   hasLists: boolean}} The `id` of a choice is a value of `filter.listId`.
 */
export function useTaskFilter() {
  const dispatch = useReportingDispatch();
  const lists = useSelector(selectTaskLists);
  return {
    filter: useSelector(selectTaskFilter),
    changeFilter: (changes) => dispatch(changeTaskFilter(changes)),
    listChoices: [...BUILT_IN_CHOICES, ...lists],
    hasLists: lists.length > 0,
  };
}
