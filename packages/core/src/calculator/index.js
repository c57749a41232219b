export {
  EMPTY_CALCULATION,
  insertTokens,
  isUnfinishedExpression,
  pressKey,
} from './calculation.js';
export { evaluateTokens } from './evaluateTokens.js';
export { formatDisplay } from './formatDisplay.js';
export { formatTokens } from './formatTokens.js';
export { addEntry, isNewResult, restoreEntries } from './history.js';
export { parseExpression } from './parseExpression.js';
export { CALCULATION_SCHEMA, HISTORY_SCHEMA } from './storedFormat.js';
