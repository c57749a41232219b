const createImapPreset = (name, imapHost, smtpHost, domains) => ({
  provider: 'imap',
  name,
  servers: { imapHost, imapPort: 993, smtpHost, smtpPort: 465 },
  domains,
});

// Domains are listed in full: under another suffix, the same name can have another owner.
const PRESETS = [
  { provider: 'google', name: 'Gmail', domains: 'gmail.com googlemail.com' },
  {
    provider: 'microsoft',
    name: 'Outlook',
    domains: `outlook.com outlook.de outlook.es outlook.fr outlook.ie outlook.it outlook.jp msn.com
      hotmail.com hotmail.ca hotmail.co.uk hotmail.de hotmail.es hotmail.fr hotmail.it hotmail.nl
      live.com live.ca live.co.uk live.com.au live.de live.fr live.it live.nl`,
  },
  { provider: 'icloud', name: 'iCloud', domains: 'icloud.com me.com mac.com' },
  createImapPreset(
    'Yahoo',
    'imap.mail.yahoo.com',
    'smtp.mail.yahoo.com',
    `yahoo.com yahoo.ca yahoo.co.in yahoo.co.uk yahoo.com.au yahoo.com.br yahoo.de yahoo.es yahoo.fr
      yahoo.it ymail.com myyahoo.com rocketmail.com`,
  ),
  createImapPreset('AOL', 'imap.aol.com', 'smtp.aol.com', 'aol.com aol.co.uk aol.de aim.com'),
  createImapPreset(
    'Fastmail',
    'imap.fastmail.com',
    'smtp.fastmail.com',
    'fastmail.com fastmail.fm',
  ),
  createImapPreset('Zoho', 'imap.zoho.com', 'smtp.zoho.com', 'zoho.com zohomail.com'),
  createImapPreset('Zoho', 'imap.zoho.eu', 'smtp.zoho.eu', 'zoho.eu zohomail.eu'),
  createImapPreset('Zoho', 'imap.zoho.in', 'smtp.zoho.in', 'zoho.in zohomail.in'),
  createImapPreset('GMX', 'imap.gmx.com', 'mail.gmx.com', 'gmx.com gmx.co.uk gmx.fr gmx.us'),
  createImapPreset('GMX', 'imap.gmx.net', 'mail.gmx.net', 'gmx.net gmx.at gmx.ch gmx.de'),
  createImapPreset('mail.com', 'imap.mail.com', 'smtp.mail.com', 'mail.com email.com'),
  createImapPreset('Posteo', 'posteo.de', 'posteo.de', 'posteo.de posteo.eu posteo.net'),
  createImapPreset('Xfinity', 'imap.comcast.net', 'smtp.comcast.net', 'comcast.net'),
  createImapPreset('Yandex', 'imap.yandex.com', 'smtp.yandex.com', 'yandex.com yandex.ru ya.ru'),
];

/**
 * Finds how an address of a well-known mail service connects.
 * @param {string} address In lower case.
 * @returns {{provider: string, name: string, servers?: object} | undefined} Only provider `imap`
 *   has `servers`.
 */
export function findMailPreset(address) {
  const domain = address.split('@').at(-1);
  return PRESETS.find(({ domains }) => domains.split(/\s+/).includes(domain));
}
