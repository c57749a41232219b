/**
 * Shortens text without splitting a surrogate pair.
 * @param {string} text
 * @param {number} maxLength In code points.
 * @returns {string}
 */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return [...text.slice(0, 2 * maxLength)].slice(0, maxLength).join('');
}
