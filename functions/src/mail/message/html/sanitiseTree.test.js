import { parseBody } from '../testSupport/messages.js';

const REMOTE_URL = 'https://example.test/a';
const parseHtmlBody = (html) => parseBody('html', html);

test.each([
  '<script>forbidden()</script>',
  '<p onclick="forbidden()">',
  '<a href=" java\tscript:forbidden()">',
  '<a href="data:text/html,forbidden">',
  '<a href="/forbidden" ping="https://forbidden.test">',
  '<form action="https://forbidden.test"><input value="forbidden"></form>',
  '<iframe src="https://forbidden.test"></iframe><object data="https://forbidden.test"></object>',
  '<video poster="https://forbidden.test"><source srcset="https://forbidden.test"></video>',
  '<svg><script>forbidden()</script><image href="https://forbidden.test"/></svg>',
  '<math><mtext><table><mglyph><style><img src=x onerror=forbidden()></style></table></math>',
  '<noscript><p title="</noscript>"><img src=x onerror=forbidden()></noscript>',
  '<meta http-equiv="refresh" content="0;https://forbidden.test">',
  '<base href="https://forbidden.test"><link rel="stylesheet" href="https://forbidden.test">',
  '<img src="/forbidden"><img src="file:///forbidden"><img src="data:image/svg+xml,forbidden">',
  '<style>@import "https://forbidden.test"; @\\69mport "https://forbidden.test";</style>',
  '<style>@media all{@font-face{font-family:a;src:url(https://forbidden.test)}}</style>',
  '<style>p{p{background:url(https://forbidden.test)}}</style>',
  '<p style="background:u\\72l(https://forbidden.test)">',
  `<p style="background:image-set('https://forbidden.test' 1x)">`,
  '<p style="--a:url(https://forbidden.test);cursor:url(https://forbidden.test),auto">',
  '<p style="width:expression(forbidden)">',
])('removes what is active in %s', async (source) => {
  const { html, hasRemoteContent } = await parseHtmlBody(`${source}Hello`);
  expect(html).toContain('Hello');
  expect(html).not.toContain('forbidden');
  expect(hasRemoteContent).toBe(false);
});

test('keeps an escaped end tag in CSS from ending the style element', async () => {
  const { html } = await parseHtmlBody('<style>p{content:"\\3c/style>\\3cimg src=x>"}</style>');
  expect(html.match(/<\/style/g)).toHaveLength(1);
});

test.each([
  `<img src="${REMOTE_URL}" srcset="${REMOTE_URL}2 2x">`,
  `<img srcset="${REMOTE_URL} 1x">`,
  `<image src="${REMOTE_URL.replace('https:', '')}">`,
  `<body background="${REMOTE_URL}">`,
  `<table><td background="${REMOTE_URL}">`,
  `<p style="background:#eee URL( '${REMOTE_URL}' )">`,
  `<style>li{list-style-image:url(${REMOTE_URL.replace('h', '\\68')})}</style>`,
])('puts the remote image of %s behind a placeholder', async (source) => {
  const { html, hasRemoteContent } = await parseHtmlBody(source);
  expect(hasRemoteContent).toBe(true);
  expect(html.match(/[^"(]*example\.test[^")]*/g)).toEqual([
    expect.stringMatching(`^data:image/svg\\+xml;base64,[\\w+/=]+#${REMOTE_URL}$`),
  ]);
});

test('keeps the layout, and confines style rules to the message', async () => {
  const { html } = await parseHtmlBody(`
    <style><!-- body,.a>p{margin:0} @media (max-width:600px){td{display:block!important}}
      @media (prefers-color-scheme:dark){p{opacity:0}} --></style>
    <body class="wide"><div><table width="600" cellpadding="4"><tr>
      <td align="right" style="padding:8px;;broken;height:100vh;position:fixed;margin:0">A</div><td>B`);
  expect(html).toContain(
    '<style>.mail-root .mail-body,.mail-root .a>p{margin:0;}@media (max-width:600px){.mail-root td{display:block!important;}}</style>',
  );
  expect(html).toContain('<div class="mail-body wide"><div><table width="600" cellpadding="4">');
  expect(html).toContain('<td align="right" style="padding:8px;margin:0;">A</td><td>B</td>');
});

test('links the addresses in plain text, and keeps its markup characters and indentation', async () => {
  const { html } = await parseBody(
    'plain',
    `<b>\n  (${REMOTE_URL}?b=1&c=2), ana@example.com, notes.md`,
  );
  const createLink = (href, text) =>
    `<a href="${href}" target="_blank" rel="noopener noreferrer">${text}</a>`;
  const url = `${REMOTE_URL}?b=1&amp;c=2`;
  expect(html).toContain(
    `&lt;b&gt;\n  (${createLink(url, url)}), ${createLink('mailto:ana@example.com', 'ana@example.com')}, notes.md`,
  );
});

test('keeps the blank line after quoted lines', async () => {
  expect((await parseBody('plain', '> Lunch?\n\nYes')).html).toContain('">\n\nYes</pre>');
});

test.each([
  ['<p style="font-family:Calibri">', 'font-family:Calibri,sans-serif'],
  ['<p style="color:black">', 'color:var(--mail-text,black)'],
  ['<p style="color:windowtext">', 'color:var(--mail-text,windowtext)'],
  ['<font color="1F497D">', 'color:var(--mail-accent,#1F497D)'],
  ['<p style="color:rgb(200, 0, 0)">', 'color:var(--mail-error,rgb(200,0,0))'],
  ['<body bgcolor="#FFFFFF">', 'background-color:var(--mail-transparent,#FFFFFF)'],
  ['<p style="background:none transparent">', 'background:none transparent'],
])('lets %s follow the theme', async (source, expectedCss) => {
  expect(await parseHtmlBody(source)).toMatchObject({
    html: expect.stringContaining(expectedCss),
    hasOwnColours: false,
  });
});

test.each([
  '<table bgcolor="#eeeeee">',
  '<p style="background:navy">',
  '<style>p{background-image:linear-gradient(red,blue)}</style>',
])('reports that %s has its own colours', async (source) => {
  expect((await parseHtmlBody(source)).hasOwnColours).toBe(true);
});
