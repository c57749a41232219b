import { getOrCompute } from '@daysheaf/core';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { ItemError } from '../importErrors.js';
import { readText } from './properties.js';
import { readCustomZone } from './readCustomZone.js';
import { FLOATING_ZONE } from './timeValues.js';

const WORLD_TERRITORY = '001';
// Runtimes accept abbreviations but read them differently from people: BST is Asia/Dhaka.
const AMBIGUOUS_NAME_PATTERN = /^(?!UTC|GMT|[CEW]ET)[A-Z]{3}$|^[^A-Z]/i;

const IANA_NAMES_BY_WINDOWS_NAME = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);

function findIanaZone(name) {
  if (!name || AMBIGUOUS_NAME_PATTERN.test(name)) return null;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions();
    return { timeZone, customZone: null };
  } catch {
    return null;
  }
}

// Also finds a name behind a vendor's prefix, as in `/mozilla.org/20050126_1/Europe/Berlin`.
function findRegionalZone(zoneId) {
  const segments = zoneId.split('/');
  if (segments.length < 2) return null;
  return findIanaZone(segments.slice(-3).join('/')) ?? findIanaZone(segments.slice(-2).join('/'));
}

/**
 * Creates the function that resolves the TZID parameters of one calendar. IANA and Windows names
 * take precedence over the file's definitions, which often cover only a few years.
 * @param {import('./readComponents.js').Component} calendar
 * @param {import('../createImportReport.js').ImportReport} report
 * @returns {(zoneId: string | undefined) => import('./timeValues.js').Zone} Throws `ItemError`
 *   for a zone whose definition is invalid.
 */
export function createZoneResolver(calendar, report) {
  const definitions = new Map();
  for (const component of calendar.children.filter(({ name }) => name === 'VTIMEZONE')) {
    const zoneId = report.readOrSkip('Time zone', () => readText(component, 'TZID'));
    if (zoneId) definitions.set(zoneId.toLowerCase(), component);
  }

  function findDefinedZone(zoneId) {
    const definition = definitions.get(zoneId.toLowerCase());
    const customZone = definition && readCustomZone(definition);
    return customZone ? { timeZone: null, customZone } : null;
  }

  // The error is a result, so that an invalid definition is read once for all its events.
  function findZoneOrError(zoneId) {
    try {
      return (
        findRegionalZone(zoneId) ??
        findIanaZone(IANA_NAMES_BY_WINDOWS_NAME.get(zoneId.toLowerCase())) ??
        findDefinedZone(zoneId) ??
        findIanaZone(zoneId)
      );
    } catch (error) {
      if (error instanceof ItemError) return error;
      throw error;
    }
  }

  const resultsByZoneId = new Map();
  return function resolveZone(zoneId) {
    if (!zoneId) return FLOATING_ZONE;
    const result = getOrCompute(resultsByZoneId, zoneId.trim(), findZoneOrError);
    if (result instanceof ItemError) throw result;
    if (!result) {
      report.addWarning(
        'Times in unknown time zones are shown as written, in your own zone',
        zoneId,
      );
    }
    return result ?? FLOATING_ZONE;
  };
}
