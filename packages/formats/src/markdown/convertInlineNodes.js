const createHtml = (value) => ({ type: 'html', value });

const wrapInNode = (type) => (children) => [{ type, children }];
const wrapInTag = (name) => (children) => [
  createHtml(`<${name}>`),
  ...children,
  createHtml(`</${name}>`),
];

// Outermost first. Markdown has no underline or highlight, so those are inline HTML.
const MARK_WRAPPERS = {
  link: (children, { attrs }) => [{ type: 'link', url: attrs?.href ?? '', children }],
  highlight: wrapInTag('mark'),
  underline: wrapInTag('u'),
  strike: wrapInNode('delete'),
  bold: wrapInNode('strong'),
  italic: wrapInNode('emphasis'),
};
const MARK_TYPES = Object.keys(MARK_WRAPPERS);

const findMark = (node, type) => node.marks?.find((mark) => mark.type === type);

function convertLeaf(node) {
  if (node.type === 'hardBreak') return { type: 'break' };
  return { type: findMark(node, 'code') ? 'inlineCode' : 'text', value: node.text ?? '' };
}

function groupByMark(nodes, type) {
  const groups = [];
  for (const node of nodes) {
    const mark = findMark(node, type);
    const key = mark && (mark.attrs?.href ?? '');
    if (groups.length === 0 || groups.at(-1).key !== key) groups.push({ key, mark, nodes: [] });
    groups.at(-1).nodes.push(node);
  }
  return groups;
}

function nestMarks(nodes, [type, ...innerTypes]) {
  if (!type) return nodes.map(convertLeaf);
  return groupByMark(nodes, type).flatMap(({ mark, nodes: markedNodes }) => {
    const children = nestMarks(markedNodes, innerTypes);
    return mark ? MARK_WRAPPERS[type](children, mark) : children;
  });
}

/**
 * Converts a block's text, whose marks are flat, to nested mdast phrasing content.
 * @param {object[]} [nodes] Tiptap's text and `hardBreak` nodes.
 * @returns {object[]}
 */
export function convertInlineNodes(nodes = []) {
  // At the end of a block, Markdown shows a break as a backslash and a space as an entity.
  const lastIndex = nodes.map(({ text }) => Boolean(text?.trim())).lastIndexOf(true);
  if (lastIndex < 0) return [];
  const lastNode = { ...nodes[lastIndex], text: nodes[lastIndex].text.trimEnd() };
  return nestMarks([...nodes.slice(0, lastIndex), lastNode], MARK_TYPES);
}
