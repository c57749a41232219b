import { formatEventTime } from '@daysheaf/core';
import { readText } from '../../icalendar/properties.js';
import { readTimeProperty } from '../../icalendar/readEntry.js';
import { ItemError, readOptional } from '../../importErrors.js';
import { createNoteDraft } from '../notes/createNoteDraft.js';
import { renderPlainText } from '../notes/renderPlainText.js';
import { isCancelled, listCategories, listExtraLines, readTimestamp } from './itemProperties.js';

function readContent({ component, resolveZone }, omit) {
  if (isCancelled(component)) throw new ItemError('It is cancelled.');
  const start = readOptional(() => readTimeProperty(component, 'DTSTART', resolveZone));
  const categories = listCategories(component);
  // A journal entry can have several descriptions.
  const descriptions = (component.lines.get('DESCRIPTION') ?? []).map((line) =>
    readText({ lines: new Map([['DESCRIPTION', [line]]]) }, 'DESCRIPTION'),
  );
  const lines = [
    ...descriptions,
    start && `Date: ${formatEventTime(start.localMs, true)}`,
    categories.length > 0 && `Tags: ${categories.join(', ')}`,
    ...listExtraLines(component, omit),
  ];
  return { key: readText(component, 'UID'), text: lines.filter(Boolean).join('\n') };
}

/**
 * Adds a VJOURNAL as a note.
 * @param {import('../../icalendar/readCalendarEntries.js').OtherItem} item
 * @param {import('./readTodos.js').ItemOptions} options
 */
export async function readJournalEntry(item, { context, report, fallbackName }) {
  await context.pause();
  const { title, calendarName } = item;
  const draft = createNoteDraft(context);
  const content = report.readOrSkip(title, () => readContent(item, draft.omit));
  if (!content) return;
  await draft.appendHtml(renderPlainText(content.text));
  draft.submit({
    key: content.key || undefined,
    title,
    folderPath: [calendarName || fallbackName].filter(Boolean),
    createdAt: readTimestamp(item, 'CREATED', context.timeZone),
    editedAt: readTimestamp(item, 'LAST-MODIFIED', context.timeZone),
  });
}
