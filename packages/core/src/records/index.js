export * from './coalesceEdits.js';
export * from './collections.js';
export * from './createEdit.js';
export * from './createConflictCopy.js';
export * from './mergeEdits.js';
export { addMissingDefaults, getRecordKey, isPurgedRecord } from './recordContent.js';
export * from './validateFields.js';
export * from './validateRecord.js';
