const LABELS = {
  paragraph: () => 'p',
  heading: ({ level }) => `h${level}`,
  blockquote: () => 'quote',
  bulletList: () => 'ul',
  orderedList: ({ start = 1 }) => `ol${start}`,
  taskList: () => 'tasks',
  listItem: () => 'li',
  taskItem: ({ checked }) => (checked ? 'done' : 'open'),
};

function outlineNode({ type, text, marks = [], attrs = {}, content = [] }) {
  if (type === 'hardBreak') return '\n';
  if (type === 'image') return `image(${attrs.alt ?? ''})`;
  const markNames = marks.map((mark) => mark.attrs?.href ?? mark.type).join('+');
  if (text) return markNames ? `{${markNames}|${text}}` : text;
  const separator = type === 'paragraph' || type === 'heading' ? '' : ' ';
  return `${LABELS[type](attrs)}(${content.map(outlineNode).join(separator)})`;
}

/** @type {(document: object) => string[]} Each block in a short form, as `p(a {bold|b})`. */
export const outlineDocument = (document) => document.content.map(outlineNode);

/** @type {(remarks: {explanation: string}[]) => string} */
export const joinExplanations = (remarks) =>
  remarks.map(({ explanation }) => explanation).join('\n');
