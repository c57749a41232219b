import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { TodayGoalsCard, useGoalsSummary } from './todayCards.js';

const createGoalComponent = (exportName) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName });

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const goalsManifest = {
  id: 'goals',
  title: 'Goals',
  description: 'Track your progress',
  icon: 'flag',
  Screen: createGoalComponent('GoalsScreen'),
  startupCollections: ['goalEntries'],
  useSummary: useGoalsSummary,
  recordTypes: [
    {
      collection: 'goals',
      noun: 'goal',
      isCreatable: true,
      Editor: createGoalComponent('GoalRoute'),
    },
  ],
  todayCards: [
    {
      id: 'goals',
      Card: TodayGoalsCard,
      column: 'schedule',
      orderByFocus: { work: 50, personal: 50, both: 50 },
    },
  ],
};
