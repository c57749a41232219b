const padDigits = (count) => String(count).padStart(2, '0');

/**
 * @param {number} secondCount A non-negative integer.
 * @returns {string} `m:ss`, or `h:mm:ss` from an hour. The hours continue past 24.
 */
export function formatCountdown(secondCount) {
  const [hours, minutes] = [Math.floor(secondCount / 3_600), Math.floor(secondCount / 60) % 60];
  const leadingText = hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes;
  return `${leadingText}:${padDigits(secondCount % 60)}`;
}

/**
 * @param {number} centisecondCount A non-negative integer.
 * @param {string} decimalMark
 * @returns {string} `mm:ss.cc`, or `h:mm:ss.cc` from an hour.
 */
export function formatCentiseconds(centisecondCount, decimalMark) {
  const wholeText = formatCountdown(Math.floor(centisecondCount / 100)).padStart(5, '0');
  return wholeText + decimalMark + padDigits(centisecondCount % 100);
}
