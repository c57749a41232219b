export * from './groupItems.js';
export * from './listText.js';
export * from './planItemWrites.js';
export { collapseSpaces } from './splitItemLines.js';
export * from './suggestions.js';
