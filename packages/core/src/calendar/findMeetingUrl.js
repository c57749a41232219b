// The host is followed directly by the path, so `https://zoom.us@example.test/` does not match.
const LINK_PATTERN = /https:\/\/([a-z0-9.-]+)(\/[^\s<>"'\\]*[^\s<>"'\\.,;:!?)\]])/gi;

// The paths tell a meeting from the help and download links that invitations also contain.
const MEETING_PATHS_BY_DOMAIN = Object.entries({
  'meet.google.com': /^\/\w/,
  'teams.microsoft.com': /^\/(l\/meetup-join|meet)\//,
  'teams.live.com': /^\/meet\//,
  'zoom.us': /^\/(j|my|s|w|wc)\//,
  'zoom.com': /^\/(j|my|s|w|wc)\//,
  'zoomgov.com': /^\/(j|my|s|w|wc)\//,
  'webex.com': /\/(j\.php|join\/|meet\/|joinservice\/)/,
  'meet.jit.si': /^\/\w/,
  'facetime.apple.com': /^\/join/,
  'meet.goto.com': /^\/\w/,
  'whereby.com': /^\/\w/,
});

function isMeetingLink([, host, path]) {
  return MEETING_PATHS_BY_DOMAIN.some(
    ([domain, pathPattern]) =>
      `.${host.toLowerCase()}`.endsWith(`.${domain}`) && pathPattern.test(path),
  );
}

/**
 * Finds the link that joins an event's call: the source's own, else the first link to a known
 * meeting service in the location or the notes.
 * @param {{meetingUrl?: string | null, location?: string | null, notes?: string | null}} event
 * @returns {string | null} An https URL.
 */
export function findMeetingUrl({ meetingUrl, location, notes }) {
  if (meetingUrl?.startsWith('https://')) return meetingUrl;
  const links = [location, notes].join('\n').matchAll(LINK_PATTERN);
  return [...links].find(isMeetingLink)?.[0] ?? null;
}
