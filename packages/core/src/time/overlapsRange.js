/**
 * Tests whether a period overlaps a range. One without length counts where it starts.
 * @param {{startMs: number, endMs: number}} period
 * @param {{fromMs: number, toMs: number}} range `toMs` is exclusive.
 * @returns {boolean}
 */
export function overlapsRange({ startMs, endMs }, { fromMs, toMs }) {
  return startMs < toMs && (endMs > fromMs || startMs >= fromMs);
}
