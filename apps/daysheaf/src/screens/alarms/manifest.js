import { createLazyComponent } from '../../shared/createLazyComponent.js';
import NextAlarmCard from './NextAlarmCard.js';
import AlarmGate from './ringing/AlarmGate.js';
import { useAlarmSummary } from './useNextRing.js';

const createAlarmComponent = (exportName) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName });

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const alarmsManifest = {
  id: 'alarms',
  title: 'Alarms',
  description: 'Wake up on time',
  icon: 'alarm',
  Screen: createAlarmComponent('AlarmsScreen'),
  Gate: AlarmGate,
  useSummary: useAlarmSummary,
  recordTypes: [
    {
      collection: 'alarms',
      noun: 'alarm',
      isCreatable: true,
      Editor: createAlarmComponent('AlarmEditor'),
    },
  ],
  todayCards: [
    {
      id: 'nextAlarm',
      Card: NextAlarmCard,
      column: 'schedule',
      orderByFocus: { work: 60, personal: 60, both: 60 },
    },
  ],
};
