import { createFormatter, scaleAmount } from '@daysheaf/core';
import { formatAmount } from './amountTexts.js';

test.each([
  ['en-GB', 1_264.5, '£', '£1,264.50'],
  ['en-US', -3, '$', '-$3'],
  ['de-DE', 1_264.5, '€', '1.264,50 €'],
  ['en-US', 999_999_999_999.999, '', '999,999,999,999.999'],
  ['en-US', 1.5, 'books', '1.5 books'],
  ['en-US', 1, 'books', '1 book'],
  ['en-US', -1, 'miles', '-1 mile'],
  ['en-US', 1, 'glasses', '1 glass'],
  ['en-US', 1, 'class', '1 class'],
  ['en-US', 1, 'stories', '1 stories'],
  ['fr-FR', 1, 'cours', '1 cours'],
])('in %s, %d of "%s" is %s', (languageTag, amount, unit, expectedText) => {
  const formatter = createFormatter({ languageTag, timeZone: 'UTC', today: '2027-01-01' });
  expect(formatAmount(scaleAmount(amount), unit, formatter)).toBe(expectedText);
});
