import { LAYOUT, PALETTES, RADII, SPACING, TEXT_VARIANTS } from '@daysheaf/config';

/** The family under which the web frame receives the app's font. */
export const FRAME_FONT_FAMILY = 'Inter';

// Mail is designed for this doctype's mode, in which sliced images have no gaps between them.
const DOCTYPE = '<!DOCTYPE html PUBLIC "-//W3C//DTD XHTML 1.0 Transitional//EN">';
// The server writes a remote image as a placeholder with the remote URL as its fragment.
const PLACEHOLDER_PATTERN = /(["(])data:image\/svg\+xml;base64,[\w+/=]*#(?=https?:)/g;
// The server writes a message's colours as fallbacks of the variables `--mail-<token>`.
const COLOUR_TOKENS = ['text', 'textMuted', 'accent', 'success', 'warning', 'error', 'transparent'];
const FONT_STACK = `${FRAME_FONT_FAMILY}, system-ui, sans-serif`;

function createStyleSheet(themeColours, hasOwnColours) {
  const isDarkTheme = themeColours === PALETTES.dark;
  const colours = hasOwnColours ? PALETTES.light : themeColours;
  const darkRules = hasOwnColours
    ? `html { background: ${colours.background} } body { border: ${SPACING.sm}px solid ${colours.background} }`
    : `html { color-scheme: dark; ${COLOUR_TOKENS.map((token) => `--mail-${token}: ${colours[token]}`).join(';')} }
      img:not([src^="data:image/svg"], [width="1"], [height="1"]) { background: ${PALETTES.light.background} }`;
  const { body, small } = TEXT_VARIANTS;
  return `
    html { -webkit-text-size-adjust: 100% }
    body { display: flow-root; position: relative; margin: 0; color: ${colours.text};
      font: ${body.fontSize}px/${hasOwnColours ? 'normal' : body.lineHeight / body.fontSize} ${FONT_STACK};
      overflow-wrap: break-word }
    a:where([href]) { color: ${colours.accent} }
    img { max-width: 100% }
    pre { white-space: pre-wrap }
    blockquote { margin-inline: ${SPACING.md}px 0 }
    blockquote[type="cite"] { margin: ${SPACING.sm}px 0; padding-inline-start: ${SPACING.ms}px;
      border-inline-start: 2px solid ${colours.controlBorder} }
    .mail-plain { margin: 0; font: inherit; unicode-bidi: plaintext; tab-size: 4 }
    .mail-quoted-lines { color: ${colours.textMuted} }
    .mail-quote > summary { width: fit-content; border-radius: ${RADII.tag}px; outline-offset: -2px;
      color: ${colours.accent}; cursor: pointer;
      font: 600 ${small.fontSize}px/${LAYOUT.touchTarget}px ${FONT_STACK} }
    ${isDarkTheme ? darkRules : ''}`;
}

/**
 * Returns the parts of a frame's document that differ between messages.
 * @param {{html: string, hasOwnColours: boolean, allowsRemoteContent: boolean,
 *   colours: Record<string, string>, platformCss: string}} options
 * @returns {{css: string, bodyHtml: string}}
 */
export function createFrameContent({
  html,
  hasOwnColours,
  allowsRemoteContent,
  colours,
  platformCss,
}) {
  const content = allowsRemoteContent ? html.replace(PLACEHOLDER_PATTERN, '$1') : html;
  return {
    css: createStyleSheet(colours, hasOwnColours) + platformCss,
    bodyHtml: `<div dir="auto">${content}</div>`,
  };
}

/**
 * Wraps a message's sanitised HTML in a document whose policy permits only styles and images.
 * @param {object} options Those of `createFrameContent`.
 * @returns {string}
 */
export function createFrameDocument(options) {
  const imageSources = options.allowsRemoteContent ? 'data: https: http:' : 'data:';
  const { css, bodyHtml } = createFrameContent(options);
  return `${DOCTYPE}<html><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src ${imageSources}; form-action 'none'; base-uri 'none'">
    <meta http-equiv="x-dns-prefetch-control" content="off">
    <meta name="referrer" content="no-referrer">
    <meta name="viewport" content="width=device-width">
    <style>${css}</style>
    </head><body>${bodyHtml}</body></html>`;
}
