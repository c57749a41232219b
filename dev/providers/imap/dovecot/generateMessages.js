import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const WORDS = `agenda booking budget contract delivery dinner draft estimate garden holiday invoice
  kitchen lesson meeting notes order payment photos project quarter receipt renewal report review
  schedule school statement summary ticket training update weekend`.split(/\s+/);
const NAMES = ['Amara Okafor', 'Ben Carter', 'Chloé Martin', 'Dev Patel', 'Jörg Weiß', '田中 花子'];
const MAX_INTERVAL_SECONDS = 9_000;
const NEWSLETTER_STYLES = '.column td { padding: 0 12px; font-family: Arial }\r\n'.repeat(80);

const encodeBase64 = (text) => Buffer.from(text).toString('base64');
const encodeWord = (text) => (/^[ -~]*$/.test(text) ? text : `=?UTF-8?B?${encodeBase64(text)}?=`);
const formatText = (subtype, text) => `Content-Type: text/${subtype}; charset=utf-8\r\n\r\n${text}`;
const formatEncoded = (type, text) =>
  `Content-Type: ${type}\r\nContent-Transfer-Encoding: base64\r\n\r\n` +
  encodeBase64(text).replace(/.{76}/g, '$&\r\n');
const formatMultipart = (subtype, parts) =>
  `Content-Type: multipart/${subtype}; boundary=${subtype}\r\n\r\n` +
  `${parts.map((part) => `--${subtype}\r\n${part}\r\n`).join('')}--${subtype}--`;

function formatBody(text, percentile) {
  const plainPart = formatText('plain', text);
  if (percentile < 35) return plainPart;
  if (percentile < 45) return formatEncoded('text/plain; charset=utf-8', `Grüße! ${text}`);
  if (percentile < 60) {
    const rows = `<tr><td class="column">${text}</td></tr>\r\n`.repeat(15);
    return formatText('html', `<style>${NEWSLETTER_STYLES}</style><table>${rows}</table>`);
  }
  const bothParts = formatMultipart('alternative', [
    plainPart,
    formatText('html', `<p>${text}</p>`),
  ]);
  if (percentile < 92) return bothParts;
  const filePart = formatEncoded('application/pdf; name="report.pdf"', text.repeat(30));
  return formatMultipart('mixed', [bothParts, filePart]);
}

/**
 * Generates a large inbox as seed messages, oldest first: plain text, Base64, newsletters,
 * alternatives, attachments and replies. The same arguments give the same messages.
 * @param {{email: string, count: number, nowMs: number, seed?: number}} options
 * @returns {import('../../mail/buildSeedMessage.js').SeedMessage[]} With `raw` and its `subject`,
 *   `senderAddress` and `lines`. The last line is a code that no other message contains.
 */
export function generateMessages({ email, count, nowMs, seed = count }) {
  const generator = mersenne(seed);
  const getRandomIndex = (length) => uniformInt(generator, 0, length - 1);
  const generateWords = (length) =>
    Array.from({ length }, () => WORDS[getRandomIndex(WORDS.length)]).join(' ');
  let seconds = Math.floor(nowMs / 1_000);
  const times = Array.from(
    { length: count },
    () => (seconds -= 1 + getRandomIndex(MAX_INTERVAL_SECONDS)) * 1_000,
  );
  let root;
  return times.reverse().map((receivedAt, index) => {
    const messageId = `<${index}@generated.test>`;
    const isReply = index > 0 && getRandomIndex(4) === 0;
    if (!isReply) root = { messageId, subject: `${generateWords(3)} ${index}` };
    const subject = `${isReply ? 'Re: ' : ''}${root.subject}`;
    const senderIndex = getRandomIndex(300);
    const lines = Array.from({ length: 2 + getRandomIndex(30) }, () => generateWords(9));
    lines.push(`R${index}X`);
    const senderAddress = `sender${senderIndex}@example.org`;
    const raw = [
      `From: ${encodeWord(NAMES[senderIndex % NAMES.length])} <${senderAddress}>`,
      `To: ${email}`,
      `Subject: ${subject}`,
      `Date: ${new Date(receivedAt).toUTCString()}`,
      `Message-ID: ${messageId}`,
      ...(isReply ? [`In-Reply-To: ${root.messageId}`, `References: ${root.messageId}`] : []),
      'MIME-Version: 1.0',
      `${formatBody(lines.join('\r\n'), getRandomIndex(100))}\r\n`,
    ].join('\r\n');
    const [unread, flagged] = [getRandomIndex(10) === 0, getRandomIndex(50) === 0];
    return { raw: encodeBase64(raw), subject, senderAddress, lines, receivedAt, unread, flagged };
  });
}
