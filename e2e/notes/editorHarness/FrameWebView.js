import { createElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, border: 0 };

/** A stand-in for react-native-webview: an iframe whose messages, like a phone's, arrive later. */
export function WebView({ ref, ...props }) {
  const frameRef = useRef(null);
  const runLater = (action) => setTimeout(() => frameRef.current && action(frameRef.current));

  // The page's policy forbids `eval`.
  const injectJavaScript = (text) =>
    runLater(({ contentDocument }) =>
      contentDocument.head?.append(
        Object.assign(contentDocument.createElement('script'), { text }),
      ),
    );

  useImperativeHandle(ref, () => ({
    injectJavaScript,
    postMessage: (data) => runLater(({ contentWindow }) => contentWindow.postMessage(data, '*')),
    requestFocus: () => frameRef.current.contentWindow.focus(),
  }));
  useLayoutEffect(() => {
    frameRef.current.webViewProps = props;
  });

  function handleLoad({ target: frame }) {
    frame.contentWindow.ReactNativeWebView = {
      postMessage: (data) =>
        runLater(() => frame.webViewProps.onMessage({ nativeEvent: { data } })),
    };
    injectJavaScript(props.injectedJavaScriptBeforeContentLoaded);
    injectJavaScript(props.injectedJavaScript);
    props.onLoad();
  }

  return createElement('iframe', {
    ref: frameRef,
    srcDoc: props.source.html,
    style: FRAME_STYLE,
    onLoad: handleLoad,
  });
}

export default WebView;
