/**
 * @param {number} centisecondCount
 * @param {{formatCount: Function}} formatter
 * @returns {string} The time as a screen reader should say it: `1 minute 2.5 seconds`.
 */
export function describeCentiseconds(centisecondCount, { formatCount }) {
  const minuteCount = Math.floor(centisecondCount / 6_000);
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  return [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && formatCount(minutes, 'minute'),
    formatCount((centisecondCount % 6_000) / 100, 'second'),
  ]
    .filter(Boolean)
    .join(' ');
}
