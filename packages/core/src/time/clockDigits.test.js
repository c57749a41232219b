import { formatCentiseconds, formatCountdown } from './clockDigits.js';

test.each([
  [0, '0:00'],
  [599, '9:59'],
  [3_600, '1:00:00'],
  [90_061, '25:01:01'],
])('formatCountdown(%i) is %s', (secondCount, expected) => {
  expect(formatCountdown(secondCount)).toBe(expected);
});

test.each([
  [0, '.', '00:00.00'],
  [6_105, ',', '01:01,05'],
  [359_999, '.', '59:59.99'],
  [360_000, '.', '1:00:00.00'],
  [36_000_001, '.', '100:00:00.01'],
])('formatCentiseconds(%i, "%s") is %s', (centisecondCount, decimalMark, expected) => {
  expect(formatCentiseconds(centisecondCount, decimalMark)).toBe(expected);
});
