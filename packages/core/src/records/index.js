export * from './advanceHead.js';
export * from './coalesceEdits.js';
export * from './collections.js';
export * from './compareRecords.js';
export * from './createEdit.js';
export * from './createConflictCopy.js';
export * from './documentPaths.js';
export { recordIdSchema } from './fieldSchemas.js';
export * from './mergeEdits.js';
export {
  addMissingDefaults,
  getFieldsUpdatedAt,
  getRecordKey,
  isPurgedRecord,
  omitDetachedField,
  pickFields,
} from './recordContent.js';
export * from './validateFields.js';
export * from './validateRecord.js';
