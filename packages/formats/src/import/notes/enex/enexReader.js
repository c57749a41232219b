import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { parseTimestamp } from '../../parseTimestamp.js';
import { decodeTextSlices } from '../../reading/decodeText.js';
import { describeDueAt, formatInstant } from '../../taskTimes.js';
import { isImageType } from '../createAttachments.js';
import { createNoteDraft } from '../createNoteDraft.js';
import { decodeBase64, joinBytes } from '../decodeBase64.js';
import {
  findChild,
  getChildText,
  getText,
  listChildren,
  readNoteElements,
} from './readNoteElements.js';
import { readTask } from './readTask.js';

const NO_CONTENT = 'The export has no content for this note. Check it in Evernote.';
const LOST_ATTRIBUTES = Object.entries({
  author: 'The authors of its notes are left out.',
  latitude: 'The places where its notes were written are left out.',
});
const ENEX_START = /^\s*(<[?!][^]*)?<(!DOCTYPE\s+)?en-export[\s>]/i;

async function readResources(note, pause) {
  const resources = new Map();
  for (const element of listChildren(note, 'resource')) {
    const contentType = getChildText(element, 'mime').toLowerCase();
    const hash = md5.create();
    const chunks = [];
    let byteCount = 0;
    for (const chunk of decodeBase64(findChild(element, 'data')?.texts ?? [])) {
      hash.update(chunk);
      byteCount += chunk.length;
      if (isImageType(contentType)) chunks.push(chunk);
      await pause();
    }
    if (byteCount === 0) continue;
    const fileName = getChildText(findChild(element, 'resource-attributes'), 'file-name');
    const name = fileName || `Unnamed ${contentType.split('/').at(-1)} file`;
    resources.set(bytesToHex(hash.digest()), createResource(name, contentType, chunks));
  }
  return resources;
}

// A function of its own, so that the closure does not keep the note's Base64 in memory.
function createResource(name, contentType, chunks) {
  return { name, contentType, readBytes: async () => joinBytes(chunks) };
}

function findSourceUrl(note) {
  const url = getChildText(note, 'source-url');
  return /^https?:/i.test(url) ? url : null;
}

function listProperties(note, draft, timeZone) {
  const reminderMs = parseTimestamp(getChildText(note, 'reminder-time'));
  const hasReminder = reminderMs !== undefined && !getChildText(note, 'reminder-done-time');
  if (hasReminder) draft.omit('Its reminder is kept as text, because notes do not notify.');
  return [
    ['Source', findSourceUrl(note)],
    ['Reminder', hasReminder && describeDueAt(formatInstant(reminderMs), timeZone)],
    ['Tags', listChildren(note, 'tag').map(getText).filter(Boolean).join(', ')],
  ];
}

async function readNote(element, source, context) {
  // This also finds the content of a note whose attributes lack their end tag.
  const attributes = findChild(element, 'note-attributes')?.children ?? [];
  const note = { children: [...element.children, ...attributes] };
  const title = getChildText(note, 'title');
  for (const task of listChildren(note, 'task')) {
    readTask(task, { noteTitle: title, listName: source.name }, context);
    await context.pause();
  }
  const content = findChild(note, 'content')?.texts ?? [];
  const resources = await readResources(note, context.pause);
  const isEmpty = resources.size === 0 && !content.some((text) => text.trim());
  if (isEmpty && !findSourceUrl(note)) return context.skip(title, NO_CONTENT);
  const draft = createNoteDraft(context, resources);
  if (isEmpty) draft.omit(NO_CONTENT);
  await draft.appendHtml(content);
  await draft.appendHtml(
    draft.listUnusedHashes().map((hash) => `<p><en-media hash="${hash}"/></p>`),
  );
  await draft.appendProperties(listProperties(note, draft, context.timeZone));
  draft.submit({
    key: getChildText(note, 'created'),
    title,
    folderPath: [...source.directories, source.name],
    createdAt: parseTimestamp(getChildText(note, 'created')),
    editedAt: parseTimestamp(getChildText(note, 'updated')),
  });
}

/** @type {(source: {head: string}) => boolean} */
const detectEnex = ({ head }) => ENEX_START.test(head);

/** Adds the notes and tasks of one notebook. */
async function readEnex(source, context) {
  const explanations = new Set();
  function visitNote(note) {
    const attributes = findChild(note, 'note-attributes');
    for (const [name, explanation] of LOST_ATTRIBUTES) {
      if (getChildText(attributes, name)) explanations.add(explanation);
    }
    return readNote(note, source, context);
  }
  await readNoteElements(decodeTextSlices(source.bytes), visitNote, context.pause);
  for (const explanation of explanations) context.omit(source.fileName, explanation);
}

/** @type {import('../../importTypes.js').ImportReader} */
export const enexReader = { id: 'enex', label: 'Evernote', detect: detectEnex, read: readEnex };
