export * from './src/limits.js';
export * from './src/theme.js';
