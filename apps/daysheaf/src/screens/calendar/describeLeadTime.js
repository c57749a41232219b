const UNITS = [
  { noun: 'week', minuteCount: 10_080 },
  { noun: 'day', minuteCount: 1_440 },
  { noun: 'hour', minuteCount: 60 },
  { noun: 'minute', minuteCount: 1 },
];

/**
 * @param {number} minutes How long before the start an alert is due.
 * @param {{formatCount: Function}} formatter
 * @returns {string} The lead time in the largest unit that divides it, such as "2 hours".
 */
export function describeLeadTime(minutes, { formatCount }) {
  if (minutes === 0) return 'At the start';
  const unit = UNITS.find(({ minuteCount }) => minutes % minuteCount === 0) ?? UNITS.at(-1);
  return formatCount(minutes / unit.minuteCount, unit.noun);
}
