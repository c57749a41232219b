import { fromByteArray as encodeBase64 } from 'base64-js';
import { truncateText } from '../truncateText.js';

// With its extension, a name stays within the 63 characters that the share sheet's copy keeps.
const MAX_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069<>:"/\\|?*%#\s]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function createFileName(title) {
  const text = title.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const name = truncateText(text.replace(WINDOWS_DEVICE_NAME, '$1_'), MAX_NAME_LENGTH);
  return `${name.replace(/[. ]+$/, '') || 'Note'}.md`;
}

/**
 * @param {string} title The file's name, which is made valid on every common file system.
 * @param {string} markdown
 * @returns {{name: string, contentType: string, content: string}} `content` is UTF-8 in Base64.
 */
export function createMarkdownFile(title, markdown) {
  return {
    name: createFileName(title),
    contentType: 'text/markdown',
    content: encodeBase64(new TextEncoder().encode(markdown)),
  };
}
