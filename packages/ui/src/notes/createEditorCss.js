import { FONT_FAMILIES, LAYOUT, RADII, SPACING, TEXT_VARIANTS } from '@daysheaf/config';

// A WebView cannot use the app's fonts, so phones show the system font.
const getFont = (weight) =>
  `font-family: ${FONT_FAMILIES[weight]}, system-ui, sans-serif; font-weight: ${weight === 'regular' ? 400 : 700};`;

function getHeadingStyle(variant) {
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant];
  const relativeSize = fontSize / TEXT_VARIANTS.body.fontSize;
  return `${getFont(weight)} font-size: ${relativeSize}em; line-height: ${lineHeight / fontSize};`;
}

/**
 * @param {Record<string, string>} colours The tokens of one scheme.
 * @param {number} fontScale
 * @returns {string} The style sheet of the editor's content on both platforms.
 */
export const createEditorCss = (colours, fontScale) => `
.tiptap.ProseMirror {
  box-sizing: border-box; min-height: 100%; outline: none; overflow-wrap: anywhere;
  padding: ${SPACING.xs}px ${SPACING.md}px ${SPACING.xxl}px;
  ${getFont('regular')} font-size: ${TEXT_VARIANTS.body.fontSize * fontScale}px; line-height: 1.5;
  font-synthesis: style; color: ${colours.text}; caret-color: ${colours.accent};
  -webkit-tap-highlight-color: transparent; -webkit-text-size-adjust: none;
}
.tiptap :is(p, h1, h2, h3, h4, h5, h6) { margin: 0 0 0.375em; }
.tiptap :is(h1, h2, h3, h4, h5, h6):not(:first-child) { margin-top: 0.8em; }
.tiptap h1 { ${getHeadingStyle('brand')} }
.tiptap h2 { ${getHeadingStyle('subtitle')} }
.tiptap :is(h3, h4, h5, h6) { ${getHeadingStyle('label')} }
.tiptap strong { ${getFont('bold')} }
.tiptap a { padding: 0.15em 0; color: ${colours.accent}; text-underline-offset: 0.15em; }
.tiptap mark { padding: 0.1em 0; border-radius: 2px; color: inherit; background: ${colours.highlight}; }
.tiptap code {
  padding: 0.1em 0.25em; border-radius: ${RADII.tag}px; background: ${colours.hoverFill};
  font: 0.875em ui-monospace, Menlo, Consolas, monospace;
}
.tiptap blockquote {
  margin: 0.6em 0; padding-inline-start: ${SPACING.ms}px; color: ${colours.textMuted};
  border-inline-start: 3px solid ${colours.controlBorder};
}
.tiptap :is(ul, ol) { margin: 0 0 0.375em; padding-inline-start: 2em; }
.tiptap li > p { margin-bottom: 0.2em; }
.tiptap ol ol { list-style: lower-alpha; }
.tiptap ul[data-type=taskList] { padding: 0; list-style: none; }
.tiptap li[data-checked] { display: flex; align-items: flex-start; }
.tiptap li[data-checked] > div { flex: 1; min-width: 0; padding-top: 0.5em; }
.tiptap li[data-checked] > div > :is(ul, ol):last-child { margin-bottom: 0; }
.tiptap li[data-checked=true] > div > p { color: ${colours.textMuted}; }
.tiptap li[data-checked] > label {
  display: grid; place-items: center; flex: none; width: ${LAYOUT.touchTarget / 16}em; height: 2.5em;
  margin-inline-start: -0.625em; cursor: pointer; user-select: none; -webkit-user-select: none;
}
.tiptap li[data-checked] > label > span { display: none; }
.tiptap input {
  appearance: none; -webkit-appearance: none; display: grid; place-items: center; margin: 0;
  font: inherit; width: 1.5em; height: 1.5em; cursor: pointer;
  border: 1.5px solid ${colours.controlBorder}; border-radius: 50%; background: none;
}
.tiptap input:checked { border-color: ${colours.accent}; background: ${colours.accent}; }
.tiptap input:checked::before {
  content: ''; width: 0.28em; height: 0.56em; margin-top: -0.15em; transform: rotate(45deg);
  border: solid ${colours.textOnAccent}; border-width: 0 2px 2px 0;
}
.tiptap figure { margin: 0.6em 0; border-radius: ${RADII.card}px; outline-offset: 2px; }
.tiptap figure[data-status=loaded] { width: fit-content; }
.tiptap figure:not([data-status=loaded]) {
  padding: ${SPACING.xxl}px ${SPACING.md}px; text-align: center; font-size: 0.875em; cursor: default;
  color: ${colours.textMuted}; background: ${colours.hoverFill};
}
.tiptap figure img { display: block; max-width: 100%; border-radius: inherit; }
.tiptap.ProseMirror-focused .ProseMirror-selectednode { outline: 2px solid ${colours.accent}; }
.tiptap p.is-editor-empty:only-child::before {
  content: attr(data-placeholder); float: left; height: 0; pointer-events: none;
  color: ${colours.textMuted};
}`;
