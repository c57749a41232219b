const WALKS = [
  [
    'hills',
    'The ridge path',
    '11 km, about 3 hours',
    'A steady climb through beech woods, then open views all the way to the tea room at the top.',
  ],
  [
    'coast',
    'Harbour to lighthouse',
    '7 km, about 2 hours',
    'Flat, breezy and good with children. Check the tide before you cross the causeway.',
  ],
  [
    'dusk',
    'An evening on the common',
    '4 km, about 1 hour',
    'Set out an hour before sunset and you may hear the owls. Take a torch.',
  ],
];

const formatWalk = (imageBaseUrl, [image, title, length, description]) => `
  <tr><td><img src="${imageBaseUrl}/${image}.png" width="600" alt="${title}" style="display:block;width:100%"></td></tr>
  <tr><td style="padding:20px 28px 32px">
    <h2 style="margin:0;font:24px Georgia,serif;color:#23402b">${title}</h2>
    <p style="margin:4px 0 12px;color:#6b6253;font-size:14px">${length}</p>
    <p style="margin:0 0 20px">${description}</p>
    <a href="https://outdoors.example.com/walks/${image}" style="padding:10px 18px;border-radius:4px;background:#35603f;color:#ffffff;text-decoration:none">See the route</a>
  </td></tr>`;

/** Returns a newsletter with its own colours and remote images. */
export const createNewsletterHtml = (imageBaseUrl) => `<body style="margin:0;background:#f3efe6">
<table width="100%" cellpadding="0" cellspacing="0" bgcolor="#f3efe6"><tr><td align="center">
<table cellpadding="0" cellspacing="0" style="width:100%;max-width:600px;background:#ffffff;color:#2b2b2b;font:16px/1.5 Helvetica,Arial,sans-serif">
  <tr><td style="padding:28px;background:#23402b;color:#f3efe6">
    <h1 style="margin:0;font:32px Georgia,serif">The Weekend Walker</h1>
    <p style="margin:4px 0 0">Three routes that you can reach by train</p>
  </td></tr>
  ${WALKS.map((walk) => formatWalk(imageBaseUrl, walk)).join('')}
  <tr><td style="padding:20px 28px;background:#e7e1d3;font-size:13px">You signed up at outdoors.example.com.
    <a href="https://outdoors.example.com/unsubscribe" style="color:#23402b">Unsubscribe</a></td></tr>
</table></td></tr></table></body>`;

const RECEIPT_ROWS = [
  ['Item', 'Product code', 'Delivery', 'Quantity', 'Unit price', 'VAT', 'Total'],
  ['Oak shelf, 90 cm', 'SH-0904-OAK', 'Courier, 2 days', '2', '£25.00', '£10.00', '£60.00'],
  ['Steel bracket, black', 'BR-0220-BLK', 'Courier, 2 days', '4', '£3.75', '£3.00', '£18.00'],
  ['Wall plugs and screws', 'FX-0050-MIX', 'Courier, 2 days', '1', '£4.50', '£0.90', '£5.40'],
  ['Paid by card', '', '', '', '', '£13.90', '£83.40'],
];

const formatReceiptRow = (cells, index) =>
  `<tr>${cells.map((cell) => (index === 0 ? `<th align="left">${cell}</th>` : `<td nowrap>${cell}</td>`)).join('')}</tr>`;

/** A receipt whose table is wider than a phone. */
export const RECEIPT_HTML = `<p>Thank you for your order. We will write again when it is on its way.</p>
<table width="860" border="1" cellpadding="8" style="border-collapse:collapse">${RECEIPT_ROWS.map(formatReceiptRow).join('')}</table>`;
