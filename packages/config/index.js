export * from './src/limits.js';
export * from './src/theme.js';
export * from './src/notifications.js';
