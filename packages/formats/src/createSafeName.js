import { truncateText } from './truncateText.js';

// With its extension, a name stays within the 63 characters that the share sheet's copy keeps.
const MAX_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069<>:"/\\|?*%#\s]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|conin\$|conout\$|prn|aux|nul|(?:com|lpt)[\d¹²³])(?= ?\.|$)/i;

/**
 * @param {string} title
 * @param {string} fallbackName For a title of which nothing is left.
 * @returns {string} A name without an extension that is valid on every common file system.
 */
export function createSafeName(title, fallbackName) {
  const text = title.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const name = truncateText(text, MAX_NAME_LENGTH).replace(/[. ]+$/, '');
  return truncateText(name.replace(WINDOWS_DEVICE_NAME, '$1_'), MAX_NAME_LENGTH) || fallbackName;
}
