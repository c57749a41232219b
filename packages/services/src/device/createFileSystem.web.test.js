import { getDocumentAsync } from 'expo-document-picker';
import { createFileSystem } from './createFileSystem.web.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickFile(file) {
  getDocumentAsync.mockResolvedValue({ canceled: !file, assets: file && [{ file, uri: 'blob:' }] });
  return createFileSystem().pickFile({
    mimeTypes: ['text/calendar'],
    extensions: ['ics', '.ical'],
  });
}

test('a picked file gives its name, size and bytes', async () => {
  const file = await pickFile(new File(['é'], 'a.ics'));
  expect(file).toMatchObject({ name: 'a.ics', byteCount: 2 });
  expect([...(await file.readBytes())]).toEqual([0xc3, 0xa9]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['text/calendar', '.ics', '.ical'],
    base64: false,
  });
});

test('a cancelled picker gives null', async () => {
  expect(await pickFile(null)).toBeNull();
});

test('a file that was removed after it was picked rejects with fileUnreadable', async () => {
  const file = await pickFile({ arrayBuffer: () => Promise.reject(new Error('Not found.')) });
  await expect(file.readBytes()).rejects.toMatchObject({ reason: 'fileUnreadable' });
});

describe('openFile', () => {
  const link = { click: jest.fn() };
  const openFile = (contentType) =>
    createFileSystem().openFile({ name: 'a', contentType, content: 'w6k=' });
  const getLastBlob = () => URL.createObjectURL.mock.lastCall[0];

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(URL, 'createObjectURL');
    link.click.mockClear();
    globalThis.window = { open: jest.fn(() => ({})) };
    globalThis.document = { createElement: () => link };
  });

  test('shows a PDF in a new tab, or downloads it if the browser blocks the tab', async () => {
    await openFile('application/pdf');
    expect(await getLastBlob().text()).toBe('é');
    expect(link.click).not.toHaveBeenCalled();

    window.open.mockReturnValue(null);
    await openFile('application/pdf');
    expect(link.click).toHaveBeenCalledTimes(1);
  });

  test.each(['text/html', 'image/svg+xml', 'text/plain,text/html'])(
    'downloads %s as inert data',
    async (contentType) => {
      await openFile(contentType);
      expect(window.open).not.toHaveBeenCalled();
      expect([link.download, getLastBlob().type]).toEqual(['a', 'application/octet-stream']);
    },
  );
});
