import { outlookReader } from './outlookReader.js';
import { spreadsheetReader } from './spreadsheetReader.js';
import { tickTickReader } from './tickTickReader.js';
import { todoistReader } from './todoistReader.js';

/**
 * The readers of delimited text, in the order of detection.
 * @type {import('../importTypes.js').ImportReader[]}
 */
export const tableReaders = [todoistReader, tickTickReader, outlookReader, spreadsheetReader];
