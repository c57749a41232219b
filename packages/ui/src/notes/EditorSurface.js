import { RichText, useEditorBridge } from '@10play/tentap-editor';
import { memo, useEffect, useRef, useState } from 'react';
import { createChannel } from './page/createChannel.js';
import { BRIDGE_OPTIONS } from './tentapOptions.js';

const REPLY_TIMEOUT_MS = 1000;
const isEditorPage = ({ url }) => url === 'about:blank';
const ignoreEvent = () => {};

const TentapPage = ({ session, css, onTerminate }) => {
  const bridge = useEditorBridge(BRIDGE_OPTIONS);
  // `useEditorBridge` returns a new object at each render, with the same WebView reference.
  const [{ injectCSS, injectJS, focus }] = useState(bridge);
  const channelRef = useRef(null);

  useEffect(() => {
    if (channelRef.current) injectCSS(css);
  }, [css, injectCSS]);
  useEffect(() => session.detach, [session]);

  // Each load starts with an empty editor: the second one on iOS, and the one after a termination.
  function attachPage() {
    const channel = createChannel((message) => {
      if (channelRef.current !== channel) return;
      injectJS(`window.receiveNoteMessage?.(${JSON.stringify(message)}); true;`);
    }, session.host);
    channelRef.current = channel;
    injectCSS(css);
    const request = (name, ...values) => channel.request(name, values, REPLY_TIMEOUT_MS);
    session.attach({
      setDocument: (...values) => request('setDocument', ...values),
      flush: () => request('flush'),
      runCommand(...values) {
        // Only the native view can open the keyboard.
        focus(null);
        channel.notify('runCommand', values);
      },
      blur: () => channel.notify('blur', []),
    });
  }

  function handleMessage({ nativeEvent }) {
    const { type, payload } = JSON.parse(nativeEvent.data);
    if (type === 'note-page-ready') attachPage();
    if (type === 'note-message') channelRef.current?.receive(payload);
  }

  return (
    <RichText
      editor={bridge}
      onMessage={handleMessage}
      // The library itself opens any URL outside this list, without asking `isEditorPage`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isEditorPage}
      onOpenWindow={ignoreEvent}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
};

/** tentap's page in a WebView, attached to `session`. A terminated WebView is replaced. */
const EditorSurface = (props) => {
  const [terminationCount, setTerminationCount] = useState(0);
  return (
    <TentapPage
      key={terminationCount}
      {...props}
      onTerminate={() => setTerminationCount(terminationCount + 1)}
    />
  );
};

// Each render of `RichText` injects scripts into the page.
export default memo(EditorSurface);
