import { getOrCompute } from '@daysheaf/core';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

const WORLD_TERRITORY = '001';
// Runtimes accept abbreviations but read them differently from people: BST is Asia/Dhaka.
const AMBIGUOUS_NAME_PATTERN = /^(?!UTC|GMT|[CEW]ET)[A-Z]{3}$|^[^A-Z]/i;

const IANA_NAMES_BY_WINDOWS_NAME = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);

const canonicalNames = new Map();
const getCanonicalName = (timeZone) =>
  new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;

/**
 * @param {string | null | undefined} name
 * @returns {string | null} This runtime's name for an IANA zone, or null when it has none.
 */
export function findIanaZone(name) {
  if (!name || AMBIGUOUS_NAME_PATTERN.test(name)) return null;
  try {
    return getOrCompute(canonicalNames, name, getCanonicalName);
  } catch {
    return null;
  }
}

/**
 * @param {string | null | undefined} name Such as `Eastern Standard Time`.
 * @returns {string | null} The IANA name.
 */
export const findWindowsZone = (name) =>
  findIanaZone(IANA_NAMES_BY_WINDOWS_NAME.get(name?.toLowerCase()));
