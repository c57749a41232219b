export * from './noteDocuments.js';
