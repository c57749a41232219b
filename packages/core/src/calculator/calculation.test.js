import {
  EMPTY_CALCULATION,
  formatDisplay,
  insertTokens,
  isUnfinishedExpression,
  parseExpression,
} from './index.js';
import { pressKeys } from './testSupport/pressKeys.js';

const ENGLISH = { languageTag: 'en-US' };
const GERMAN = { languageTag: 'de-DE' };
const getDisplay = (keys, locale = ENGLISH) => formatDisplay(pressKeys(keys), locale);

test('U1: results have no rounding error, also when they are carried on', () => {
  expect(getDisplay('4300.15-4299.21=').result).toBe('0.94');
  expect(getDisplay('100/3=').result).toBe('33.3333333333333');
  expect(getDisplay('100/3= *3=').result).toBe('100');
  expect(getDisplay('100/3= *3= -100=').result).toBe('0');
  expect(getDisplay('100/3*3-100=').result).toBe('0');
});

test('U2: de-DE has a decimal comma', () => {
  const expected = { expression: '1,5 + 2,25', result: '3,75' };
  expect(getDisplay('1.5+2.25=', GERMAN)).toMatchObject(expected);
  const { tokens } = parseExpression('1,5 + 2,25', GERMAN);
  expect(formatDisplay(insertTokens(EMPTY_CALCULATION, tokens), GERMAN)).toMatchObject(expected);
});

test.each([
  ['', '0', ''],
  ['007', '7', ''],
  ['.50', '0.50', ''],
  ['1234567.', '1,234,567.', ''],
  ['1,000+5', '1,000 + 5', '1,005'],
  ['1,234,567.5', '1,234,567.5', ''],
  ['12,34,567', '1,234,567', ''],
  ['1,0±00', '−1,000', ''],
  ['1,5+2,25', '1.5 + 2.25', '3.75'],
  ['3,14159+0,125+1234,567', '3.14159 + 0.125 + 1,234.567', '1,237.83359'],
  ['2=,5', '0.5', ''],
  ['1,5,.2', '1.52', ''],
  ['2+3*4', '2 + 3 × 4', '14'],
  ['8/4/2-1-1', '8 ÷ 4 ÷ 2 − 1 − 1', '-1'],
  ['2*(3+(4=', '2 × (3 + (4))', '14'],
  ['6/2(1+2)3', '6 ÷ 2 × (1 + 2) × 3', '27'],
  ['2+3*(=', '2 + 3', '5'],
  ['2)+()', '2 + (', ''],
  ['200+10%', '200 + 10%', '220'],
  ['200-10%-10%', '200 − 10% − 10%', '162'],
  ['200*10%', '200 × 10%', '20'],
  ['200/10%', '200 ÷ 10%', '2,000'],
  ['200+10%*50', '200 + 10% × 50', '205'],
  ['200+(4+6)%±', '200 + −(4 + 6)%', '180'],
  ['%50%%8', '50% × 8', '4'],
  ['5+*/2', '5 ÷ 2', '2.5'],
  ['5*-2', '5 × −2', '-10'],
  ['5--2', '5 − −2', '7'],
  ['5+-2', '5 − 2', '3'],
  ['5*-+2', '5 + 2', '7'],
  ['*2', '0 × 2', '0'],
  ['±5±±', '−5', ''],
  ['0±=', '−0', '0'],
  ['12+34<<<<', '1', ''],
  ['12+34C', '0', ''],
  ['2+3==', '2 + 3', '5'],
  ['2+3=7', '7', ''],
  ['2+3=(7', '(7', '7'],
  ['2+3=<0', '2 + 30', '32'],
  ['2-5=±*2', '3 × 2', '6'],
  ['2/3=+<<', '0', ''],
  ['5/0', '5 ÷ 0', ''],
  ['999999999999999+1', '999,999,999,999,999 + 1', '1e15'],
])('the keys "%s" show "%s" and "%s"', (keys, expression, result) => {
  const display = getDisplay(keys);
  expect({ ...display, result: display.result.replace('−', '-') }).toMatchObject({
    expression,
    result,
    message: '',
  });
});

test.each([
  ['5/(2-2)', '=', 'You can’t divide by zero.'],
  ['0/0', '=', 'You can’t divide by zero.'],
  [`1${'*1000000000'.repeat(12)}`, '=', 'The result is too large. The limit is 1e100.'],
  [`1${'/1000000000'.repeat(12)}`, '=', 'The result is too close to zero. The limit is 1e-100.'],
  ['1234567890.12345', '6', 'A number can have up to 15 digits.'],
  ['1.5', '.', 'This number already has a decimal mark.'],
  ['1+'.repeat(100), '1', 'A calculation can have up to 200 numbers and signs.'],
  ['('.repeat(20), '(', 'Up to 20 brackets can be open at once.'],
])('a refused key keeps the expression (%#)', (keys, refusedKey, message) => {
  const calculation = pressKeys(keys + refusedKey);
  expect(calculation.tokens).toEqual(pressKeys(keys).tokens);
  expect(formatDisplay(calculation, ENGLISH).message).toBe(message);
  expect(pressKeys('<', calculation).error).toBeUndefined();
});

test('a long chain of results stays bounded in size and accurate', () => {
  const grown = pressKeys(`1000${'*1.0001='.repeat(1_000)}`);
  expect(grown.tokens[0].length).toBeLessThan(410);
  // 1000 × 1.0001^1000 is 1105.16539260323269…
  expect(formatDisplay(grown, ENGLISH).result).toBe('1,105.16539260323');
  expect(formatDisplay(pressKeys('/1.0001='.repeat(1_000), grown), ENGLISH).result).toBe('1,000');
});

test.each([
  ['', '1+2', '1 + 2', false],
  ['7', '1+2', '1 + 2', false],
  ['7*8=', '1+2', '1 + 2', false],
  ['7*8', '1+2', '1 + 2', true],
  ['7*', '1+2', '7 × (1 + 2)', false],
  ['7*', '(1+2', '7 × ((1 + 2))', false],
  ['7*-', '-2', '7 × 2', false],
  ['200+', '10%', '200 + 10%', false],
])('after "%s", inserting "%s" gives "%s"', (keys, insertedKeys, expression, isWorkReplaced) => {
  const calculation = insertTokens(pressKeys(keys), pressKeys(insertedKeys).tokens);
  expect(formatDisplay(calculation, ENGLISH).expression).toBe(expression);
  expect(isUnfinishedExpression(pressKeys(keys))).toBe(isWorkReplaced);
});

test('operands in Arabic-Indic digits stay in order', () => {
  expect(getDisplay('1.5-2', { languageTag: 'ar-EG' }).expression).toBe('١٫٥\u200e − \u200e٢');
});
