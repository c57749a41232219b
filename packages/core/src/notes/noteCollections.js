import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema, recordIdSchema, timestampSchema } from '../records/fieldSchemas.js';
import { NOTE_CONTENT_FIELDS, resolveNoteConflict } from './resolveNoteConflict.js';

const BODY_SIZE_MESSAGE = `A note can hold up to ${LIMITS.noteBodyBytes / 1_000} kB.`;

const isNode = ({ type, text = '', content = [] }) =>
  typeof type === 'string' && typeof text === 'string' && content.every(isNode);

// Any node type passes, since a newer version can add types.
function isSerialisedDocument(body) {
  try {
    const document = JSON.parse(body);
    return document.type === 'doc' && isNode(document);
  } catch {
    return false;
  }
}

/** The folders of notes, ordered by `position`. */
export const noteFolderCollection = defineCollection({
  name: 'noteFolders',
  fields: {
    name: createTextSchema({
      label: 'Name',
      maxLength: LIMITS.noteFolderNameLength,
      isRequired: true,
    }),
    position: v.pipe(v.number(), v.finite()),
  },
  defaults: { position: 0 },
  trash: { noun: 'folder', icon: 'folder-outline', titleField: 'name' },
});

/** Notes. Records in the Redux state have no `body`. docs/note-records.md has the format. */
export const noteCollection = defineCollection({
  name: 'notes',
  fields: {
    title: createTextSchema({ label: 'Title', maxLength: LIMITS.noteTitleLength }),
    folderId: v.nullable(recordIdSchema),
    pinned: v.boolean(),
    editedAt: timestampSchema,
    locked: v.boolean(),
    keyId: v.nullable(recordIdSchema),
    body: v.string(),
    bodyVersion: v.nullable(recordIdSchema),
    preview: createTextSchema({ label: 'Preview', maxLength: LIMITS.notePreviewLength }),
    imageIds: v.pipe(
      v.array(recordIdSchema),
      v.maxLength(LIMITS.noteImageCount, `A note can have up to ${LIMITS.noteImageCount} images.`),
    ),
  },
  constraint: v.variant('locked', [
    v.looseObject({
      locked: v.literal(false),
      keyId: v.null(),
      body: v.pipe(
        v.string(),
        v.maxBytes(LIMITS.noteBodyBytes, BODY_SIZE_MESSAGE),
        v.check(isSerialisedDocument, 'The note isn’t rich text.'),
      ),
    }),
    v.looseObject({
      locked: v.literal(true),
      keyId: v.string(),
      preview: v.literal(''),
      body: v.pipe(v.string(), v.regex(/^[1-9][A-Za-z0-9+/=]*$/)),
    }),
  ]),
  defaults: {
    title: '',
    folderId: null,
    pinned: false,
    locked: false,
    keyId: null,
    bodyVersion: null,
    preview: '',
    imageIds: [],
  },
  maxRecordBytes: LIMITS.noteRecordBytes,
  pageRecordCount: 250,
  detachedField: 'body',
  mergeGroups: [NOTE_CONTENT_FIELDS],
  conflictCopy: { field: 'bodyVersion', titleField: 'title' },
  resolveConflict: resolveNoteConflict,
  trash: {
    noun: 'note',
    icon: 'document-text-outline',
    titleField: 'title',
    formatUntitled: getNoteTitle,
    isHidden: isEmptyNote,
    parentFields: { folderId: 'noteFolders' },
  },
  isStartupPartition: () => false,
});

/**
 * @param {{title: string, preview: string, locked: boolean}} note
 * @returns {string} The name under which a note is listed.
 */
export function getNoteTitle({ title, preview, locked }) {
  return title.trim() || preview.split('\n')[0] || (locked ? 'Locked note' : 'New note');
}

/**
 * @param {{title: string, preview: string, imageIds: string[], locked: boolean}} note
 * @returns {boolean} Whether it is known to have no title, text or image.
 */
export function isEmptyNote({ title, preview, imageIds, locked }) {
  return !locked && !title.trim() && !preview && imageIds.length === 0;
}
