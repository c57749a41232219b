import { getOrCompute } from '@daysheaf/core';

const canonicalZonesByName = new Map();

/** Returns the name that this runtime has for an IANA zone, or null when it does not know it. */
export function findCanonicalZone(name) {
  if (!name) return null;
  return getOrCompute(canonicalZonesByName, name, () => {
    try {
      return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
    } catch {
      return null;
    }
  });
}

/** Returns `text` as `#RRGGBB`, or null when it is no such colour. */
export function parseColour(text) {
  return /^#[0-9a-f]{6}$/i.test(text) ? text.toUpperCase() : null;
}
