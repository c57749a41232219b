import { getOrCompute } from '@daysheaf/core';
import { MARKS_BY_TAG } from './elements.js';

const MAX_DECLARATION_COUNT = 500;
const MARK_TYPES = ['bold', 'italic', 'strike', 'underline', 'highlight'];

const CHANGES_BY_PROPERTY = new Map(
  Object.entries({
    'font-weight': (value) => ({ bold: /^(bold|[6-9]00)/.test(value) }),
    'font-style': (value) => ({ italic: /^(italic|oblique)/.test(value) }),
    'text-decoration': readDecoration,
    'text-decoration-line': readDecoration,
    'white-space': (value) => ({ keepsSpaces: /^(pre|break-spaces)/.test(value) }),
    '--en-highlight': () => ({ highlight: true }),
    '-evernote-highlight': () => ({ highlight: true }),
  }),
);

function readDecoration(value, format) {
  return {
    underline: format.underline || (value.includes('underline') && !format.href),
    strike: format.strike || value.includes('line-through'),
  };
}

/**
 * @param {string} [style] A `style` attribute.
 * @returns {Map<string, string>} Its values by property, in lower case.
 */
export function parseStyle(style) {
  const declarations = style ? style.toLowerCase().split(';', MAX_DECLARATION_COUNT) : [];
  return new Map(declarations.map((text) => text.split(':', 2).map((part) => part.trim())));
}

/**
 * @param {object} format That of the parent: a flag for each mark, `href` and `keepsSpaces`.
 * @param {string} tagName
 * @param {Map<string, string>} style
 * @returns {object} The format of the element's text.
 */
export function inheritFormat(format, tagName, style) {
  const mark = MARKS_BY_TAG.get(tagName);
  let result = mark ? { ...format, [mark]: true } : format;
  for (const [property, value = ''] of style) {
    const readChanges = CHANGES_BY_PROPERTY.get(property);
    if (readChanges) result = { ...result, ...readChanges(value, result) };
  }
  return result;
}

/**
 * @returns {(format: object) => object[] | undefined} Gives equal formats the same array of marks.
 */
export function createMarkCache() {
  const marksByKey = new Map();
  return (format) => {
    const { href, code } = format;
    // The schema allows no other mark beside `code`, and an address is worth more than a font.
    const types = code && !href ? ['code'] : MARK_TYPES.filter((type) => format[type]);
    if (!href && types.length === 0) return undefined;
    return getOrCompute(marksByKey, `${types} ${href ?? ''}`, () => [
      ...(href ? [{ type: 'link', attrs: { href } }] : []),
      ...types.map((type) => ({ type })),
    ]);
  };
}
