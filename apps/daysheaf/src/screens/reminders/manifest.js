import { createLazyComponent } from '../../shared/createLazyComponent.js';
import RemindersCard from './RemindersCard.js';
import { useReminderSummary } from './useReminderSummary.js';

const createReminderComponent = (exportName) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName });

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const remindersManifest = {
  id: 'reminders',
  title: 'Reminders',
  description: 'Once or on repeat',
  icon: 'notifications',
  Screen: createReminderComponent('RemindersScreen'),
  useSummary: useReminderSummary,
  recordTypes: [
    {
      collection: 'reminders',
      noun: 'reminder',
      isCreatable: true,
      Editor: createReminderComponent('ReminderEditor'),
    },
  ],
  todayCards: [
    {
      id: 'reminders',
      Card: RemindersCard,
      column: 'tasks',
      orderByFocus: { work: 35, personal: 25, both: 35 },
    },
  ],
};
