// The app's only entry into this package. With a second one, Metro would load the modules that
// both share at start-up.
export * from './backup/index.js';
export { parseCalendarFile } from './icalendar/parseCalendarFile.js';
export { planImport } from './import/planImport.js';
export { readImport } from './import/readImport.js';
export * from './markdown/index.js';
