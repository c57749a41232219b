// One lazy chunk. `useLockFlow` calls each function with a `Flow` (steps.js) and its options.
export { default as StepForm } from './StepForm.js';
export * from './accessFlows.js';
export * from './settingsFlows.js';
