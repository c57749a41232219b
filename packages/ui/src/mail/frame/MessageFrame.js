import { isSafeUrl } from '@daysheaf/core/isSafeUrl';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useColours } from '../../theme/ThemeProvider.js';
import { createFrameDocument } from './createFrameDocument.js';
import { INITIAL_HEIGHT, MAX_HEIGHT, SIZING_CSS } from './webViewSizing.js';

const SizedWebView = ({ html, title, onOpenLink }) => {
  const colours = useColours();
  const [measurement, setMeasurement] = useState(null);
  const contentHeight = measurement?.html === html ? measurement.height : null;

  function openLink(url) {
    if (isSafeUrl(url)) onOpenLink(url);
  }

  function handleNavigation({ url }) {
    openLink(url);
    return url === 'about:blank';
  }

  function handleScroll({ nativeEvent }) {
    const height = Math.round(nativeEvent.contentSize.height);
    if (height > (contentHeight ?? INITIAL_HEIGHT) + 1) setMeasurement({ html, height });
  }

  return (
    <View style={{ height: Math.min(contentHeight ?? INITIAL_HEIGHT, MAX_HEIGHT) }}>
      <WebView
        aria-label={title}
        source={{ html }}
        style={{ backgroundColor: colours.transparent }}
        javaScriptEnabled={false}
        // The library itself opens any URL outside this list, without asking `handleNavigation`.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={handleNavigation}
        onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
        onScroll={handleScroll}
        nestedScrollEnabled={contentHeight === null || contentHeight > MAX_HEIGHT}
        allowsLinkPreview={false}
        thirdPartyCookiesEnabled={false}
        automaticallyAdjustContentInsets={false}
        bounces={false}
        overScrollMode="never"
      />
    </View>
  );
};

/**
 * Shows a MailBody's `html` without scripts, at the height of its content. `onOpenLink` receives
 * only http(s), mailto and tel URLs.
 */
const MessageFrame = ({ html, hasOwnColours, allowsRemoteContent, title, onOpenLink }) => {
  const colours = useColours();
  const documentHtml = useMemo(
    () =>
      createFrameDocument({
        html,
        hasOwnColours,
        allowsRemoteContent,
        colours,
        platformCss: SIZING_CSS,
      }),
    [html, hasOwnColours, allowsRemoteContent, colours],
  );
  return <SizedWebView html={documentHtml} title={title} onOpenLink={onOpenLink} />;
};

export default MessageFrame;
