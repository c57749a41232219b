import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import {
  createOutgoingMessage,
  deriveDraft,
  EMPTY_DRAFT,
  formatRecipient,
  isValidMailAddress,
  outgoingMessageSchema,
  parseMailtoUrl,
  parseRecipients,
  replaceSignature,
  validateDraft,
} from './index.js';

const createRecipient = (address, name = '') => ({ name, address });
const createRecipients = (...addresses) => addresses.map((address) => createRecipient(address));
const createDraft = (fields) => ({ ...EMPTY_DRAFT, to: createRecipients('ann@x.org'), ...fields });

const ACCOUNTS = [
  { id: 'a', address: 'a@example.org' },
  { id: 'b', address: 'b@example.net' },
];

function deriveFromMessage(mode, bodyFields, messageFields) {
  const message = {
    accountId: 'b',
    id: '1',
    reference: 'r',
    folderId: 'inbox',
    threadId: 't',
    ...messageFields,
  };
  const body = {
    subject: 'Plan',
    from: createRecipient('ann@x.org', 'Ann'),
    to: createRecipients('b@example.net'),
    cc: [],
    bcc: [],
    replyTo: [],
    messageId: '<2@x>',
    inReplyTo: null,
    references: [],
    text: 'Hello',
    attachments: [],
    ...bodyFields,
  };
  return {
    ...EMPTY_DRAFT,
    ...deriveDraft(mode, { message, body, accounts: ACCOUNTS, timeText: 'Monday' }),
  };
}

describe('recipients', () => {
  test.each([
    [
      'a@x.org, b@x.org;c@x.org\r\nd@x.org\te@x.org,',
      ['a', 'b', 'c', 'd', 'e'].map((name) => [`${name}@x.org`]),
    ],
    [
      '"Lee, Ann" <a@x.org>; Bo O’Neil <b@x.org>',
      [
        ['a@x.org', 'Lee, Ann'],
        ['b@x.org', 'Bo O’Neil'],
      ],
    ],
    [
      'Ann <a@x.org> Bo (Sales, UK) <b@x.org>',
      [
        ['a@x.org', 'Ann'],
        ['b@x.org', 'Bo (Sales, UK)'],
      ],
    ],
    ['"b@x.org" <a@x.org>', [['a@x.org', 'b@x.org']]],
    ['mailto:a@x.org', [['a@x.org']]],
    ['ann lee, a@x.org', [['ann lee'], ['a@x.org']]],
    ['a@x.org bob.x.org', [['a@x.org'], ['bob.x.org']]],
    [' , ;', []],
  ])('parses %j', (text, entries) => {
    expect(parseRecipients(text)).toEqual(entries.map((entry) => createRecipient(...entry)));
  });

  test.each(['Ann', 'Lee, "Annie"; \\ <a@y>', '', '李 🙂'])(
    'formats the name %j reversibly',
    (name) => {
      const recipient = createRecipient('a@x.org', name);
      expect(parseRecipients(formatRecipient(recipient))).toEqual([recipient]);
    },
  );

  test.each([
    ["O'Neil+tag@Example.co.uk", true],
    ['ann@müller.de', true],
    ['ann@example', false],
    ['änn@example.org', false],
    ['ann@example.org\n', false],
    ['a@x.org,b@x.org', false],
    ['', false],
  ])('%j is valid: %s', (text, isValid) => {
    expect(isValidMailAddress(text)).toBe(isValid);
  });
});

