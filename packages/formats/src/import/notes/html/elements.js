const createSet = (names) => new Set(names.split(/\s+/));

/** Elements that start and end a line. */
export const BLOCK_TAGS = createSet(`address article aside blockquote caption center dd details div
  dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p
  pre section summary table tbody td tfoot th thead tr ul`);

/** Elements that show something other than text or an image. */
export const EMBED_TAGS = createSet('audio embed iframe object svg video');

/** Elements whose content is not shown. */
export const HIDDEN_TAGS = createSet('noscript script style template title');

/** By tag name, the mark that an element gives its text. */
export const MARKS_BY_TAG = new Map(
  Object.entries({
    bold: 'b strong th',
    italic: 'i em cite',
    underline: 'u ins',
    strike: 's del strike',
    highlight: 'mark',
    code: 'code kbd samp tt',
  }).flatMap(([mark, names]) => names.split(' ').map((name) => [name, mark])),
);

const OTHER_TAGS = createSet(`a abbr big br col colgroup font img input label picture small source
  span sub sup wbr`);

/** @type {(tagName: string) => boolean} Whether it is an element of a document's visible body. */
export const isContentTag = (tagName) =>
  [BLOCK_TAGS, EMBED_TAGS, MARKS_BY_TAG, OTHER_TAGS].some((tags) => tags.has(tagName));

/** @type {(text: string) => string} Escapes text or the value of an attribute in double quotes. */
export const escapeHtml = (text) =>
  text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
