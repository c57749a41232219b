import { LIMITS } from '@daysheaf/config';
import { parseTimestamp } from '../parseTimestamp.js';
import { decodeLines, decodeTextSlices } from '../reading/decodeText.js';
import { createNoteDraft } from './createNoteDraft.js';
import { isBundleText, readBearFields } from './markdown/readBundle.js';
import { readFrontMatter } from './markdown/readFrontMatter.js';
import { renderMarkdown } from './markdown/renderMarkdown.js';
import { renderPlainText } from './renderPlainText.js';

const MARKDOWN_EXTENSIONS = new Set(['md', 'markdown', 'mdown', 'mkd']);
const MARKDOWN_START = /^(---[ \t]*\r?\n[\w ]+:|\s*#{1,6} \S)/;
const HTML_START = /^\s*(<\?xml[^>]*>\s*)?<(!doctype html|html)[\s>]/i;
const NOTION_ID = / [\da-f]{32}$/;
const PROPERTY_NAMES = {
  title: /^title$/i,
  createdAt: /^((date[ _-]?)?created([ _-]?(at|date|time))?|creation[ _-]?date)$/i,
  date: /^date$/i,
  editedAt: /^((date|last)[ _-]?)?(updated|modified|edited)([ _-]?(at|date|time))?$/i,
  pinned: /^pinned$/i,
};

// A TextBundle is a directory that is named after its note.
function getLocation(source) {
  const folderPath = source.directories.map((name) => name.replace(NOTION_ID, ''));
  if (!isBundleText(source)) return { name: source.name.replace(NOTION_ID, ''), folderPath };
  const bundleName = source.path.split('/').at(-2);
  if (folderPath.at(-1) === bundleName) folderPath.pop();
  return { name: bundleName.slice(0, bundleName.lastIndexOf('.')), folderPath };
}

// Removes the first heading if it is the title. One with a link or a long text stays in the body.
function takeTitle({ content: [first, ...rest] }, statedTitle) {
  const nodes = first.type === 'heading' && first.attrs.level === 1 ? (first.content ?? []) : [];
  const text = nodes
    .map((node) => node.text ?? ' ')
    .join('')
    .trim();
  const title = statedTitle ?? (text || undefined);
  const hasLink = nodes.some(({ marks }) => marks?.[0].type === 'link');
  if (
    !text ||
    text !== title ||
    hasLink ||
    [...text.slice(0, 999)].length > LIMITS.noteTitleLength
  ) {
    return { title, document: { type: 'doc', content: [first, ...rest] } };
  }
  return {
    title,
    document: { type: 'doc', content: rest.length > 0 ? rest : [{ type: 'paragraph' }] },
  };
}

function submitNote(draft, source, { title: statedTitle, ...fields }) {
  const { name, folderPath } = getLocation(source);
  const { title, document } = takeTitle(draft.finishDocument(), statedTitle);
  draft.submit({
    ...fields,
    folderPath,
    title: title ?? name,
    isNamedByFile: title === undefined,
    document,
  });
}

// Moves the properties that a note has fields for out of `properties`.
function takeFields(properties, timeZone) {
  function takeValue(field, parse) {
    const index = properties.findIndex(([name]) => PROPERTY_NAMES[field].test(name));
    const value = index < 0 ? undefined : parse(properties[index][1]);
    if (value !== undefined) properties.splice(index, 1);
    return value;
  }
  const parseTime = (text) => parseTimestamp(text, timeZone);
  return {
    title: takeValue('title', (text) => text),
    createdAt: takeValue('createdAt', parseTime) ?? takeValue('date', parseTime),
    editedAt: takeValue('editedAt', parseTime),
    pinned: takeValue('pinned', (text) => /^(true|yes)$/i.test(text)),
  };
}

/** @type {import('../importTypes.js').ImportReader} */
const markdownReader = {
  id: 'markdown',
  label: 'Markdown',
  isFallback: true,
  detect: ({ extension, head }) =>
    MARKDOWN_EXTENSIONS.has(extension) || (!/^html?$/.test(extension) && MARKDOWN_START.test(head)),
  async read(source, context) {
    const { isTrashed, ...bundleFields } = await readBearFields(source, context);
    if (isTrashed) return context.skip(getLocation(source).name, 'It is in Bear’s bin.');
    const { properties, body } = readFrontMatter(await decodeLines(source.bytes, context.pause));
    const fields = takeFields(properties, context.timeZone);
    const draft = createNoteDraft(context);
    await draft.appendHtml(await renderMarkdown(body, context.pause, draft.omit));
    await draft.appendProperties(properties);
    submitNote(draft, source, { ...fields, ...bundleFields });
  },
};

/** @type {import('../importTypes.js').ImportReader} */
const htmlReader = {
  id: 'html',
  label: 'HTML',
  isFallback: true,
  detect: ({ extension, head }) => /^html?$/.test(extension) || HTML_START.test(head),
  async read(source, context) {
    const draft = createNoteDraft(context);
    await draft.appendHtml(decodeTextSlices(source.bytes));
    submitNote(draft, source, {});
  },
};

/** @type {import('../importTypes.js').ImportReader} */
const plainTextReader = {
  id: 'text',
  label: 'Plain text',
  isFallback: true,
  detect: ({ extension }) => extension === 'txt' || extension === 'text',
  async read(source, context) {
    const draft = createNoteDraft(context);
    await draft.appendHtml(renderPlainText(await decodeLines(source.bytes, context.pause)));
    submitNote(draft, source, {});
  },
};

/** The readers of files that are one note each, in the order of detection. */
export const textNoteReaders = [markdownReader, htmlReader, plainTextReader];
