import { isSafeUrl } from '@daysheaf/core/isSafeUrl';
import { parseImageSource } from '@daysheaf/core/notes';

const HIDDEN_SELECTOR = 'script, style, template, noscript, iframe, object, svg, [hidden]';
const BLOCK_SELECTOR = 'p, div, h1, h2, h3, h4, h5, h6, li, table, blockquote';
const CELL_SEPARATOR = ' | ';

const findAll = (root, selector) => [...root.querySelectorAll(selector)];

function createElement(sibling, tagName, children = []) {
  const element = sibling.ownerDocument.createElement(tagName);
  element.append(...children);
  return element;
}

const unwrapElement = (element) => element.replaceWith(...element.childNodes);

function replaceTag(element, tagName) {
  const replacement = createElement(element, tagName, element.childNodes);
  element.replaceWith(replacement);
  return replacement;
}

// Word writes each list item as a paragraph with its level in a style and its marker in a span.
function convertWordLists(body) {
  let openLists = [];
  for (const paragraph of findAll(body, 'p[style*="mso-list"]')) {
    const level = Number(/mso-list:\s*l\d+ level(\d)/.exec(paragraph.getAttribute('style'))?.[1]);
    if (!level) continue;
    const marker = paragraph.querySelector('[style*="Ignore"]');
    const tagName = /\w[.)]/.test(marker?.textContent ?? '') ? 'OL' : 'UL';
    marker?.remove();
    openLists = paragraph.previousElementSibling === openLists[0] ? openLists.slice(0, level) : [];
    if (openLists[level - 1] && openLists[level - 1].tagName !== tagName) openLists.pop();
    if (openLists.length < level) {
      const list = createElement(body, tagName);
      if (openLists.length > 0) openLists.at(-1).lastChild.append(list);
      else paragraph.before(list);
      openLists.push(list);
    }
    openLists.at(-1).append(createElement(body, 'li', [paragraph]));
  }
}

function convertChecklists(body) {
  for (const item of findAll(body, 'li:not([data-type])')) {
    const checkbox = item.querySelector(':scope > [type=checkbox], :scope > p > [type=checkbox]');
    if (!checkbox && !item.hasAttribute('aria-checked')) continue;
    item.dataset.type = 'taskItem';
    item.dataset.checked = checkbox?.checked ?? item.getAttribute('aria-checked');
    item.parentElement.dataset.type = 'taskList';
    item.removeAttribute('style');
    (checkbox ?? item.querySelector(':scope > img'))?.remove();
    item.append(createElement(body, 'div', item.childNodes));
  }
}

// A row of one-line cells becomes one paragraph. The cells of any other row stay blocks.
function convertTables(body) {
  for (const row of findAll(body, 'tr').reverse()) {
    const isOneLine = [...row.cells].every((cell) => findAll(cell, BLOCK_SELECTOR).length <= 1);
    for (const [index, cell] of [...row.cells].entries()) {
      if (isOneLine) findAll(cell, BLOCK_SELECTOR).forEach(unwrapElement);
      if (isOneLine && index > 0) cell.before(CELL_SEPARATOR);
      replaceTag(cell, isOneLine ? (cell.tagName === 'TH' ? 'strong' : 'span') : 'div');
    }
    replaceTag(row, isOneLine ? 'p' : 'div');
  }
  for (const part of findAll(body, 'table, caption, thead, tbody, tfoot')) replaceTag(part, 'div');
}

function convertCodeBlocks(body) {
  for (const block of findAll(body, 'pre')) {
    for (const lineEnd of findAll(block, 'br, div')) lineEnd.after('\n');
    const lines = block.textContent.trimEnd().replaceAll('\t', '  ').split('\n');
    const children = lines.flatMap((line) => [
      createElement(body, 'br'),
      // The parser collapses the ordinary spaces of an indentation.
      createElement(body, 'code', [
        line.replace(/^ +| {2,}/g, (run) => '\u00a0'.repeat(run.length)),
      ]),
    ]);
    block.replaceWith(createElement(body, 'p', children.slice(1)));
  }
}

function convertImages(body, isOwnImage) {
  for (const image of findAll(body, 'img')) {
    if (isOwnImage(parseImageSource(image.src))) {
      // An image is a block, which would leave its paragraph empty.
      const paragraph = image.closest('p');
      if (paragraph && !paragraph.textContent.trim()) replaceTag(paragraph, 'div');
      continue;
    }
    const source = image.getAttribute('src');
    const isTrackingPixel = image.getAttribute('width') === '1';
    if (!isSafeUrl(source) || isTrackingPixel) {
      image.remove();
    } else if (image.closest('a[href]')) {
      image.replaceWith(image.alt || 'Image');
    } else {
      const link = createElement(body, 'a', [image.alt || 'Image']);
      link.href = source;
      image.replaceWith(link);
    }
  }
}

function cleanLinks(body) {
  for (const link of findAll(body, 'a')) {
    const url = link.getAttribute('href')?.trim();
    for (const run of findAll(link, '[style]')) run.style.removeProperty('text-decoration');
    if (isSafeUrl(url)) replaceTag(link, 'a').href = url;
    else unwrapElement(link);
  }
}

// The schema reads weight, slant and decoration from any element's style, and has no colour or
// font. A styled `span` would also leave an empty `textStyle` mark.
function convertSpans(body) {
  const googleDocsWrapper = body.querySelector('[id^="docs-internal-guid"]');
  if (googleDocsWrapper?.tagName === 'B') unwrapElement(googleDocsWrapper);
  for (const span of findAll(body, 'span[style]')) {
    const style = span.getAttribute('style');
    const hasFill = /background-color:(?!\s*(transparent|#fff(fff)?\b|rgb\W255, 255, 255))/;
    const isHighlighted = /mso-highlight/.test(style) || (googleDocsWrapper && hasFill.test(style));
    replaceTag(span, isHighlighted ? 'mark' : 'font').setAttribute('style', style);
  }
}

/**
 * Rewrites pasted HTML in place, so that the schema keeps all of its text and no remote source.
 * @param {HTMLElement} body
 * @param {(imageId: string | null) => boolean} isOwnImage
 */
export function cleanPastedContent(body, isOwnImage) {
  for (const element of findAll(body, HIDDEN_SELECTOR)) element.remove();
  convertWordLists(body);
  convertChecklists(body);
  convertCodeBlocks(body);
  convertTables(body);
  convertImages(body, isOwnImage);
  cleanLinks(body);
  convertSpans(body);
}
