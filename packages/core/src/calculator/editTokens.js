import {
  canAppend,
  completeTokens,
  countOpenParentheses,
  expectsOperand,
  findOperandStart,
  isNegation,
  isOperator,
  isTypedNumber,
} from './tokens.js';

/** @typedef {import('./tokens.js').Token} Token */

const replaceLast = (tokens, token) => [...tokens.slice(0, -1), token];

/** @type {(tokens: Token[], token: Token) => Token[]} After an operand, inserts `*` first. */
export const startOperand = (tokens, token) =>
  expectsOperand(tokens) ? [...tokens, token] : [...tokens, '*', token];

/** @type {(tokens: Token[]) => Token[]} Negates the last operand, or the one that is expected. */
export function toggleSign(tokens) {
  const index = expectsOperand(tokens) ? tokens.length : findOperandStart(tokens);
  const head = tokens.slice(0, index);
  const signedHead = isNegation(tokens, index - 1) ? head.slice(0, -1) : [...head, '-'];
  return [...signedHead, ...tokens.slice(index)];
}

function appendToNumber(tokens, character) {
  const lastToken = tokens.at(-1);
  if (!isTypedNumber(lastToken)) return startOperand(tokens, character === '.' ? '0.' : character);
  const isLeadingZero = lastToken === '0' && character !== '.';
  return replaceLast(tokens, isLeadingZero ? character : lastToken + character);
}

function appendOperator(tokens, operator) {
  if (!expectsOperand(tokens)) return [...tokens, operator];
  if (operator === '-' && tokens.at(-1) !== '+') return toggleSign(tokens);
  const keptTokens = tokens.slice(0, tokens.findLastIndex((token) => !isOperator(token)) + 1);
  if (keptTokens.length === 0) return ['0', operator];
  return keptTokens.at(-1) === '(' ? keptTokens : [...keptTokens, operator];
}

function deleteLast(tokens) {
  const lastToken = tokens.at(-1);
  const hasMoreDigits = isTypedNumber(lastToken) && lastToken.length > 1;
  return hasMoreDigits ? replaceLast(tokens, lastToken.slice(0, -1)) : tokens.slice(0, -1);
}

/**
 * @param {Token[]} tokens
 * @param {string} key A digit, one of `. + - * / ( ) %`, `sign` or `backspace`.
 * @returns {Token[]} `tokens` after the key, without regard to limits.
 */
export function editTokens(tokens, key) {
  if (key === 'backspace') return deleteLast(tokens);
  if (key === 'sign') return toggleSign(tokens);
  if (key === '(') return startOperand(tokens, key);
  if (key === ')' || key === '%') return canAppend(tokens, key) ? [...tokens, key] : tokens;
  return isOperator(key) ? appendOperator(tokens, key) : appendToNumber(tokens, key);
}

/**
 * @param {Token[]} tokens They expect an operand.
 * @param {Token[]} insertedTokens Not empty.
 * @returns {Token[]} `tokens` followed by `insertedTokens` as one operand, in parentheses if needed.
 */
export function appendOperand(tokens, insertedTokens) {
  const isNegative = insertedTokens[0] === '-';
  const unsignedTokens = insertedTokens.slice(Number(isNegative));
  const isComplete = !expectsOperand(unsignedTokens) && countOpenParentheses(unsignedTokens) === 0;
  if (isComplete && findOperandStart(unsignedTokens) === 0) {
    return [...(isNegative ? toggleSign(tokens) : tokens), ...unsignedTokens];
  }
  return [...tokens, '(', ...completeTokens(insertedTokens), ')'];
}
