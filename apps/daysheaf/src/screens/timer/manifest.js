import { createLazyComponent } from '../../shared/createLazyComponent.js';
import TimerGate from './TimerGate.js';
import { useTimerSummary } from './useTimerSummary.js';

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const timerManifest = {
  id: 'timer',
  title: 'Timer',
  description: 'Count down',
  icon: 'hourglass',
  Screen: createLazyComponent(() => import('./lazyComponents.js'), { exportName: 'TimerScreen' }),
  Gate: TimerGate,
  useSummary: useTimerSummary,
  loadBackgroundThunk: async () => (await import('./lazyComponents.js')).reconcileTimers(),
};
