const DURATION_PATTERN = /^(?:(\d*[.,]?\d+)(?:h|hrs?|hours?|:))?(?:(\d+)(?:m|mins?|minutes?)?)?$/i;
const MAX_TEXT_LENGTH = 30;

/**
 * @param {string} text For example `45`, `90 min`, `1.5 h`, `1h 30m` or `1:30`.
 * @returns {number | null} Whole minutes; null when `text` is empty or no duration.
 */
export function parseDuration(text) {
  if (text.length > MAX_TEXT_LENGTH || /\d\s+\d/.test(text)) return null;
  const [match, hours = '0', minutes = 0] = DURATION_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  return match ? Math.round(60 * hours.replace(',', '.')) + Number(minutes) : null;
}

/**
 * @param {number} minuteCount A positive integer.
 * @returns {string} For example `1 h 30 min`.
 */
export function formatDuration(minuteCount) {
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** @type {(secondCount: number) => string} For example `2 min 30 s`. */
export function formatSeconds(secondCount) {
  const [minutes, seconds] = [Math.floor(secondCount / 60), secondCount % 60];
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? formatDuration(minutes) : `${formatDuration(minutes)} ${seconds} s`;
}
