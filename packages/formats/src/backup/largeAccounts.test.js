import { LIMITS } from '@daysheaf/config';
import { noteCollection, taskCollection } from '@daysheaf/core';
import { createNoteContent } from '@daysheaf/core/notes';
import { readImport } from '../import/readImport.js';
import { createMemoryFile, openLargeArchive } from '../import/reading/openArchive.js';
import { BACKUP_COLLECTIONS, planRestore, writeExport } from './index.js';

const METADATA = { createdAt: 1, updatedAt: 1, deleted: false, fieldUpdatedAt: {} };
const OPTIONS = { nowMs: Date.parse('2027-03-10'), timeZone: 'UTC', pause: () => undefined };
const EMPTY_ACCOUNT = { getRecord: () => undefined, listRecords: () => [], pause: OPTIONS.pause };

const createRecords = (count, fields) =>
  Array.from({ length: count }, (unused, index) => ({ ...METADATA, ...fields, id: `r${index}` }));

async function exportRecords(records) {
  const chunks = [];
  const source = {
    records: {
      ...Object.fromEntries(BACKUP_COLLECTIONS.map(({ name }) => [name, []])),
      ...records,
    },
    readWholeRecords: async (collection, references) => references,
    isServerUnreachable: () => false,
    isPartial: false,
    unreadableIds: [],
  };
  await writeExport(source, { ...OPTIONS, write: (chunk) => chunks.push(chunk) });
  return { name: 'export.zip', ...createMemoryFile(new Uint8Array(Buffer.concat(chunks))) };
}

async function planFile(file) {
  return planRestore((await readImport([file], OPTIONS)).backup, EMPTY_ACCOUNT);
}

test('an export over the record limit of imports and with over 65,535 files is restored', async () => {
  const noteCount = 66_000;
  const taskCount = LIMITS.importRecordCount + 1 - noteCount;
  const content = createNoteContent({ type: 'doc', content: [] });
  const file = await exportRecords({
    notes: createRecords(noteCount, {
      ...noteCollection.defaults,
      ...content,
      title: 'A',
      editedAt: 1,
    }),
    tasks: createRecords(taskCount, { ...taskCollection.defaults, title: 'A' }),
  });

  const entries = await openLargeArchive(file, OPTIONS.pause);
  expect(new Set(entries.map(({ name }) => name)).size).toBeGreaterThan(noteCount);
  const parts = entries.filter(({ name }) => name.endsWith('.json'));
  expect(Math.max(...parts.map(({ byteCount }) => byteCount))).toBeLessThan(300_000);
  expect((await planFile(file)).counts).toMatchObject({ notes: noteCount, tasks: taskCount });
}, 180_000);

test('a record that this version cannot hold in full is named', async () => {
  const [valid, invalid] = createRecords(2, { ...taskCollection.defaults, title: 'Valid' });
  const tasks = [
    { ...valid, futureField: 1 },
    { ...invalid, title: 'Invalid', priority: 9 },
  ];
  const { backup } = await readImport([await exportRecords({ tasks })], OPTIONS);
  backup.records.set('futureTools', [{ id: 'a' }]);

  const { records, omissions, skipped } = await planRestore(backup, EMPTY_ACCOUNT);

  expect(records.map(({ fields }) => fields)).toEqual([
    { ...taskCollection.defaults, title: 'Valid', deleted: false },
  ]);
  expect(omissions).toMatchObject([{ title: 'Valid' }]);
  expect(skipped).toMatchObject([{ title: '1 item' }, { title: 'Invalid' }]);
});
