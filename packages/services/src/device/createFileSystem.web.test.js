import { createFileSystem } from './createFileSystem.web.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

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
