import { createImportReport } from '../../createImportReport.js';
import { decodeContentLines } from '../../icalendar/decodeContentLines.js';
import { readCalendarEntries } from '../../icalendar/readCalendarEntries.js';
import { CALENDAR_START_PATTERN, readComponents } from '../../icalendar/readComponents.js';
import { runStepsInSlices } from '../../steps.js';
import { readJournalEntry } from './readJournalEntry.js';
import { readTodos } from './readTodos.js';

const TODO_FORMAT = { id: 'vtodo', label: 'iCalendar to-dos' };
const EXTENSIONS = ['ics', 'ical', 'icalendar'];
// Only an attachment is longer, and joining a line of 100 MB would block.
const MAX_LINE_LENGTH = 1_000_000;
const LOST_EVENT_PARTS = Object.entries({
  ATTENDEE: 'An event in your own calendars has no guests, so they were left out.',
  ATTACH: 'An event has no attachments, so they were left out.',
  CATEGORIES: 'An event has no categories, so they were left out.',
  URL: 'An event has no field for a link, so it was left out.',
});

const isUtf16 = ([first, second]) =>
  (first === 0xff && second === 0xfe) || (first === 0xfe && second === 0xff);

function* readFile(source, report) {
  const bytes = isUtf16(source.bytes) ? new TextEncoder().encode(source.text) : source.bytes;
  const blocks = yield* decodeContentLines(bytes, { maxLineLength: MAX_LINE_LENGTH });
  const root = yield* readComponents(blocks, report);
  return yield* readCalendarEntries(root, report, ['VTODO', 'VJOURNAL']);
}

function* reportLostParts({ componentsByEntry, otherItems }, { omit }) {
  const reportedKeys = new Set();
  for (const [{ uid, title, isCancelled }, { lines }] of componentsByEntry) {
    yield;
    for (const [name, explanation] of isCancelled ? [] : LOST_EVENT_PARTS) {
      // The exceptions of a series repeat its properties.
      const key = `${name} ${uid || title}`;
      if (!lines.get(name)?.some((line) => !line.endsWith(':')) || reportedKeys.has(key)) continue;
      reportedKeys.add(key);
      omit(title, explanation);
    }
  }
  for (const { title, component } of otherItems) {
    yield;
    if (component.lines.get('DESCRIPTION')?.some(({ length }) => length > MAX_LINE_LENGTH)) {
      omit(title, 'Its text is over a million characters long, and was shortened.');
    }
  }
}

// CalDAV clients and Apple's calendar archives keep one file per item, in a directory per calendar.
function getCollectionName({ directories }, { entries, otherItems }) {
  const isOneEvent = entries.every(({ uid }) => uid === entries[0].uid && uid !== '');
  const itemCount = otherItems.length + (entries.length > 0 && isOneEvent ? 1 : entries.length);
  return itemCount === 1 ? (directories.at(-1) ?? '') : null;
}

/** A note can quote a calendar, so one with text before it needs the extension. */
const isCalendar = ({ head, extension }) =>
  /^\s*BEGIN[ \t]*:[ \t]*VCALENDAR/i.test(head) ||
  (EXTENSIONS.includes(extension) && CALENDAR_START_PATTERN.test(head));

/** Adds a file's events, to-dos and journal entries. */
async function readCalendar(source, context) {
  const report = createImportReport();
  const content = await runStepsInSlices(readFile(source, report), context.pause);
  const { statedName, statedId, entries, otherItems } = content;
  const collectionName = getCollectionName(source, content);
  if (entries.length > 0) {
    const fileName = collectionName ? `${collectionName}.ics` : source.fileName;
    context.addCalendar({ fileName, statedName, statedId, entries });
  }

  const todos = otherItems.filter(({ component }) => component.name === 'VTODO');
  const options = { context, report, fallbackName: collectionName ?? source.name };
  await runStepsInSlices(readTodos(todos, options), context.pause);
  for (const item of otherItems) {
    if (item.component.name === 'VJOURNAL') await readJournalEntry(item, options);
  }

  await runStepsInSlices(reportLostParts(content, context), context.pause);
  for (const { title, explanation } of report.skipped) context.skip(title, explanation);
  for (const { title, explanation } of report.listOmissions()) context.omit(title, explanation);
  return todos.length > 0 && entries.length === 0 ? TODO_FORMAT : undefined;
}

/** @type {import('../importTypes.js').ImportReader} */
export const icalendarReader = {
  id: 'icalendar',
  label: 'iCalendar',
  detect: isCalendar,
  read: readCalendar,
};
