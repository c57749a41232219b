import fc from 'fast-check';
import {
  describeNumberError,
  formatRational,
  Fraction,
  getNumberSymbols,
  isIncompleteNumber,
  isInRange,
  parseNumber,
} from './index.js';

const LANGUAGE_TAGS = [
  ...['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'es-ES', 'ar-EG', 'fa-IR'],
  ...['he-IL', 'pt-PT', 'bn-BD', 'ff-Adlm', 'en-US-u-va-posix'],
];
const EN_US = { languageTag: 'en-US' };

const assertProperty = (property) => fc.assert(property, { seed: 8, numRuns: 300 });

/** Decimal texts with at most 15 significant digits. */
const createDecimals = (min, max) =>
  fc
    .tuple(fc.bigInt({ min: 1n - 10n ** 15n, max: 10n ** 15n - 1n }), fc.integer({ min, max }))
    .map(([mantissa, exponent]) => `${mantissa}e${exponent}`);

describe('parseNumber', () => {
  test.each([
    ['de-DE', '1,5', '1.5'],
    ['de-DE', '1.5', '1.5'],
    ['de-DE', '1.500', '1500'],
    ['de-DE', '0.500', '0.5'],
    ['de-DE', '1234.567', '1234.567'],
    ['de-DE', '1.234.567,89', '1234567.89'],
    ['de-DE', '1,', '1'],
    ['en-US', '1,5', '1.5'],
    ['en-US', '1,500', '1500'],
    ['en-US', '1.500', '1.5'],
    ['en-US', ' +.5 ', '0.5'],
    ['en-US', '− 40', '-40'],
    ['en-US', '-0', '0'],
    ['en-US', '007', '7'],
    ['en-US', '1 000 000', '1000000'],
    ['en-US', '1.5E+3', '1500'],
    ['en-US', '1e100', '1e100'],
    ['en-US', '-1e-100', '-1e-100'],
    ['en-US', '1/3', '1/3'],
    ['en-US', '-1 1/2', '-1.5'],
    ['en-US', '½', '0.5'],
    ['en-US', '1½', '1.5'],
    ['en-US', '-2 ¾', '-2.75'],
    ['en-US', '１２．５', '12.5'],
    ['en-IN', '12,34,567.5', '1234567.5'],
    ['fr-FR', '1 234,5', '1234.5'],
    ['fr-FR', '1 234.5', '1234.5'],
    ['de-CH', '1’234.5', '1234.5'],
    ['de-CH', "1'234,5", '1234.5'],
    ['ar-EG', '\u061c-١٬٢٣٤٫٥', '-1234.5'],
    ['ar-EG', '1.5', '1.5'],
    ['fa-IR', '۱۲٫۵', '12.5'],
  ])('in %s reads "%s" as %s', (languageTag, text, expected) => {
    expect(parseNumber(text, { languageTag })).toEqual({ value: new Fraction(expected) });
  });

  test.each([
    ...['', ' \n'].map((text) => ['en-US', text, 'empty']),
    ...['abc', '12 kg', 'NaN', 'Infinity', '0x10', '1_000', '2²', '--1', '1-', '.', 'e5', '1/0']
      .concat(['1..5', '½5', '1.5½', '0.(3)', '1:2'])
      .map((text) => ['en-US', text, 'notANumber']),
    ...['1.2.3', '1,23,4', '1.234,5', '1 5', '1 500/3', '1,234e5'].map((text) => [
      'en-US',
      text,
      'ambiguous',
    ]),
    ['fr-FR', '1.500', 'ambiguous'],
    ['de-CH', '1,500', 'ambiguous'],
    ['de-DE', '1,234.5', 'ambiguous'],
    ...['1.1e100', '9e-101', '1e999999999', '1e-999999999'].map((text) => [
      'en-US',
      text,
      'outOfRange',
    ]),
  ])('in %s refuses "%s" as %s', (languageTag, text, error) => {
    expect(parseNumber(text, { languageTag })).toEqual({ error });
  });

  test('refuses a megabyte of digits by its length', () => {
    expect(parseNumber('9'.repeat(1_000_000), EN_US)).toEqual({ error: 'tooLong' });
  });

  test('returns a value in range or a described error for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0011259.,٫ '-+e/½\n"), maxLength: 9 });
    fc.assert(
      fc.property(texts, fc.constantFrom(...LANGUAGE_TAGS), (text, languageTag) => {
        const { value, error } = parseNumber(text, { languageTag });
        return error ? describeNumberError(error, { languageTag }).endsWith('.') : isInRange(value);
      }),
      { seed: 8, numRuns: 10_000 },
    );
  });
});

