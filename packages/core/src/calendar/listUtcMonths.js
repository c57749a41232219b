/**
 * Lists the UTC months that a range overlaps. One without length counts where it starts.
 * @param {{fromMs: number, toMs: number}} range `toMs` is exclusive.
 * @returns {string[]} `YYYY-MM` values in ascending order.
 */
export function listUtcMonths({ fromMs, toMs }) {
  const months = [];
  const monthStart = new Date(new Date(fromMs).toISOString().slice(0, 7));
  do {
    months.push(monthStart.toISOString().slice(0, 7));
    monthStart.setUTCMonth(monthStart.getUTCMonth() + 1);
  } while (monthStart.getTime() < toMs);
  return months;
}
