import { writeFileSync } from 'node:fs';
import { bundlePageScript, PAGE_SCRIPT_PATH } from './bundlePageScript.js';

writeFileSync(PAGE_SCRIPT_PATH, await bundlePageScript());
console.log(`Wrote ${PAGE_SCRIPT_PATH}`);
