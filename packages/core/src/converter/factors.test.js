import { Fraction } from '../numbers/index.js';
import { CATEGORIES, convertAmount } from './index.js';
import { UNITS } from './testSupport/units.js';

// Each row is [unit, other unit, how many of the other unit make one unit].

// NIST Special Publication 811, appendices B.8 and B.9: factors that it rounds.
const NIST_ROUNDED_FACTORS = [
  ['astronomicalUnit', 'metre', '1.495979e11'],
  ['lightYear', 'metre', '9.46073e15'],
  ['ounce', 'kilogram', '2.834952e-2'],
  ['troyOunce', 'kilogram', '3.110348e-2'],
  ['shortTon', 'kilogram', '9.071847e2'],
  ['longTon', 'kilogram', '1.016047e3'],
  ['squareYard', 'squareMetre', '8.361274e-1'],
  ['squareMile', 'squareMetre', '2.589988e6'],
  ['squareMile', 'squareKilometre', '2.589988e0'],
  ['cubicFoot', 'cubicMetre', '2.831685e-2'],
  ['cubicYard', 'cubicMetre', '7.645549e-1'],
  ['oilBarrel', 'cubicMetre', '1.589873e-1'],
  ['usQuart', 'cubicMetre', '9.463529e-4'],
  ['usPint', 'cubicMetre', '4.731765e-4'],
  ['usCup', 'cubicMetre', '2.365882e-4'],
  ['usFluidOunce', 'cubicMetre', '2.957353e-5'],
  ['usTablespoon', 'cubicMetre', '1.478676e-5'],
  ['usTeaspoon', 'cubicMetre', '4.928922e-6'],
  ['imperialFluidOunce', 'cubicMetre', '2.841306e-5'],
  ['kilometrePerHour', 'metrePerSecond', '2.777778e-1'],
  ['knot', 'metrePerSecond', '5.144444e-1'],
  ['footPound', 'joule', '1.355818e0'],
  ['electronvolt', 'joule', '1.602177e-19'],
  ['psi', 'pascal', '6.894757e3'],
  ['millimetreOfMercury', 'pascal', '1.333224e2'],
  ['inchOfMercury', 'pascal', '3.386389e3'],
  ['torr', 'pascal', '1.333224e2'],
  ['milePerUsGallon', 'kilometrePerLitre', '4.251437e-1'],
];

const NIST_EXACT_FACTORS = [
  // Special Publication 811, appendices B.8 and B.9 with their footnotes.
  ['inch', 'metre', '2.54e-2'],
  ['inch', 'centimetre', '2.54'],
  ['foot', 'metre', '3.048e-1'],
  ['yard', 'metre', '9.144e-1'],
  ['mile', 'metre', '1.609344e3'],
  ['mile', 'kilometre', '1.609344'],
  ['nauticalMile', 'metre', '1.852e3'],
  ['micrometre', 'metre', '1e-6'],
  ['pound', 'kilogram', '4.5359237e-1'],
  ['grain', 'kilogram', '6.479891e-5'],
  ['grain', 'milligram', '6.479891e1'],
  ['carat', 'kilogram', '2e-4'],
  ['tonne', 'kilogram', '1e3'],
  ['hectare', 'squareMetre', '1e4'],
  ['squareInch', 'squareMetre', '6.4516e-4'],
  ['squareInch', 'squareCentimetre', '6.4516'],
  ['squareFoot', 'squareMetre', '9.290304e-2'],
  ['litre', 'cubicMetre', '1e-3'],
  ['cubicInch', 'cubicMetre', '1.6387064e-5'],
  ['imperialGallon', 'litre', '4.54609'],
  ['milePerHour', 'metrePerSecond', '4.4704e-1'],
  ['footPerSecond', 'metrePerSecond', '3.048e-1'],
  ['minute', 'second', '60'],
  ['hour', 'second', '3.6e3'],
  ['day', 'second', '8.64e4'],
  ['year', 'second', '3.1536e7'],
  ['calorie', 'joule', '4.184'],
  ['kilocalorie', 'joule', '4.184e3'],
  ['wattHour', 'joule', '3.6e3'],
  ['kilowattHour', 'joule', '3.6e6'],
  ['kilowattHour', 'megajoule', '3.6'],
  ['btu', 'kilojoule', '1.05505585262'],
  ['usTherm', 'joule', '1.054804e8'],
  ['atmosphere', 'pascal', '1.01325e5'],
  ['bar', 'pascal', '1e5'],
  ['bar', 'kilopascal', '1e2'],
  // Handbook 44, appendix C.
  ['ounce', 'gram', '28.349523125'],
  ['troyOunce', 'gram', '31.1034768'],
  ['usGallon', 'millilitre', '3785.411784'],
  ['usGallon', 'usFluidOunce', '128'],
  ['usCup', 'usFluidOunce', '8'],
  ['usTablespoon', 'usTeaspoon', '3'],
  ['acre', 'squareFoot', '43560'],
  // "Revised unit conversion factors", for the international foot.
  ['acre', 'squareMetre', '4046.8564224'],
  // "Prefixes for binary multiples".
  ['megabyte', 'byte', '1000000'],
  ['gigabyte', 'byte', '1000000000'],
  ['mebibyte', 'byte', '1048576'],
  ['gibibyte', 'byte', '1073741824'],
  ['kilobit', 'bit', '1000'],
];

