import { createAttachments } from './createAttachments.js';
import { createDocumentBuilder } from './html/createDocumentBuilder.js';
import { createElementHandlers } from './html/createElementHandlers.js';
import { parseHtml } from './html/parseHtml.js';
import { renderPlainText } from './renderPlainText.js';

/**
 * Starts one note. Every format reaches the editor's document through HTML.
 * @param {import('../importTypes.js').ImportContext} context
 * @param {Map<string, object>} [resources] Evernote's files by MD5 hash.
 * @returns {object}
 */
export function createNoteDraft(context, resources) {
  const omissions = new Set();
  const omit = (explanation) => void omissions.add(explanation);
  const attachments = createAttachments({ findFile: context.findFile, resources, omit });
  const builder = createDocumentBuilder();
  const handlers = createElementHandlers(builder, attachments, omit);
  /** @type {(parts: Iterable<string>) => Promise<void>} */
  const appendHtml = (parts) => parseHtml(parts, handlers, context.pause);

  return {
    omit,
    appendHtml,
    listUnusedHashes: attachments.listUnusedHashes,
    finishDocument: builder.finish,
    /** Keeps, as searchable text, each `[label, value]` that has a value but no field in a note. */
    async appendProperties(properties) {
      const lines = properties.filter(([, value]) => value).map((pair) => pair.join(': '));
      if (lines.length > 0) await appendHtml(renderPlainText(lines.join('\n')));
    },
    /** Hands the note to the import. */
    submit({ document = builder.finish(), ...note }) {
      context.addNote({ ...note, document, images: attachments.images });
      for (const explanation of omissions) context.omit(note.title, explanation);
    },
  };
}
