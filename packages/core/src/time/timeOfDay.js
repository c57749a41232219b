const TIME_PATTERN = /^(\d{1,2})(?:[:.h ]?(\d{2}))?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/i;

const padNumber = (value) => String(value).padStart(2, '0');

/**
 * Parses a typed time such as `9`, `930`, `21:05`, `9.30` or `9:30 pm`.
 * @param {string} text
 * @returns {string | null} `HH:mm`, or null when `text` is not a time.
 */
export function parseTimeOfDay(text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const meridiem = match[3]?.toLowerCase();
  if (minute > 59 || (meridiem ? hour < 1 || hour > 12 : hour > 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return `${padNumber(hourOfDay)}:${padNumber(minute)}`;
}

/**
 * Formats a time so that `parseTimeOfDay` reads it back in every locale.
 * @param {string} time `HH:mm`.
 * @param {boolean} uses24HourClock
 * @returns {string}
 */
export function formatTimeOfDay(time, uses24HourClock) {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
