import { readFileSync } from 'node:fs';
import { bundlePageScript, PAGE_SCRIPT_PATH } from './bundlePageScript.js';

test('the committed script of the phone editor is the output of `npm run editor`', async () => {
  expect(readFileSync(PAGE_SCRIPT_PATH, 'utf8')).toBe(await bundlePageScript());
});
