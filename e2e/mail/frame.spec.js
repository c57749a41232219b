import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST } from '../../dev/ports.js';
import { INITIAL_HEIGHT, SIZING_CSS } from '../../packages/ui/src/mail/frame/webViewSizing.js';
import { expect, getButton } from '../pages/app.js';
import {
  createSeedMessage,
  getMessageFrame,
  getMessagePane,
  openMessage,
  test as mailTest,
} from '../pages/mail.js';

const PIXEL_GIF = 'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

const test = mailTest.extend({
  /** The sender's server, which answers every request with an image. */
  async senderServer({}, use) {
    const requests = [];
    const server = createServer(({ url, headers }, response) => {
      if (url !== '/favicon.ico') requests.push({ url, referrer: headers.referer });
      response.setHeader('Content-Type', 'image/gif').end(Buffer.from(PIXEL_GIF, 'base64'));
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    await use({ origin: `http://${LOOPBACK_HOST}:${server.address().port}`, requests });
    server.close().closeAllConnections();
  },

  showMessage: ({ page, openInbox, connectMailbox }, use) =>
    use(async (fields) => {
      await connectMailbox('imap', { messages: [createSeedMessage('News', 1, fields)] });
      await openMessage(await openInbox(page), 'News');
      return getMessageFrame(page);
    }),
});

const createHostileHtml = (origin) => `
  <base href="${origin}/base/"><meta http-equiv="refresh" content="0;${origin}/refresh">
  <link rel="stylesheet" href="${origin}/link"><link rel="prefetch" href="${origin}/prefetch">
  <style>
    @import url(${origin}/import);
    @font-face { font-family: Remote; src: url(${origin}/font) }
    h1 { font-family: Remote; background: url(${origin}/sheet); cursor: url(${origin}/cursor), auto }
    h2 { background: image-set("${origin}/set" 1x); border-image: u\\72l(${origin}/escape) }
  </style>
  <script src="${origin}/script"></script><script>top.hasRunScript = true</script>
  <h1 onclick="top.hasRunScript = true">Offer</h1><h2>Today</h2>
  <img src="${origin}/pixel" srcset="${origin}/srcset 1x" width="1" height="1" onload="top.hasRunScript = true">
  <img src="relative" onerror="top.hasRunScript = true"><img src="cid:logo" alt="Logo">
  <p style="background-image: url(${origin}/attribute)">Half price</p>
  <table><td background="${origin}/cell">Shoes</td></table>
  <form action="${origin}/form"><input type="image" src="${origin}/input"><button>Submit</button></form>
  <iframe src="${origin}/frame"></iframe><object data="${origin}/object"></object>
  <video poster="${origin}/poster" src="${origin}/video"></video>
  <svg onload="top.hasRunScript = true"><image href="${origin}/svg" /></svg>
  <a href="javascript:top.hasRunScript = true">Run</a>
  <a href="${origin}/shop" ping="${origin}/ping" target="_top">Shop</a>`;

async function expectContentToFit(frame) {
  const measureOverflow = (element) => [
    element.scrollWidth - element.clientWidth,
    Math.abs(element.clientHeight - document.body.offsetHeight),
  ];
  await expect
    .poll(async () => Math.max(...(await frame.locator('html').evaluate(measureOverflow))))
    .toBeLessThanOrEqual(1);
}

test('a message requests nothing until its images are allowed, and never acts', async ({
  page,
  context,
  senderServer: { origin, requests },
  showMessage,
}) => {
  const frame = await showMessage({
    html: createHostileHtml(origin),
    attachments: [
      { name: 'a.gif', contentType: 'image/gif', content: PIXEL_GIF, contentId: 'logo' },
    ],
  });
  async function expectInertContent() {
    for (const text of ['Offer', 'Submit', 'Run'])
      await frame.getByText(text).click({ position: { x: 5, y: 5 } });
    await expect(frame.getByAltText('Logo')).toHaveJSProperty('naturalHeight', 1);
    expect(await page.evaluate(() => window.hasRunScript)).toBeUndefined();
  }
  await expectInertContent();
  expect(requests).toEqual([]);

  await getButton(page, 'Show images').click();
  const listUrls = () => requests.map(({ url }) => url).sort();
  const imageUrls = ['/attribute', '/cell', '/pixel', '/sheet'];
  await expect.poll(listUrls).toEqual(imageUrls);
  await expectInertContent();
  await expectContentToFit(frame);

  await frame.getByRole('link', { name: 'Shop' }).click();
  await expect.poll(listUrls).toEqual([...imageUrls, '/shop']);
  await expect.poll(() => context.pages().length).toBe(2);
  for (const url of ['/pixel', '/shop'])
    expect(requests).toContainEqual({ url, referrer: undefined });

  await page.goBack();
  await expect(getMessagePane(page)).toBeHidden();
});

test('the frame also stops markup that was not sanitised', async ({
  page,
  pageProblems,
  senderServer: { origin, requests },
  showMessage,
}) => {
  pageProblems.allow(/Content Security Policy|sandbox/);
  const frame = await showMessage({ text: 'Hello' });
  await frame.getByText('Hello').evaluate((element, html) => {
    element.replaceWith(document.createRange().createContextualFragment(html));
  }, createHostileHtml(origin));
  for (const text of ['Offer', 'Submit']) await frame.getByText(text).click();
  expect(await page.evaluate(() => window.hasRunScript)).toBeUndefined();
  expect(requests).toEqual([]);
});

test('the frame fits its content, follows the theme and passes Escape on', async ({
  page,
  showMessage,
}) => {
  const frame = await showMessage({
    html: `<table width="600"><td style="color:#000">Total</td><td>${'w'.repeat(300)}</td></table>
      <blockquote type="cite">${'<p>Earlier</p>'.repeat(30)}</blockquote>`,
  });
  await expect(frame.getByText('Total')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expectContentToFit(frame);
  for (const visible of [true, false]) {
    await frame.getByText('Quoted text').click();
    await expect(frame.getByText('Earlier').last()).toBeVisible({ visible });
    await expectContentToFit(frame);
  }

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(frame.getByText('Total')).toHaveCSS('color', 'rgb(224, 224, 224)');
  await frame.getByText('Quoted text').press('Escape');
  await expect(getMessagePane(page)).toBeHidden();
});

test('the page of the phones’ web view scrolls whenever it outgrows the view', async ({ page }) => {
  const pollScrollOffset = () => expect.poll(() => page.evaluate(() => window.scrollY));
  await page.setViewportSize({ width: 360, height: INITIAL_HEIGHT });
  await page.setContent(`<!doctype html><meta name="viewport" content="width=device-width">
    <style>body { margin: 0 } ${SIZING_CSS}</style>
    <details><summary>Quoted text</summary>${'<p>Earlier</p>'.repeat(30)}</details>`);
  await pollScrollOffset().toBeGreaterThan(0);

  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ width: 360, height });
  await pollScrollOffset().toBe(0);
  await page.getByText('Quoted text').click();
  await pollScrollOffset().toBeGreaterThan(0);
});
