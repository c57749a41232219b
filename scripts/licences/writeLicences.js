import { writeFileSync } from 'node:fs';
import { generateLicences, LICENCES_PATH } from './generateLicences.js';

const licences = generateLicences();
writeFileSync(LICENCES_PATH, `${JSON.stringify(licences)}\n`);
console.log(`Wrote ${licences.packages.length} packages to ${LICENCES_PATH}`);
