import { COLLECTIONS, findRecordIssue } from '@daysheaf/core';
import { getDocumentText } from '@daysheaf/core/notes';
import fc from 'fast-check';
import { planImport } from './planImport.js';
import { createAccount, NOW_MS } from './testSupport/runImport.js';

const createParagraph = (text) => ({ type: 'paragraph', content: [{ type: 'text', text }] });
const createNote = (content, fields) => ({
  title: 'Note',
  folderPath: [],
  document: { type: 'doc', content },
  ...fields,
});
const createImage = (src) => ({ type: 'image', attrs: { src } });
const createImageEntry = (name) => [name, { name, contentType: 'image/png', readBytes: jest.fn() }];

async function planItems({ tasks = [], notes = [] }, account = createAccount()) {
  const file = { readerId: 'test', label: 'Test', name: 'Export', tasks, notes, calendars: [] };
  const content = { files: [file], nowMs: NOW_MS, inferences: [], omissions: [], skipped: [] };
  const plan = await planImport(content, account);
  for (const record of plan.records) {
    const { collection, id, fields, createdAt = NOW_MS, updatedAt = NOW_MS } = record;
    const metadata = {
      id,
      userId: 'user',
      createdAt,
      updatedAt,
      deleted: false,
      revision: 0,
      fieldUpdatedAt: {},
    };
    expect(findRecordIssue(COLLECTIONS[collection], { ...fields, ...metadata })).toBeNull();
    expect(account.getRecord(collection, id)).toBeUndefined();
    const parents = {
      tasks: fields.parentId,
      taskLists: fields.listId,
      noteFolders: fields.folderId,
    };
    const isMissing = ([name, parentId]) => parentId && !account.getRecord(name, parentId);
    expect(Object.entries(parents).filter(isMissing)).toEqual([]);
    account.save(record);
  }
  return { ...plan, tasks: account.listRecords('tasks'), notes: account.listRecords('notes') };
}

test('moves what a task cannot hold to its notes, and says so', async () => {
  const tags = Array.from({ length: 21 }, (_, index) => `tag${index}`);
  const { tasks, omissions } = await planItems({
    tasks: [
      {
        title: `${'😀'.repeat(200)}rest`,
        notes: 'Text',
        tags,
        durationMinutes: 2_000,
        listName: 'INBOX',
      },
    ],
  });
  expect(tasks).toMatchObject([
    {
      title: '😀'.repeat(200),
      durationMinutes: null,
      listId: null,
      notes: 'rest\n\nText\n\nDuration in minutes: 2000\n\nTags: tag20',
    },
  ]);
  expect(omissions).toHaveLength(3);
});

test('keeps notes that are too long for a task in a note', async () => {
  const text = 'Line\n'.repeat(5_000).trim();
  const { notes } = await planItems({ tasks: [{ title: 'Task', notes: text }] });
  expect(notes[0].title).toBe('Task');
  expect(getDocumentText(JSON.parse(notes[0].body))).toBe(text);
});

test('flattens deep subtasks in file order, and cuts a cycle', async () => {
  const links = [['A'], ['B', 'A'], ['C', 'B'], ['D', 'E'], ['E', 'D'], ['F', 'missing']];
  const { tasks } = await planItems({
    tasks: links.map(([key, parentKey]) => ({ key, parentKey, title: key })),
  });
  tasks.sort((left, right) => left.position - right.position);
  const getParentTitle = ({ parentId }) => tasks.find(({ id }) => id === parentId)?.title ?? '';
  expect(tasks.map((task) => task.title + getParentTitle(task))).toEqual([
    'A',
    'BA',
    'CA',
    'DE',
    'E',
    'F',
  ]);
  expect(tasks[2].notes).toBe('Subtask of: B');
});

test('leaves updatedAt of a task to the store, so that no past reminder is missed', async () => {
  const { records } = await planItems({
    tasks: [{ title: 'Task', dueAt: '2027-03-09T08:00:00Z', createdAt: 1_000 }],
  });
  expect(records[0].createdAt).toBe(1_000);
  expect(records[0]).not.toHaveProperty('updatedAt');
});

