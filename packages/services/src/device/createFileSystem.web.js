import { MINUTE_MS } from '@daysheaf/config';
import { fromByteArray, toByteArray } from 'base64-js';
import { getDocumentAsync } from 'expo-document-picker';
import { createImportPickers } from './createImportPickers.web.js';
import { throwFileError } from './throwFileError.js';

// A blob's page has the app's origin, so a type that can run scripts, such as SVG, is never opened.
const VIEWABLE_TYPE_PATTERN =
  /^(application\/pdf|text\/plain|image\/(png|jpeg|gif|webp|avif|bmp))$/;

function createBlobUrl(parts, type) {
  const url = URL.createObjectURL(new Blob(parts, { type }));
  setTimeout(() => URL.revokeObjectURL(url), 10 * MINUTE_MS);
  return url;
}

function downloadParts(name, parts) {
  const link = document.createElement('a');
  link.href = createBlobUrl(parts, 'application/octet-stream');
  link.download = name;
  link.click();
}

const saveFile = async ({ name, content }) => downloadParts(name, [toByteArray(content)]);

// The browser keeps a blob outside the page's heap, and joins blobs without copying them.
function createFileWriter({ name }) {
  const blobs = [];
  return {
    write: (bytes) => void blobs.push(new Blob([bytes])),
    save: async () => downloadParts(name, blobs.splice(0)),
    discard: () => void blobs.splice(0),
  };
}

async function openFile(file) {
  const { contentType, content } = file;
  const type = contentType === 'text/plain' ? 'text/plain;charset=utf-8' : contentType;
  // A browser blocks the tab if the content arrived too long after the click.
  const tab =
    VIEWABLE_TYPE_PATTERN.test(contentType) &&
    window.open(createBlobUrl([toByteArray(content)], type));
  if (tab) tab.opener = null;
  else await saveFile(file);
}

const readBytes = async (file) => new Uint8Array(await file.arrayBuffer().catch(throwFileError));

/** Opens the file input with the options of `getDocumentAsync`, and resolves to the chosen files. */
export async function pickFiles(options) {
  const { canceled, assets } = await getDocumentAsync({ ...options, base64: false });
  if (canceled) return [];
  assets.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return assets.map(({ file }) => file);
}

/**
 * Creates the adapter for the browser's file input and downloads.
 * @returns {import('./createFileSystem.js').FileSystem}
 */
export function createFileSystem() {
  return {
    ...createImportPickers(),
    async pickAttachments(onPick) {
      const files = await pickFiles({ multiple: true });
      if (files.length === 0) return;
      await onPick(
        files.map((file) => ({
          name: file.name,
          contentType: file.type,
          byteCount: file.size,
          readBase64: async () => fromByteArray(await readBytes(file)),
        })),
      );
    },
    saveFile,
    openFile,
    createFileWriter,
    removeSharedFile() {},
  };
}
