import path from 'node:path';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { getChromiumLaunchOptions } from '../../../../dev/stack/chromium.js';

// A secure context with a domain name, which WebAuthn needs. Playwright answers its requests.
const PAGE_URL = 'http://localhost/';

/**
 * Starts Chromium for the tests of one file.
 * @param {string[]} modulePaths Relative to `src`. Their exports become `window.adapters`.
 * @returns {(contextOptions?: object) => Promise<() => Promise<object>>} Opens a browser profile,
 *   and resolves to a function that opens a tab in it.
 */
export function registerBrowser(modulePaths) {
  let browser;
  let script;

  beforeAll(async () => {
    const { outputFiles } = await build({
      stdin: {
        contents: modulePaths.map((modulePath) => `export * from './${modulePath}';`).join('\n'),
        resolveDir: path.dirname(__dirname),
      },
      bundle: true,
      loader: { '.wav': 'dataurl' },
      globalName: 'window.adapters',
      write: false,
    });
    script = outputFiles[0].text;
    browser = await chromium.launch(getChromiumLaunchOptions());
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return async (contextOptions) => {
    const context = await browser.newContext(contextOptions);
    await context.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    return async () => {
      const page = await context.newPage();
      await page.goto(PAGE_URL);
      await page.addScriptTag({ content: script });
      return page;
    };
  };
}
