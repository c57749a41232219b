export { assertImportSize } from '../importLimits.js';
export { parseCalendarFile } from './parseCalendarFile.js';
