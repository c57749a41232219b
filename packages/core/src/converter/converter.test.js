import fc from 'fast-check';
import * as v from 'valibot';
import { Fraction } from '../numbers/index.js';
import {
  CATEGORIES,
  CHOICE_SCHEMA,
  chooseUnit,
  convertAmount,
  EMPTY_CHOICE,
  formatAmount,
  getCategory,
  readAmount,
  resolveChoice,
  searchUnits,
  toggleSign,
} from './index.js';
import { UNITS } from './testSupport/units.js';

const EN_US = { languageTag: 'en-US' };
const DE_DE = { languageTag: 'de-DE' };

function convertText(text, fromId, toId, { locale = EN_US, significantDigits = 12 } = {}) {
  const amount = readAmount(text, UNITS[fromId], locale);
  if (amount.message) return amount.message;
  const { value, error } = convertAmount(amount.value, UNITS[fromId], UNITS[toId]);
  return error ?? formatAmount(value, locale, significantDigits);
}

describe('conversion', () => {
  test.each(['1,5', '1.5'])('U2: "%s" km is 1500 m in de-DE', (text) => {
    expect(convertText(text, 'kilometre', 'metre', { locale: DE_DE })).toBe('1500');
  });

  test('U3: temperatures have offsets, and the two gallons differ', () => {
    expect(convertText('15', 'fahrenheit', 'celsius', { significantDigits: 3 })).toBe('-9.44');
    expect(convertText('-40', 'fahrenheit', 'celsius')).toBe('-40');
    expect(convertText('10', 'usGallon', 'litre')).toBe('37.85411784');
    expect(convertText('10', 'imperialGallon', 'litre')).toBe('45.4609');
  });

  test.each([
    ['32', 'fahrenheit', 'celsius', '0'],
    ['-273.15', 'celsius', 'kelvin', '0'],
    ['-459.67', 'fahrenheit', 'celsius', '-273.15'],
    ['1 1/3', 'usCup', 'usTeaspoon', '64'],
    ['1', 'tebibyte', 'byte', '1,099,511,627,776'],
    ['-10', 'foot', 'metre', '-3.048'],
    ['5', 'litrePer100Kilometres', 'kilometrePerLitre', '20'],
    ['30', 'milePerUsGallon', 'litrePer100Kilometres', '7.84048611111'],
    ['-273.1500000000000000001', 'celsius', 'kelvin', 'That is below absolute zero (-273.15 °C).'],
    ['-460', 'fahrenheit', 'kelvin', 'That is below absolute zero (-459.67 °F).'],
    ['-1', 'kelvin', 'celsius', 'That is below absolute zero (0 K).'],
    ['0', 'milePerUsGallon', 'litrePer100Kilometres', 'Fuel economy must be more than zero.'],
    ['0', 'litrePer100Kilometres', 'milePerUsGallon', 'Fuel economy must be more than zero.'],
    ['-5', 'kilometrePerLitre', 'milePerUsGallon', 'Fuel economy must be more than zero.'],
    ['five', 'metre', 'foot', 'Enter a number, such as 12 or 2.5.'],
    ['1e100', 'kilometre', 'metre', 'tooLarge'],
    ['1e-100', 'metre', 'kilometre', 'tooSmall'],
  ])('"%s" from %s to %s gives %s', (text, fromId, toId, expected) => {
    expect(convertText(text, fromId, toId)).toBe(expected);
  });

  test('only the start of a number is incomplete', () => {
    const texts = ['-', '1,', '1e', 'x', '-300'];
    expect(texts.map((text) => readAmount(text, UNITS.celsius, DE_DE).isIncomplete)).toEqual([
      true,
      undefined,
      true,
      false,
      false,
    ]);
  });

  test.each(CATEGORIES)('every pair of $id returns to the exact value', ({ units }) => {
    const integers = fc.bigInt({ min: 1n, max: 10n ** 20n });
    fc.assert(
      fc.property(integers, integers, (numerator, denominator) => {
        const value = new Fraction(numerator, denominator);
        const failedPairs = units.flatMap((from) =>
          units
            .filter(
              (to) =>
                !convertAmount(convertAmount(value, from, to).value, to, from).value.equals(value),
            )
            .map((to) => [from.id, to.id]),
        );
        expect(failedPairs).toEqual([]);
      }),
      { seed: 8, numRuns: 50 },
    );
  });

  test.each([
    ['en-US', '', '-'],
    ['en-US', '-', ''],
    ['en-US', '+1.5', '-1.5'],
    ['en-US', ' −1e-5', '1e-5'],
    ['sv-SE', '1,5', '−1,5'],
    ['ar-EG', '١٫٥', '-١٫٥'],
  ])('in %s the sign of "%s" toggles to "%s"', (languageTag, text, expected) => {
    expect(toggleSign(text, { languageTag })).toBe(expected);
  });
});

