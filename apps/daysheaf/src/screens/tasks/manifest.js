import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { DueTodayCard, OverdueCard, QuickAddCard } from './todayCards.js';
import { useRemainingText } from './useRemainingText.js';

const createTaskComponent = (exportName) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName });

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const tasksManifest = {
  id: 'tasks',
  title: 'Tasks',
  description: 'What’s left to do',
  icon: 'checkmark-circle',
  Screen: createTaskComponent('TasksScreen'),
  startupCollections: ['tasks'],
  useSummary: useRemainingText,
  recordTypes: [
    {
      collection: 'tasks',
      noun: 'task',
      isCreatable: true,
      Editor: createTaskComponent('TaskEditor'),
    },
    {
      collection: 'taskLists',
      noun: 'list',
      isCreatable: true,
      Editor: createTaskComponent('ListEditor'),
    },
  ],
  todayCards: [
    { id: 'quickAdd', Card: QuickAddCard, orderByFocus: { work: 0, personal: 0, both: 0 } },
    {
      id: 'overdueTasks',
      Card: OverdueCard,
      column: 'tasks',
      orderByFocus: { work: 20, personal: 10, both: 10 },
    },
    {
      id: 'dueTasks',
      Card: DueTodayCard,
      column: 'tasks',
      orderByFocus: { work: 30, personal: 20, both: 30 },
    },
  ],
};
