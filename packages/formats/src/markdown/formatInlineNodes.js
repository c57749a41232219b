// Markup anywhere in a line, and the characters at which a parser would detect a bare address.
const INLINE_MARKUP = /[\\`*_~[\]<@]|&(?=[#\w])|=(?==)|(?<==)=|:(?=\/\/)|(?<=www)\.|!$/gi;
const BLOCK_MARKER = /^(?:[#>+=|:-]|\d+[.)])/;
// Beside any other character, whether a delimiter counts depends on the text that it encloses.
const DELIMITER_BOUNDARY = /^[ !-/:-@[-`{-~\n]?$/;

const encodeCharacter = (character) => `&#${character.charCodeAt(0)};`;
const getText = (node) => (node.type === 'hardBreak' ? '\n' : (node.text ?? ''));

/** @type {(text: string) => string} Escapes what has a meaning inside a line of Markdown. */
export const escapeText = (text) =>
  text.replace(INLINE_MARKUP, '\\$&').replace(/[\r\n]/g, encodeCharacter);

/** @type {(url: string) => string} The destination of a link or image. */
export function formatDestination(url) {
  const escapedUrl = url.replace(/[\\<>]|&(?=#?\w{1,32};)/g, '\\$&');
  return /[\s()]/.test(url) ? `<${escapedUrl.replace(/[\r\n]/g, encodeCharacter)}>` : escapedUrl;
}

function formatCode(text) {
  const runs = text.match(/`+/g) ?? [];
  const fence = '`'.repeat(runs.reduce((length, run) => Math.max(length, run.length), 0) + 1);
  const padding = /^[` ]|[` ]$/.test(text) && /[^ ]/.test(text) ? ' ' : '';
  return fence + padding + text.replace(/[\r\n]/g, ' ') + padding + fence;
}

// Outermost first. A mark without a delimiter, or in a position where none counts, is inline HTML.
const MARKS = [
  { type: 'link' },
  { type: 'highlight', tagName: 'mark' },
  { type: 'underline', tagName: 'u' },
  { type: 'strike', tagName: 'del', delimiter: '~~' },
  { type: 'bold', tagName: 'strong', delimiter: '**' },
  { type: 'italic', tagName: 'em', delimiter: '_' },
  { type: 'code' },
];

function groupByMark(nodes, type) {
  const groups = [];
  for (const node of nodes) {
    const mark = node.marks?.find((candidate) => candidate.type === type);
    const key = mark && (mark.attrs?.href ?? '');
    if (groups.length === 0 || groups.at(-1).key !== key) groups.push({ key, nodes: [], text: '' });
    groups.at(-1).nodes.push(node);
    groups.at(-1).text += node.text;
  }
  return groups;
}

function formatMarks(nodes, markIndex) {
  if (!nodes.some(({ marks }) => marks?.length) || markIndex === MARKS.length) {
    return escapeText(nodes.map(getText).join(''));
  }
  const { type, tagName, delimiter } = MARKS[markIndex];
  const formatGroup = ({ key, nodes: groupNodes, text }, index, groups) => {
    if (key !== undefined && type === 'code') return formatCode(text);
    const content = formatMarks(groupNodes, markIndex + 1);
    if (key === undefined) return content;
    if (type === 'link') return `[${content}](${formatDestination(key)})`;
    const neighbours = [groups[index - 1]?.text.at(-1), groups[index + 1]?.text[0]];
    const canDelimit =
      delimiter &&
      text === text.trim() &&
      neighbours.every((character = '') => DELIMITER_BOUNDARY.test(character));
    return canDelimit ? delimiter + content + delimiter : `<${tagName}>${content}</${tagName}>`;
  };
  return groupByMark(nodes, type).map(formatGroup).join('');
}

const formatLine = (nodes) =>
  formatMarks(nodes, 0)
    .replace(BLOCK_MARKER, (marker) => `${marker.slice(0, -1)}\\${marker.at(-1)}`)
    .replace(/^\s/, encodeCharacter);

/**
 * Writes a block's text, without the spaces and line breaks at its end.
 * @param {object[] | undefined} nodes Tiptap's text and `hardBreak` nodes.
 * @param {string} lineBreak The Markdown of a `hardBreak`.
 * @returns {string}
 */
export function formatInlineNodes(nodes = [], lineBreak) {
  const lastIndex = nodes.findLastIndex(({ text }) => text?.trim());
  const lines = [[]];
  for (const [index, node] of nodes.slice(0, lastIndex + 1).entries()) {
    if (node.type === 'hardBreak') lines.push([]);
    else if (index === lastIndex) lines.at(-1).push({ ...node, text: node.text.trimEnd() });
    else if (node.text) lines.at(-1).push(node);
  }
  return lines.map(formatLine).join(lineBreak);
}
