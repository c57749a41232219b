import { isolateText, scaleAmount, unscaleAmount } from '@daysheaf/core';

const CURRENCY_PATTERN = /^[$£€¥₹]$/;
// Matches only regular English plurals, so that "calories" or "campus" stay as they were typed.
const PLURAL_PATTERN = /^([a-z]+(?:ss|x|ch|sh))es$|^([a-z]{2,}[^\Wsuio])s$/i;

const getSingular = (unit) =>
  /(ie|oe)s$/i.test(unit) ? unit : unit.replace(PLURAL_PATTERN, '$1$2');

/**
 * @param {bigint} scaledAmount In thousandths.
 * @param {string} unit
 * @param {object} formatter
 * @returns {string} For example "12.5 km", and on a device set to English "£7.50" or "1 book".
 */
export function formatAmount(scaledAmount, unit, { formatNumber, languageTag }) {
  const amount = unscaleAmount(scaledAmount);
  const isEnglish = languageTag.startsWith('en');
  if (!CURRENCY_PATTERN.test(unit)) {
    const isSingular = isEnglish && Math.abs(amount) === 1;
    return `${formatNumber(amount)} ${isolateText(isSingular ? getSingular(unit) : unit)}`.trim();
  }
  const hasOneDecimal = /\.\d$/.test(String(amount));
  const text = formatNumber(amount) + (hasOneDecimal ? formatNumber(0) : '');
  return isEnglish ? text.replace(/^-?/, (sign) => sign + unit) : `${text} ${unit}`;
}

/** @returns {string} For example "12 of 24 books". */
export function describeTotal({ goal: { target, unit }, total }, formatter) {
  const totalText = formatAmount(total, CURRENCY_PATTERN.test(unit) ? unit : '', formatter);
  return `${totalText} of ${formatAmount(scaleAmount(target), unit, formatter)}`;
}
