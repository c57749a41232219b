import { LIMITS } from '@daysheaf/config';
import { exceedsByteCount } from '@daysheaf/core';
import { createNoteContent, getImageSource } from '@daysheaf/core/notes';
import { deriveId } from '../../deriveId.js';
import { truncateText } from '../../truncateText.js';
import { createContainerFinder } from './createContainerFinder.js';
import { identifyNotes } from './identifyNotes.js';
import { splitDocument } from './splitDocument.js';
import { cleanLine, createParagraphs, splitText, toTimestamp } from './texts.js';

function linkImages(imageNodes, note, noteId) {
  const imagesById = new Map();
  for (const node of imageNodes) {
    const id = deriveId(noteId, node.attrs.src);
    const { name, contentType, readBytes } = note.images.get(node.attrs.src);
    imagesById.set(id, { id, noteId, name, contentType, readBytes });
    node.attrs = { ...node.attrs, src: getImageSource(id) };
  }
  return [...imagesById.values()];
}

function formatPartTitle(title, index, partCount) {
  const suffix = index === 0 ? '' : ` (${index + 1} of ${partCount})`;
  return (truncateText(title, LIMITS.noteTitleLength - suffix.length) + suffix).trim();
}

function getTimes({ createdAt, editedAt }, nowMs) {
  const [created, edited] = [createdAt, editedAt].map((time) =>
    time <= nowMs ? toTimestamp(time) : undefined,
  );
  const updatedAt = edited ?? created;
  return updatedAt === undefined
    ? {}
    : { createdAt: Math.min(created ?? edited, updatedAt), updatedAt };
}

async function planNote({ id: firstId, note }, planner, findFolderId) {
  const wholeTitle = cleanLine(note.title);
  const [title, titleRest] = splitText(wholeTitle, LIMITS.noteTitleLength);
  const content = titleRest
    ? [...createParagraphs(wholeTitle), ...(note.document.content ?? [])]
    : note.document.content;
  const parts = await splitDocument({ type: 'doc', content: content ?? [] }, planner.pause);
  const times = getTimes(note, planner.nowMs);

  for (const [index, { document, imageNodes }] of parts.entries()) {
    await planner.pause();
    const id = index === 0 ? firstId : `${firstId}-${index + 1}`;
    if (!planner.claim('notes', id)) continue;
    const images = linkImages(imageNodes, note, id);
    const noteContent = createNoteContent(document);
    if (exceedsByteCount(noteContent.body, LIMITS.noteBodyBytes)) {
      planner.skip(
        title,
        `A link or an image’s description is over the limit of ${LIMITS.noteBodyBytes / 1_000} kB for a note.`,
      );
      continue;
    }
    const fields = {
      ...noteContent,
      title: formatPartTitle(title, index, parts.length),
      folderId: findFolderId(note.folderPath.map(cleanLine).filter(Boolean).join(' / ')),
      pinned: Boolean(note.pinned),
      editedAt: times.updatedAt ?? planner.nowMs,
      bodyVersion: deriveId(id, noteContent.body.length),
    };
    planner.addRecord({ collection: 'notes', id, fields, ...times });
    planner.plan.images.push(...images);
    planner.plan.counts.images += images.length;
    if (index === 0 && titleRest) {
      planner.omit(
        title,
        `A title has up to ${LIMITS.noteTitleLength} characters. The whole title starts the note’s text.`,
      );
    }
    if (index === 1) {
      planner.omit(
        title,
        `A note holds up to ${LIMITS.noteBodyBytes / 1_000} kB and ${LIMITS.noteImageCount} images, so it was divided into several.`,
      );
    }
  }
}

/**
 * Plans the notes of all files, with their folders and images.
 * @param {{notes: import('../importTypes.js').ImportedNote[]}[]} files
 * @param {import('./createPlanner.js').Planner} planner
 */
export async function planNotes(files, planner) {
  const lastPosition = planner
    .listRecords('noteFolders')
    .reduce((maximum, { position }) => Math.max(maximum, position), 0);
  const findFolderId = createContainerFinder(planner, {
    collection: 'noteFolders',
    maxNameLength: LIMITS.noteFolderNameLength,
    createFields: (index) => ({ position: lastPosition + index + 1 }),
  });
  for (const item of await identifyNotes(files, planner))
    await planNote(item, planner, findFolderId);
}
