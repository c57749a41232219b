import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../theme/ThemeProvider.js';
import MessageFrame from './MessageFrame.js';
import { INITIAL_HEIGHT, MAX_HEIGHT } from './webViewSizing.js';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const IMAGE_URL = 'https://example.test/a.png';
const HTML = `<img src="data:image/svg+xml;base64,AAAA#${IMAGE_URL}" />`;

const getWebView = () => screen.getByLabelText('Message');
const createFrame = (props, scheme = 'light') => (
  <ThemeProvider scheme={scheme}>
    <MessageFrame html={HTML} title="Message" {...props} />
  </ThemeProvider>
);

test('runs no script, and loads remote images only once they are allowed', async () => {
  await render(createFrame());
  const { javaScriptEnabled, onMessage, source } = getWebView().props;
  expect([javaScriptEnabled, onMessage, source.baseUrl]).toEqual([false, undefined, undefined]);
  expect(source.html).toContain("default-src 'none'; style-src 'unsafe-inline'; img-src data:;");
  expect(source.html).toContain(HTML);

  await screen.rerender(createFrame({ allowsRemoteContent: true }));
  expect(getWebView().props.source.html).toContain('img-src data: https: http:;');
  expect(getWebView().props.source.html).toContain(`<img src="${IMAGE_URL}" />`);
});

test('never leaves the message, and reports only web, mail and phone links', async () => {
  const onOpenLink = jest.fn();
  await render(createFrame({ onOpenLink }));
  const { originWhitelist, onShouldStartLoadWithRequest, onOpenWindow } = getWebView().props;
  const openableUrls = ['https://example.test/', 'mailto:ana@example.test', 'tel:123'];
  for (const url of [...openableUrls, 'daysheaf://settings', 'file:///a', 'data:text/html,a']) {
    expect(onShouldStartLoadWithRequest({ url })).toBe(false);
    onOpenWindow({ nativeEvent: { targetUrl: url } });
  }
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onOpenLink.mock.calls.flat()).toEqual(openableUrls.flatMap((url) => [url, url]));
  expect(originWhitelist).toEqual(['*']);
});

test('grows to its content, and scrolls by itself only while that may not fit', async () => {
  function expectLayout(height, nestedScrollEnabled) {
    expect(screen.root).toHaveStyle({ height });
    expect(getWebView()).toHaveProp('nestedScrollEnabled', nestedScrollEnabled);
  }
  const reportHeight = (height) =>
    fireEvent(getWebView(), 'scroll', { nativeEvent: { contentSize: { height } } });

  await render(createFrame());
  expectLayout(INITIAL_HEIGHT, true);
  await reportHeight(900);
  expectLayout(900, false);
  await reportHeight(MAX_HEIGHT * 2);
  expectLayout(MAX_HEIGHT, true);
  await screen.rerender(createFrame({ html: 'Another message' }));
  expectLayout(INITIAL_HEIGHT, true);
});

test('gives dark colours only to a message without its own', async () => {
  await render(createFrame({}, 'dark'));
  expect(getWebView().props.source.html).toContain('--mail-text: #E0E0E0');
  await screen.rerender(createFrame({ hasOwnColours: true }, 'dark'));
  expect(getWebView().props.source.html).toContain('html { background: #FFFFFF }');
  expect(getWebView().props.source.html).not.toContain('--mail-text');
});
