import fc from 'fast-check';
import { decodeSnippet } from './decodeSnippet.js';
import { MESSAGE_LIMITS } from './messageLimits.js';
import { parseHeaderFields } from './parseHeaders.js';
import { readMessageParts } from './parseMessage.js';
import {
  createBinaryPart,
  createMultipart,
  createPart,
  parseBody,
  parseSource,
} from './testSupport/messages.js';

const HEADERS = `From: Ana <ana@example.test>
To: ben@example.test
To: cy@example.test
Reply-To: list@example.test
Subject: Voilà
Message-ID: <3@example.test>
In-Reply-To: <2@example.test> (Ben's message)
References: <1@example.test><2@example.test>
`.replaceAll('\n', '\r\n');
const TEXT_PART = createPart('Content-Type: text/plain; charset=utf-8', 'Grüße');
const createHtmlPart = (html) => createPart('Content-Type: text/html', html);
const createImagePart = (id, content) =>
  createBinaryPart([`Content-Type: image/png; name=${id}.png`, `Content-ID: <${id}@x>`], content);
const MESSAGE =
  HEADERS +
  createMultipart(
    'mixed',
    createMultipart(
      'alternative',
      TEXT_PART,
      createHtmlPart('<img src="cid:logo%40x" onload="a()"><img src="https://example.test/a.png">'),
    ),
    createImagePart('logo', 'PNG'),
    createBinaryPart(["Content-Type: application/pdf; name*=utf-8''%E2%80%AEplan.pdf"], 'PDF'),
  );

test.each([
  ['CRLF', MESSAGE],
  ['LF', MESSAGE.replaceAll('\r\n', '\n')],
  ['an mbox separator', `From ana@example.test Mon Mar  1 08:00:00 2027\n${MESSAGE}`],
  ['a byte order mark', `\ufeff${MESSAGE}`],
  ['leading blank lines', `\r\n\r\n${MESSAGE}`],
  ['upper-case header names', MESSAGE.replace(/^[\w-]+:/gm, (name) => name.toUpperCase())],
  ['an unknown charset', MESSAGE.replace('charset=utf-8', 'charset=x-unknown')],
  ['UTF-8 labelled as ASCII', MESSAGE.replace('charset=utf-8', 'charset=us-ascii')],
  ['no final boundary', MESSAGE.replace('--mixed--\r\n', '')],
])('reads a message with %s', async (_, source) => {
  expect(await parseSource(source)).toMatchObject({
    subject: 'Voilà',
    from: { name: 'Ana', address: 'ana@example.test' },
    to: [{ address: 'ben@example.test' }, { address: 'cy@example.test' }],
    cc: [],
    replyTo: [{ address: 'list@example.test' }],
    messageId: '<3@example.test>',
    inReplyTo: '<2@example.test>',
    references: ['<1@example.test>', '<2@example.test>'],
    text: 'Grüße',
    html: expect.stringContaining(`src="data:image/png;base64,${btoa('PNG')}"`),
    isShortened: false,
    attachments: [
      { index: 0, name: 'logo.png', contentType: 'image/png', byteCount: 3, isInline: true },
      { index: 1, name: 'plan.pdf', contentType: 'application/pdf', byteCount: 3, isInline: false },
    ],
    invitation: null,
  });
});

test('keeps cid: links and remote images, but no handler, for forwarding', async () => {
  const { html, attachments } = await readMessageParts(Buffer.from(MESSAGE));
  expect(html).toContain('<img src="cid:logo@x" /><img src="https://example.test/a.png" />');
  expect(attachments).toMatchObject([
    { index: 0, content: Buffer.from('PNG'), contentId: 'logo@x', isInline: true },
    { index: 1, content: Buffer.from('PDF'), contentId: null, isInline: false },
  ]);
  expect(await readMessageParts(Buffer.from(TEXT_PART))).toMatchObject({
    text: 'Grüße',
    html: null,
  });
});

test('gives the text of an HTML body that a list has added a plain footer to', async () => {
  const html = '<style>p{}</style><h1>Plan</h1><p>Q&amp;A\n at <a href="https://a.test">noon</a>';
  const footer = createPart('Content-Type: text/plain', 'List\n  help');
  const { text } = await parseSource(createMultipart('mixed', createHtmlPart(html), footer));
  expect(text).toBe('Plan\n\nQ&A at noon\nList\n  help');
});

