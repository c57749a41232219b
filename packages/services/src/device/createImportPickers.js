import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { throwFileError } from './throwFileError.js';

const getPickedDirectory = () => new Directory(Paths.cache, 'picked');

function removePickedFiles() {
  const directory = getPickedDirectory();
  if (directory.exists) directory.delete();
}

async function readRange(file, start, end) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

const createPickedFile = (file, name) => ({
  readRange: (start, end) => readRange(file, start, end).catch(throwFileError),
  name,
  byteCount: file.size,
  readBytes: () => file.bytes().catch(throwFileError),
});

// Names and sizes are read synchronously, so the loop yields to the event loop.
async function listDirectory(directory, path, files = []) {
  for (const [index, entry] of directory.list().entries()) {
    if (index % 50 === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const name = `${path}/${entry.name}`;
    if (entry instanceof Directory) await listDirectory(entry, name, files);
    else files.push(createPickedFile(entry, name));
  }
  return files;
}

async function pickDirectory() {
  const directory = await Directory.pickDirectoryAsync().catch((error) => {
    if (!/CANCELLED/.test(error.code)) throw error;
  });
  return directory ? listDirectory(directory, directory.name) : [];
}

/**
 * Creates the pickers of `FileSystem` whose files are read later.
 * @returns {object}
 */
export function createImportPickers() {
  let copyCount = 0;

  // The picker's copies move to one directory, so that those of a closed app can be found.
  async function keepCopy({ name, uri }) {
    if (copyCount === 0) removePickedFiles();
    const directory = getPickedDirectory();
    directory.create({ idempotent: true });
    const copy = new File(directory, String(++copyCount));
    await new File(uri).move(copy);
    return { ...createPickedFile(copy, name), release: () => copy.exists && copy.delete() };
  }

  async function pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true });
    const files = [];
    for (const asset of assets ?? []) files.push(await keepCopy(asset));
    return files;
  }

  return {
    pickFiles: () => pickFiles().catch(throwFileError),
    pickDirectory: () => pickDirectory().catch(throwFileError),
    subscribeToDrops: () => () => {},
    removePickedFiles,
  };
}
