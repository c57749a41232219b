export { parseQuickAdd } from './parseQuickAdd.js';
export { splitTaskLines } from './splitTaskLines.js';
