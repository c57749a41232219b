// The entry of the script that phones add to tentap's page. `npm run editor` bundles it.
import { connectEditor } from './connectEditor.js';
import { createChannel } from './createChannel.js';

const postMessage = (type, payload) =>
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, payload }));

const readDataUrl = (file) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

function connectToApp(editor) {
  const notify =
    (name) =>
    (...values) =>
      channel.notify(name, values);
  const page = connectEditor(editor, {
    // Every change carries the document, so the app never has to ask a page that may be gone.
    reportChange: (getDocument) => channel.notify('reportChange', [JSON.stringify(getDocument())]),
    reportUnsupported: notify('reportUnsupported'),
    reportFormat: notify('reportFormat'),
    editLink: notify('editLink'),
    openLink: notify('openLink'),
    loadImage: (imageId) => channel.request('loadImage', [imageId]),
    storeImage: async (source) =>
      channel.request('storeImage', [source instanceof Blob ? await readDataUrl(source) : source]),
  });
  const channel = createChannel((message) => postMessage('note-message', message), page);
  window.receiveNoteMessage = channel.receive;
  postMessage('note-page-ready');
}

// Tiptap's `useEditor` can replace its first editor.
let connectedEditor;
new MutationObserver(() => {
  const editor = document.querySelector('.tiptap')?.editor;
  if (!editor || editor === connectedEditor) return;
  connectedEditor = editor;
  connectToApp(editor);
}).observe(document, { childList: true, subtree: true });
