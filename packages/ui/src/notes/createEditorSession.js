import { isSafeUrl } from '@daysheaf/core/isSafeUrl';

/**
 * Keeps a note's latest document outside the editor's page, which loads late and, on phones, can be
 * replaced at any time. `host` is what the page calls; `attach` takes what `connectEditor` returns.
 * On phones the page's methods return promises, which resolve to undefined without a reply.
 * @param {import('@daysheaf/core/notes').NoteNode} initialDocument
 * @param {() => object} getCallbacks Returns the current callbacks of `RichTextEditor`.
 */
export function createEditorSession(initialDocument, getCallbacks) {
  let getDocument = () => initialDocument;
  let changeCount = 0;
  let page = null;
  let isUnsupported = false;
  const pendingCommands = [];

  function runCommand(...command) {
    if (page) page.runCommand(...command);
    else pendingCommands.push(command);
  }

  return {
    host: {
      reportChange(change) {
        if (isUnsupported) return;
        changeCount += 1;
        getDocument = typeof change === 'function' ? change : () => JSON.parse(change);
        getCallbacks().onChange(getDocument);
      },
      reportUnsupported() {
        isUnsupported = true;
        getCallbacks().onUnsupported();
      },
      reportFormat: (format) => getCallbacks().onFormatChange(format),
      editLink: (link) => getCallbacks().onEditLink(link),
      openLink: (url) => isSafeUrl(url) && getCallbacks().onOpenLink(url),
      storeImage: (source) => getCallbacks().storeImage(source),
      loadImage: (imageId) => getCallbacks().loadImage(imageId),
    },
    attach(attachedPage) {
      page = attachedPage;
      page.setDocument(getDocument(), changeCount);
      for (const command of pendingCommands.splice(0)) runCommand(...command);
    },
    detach() {
      page = null;
    },
    async setDocument(document) {
      const countBefore = changeCount;
      getDocument = () => document;
      return (await page?.setDocument(document, changeCount)) ?? changeCount === countBefore;
    },
    async flush() {
      await page?.flush();
    },
    blur: () => page?.blur(),
    runCommand,
  };
}
