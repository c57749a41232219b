export * from './mailTypes.js';
