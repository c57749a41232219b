export { parseQuickAdd } from './parseQuickAdd.js';
export { prepareQuickAdd } from './prepareQuickAdd.js';
export { splitTaskLines } from './splitTaskLines.js';