describe('isIncompleteNumber', () => {
  test.each(['-1,234,567.5', '-.5e-12', '1 3/16', '12 345'])(
    'accepts each prefix of "%s"',
    (text) => {
      const prefixes = Array.from(text, (_, index) => text.slice(0, index));
      const refused = prefixes.filter(
        (prefix) => parseNumber(prefix, EN_US).error && !isIncompleteNumber(prefix, EN_US),
      );
      expect(refused).toEqual([]);
    },
  );

  test.each(['1', 'a', '1/0', '1.2.', '--', '1e999'])('is false for "%s"', (text) => {
    expect(isIncompleteNumber(text, EN_US)).toBe(false);
  });
});

describe('formatRational', () => {
  test.each([
    ['0', 15, '0'],
    ['2/3', 15, '0.666666666666667'],
    ['-85/9', 3, '-9.44'],
    ['1.005', 3, '1.01'],
    ['-1.005', 3, '-1.01'],
    ['1.00499999999999999999999999', 3, '1'],
    ['999.96', 4, '1,000'],
    ['1099511627776.5', 6, '1,099,511,627,777'],
    ['999999999999999.5', 15, '1e15'],
    ['1234567890123456789', 6, '1.23457e18'],
    ['0.0000001', 15, '0.0000001'],
    ['-0.000000015', 15, '-1.5e-8'],
  ])('writes %s with %i digits as %s', (value, significantDigits, expected) => {
    expect(formatRational(new Fraction(value), EN_US, { significantDigits })).toBe(expected);
  });

  test('is never more than half a unit of the last digit from the exact value', () => {
    const integers = fc.bigInt({ min: 1n, max: 10n ** 40n });
    assertProperty(
      fc.property(integers, integers, (numerator, denominator) => {
        const exact = new Fraction(numerator, denominator);
        const { value } = parseNumber(formatRational(exact, EN_US), EN_US);
        const exponent = Number(exact.valueOf().toExponential().split('e')[1]);
        return value
          .sub(exact)
          .abs()
          .lte(`5e${exponent - 15}`);
      }),
    );
  });
});

describe.each(LANGUAGE_TAGS)('in %s', (languageTag) => {
  const locale = { languageTag };

  test('parseNumber reads back what formatRational writes', () => {
    const decimals = fc.oneof(createDecimals(-100, 85), createDecimals(-15, 0));
    assertProperty(
      fc.property(decimals, fc.boolean(), (decimal, isGrouped) => {
        const value = new Fraction(decimal);
        expect(parseNumber(formatRational(value, locale, { isGrouped }), locale)).toEqual({
          value,
        });
      }),
    );
  });

  test('both agree with Intl.NumberFormat', () => {
    const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 7 });
    const decimals = fc.oneof(createDecimals(-7, 0), fc.nat(99_999).map(String));
    assertProperty(
      fc.property(decimals, (decimal) => {
        const value = new Fraction(decimal);
        const text = numberFormat.format(Number(decimal));
        expect(formatRational(value, locale)).toBe(text.replace(/[\u061c\u200e]/g, ''));
        expect(parseNumber(text, locale)).toEqual({ value });
      }),
    );
  });
});

test('symbols and messages follow the locale', () => {
  const locale = { languageTag: 'sv-SE' };
  expect(getNumberSymbols(locale)).toMatchObject({ decimal: ',', group: '\u00a0', minus: '−' });
  expect(describeNumberError('notANumber', locale)).toBe('Enter a number, such as 12 or 2,5.');
});
