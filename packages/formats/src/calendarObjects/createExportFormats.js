import { MINUTE_MS } from '@daysheaf/config';
import { getOrCompute, getZoneConverter } from '@daysheaf/core';
import { findIanaZone } from '../zoneNames.js';
import { createComponent } from './contentLines.js';
import { createObservance, createZoneDefinition } from './createZoneDefinition.js';
import { UTC_FORMAT } from './timeProperties.js';

// The zone data has no transitions before these years and no new rules after them.
const MIN_ZONE_START = '1850-01-01';
const MAX_ZONE_START = '2100-01-01';

const clampStart = (start) => [MIN_ZONE_START, start, MAX_ZONE_START].sort()[1];

function createCustomDefinition(zoneId, { observances }) {
  const children = observances.map(({ start, rule, offsetFromMinutes, offsetToMinutes }) => {
    const offsetsMs = [offsetFromMinutes, offsetToMinutes].map((minutes) =>
      Math.round(minutes * MINUTE_MS),
    );
    const observance = createObservance(start, offsetsMs);
    if (rule) observance.lines.set('RRULE', [`RRULE:${rule}`]);
    return observance;
  });
  return { ...createComponent('VTIMEZONE', [['tzid', {}, 'text', zoneId]]), children };
}

/**
 * Creates the time formats of one exported file, and remembers the zones that they use.
 * @returns {{
 *   getFormat: (zone: {timeZone?: ?string, customZone?: ?object}, start: string) =>
 *     import('./timeProperties.js').TimeFormat,
 *   listDefinitions: () => import('../steps.js').Steps<object[]>,
 * }} `getFormat` is for times of day. `listDefinitions` gives the VTIMEZONEs.
 */
export function createExportFormats() {
  const startRangesByZoneId = new Map();
  const customIdsByConverter = new Map();
  const customDefinitionsByLowerCaseId = new Map();

  function getIanaFormat(timeZone, start) {
    const zoneId = findIanaZone(timeZone);
    if (zoneId === 'UTC') return UTC_FORMAT;
    // Another device can know a zone that this one does not.
    if (!zoneId) return { kind: 'zoned', zoneId: timeZone };
    const range = getOrCompute(startRangesByZoneId, zoneId, () => [start, start]);
    if (start < range[0]) range[0] = start;
    if (start > range[1]) range[1] = start;
    return { kind: 'zoned', zoneId, converter: getZoneConverter({ timeZone: zoneId }) };
  }

  // Outlook gives different definitions one name.
  function defineCustomZone(customZone) {
    let zoneId = customZone.name;
    for (let number = 2; customDefinitionsByLowerCaseId.has(zoneId.toLowerCase()); number += 1) {
      zoneId = `${customZone.name} ${number}`;
    }
    const definition = createCustomDefinition(zoneId, customZone);
    customDefinitionsByLowerCaseId.set(zoneId.toLowerCase(), definition);
    return zoneId;
  }

  return {
    getFormat({ timeZone, customZone }, start) {
      if (timeZone) return getIanaFormat(timeZone, start);
      if (!customZone) return start.endsWith('Z') ? UTC_FORMAT : { kind: 'floating' };
      const converter = getZoneConverter({ customZone });
      const zoneId = getOrCompute(customIdsByConverter, converter, () =>
        defineCustomZone(customZone),
      );
      return { kind: 'zoned', zoneId, converter };
    },
    *listDefinitions() {
      const definitions = [...customDefinitionsByLowerCaseId.values()];
      for (const [zoneId, range] of startRangesByZoneId) {
        definitions.push(yield* createZoneDefinition(zoneId, ...range.map(clampStart)));
      }
      return definitions;
    },
  };
}
