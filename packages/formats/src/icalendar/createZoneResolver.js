import { getOrCompute } from '@daysheaf/core';
import { ItemError } from '../importErrors.js';
import { findIanaZone, findWindowsZone } from '../zoneNames.js';
import { readText } from './properties.js';
import { readCustomZone } from './readCustomZone.js';
import { FLOATING_ZONE } from './timeValues.js';

const createNamedZone = (timeZone) => timeZone && { timeZone, customZone: null };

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
        createNamedZone(findRegionalZone(zoneId) ?? findWindowsZone(zoneId)) ??
        findDefinedZone(zoneId) ??
        createNamedZone(findIanaZone(zoneId))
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
