import { isSafeUrl } from '@daysheaf/core/isSafeUrl';
import { createFileError } from '../../importErrors.js';
import { createNoteDraft } from './createNoteDraft.js';
import { escapeHtml } from './html/elements.js';
import { renderPlainText } from './renderPlainText.js';

const ARCHIVE_FOLDER_NAME = 'Archive';
const KEEP_PROPERTY = /"(userEditedTimestampUsec|isTrashed|textContent|listContent)"\s*:/;

const toText = (value) => (typeof value === 'string' ? value : '');
const toList = (value) => (Array.isArray(value) ? value.filter(Boolean) : []);
const toMilliseconds = (microseconds) => Math.floor(microseconds / 1_000) || undefined;

function parseNote(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createFileError(
      'text is not JSON',
      'This Google Keep note is incomplete or damaged. Download the export from Google Takeout again.',
    );
  }
}

// Newer exports repeat the text as HTML. Without styles the plain text is better: it gets links.
function renderText(text, html) {
  const hasStyles = /<(h\d|b|i|u|strong|em)[ >]|weight: ?[b6-9]|style: ?italic|: ?underline/;
  if (!hasStyles.test(toText(html))) return renderPlainText(toText(text));
  return ['<div style="white-space:pre-wrap">', html, '</div>'];
}

function* renderChecklist(items) {
  yield '<ul>';
  for (const { text, textHtml, isChecked } of items) {
    yield `<li data-checked="${isChecked === true}">`;
    yield* renderText(text, textHtml);
    yield '</li>';
  }
  yield '</ul>';
}

function renderLink({ url, title, description }) {
  if (!isSafeUrl(toText(url))) return '';
  const remark = toText(description) && `<br>${escapeHtml(description)}`;
  return `<p><a href="${escapeHtml(url)}">${escapeHtml(toText(title) || url)}</a>${remark}</p>`;
}

const renderAttachment = ({ filePath }) => `<p><img src="${escapeHtml(toText(filePath))}"></p>`;

function omitSettings(draft, { color, sharees, tasks }) {
  if (color && color !== 'DEFAULT') draft.omit('Its colour is left out, because notes have none.');
  if (toList(sharees).length > 0)
    draft.omit('It is no longer shared. Only you can see your notes.');
  if (toList(tasks).length > 0) {
    draft.omit('Its reminder is in Google Tasks. Import that part of Takeout to keep it.');
  }
}

/** @type {(source: {head: string}) => boolean} */
const detectKeep = ({ head }) => /^\s*\{/.test(head) && KEEP_PROPERTY.test(head);

/** @type {import('../importTypes.js').ImportReader} */
export const keepReader = {
  id: 'google-keep',
  label: 'Google Keep',
  detect: detectKeep,
  async read(source, context) {
    const note = parseNote(source.text);
    const title = toText(note.title).trim();
    const attachments = toList(note.attachments);
    if (note.isTrashed) {
      for (const { filePath } of attachments) context.findFile(toText(filePath));
      context.skip(title, 'It is in Google Keep’s bin.');
      return;
    }
    const draft = createNoteDraft(context);
    await draft.appendHtml(attachments.map(renderAttachment));
    await draft.appendHtml(renderText(note.textContent, note.textContentHtml));
    await draft.appendHtml(renderChecklist(toList(note.listContent)));
    await draft.appendHtml(toList(note.annotations).map(renderLink));
    const labels = toList(note.labels).map(({ name }) => toText(name));
    await draft.appendProperties([['Labels', labels.join(', ')]]);
    omitSettings(draft, note);
    draft.submit({
      key: note.createdTimestampUsec?.toString(),
      title,
      folderPath: note.isArchived ? [ARCHIVE_FOLDER_NAME] : [],
      pinned: note.isPinned === true,
      createdAt: toMilliseconds(note.createdTimestampUsec),
      editedAt: toMilliseconds(note.userEditedTimestampUsec),
    });
  },
};
