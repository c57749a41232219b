import { readdirSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getOrigin } from '../../dev/ports.js';
import { getChromiumLaunchOptions } from '../../dev/stack/chromium.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import { startStaticServer } from '../../dev/stack/startStaticServer.js';

const CHUNK_DIRECTORY = '_expo/static/js/web';
const webDirectory = path.join(process.env.DAYSHEAF_RELEASE_DIRECTORY, 'web');
const port = getStackPorts().web;

describe('after one visit, with the web server stopped', () => {
  let browser;
  let context;

  beforeAll(async () => {
    browser = await chromium.launch(getChromiumLaunchOptions());
    context = await browser.newContext({ baseURL: getOrigin(port) });
    const server = await startStaticServer({ port, directory: webDirectory });
    try {
      const page = await context.newPage();
      await page.goto('/');
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      const session = await context.newCDPSession(page);
      await session.send('Network.clearBrowserCache');
    } finally {
      await server.stop();
    }
  });

  afterAll(() => browser.close());

  test('a deep link opens its screen', async () => {
    const page = await context.newPage();
    const response = await page.goto('/sign-in');
    expect(response.fromServiceWorker()).toBe(true);
    expect(await page.getByRole('textbox', { name: 'Email address' }).isEditable()).toBe(true);
  });

  test.each([
    [CHUNK_DIRECTORY, '.js'],
    ['assets', '.wav'],
  ])('every file in %s that ends in %s loads', async (directory, extension) => {
    const fileNames = readdirSync(path.join(webDirectory, directory), { recursive: true }).filter(
      (name) => name.endsWith(extension),
    );
    expect(fileNames.length).toBeGreaterThan(1);
    const page = await context.newPage();
    await page.goto('/');
    const statuses = await page.evaluate(
      (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).status)),
      fileNames.map((name) => `/${directory}/${name}`),
    );
    expect(statuses).toEqual(fileNames.map(() => 200));
  });

  test("a notification's button reaches a tab", async () => {
    await Promise.all(context.pages().map((page) => page.close()));
    const page = await context.newPage();
    await page.goto('/');
    const request = { id: 'a', link: { toolId: 'alarms' } };
    const message = page.evaluate(
      () =>
        new Promise((resolve) => {
          navigator.serviceWorker.onmessage = ({ data }) => resolve(data);
        }),
    );
    await page.waitForFunction(() => navigator.serviceWorker.onmessage);
    // Playwright cannot click a system notification.
    await context
      .serviceWorkers()
      .at(-1)
      .evaluate((data) => {
        const fields = { action: 'stop', notification: { data, close() {} }, waitUntil() {} };
        globalThis.dispatchEvent(Object.assign(new Event('notificationclick'), fields));
      }, request);
    expect(await message).toEqual({ type: 'notificationResponse', action: 'stop', request });
  });
});
