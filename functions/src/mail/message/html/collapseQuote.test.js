import { parseBody } from '../testSupport/messages.js';
import { extractText } from './extractText.js';

const ATTRIBUTION = 'On 1 Mar 2027, at 08:00, Ana wrote:';
const QUOTE = '<blockquote type="cite">Lunch?</blockquote>';
const GMAIL_QUOTE = '<blockquote class="gmail_quote">Lunch?</blockquote>';
const OUTLOOK_QUOTE = '<hr><div id="divRplyFwdMsg"><b>From:</b> Ana</div><div>Lunch?</div>';
const wrapLikeGmail = (attribution, html) =>
  `<div class="gmail_quote"><div class="gmail_attr">${attribution}<br></div>${html}</div>`;

test.each([
  ['Gmail', 'html', `<div>Yes</div><br>${wrapLikeGmail(ATTRIBUTION, GMAIL_QUOTE)}`],
  [
    'Apple Mail',
    'html',
    `Yes<div><br><blockquote type="cite">${ATTRIBUTION}</blockquote></div>${QUOTE}`,
  ],
  ['Thunderbird', 'html', `<p>Yes</p><div class="moz-cite-prefix">${ATTRIBUTION}</div>${QUOTE}`],
  ['Outlook on the web', 'html', `<div>Yes</div>${OUTLOOK_QUOTE}`],
  [
    'Outlook for Windows',
    'html',
    '<div><p>Yes</p><div><div style="border:none;border-top:solid #E1E1E1 1.0pt">From: Ana</div></div><p>Lunch?</p></div>',
  ],
  ['Yahoo', 'html', `<div>Yes</div><div class="yahoo_quoted">${ATTRIBUTION}<p>Lunch?</p></div>`],
  ['quoted lines', 'plain', `Yes\n\n${ATTRIBUTION}\n\n> Lunch?\n>> Hello\n\n`],
  [
    'a wrapped attribution',
    'plain',
    `Yes\n\n${ATTRIBUTION.replace(' wrote', '\nwrote')}\n> Lunch?`,
  ],
  ['an original message', 'plain', 'Yes\n\n-----Original Message-----\nFrom: Ana\n\nLunch?'],
])('collapses the quote of %s with its attribution', async (_, subtype, source) => {
  const { html } = await parseBody(subtype, source);
  const [details] = /<details.*<\/details>/s.exec(html);
  expect(details).toMatch(/Ana.*Lunch\?/s);
  expect(extractText(html.replace(details, ''))).toBe('Yes');
});

test.each([
  ['a signature', 'plain', `Yes\n\n${ATTRIBUTION}\n> Lunch?\n\n-- \nBen`, /Yes\s+--\s+Ben/],
  ['an answer between quotes', 'plain', '> Lunch?\nYes\n> Bye', /^> Lunch\?\s+Yes$/],
  ['an answer beside the attribution', 'html', `Hi<div>Yes<br>${ATTRIBUTION}</div>${QUOTE}`, /Yes/],
])('leaves %s outside the collapsed quote', async (_, subtype, source, expectedPattern) => {
  const { html } = await parseBody(subtype, source);
  expect(html).toContain('<details');
  expect(extractText(html.replace(/<details.*<\/details>/s, ''))).toMatch(expectedPattern);
});

test.each([
  ['an inline answer', 'html', `Hi${wrapLikeGmail(ATTRIBUTION, `${GMAIL_QUOTE}<div>Yes</div>`)}`],
  ['an answer below the quote', 'plain', `${ATTRIBUTION}\n> Lunch?\n\nYes`],
  ['an image below the quote', 'html', `Hi${QUOTE}<img src="cid:a">`],
  ['answers inside an Outlook quote', 'html', `My answers are in red.${OUTLOOK_QUOTE}`],
  ['nothing but a quote', 'plain', `${ATTRIBUTION}\n> Lunch?`],
  ['a quotation', 'html', '<p>As they say:</p><blockquote>Less is more</blockquote>'],
  ['a Gmail forward', 'html', `See${wrapLikeGmail('---- Forwarded message ----', GMAIL_QUOTE)}`],
  [
    'an Apple forward',
    'html',
    'See<blockquote type="cite">Begin forwarded message: Hi</blockquote>',
  ],
  ['an Outlook forward', 'html', `See${OUTLOOK_QUOTE}`, 'FW: Plan'],
  ['a forward in an unknown language', 'html', `See${OUTLOOK_QUOTE}`, 'ILT: Plan'],
])('hides nothing of %s', async (...[, subtype, source, subject]) => {
  expect((await parseBody(subtype, source, subject)).html).not.toContain('<details');
});
