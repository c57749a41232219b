import { quoteText } from '../../importErrors.js';

/** What the summary says about a part of a note that is not carried over. */
export const OMISSIONS = Object.freeze({
  table: 'A table lost its layout, because notes have no tables. Each row is a line of text.',
  webImage: 'An image on the web is now a link to it, because an import downloads nothing.',
  embed: 'An embedded video, sound, drawing or page is left out. Notes hold text and images.',
  encryptedText: 'Encrypted text is left out. Decrypt it in Evernote, then export the note again.',
  nesting: 'Lists and quotations keep 10 levels. Deeper text continues at the last one.',
  dividedBlock:
    'A very long paragraph, quotation or list item was divided, and can have lost some formatting.',
  noteLink: 'A link to another note is now plain text, because notes cannot link to each other.',
  appLink: 'A link is now plain text. Notes link only to web pages, e-mail and phone numbers.',
  attachment: (name) =>
    `The attachment ${quoteText(name)} is left out, because notes hold only text and images.`,
  missingFile: (name) =>
    `The attachment ${quoteText(name)} is not among the chosen files. Import the whole export to include it.`,
  damagedFile: (name) => `The attachment ${quoteText(name)} is missing or damaged in the export.`,
});
