import { EMPTY_DOCUMENT } from '@daysheaf/core/notes';
import { createNode, createText } from '../../dev/sampleData/createSampleNotes.js';
import { getTextbox } from '../pages/app.js';
import { expectOutline, FULL_DOCUMENT, PNG_DATA_URL, transferContent } from '../pages/richText.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { bundleHarness } from './editorHarness/bundleHarness.js';

const PHONES = ['ios', 'android'];

const test = baseTest.extend({
  harnessScript: [async ({}, use) => use(await bundleHarness()), { scope: 'worker' }],

  /** Mounts the editor of `platform` with `document`, and returns its body. */
  async mountEditor({ page, harnessScript }, use) {
    await page.addScriptTag({ content: harnessScript });
    await use(async (platform, document) => {
      await page.evaluate(
        (values) => window.mountEditor(...values),
        [platform, document, PNG_DATA_URL],
      );
      await page.waitForFunction(() => window.calls.format || window.calls.unsupportedCount);
      return getTextbox(platform === 'web' ? page : page.frameLocator('iframe'), 'Note');
    });
  },
});

const createDocument = (...texts) =>
  createNode(
    'doc',
    texts.map((text) => createNode('paragraph', [createText(text)])),
  );

const readCalls = (page) =>
  page.evaluate(async () => {
    await window.session.flush();
    return window.calls;
  });

async function typeText(page, body, text) {
  await page.evaluate(() => window.session.runCommand('focus'));
  await expect(body).toBeFocused();
  await page.keyboard.type(text);
}

const readSchema = (body) =>
  body.evaluate(({ editor: { schema } }) => {
    const describeType = ({ name, spec: { attrs = {}, content, group, marks, excludes } }) => {
      const defaults = Object.entries(attrs).map(([key, value]) => [key, value.default]);
      return [name, { defaults, content, group, marks, excludes }];
    };
    return {
      nodes: Object.fromEntries(Object.values(schema.nodes).map(describeType)),
      // Their order is that of the marks in a document.
      marks: Object.values(schema.marks).map(describeType),
    };
  });

const listTypes = (node) => [
  node.type,
  ...[...(node.marks ?? []), ...(node.content ?? [])].flatMap(listTypes),
];

test('both editors have one schema, all of which the test document uses', async ({
  mountEditor,
}) => {
  const schema = await readSchema(await mountEditor('web', EMPTY_DOCUMENT));
  expect(await readSchema(await mountEditor('ios', EMPTY_DOCUMENT))).toEqual(schema);
  expect(new Set(listTypes(FULL_DOCUMENT))).toEqual(
    new Set([...Object.keys(schema.nodes), ...schema.marks.map(([name]) => name)]),
  );
});

for (const phone of PHONES) {
  test(`every node and mark passes from the web to tentap’s page on ${phone} and back`, async ({
    page,
    mountEditor,
  }) => {
    let document = FULL_DOCUMENT;
    for (const platform of ['web', phone, 'web']) {
      const body = await mountEditor(platform, document);
      await expect(body.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1);
      expect((await readCalls(page)).changes).toEqual([]);

      await typeText(page, body, 'x');
      await page.keyboard.press('Backspace');
      await expect.poll(async () => (await readCalls(page)).changes.length).toBe(2);
      const { changes, loadedIds } = await readCalls(page);
      expect(loadedIds).toEqual(['photo']);
      document = changes.at(-1);
      expect(JSON.stringify(document)).not.toContain('data:');
      expect(document).toEqual(FULL_DOCUMENT);
    }
  });
}

const UNSUPPORTED_BLOCKS = {
  node: createNode('codeBlock', [createText('a')]),
  mark: createNode('paragraph', [createText('a', 'subscript')]),
  attribute: createNode('paragraph', [createText('a')], { textAlign: 'center' }),
  nesting: createNode('bulletList', [createNode('paragraph', [createText('a')])]),
};

