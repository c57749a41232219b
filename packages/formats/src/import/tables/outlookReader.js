import { findLayout } from './findLayout.js';
import { EVENT_COLUMNS, isInformative, readEventTable } from './readEventTable.js';
import { readTaskTable } from './readTaskTable.js';
import { TASK_COLUMNS } from './taskColumns.js';

const SUBJECT_KEYS = ['subject', 'betreff', 'objet', 'asunto', 'oggetto', 'onderwerp', 'assunto'];
const TASK_KEY_PATTERN =
  /^(?:due|duedate|deadline|falligam|echeance|scadenza|status|done|completed?|%.+)$/;

const EVENT_FORMAT = {
  ...EVENT_COLUMNS,
  isHeader: (columns, keys) =>
    'title' in columns && 'startDate' in columns && !keys.some((key) => TASK_KEY_PATTERN.test(key)),
};
const TASK_FORMAT = {
  ...TASK_COLUMNS,
  isHeader: (columns, keys) =>
    SUBJECT_KEYS.includes(keys[columns.title]) &&
    'dueDate' in columns &&
    ['hasReminder', 'percentage', 'doneAt', 'startDate'].some((field) => field in columns),
};

/** Reads a calendar or a task folder, whichever the header shows. */
async function readOutlookFile(source, context) {
  const eventLayout = findLayout(source, EVENT_FORMAT);
  if (eventLayout) await readEventTable(source, eventLayout, context);
  else await readTaskTable(source, findLayout(source, TASK_FORMAT), context, { isInformative });
}

/** @type {import('../importTypes.js').ImportReader} */
export const outlookReader = {
  id: 'outlook-csv',
  label: 'Outlook',
  /** Also true for the variant that Google Calendar imports. */
  detect: (source) => Boolean(findLayout(source, EVENT_FORMAT) ?? findLayout(source, TASK_FORMAT)),
  read: readOutlookFile,
};
