export * from './editObject.js';
export * from './listEvents.js';
