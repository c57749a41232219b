export { default as Fraction } from 'fraction.js';
export { describeNumberError } from './describeNumberError.js';
export { formatRational } from './formatRational.js';
export { isInRange } from './numberRange.js';
export { getNumberSymbols, localiseDigits, normaliseCharacters } from './numberSymbols.js';
export { isIncompleteNumber, parseNumber } from './parseNumber.js';
