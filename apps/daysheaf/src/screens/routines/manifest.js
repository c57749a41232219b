import { updateStepTimers } from '@daysheaf/store';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import StepTimerNotifications from './StepTimerNotifications.js';
import { TodayRoutineCard, useRoutineSummary } from './todayCards.js';

const createRoutineComponent = (exportName) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName });

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const routinesManifest = {
  id: 'routines',
  title: 'Routines',
  description: 'Step by step',
  icon: 'list-circle',
  Screen: createRoutineComponent('RoutinesScreen'),
  useSummary: useRoutineSummary,
  Background: StepTimerNotifications,
  loadBackgroundThunk: async () => updateStepTimers(),
  recordTypes: [
    {
      collection: 'routines',
      noun: 'routine',
      isCreatable: true,
      Editor: createRoutineComponent('RoutineEditor'),
    },
    { collection: 'routineRuns', noun: 'run', Editor: createRoutineComponent('RunScreen') },
    {
      collection: 'routineHistory',
      noun: 'history',
      isExternal: true,
      Editor: createRoutineComponent('HistoryScreen'),
    },
  ],
  todayCards: [
    {
      id: 'routine',
      Card: TodayRoutineCard,
      column: 'tasks',
      orderByFocus: { work: 45, personal: 28, both: 38 },
    },
  ],
};
