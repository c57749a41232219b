import { LIMITS } from '@daysheaf/config';
import { appendOperand, editTokens } from './editTokens.js';
import { evaluateTokens } from './evaluateTokens.js';
import { convertTypedText, editTypedText } from './groupedNumbers.js';
import {
  completeTokens,
  convertValueToTokens,
  countDigits,
  expectsOperand,
  findExceededLimit,
  isSingleNumber,
  isTypedNumber,
} from './tokens.js';

/** @typedef {import('./tokens.js').Token} Token */

/**
 * @typedef {object} Calculation
 * @property {Token[]} tokens The expression, or the result after Equals.
 * @property {Token[] | null} source After Equals, the expression whose result is in `tokens`.
 * @property {string} [typedText] The last number as it was typed, while that has a grouping mark.
 * @property {{reason: string, text?: string}} [error] Why the last input changed nothing.
 */

/** @type {Calculation} */
export const EMPTY_CALCULATION = Object.freeze({ tokens: [], source: null });

const refuseInput = (calculation, reason) => ({ ...calculation, error: { reason } });

function acceptTokens(calculation, tokens) {
  const exceededLimit = findExceededLimit(tokens);
  return exceededLimit ? refuseInput(calculation, exceededLimit) : { tokens, source: null };
}

function finishCalculation(calculation) {
  if (calculation.source) return { tokens: calculation.tokens, source: calculation.source };
  const source = completeTokens(calculation.tokens);
  if (source.length === 0) return EMPTY_CALCULATION;
  const { value, error } = evaluateTokens(source);
  return error ? refuseInput(calculation, error) : { tokens: convertValueToTokens(value), source };
}

function startGroupedNumber(calculation) {
  const next = pressKey(calculation, '.');
  return next.error ? next : { ...next, typedText: next.tokens.at(-1).replace('.', ',') };
}

function editGroupedNumber(calculation, key) {
  const typedText = editTypedText(calculation.typedText, key);
  if (typedText === null) return refuseInput(calculation, 'secondDecimal');
  const tokens = [...calculation.tokens.slice(0, -1), convertTypedText(typedText)];
  return { tokens, source: null, ...(typedText.includes(',') && { typedText }) };
}

/**
 * After Equals, a number or `(` starts a new calculation, `backspace` reopens the expression, and
 * any other key continues from the exact result.
 * @param {Calculation} calculation
 * @param {string} key `=`, `clear`, `,` for the locale's grouping mark, or a key of `editTokens`.
 * @returns {Calculation}
 */
export function pressKey(calculation, key) {
  const { tokens, source, typedText } = calculation;
  if (key === 'clear') return EMPTY_CALCULATION;
  if (key === '=') return finishCalculation(calculation);
  if (source && key === ')') return { tokens, source };
  if (source && key === 'backspace') return { tokens: source, source: null };
  if (source && /^[\d.(]$/.test(key)) return pressKey(EMPTY_CALCULATION, key);

  const typedToken = isTypedNumber(tokens.at(-1)) ? tokens.at(-1) : '';
  if (/^\d$/.test(key) && countDigits(typedToken) >= LIMITS.calculatorDigitCount) {
    return refuseInput(calculation, 'tooManyDigits');
  }
  if (typedText && /^([\d.,]|backspace)$/.test(key)) return editGroupedNumber(calculation, key);
  if (key === ',') return startGroupedNumber(calculation);
  if (key === '.' && typedToken.includes('.')) return refuseInput(calculation, 'secondDecimal');
  const next = acceptTokens(calculation, editTokens(tokens, key));
  return typedText && key === 'sign' ? { ...next, typedText } : next;
}

/**
 * Inserts pasted or reused tokens where an operand is expected. Otherwise they replace the
 * calculation.
 * @param {Calculation} calculation
 * @param {Token[]} insertedTokens They contain a number.
 * @returns {Calculation}
 */
export function insertTokens(calculation, insertedTokens) {
  const { tokens } = calculation;
  const isAppended = tokens.length > 0 && expectsOperand(tokens);
  return acceptTokens(
    calculation,
    isAppended ? appendOperand(tokens, insertedTokens) : insertedTokens,
  );
}

/** @type {(calculation: Calculation) => boolean} Whether `insertTokens` would discard work. */
export const isUnfinishedExpression = ({ tokens, source }) =>
  !source && !expectsOperand(tokens) && !isSingleNumber(tokens);
