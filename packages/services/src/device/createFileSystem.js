import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileWriter, removePartialFiles } from './createFileWriter.js';
import { createImportPickers } from './createImportPickers';
import { throwFileError } from './throwFileError.js';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} byteCount
 * @property {() => Promise<Uint8Array>} readBytes For files of up to `LIMITS.importFileBytes`.
 * @property {(start: number, end: number) => Promise<Uint8Array>} [readRange] For any size.
 * @property {() => void} [release] Deletes the app's copy, after which it cannot be read.
 */

/**
 * @typedef {object} PickedAttachment
 * @property {string} name
 * @property {string} contentType Empty if the system does not know it.
 * @property {number} byteCount
 * @property {() => Promise<string>} readBase64
 */

/** @typedef {{name: string, contentType: string, content: string}} FileContent In Base64. */

/**
 * @typedef {object} FileSystem
 * @property {() => Promise<PickedFile[]>} pickFiles Any number of files of any type; none when it is
 *   cancelled. Each is read on demand, until it is released. One that cannot be read rejects
 *   with `fileUnreadable`.
 * @property {() => Promise<PickedFile[]>} pickDirectory The same for every file under a directory.
 *   A `name` is a path that starts with the directory's name.
 * @property {(handlers: {onDragChange: (isDragging: boolean) => void,
 *   onDrop: (files: Promise<PickedFile[]>) => void}) => () => void} subscribeToDrops
 *   Accepts files and directories that are dropped on a browser's window.
 * @property {(onPick: (files: PickedAttachment[]) => Promise<void>) => Promise<void>} pickAttachments
 *   Opens the picker for any number of files of any type. They are readable until `onPick` settles.
 * @property {(file: FileContent) => Promise<void>} saveFile A download, or a phone's share sheet.
 * @property {(file: FileContent) => Promise<void>} openFile The same, except that a browser shows
 *   the types that cannot run scripts in a new tab.
 * @property {(file: {name: string, contentType: string}) =>
 *   import('./createFileWriter.js').FileWriter} createFileWriter `saveFile` for a large file.
 * @property {() => void} removeSharedFile Deletes the copy that the share sheet last received.
 * @property {() => void} removePickedFiles Releases every file of `pickFiles`.
 */

// At 4 bytes per character, a name stays within the file systems' 255 bytes.
const MAX_NAME_LENGTH = 63;

async function pickAttachments(onPick) {
  const { canceled, assets } = await getDocumentAsync({ multiple: true }).catch(throwFileError);
  if (canceled) return;
  const cachedCopies = assets.map(({ uri }) => new File(uri));
  try {
    await onPick(
      assets.map(({ name, mimeType }, index) => ({
        name,
        contentType: mimeType ?? '',
        byteCount: cachedCopies[index].size,
        readBase64: () => cachedCopies[index].base64().catch(throwFileError),
      })),
    );
  } finally {
    cachedCopies.forEach((cachedCopy) => cachedCopy.delete());
  }
}

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

function clearSharedDirectory() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

function removeSharedFile() {
  clearSharedDirectory();
  removePartialFiles();
}

// The sender of a message chooses the name, so it must not be able to leave the directory.
function createSafeName(name) {
  const characters = [...name.replace(/[\p{Cc}/\\:%?#]|^\.*$/gu, '_')];
  return characters.slice(-MAX_NAME_LENGTH).join('');
}

// The receiving app can read the file after the sheet has closed, so it stays until the next one.
async function shareFile({ name, contentType, content }) {
  clearSharedDirectory();
  const file = new File(getSharedDirectory(), createSafeName(name));
  file.create({ intermediates: true });
  file.write(content, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: contentType });
}

async function shareWrittenFile(file, { name, contentType }) {
  clearSharedDirectory();
  getSharedDirectory().create();
  const sharedFile = new File(getSharedDirectory(), createSafeName(name));
  await file.move(sharedFile);
  await shareAsync(sharedFile.uri, { mimeType: contentType });
}

/**
 * Creates the adapter for the phone's document picker and share sheet.
 * @returns {FileSystem}
 */
export function createFileSystem() {
  return {
    ...createImportPickers(),
    pickAttachments,
    saveFile: shareFile,
    openFile: shareFile,
    createFileWriter: (options) => createFileWriter((file) => shareWrittenFile(file, options)),
    removeSharedFile,
  };
}
