export * from './routineCollections.js';
export * from './routineStatus.js';
