import { decodeSnippet } from './decodeSnippet.js';
import { createSnippet, parseHeaderFields } from './parseHeaders.js';

test.each([
  ['a character split across encoded words', '=?UTF-8?Q?Gr=C3?= =?UTF-8?Q?=BC=C3=9Fe?='],
  ['the same in folded Base64', '=?UTF-8?B?R3LD?=\r\n =?UTF-8?B?vMOfZQ==?='],
  ['raw UTF-8', Buffer.from('Grüße')],
  ['raw bytes in an encoded word', Buffer.from('=?iso-8859-1?Q?Grüße?=', 'latin1')],
  ['an unknown charset', '=?x-unknown?Q?Gr=C3=BC=C3=9Fe?='],
  ['decoded text', 'Grüße'],
])('decodes a subject with %s', (_, subject) => {
  expect(parseHeaderFields({ subject }).subject).toBe('Grüße');
});

test('lists the members of groups, then Cc, and keeps each field on one line', () => {
  expect(
    parseHeaderFields({
      from: '=?utf-8?Q?Ruiz=2C=0D=0AAna?= <Ana@Example.test>',
      to: 'Team: ben@example.test;, undisclosed-recipients:;',
      cc: '"Cy, Jr" <cy@example.test>',
      subject: '=?utf-8?Q?One=0D=0ABcc:_two?=',
    }),
  ).toEqual({
    from: { name: 'Ruiz, Ana', address: 'Ana@Example.test' },
    to: [
      { name: '', address: 'ben@example.test' },
      { name: 'Cy, Jr', address: 'cy@example.test' },
    ],
    subject: 'One Bcc: two',
  });
});

test('gives empty fields for absent headers and bounded ones for huge headers', () => {
  expect(parseHeaderFields({})).toEqual({ from: { name: '', address: '' }, to: [], subject: '' });
  const to = 'a@example.test, '.repeat(50_000);
  expect(parseHeaderFields({ to, cc: to }).to).toHaveLength(20);
  expect(parseHeaderFields({ subject: 'x'.repeat(1_000_000) }).subject).toHaveLength(998);
});

test.each([
  ['> Lunch?\r\n\r\nYes,\r\nat noon', 'Yes, at noon'],
  [`Sale${'\u00a0\u200c\u034f'.repeat(200)} today 👩‍💻`, 'Sale today 👩‍💻'],
  ['😀'.repeat(200), '😀'.repeat(160)],
  [undefined, ''],
])('creates snippet %#', (text, expectedSnippet) => {
  expect(createSnippet(text)).toBe(expectedSnippet);
});

test.each([
  ['BASE64', 'utf-8', false, Buffer.from('Grüße & €').toString('base64')],
  ['quoted-printable', 'windows-1252', false, 'Gr=FC=\r\n=DFe & =80'],
  [undefined, undefined, true, '<p class="a">Gr&uuml;ße &amp; €</p><!-- note -->'],
])('decodes a part in %s and %s that is cut at any byte', (encoding, charset, isHtml, source) => {
  const bytes = Buffer.from(source);
  const snippets = Array.from(bytes, (_, index) =>
    decodeSnippet({ content: bytes.subarray(0, index + 1), encoding, charset, isHtml }),
  );
  expect(snippets.filter((snippet) => !'Grüße & €'.startsWith(snippet))).toEqual([]);
  expect(snippets.at(-1)).toBe('Grüße & €');
});