const DEFINED_FACTORS = [
  // 21 CFR 101.9(b)(5)(viii).
  ['usLegalCup', 'millilitre', '240'],
  ['metricTablespoon', 'millilitre', '15'],
  ['metricTeaspoon', 'millilitre', '5'],
  // Kitchen convention in Australia.
  ['metricCup', 'millilitre', '250'],
  ['australianTablespoon', 'millilitre', '20'],
  // The UK's Weights and Measures Act 1985, schedule 1.
  ['stone', 'pound', '14'],
  ['imperialGallon', 'imperialQuart', '4'],
  ['imperialPint', 'imperialFluidOunce', '20'],
  // SI and binary prefixes.
  ['metre', 'millimetre', '1e3'],
  ['metre', 'nanometre', '1e9'],
  ['gram', 'microgram', '1e6'],
  ['squareMetre', 'squareMillimetre', '1e6'],
  ['litre', 'centilitre', '100'],
  ['litre', 'decilitre', '10'],
  ['litre', 'cubicCentimetre', '1e3'],
  ['second', 'millisecond', '1e3'],
  ['second', 'microsecond', '1e6'],
  ['second', 'nanosecond', '1e9'],
  ['bar', 'millibar', '1e3'],
  ['hectopascal', 'pascal', '100'],
  ['megapascal', 'pascal', '1e6'],
  ['byte', 'bit', '8'],
  ['kilobyte', 'byte', '1e3'],
  ['terabyte', 'byte', '1e12'],
  ['petabyte', 'byte', '1e15'],
  ['kibibyte', 'byte', '1024'],
  ['tebibyte', 'gibibyte', '1024'],
  ['pebibyte', 'tebibyte', '1024'],
  ['megabit', 'bit', '1e6'],
  ['gigabit', 'bit', '1e9'],
  // The units' own names.
  ['week', 'day', '7'],
  ['year', 'month', '12'],
  ['litrePer100Kilometres', 'kilometrePerLitre', '100'],
  ['milePerImperialGallon', 'kilometrePerLitre', '1609344/4546090'],
];

// Special Publication 811, appendix B.9.
const KELVIN_FORMULAS = {
  celsius: (value) => value.add('273.15'),
  fahrenheit: (value) => value.add('459.67').div('1.8'),
  rankine: (value) => value.div('1.8'),
};

const convertValue = (value, fromId, toId) =>
  convertAmount(new Fraction(value), UNITS[fromId], UNITS[toId]).value;

test.each(NIST_ROUNDED_FACTORS)('one %s in %s rounds to %s', (fromId, toId, factor) => {
  const decimalCount = factor.indexOf('e') - 2;
  const text = convertValue(1, fromId, toId).valueOf().toExponential(decimalCount);
  expect(text.replace('+', '')).toBe(factor);
});

test.each([...NIST_EXACT_FACTORS, ...DEFINED_FACTORS])(
  'one %s in %s is exactly %s',
  (fromId, toId, factor) => {
    expect(convertValue(1, fromId, toId)).toEqual(new Fraction(factor));
  },
);

test.each(Object.entries(KELVIN_FORMULAS))('%s follows its formula', (unitId, convertToKelvin) => {
  const values = ['0', '36.6', '451'].map((text) => new Fraction(text));
  expect(values.map((value) => convertValue(value, unitId, 'kelvin'))).toEqual(
    values.map(convertToKelvin),
  );
});

test('every unit has a unique id and a checked factor', () => {
  const checkedIds = [...NIST_ROUNDED_FACTORS, ...NIST_EXACT_FACTORS, ...DEFINED_FACTORS]
    .flatMap((row) => row.slice(0, 2))
    .concat(Object.keys(KELVIN_FORMULAS), 'kelvin');
  const unitIds = CATEGORIES.flatMap(({ units }) => units.map(({ id }) => id));
  expect(unitIds.sort()).toEqual([...new Set(checkedIds)].sort());
});
