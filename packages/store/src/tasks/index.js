export * from './taskSelectors.js';
export * from './taskThunks.js';
