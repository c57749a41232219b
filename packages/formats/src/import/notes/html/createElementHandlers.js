import { isSafeUrl } from '@daysheaf/core/isSafeUrl';
import { OMISSIONS } from '../omissions.js';
import { createTextWriter } from './createTextWriter.js';
import { BLOCK_TAGS, EMBED_TAGS, HIDDEN_TAGS } from './elements.js';
import { inheritFormat, parseStyle } from './textFormats.js';

/**
 * What an element passes on to its content.
 * @typedef {object} ElementState
 * @property {import('./createDocumentBuilder.js').Scope} scope
 * @property {number} depth The number of scopes around it.
 * @property {object} format
 * @property {number} [headingLevel]
 * @property {object} [row] The counters of the table row around it.
 * @property {boolean} [isCodeBlock]
 * @property {boolean} [isHidden]
 */

// Ten levels of lists. Deeper content continues at the last level.
const MAX_SCOPE_DEPTH = 20;
const MAX_LIST_START = 999_999;

const isCodeBlock = (tagName, style) =>
  tagName === 'pre' || style.has('--en-codeblock') || style.has('-en-codeblock');

// Evernote writes a notice for its older versions where a note's tasks stand.
const isHidden = (tagName, attributes, style) =>
  HIDDEN_TAGS.has(tagName) ||
  'hidden' in attributes ||
  style.get('display') === 'none' ||
  style.has('--en-task-group');

function createList(parent, tagName, { start }, style) {
  const firstNumber = Math.min(Math.max(Number.parseInt(start, 10) || 1, 1), MAX_LIST_START);
  const nextNumber = tagName === 'ol' ? firstNumber : null;
  return { kind: 'list', parent, nextNumber, isChecklist: style.get('--en-todo') === 'true' };
}

function createItem(scope, attributes, style) {
  const parent =
    scope.kind === 'list' ? scope : (scope.looseList ??= { kind: 'list', parent: scope });
  const value =
    style.get('--en-checked') ?? attributes['data-checked'] ?? attributes['aria-checked'];
  const hasCheckbox = value !== undefined || parent.isChecklist;
  return { kind: 'item', parent, checked: hasCheckbox ? value === 'true' : undefined };
}

function createScope(parent, tagName, attributes, style) {
  if (tagName === 'ul' || tagName === 'ol') return createList(parent, tagName, attributes, style);
  if (tagName === 'li') return createItem(parent, attributes, style);
  return tagName === 'blockquote' ? { kind: 'blockquote', parent } : null;
}

/**
 * Converts the elements of HTML and ENML by the rules of pasting in docs/note-editor.md.
 * @param {object} builder From `createDocumentBuilder`.
 * @param {object} attachments From `createAttachments`.
 * @param {(explanation: string) => void} omit
 * @returns {object} The callbacks of an htmlparser2 parser, and `getDepth`.
 */
export function createElementHandlers(builder, attachments, omit) {
  const writer = createTextWriter(builder);
  const states = [{ scope: builder.rootScope, depth: 0, format: {} }];

  function addLinkedText(state, text, href) {
    writer.addText({ ...state, format: { href, ...state.format } }, text);
  }

  function addFile(state, { src, text }, { alt, title }) {
    if (src) writer.addImage(state, { src, ...(alt && { alt }), ...(title && { title }) });
    else writer.addText(state, text);
  }

  function addImage(state, attributes) {
    const source = attributes.src?.trim();
    if (!source || attributes.width === '1') return;
    if (!isSafeUrl(source)) return addFile(state, attachments.addByUrl(source), attributes);
    omit(OMISSIONS.webImage);
    addLinkedText(state, attributes.alt || 'Image', source);
  }

  function addCheckbox(state, checked) {
    const isItem = !state.row && !state.isCodeBlock && builder.addCheckbox(state, checked);
    if (!isItem) writer.addText(state, checked ? '☑ ' : '☐ ');
  }

  function openLink(state, url) {
    if (isSafeUrl(url)) state.format = { ...state.format, href: url };
    else if (url && !url.startsWith('#')) attachments.omitLink(url);
  }

  function openEmbed(state, { src, data }) {
    omit(OMISSIONS.embed);
    if (isSafeUrl(src ?? data)) addLinkedText(state, src ?? data, src ?? data);
    state.isHidden = true;
  }

  function openEncryptedText(state) {
    omit(OMISSIONS.encryptedText);
    writer.addText(state, '[Encrypted text]');
    state.isHidden = true;
  }

  function openBlock(state, parent, tagName, attributes, style) {
    if (parent.row && (tagName === 'td' || tagName === 'th')) {
      writer.startCell(parent.row);
      if (parent.row.cellCount > 1) omit(OMISSIONS.table);
      return;
    }
    writer.addBoundary(parent);
    state.close = () => writer.addBoundary(parent);
    if (parent.isCodeBlock) return;
    const scope = createScope(parent.scope, tagName, attributes, style);
    if (scope && parent.depth >= MAX_SCOPE_DEPTH) {
      omit(OMISSIONS.nesting);
      if (scope.checked !== undefined) writer.addText(state, scope.checked ? '☑ ' : '☐ ');
    } else if (scope) {
      Object.assign(state, { scope, depth: parent.depth + 1, row: null });
    } else if (isCodeBlock(tagName, style)) {
      Object.assign(state, {
        isCodeBlock: true,
        row: null,
        format: { code: true, keepsSpaces: true },
      });
    } else if (tagName === 'tr') {
      state.row = { cellCount: 0, lineCount: 0, separatorCount: 0 };
    } else if (/^h\d$/.test(tagName)) {
      state.headingLevel = Number(tagName[1]);
    }
    if (state.scope === parent.scope && state.row === parent.row) return;
    writer.endBlock();
    state.close = () => {
      writer.endBlock();
      if (state.scope === scope && scope.kind === 'item') builder.endItem(scope);
    };
  }

  function openElement(state, parent, tagName, attributes) {
    const style = parseStyle(attributes.style);
    state.isHidden = isHidden(tagName, attributes, style);
    if (state.isHidden) return;
    if (tagName === 'a') openLink(state, attributes.href?.trim());
    state.format = inheritFormat(state.format, tagName, style);
    if (BLOCK_TAGS.has(tagName)) openBlock(state, parent, tagName, attributes, style);
    else if (EMBED_TAGS.has(tagName)) openEmbed(state, attributes);
    else if (tagName === 'br') writer.addBreak(state);
    else if (tagName === 'img') addImage(state, attributes);
    else if (tagName === 'en-media')
      addFile(state, attachments.addByHash(attributes.hash), attributes);
    else if (tagName === 'en-crypt') openEncryptedText(state);
    else if (tagName === 'en-todo') addCheckbox(state, attributes.checked === 'true');
    else if (tagName === 'input' && attributes.type === 'checkbox') {
      addCheckbox(state, 'checked' in attributes);
    }
  }

  return {
    getDepth: () => states.length - 1,
    onopentag(tagName, attributes) {
      const parent = states.at(-1);
      const state = { ...parent, close: null };
      states.push(state);
      if (!parent.isHidden) openElement(state, parent, tagName, attributes);
    },
    onclosetag() {
      if (states.length > 1) states.pop().close?.();
    },
    ontext(text) {
      if (!states.at(-1).isHidden) writer.addText(states.at(-1), text);
    },
    onend() {
      while (states.length > 1) states.pop().close?.();
      writer.endBlock();
    },
  };
}
