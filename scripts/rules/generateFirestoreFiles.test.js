import { readFileSync } from 'node:fs';
import { generateFirestoreFiles } from './generateFirestoreFiles.js';

test.each(Object.entries(generateFirestoreFiles()))(
  '%s is current (run "npm run rules" if not)',
  (fileName, expectedText) => {
    expect(readFileSync(fileName, 'utf8')).toBe(expectedText);
  },
);
