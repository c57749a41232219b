export * from './noteThunks.js';
