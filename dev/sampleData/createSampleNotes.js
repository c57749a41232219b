import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { noteCollection } from '@daysheaf/core';
import { createNoteContent } from '@daysheaf/core/notes';

/** Builds a node of a note's document. */
export const createNode = (type, content, attrs) => ({ type, ...(attrs && { attrs }), content });
/** Builds a text node, with a mark of the type `mark` if given. */
export const createText = (text, mark) => ({
  type: 'text',
  text,
  ...(mark && { marks: [{ type: mark }] }),
});
const createParagraph = (...parts) =>
  createNode(
    'paragraph',
    parts.filter(Boolean).map((part) => (typeof part === 'string' ? createText(part) : part)),
  );
const createHeading = (text) => createNode('heading', [createText(text)], { level: 2 });
const createList = (type, texts) =>
  createNode(
    type,
    texts.map((text) => createNode('listItem', [createParagraph(text)])),
  );
const createChecklist = (checkedByText) =>
  createNode(
    'taskList',
    Object.entries(checkedByText).map(([text, checked]) =>
      createNode('taskItem', [createParagraph(text)], { checked }),
    ),
  );

/** Builds the entry of an unlocked note from `document`, or from a paragraph per line of `text`. */
export function buildNote(id, { text = '', document, ...fields }) {
  const paragraphs = text.split('\n').map((line) => createParagraph(line));
  const content = createNoteContent(document ?? createNode('doc', paragraphs));
  return {
    collection: 'notes',
    id,
    fields: { ...noteCollection.defaults, ...content, bodyVersion: `${id}-1`, ...fields },
  };
}

/** Builds the entry of a folder. */
export const buildNoteFolder = (id, name, position = 0) => ({
  collection: 'noteFolders',
  id,
  fields: { name, position },
});

const FOLDER_NAMES = ['Work', 'Recipes', 'Travel'];
const SAMPLE_NOTES = [
  {
    title: 'Packing for Lisbon',
    folderName: 'Travel',
    pinned: true,
    ageMs: 3 * DAY_MS,
    blocks: [createChecklist({ Passport: true, 'Plug adapter': true, 'Walking shoes': false })],
  },
  {
    title: 'Workshop agenda',
    folderName: 'Work',
    ageMs: HOUR_MS,
    blocks: [
      createParagraph('Agree on ', createText('three priorities', 'bold'), ' for the quarter.'),
      createHeading('Morning'),
      createList('orderedList', ['Results of the survey', 'Ideas in pairs', 'Vote']),
    ],
  },
  {
    ageMs: DAY_MS,
    blocks: [
      createParagraph('Hallway shelf'),
      createParagraph('82 cm wide and no deeper than 24 cm. The wall is brick.'),
    ],
  },
  {
    title: 'Red lentil soup',
    folderName: 'Recipes',
    ageMs: 5 * DAY_MS,
    blocks: [
      createList('bulletList', ['250 g red lentils', '1 onion', '2 carrots', '1 l stock']),
      createParagraph('Simmer for ', createText('20 minutes', 'highlight'), ', then add lemon.'),
    ],
  },
  {
    title: 'Design review',
    folderName: 'Work',
    ageMs: 12 * DAY_MS,
    blocks: [
      createParagraph('The shorter sign-up form goes ahead.'),
      createNode('blockquote', [createParagraph('Ask only for what the first day needs.')]),
    ],
  },
  {
    title: 'Places to eat',
    folderName: 'Travel',
    ageMs: 45 * DAY_MS,
    blocks: [createList('bulletList', ['Pastéis de nata in Belém', 'Grilled sardines in Alfama'])],
  },
];

/**
 * Creates three folders and six notes, none of them locked.
 * @param {{nowMs: number}} clock
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleNotes({ nowMs }) {
  const getFolderId = (name) => `sample-folder-${name.toLowerCase()}`;
  return [
    ...FOLDER_NAMES.map((name, index, { length }) =>
      buildNoteFolder(getFolderId(name), name, index - length),
    ),
    ...SAMPLE_NOTES.map(({ folderName, ageMs, blocks, ...fields }, index) =>
      buildNote(`sample-note-${index}`, {
        ...fields,
        document: createNode('doc', blocks),
        folderId: folderName ? getFolderId(folderName) : null,
        editedAt: nowMs - ageMs,
      }),
    ),
  ];
}
