function normaliseSegment(segment) {
  try {
    return encodeURIComponent(decodeURIComponent(segment)).replaceAll('%40', '@');
  } catch {
    return segment;
  }
}

/**
 * Returns an href's path with a trailing slash and in one encoding. Servers vary both between
 * responses, and iCloud also the host.
 */
export function getCollectionPath(href, baseUrl) {
  const segments = new URL(href, baseUrl).pathname.split('/').filter(Boolean);
  return ['', ...segments.map(normaliseSegment), ''].join('/');
}

/**
 * Returns the encoded name of a calendar's member, which is the event's id.
 * @returns {string | null} Null for the calendar itself and for anything outside it.
 */
export function getMemberName(href, calendarUrl) {
  const [, parentPath, name] = /^(.*\/)([^/]+)\/$/.exec(getCollectionPath(href, calendarUrl)) ?? [];
  return parentPath === getCollectionPath(calendarUrl) ? name : null;
}
