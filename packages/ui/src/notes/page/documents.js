const hasKnownAttributes = (type, attributes) =>
  Object.entries(attributes ?? {}).every(
    ([name, value]) => value === null || name in (type.spec.attrs ?? {}),
  );

// `nodeFromJSON` throws at an unknown node or mark, but drops an unknown attribute silently.
const keepsAttributes = (schema, json) =>
  hasKnownAttributes(schema.nodes[json.type], json.attrs) &&
  (json.marks ?? []).every((mark) => hasKnownAttributes(schema.marks[mark.type], mark.attrs)) &&
  (json.content ?? []).every((child) => keepsAttributes(schema, child));

/**
 * @param {import('@tiptap/pm/model').Schema} schema
 * @param {unknown} json
 * @returns {import('@tiptap/pm/model').Node | null} The document, if `schema` holds all of it.
 */
export function parseDocument(schema, json) {
  try {
    const doc = schema.nodeFromJSON(json);
    doc.check();
    return doc.type === schema.topNodeType && keepsAttributes(schema, json) ? doc : null;
  } catch {
    return null;
  }
}

/**
 * Replaces only the range that differs, so that the caret and the undo history outside it survive.
 * @param {import('@tiptap/pm/view').EditorView} view
 * @param {import('@tiptap/pm/model').Node} doc
 * @param {boolean} selectsStart
 */
export function replaceDocument(view, doc, selectsStart) {
  const { tr, selection } = view.state;
  const start = tr.doc.content.findDiffStart(doc.content);
  if (start === null) return;
  const end = tr.doc.content.findDiffEnd(doc.content);
  const overlap = Math.max(0, start - Math.min(end.a, end.b));
  tr.replace(start, end.a + overlap, doc.slice(start, end.b + overlap));
  // Fitting an open slice can change the nodes around it.
  if (!tr.doc.eq(doc)) tr.replaceWith(0, tr.doc.content.size, doc.content);
  // ProseMirror would move a caret inside the range to its end.
  const isInRange = selection.head > start && selection.head < end.a + overlap;
  const $head = tr.doc.resolve(selectsStart ? 0 : Math.min(selection.head, tr.doc.content.size));
  const caret = (selectsStart || isInRange) && selection.constructor.findFrom($head, 1, true);
  if (caret) tr.setSelection(caret);
  view.dispatch(tr.setMeta('addToHistory', false).setMeta('preventAutolink', true));
}
