import { Tokenizer } from 'htmlparser2';

const HIDDEN_TAGS = new Set(['script', 'style', 'title']);
const CELL_TAGS = new Set(['td', 'th']);
const PARAGRAPH_TAG_PATTERN = /^(?:p|h[1-6]|blockquote)$/;
const BLOCK_TAG_PATTERN =
  /^(?:address|article|center|d[dlt]|div|footer|header|hr|li|[ou]l|pre|section|table|tr)$/;
const IGNORED_EVENTS = Object.fromEntries(
  `onattribdata onattribentity onattribend onattribname oncdata onclosetag oncomment ondeclaration
  onend onopentagend onopentagname onprocessinginstruction onselfclosingtag ontext ontextentity`
    .split(/\s+/)
    .map((name) => [name, () => {}]),
);

/**
 * Builds no tree, so its time is linear in the input however that is nested.
 * @param {string} html
 * @returns {string} The text, with its lines and paragraphs.
 */
export function extractText(html) {
  const lines = [];
  let line = '';
  let isHidden = false;
  let isPreformatted = false;

  function endLine({ keepsBlankLine }) {
    const text = isPreformatted ? line.replace(/^\n/, '') : line.replace(/\s+/g, ' ').trim();
    if (text || keepsBlankLine) lines.push(text);
    line = '';
  }

  function handleTag(startIndex, endIndex, isOpening) {
    const name = html.slice(startIndex, endIndex).toLowerCase();
    if (HIDDEN_TAGS.has(name)) isHidden = isOpening;
    else if (CELL_TAGS.has(name)) line += ' ';
    else if (name === 'br') endLine({ keepsBlankLine: true });
    else if (BLOCK_TAG_PATTERN.test(name)) endLine({ keepsBlankLine: false });
    else if (PARAGRAPH_TAG_PATTERN.test(name)) {
      endLine({ keepsBlankLine: false });
      if (lines.at(-1)) lines.push('');
    }
    if (name === 'pre') isPreformatted = isOpening;
  }

  function addText(text) {
    if (!isHidden) line += text;
  }

  const handlers = {
    ...IGNORED_EVENTS,
    onopentagname: (startIndex, endIndex) => handleTag(startIndex, endIndex, true),
    onclosetag: (startIndex, endIndex) => handleTag(startIndex, endIndex, false),
    onselfclosingtag: () => (isHidden = false),
    ontext: (startIndex, endIndex) => addText(html.slice(startIndex, endIndex)),
    ontextentity: (codePoint) => addText(String.fromCodePoint(codePoint)),
  };
  const tokenizer = new Tokenizer({}, handlers);
  tokenizer.write(html);
  tokenizer.end();
  endLine({ keepsBlankLine: false });
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
