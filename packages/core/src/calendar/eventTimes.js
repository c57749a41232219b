// "Local milliseconds" (`localMs`) are a wall-clock time encoded as if it were UTC. Arithmetic on
// them is free of daylight saving and of the host's zone.

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/**
 * Reads the digits of a stored time, ignoring any zone.
 * @param {string} time A date, a local time or a UTC instant.
 * @returns {number} Local milliseconds; for a UTC instant, these are its epoch milliseconds.
 */
export function parseEventTime(time) {
  return Date.parse(time.length === DATE_TIME_LENGTH ? `${time}Z` : time);
}

/**
 * Formats local milliseconds as a stored date or local time.
 * @param {number} localMs
 * @param {boolean} allDay Whether to omit the time of day.
 * @returns {string}
 */
export function formatLocalTime(localMs, allDay) {
  return new Date(localMs).toISOString().slice(0, allDay ? DATE_LENGTH : DATE_TIME_LENGTH);
}

/**
 * Formats epoch milliseconds as a stored UTC instant.
 * @param {number} epochMs
 * @returns {string}
 */
export function formatUtcTime(epochMs) {
  return `${formatLocalTime(epochMs, false)}Z`;
}

/**
 * Formats an occurrence's original local start as its recurrence id.
 * @param {number} localMs
 * @param {boolean} allDay
 * @returns {string} `20270310` or `20270310T090000`.
 */
export function formatRecurrenceId(localMs, allDay) {
  return formatLocalTime(localMs, allDay).replace(/[-:]/g, '');
}

/**
 * Reads the digits of a time in ISO 8601 basic format, such as a recurrence id or an UNTIL value.
 * @param {string} text `20270310`, `20270310T090000` or `20270310T090000Z`.
 * @returns {number} Local milliseconds, or NaN when `text` has another form.
 */
export function parseBasicTime(text) {
  const match = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)Z?)?$/.exec(text);
  if (!match) return NaN;
  const [, year, month, day, hour = '00', minute = '00', second = '00'] = match;
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
}
