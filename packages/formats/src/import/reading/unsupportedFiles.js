import { createFileError } from '../../importErrors.js';

const CHOICES =
  'Choose an export from Todoist, TickTick, Google Tasks, Google Keep, Evernote or Outlook, or a CSV, Markdown or iCalendar file.';
const EXPLANATIONS = {
  spreadsheet:
    'This is a spreadsheet in its app’s own format. Save it as “CSV UTF-8” and import that file.',
  document:
    'This is a word processor’s document. Save it as plain text, HTML or Markdown and import that file.',
  office:
    'This is an Office file. Save a spreadsheet as “CSV UTF-8”, or a document as plain text, and import that file.',
  outlook:
    'This is an Outlook data file. In Outlook, export the tasks or the calendar as “Comma Separated Values” and import that file.',
  pdf: 'This is a PDF, which Daysheaf cannot hold. Export the original as Markdown, text or CSV and import that file.',
  image:
    'This is an image that no imported note shows. Choose it together with its note, or add it to a note in the editor.',
  media: 'This is a sound or video file, which Daysheaf cannot hold.',
  archive: 'This kind of archive is not supported. Unpack it, or export it again as a .zip file.',
  contacts: 'This file holds contacts, which Daysheaf does not import.',
  mail: 'This file holds mail, which is not imported. Connect the mail account in Accounts instead.',
  binary: `This is not a text file or a ZIP archive. ${CHOICES}`,
  utf16:
    'This file is not UTF-8 text. Save it again with the UTF-8 encoding (in Excel, as “CSV UTF-8”).',
  brokenJson: 'This JSON file is incomplete or damaged. Export or download it again.',
  json: `This JSON file is not from Google Tasks, Google Keep or Daysheaf. ${CHOICES}`,
  xml: `This XML file is not a complete Evernote export. ${CHOICES}`,
  calendar: 'This is not a complete iCalendar file. Export or download it again.',
  table:
    'No column of task titles was found in this table. Add a first row that names the columns, such as Title, Due date and Notes.',
  zip: 'This is not a ZIP archive, or its beginning is damaged. Download it again.',
  unknown: `Daysheaf does not recognise this file. ${CHOICES}`,
};

const mapExtensions = (extensionsByKind) =>
  new Map(
    Object.entries(extensionsByKind).flatMap(([kind, extensions]) =>
      extensions.split(' ').map((extension) => [extension, kind]),
    ),
  );

const ATTACHMENT_KINDS = mapExtensions({
  image: 'png jpg jpeg gif webp heic heif avif bmp tif tiff svg',
  media: 'mp3 m4a aac amr wav ogg flac 3gp mp4 mov mkv webm',
  pdf: 'pdf',
});

const STRUCTURED_KINDS = mapExtensions({
  json: 'json canvas',
  xml: 'xml enex opml',
  calendar: 'ics ical',
  table: 'csv tsv',
  zip: 'zip',
  mail: 'eml mbox',
  spreadsheet: 'xls xlsx ods numbers',
  document: 'doc docx odt pages rtf',
  outlook: 'pst ost olm',
});

// Matched against the first bytes as hexadecimal digits.
const BINARY_SIGNATURES = Object.entries({
  pdf: /^255044462d/,
  outlook: /^2142444e/,
  office: /^d0cf11e0/,
  image: /^(89504e47|ffd8ff|474946383[79]61|52494646.{8}57454250|000000..66747970(6865|6176|6d69))/,
  media: /^(4944330|000000..66747970|4f67675300)/,
  archive: /^(1f8b|377abcaf|526172211a)/,
  document: /^7b5c727466/,
  utf16: /^(([2-7].00){4}|(00[2-7].){4})/,
});

const TEXT_SIGNATURES = Object.entries({
  json: /^(\{\s*("|\}|$)|\[\s*\{\s*")/,
  xml: /^(<\?xml(?![^]*<html)|<!DOCTYPE en-|<en-export)/i,
  contacts: /^BEGIN:VCARD/i,
  calendar: /^BEGIN:V/i,
});

const ARCHIVE_SIGNATURES = Object.entries({
  spreadsheet: /^(xl\/workbook\.(xml|bin)|Index\/Tables\/.*\.iwa)$/,
  document: /^word\/document\.xml$/,
  office: /^(\[Content_Types\]\.xml|META-INF\/manifest\.xml|Index\/Document\.iwa)$/,
  outlook: /\/com\.microsoft\.__Messages\//,
});

const createKindError = (kind) =>
  createFileError(`The file's kind '${kind}' is not supported`, EXPLANATIONS[kind]);

const findKind = (signatures, text) => signatures.find(([, pattern]) => pattern.test(text))?.[0];

/** @type {(extension: string) => string | undefined} Why such a file is not imported by itself. */
export const explainAttachment = (extension) => EXPLANATIONS[ATTACHMENT_KINDS.get(extension)];

/**
 * Refuses a file that is empty or not text.
 * @param {import('../importTypes.js').ImportSource} source
 */
export function assertTextFile({ bytes, head }) {
  const digits = Array.from(bytes.subarray(0, 12), (byte) => byte.toString(16).padStart(2, '0'));
  const kind = findKind(BINARY_SIGNATURES, digits.join(''));
  if (kind || head.includes('\0')) throw createKindError(kind ?? 'binary');
  if (!head.trim() && bytes.length < 1_000) {
    throw createFileError('The file has no content', 'This file is empty.');
  }
}

/**
 * Refuses a file whose name in an archive is not UTF-8, since it would name a note or a list.
 * @param {string} path
 */
export function assertDecodedPath(path) {
  if (!path.includes('\uFFFD')) return;
  throw createFileError(
    'path has an invalid sequence',
    'Its name in the ZIP archive is not UTF-8, so some letters would be wrong. Unpack the archive and choose the files inside.',
  );
}

/**
 * Refuses a document that is a zip archive only by its construction.
 * @param {{name: string}[]} files The archive's entries.
 */
export function assertPlainArchive(files) {
  const match = ARCHIVE_SIGNATURES.find(([, pattern]) =>
    files.some(({ name }) => pattern.test(name)),
  );
  if (match) throw createKindError(match[0]);
}

/**
 * @param {import('../importTypes.js').ImportSource} source
 * @returns {string | undefined} The structured format that the extension or the beginning shows.
 */
export function findStructuredKind({ extension, head }) {
  const isNoteFile = extension === 'md' || extension === 'markdown';
  const kind = isNoteFile ? undefined : findKind(TEXT_SIGNATURES, head.trimStart());
  return kind ?? STRUCTURED_KINDS.get(extension) ?? ATTACHMENT_KINDS.get(extension);
}

function isJson(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * @param {import('../importTypes.js').ImportSource} source A text file that no reader detects.
 * @returns {Error} Its refusal.
 */
export function createUnknownFileError(source) {
  const kind = findStructuredKind(source) ?? 'unknown';
  const isBroken = kind === 'json' && source.bytes.length < 1_000_000 && !isJson(source.text);
  return createKindError(isBroken ? 'brokenJson' : kind);
}