for (const platform of ['web', 'ios']) {
  test(`${platform}: a document that the schema cannot hold is reported and never changed`, async ({
    page,
    mountEditor,
  }) => {
    for (const [name, block] of Object.entries(UNSUPPORTED_BLOCKS)) {
      const body = await mountEditor(platform, createNode('doc', [block]));
      await body.pressSequentially('x');
      expect(await readCalls(page), name).toMatchObject({ unsupportedCount: 1, changes: [] });
    }
  });

  test(`${platform}: setDocument keeps the caret, and is neither reported nor undone`, async ({
    page,
    mountEditor,
  }) => {
    const body = await mountEditor(platform, createDocument('one', 'two'));
    await typeText(page, body, 'a');
    await expect.poll(async () => (await readCalls(page)).changes.length).toBe(1);
    const isApplied = await page.evaluate(
      (document) => window.session.setDocument(document),
      createDocument('remote', 'aone', 'two'),
    );
    expect([isApplied, (await readCalls(page)).changes.length]).toEqual([true, 1]);

    await page.keyboard.type('b');
    await expectOutline(body, ['paragraph(remote)', 'paragraph(abone)', 'paragraph(two)']);
    await page.keyboard.press('ControlOrMeta+z');
    await page.keyboard.press('ControlOrMeta+z');
    await expectOutline(body, ['paragraph(remote)', 'paragraph(one)', 'paragraph(two)']);

    await page.evaluate(
      (document) => window.session.setDocument(document),
      createDocument('REMOTE', 'one', 'TWO'),
    );
    await page.keyboard.type('c');
    await expectOutline(body, ['paragraph(REMOTE)', 'paragraph(cone)', 'paragraph(TWO)']);
  });

  test(`${platform}: an image that fails to load shows after a reconnection`, async ({
    context,
    mountEditor,
  }) => {
    await context.setOffline(true);
    const body = await mountEditor(platform, FULL_DOCUMENT);
    await expect(body).toContainText('This image isn’t on this device yet');
    await context.setOffline(false);
    await expect(body.getByRole('img', { name: 'Photo' })).toBeVisible();
  });
}

test('a keystroke that is crossing the bridge wins over setDocument', async ({
  page,
  mountEditor,
}) => {
  const body = await mountEditor('android', createDocument('one'));
  const isApplied = await body.evaluate(({ editor }, document) => {
    editor.commands.insertContent('a');
    return window.parent.session.setDocument(document);
  }, createDocument('remote'));
  expect(isApplied).toBe(false);
  expect((await readCalls(page)).changes).toEqual([createDocument('aone')]);
  await expectOutline(body, ['paragraph(aone)']);
});

test('the page that replaces a terminated one has the latest text', async ({
  page,
  mountEditor,
}) => {
  const body = await mountEditor('ios', createDocument('one'));
  await typeText(page, body, 'a');
  await expect.poll(async () => (await readCalls(page)).changes.length).toBe(1);
  const frame = await page.locator('iframe').elementHandle();
  await frame.evaluate(({ webViewProps }) => webViewProps.onContentProcessDidTerminate());
  await frame.waitForElementState('hidden');

  await expect(body).toHaveText('aone');
  await typeText(page, body, 'b');
  await expect
    .poll(async () => (await readCalls(page)).changes)
    .toEqual([createDocument('aone'), createDocument('baone')]);
});

test('tentap’s page runs commands, shortcuts and pastes as the web does', async ({
  page,
  mountEditor,
}) => {
  const body = await mountEditor('android', EMPTY_DOCUMENT);
  await typeText(page, body, '![a](a.png) ==b==');
  await page.evaluate(() => window.session.runCommand('heading2'));
  await expect.poll(async () => (await readCalls(page)).format.active).toContain('heading2');
  await page.keyboard.press('Enter');
  await transferContent(body, { fileUrls: [PNG_DATA_URL] });
  await expect(body.getByRole('img')).toBeVisible();
  await transferContent(body, {
    html: '<table><tr><td>c</td><td><img src="https://example.test/d.png" alt="d"></td></table>',
  });

  await expectOutline(body, [
    'heading2(![a](a.png) , highlight:b)',
    'image',
    'paragraph(c | , <https://example.test/d.png>:d)',
  ]);
  expect((await readCalls(page)).storedSources).toEqual([PNG_DATA_URL]);
});
