import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { createImportPickers } from './createImportPickers';

const mockContents = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    listUris() {
      return [...mockContents.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    delete() {
      this.listUris().forEach((uri) => mockContents.delete(uri));
    }
  }
  class File extends Entry {
    get size() {
      return mockContents.get(this.uri).length;
    }
    bytes = async () => mockContents.get(this.uri);
    async move({ uri }) {
      mockContents.set(uri, mockContents.get(this.uri));
      this.delete();
    }
  }
  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn();
    create() {}
    list() {
      const names = this.listUris().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
      return [...new Set(names)].map((name) =>
        mockContents.has(`${this.uri}/${name}`) ? new File(this, name) : new Directory(this, name),
      );
    }
  }
  return { Directory, File, Paths: { cache: 'cache' } };
});

beforeEach(() => mockContents.clear());

test('picked files stay readable until they are released, and replace those of an earlier run', async () => {
  mockContents.set('cache/picked/7', [7]).set('picker/a', [1, 2]).set('picker/b', [3]);
  const assets = ['a', 'b'].map((name) => ({ name: `${name}.csv`, uri: `picker/${name}` }));
  getDocumentAsync.mockResolvedValue({ assets });
  const { pickFiles, removePickedFiles } = createImportPickers();
  const [file] = await pickFiles();
  expect(file).toMatchObject({ name: 'a.csv', byteCount: 2 });
  expect(await file.readBytes()).toEqual([1, 2]);
  file.release();
  expect([...mockContents.values()]).toEqual([[3]]);
  removePickedFiles();
  expect(mockContents.size).toBe(0);
});

test('a directory gives relative paths', async () => {
  mockContents.set('files/Vault/a.md', [1]).set('files/Vault/Work/b.md', [2]);
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('files/Vault'));
  const files = await createImportPickers().pickDirectory();
  expect(files.map(({ name }) => name)).toEqual(['Vault/a.md', 'Vault/Work/b.md']);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'a directory picker that rejects with %s gives no files',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    expect(await createImportPickers().pickDirectory()).toEqual([]);
  },
);
