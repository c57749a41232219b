const isSameText = (left, right) => left.toLowerCase() === right.toLowerCase();

/** @type {(event: {title: string, start: string, end: string}) => string} Equal for copies. */
export const getContentKey = ({ title, start, end }) => `${start} ${end} ${title.trim()}`;

/**
 * Tests whether a device calendar is also a connected account's. iOS names an account by a
 * description such as "iCloud" or "Exchange", which fits any address, so there the two calendars
 * must share most of their events.
 * @param {{name: string, accountName: string, ownerAddress: string | null}} deviceCalendar
 * @param {object} providerCalendar
 * @param {object} context
 * @param {string} context.address The connected account's.
 * @param {() => object[][]} context.listEvents Gives the loaded events of both calendars.
 * @returns {boolean}
 */
export function isSameCalendar(
  { name, accountName, ownerAddress },
  providerCalendar,
  { address, listEvents },
) {
  if (!isSameText(name, providerCalendar.name) && ownerAddress !== providerCalendar.externalId) {
    return false;
  }
  if ([accountName, name].some((text) => isSameText(text, address))) return true;
  if (accountName.includes('@')) return false;
  const [deviceEvents, providerEvents] = listEvents();
  return removeDuplicateOccurrences(deviceEvents, providerEvents).length < deviceEvents.length / 2;
}

/**
 * @param {object[]} deviceOccurrences
 * @param {object[]} providerOccurrences
 * @returns {object[]} The device occurrences whose title, start and end no provider's copy has.
 */
export function removeDuplicateOccurrences(deviceOccurrences, providerOccurrences) {
  if (deviceOccurrences.length === 0) return deviceOccurrences;
  const providerKeys = new Set(providerOccurrences.map(getContentKey));
  return deviceOccurrences.filter((occurrence) => !providerKeys.has(getContentKey(occurrence)));
}
