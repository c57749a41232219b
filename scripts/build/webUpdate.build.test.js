import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { getOrigin } from '../../dev/ports.js';
import { getChromiumLaunchOptions } from '../../dev/stack/chromium.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import { startStaticServer } from '../../dev/stack/startStaticServer.js';
import { generateServiceWorker } from './generateServiceWorker.js';

const MARKER_SELECTOR = '#second-release';
const port = getStackPorts().web;

let directory;
let browser;
let server;

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'daysheaf-site-'));
  cpSync(path.join(process.env.DAYSHEAF_RELEASE_DIRECTORY, 'web'), directory, { recursive: true });
  browser = await chromium.launch(getChromiumLaunchOptions());
  server = await startStaticServer({ port, directory });
});

afterAll(async () => {
  await browser.close();
  await server.stop();
  rmSync(directory, { recursive: true });
});

// The menu needs a session, which a release cannot get without a Firebase project.
async function startUpdate(page) {
  const { outputFiles } = await build({
    stdin: {
      contents:
        "import { loadLatestRelease } from './loadLatestRelease.web.js'; loadLatestRelease()",
      resolveDir: path.resolve('packages/services/src/device'),
    },
    bundle: true,
    write: false,
  });
  await page.evaluate(outputFiles[0].text);
}

test('an update loads the deployed release in every tab, which a reload does not', async () => {
  const context = await browser.newContext({ baseURL: getOrigin(port) });
  const pages = [await context.newPage(), await context.newPage()];
  for (const page of pages) {
    await page.goto('/sign-in');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  }
  appendFileSync(path.join(directory, 'index.html'), '<template id="second-release"></template>');
  await generateServiceWorker(directory);

  await pages[1].reload();
  expect(await pages[1].locator(MARKER_SELECTOR).count()).toBe(0);

  await startUpdate(pages[1]);
  for (const page of pages) {
    await page.locator(MARKER_SELECTOR).waitFor({ state: 'attached' });
    expect(await page.getByRole('textbox', { name: 'Email address' }).isEditable()).toBe(true);
  }
});