describe('replies', () => {
  test('M2: mail between two own accounts is answered from the one that received it', () => {
    const draft = deriveFromMessage('replyAll', { from: createRecipient('a@example.org') });
    expect(draft).toMatchObject({ accountId: 'b', to: createRecipients('a@example.org'), cc: [] });
  });

  test('reply all goes to Reply-To and copies the others once, without the user', () => {
    const draft = deriveFromMessage('replyAll', {
      replyTo: createRecipients('list@x.org'),
      to: createRecipients('B@Example.net', 'list@x.org', 'cy@x.org', ''),
      cc: createRecipients('CY@x.org', 'a@example.org', 'di@x.org'),
      bcc: createRecipients('hidden@x.org'),
    });
    expect(draft).toMatchObject({
      to: createRecipients('list@x.org'),
      cc: createRecipients('cy@x.org', 'di@x.org'),
      bcc: [],
    });
  });

  test('a reply to the user’s own message goes to its recipients', () => {
    const body = { from: createRecipient('b@example.net'), to: createRecipients('cy@x.org') };
    expect(deriveFromMessage('reply', body).to).toEqual(body.to);
    const aliasBody = { ...body, from: createRecipient('alias@example.net') };
    expect(deriveFromMessage('reply', aliasBody, { folderId: 'sent' }).to).toEqual(body.to);
    const replyTo = createRecipients('visitor@x.org');
    expect(deriveFromMessage('reply', { ...body, replyTo }).to).toEqual(replyTo);
  });

  test.each([
    ['reply', 'RE: AW: re[2]: Plan', 'Re: Plan'],
    ['reply', 'Fwd: Review:\r\nplan', 'Re: Fwd: Review: plan'],
    ['forward', 'FW: Fwd: Re: Plan', 'Fwd: Re: Plan'],
  ])('%s of %j has the subject %j', (mode, subject, expectedSubject) => {
    expect(deriveFromMessage(mode, { subject }).subject).toBe(expectedSubject);
  });

  test('a long chain keeps its root and its end, and loses malformed ids', () => {
    const references = Array.from({ length: 300 }, (_, index) => `<r${index}@x>`).concat('<a b>');
    const draft = deriveFromMessage('reply', { references });
    expect(validateDraft(draft)).toEqual({});
    expect(draft.thread.references[0]).toBe('<r0@x>');
    expect(draft.thread.references.slice(-2)).toEqual(['<r299@x>', '<2@x>']);
  });

  test('another sending account keeps the headers but not the provider’s thread', () => {
    const draft = deriveFromMessage('reply', { inReplyTo: '<1@x>' });
    const headers = { inReplyTo: '<2@x>', references: ['<1@x>', '<2@x>'] };
    expect(createOutgoingMessage(draft, '')).toMatchObject({
      thread: { ...headers, threadId: 't' },
      quote: { attribution: 'On Monday, Ann <ann@x.org> wrote:', text: 'Hello' },
    });
    expect(createOutgoingMessage({ ...draft, accountId: 'a' }, '').thread).toEqual({
      ...headers,
      threadId: null,
    });
  });
});

test('a forward names the original and its attachments, and hides its Bcc', () => {
  const attachments = [0, 1].map((index) => ({ index, byteCount: 1, isInline: index === 0 }));
  const draft = deriveFromMessage('forward', {
    attachments,
    bcc: createRecipients('hidden@x.org'),
  });
  expect(createOutgoingMessage(draft, '').source).toEqual({
    accountId: 'b',
    target: { reference: 'r', folderId: 'inbox', id: '1' },
    attachmentIndexes: [1],
    preamble:
      '---------- Forwarded message ----------\nFrom: Ann <ann@x.org>\nDate: Monday\nSubject: Plan\nTo: b@example.net',
  });
});

test('a mailto URL fills only the recipients, the subject and the text', () => {
  const url =
    'MAILTO:a+1@x.org,b%40x.org?Cc=c@x.org&subject=A%0D%0ABcc:%20d%&body=1%0D%0A2+%C3%BC&attach=/f';
  expect(parseMailtoUrl(url)).toEqual({
    to: createRecipients('a+1@x.org', 'b@x.org'),
    cc: createRecipients('c@x.org'),
    bcc: [],
    subject: 'A Bcc: d%',
    text: '1\n2+ü',
  });
});

test('a signature is replaced unless the user has edited it', () => {
  expect(replaceSignature('Hi', '', 'Ann')).toBe('Hi\n\n-- \nAnn');
  expect(replaceSignature('Hi\n\n-- \nAnn\nPS', 'Ann', '$& Co')).toBe('Hi\n\n-- \n$& Co\nPS');
  expect(replaceSignature('Hi\n\n-- \nAnn', 'Ann', '')).toBe('Hi');
  expect(replaceSignature('Hi\n\n-- \nAnnie', 'Ann', 'Bo')).toBe('Hi\n\n-- \nAnnie');
});

test('validation names each invalid address and each limit', () => {
  expect(validateDraft(EMPTY_DRAFT)).toEqual({ to: 'Add at least one recipient.' });
  const draft = createDraft({
    typedRecipients: { to: '', cc: 'bob@', bcc: '' },
    subject: 'x'.repeat(999),
    attachments: [{ byteCount: LIMITS.mailAttachmentBytes }, { byteCount: 1 }],
  });
  expect(validateDraft(draft)).toEqual({
    cc: '“bob@” isn’t a valid email address.',
    subject: 'Subject can have up to 998 characters.',
    attachments: 'Attachments can total up to 20 MB.',
  });
});

test('the schema puts subjects and names on one line, and takes the largest attachment', () => {
  const text = 'A\r\nBcc: e@x.org';
  const draft = createDraft({ subject: text, to: [createRecipient('a@x.org', text)] });
  const content = Buffer.alloc(LIMITS.mailAttachmentBytes).toString('base64');
  const attachments = [{ name: text, contentType: 'text/plain', content }];
  const message = v.parse(outgoingMessageSchema, {
    ...createOutgoingMessage(draft, text),
    attachments,
  });
  const lines = [
    message.subject,
    message.senderName,
    message.to[0].name,
    message.attachments[0].name,
  ];
  expect(lines).toEqual(Array(4).fill('A Bcc: e@x.org'));
});
