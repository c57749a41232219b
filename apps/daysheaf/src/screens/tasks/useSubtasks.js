import { selectIsFullyLoaded, selectSubtasks } from '@daysheaf/store';
import { shallowEqual, useSelector } from 'react-redux';

/** @returns {object[]} The subtasks of a task; none until all of them are loaded. */
export const useSubtasks = (taskId) =>
  useSelector(
    (state) => (selectIsFullyLoaded(state) ? selectSubtasks(state, taskId) : []),
    shallowEqual,
  );
