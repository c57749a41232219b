import { mockFiles } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileSystem } from './createFileSystem';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const files = new Map();
  class Directory {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    exists = true;
    create() {}
    delete() {
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
  }
  class File extends Directory {
    create = () => files.set(this.uri, []);
    open = () => ({ writeBytes: (bytes) => files.get(this.uri).push(...bytes), close() {} });
    async move({ uri }) {
      files.set(uri, files.get(this.uri));
      this.delete();
    }
  }
  return { Directory, File, FileMode: {}, Paths: { cache: { uri: 'cache' } }, mockFiles: files };
});

const fileSystem = createFileSystem();
const createWriter = () =>
  fileSystem.createFileWriter({ name: 'a.zip', contentType: 'application/zip' });

beforeEach(() => mockFiles.clear());

test('chunks become one shared file, although the last shared file is removed meanwhile', async () => {
  const writer = createWriter();
  writer.write(Uint8Array.of(1, 2));
  fileSystem.removeSharedFile();
  writer.write(Uint8Array.of(3));
  await writer.save();
  writer.discard();

  expect([...mockFiles]).toEqual([['cache/shared/a.zip', [1, 2, 3]]]);
  expect(shareAsync).toHaveBeenCalledWith('cache/shared/a.zip', { mimeType: 'application/zip' });
});

test('a discarded file, and one that a stopped app has left, are deleted', () => {
  createWriter().discard();
  expect(mockFiles.size).toBe(0);
  mockFiles.set('cache/partial/7', [1]);
  fileSystem.removeSharedFile();
  expect(mockFiles.size).toBe(0);
});

test('a failed write throws fileUnwritable', () => {
  const writer = createWriter();
  mockFiles.clear();
  expect(() => writer.write(Uint8Array.of(1))).toThrow(
    expect.objectContaining({ reason: 'fileUnwritable' }),
  );
  writer.discard();
});
