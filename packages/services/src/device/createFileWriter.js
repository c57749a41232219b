import { ServiceError } from '@daysheaf/core';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/**
 * A file that is written in chunks. Each writer must end with `save` or `discard`.
 * @typedef {object} FileWriter
 * @property {(bytes: Uint8Array) => void} write Throws `fileUnwritable`.
 * @property {() => Promise<void>} save A download, or a phone's share sheet.
 * @property {() => void} discard Does nothing after `save`.
 */

let openWriterCount = 0;
let nextFileNumber = 0;

const getPartialDirectory = () => new Directory(Paths.cache, 'partial');

function runWrite(write) {
  try {
    return write();
  } catch (cause) {
    throw new ServiceError('fileUnwritable', 'The file could not be written.', { cause });
  }
}

/** Deletes what an app that was stopped while writing has left. */
export function removePartialFiles() {
  const directory = getPartialDirectory();
  if (openWriterCount === 0 && directory.exists) directory.delete();
}

/**
 * Writes outside the share sheet's directory, which locking a note empties at any time.
 * @param {(file: File) => Promise<void>} shareFile Moves the complete file away and shares it.
 * @returns {FileWriter}
 */
export function createFileWriter(shareFile) {
  removePartialFiles();
  const file = new File(getPartialDirectory(), String(nextFileNumber++));
  const handle = runWrite(() => {
    file.create({ intermediates: true, overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  let isOpen = true;
  openWriterCount += 1;

  function close() {
    isOpen = false;
    openWriterCount -= 1;
    handle.close();
  }

  return {
    write: (bytes) => runWrite(() => handle.writeBytes(bytes)),
    async save() {
      close();
      await shareFile(file);
    },
    discard() {
      if (!isOpen) return;
      close();
      file.delete();
    },
  };
}
