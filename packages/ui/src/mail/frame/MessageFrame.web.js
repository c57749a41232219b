import { PALETTES, RADII } from '@daysheaf/config';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useColours } from '../../theme/ThemeProvider.js';
import { connectFrame } from './connectFrame.web.js';
import { createFrameContent, createFrameDocument } from './createFrameDocument.js';
import emptyPageUrl from './emptyPage.html';

// The app measures the content, which needs its origin. Safari runs none of the app's listeners in
// a frame without scripts, so there a link opens as a pop-up.
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';
const PLATFORM_CSS = 'html { overflow-y: hidden }';

// Unlike srcdoc, this needs no navigation, so the text is painted with the rest of the screen.
function writeMessage(frameDocument, options) {
  const styleElement = frameDocument.querySelector('head > style');
  if (!styleElement) {
    frameDocument.open().write(createFrameDocument(options));
    frameDocument.close();
    return;
  }
  // Each write adds its policy to the earlier ones, and every style is checked against all of them.
  const { css, bodyHtml } = createFrameContent(options);
  if (styleElement.textContent !== css) styleElement.textContent = css;
  frameDocument.body.innerHTML = bodyHtml;
  frameDocument.documentElement.scrollLeft = 0;
}

/**
 * Shows a MailBody's `html` without scripts, at the height of its content. `onOpenLink` receives
 * only http(s), mailto and tel URLs.
 */
const MessageFrame = ({ html, hasOwnColours, allowsRemoteContent, title, onOpenLink }) => {
  const colours = useColours();
  const frameRef = useRef(null);
  const openLink = useEffectEvent((url) => onOpenLink(url));

  useLayoutEffect(() => {
    const frame = frameRef.current;
    const options = {
      html,
      hasOwnColours,
      allowsRemoteContent,
      colours,
      platformCss: PLATFORM_CSS,
    };
    const connect = () => connectFrame(frame, (url) => openLink(url));
    if (!allowsRemoteContent) {
      writeMessage(frame.contentDocument, options);
      return connect();
    }

    // A blank frame inherits the app's policy, which forbids remote images; a loaded page does not.
    let disconnectFrame;
    function handleLoad() {
      disconnectFrame?.();
      if (!frame.contentDocument) return;
      frame.contentDocument.documentElement.innerHTML = createFrameDocument(options);
      disconnectFrame = connect();
    }
    frame.addEventListener('load', handleLoad);
    frame.contentWindow.location.replace(emptyPageUrl);
    return () => {
      frame.removeEventListener('load', handleLoad);
      disconnectFrame?.();
    };
  }, [html, hasOwnColours, allowsRemoteContent, colours]);

  const isDark = colours === PALETTES.dark;
  const style = {
    width: '100%',
    height: 0,
    flexShrink: 0,
    border: 0,
    borderRadius: isDark && hasOwnColours ? RADII.card : 0,
    // A frame is transparent only if it has the colour scheme of its document.
    colorScheme: isDark && !hasOwnColours ? 'dark' : 'light',
  };
  return (
    <iframe
      key={allowsRemoteContent}
      ref={frameRef}
      title={title}
      sandbox={SANDBOX}
      style={style}
    />
  );
};

export default MessageFrame;
