import Fraction from 'fraction.js';
import { formatRational, getNumberSymbols, localiseDigits } from '../numbers/index.js';
import { isNegation, isNumber, isOperator, isTypedNumber } from './tokens.js';

const OPERATOR_SIGNS = { '+': '+', '-': '−', '*': '×', '/': '÷' };
const LEFT_TO_RIGHT_MARK = '\u200e';

// A typed number keeps its decimal mark and trailing zeros.
function formatTypedNumber(token, locale) {
  const [integer, decimals] = token.split('.');
  const integerText = formatRational(new Fraction(integer), locale);
  if (decimals === undefined) return integerText;
  return integerText + getNumberSymbols(locale).decimal + localiseDigits(decimals, locale);
}

/**
 * @param {import('./tokens.js').Token[]} tokens
 * @param {{languageTag: string}} locale
 * @returns {string} The expression for display, such as "1,200 × −(3 + 4%)".
 */
export function formatTokens(tokens, locale) {
  const parts = tokens.map((token, index) => {
    if (isTypedNumber(token)) return formatTypedNumber(token, locale);
    if (isNumber(token)) return formatRational(new Fraction(token), locale);
    if (!isOperator(token)) return token;
    return isNegation(tokens, index) ? OPERATOR_SIGNS[token] : ` ${OPERATOR_SIGNS[token]} `;
  });
  // The bidirectional algorithm would order operands in Arabic-Indic digits from right to left.
  const hasLatinDigits = getNumberSymbols(locale).digits[0] === '0';
  return parts.join(hasLatinDigits ? '' : LEFT_TO_RIGHT_MARK).trimEnd();
}
