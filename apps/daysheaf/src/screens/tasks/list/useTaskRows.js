import { TASK_SECTION_IDS } from '@daysheaf/core';
import { selectSortedTaskSections, selectSubtasks } from '@daysheaf/store';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { toggleMember } from '../../../shared/toggleMember.js';

function listRows(sections, expandedSubtasks) {
  const rows = [{ key: 'sort:', type: 'sort' }];
  for (const sectionId of TASK_SECTION_IDS) {
    const tasks = sections[sectionId];
    if (tasks.length > 0)
      rows.push({ key: `heading:${sectionId}`, type: 'heading', sectionId, tasks });
    for (const task of tasks) {
      rows.push({ key: task.id, type: 'task', sectionId, parentKey: null, task });
      if (expandedSubtasks.size === 0) continue;
      for (const subtask of expandedSubtasks.get(task.id) ?? []) {
        const key = `${task.id}/${subtask.id}`;
        rows.push({ key, type: 'task', sectionId, parentKey: task.id, task: subtask });
      }
    }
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
