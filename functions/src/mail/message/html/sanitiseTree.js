import sanitizeHtml from 'sanitize-html';
import { formatHtml } from './htmlTree.js';
import { BODY_CLASS, ROOT_CLASS, sanitiseDeclarations, sanitiseStyleSheet } from './sanitiseCss.js';

const LINK_SCHEMES = ['http', 'https', 'mailto', 'tel'];
const splitNames = (names) => names.split(/\s+/);

const OPTIONS = {
  allowedTags: [
    ...sanitizeHtml.defaults.allowedTags,
    ...splitNames('big center del details font img ins strike summary tt'),
  ],
  allowedAttributes: {
    '*': splitNames(`align aria-hidden aria-label background bgcolor border cellpadding cellspacing
      class colspan dir height hidden id lang nowrap rowspan span style title valign width`),
    a: ['href', 'rel', 'target'],
    br: ['clear'],
    blockquote: ['type'],
    details: ['open'],
    font: ['face', 'size'],
    hr: ['noshade', 'size'],
    img: ['alt', 'hspace', 'src', 'vspace'],
    li: ['value'],
    ol: ['reversed', 'start', 'type'],
    table: [{ name: 'role', values: ['presentation'] }],
  },
  allowedSchemes: ['http', 'https', 'data', 'cid'],
  allowedSchemesByTag: { a: LINK_SCHEMES },
  // Its own CSS parser drops a whole attribute at the first syntax error.
  parseStyleAttributes: false,
};

/**
 * @param {string} text
 * @param {string[]} schemes
 * @returns {string | null} The normalised URL, if it is absolute and has one of `schemes`.
 */
export function normaliseUrl(text, schemes) {
  const absoluteText = text.trim().replace(/^\/\//, 'https://');
  if (!URL.canParse(absoluteText)) return null;
  const { protocol, href } = new URL(absoluteText);
  return schemes.includes(protocol.slice(0, -1)) ? href : null;
}

function convertColourAttribute(property, value) {
  return value ? `${property}:${value.replace(/^(?=[\da-f]{6}$)/i, '#')};` : '';
}

function convertBodyAttributes({ bgcolor, text, background, style = '', ...attributes }) {
  const declarations = [
    convertColourAttribute('background-color', bgcolor),
    convertColourAttribute('color', text),
    background ? `background-image:url(${JSON.stringify(background)});` : '',
    style,
  ];
  const className = `${BODY_CLASS} ${attributes.class ?? ''}`.trim();
  return { ...attributes, class: className, style: declarations.join('') };
}

// sanitize-html omits the attributes that are left empty here.
function sanitiseAttributes(tagName, { background, ...source }, policy) {
  const style = convertColourAttribute('color', source.color) + (source.style ?? '');
  const attributes = { ...source, style: style && sanitiseDeclarations(style, policy) };
  const backgroundUrl = background && policy.resolveImage(background);
  if (backgroundUrl) attributes.background = backgroundUrl;
  if (tagName === 'a') {
    const href = normaliseUrl(source.href ?? '', LINK_SCHEMES) ?? '';
    Object.assign(attributes, {
      href,
      target: href && '_blank',
      rel: href && 'noopener noreferrer',
    });
  }
  if (tagName === 'img') {
    const url = source.src || source.srcset?.trim().split(/,?\s/, 1)[0] || '';
    attributes.src = policy.resolveImage(url, source) ?? '';
  }
  return policy.adaptAttributes(tagName, attributes);
}

/**
 * Serialises a message without anything active. `policy` decides on every image.
 * @param {{body: import('domhandler').Element, styleSheets: string[]}} tree
 * @param {import('./sanitiseCss.js').ContentPolicy & {
 *   adaptAttributes: (tagName: string, attributes: object) => object,
 * }} policy
 * @returns {string} An HTML fragment.
 */
export function sanitiseTree({ body, styleSheets }, policy) {
  function transformTag(tagName, attributes) {
    return tagName === 'body'
      ? transformTag('div', convertBodyAttributes(attributes))
      : { tagName, attribs: sanitiseAttributes(tagName, attributes, policy) };
  }
  const html = sanitizeHtml(formatHtml(body), { ...OPTIONS, transformTags: { '*': transformTag } });
  const css = styleSheets.map((styleSheet) => sanitiseStyleSheet(styleSheet, policy)).join('');
  // The browser would drop a line break that directly follows the start tag of a `pre`.
  const content = html.replace(/<pre[^>]*>(?=\n)/g, '$&\n');
  return `${css && `<style>${css}</style>`}<div class="${ROOT_CLASS}">${content}</div>`;
}
