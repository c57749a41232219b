import { getImageSource } from '@daysheaf/core/notes';

const MARK_NAMES = ['bold', 'italic', 'underline', 'strike', 'highlight'];
const LIST_NAMES = ['bulletList', 'orderedList', 'taskList'];

function findInnermostList({ $from }) {
  for (let depth = $from.depth; depth > 0; depth--) {
    const node = $from.node(depth);
    if (LIST_NAMES.includes(node.type.name)) return { node, itemIndex: $from.index(depth) };
  }
  return null;
}

/**
 * @param {import('@tiptap/core').Editor} editor
 * @returns {{active: string[], disabled: string[], linkUrl: string | null}} The commands' states at
 *   the selection, by name.
 */
export function readFormat(editor) {
  const list = findInnermostList(editor.state.selection);
  const { level } = editor.state.selection.$from.parent.attrs;
  const can = editor.can();
  return {
    active: [
      ...[...MARK_NAMES, 'blockquote'].filter((name) => editor.isActive(name)),
      list?.node.type.name,
      level && `heading${level}`,
    ].filter(Boolean),
    disabled: [
      !can.undo() && 'undo',
      !can.redo() && 'redo',
      !list?.itemIndex && 'indent',
      !list && 'outdent',
    ].filter(Boolean),
    linkUrl: (editor.isActive('link') && editor.getAttributes('link').href) || null,
  };
}

/**
 * Extends the selection over the link in which it lies.
 * @param {import('@tiptap/core').Editor} editor
 * @returns {{url: string, hasText: boolean}} Without `hasText`, a new link needs a text.
 */
export function readLink(editor) {
  editor.commands.extendMarkRange('link');
  return { url: readFormat(editor).linkUrl ?? '', hasText: !editor.state.selection.empty };
}

/**
 * Inserts stored images at `position`, and leaves the caret in the text after them.
 * @param {import('@tiptap/core').Editor} editor
 * @param {string[]} imageIds
 * @param {number} [position] By default, the end of the selection.
 */
export function insertImages(editor, imageIds, position = editor.state.selection.to) {
  const nodes = imageIds.map((id) => ({ type: 'image', attrs: { src: getImageSource(id) } }));
  const { doc } = editor.state;
  const $position = doc.resolve(Math.min(position, doc.content.size));
  if (!$position.nodeAfter?.isInline) nodes.push({ type: 'paragraph' });
  editor.chain().focus().insertContentAt($position.pos, nodes).run();
}

/**
 * @param {import('@tiptap/core').Editor} editor
 * @param {object} host
 * @returns {Record<string, Function>} What the toolbar and the editor's owner can run, by name.
 */
export function createCommands(editor, host) {
  const chain = () => editor.chain().focus();
  const getItemType = () => findInnermostList(editor.state.selection)?.node.firstChild.type;

  function setLink({ url, text }) {
    if (!editor.state.selection.empty) return chain().setLink({ href: url }).run();
    const marks = [{ type: 'link', attrs: { href: url } }];
    return chain()
      .insertContent({ type: 'text', text, marks })
      .unsetMark('link')
      .setMeta('preventAutolink', true)
      .run();
  }

  return {
    ...Object.fromEntries([
      ...MARK_NAMES.map((name) => [name, () => chain().toggleMark(name).run()]),
      ...[1, 2, 3].map((level) => [
        `heading${level}`,
        () => chain().toggleHeading({ level }).run(),
      ]),
    ]),
    blockquote: () => chain().toggleBlockquote().run(),
    bulletList: () => chain().toggleBulletList().run(),
    orderedList: () => chain().toggleOrderedList().run(),
    taskList: () => chain().toggleTaskList().run(),
    indent: () => getItemType() && chain().sinkListItem(getItemType()).run(),
    outdent: () => getItemType() && chain().liftListItem(getItemType()).run(),
    undo: () => chain().undo().run(),
    redo: () => chain().redo().run(),
    editLink: () => host.editLink(readLink(editor)),
    setLink,
    removeLink: () => chain().unsetLink().run(),
    insertImage: (imageId) => insertImages(editor, [imageId]),
    // Tiptap's own command waits for a frame, during which keys would go to the previous field.
    focus: () => editor.view.focus(),
  };
}
