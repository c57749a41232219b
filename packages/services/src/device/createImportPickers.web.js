import { addEventListeners } from './addEventListeners.js';
import { throwFileError } from './throwFileError.js';

const readBlob = async (blob) => new Uint8Array(await blob.arrayBuffer().catch(throwFileError));

const createPickedFile = (file, name = file.webkitRelativePath || file.name) => ({
  name,
  byteCount: file.size,
  readBytes: () => readBlob(file),
  readRange: (start, end) => readBlob(file.slice(start, end)),
});

// expo-document-picker cannot choose a directory, and creates a URL for each file.
function openFileInput(properties) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...properties });
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    addEventListeners(input, ['change', 'cancel'], () => {
      input.remove();
      resolve([...input.files].map((file) => createPickedFile(file)));
    });
    input.click();
  });
}

async function listEntry(entry) {
  if (entry.isFile) {
    const file = await new Promise((resolve, reject) => entry.file(resolve, reject));
    return [createPickedFile(file, entry.fullPath.replace(/^\//, ''))];
  }
  const reader = entry.createReader();
  const pages = [];
  for (;;) {
    const entries = await new Promise((resolve, reject) => reader.readEntries(resolve, reject));
    if (entries.length === 0) return pages.flat(2);
    pages.push(await Promise.all(entries.map(listEntry)));
  }
}

// The items can be read only during the event. One that is not on disk has no entry.
async function listDroppedFiles({ items }) {
  const lists = [...items]
    .filter(({ kind }) => kind === 'file')
    .map((item) => {
      const entry = item.webkitGetAsEntry();
      return entry?.isDirectory ? listEntry(entry) : createPickedFile(item.getAsFile());
    });
  return (await Promise.all(lists).catch(throwFileError)).flat();
}

function subscribeToDrops({ onDragChange, onDrop }) {
  let depth = 0;
  return addEventListeners(window, ['dragenter', 'dragover', 'dragleave', 'drop'], (event) => {
    const { type, dataTransfer } = event;
    if (!dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (type === 'dragover') return;
    depth = type === 'drop' ? 0 : Math.max(0, depth + (type === 'dragenter' ? 1 : -1));
    onDragChange(depth > 0);
    if (type === 'drop') onDrop(listDroppedFiles(dataTransfer));
  });
}

/**
 * Creates the pickers of `FileSystem` whose files are read later.
 * @returns {object}
 */
export function createImportPickers() {
  return {
    pickFiles: () => openFileInput({ multiple: true }),
    pickDirectory: () => openFileInput({ webkitdirectory: true }),
    subscribeToDrops,
    removePickedFiles() {},
  };
}
