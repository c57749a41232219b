/**
 * Splits a stored recurrence rule into its parts, without validating them.
 * @param {string} rule An RRULE value, such as `FREQ=WEEKLY;BYDAY=MO`.
 * @returns {Record<string, string>} Values by part name.
 */
export function splitRule(rule) {
  return Object.fromEntries(rule.split(';').map((part) => part.split('=')));
}

/**
 * Joins parts into an RRULE value.
 * @param {Record<string, string>} parts
 * @returns {string}
 */
export function joinRule(parts) {
  return Object.entries(parts)
    .map((part) => part.join('='))
    .join(';');
}
