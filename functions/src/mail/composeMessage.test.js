import { randomBytes } from 'node:crypto';
import { LIMITS } from '@daysheaf/config';
import fc from 'fast-check';
import { simpleParser } from 'mailparser';
import { buildSeedMessage } from '../../../dev/providers/mail/buildSeedMessage.js';
import { composeMessage } from './composeMessage.js';
import { MESSAGE_LIMITS } from './message/messageLimits.js';
import { findRecipientIndexes } from './recipients.js';
import {
  createFile,
  createOutgoingMessage,
  createRecipients,
} from './testSupport/createOutgoingMessage.js';

const OPTIONS = {
  address: 'sam@example.net',
  commandId: '6f1c0a52-3b7e-4d19-9c55-0e8a2b7d4f10',
  nowMs: Date.parse('2027-01-08T09:00:00Z'),
};

const compose = (fields, sourceRaw) =>
  composeMessage({ ...OPTIONS, message: createOutgoingMessage(fields), sourceRaw });
const parseMime = async (composed, options) =>
  simpleParser(await (await composed).buildMime(options), { skipImageLinks: true });
const listFiles = ({ attachments }) =>
  attachments.map((part) =>
    createFile(part.filename, part.content, part.headers.get('content-type').value),
  );

test('derives the Message-ID from the command, and the date from the clock', async () => {
  const composed = await compose({ senderName: 'Reed, "Sam"', subject: 'Grüße' });
  expect(composed.messageId).toBe(`<${OPTIONS.commandId}@example.net>`);
  expect(await parseMime(composed)).toMatchObject({
    messageId: composed.messageId,
    date: new Date(OPTIONS.nowMs),
    subject: 'Grüße',
    from: { value: [{ name: 'Reed, "Sam"', address: OPTIONS.address }] },
  });
});

test('names each recipient once in the envelope, and Bcc in the MIME only on request', async () => {
  const composed = await compose({
    bcc: createRecipients('hidden@example.org', 'ANA@example.org'),
  });
  expect(composed.envelope).toEqual({
    from: OPTIONS.address,
    to: ['ana@example.org', 'hidden@example.org'],
  });
  expect((await parseMime(composed, { keepBcc: true })).bcc.text).toContain('hidden@example.org');
  expect(String(await composed.buildMime())).not.toContain('hidden');
});

test('finds a recipient that a server names in another case or in Punycode', () => {
  const message = createOutgoingMessage({
    cc: createRecipients('jo@müller.test', 'ben@example.org'),
    bcc: createRecipients('Ana@Example.org'),
  });
  const addresses = ['jo@xn--mller-kva.test', 'ana@example.org'];
  expect(findRecipientIndexes(message, addresses)).toEqual([0, 1, 3]);
});

test('keeps typed and quoted markup as text, and cites the quote', async () => {
  const quote = { attribution: 'Ana <ana@example.org> wrote:', text: '<img src=x>\r\n\r\n> Old' };
  const { text, html } = await parseMime(compose({ text: '<b>1 & 2</b>\n  Sam', quote }));
  expect(text.trimEnd()).toBe(
    '<b>1 & 2</b>\n  Sam\n\nAna <ana@example.org> wrote:\n> <img src=x>\n>\n>> Old',
  );
  expect(html).toContain('&lt;b&gt;1 &amp; 2&lt;/b&gt;<br>&nbsp; Sam');
  expect(html).toMatch(/&lt;ana@example.org&gt;.*<blockquote type="cite".*&lt;img src=x&gt;/);
});

describe('threading', () => {
  const ids = Array.from({ length: 60 }, (_, index) => `<${index}@example.org>`);
  test.each([
    ['appends the parent', ids[2], ids.slice(0, 2), ids.slice(0, 3)],
    ['names the parent once', ids[2], ids.slice(0, 3), ids.slice(0, 3)],
    ['needs no parent', null, ids.slice(0, 2), ids.slice(0, 2)],
    ['drops malformed ids', ids[1], [ids[0], '<a b>', `<${'x'.repeat(990)}>`], ids.slice(0, 2)],
    ['keeps the first and the newest ids', ids[59], ids.slice(0, 59), [ids[0], ...ids.slice(41)]],
  ])('References %s', async (description, inReplyTo, references, expectedIds) => {
    const parsed = await parseMime(compose({ thread: { inReplyTo, references, threadId: null } }));
    expect([parsed.inReplyTo ?? null, parsed.references]).toEqual([inReplyTo, expectedIds]);
  });
});

