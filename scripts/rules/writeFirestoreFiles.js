import { writeFile } from 'node:fs/promises';
import { generateFirestoreFiles } from './generateFirestoreFiles.js';

for (const [fileName, text] of Object.entries(generateFirestoreFiles())) {
  await writeFile(new URL(`../../${fileName}`, import.meta.url), text);
  console.log(`Wrote ${fileName}`);
}
