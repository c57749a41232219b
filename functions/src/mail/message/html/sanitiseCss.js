import generate from 'css-tree/generator';
import parse from 'css-tree/parser';
import walk from 'css-tree/walker';

/** The classes of the elements that replace a message's `html` and `body`. */
export const ROOT_CLASS = 'mail-root';
export const BODY_CLASS = 'mail-body';

const PROPERTY_PATTERN = /^-{0,2}[a-z][\w-]*$/i;
const REMOVED_PROPERTY_PATTERN =
  /^(?:mso-|(?:-\w+-)?(?:animation|transition|behavior|binding|color-scheme|scroll-snap))/;
const IMAGE_PROPERTY_PATTERN = /^(?:background|list-style)(?:-image)?$/;
const GENERIC_FONT_PATTERN = /serif|monospace|inherit|initial|unset|revert/i;
// None of these can name a resource, unlike image-set(), src() or an escaped url().
const FUNCTION_PATTERN =
  /^(?:rgba?|hsla?|hwb|(?:ok)?l(?:ab|ch)|color(?:-mix)?|calc|min|max|clamp|var|rect|minmax|repeat|(?:translate|scale|rotate)[xy]?|(?:-webkit-)?(?:repeating-)?(?:linear|radial|conic)-gradient)$/i;
// The frame's height follows its content, so content that follows the height would never settle.
const VIEWPORT_HEIGHT_UNIT_PATTERN = /^(?:[sld]?v|cq)(?:h|b|min|max)$|\\/i;
const REMOVED_MEDIA_PATTERN = /(?<!device-)(?:height|aspect-ratio)|orientation|dark|url|\\/i;

/**
 * @typedef {object} ContentPolicy
 * @property {(url: string, attributes?: object) => string | null} resolveImage Gives the URL to
 *   write, or null to remove it. `attributes` are those of an `img`.
 * @property {(property: string, value: string) => string} adaptColour
 */

function isForbidden(node) {
  if (node.type === 'Function') return !FUNCTION_PATTERN.test(node.name);
  if (node.type === 'Dimension') return VIEWPORT_HEIGHT_UNIT_PATTERN.test(node.unit);
  return node.type === 'Raw';
}

function listNodes(tree) {
  const nodes = [];
  walk(tree, (node) => void nodes.push(node));
  return nodes;
}

function formatDeclaration(declaration, policy) {
  if (declaration.type !== 'Declaration' || !PROPERTY_PATTERN.test(declaration.property)) return '';
  const property = declaration.property.toLowerCase();
  const nodes = listNodes(declaration.value);
  if (REMOVED_PROPERTY_PATTERN.test(property) || nodes.some(isForbidden)) return '';
  for (const node of nodes.filter(({ type }) => type === 'Url')) {
    if (!IMAGE_PROPERTY_PATTERN.test(property)) return '';
    const url = policy.resolveImage(node.value);
    Object.assign(node, url ? { value: url } : { type: 'Identifier', name: 'none' });
  }
  const value = generate(declaration.value);
  if (property === 'position' && !/^(?:static|relative|absolute)$/i.test(value)) return '';
  // Mail often names only a font of its sender's system, for which browsers substitute a serif.
  const needsFallback = property === 'font-family' && !GENERIC_FONT_PATTERN.test(value);
  const fallback = needsFallback ? ',sans-serif' : '';
  const priority = declaration.important ? '!important' : '';
  return `${declaration.property}:${policy.adaptColour(property, value)}${fallback}${priority};`;
}

const formatChildren = ({ children }, formatChild, policy) =>
  children
    .toArray()
    .map((child) => formatChild(child, policy))
    .join('');

// Confines a selector to the message, so that it cannot restyle the frame or a forwarder's text.
function formatSelector(selector) {
  const parts = selector.children.toArray().map((node) => {
    const text = generate(node);
    if (/^(?:html|:root)$/i.test(text)) return `.${ROOT_CLASS}`;
    return /^body$/i.test(text) ? `.${BODY_CLASS}` : text;
  });
  return (parts[0] === `.${ROOT_CLASS}` ? '' : `.${ROOT_CLASS} `) + parts.join('');
}

function formatRule({ type, name, prelude, block }, policy) {
  if (!prelude || !block || listNodes(prelude).some(isForbidden)) return '';
  if (type === 'Rule') {
    const selectors = prelude.children.toArray().map(formatSelector);
    return `${selectors.join(',')}{${formatChildren(block, formatDeclaration, policy)}}`;
  }
  const query = generate(prelude);
  if (name.toLowerCase() !== 'media' || REMOVED_MEDIA_PATTERN.test(query)) return '';
  return `@media ${query}{${formatChildren(block, formatRule, policy)}}`;
}

function sanitiseCss(css, context, formatChild, policy) {
  try {
    return formatChildren(parse(css, { context, parseCustomProperty: true }), formatChild, policy);
  } catch {
    // The parser recovers from syntax errors, but deep nesting overflows the stack.
    return '';
  }
}

/**
 * @param {string} css The value of a `style` attribute.
 * @param {ContentPolicy} policy
 * @returns {string}
 */
export const sanitiseDeclarations = (css, policy) =>
  sanitiseCss(css, 'declarationList', formatDeclaration, policy);

/**
 * @param {string} css The content of a `style` element.
 * @param {ContentPolicy} policy
 * @returns {string} Style and media rules only, in a form that cannot end the element.
 */
export const sanitiseStyleSheet = (css, policy) =>
  sanitiseCss(css, 'stylesheet', formatRule, policy).replaceAll('</', '<\\/');
