export * from './collections.js';
export * from './validateFields.js';
