import { assertImportCount } from '../../importLimits.js';
import { READERS } from '../readers.js';
import { assertTextFile, createUnknownFileError, findStructuredKind } from './unsupportedFiles.js';

/**
 * @param {import('../importTypes.js').ImportSource} source
 * @returns {import('../importTypes.js').ImportReader}
 * @throws {import('@daysheaf/core').ServiceError} With reason `invalidFile` if there is none.
 */
export function findReader(source) {
  assertTextFile(source);
  const isStructured = findStructuredKind(source) !== undefined;
  const reader = READERS.find(
    (candidate) => !(candidate.isFallback && isStructured) && candidate.detect(source),
  );
  if (!reader) throw createUnknownFileError(source);
  return reader;
}

/**
 * Collects what a reader finds in one file, so that a refusal discards all of it.
 * @param {import('../importTypes.js').ImportSource} source
 * @param {import('../importTypes.js').ImportReader} reader
 * @param {object} options The fields of the context that do not add anything.
 * @returns {Promise<object>} An item of `ImportContent.files`, with `itemCount`, `dateQuestion` and
 *   the three lists of remarks.
 */
export async function readSource(source, reader, options) {
  const result = {
    readerId: reader.id,
    name: source.name,
    itemCount: 0,
    dateQuestion: null,
    tasks: [],
    notes: [],
    calendars: [],
    skipped: [],
    omissions: [],
    inferences: [],
  };
  function addItem(items, item, count = 1) {
    result.itemCount += count;
    assertImportCount(result.itemCount, 'items');
    items.push(item);
  }
  const createRemarker = (remarks) => (title, explanation) => {
    remarks.push({ title: title || source.fileName, explanation });
  };
  const format = await reader.read(source, {
    ...options,
    addTask: (task) => addItem(result.tasks, task),
    addNote: (note) => addItem(result.notes, note),
    addCalendar: (calendar) => addItem(result.calendars, calendar, calendar.entries.length),
    skip: createRemarker(result.skipped),
    omit: createRemarker(result.omissions),
    infer: createRemarker(result.inferences),
    askDateOrder(question) {
      result.dateQuestion ??= { ...question, fileName: source.fileName };
    },
  });
  return { ...result, formatId: format?.id ?? reader.id, label: format?.label ?? reader.label };
}
