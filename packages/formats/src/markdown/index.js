export { createMarkdownFile } from './createMarkdownFile.js';
export { formatMarkdown } from './formatMarkdown.js';
