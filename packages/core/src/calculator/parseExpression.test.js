import { describeCalculatorError } from './describeError.js';
import { parseExpression } from './parseExpression.js';

test.each([
  ['en-US', '$1,234.50 × 2 =\n', '1234.5 * 2'],
  ['en-US', '=3x4*5÷6/7−8–9', '3 * 4 * 5 / 6 / 7 - 8 - 9'],
  ['en-US', '+2(-£3)(4)5', '2 * ( - 3 ) * ( 4 ) * 5'],
  ['en-US', '2 - -3 + +4 * --5', '2 - - 3 + 4 * 5'],
  ['en-US', '1,5 + .5 + 1½', '1.5 + 0.5 + 1.5'],
  ['en-US', '2.5e-3 + 1e16', '0.0025 + 10000000000000000/1'],
  ['en-US', '12345678901234567', '12345678901234567/1'],
  ['en-US', '(200 + 10% *', '( 200 + 10 % *'],
  ['de-DE', '1.234,50 € + 19 %', '1234.5 + 19 %'],
  ['de-DE', '1.5 + 0.25', '1.5 + 0.25'],
  ['fr-FR', '1\u202f234,5\u00a0€ · 2', '1234.5 * 2'],
  ['de-CH', '1’234.5', '1234.5'],
  ['en-IN', '₹12,34,567', '1234567'],
  ['ar-EG', '١٬٢٣٤٫٥ + ١٠٪', '1234.5 + 10 %'],
])('%s reads %j', (languageTag, text, expectedTokens) => {
  expect(parseExpression(text, { languageTag })).toEqual({ tokens: expectedTokens.split(' ') });
});

test.each([
  ['', 'There’s no number to paste.'],
  ['$ (', 'There’s no number to paste.'],
  ['12 apples', 'Not pasted: “apples” isn’t a number or an operator.'],
  ['Infinity', 'Not pasted: “Infinity” isn’t a number or an operator.'],
  ['2^3', 'Not pasted: “^” isn’t a number or an operator.'],
  ['1 + 2 = 3', 'Not pasted: “=” isn’t a number or an operator.'],
  ['5😀', 'Not pasted: “😀” isn’t a number or an operator.'],
  ['2**3', 'Not pasted: “*” is out of place.'],
  ['1+2)', 'Not pasted: “)” is out of place.'],
  ['10 % 3', 'Not pasted: an operator is missing before “3”.'],
  ['$5 $6', 'Not pasted: an operator is missing before “6”.'],
  ['1..2', 'Not pasted: “1..2” isn’t a number.'],
  ['1,23,4', 'Not pasted: “1,23,4” could be read in more than one way.'],
  ['12 34', 'Not pasted: “12 34” could be read in more than one way.'],
  ['1,5 + 1,250', 'Not pasted: “1,250” could be read in more than one way.'],
  ['100\n200', 'Paste one line or cell at a time.'],
  ['100\t200', 'Paste one line or cell at a time.'],
  [
    '1e999999999',
    'This number is too large or too close to zero. The limits are 1e100 and 1e-100.',
  ],
  ['1'.repeat(101), 'A pasted number can have up to 100 characters.'],
  ['1+'.repeat(1_001), 'Paste up to 2,000 characters.'],
])('text that cannot be read names the cause (%#)', (text, message) => {
  const locale = { languageTag: 'en-US' };
  expect(describeCalculatorError(parseExpression(text, locale).error, locale)).toBe(message);
});
