// Import this module only with `import()`. Metro loads code that two lazy chunks share before Today.
export * from './backupImages.js';
export * from './createImageWriter.js';
export * from './imageAccess.js';
export * from './startImageWorker.js';
