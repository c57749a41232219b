import { createCommands, readFormat, readLink } from './commands.js';
import { createImageViews } from './createImageViews.js';
import { createPasteHandlers } from './createPasteHandlers.js';
import { parseDocument, replaceDocument } from './documents.js';

// A direction for each paragraph (`unicode-bidi: plaintext`) makes Chromium's layout of a long one
// more than ten times as slow.
const ATTRIBUTES = { dir: 'auto', role: 'textbox', 'aria-label': 'Note', 'aria-multiline': 'true' };

/**
 * Gives an empty Tiptap editor the behaviour of a note. It runs in the app's page on the web and in
 * tentap's page on phones, so this directory imports no part of Tiptap.
 * @param {import('@tiptap/core').Editor} editor
 * @param {object} host The `host` of `createEditorSession`.
 * @returns {{setDocument: Function, runCommand: Function, flush: Function, blur: Function}}
 */
export function connectEditor(editor, host) {
  const { view } = editor;
  const images = createImageViews(host.loadImage);
  const commands = createCommands(editor, host);
  let reportedDocument = null;
  let reportedFormat;
  let changeCount = null;

  function reportFormat() {
    const format = readFormat(editor);
    const formatJson = JSON.stringify(format);
    if (formatJson !== reportedFormat) host.reportFormat(format);
    reportedFormat = formatJson;
  }

  function reportTransaction() {
    if (!reportedDocument) return;
    const { doc } = editor.state;
    if (doc !== reportedDocument) {
      reportedDocument = doc;
      changeCount += 1;
      host.reportChange(() => doc.toJSON());
    }
    reportFormat();
  }

  /** Returns false, and keeps the text, if the caller has not received every change yet. */
  function setDocument(json, receivedChangeCount) {
    const isFirst = changeCount === null;
    changeCount ??= receivedChangeCount;
    if (changeCount !== receivedChangeCount) return false;
    reportedDocument = null;
    const doc = parseDocument(editor.schema, json);
    if (!doc) {
      host.reportUnsupported();
      return true;
    }
    replaceDocument(view, doc, isFirst);
    reportedDocument = editor.state.doc;
    reportFormat();
    return true;
  }

  function handleClick(_, event) {
    const link = event.target.closest('a');
    if (!link) return;
    event.preventDefault();
    if (event.metaKey || event.ctrlKey) host.openLink(link.getAttribute('href'));
  }

  function handleKeyDown(_, { key, metaKey, ctrlKey, shiftKey }) {
    // On Apple's keyboards, Ctrl+K deletes the rest of the line.
    const hasModifier = /Mac|iP/.test(navigator.platform) ? metaKey : ctrlKey;
    if (key !== 'k' || !hasModifier || shiftKey) return false;
    host.editLink(readLink(editor));
    return true;
  }

  view.setProps({
    attributes: ATTRIBUTES,
    nodeViews: { ...view.props.nodeViews, image: images.createNodeView },
    handleDOMEvents: { click: handleClick },
    handleKeyDown,
    ...createPasteHandlers(editor, host, images.hasShown),
  });
  editor.on('transaction', reportTransaction);

  // The keyboard and the toolbar's rows shrink the scroller, which can hide the caret.
  const resizeObserver = new ResizeObserver(() => {
    if (view.hasFocus()) editor.commands.scrollIntoView();
  });
  resizeObserver.observe(view.dom.parentElement);
  editor.on('destroy', () => resizeObserver.disconnect());

  return {
    setDocument,
    runCommand: (name, value) => reportedDocument && commands[name](value),
    flush: reportTransaction,
    blur: () => view.dom.blur(),
  };
}
