import { expect } from '../pages/app.js';
import { closeNote, openNote } from '../pages/noteEditor.js';
import {
  expectOutline,
  PNG_DATA_URL,
  readOutline,
  test,
  transferContent,
} from '../pages/richText.js';
import { createNoteEntry } from '../pages/notes.js';

const WEB_PAGE_HTML = `
  <style>p { color: red }</style><script>window.hasRun = true</script>
  <h2 style="font-family: Papyrus">Soup</h2>
  <p style="color: #fff; background: #fff"><span style="color: #000; font-size: 3px">Plain</span>
    <a href="https://example.test/a" title="A" class="hidden">safe</a>
    <a href="javascript:window.hasRun = true">unsafe</a></p>
  <p><img src="https://example.test/bowl.png" alt="Bowl" onerror="window.hasRun = true"></p>
  <iframe src="https://example.test/frame"></iframe><hr>
  <table><thead><tr><th>Item</th><th>Amount</th></tr></thead>
    <tbody><tr><td><p>Lentils</p></td><td><p>250 g</p></td></tr></tbody></table>
  <pre><code>if (hot) {\n  <span style="color: blue">serve</span>();\n}</code></pre>
  <ul><li><input type="checkbox" checked> Soak</li><li><input type="checkbox"> Boil</li></ul>`;

const createWordItem = (level, marker, text) =>
  `<p class=MsoListParagraph style='text-indent:-.25in;mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>`;
const WORD_HTML = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head>
  <link rel=File-List href="file:///C:/Temp/clip_filelist.xml"><style><!-- p.MsoNormal {margin:0} --></style>
  </head><body><!--StartFragment-->
  <p class=MsoNormal><b>Minutes</b> <span style='background:yellow;mso-highlight:yellow'>due</span><o:p></o:p></p>
  ${createWordItem(1, '·', 'Budget')}${createWordItem(2, 'a.', 'Travel')}${createWordItem(1, '·', 'Staff')}
  <p class=MsoNormal>Next<img src="file:///C:/Temp/clip_image001.png"></p>
  ${createWordItem(1, '1.', 'Vote')}<!--EndFragment--></body></html>`;

const createDocsRun = (text, style = '') =>
  `<span style="font-size:11pt;font-family:Arial;color:#000000;background-color:transparent;font-weight:400;white-space:pre-wrap;${style}">${text}</span>`;
const GOOGLE_DOCS_HTML = `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1">
  <p dir="ltr">${createDocsRun('Plain')}${createDocsRun('heavy', 'font-weight:700')}${createDocsRun('slanted', 'font-style:italic')}${createDocsRun('marked', 'background-color:#ffff00')}<a href="https://example.test/">${createDocsRun('link', 'text-decoration:underline')}</a></p>
  <ul><li><p>${createDocsRun('Outer')}</p></li><ul><li><p>${createDocsRun('Inner')}</p></li></ul></ul>
  <ul><li role="checkbox" aria-checked="true"><img src="${PNG_DATA_URL}" alt="checked"><p>${createDocsRun('Done')}</p></li></ul>
  <p><img src="${PNG_DATA_URL}"></p></b>`;

const readImageSources = (body) =>
  body.evaluate(({ editor }) => editor.$nodes('image').map(({ attributes }) => attributes.src));

test('a web page keeps its text and structure, without styles, scripts or requests', async ({
  page,
  openDraft,
}) => {
  const body = await openDraft();
  await transferContent(body, { html: WEB_PAGE_HTML });
  await expectOutline(body, [
    'heading2(Soup)',
    'paragraph(Plain , <https://example.test/a>:safe,  unsafe)',
    'paragraph(<https://example.test/bowl.png>:Bowl)',
    'paragraph(bold:Item,  | , bold:Amount)',
    'paragraph(Lentils | 250 g)',
    'paragraph(code:if (hot) {, hardBreak, code:\u00a0\u00a0serve();, hardBreak, code:})',
    'taskList(taskItem✓(paragraph(Soak)), taskItem(paragraph(Boil)))',
  ]);
  expect(await body.innerHTML()).not.toMatch(/color|font|hidden"/);
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
});

test('Word’s lists become lists, and its picture of the text is ignored', async ({ openDraft }) => {
  const body = await openDraft();
  await transferContent(body, { html: WORD_HTML, fileUrls: [PNG_DATA_URL] });
  await expectOutline(body, [
    'paragraph(bold:Minutes,  , highlight:due)',
    'bulletList(listItem(paragraph(Budget), orderedList(listItem(paragraph(Travel)))), listItem(paragraph(Staff)))',
    'paragraph(Next)',
    'orderedList(listItem(paragraph(Vote)))',
  ]);
});

test('Google Docs’ styles, lists and images are kept', async ({ openDraft }) => {
  const body = await openDraft();
  await transferContent(body, { html: GOOGLE_DOCS_HTML });
  await expectOutline(body, [
    'paragraph(Plain, bold:heavy, italic:slanted, highlight:marked, <https://example.test/>:link)',
    'bulletList(listItem(paragraph(Outer), bulletList(listItem(paragraph(Inner)))))',
    'taskList(taskItem✓(paragraph(Done)))',
    'image',
  ]);
  await expect(body.getByRole('img')).toBeVisible();
  expect(await readImageSources(body)).toEqual([expect.stringMatching(/^daysheaf-image:/)]);
});

test('pasted and dropped image files are stored, and typing goes on after them', async ({
  page,
  openDraft,
}) => {
  const body = await openDraft({ text: 'ab' });
  await page.keyboard.type('x');
  await transferContent(body, { fileUrls: [PNG_DATA_URL, PNG_DATA_URL] });
  await expect(body.getByRole('img')).toHaveCount(2);
  await page.keyboard.type('y');
  await expectOutline(body, ['paragraph(x)', 'image', 'image', 'paragraph(yab)']);

  await transferContent(body, { fileUrls: [PNG_DATA_URL], isDrop: true });
  await expect(body.getByRole('img')).toHaveCount(3);
  expect((await readOutline(body)).slice(0, 3)).toEqual(['paragraph(x)', 'image', 'paragraph']);
});

test('copied content keeps its styles, and another note gets its own copy of an image', async ({
  page,
  openDraft,
}) => {
  const body = await openDraft({}, [createNoteEntry('other', { title: 'Other' })]);
  await page.keyboard.type('[x] **done**\n\n');
  await transferContent(body, { fileUrls: [PNG_DATA_URL] });
  await expect(body.getByRole('img')).toBeVisible();
  await page.keyboard.type('end');
  const blocks = await readOutline(body);
  const sources = await readImageSources(body);

  for (const key of ['a', 'x', 'v']) await page.keyboard.press(`ControlOrMeta+${key}`);
  await expectOutline(body, blocks);
  expect(await readImageSources(body)).toEqual(sources);

  await closeNote(page);
  await openNote(page, 'Other');
  await body.click();
  await page.keyboard.press('ControlOrMeta+v');
  await expectOutline(body, blocks);
  await expect(body.getByRole('img')).toBeVisible();
  expect(await readImageSources(body)).not.toEqual(sources);
});
