// A spreadsheet that expects another separator ignores the quotes of a cell, so every separator
// and line break in it can start a cell too.
const SEPARATOR = '[,;|\\t\\r\\n]';
const PADDING = `(?:[^\\S\\t\\r\\n]|['"])*`;
const FORMULA_START = '[=+\\-@＝＋－＠]';
const RISK_AT_START = `(?=${PADDING}(?:${FORMULA_START}|[\\t\\r]))`;
const RISK_AFTER_SEPARATOR = `(?=${PADDING}${FORMULA_START})`;

const UNGUARDED_PATTERN = new RegExp(
  `^${RISK_AT_START}|(?<=${SEPARATOR})${RISK_AFTER_SEPARATOR}`,
  'g',
);
const GUARD_PATTERN = new RegExp(
  `^'${RISK_AT_START}|(?<=${SEPARATOR})'${RISK_AFTER_SEPARATOR}`,
  'g',
);

/**
 * Inserts an apostrophe wherever a spreadsheet could start reading a formula.
 * @param {string} text
 * @returns {string}
 */
export const addFormulaGuards = (text) => text.replace(UNGUARDED_PATTERN, "'");

/**
 * Inverse of `addFormulaGuards`.
 * @param {string} text
 * @returns {string}
 */
export const removeFormulaGuards = (text) => text.replace(GUARD_PATTERN, '');