test('lists inline files as attachments, and also shows a photo and a forwarded message', async () => {
  const createFile = (type, name, content) =>
    createPart([`Content-Type: ${type}`, `Content-Disposition: inline; filename=${name}`], content);
  const { text, html, attachments } = await parseSource(
    createMultipart(
      'mixed',
      TEXT_PART,
      createFile('text/plain', 'notes.txt', 'Notes'),
      createFile('image/jpeg', 'photo.jpg', 'JPG'),
      createFile('message/rfc822', 'old.eml', createPart('Subject: Old', 'Earlier <text>')),
    ),
  );
  expect(text).toBe('Grüße');
  expect(html).toContain(`data:image/jpeg;base64,${btoa('JPG')}`);
  expect(html).toMatch(/Subject: Old\s+Earlier &lt;text&gt;/);
  expect(attachments).toMatchObject(
    ['notes.txt', 'photo.jpg', 'old.eml'].map((name) => ({ name, isInline: false })),
  );
});

test('lists the images beyond the size limit as attachments', async () => {
  const content = Buffer.alloc(MESSAGE_LIMITS.inlineImageBytes * 0.4);
  const dataUrl = `data:image/png;base64,${content.toString('base64')}`;
  const { html, attachments, isShortened } = await parseSource(
    createMultipart(
      'related',
      createHtmlPart(`<img src="${dataUrl}">${'<img src="cid:a@x">'.repeat(9)}<img src="cid:b@x">`),
      createImagePart('a', content),
      createImagePart('b', content),
    ),
  );
  expect(html.match(/data:image\/png/g)).toHaveLength(2);
  expect(attachments.map(({ isInline }) => isInline)).toEqual([true, false]);
  expect(isShortened).toBe(false);
});

test('reads an invitation in its charset, and lists a broken one as an attachment', async () => {
  const calendarText =
    'BEGIN:VCALENDAR\nMETHOD:REQUEST\nBEGIN:VEVENT\nUID:1\nSUMMARY:Café\nDTSTART:20270301T090000Z\nEND:VEVENT\nEND:VCALENDAR';
  function parseWithCalendar(text) {
    const headers = ['Content-Type: text/calendar; charset=iso-8859-1'];
    const part = createBinaryPart(headers, Buffer.from(text, 'latin1'));
    return parseSource(createMultipart('alternative', TEXT_PART, part));
  }
  expect(await parseWithCalendar(calendarText)).toMatchObject({
    invitation: { method: 'request', fields: { title: 'Café' } },
    attachments: [],
  });
  expect(await parseWithCalendar(calendarText.slice(0, 60))).toMatchObject({
    text: 'Grüße',
    invitation: null,
    attachments: [{ contentType: 'text/calendar' }],
  });
});

test.each([
  ['deep nesting', `${'<div>'.repeat(20_000)}Hello`],
  ['a frameset', '<frameset><noframes>Hello</noframes></frameset>'],
  ['a tag that exceeds the timeout', `<p ${[...Array(150_000).keys()].join(' ')}>Hello`],
])('shows the text of HTML with %s', async (_, source) => {
  expect((await parseBody('html', source)).html).toMatch(/<pre[^>]*>Hello<\/pre>/);
});

test.each([
  ['text', TEXT_PART + 'x'.repeat(MESSAGE_LIMITS.textLength)],
  ['HTML', createHtmlPart(`Grüße<!--${'x'.repeat(MESSAGE_LIMITS.htmlLength)}`)],
  ['list of parts', createMultipart('mixed', ...Array(2_000).fill(TEXT_PART))],
])('shows the start of an oversized %s and says so', async (_, source) => {
  const { subject, text, isShortened } = await parseSource(HEADERS + source);
  expect([subject, text.slice(0, 5), isShortened]).toEqual(['Voilà', 'Grüße', true]);
  expect(text.length).toBeLessThanOrEqual(MESSAGE_LIMITS.textLength);
});

test('reads any damaged or truncated message without an error', async () => {
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc.constantFrom('\r\n', '\n\n', '\n--mixed\n', '=?utf-8?B?', '"', '<', ';', '\0', MESSAGE),
  );
  const edit = fc.tuple(fc.nat(MESSAGE.length), fc.constantFrom(0, 1, 9, 9_999), insertion);
  const applyEdit = (bytes, [index, length, content]) =>
    Buffer.concat([bytes.subarray(0, index), Buffer.from(content), bytes.subarray(index + length)]);
  const property = fc.asyncProperty(fc.array(edit, { maxLength: 4 }), async (edits) => {
    const raw = edits.reduce(applyEdit, Buffer.from(MESSAGE));
    const [body, parts] = [await parseSource(raw), await readMessageParts(raw)];
    expect(body.html).not.toMatch(/<[^>]* (?:onload="|src="http)/);
    expect(parts.attachments).toHaveLength(body.attachments.length);
    expect(parseHeaderFields({ from: raw, to: raw, subject: raw }).subject).not.toMatch(/[\r\n]/);
    expect(decodeSnippet({ content: raw, encoding: 'quoted-printable', isHtml: true })).not.toMatch(
      /\n/,
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 150, unbiased: true });
});