test('continues a numbered list that is over the size limit in another note', async () => {
  const content = Array.from({ length: 100 }, (_, index) => ({
    type: 'listItem',
    content: [createParagraph(`${index}${'ü'.repeat(5_000)}`)],
  }));
  const { notes, omissions } = await planItems({
    notes: [createNote([{ type: 'orderedList', content }])],
  });
  const [first, second] = notes.map(({ body }) => JSON.parse(body).content[0]);
  expect(notes.map(({ title }) => title)).toEqual(['Note', 'Note (2 of 2)']);
  expect([...first.content, ...second.content]).toEqual(content);
  expect(second.attrs.start).toBe(first.content.length + 1);
  expect(omissions).toHaveLength(1);
});

test('divides 201 images between two notes', async () => {
  const names = Array.from({ length: 201 }, (_, index) => `${index}.png`);
  const { notes, images } = await planItems({
    notes: [createNote(names.map(createImage), { images: new Map(names.map(createImageEntry)) })],
  });
  expect(notes.map(({ imageIds }) => imageIds.length)).toEqual([200, 1]);
  expect(images.map(({ id, noteId }) => [id, noteId])).toEqual(
    notes.flatMap(({ id, imageIds }) => imageIds.map((imageId) => [imageId, id])),
  );
});

describe('with hostile items', () => {
  const character = fc.constantFrom(
    'a',
    'É',
    ' ',
    '\n',
    '\0',
    '"',
    '\u0001',
    '😀',
    '\uD83D',
    '/',
    '__proto__',
  );
  const createText = (lengths) =>
    fc
      .tuple(fc.string({ unit: character, maxLength: 4 }), fc.constantFrom(...lengths))
      .map(([text, count]) => text.repeat(count));
  const name = createText([1, 1, 70, 300]);
  const number = fc.oneof(
    fc.double(),
    fc.integer(),
    fc.constantFrom(null, 0, 2, 30, 1.6e12, 1.6e15),
  );
  const key = fc.constantFrom('1', '2', '3', 'a-key-that-is-long-enough');
  const task = fc.record(
    {
      title: name,
      key,
      parentKey: key,
      listName: name,
      notes: createText([1, 12_000]),
      priority: number,
      dueAt: fc.constantFrom(
        null,
        '',
        '2027-03-10',
        '2027-03-10T08:00:00Z',
        '2027-13-45',
        '+012027-01-01',
      ),
      repeat: fc.constantFrom(null, { rule: 'FREQ=NEVER' }),
      done: fc.boolean(),
      doneAt: number,
      createdAt: number,
      tags: fc.array(name, { maxLength: 30, size: 'max' }),
      durationMinutes: number,
      reminderMinutes: number,
      reminderTime: fc.constantFrom(null, '09:00', '25:00'),
    },
    { requiredKeys: ['title'] },
  );
  const paragraph = createText([1, 1, 1, 70_000]).map(createParagraph);
  const list = fc
    .array(paragraph, { minLength: 1, maxLength: 2 })
    .map((content) => ({ type: 'bulletList', content: [{ type: 'listItem', content }] }));
  const note = fc
    .tuple(
      fc.array(fc.oneof(paragraph, list, fc.constant(createImage('a.png'))), { maxLength: 4 }),
      fc.record({
        title: name,
        folderPath: fc.array(name, { maxLength: 3 }),
        createdAt: number,
        editedAt: number,
      }),
    )
    .map(([content, fields]) =>
      createNote(content, { ...fields, images: new Map([createImageEntry('a.png')]) }),
    );
  const parameters = { seed: 9, numRuns: 100 };
  const removeSpace = (text) => text.replace(/[\s\0\uD800-\uDFFF]/gu, '');

  test('every task is valid, none is lost, and a second import adds nothing', () =>
    fc.assert(
      fc.asyncProperty(fc.array(task, { maxLength: 8 }), async (tasks) => {
        const account = createAccount();
        const plan = await planItems({ tasks }, account);
        expect(plan.counts.tasks + plan.skipped.length).toBe(tasks.length);
        expect((await planItems({ tasks }, account)).records).toEqual([]);
      }),
      parameters,
    ));

  test('every note is valid, no text is lost, and a second import adds nothing', () =>
    fc.assert(
      fc.asyncProperty(note, async (item) => {
        const account = createAccount();
        const { notes } = await planItems({ notes: [item] }, account);
        const text = removeSpace(
          notes.map(({ body }) => getDocumentText(JSON.parse(body))).join(''),
        );
        expect(text.endsWith(removeSpace(getDocumentText(item.document)))).toBe(true);
        expect((await planItems({ notes: [item] }, account)).records).toEqual([]);
      }),
      parameters,
    ));
});
