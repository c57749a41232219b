import { ItemError } from '../importErrors.js';
import { createZoneResolver } from './createZoneResolver.js';
import { readText } from './properties.js';
import { readEntry } from './readEntry.js';

const REPLY_METHODS = ['REPLY', 'COUNTER', 'DECLINECOUNTER', 'REFRESH'];
const EXPLANATIONS_BY_COMPONENT = new Map([
  ['VTODO', 'It is a task, and only events are imported from a calendar file.'],
  ['VJOURNAL', 'It is a journal entry, and only events are imported from a calendar file.'],
  ['VFREEBUSY', 'It lists busy times, and only events are imported from a calendar file.'],
]);

// Finds the components of a calendar at any depth, since files can nest them wrongly.
function listDescendants(calendar) {
  const descendants = [...calendar.children];
  for (let index = 0; index < descendants.length; index += 1) {
    if (descendants[index].name === 'VCALENDAR') continue;
    for (const child of descendants[index].children) descendants.push(child);
  }
  return descendants;
}

function readItem(component, { method, resolveZone, report }) {
  const title = report.readOrSkip('', () => readText(component, 'SUMMARY'));
  if (title === null) return null;
  return report.readOrSkip(title, () => {
    if (component.name !== 'VEVENT')
      throw new ItemError(EXPLANATIONS_BY_COMPONENT.get(component.name));
    if (REPLY_METHODS.includes(method)) {
      throw new ItemError('It is a reply to an invitation, not the event itself.');
    }
    return readEntry(component, { title, isCancellation: method === 'CANCEL', resolveZone });
  });
}

/**
 * Reads the events of every calendar in a file.
 * @param {import('./readComponents.js').Component} root
 * @param {import('../createImportReport.js').ImportReport} report
 * @returns {{
 *   statedName: string,
 *   entries: import('./readEntry.js').Entry[],
 *   componentsByEntry: Map<object, import('./readComponents.js').Component>,
 * }} `statedName` is the first calendar name in the file, or empty.
 */
export function readCalendarEntries(root, report) {
  const calendars = [root];
  const componentsByEntry = new Map();
  let statedName = '';
  for (let index = 0; index < calendars.length; index += 1) {
    const calendar = calendars[index];
    const readHeader = (name) => report.readOrSkip(name, () => readText(calendar, name)) ?? '';
    statedName ||= readHeader('X-WR-CALNAME') || readHeader('NAME');
    const method = readHeader('METHOD').toUpperCase();
    const context = { method, resolveZone: createZoneResolver(calendar, report), report };
    for (const component of listDescendants(calendar)) {
      if (component.name === 'VCALENDAR') calendars.push(component);
      if (component.name !== 'VEVENT' && !EXPLANATIONS_BY_COMPONENT.has(component.name)) continue;
      const entry = readItem(component, context);
      if (entry) componentsByEntry.set(entry, component);
    }
  }
  return { statedName, entries: [...componentsByEntry.keys()], componentsByEntry };
}
