import { PALETTES } from '@daysheaf/config';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { ThemeProvider } from '../theme/ThemeProvider.js';
import RichTextEditor from './RichTextEditor.js';

const mockInjectJavaScript = jest.fn();
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, style, ...props }) {
    useImperativeHandle(ref, () => ({
      injectJavaScript: mockInjectJavaScript,
      postMessage() {},
      requestFocus() {},
    }));
    return <View testID="webView" {...props} />;
  }
  return { WebView };
});
jest.useFakeTimers();
beforeEach(() => {
  mockInjectJavaScript.mockClear();
  jest.clearAllTimers();
});

const createDocument = (text) => ({
  type: 'doc',
  content: [{ type: 'paragraph', content: [{ type: 'text', text }] }],
});
const getWebView = () => screen.getByTestId('webView');
const postMessage = (type, payload) =>
  act(async () =>
    getWebView().props.onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } }),
  );
const loadPage = () => postMessage('note-page-ready');
const callApp = (name, ...values) => postMessage('note-message', { name, values });
const typeText = (text) => callApp('reportChange', JSON.stringify(createDocument(text)));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const listSentMessages = () =>
  mockInjectJavaScript.mock.calls.flatMap(([script]) => {
    const json = /receiveNoteMessage\?\.\((.*)\); true;$/.exec(script)?.[1];
    return json ? [JSON.parse(json)] : [];
  });
const listSentValues = (name) =>
  listSentMessages()
    .filter((message) => message.name === name)
    .map(({ values }) => values);

async function renderEditor() {
  const props = {
    ref: createRef(),
    initialDocument: createDocument('stored'),
    onChange: jest.fn(),
    onUnsupported: jest.fn(),
    onAddImage: jest.fn(),
    onOpenLink: jest.fn(),
    loadImage: jest.fn(),
  };
  const createElement = (scheme) => (
    <ThemeProvider scheme={scheme}>
      <RichTextEditor {...props} />
    </ThemeProvider>
  );
  await render(createElement('light'));
  return { ...props, setScheme: (scheme) => screen.rerender(createElement(scheme)) };
}

test('gives each loaded page the latest document, and reports only the user’s changes', async () => {
  const { onChange } = await renderEditor();
  await act(() => getWebView().props.onLoad({}));
  await loadPage();
  await postMessage('content-update');
  expect(onChange).not.toHaveBeenCalled();

  await typeText('typed');
  const terminatedWebView = getWebView();
  await fireEvent(
    terminatedWebView,
    Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone',
  );
  expect(getWebView()).not.toBe(terminatedWebView);
  await loadPage();
  expect(listSentValues('setDocument')).toEqual([
    [createDocument('stored'), 0],
    [createDocument('typed'), 1],
  ]);

  await screen.unmount();
  expect(onChange.mock.calls.map(([getDocument]) => getDocument())).toEqual([
    createDocument('typed'),
  ]);
});

test('keeps a document and an image that arrive before the page has loaded', async () => {
  const { ref } = await renderEditor();
  await expect(ref.current.setDocument(createDocument('remote'))).resolves.toBe(true);
  await ref.current.flush();
  ref.current.insertImage('photo');
  await loadPage();
  expect(listSentMessages()).toMatchObject([
    { name: 'setDocument', values: [createDocument('remote'), 0] },
    { name: 'runCommand', values: ['insertImage', 'photo'] },
  ]);
});

test('flush waits for the page’s reply, but at most a second', async () => {
  const { ref } = await renderEditor();
  await loadPage();
  const onFlush = jest.fn();
  ref.current.flush().then(onFlush);
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(onFlush).not.toHaveBeenCalled();
  await postMessage('note-message', { id: listSentMessages().at(-1).id });
  expect(onFlush).toHaveBeenCalledTimes(1);

  ref.current.flush().then(onFlush);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(onFlush).toHaveBeenCalledTimes(2);
});

test('sends an image only to the page that asked for it', async () => {
  const { loadImage } = await renderEditor();
  const resolvers = [];
  loadImage.mockImplementation(() => new Promise((resolve) => resolvers.push(resolve)));
  for (const imageId of ['first', 'second']) {
    await loadPage();
    await postMessage('note-message', { id: 1, name: 'loadImage', values: [imageId] });
  }
  await act(async () => resolvers.forEach((resolve, index) => resolve(`data:${index}`)));
  expect(listSentMessages().filter(({ name }) => !name)).toEqual([{ id: 1, result: 'data:1' }]);
});

test('shows nothing of a document that the page cannot hold', async () => {
  const { onUnsupported } = await renderEditor();
  await loadPage();
  await callApp('reportUnsupported');
  expect(onUnsupported).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});

test('the page can neither navigate nor fetch, and opens only safe links', async () => {
  const { onOpenLink } = await renderEditor();
  const { source, originWhitelist, onShouldStartLoadWithRequest } = getWebView().props;
  expect(source.html).toMatch(/<\/title><meta [^>]*Security-Policy" content="default-src 'none'/);
  expect(originWhitelist).toEqual(['*']);
  await loadPage();
  for (const url of ['https://example.test/', 'daysheaf://settings', 'file:///a']) {
    expect(onShouldStartLoadWithRequest({ url })).toBe(false);
    await callApp('openLink', url);
  }
  expect(onOpenLink.mock.calls).toEqual([['https://example.test/']]);
});

test('the toolbar shows the page’s state and sends it commands', async () => {
  const { onAddImage } = await renderEditor();
  await loadPage();
  await callApp('reportFormat', { active: ['bold'], disabled: ['indent'], linkUrl: null });
  await pressButton('Format');
  expect(screen.getByRole('button', { name: 'Bold' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Indent' })).toBeDisabled();
  await pressButton('Italic');
  await pressButton('Take photo');
  await callApp('editLink', { url: '', hasText: true });
  await fireEvent.changeText(screen.getByLabelText('Address'), 'example.test');
  await pressButton('Save link');

  expect(onAddImage).toHaveBeenCalledWith('camera');
  expect(listSentValues('runCommand')).toEqual([
    ['italic'],
    ['setLink', { url: 'https://example.test', text: 'example.test' }],
  ]);
});

test('a new colour scheme restyles the page without reloading it', async () => {
  const { setScheme } = await renderEditor();
  await loadPage();
  const { source } = getWebView().props;
  await setScheme('dark');
  expect(getWebView().props.source).toEqual(source);
  expect(mockInjectJavaScript).toHaveBeenCalledWith(
    expect.stringContaining(PALETTES.dark.highlight),
  );
});
