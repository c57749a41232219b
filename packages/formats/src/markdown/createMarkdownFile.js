import { fromByteArray as encodeBase64 } from 'base64-js';
import { createSafeName } from '../createSafeName.js';

/**
 * @param {string} title The file's name, which is made valid on every common file system.
 * @param {string} markdown
 * @returns {{name: string, contentType: string, content: string}} `content` is UTF-8 in Base64.
 */
export function createMarkdownFile(title, markdown) {
  return {
    name: `${createSafeName(title, 'Note')}.md`,
    contentType: 'text/markdown',
    content: encodeBase64(new TextEncoder().encode(markdown)),
  };
}
