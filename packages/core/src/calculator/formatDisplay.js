import { describeCalculatorError } from './describeError.js';
import { evaluateTokens } from './evaluateTokens.js';
import { formatTokens } from './formatTokens.js';
import {
  completeTokens,
  convertValueToTokens,
  countOpenParentheses,
  isSingleNumber,
} from './tokens.js';

function formatLiveResult(tokens, locale) {
  const completedTokens = completeTokens(tokens);
  if (completedTokens.length === 0 || isSingleNumber(completedTokens)) return '';
  // "5 ÷ 0" may be on its way to "5 ÷ 0.5", so only Equals reports an error.
  const { value } = evaluateTokens(completedTokens);
  return value ? formatTokens(convertValueToTokens(value), locale) : '';
}

/**
 * @param {import('./calculation.js').Calculation} calculation
 * @param {{languageTag: string}} locale
 * @returns {{expression: string, closers: string, result: string, message: string}} `closers` are
 *   the parentheses that Equals would add. Only `expression` is never empty.
 */
export function formatDisplay({ tokens, source, error }, locale) {
  return {
    expression: formatTokens(source ?? (tokens.length > 0 ? tokens : ['0']), locale),
    closers: ')'.repeat(countOpenParentheses(tokens)),
    result: source ? formatTokens(tokens, locale) : formatLiveResult(tokens, locale),
    message: error ? describeCalculatorError(error, locale) : '',
  };
}
