// Import this module only with `import()`. Metro loads code that two lazy chunks share before Today.
export * from './envelopes.js';
export * from './keyWraps.js';
