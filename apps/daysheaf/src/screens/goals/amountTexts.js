import { scaleAmount, unscaleAmount } from '@daysheaf/core';

const LEADING_UNIT_PATTERN = /^[$£€¥₹]$/;

/**
 * @param {bigint} scaledAmount In thousandths.
 * @param {string} unit
 * @param {object} formatter
 * @returns {string} For example "12.5 km", or "£300" on a device set to English.
 */
export function formatAmount(scaledAmount, unit, { formatNumber, languageTag }) {
  const text = formatNumber(unscaleAmount(scaledAmount));
  const isLeading = LEADING_UNIT_PATTERN.test(unit) && languageTag.startsWith('en');
  return isLeading ? text.replace(/^-?/, (sign) => sign + unit) : `${text} ${unit}`.trim();
}

/** @returns {string} For example "12 of 24 books". */
export function describeTotal({ goal: { target, unit }, total }, formatter) {
  const totalText = formatAmount(total, LEADING_UNIT_PATTERN.test(unit) ? unit : '', formatter);
  return `${totalText} of ${formatAmount(scaleAmount(target), unit, formatter)}`;
}
