import { LIMITS } from '@daysheaf/config';
import {
  formatRational,
  getNumberSymbols,
  normaliseCharacters,
  parseNumber,
} from '../numbers/index.js';
import { startOperand, toggleSign } from './editTokens.js';
import {
  canAppend,
  convertValueToTokens,
  countDigits,
  expectsOperand,
  isNumber,
} from './tokens.js';

const NUMBER_PATTERN = /[\d.,٫¼-¾⅐-⅞](?:[\d.,٫¼-¾⅐-⅞]|[ '٬](?=[\d¼-¾⅐-⅞]))*(?:[eE][+-]?\d+)?/u;
// A number, else a word, else one character.
const LEXEME_PATTERN = new RegExp(`(${NUMBER_PATTERN.source})|[A-Za-z]+|\\S`, 'gu');
const CURRENCY_SIGN_PATTERN = /^[$¢-¥֏؋৳฿៛₠-₿﷼＄￠￡￥￦]$/;
const SYMBOL_ALIASES = new Map(
  Object.entries({
    '*': '*×xX·⋅',
    '/': '/÷',
    '+': '+',
    '-': '-',
    '(': '(',
    ')': ')',
    '%': '%٪',
  }).flatMap(([token, aliases]) => Array.from(aliases, (alias) => [alias, token])),
);

const createError = (reason, text) => ({ error: { reason, text } });

// A number that could have been typed stays editable.
function convertValueToToken(value) {
  const text = formatRational(value, { languageTag: 'en-US' }, { isGrouped: false });
  const isTypeable = !text.includes('e') && countDigits(text) <= LIMITS.calculatorDigitCount;
  return isTypeable && value.equals(text) ? text : convertValueToTokens(value)[0];
}

// In de-DE, "1.5" is 1.5 and "1.250" is 1250. Together, one of the readings must be wrong.
function findAmbiguousNumber(lexemes, locale) {
  const { group } = getNumberSymbols(locale);
  const candidates = lexemes.filter(({ text, value }) => value && group && text.includes(group));
  const groupedNumbers = candidates.filter(
    ({ text, value }) =>
      !value.equals(0) && parseNumber(text.replaceAll(group, ''), locale).value?.equals(value),
  );
  return groupedNumbers.length < candidates.length ? groupedNumbers[0] : undefined;
}

// Returns null where `token` is out of place. "10 % 3" is, since it could mean a remainder.
function appendToken(tokens, token) {
  if (expectsOperand(tokens) && token === '+') return tokens;
  if (expectsOperand(tokens) && token === '-') return toggleSign(tokens);
  if (canAppend(tokens, token)) return [...tokens, token];
  const isImplicitProduct = token === '(' || (isNumber(token) && tokens.at(-1) === ')');
  return isImplicitProduct ? startOperand(tokens, token) : null;
}

/**
 * Parses pasted text: numbers as `parseNumber` reads them, operators and their common variants,
 * and an optional `=` at either end. Currency signs are ignored. The expression may be unfinished.
 * @param {string} text
 * @param {{languageTag: string}} locale
 * @returns {{tokens: import('./tokens.js').Token[]} | {error: {reason: string, text?: string}}}
 *   `error.text` is the offending part.
 */
export function parseExpression(text, locale) {
  if (text.length > LIMITS.calculatorPasteLength) return createError('pasteTooLong');
  if (/[\n\r\t]/.test(text.trim())) return createError('severalLines');
  const plainText = normaliseCharacters(text, locale).replace(/^ *=|= *$/g, '');
  const lexemes = Array.from(plainText.matchAll(LEXEME_PATTERN), ([lexeme, number]) => ({
    text: lexeme,
    ...(number && parseNumber(number, locale)),
  })).filter((lexeme) => !CURRENCY_SIGN_PATTERN.test(lexeme.text));

  let tokens = [];
  for (const { text: part, value, error } of lexemes) {
    if (error) return createError(error === 'tooLong' ? 'numberTooLong' : error, part);
    const token = value ? convertValueToToken(value) : SYMBOL_ALIASES.get(part);
    if (!token) return createError('unknownText', part);
    tokens = appendToken(tokens, token);
    if (!tokens) return createError(value ? 'missingOperator' : 'misplacedSymbol', part);
  }
  const ambiguousNumber = findAmbiguousNumber(lexemes, locale);
  if (ambiguousNumber) return createError('ambiguous', ambiguousNumber.text);
  return tokens.some(isNumber) ? { tokens } : createError('noNumber');
}