describe('a source', () => {
  const logo = createFile('logo.png', randomBytes(300), 'image/png');
  const table = createFile('Größen.csv', Buffer.from('a;\xe4\nb\r\n', 'latin1'), 'text/csv');
  const seed = {
    text: 'Our offer',
    html: '<p>Our <b>offer</b> <img src="cid:logo@shop"></p><script>run()</script>',
    attachments: [{ ...logo, contentId: 'logo@shop' }, createFile('private.pdf', '%PDF'), table],
  };
  const composeFrom = async (source, fields) =>
    compose(
      { ...fields, source: { preamble: 'From: <Shop>', attachmentIndexes: [2], ...source } },
      await buildSeedMessage(seed, { email: OPTIONS.address }),
    );

  test('gives a forward its body, its inline images and the chosen attachments', async () => {
    const composed = await composeFrom();
    const parsed = await parseMime(composed);
    expect(parsed.text.trimEnd()).toBe('See you at 9\n\nFrom: <Shop>\n\nOur offer');
    expect(parsed.html).toMatch(
      /at 9.*From: &lt;Shop&gt;.*<b>offer<\/b> <img src="cid:logo@shop"/s,
    );
    expect(parsed.html).not.toContain('run()');
    expect(listFiles(parsed)).toEqual([logo, table]);
    expect(parsed.attachments[0]).toMatchObject({ cid: 'logo@shop', related: true });
    expect(composed.attachments).toMatchObject([{ contentId: 'logo@shop' }, { name: table.name }]);
    expect(await parseMime(composed, { omitsAttachments: true })).toMatchObject({
      html: parsed.html,
      attachments: [],
    });
  });

  test('gives only the chosen attachments without a preamble', async () => {
    const parsed = await parseMime(composeFrom({ preamble: null }));
    expect(parsed.text + parsed.html).not.toContain('offer');
    expect(listFiles(parsed)).toEqual([table]);
  });

  test('must have every chosen attachment', async () => {
    await expect(composeFrom({ attachmentIndexes: [2, 3] })).rejects.toMatchObject({
      reason: 'sourceNotFound',
    });
  });

  test('is forwarded whole or refused, and has no length limit without a preamble', async () => {
    const composeWithLength = (length, preamble) =>
      compose(
        { source: { preamble, attachmentIndexes: [] } },
        Buffer.from(`Subject: Log\r\n\r\n${'end'.padStart(length, 'line\n')}`),
      );
    const { textLength } = MESSAGE_LIMITS;
    expect((await parseMime(composeWithLength(textLength, ''))).text).toMatch(/end\s*$/);
    await expect(composeWithLength(textLength + 1, '')).rejects.toMatchObject({
      reason: 'sourceTooLong',
    });
    expect((await composeWithLength(textLength + 1, null)).attachments).toEqual([]);
  });

  test('counts towards the size limit', async () => {
    const attachments = [createFile('video.mp4', Buffer.alloc(LIMITS.mailAttachmentBytes))];
    expect((await compose({ attachments })).attachments).toHaveLength(1);
    await expect(composeFrom({ attachmentIndexes: [] }, { attachments })).rejects.toMatchObject({
      reason: 'messageTooLarge',
    });
  });
});

test.each([
  ['message/rfc822', 'Subject: A\r\n\r\nText\r\n', 'message/rfc822'],
  ['message/rfc822', 'Subject: A\n\nText\n', 'application/octet-stream'],
  ['message/rfc822', `Subject: A\r\n\r\n${'x'.repeat(999)}`, 'application/octet-stream'],
  ['multipart/mixed', 'Text', 'application/octet-stream'],
  ['', '', 'application/octet-stream'],
])('keeps the bytes of a file of type %j (%#)', async (contentType, content, expectedType) => {
  const parsed = await parseMime(
    compose({ attachments: [createFile('a.eml', content, contentType)] }),
  );
  expect(listFiles(parsed)).toEqual([createFile('a.eml', content, expectedType)]);
});

test('reads no file that a field names', async () => {
  const file = createFile(__filename, 'Text');
  const parsed = await parseMime(
    compose({ attachments: [{ ...file, path: __filename }], html: { path: __filename } }),
  );
  expect(listFiles(parsed)).toEqual([file]);
  expect(parsed.html).toBe('<div dir="auto">See you at 9</div>');
});

test('answers an invitation with an iTIP REPLY alternative', async () => {
  const calendarText = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'METHOD:REQUEST',
    'BEGIN:VEVENT',
    'UID:lunch-1',
    'DTSTART:20270201T120000Z',
    'ORGANIZER:mailto:ana@example.org',
    `ATTENDEE:mailto:${OPTIONS.address}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
  const composeReply = (text) =>
    compose({ invitationReply: { calendarText: text, response: 'tentative' } });
  const [part] = (await parseMime(composeReply(calendarText))).attachments;
  expect(part.headers.get('content-type')).toMatchObject({
    value: 'text/calendar',
    params: { method: 'REPLY' },
  });
  const replyText = String(part.content).replace(/\r?\n /g, '');
  expect(replyText).toContain('UID:lunch-1');
  expect(replyText).toMatch(/ATTENDEE.*PARTSTAT=TENTATIVE.*mailto:sam@example.net/);
  await expect(composeReply('Text')).rejects.toMatchObject({ reason: 'invalidArgument' });
});

test('never turns a line break in a field into a header or a part', async () => {
  const pieces = [
    '\r',
    '\n',
    '\r\n',
    '\r\n\r\n',
    '\0',
    '\u0085',
    '\u2028',
    ' ',
    '"',
    '\\',
    '<',
    '>',
    ';',
    ',',
    'é',
    'a'.repeat(90),
    '=?UTF-8?Q?=0D=0A?=',
    'Bcc: spy@example.com',
    'X-Injected: 1',
  ];
  const anyText = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 8 });
  const property = fc.asyncProperty(fc.infiniteStream(anyText), async (texts) => {
    const takeText = () => texts.next().value;
    const composed = await compose({
      senderName: takeText(),
      to: [{ name: takeText(), address: 'ana@example.org' }],
      bcc: [{ name: takeText(), address: 'ben@example.org' }],
      subject: takeText(),
      thread: { inReplyTo: `<a${takeText()}>`, references: [`<b@c>${takeText()}`], threadId: null },
      attachments: [createFile(takeText(), 'Text', `text/plain${takeText()}`)],
    });
    const raw = await composed.buildMime({ keepBcc: true });
    expect(String(raw)).not.toMatch(/^(X-Injected|Bcc: spy)|\r(?!\n)|(?<!\r)\n|[^\t\r\n -~]/m);
    const parsed = await simpleParser(raw);
    expect(parsed).toMatchObject({
      from: { value: [{ address: OPTIONS.address }] },
      to: { value: [{ address: 'ana@example.org' }] },
      bcc: { value: [{ address: 'ben@example.org' }] },
      text: 'See you at 9',
      attachments: [{ content: Buffer.from('Text') }],
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
