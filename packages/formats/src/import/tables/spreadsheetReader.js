import { createFileError, quoteText } from '../../importErrors.js';
import { getCellKey } from './cellValues.js';
import { findLayout, findSingleColumn, isTabular } from './findLayout.js';
import { removeFormulaGuards } from './formulaGuards.js';
import { readTaskTable } from './readTaskTable.js';
import { TASK_COLUMNS, VAGUE_TITLE_NAMES } from './taskColumns.js';

const TABLE_EXTENSIONS = ['csv', 'tsv', 'tab', 'psv'];
const VAGUE_TITLE_KEYS = VAGUE_TITLE_NAMES.split('|').map(getCellKey);
const TASK_FIELDS = ['priority', 'done', 'status', 'percentage', 'doneAt', 'list'];
// People leave out the last separators of a row, so more rows are needed to prove a cut.
const MIN_FULL_ROW_COUNT = 3;

// Contacts have a name and a bank statement has a description, but neither has a deadline.
function isHeader(columns, keys) {
  if (!('title' in columns)) return false;
  return (
    !VAGUE_TITLE_KEYS.includes(keys[columns.title]) ||
    keys.filter(Boolean).length === 1 ||
    TASK_FIELDS.some((field) => field in columns) ||
    ('dueDate' in columns && !/^(?:date|datum|fecha)$/.test(keys[columns.dueDate]))
  );
}

const FORMAT = { ...TASK_COLUMNS, isHeader };

/** Reads a table with a column of titles, or one column without a header. */
async function readSpreadsheet(source, context) {
  const layout = findLayout(source, FORMAT) ?? findSingleColumn(source, 'title');
  if (!layout) {
    throw createFileError(
      'No header row has a title column',
      'This table has no column of tasks. Add a header row that names one column “Title”, and others such as “Due date”, “Priority” or “Notes”.',
    );
  }
  if (!layout.names.some(Boolean)) {
    context.infer(source.fileName, 'It has no header, so each row is read as the title of a task.');
  }
  for (const text of layout.leadingTexts ?? []) {
    const explanation = `Row ${layout.headerIndex + 1} is read as the header, so ${quoteText(text)} above it is left out.`;
    context.infer(source.fileName, explanation);
  }
  const isOwnExport = ['rule', 'repeatStart'].every((field) => field in layout.columnIndexes);
  await readTaskTable(source, layout, context, {
    minFullRowCount: MIN_FULL_ROW_COUNT,
    decodeCell: isOwnExport ? removeFormulaGuards : undefined,
    hasExactTimes: isOwnExport,
  });
}

/** @type {import('../importTypes.js').ImportReader} */
export const spreadsheetReader = {
  id: 'spreadsheet',
  label: 'Spreadsheet',
  detect(source) {
    if (TABLE_EXTENSIONS.includes(source.extension)) return isTabular(source);
    // A text note can have a line such as "Title, notes".
    const layout = findLayout(source, FORMAT);
    return layout !== null && Object.keys(layout.columnIndexes).length > 1 && layout.isRegular;
  },
  read: readSpreadsheet,
};
