import { ItemError } from '../importErrors.js';
import { createZoneResolver } from './createZoneResolver.js';
import { CALENDAR_ID_PROPERTY } from './exportedIds.js';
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

function* readEvent(component, { title, method, ...context }) {
  if (component.name !== 'VEVENT') {
    throw new ItemError(EXPLANATIONS_BY_COMPONENT.get(component.name));
  }
  if (REPLY_METHODS.includes(method)) {
    throw new ItemError('It is a reply to an invitation, not the event itself.');
  }
  return yield* readEntry(component, { title, isCancellation: method === 'CANCEL', ...context });
}

/**
 * A component of another kind than VEVENT, with what is needed to read it.
 * @typedef {object} OtherItem
 * @property {import('./readComponents.js').Component} component
 * @property {string} title
 * @property {string} calendarName Empty when its calendar states none.
 * @property {(zoneId?: string) => import('./timeValues.js').Zone} resolveZone
 */

/**
 * Reads the events of every calendar in a file.
 * @param {import('./readComponents.js').Component} root
 * @param {import('../createImportReport.js').ImportReport} report
 * @param {string[]} [otherNames] Components that are listed in `otherItems` instead of skipped.
 * @returns {import('../steps.js').Steps<{
 *   statedName: string,
 *   statedId: string,
 *   entries: import('./readEntry.js').Entry[],
 *   componentsByEntry: Map<object, import('./readComponents.js').Component>,
 *   otherItems: OtherItem[],
 * }>} `statedName` is the first calendar name in the file, and `statedId` the first id of an
 *   exported calendar. Both can be empty.
 */
export function* readCalendarEntries(root, report, otherNames = []) {
  const calendars = [root];
  const componentsByEntry = new Map();
  const otherItems = [];
  let statedName = '';
  let statedId = '';
  for (let index = 0; index < calendars.length; index += 1) {
    const calendar = calendars[index];
    const readHeader = (name) => report.readOrSkip(name, () => readText(calendar, name)) ?? '';
    const calendarName = readHeader('X-WR-CALNAME') || readHeader('NAME');
    const calendarId = readHeader(CALENDAR_ID_PROPERTY);
    statedName ||= calendarName;
    statedId ||= calendarId;
    const method = readHeader('METHOD').toUpperCase();
    const resolveZone = createZoneResolver(calendar, report);
    for (const component of listDescendants(calendar)) {
      yield;
      if (component.name === 'VCALENDAR') calendars.push(component);
      if (component.name !== 'VEVENT' && !EXPLANATIONS_BY_COMPONENT.has(component.name)) continue;
      const title = report.readOrSkip('', () => readText(component, 'SUMMARY'));
      if (title === null) continue;
      if (otherNames.includes(component.name)) {
        otherItems.push({ component, title, calendarName, resolveZone });
        continue;
      }
      const context = { title, method, isOwnExport: calendarId !== '', resolveZone };
      const entry = yield* report.readOrSkipInSteps(title, readEvent(component, context));
      if (entry) componentsByEntry.set(entry, component);
    }
  }
  const entries = [...componentsByEntry.keys()];
  return { statedName, statedId, entries, componentsByEntry, otherItems };
}