describe('searchUnits', () => {
  const searchIds = (query, categoryId = 'length') =>
    searchUnits(query, getCategory(categoryId)).map(({ id }) => id);

  test.each([
    ['meter', 'metre'],
    ['METRES', 'metre'],
    ['liters', 'litre'],
    ['foot', 'foot'],
    ['lbs', 'pound'],
    ['pound', 'pound'],
    ['gramme', 'gram'],
    ['m2', 'squareMetre'],
    ['sq ft', 'squareFoot'],
    ['μm', 'micrometre'],
    ['f', 'fahrenheit'],
    ['degrees celsius', 'celsius'],
    ['kwh', 'kilowattHour'],
    ['kilowatt hour', 'kilowattHour'],
    ['uk gallon', 'imperialGallon'],
    ['legal tablespoon', 'metricTablespoon'],
    ['cup', 'usCup'],
    ['mb', 'megabyte'],
    ['Mb', 'megabit'],
    ['mpg', 'milePerUsGallon'],
    [' fahr ', 'fahrenheit'],
  ])('"%s" finds %s first', (query, unitId) => {
    expect(searchIds(query)[0]).toBe(unitId);
  });

  test('each unit is the first match of its name and of its symbol', () => {
    const missedUnits = Object.values(UNITS).filter(({ id, name, symbol }) =>
      [name, symbol].some((query) => searchIds(query)[0] !== id),
    );
    expect(missedUnits).toEqual([]);
  });

  test('equal matches of the current category come first', () => {
    expect(searchIds('kilo', 'data')[1]).toBe('kilobyte');
    expect(searchIds('mega', 'pressure')[0]).toBe('megapascal');
  });

  test('a blank query lists the category, and punctuation matches nothing', () => {
    expect(searchIds(' ', 'temperature')).toEqual(['celsius', 'fahrenheit', 'kelvin', 'rankine']);
    expect(['(', '.*', 'xyz'].flatMap((query) => searchIds(query))).toEqual([]);
  });
});

describe('choice', () => {
  const listIds = (choice) => Object.values(resolveChoice(choice)).map(({ id }) => id);

  test('each category keeps its own pair', () => {
    const choice = chooseUnit(chooseUnit(EMPTY_CHOICE, 'to', UNITS.foot), 'from', UNITS.stone);
    expect(listIds(choice)).toEqual(['mass', 'stone', 'pound']);
    expect(listIds({ ...choice, categoryId: 'length' })).toEqual(['length', 'kilometre', 'foot']);
  });

  test('the unit of the other side swaps the pair', () => {
    expect(listIds(chooseUnit(EMPTY_CHOICE, 'from', UNITS.mile))).toEqual([
      'length',
      'mile',
      'kilometre',
    ]);
  });

  test.each([
    [{ categoryId: 'time', pairs: { time: { from: 'week', to: 'day' } } }, ['time', 'week', 'day']],
    [
      { categoryId: 'time', pairs: { time: { from: 'eon', to: 'hour' } } },
      ['time', 'hour', 'minute'],
    ],
    [{ categoryId: 'angle', pairs: {} }, ['length', 'kilometre', 'mile']],
  ])('the stored value %j opens', (storedValue, expectedIds) => {
    expect(listIds(v.parse(CHOICE_SCHEMA, storedValue))).toEqual(expectedIds);
  });

  test.each(CATEGORIES)('$id has a default pair', ({ id, defaultPair }) => {
    expect(listIds({ categoryId: id, pairs: {} })).toEqual([id, defaultPair.from, defaultPair.to]);
  });
});
