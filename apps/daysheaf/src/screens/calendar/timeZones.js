import { getLocalTime } from '@daysheaf/core';
import zones from '@vvo/tzdb/raw-time-zones.json';

const getZoneCity = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

/**
 * @param {string[]} firstZones Zones to list before the others.
 * @returns {object[]} Options of a `SelectRow`.
 */
export function listZoneOptions(firstZones) {
  const names = new Set([...firstZones, 'UTC', ...zones.map(({ name }) => name).sort()]);
  const zonesByName = new Map(zones.map((zone) => [zone.name, zone]));
  return [...names].map((name) => {
    const zone = zonesByName.get(name);
    return {
      value: name,
      label: getZoneCity(name),
      description: zone && `${zone.countryName} · ${zone.alternativeName}`,
      keywords: zone && [zone.abbreviation, ...zone.mainCities].join(' '),
    };
  });
}

/**
 * @param {object} times An event's times.
 * @param {object} formatter
 * @returns {string | null} The times in the event's own zone, if its clock differs from the device's.
 */
export function describeForeignTime({ start, end, timeZone }, formatter) {
  const formatInZone = (instant, zone) =>
    formatter.formatTimeOfDay(getLocalTime(Date.parse(instant), zone));
  if (!timeZone || timeZone === 'UTC') return null;
  const startText = formatInZone(start, timeZone);
  if (startText === formatInZone(start, formatter.timeZone)) return null;
  return `${startText} – ${formatInZone(end, timeZone)} in ${getZoneCity(timeZone)}`;
}
