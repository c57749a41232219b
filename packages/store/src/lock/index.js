export { selectNoteKeys } from './noteKeySelectors.js';
export * from './openNoteKeys.js';
export { refreshPasscodeDelay } from './passcodeAttempts.js';
export * from './writeNoteKeys.js';
