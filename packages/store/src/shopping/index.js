export * from './shoppingSelectors.js';
export * from './shoppingThunks.js';
