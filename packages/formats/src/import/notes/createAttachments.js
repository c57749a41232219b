import { decodePercentEncoding } from '../reading/paths.js';
import { decodeBase64, joinBytes } from './decodeBase64.js';
import { OMISSIONS } from './omissions.js';

const IMAGE_TYPE = /^image\/(png|p?jpe?g|gif|webp|hei[cf]|avif|bmp|tiff?)$/i;
const DATA_URL_PREFIX = /^data:([^;,]{0,100})[^,]{0,100};base64,/i;
const NOTE_SCHEME = /^(evernote|obsidian|bear|joplin|notion|applenotes):/i;
const SCHEME = /^[a-z][a-z\d+.-]*:/i;
const NOTE_EXTENSIONS = new Set(['', 'md', 'markdown', 'txt', 'html', 'htm']);

const getExtension = (name) => /\.([a-z\d]{1,8})$/i.exec(name)?.[1].toLowerCase() ?? '';

const getFileName = (path) =>
  decodePercentEncoding(path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1));

/** @type {(contentType: string) => boolean} Whether a note can hold a file of this type. */
export const isImageType = (contentType) => IMAGE_TYPE.test(contentType);

/**
 * Collects the images of one note, and reports its other files. Each `add` method returns the `src`
 * of an image node, or the `text` that stands in for the file.
 * @param {object} options
 * @param {import('../importTypes.js').ImportContext['findFile']} options.findFile
 * @param {Map<string, object>} [options.resources] Evernote's files by MD5 hash.
 * @param {(explanation: string) => void} options.omit
 * @returns {object}
 */
export function createAttachments({ findFile, resources = new Map(), omit }) {
  const images = new Map();
  const sourcesByIdentity = new Map();
  const unusedHashes = new Set(resources.keys());

  function omitFile(name, explain) {
    omit(explain(name));
    return { text: `[${name}]` };
  }

  function addFile(identity, { name, contentType, readBytes }) {
    if (!isImageType(contentType)) return omitFile(name, OMISSIONS.attachment);
    if (!readBytes) return omitFile(name, OMISSIONS.missingFile);
    if (!sourcesByIdentity.has(identity)) sourcesByIdentity.set(identity, `image-${images.size}`);
    const src = sourcesByIdentity.get(identity);
    images.set(src, { name, contentType, readBytes });
    return { src };
  }

  function addDataUrl(url) {
    const [prefix, contentType] = DATA_URL_PREFIX.exec(url) ?? [];
    const readBytes = async () => joinBytes(decodeBase64([url.slice(prefix.length)]));
    return addFile(url, { name: 'Image', contentType, readBytes });
  }

  return {
    images,
    listUnusedHashes: () => [...unusedHashes],
    addByUrl(url) {
      if (/^data:/i.test(url)) return addDataUrl(url);
      // Takeout names some files `.jpeg` in the note and `.jpg` in the archive.
      const path = url.replace(/\?[^/?]*$/, '');
      const file = findFile(url) ?? findFile(path.replace(/\.jpeg$/i, '.jpg'));
      const name = getFileName(path);
      const subtype = getExtension(name).replace('jpg', 'jpeg') || 'png';
      const readBytes = file && (() => file.readBytes());
      return addFile(url, { name, contentType: `image/${subtype}`, readBytes });
    },
    addByHash(hash = '') {
      const key = hash.trim().toLowerCase();
      unusedHashes.delete(key);
      if (!resources.has(key)) return omitFile('Unnamed file', OMISSIONS.damagedFile);
      return addFile(key, resources.get(key));
    },
    /** Reports a link that a note cannot hold. */
    omitLink(url) {
      if (SCHEME.test(url))
        return omit(NOTE_SCHEME.test(url) ? OMISSIONS.noteLink : OMISSIONS.appLink);
      const [path] = url.split('#', 1);
      if (NOTE_EXTENSIONS.has(getExtension(path))) return omit(OMISSIONS.noteLink);
      omit(OMISSIONS.attachment(getFileName(path)));
    },
  };
}
