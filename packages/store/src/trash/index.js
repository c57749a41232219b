export * from './emptyTrash.js';
export * from './trashSelectors.js';
