const isSameText = (left, right) => left.toLowerCase() === right.toLowerCase();
const getContentKey = ({ title, start, end }) => `${start} ${end} ${title.trim()}`;

/**
 * Tests whether a device calendar is also a connected account's. iOS names an account by its
 * description. One such as "Exchange" can be any account, so its calendars stay listed.
 * @param {{name: string, accountName: string, ownerAddress: string | null}} deviceCalendar
 * @param {object} providerCalendar
 * @param {object} account The record of `providerCalendar.accountId`.
 * @returns {boolean}
 */
export function isSameCalendar({ name, accountName, ownerAddress }, providerCalendar, account) {
  const isSameAccount =
    [accountName, name].some((text) => isSameText(text, account.address)) ||
    (account.provider === 'icloud' && accountName === 'iCloud');
  return (
    isSameAccount &&
    (isSameText(name, providerCalendar.name) || ownerAddress === providerCalendar.externalId)
  );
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
