import { planImport } from '../planImport.js';
import { readImport } from '../readImport.js';

/** The default `nowMs` of `runImport`: Wednesday 10 March 2027, 12:00 UTC. */
export const NOW_MS = Date.parse('2027-03-10T12:00:00Z');

/** @type {(content: string | Uint8Array) => Uint8Array} */
export const toBytes = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;

/**
 * @param {Record<string, string | Uint8Array>} contentsByPath
 * @returns {import('../importTypes.js').ImportFile[]}
 */
export function createFiles(contentsByPath) {
  return Object.entries(contentsByPath).map(([name, content]) => {
    const bytes = toBytes(content);
    return { name, byteCount: bytes.length, readBytes: async () => bytes };
  });
}

/** @returns {object} An in-memory account with the look-ups of `planImport`, and `save`. */
export function createAccount() {
  const recordsByKey = new Map();
  const getRecord = (collection, id) => recordsByKey.get(`${collection}/${id}`);
  return {
    getRecord,
    listRecords: (name) =>
      [...recordsByKey.values()].filter(
        ({ collection, deleted }) => collection === name && !deleted,
      ),
    save({ collection, id, fields, createdAt = NOW_MS }) {
      const record = { createdAt, ...getRecord(collection, id), deleted: false, ...fields };
      recordsByKey.set(`${collection}/${id}`, { ...record, collection, id });
    },
  };
}

/**
 * Reads and plans an import, and saves the plan in `account`.
 * @param {Record<string, string | Uint8Array>} contentsByPath
 * @param {object} [options] Those of `readImport`, and `account` from an earlier result.
 * @returns {Promise<object>} The `ImportPlan`, with `account`, `dateQuestion`, `formatIds`, and the
 *   planned `tasks`, `notes`, `events`, `lists`, `folders` and `calendars` as flat records. Tasks
 *   also have `listName` and `parentTitle`, and notes `folderName` and `document`.
 */
export async function runImport(contentsByPath, { account = createAccount(), ...options } = {}) {
  const { pause = () => undefined } = options;
  const defaults = { nowMs: NOW_MS, timeZone: 'Europe/Berlin', languageTag: 'en-GB', pause };
  const content = await readImport(createFiles(contentsByPath), { ...defaults, ...options });
  const plan = await planImport(content, { ...account, pause });
  for (const record of plan.records) account.save(record);
  for (const deletion of plan.deletions) account.save({ ...deletion, fields: { deleted: true } });
  const listPlanned = (name) =>
    plan.records
      .filter(({ collection }) => collection === name)
      .map(({ collection: _collection, fields, ...record }) => ({ ...record, ...fields }));
  return {
    ...plan,
    account,
    dateQuestion: content.dateQuestion,
    formatIds: [...new Set(content.files.map(({ formatId }) => formatId))],
    tasks: listPlanned('tasks').map((task) => ({
      ...task,
      listName: account.getRecord('taskLists', task.listId)?.name ?? null,
      parentTitle: account.getRecord('tasks', task.parentId)?.title ?? null,
    })),
    notes: listPlanned('notes').map((note) => ({
      ...note,
      folderName: account.getRecord('noteFolders', note.folderId)?.name ?? null,
      document: JSON.parse(note.body),
    })),
    events: listPlanned('events'),
    lists: listPlanned('taskLists'),
    folders: listPlanned('noteFolders'),
    calendars: listPlanned('calendars'),
  };
}

/**
 * @param {Parameters<typeof runImport>} args
 * @returns {Promise<string>} The explanation with which the import is refused.
 */
export async function getRefusal(...args) {
  try {
    await runImport(...args);
  } catch (error) {
    if (error.reason === 'invalidFile') return error.details.explanation;
    throw error;
  }
  throw new Error('The import was not refused');
}
