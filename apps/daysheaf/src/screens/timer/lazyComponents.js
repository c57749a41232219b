export { default as RingingTimer } from './RingingTimer.js';
export { default as TimerReconciler } from './TimerReconciler.js';
export { default as TimerScreen } from './TimerScreen.js';
export { reconcileTimers } from './timerThunks.js';
