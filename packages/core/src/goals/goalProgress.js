/** Amounts are summed and compared as BigInt thousandths, which is exact. */
export const AMOUNT_SCALE = 1_000;

/**
 * @param {number} amount A target or an entry's value.
 * @returns {bigint} Its thousandths.
 */
export const scaleAmount = (amount) => BigInt(Math.round(amount * AMOUNT_SCALE));

/**
 * @param {bigint} scaledAmount
 * @returns {number} The inverse of `scaleAmount`, exact up to 15 significant digits.
 */
export const unscaleAmount = (scaledAmount) => Number(scaledAmount) / AMOUNT_SCALE;

/**
 * @param {{value: number}[]} entries
 * @returns {bigint} The sum in thousandths.
 */
export const sumEntries = (entries) =>
  entries.reduce((total, { value }) => total + scaleAmount(value), 0n);

/**
 * @param {{target: number, archived: boolean}} goal
 * @param {bigint} total The result of `sumEntries`.
 * @returns {{status: 'active' | 'achieved' | 'archived', percent: number}} `percent` is rounded
 *   down to an integer from 0 to 100, so it is 100 only once the target is reached.
 */
export function getGoalProgress({ target, archived }, total) {
  const percent = Math.max(0, Math.min(100, Number((100n * total) / scaleAmount(target))));
  return { percent, status: archived ? 'archived' : percent === 100 ? 'achieved' : 'active' };
}
