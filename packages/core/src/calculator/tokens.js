import { LIMITS } from '@daysheaf/config';

/**
 * @typedef {string} Token One of `+ - * / ( ) %`, a typed number such as `12.50` or `3.`, or an
 *   exact value such as `100/3`. Numbers have no sign: a `-` where an operand is expected negates
 *   it. A list of tokens is always a prefix of a valid expression.
 */

/** @type {(token?: Token) => boolean} */
export const isOperator = (token) => ['+', '-', '*', '/'].includes(token);

/** @type {(token?: Token) => boolean} */
export const isNumber = (token = '') => /^\d/.test(token);

/** @type {(token?: Token) => boolean} Whether `token` is a number whose digits can be edited. */
export const isTypedNumber = (token) => isNumber(token) && !token.includes('/');

/** @type {(tokens: Token[], index?: number) => boolean} Whether an operand is due at `index`. */
export const expectsOperand = (tokens, index = tokens.length) =>
  index === 0 || tokens[index - 1] === '(' || isOperator(tokens[index - 1]);

/** @type {(tokens: Token[], index: number) => boolean} Whether the token is a unary minus. */
export const isNegation = (tokens, index) => tokens[index] === '-' && expectsOperand(tokens, index);

/** @type {(tokens: Token[]) => boolean} Whether `tokens` are one number, with or without a sign. */
export const isSingleNumber = (tokens) =>
  tokens.length === (tokens[0] === '-' ? 2 : 1) && isNumber(tokens.at(-1));

/** @type {(token: Token) => number} The digits of a typed number, without a leading zero. */
export const countDigits = (token) => token.replace(/^0|\./g, '').length;

const getDepthChange = (token) => Number(token === '(') - Number(token === ')');

/** @type {(tokens: Token[]) => number} */
export const countOpenParentheses = (tokens) =>
  tokens.reduce((depth, token) => depth + getDepthChange(token), 0);

/** @type {(tokens: Token[]) => number} The first index of the last operand, after its sign. */
export function findOperandStart(tokens) {
  let index = tokens.length - (tokens.at(-1) === '%' ? 2 : 1);
  let depth = getDepthChange(tokens[index]);
  while (depth < 0) depth += getDepthChange(tokens[--index]);
  return index;
}

/** @type {(tokens: Token[], token: Token) => boolean} Whether the grammar allows `token` next. */
export function canAppend(tokens, token) {
  if (expectsOperand(tokens)) {
    if (token === '-') return !isNegation(tokens, tokens.length - 1);
    return token === '(' || isNumber(token);
  }
  if (token === ')') return countOpenParentheses(tokens) > 0;
  return token === '%' ? tokens.at(-1) !== '%' : isOperator(token);
}

/** @type {(tokens: Token[]) => Token[]} Drops what awaits an operand, and closes parentheses. */
export function completeTokens(tokens) {
  let length = tokens.length;
  while (length > 0 && expectsOperand(tokens, length)) length -= 1;
  const keptTokens = tokens.slice(0, length);
  return [...keptTokens, ...Array(countOpenParentheses(keptTokens)).fill(')')];
}

/**
 * @param {Token[]} tokens
 * @returns {'tooLong' | 'tooDeep' | null} The limit that `tokens` exceed. Closing parentheses do
 *   not count, so `completeTokens` never exceeds one.
 */
export function findExceededLimit(tokens) {
  const tokenCount = tokens.filter((token) => token !== ')').length;
  if (tokenCount > LIMITS.calculatorTokenCount) return 'tooLong';
  let depth = 0;
  for (const token of tokens) {
    depth += getDepthChange(token);
    if (depth > LIMITS.calculatorNestingDepth) return 'tooDeep';
  }
  return null;
}

/** @type {(value: import('fraction.js').default) => Token[]} */
export const convertValueToTokens = ({ s, n, d }) => (s < 0 ? ['-', `${n}/${d}`] : [`${n}/${d}`]);
