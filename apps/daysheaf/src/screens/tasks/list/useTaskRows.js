import { TASK_SECTION_IDS } from '@daysheaf/core';
import { selectSortedTaskSections, selectSubtasks } from '@daysheaf/store';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { toggleMember } from '../../../shared/toggleMember.js';
import { createIncrementalMapper } from './createIncrementalMapper.js';

const ROW_MAPPERS = Object.fromEntries(
  TASK_SECTION_IDS.map((sectionId) => [
    sectionId,
    createIncrementalMapper((task) => ({
      key: task.id,
      type: 'task',
      sectionId,
      parentKey: null,
      task,
    })),
  ]),
);

function listSectionRows(sectionId, tasks) {
  const heading = { key: `heading:${sectionId}`, type: 'heading', sectionId, tasks };
  return tasks.length > 0 ? [heading].concat(ROW_MAPPERS[sectionId](tasks)) : [];
}

function listRows(sections, expandedSubtasks) {
  const rows = [{ key: 'sort:', type: 'sort' }].concat(
    ...TASK_SECTION_IDS.map((sectionId) => listSectionRows(sectionId, sections[sectionId])),
  );
  for (const [parentKey, subtasks] of expandedSubtasks) {
    const index = rows.findIndex(({ key }) => key === parentKey);
    const createRow = (task) => ({
      ...rows[index],
      key: `${parentKey}/${task.id}`,
      parentKey,
      task,
    });
    if (index >= 0) rows.splice(index + 1, 0, ...subtasks.map(createRow));
  }
  return rows;
}

/**
 * Lists the rows of the task list: the sort choice, then each section's heading and tasks. The
 * subtasks of an expanded task follow it, and have its key as their `parentKey`.
 * @param {string} query
 * @returns {{rows: object[], remainingCount: number, expandedIds: Set<string>,
 *   toggleExpanded: (taskId: string) => void}}
 */
export function useTaskRows(query) {
  const sections = useSelector((state) => selectSortedTaskSections(state, query));
  const [expandedIds, setExpandedIds] = useState(() => new Set());
  const subtaskLists = useSelector(
    (state) => [...expandedIds].map((id) => selectSubtasks(state, id)),
    shallowEqual,
  );
  const { done, ...openSections } = sections;
  return {
    rows: useMemo(
      () =>
        listRows(sections, new Map([...expandedIds].map((id, index) => [id, subtaskLists[index]]))),
      [sections, expandedIds, subtaskLists],
    ),
    remainingCount: Object.values(openSections).reduce((sum, tasks) => sum + tasks.length, 0),
    expandedIds,
    toggleExpanded: useCallback((taskId) => setExpandedIds((ids) => toggleMember(ids, taskId)), []),
  };
}
