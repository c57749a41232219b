/**
 * Where blocks go. Its node is created with its first block, so that none is empty.
 * @typedef {object} Scope
 * @property {'doc' | 'blockquote' | 'list' | 'item'} kind
 * @property {Scope} [parent] That of an item is a list.
 * @property {object} [node]
 * @property {number | null} [nextNumber] Of a list: that of its next item, or null for bullets.
 * @property {Scope} [lastItem] Of a list.
 * @property {boolean} [checked] Of an item with a checkbox.
 */

const isEmptyParagraph = ({ type, content }) => type === 'paragraph' && !content;

function appendBlock(scope, node) {
  const { type, content } = getNode(scope);
  const needsParagraph = type.endsWith('Item') && content.length === 0;
  if (needsParagraph && node.type !== 'paragraph') content.push({ type: 'paragraph' });
  content.push(node);
  return node;
}

// The schema has no list of mixed items, so such a list becomes several.
function createItemNode(item) {
  const { parent: list, checked } = item;
  const isTask = checked !== undefined;
  const type = isTask ? 'taskList' : list.nextNumber ? 'orderedList' : 'bulletList';
  if (list.node?.type !== type || getNode(list.parent).content.at(-1) !== list.node) {
    const attrs = type === 'orderedList' && list.nextNumber > 1 && { start: list.nextNumber };
    list.node = appendBlock(list.parent, { type, ...(attrs && { attrs }), content: [] });
  }
  const node = isTask
    ? { type: 'taskItem', attrs: { checked }, content: [] }
    : { type: 'listItem', content: [] };
  list.node.content.push(node);
  list.lastItem = item;
  if (list.nextNumber) list.nextNumber += 1;
  return node;
}

function getNode(scope) {
  // Evernote nests a list directly in a list, where it belongs to the preceding item.
  if (scope.kind === 'list') return getNode(scope.lastItem ?? { kind: 'item', parent: scope });
  scope.node ??=
    scope.kind === 'item'
      ? createItemNode(scope)
      : appendBlock(scope.parent, { type: 'blockquote', content: [] });
  return scope.node;
}

/**
 * Creates a builder whose result fits the editor's schema after any sequence of calls. A `position`
 * is `{scope, headingLevel?}`; text at another position starts a new block.
 * @returns {object}
 */
export function createDocumentBuilder() {
  const rootScope = { kind: 'doc', node: { type: 'doc', content: [] } };
  let block = null;
  // A checkbox outside a list makes an item of the rest of its line.
  let lineItem = null;
  let lineList = null;

  const isLineStart = () => !block?.node.content.at(-1)?.text;
  const isAt = ({ scope, headingLevel }) =>
    block?.scope === scope && block.headingLevel === headingLevel;

  function closeBlock() {
    if (!block) return;
    const { node } = block;
    if (node.content.at(-1)?.type === 'hardBreak') node.content.pop();
    const lastNode = node.content.at(-1);
    if (lastNode?.text) lastNode.text = lastNode.text.trimEnd() || lastNode.text;
    if (node.content.length === 0) delete node.content;
    block = null;
    lineItem = null;
  }

  function openBlock(position) {
    if (isAt(position)) return block.node.content;
    closeBlock();
    const { scope, headingLevel: level } = position;
    const node = level ? { type: 'heading', attrs: { level } } : { type: 'paragraph' };
    node.content = [];
    block = { scope, headingLevel: level, node: appendBlock(lineItem ?? scope, node) };
    return node.content;
  }

  return {
    rootScope,
    isLineStart,
    hasOpenBlock: () => block !== null,
    endBlock() {
      closeBlock();
      if (lineItem) appendBlock(lineItem, { type: 'paragraph' });
      lineItem = null;
    },
    /** Adjacent texts are joined if `marks` is the same array. */
    addText(position, text, marks) {
      const content = openBlock(position);
      const lastNode = content.at(-1);
      if (lastNode?.text && lastNode.marks === marks) lastNode.text += text;
      else content.push(marks ? { type: 'text', text, marks } : { type: 'text', text });
    },
    addBreak(position) {
      openBlock(position).push({ type: 'hardBreak' });
      if (lineItem) closeBlock();
    },
    addImage({ scope }, attrs) {
      closeBlock();
      appendBlock(lineItem ?? scope, { type: 'image', attrs });
      lineItem = null;
    },
    /** Returns false in the middle of a line, where the schema has no checkbox. */
    addCheckbox({ scope }, checked) {
      if (scope.kind === 'item' && !scope.node) {
        scope.checked = checked;
        return true;
      }
      if (!isLineStart()) return false;
      closeBlock();
      if (lineList?.parent !== scope) lineList = { kind: 'list', parent: scope };
      lineItem = { kind: 'item', parent: lineList, checked };
      return true;
    },
    endItem(scope) {
      if (!scope.node) appendBlock(scope, { type: 'paragraph' });
    },
    /** Returns the document, without empty paragraphs at its ends. */
    finish() {
      closeBlock();
      const { content } = rootScope.node;
      const start = content.findIndex((node) => !isEmptyParagraph(node));
      const end = content.findLastIndex((node) => !isEmptyParagraph(node)) + 1;
      return {
        type: 'doc',
        content: start < 0 ? [{ type: 'paragraph' }] : content.slice(start, end),
      };
    },
  };
}
