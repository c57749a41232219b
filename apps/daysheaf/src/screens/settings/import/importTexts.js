import { LIMITS } from '@daysheaf/config';
import { getLocalDate, getNoteTitle } from '@daysheaf/core';
import { describeFailure } from '../../../shared/describeFailure.js';
import { getEventTitle } from '../../../shared/occurrenceTexts.js';

const formatExcerpt = (preview) =>
  preview.replaceAll('\n', ' ') + (preview.length >= LIMITS.notePreviewLength ? '…' : '');

const NOUNS = {
  tasks: 'task',
  notes: 'note',
  events: 'event',
  lists: 'list',
  folders: 'folder',
  calendars: 'calendar',
  images: 'image',
  others: 'other item',
};

/** @returns {string} As in "3 tasks, 1 note and 2 lists"; empty if all `counts` are 0. */
export function describeCounts(counts, { formatCount }) {
  const texts = Object.entries(NOUNS)
    .filter(([kind]) => counts[kind] > 0)
    .map(([kind, noun]) => formatCount(counts[kind], noun));
  return [texts.slice(0, -1).join(', '), texts.at(-1)].filter(Boolean).join(' and ');
}

/** @returns {string} As in "3 skipped, 1 to check"; empty without `remarks`. */
export function describeRemarks(remarks, { formatNumber }) {
  return Object.entries({
    skipped: 'skipped',
    omissions: 'not carried over',
    inferences: 'to check',
  })
    .filter(([kind]) => remarks?.[kind].length > 0)
    .map(([kind, label]) => `${formatNumber(remarks[kind].length)} ${label}`)
    .join(', ');
}

function describeTime(value, { formatDate, formatTime, timeZone }) {
  if (!value.endsWith('Z')) return formatDate(value.slice(0, 10), 'withYear');
  const timeMs = Date.parse(value);
  return `${formatDate(getLocalDate(timeMs, timeZone), 'withYear')}, ${formatTime(timeMs)}`;
}

/** For each kind of a plan's `samples`, the content of a row. */
export const SAMPLE_DESCRIBERS = {
  tasks: ({ title, dueAt, repeat, done }, formatter) => ({
    icon: done ? 'checkmark-circle' : 'checkmark-circle-outline',
    title,
    details: [dueAt && describeTime(dueAt, formatter), repeat && 'Repeats', done && 'Done'],
  }),
  notes: (note) => ({
    icon: note.locked ? 'lock-closed-outline' : 'document-text-outline',
    title: getNoteTitle(note),
    details: [note.title && formatExcerpt(note.preview)],
  }),
  events: (event, formatter) => ({
    icon: 'calendar-outline',
    title: getEventTitle(event),
    details: [describeTime(event.start, formatter), event.location],
  }),
};

function describeWriteFailure(error) {
  const cause =
    error.reason === 'storageFull'
      ? 'This device ran out of space. Free some up and try again.'
      : describeFailure(error);
  return `${error.isPartlyWritten ? 'The import stopped partway.' : 'Nothing was imported.'} ${cause}`;
}

/** @returns {{severity: string, message: string}} The notice for a session's `outcome`. */
export function describeOutcome({ kind, error, keptCount }, { formatCount }) {
  if (kind === 'cancelled') return { message: 'Import cancelled. What it had added is in Trash.' };
  if (kind === 'undone') {
    const kept = `, except ${formatCount(keptCount, 'item')} that you have changed or added to since`;
    return { message: `Import undone. What it had added is in Trash${keptCount ? kept : ''}.` };
  }
  const messages = {
    readFailed: () => describeFailure(error),
    writeFailed: () => describeWriteFailure(error),
    undoFailed: () => `The import wasn’t fully undone. ${describeFailure(error)}`,
  };
  return { severity: 'error', message: messages[kind]() };
}
