import { describeMailServers } from './mailServers.js';

const ADDRESS = 'user@example.test';

const describeServers = (servers, imapUsername) =>
  describeMailServers({ address: ADDRESS, password: 'password', servers, imapUsername });

test.each([
  [993, 465, true],
  [143, 587, false],
])('IMAP port %i and SMTP port %i use implicit TLS: %s', (imapPort, smtpPort, isImplicitTls) => {
  expect(describeServers({ imapPort, smtpPort })).toMatchObject({
    imap: { isImplicitTls },
    smtp: { isImplicitTls },
  });
});

test('imapUsername does not apply to SMTP', () => {
  expect(describeServers({ username: '' }, 'user')).toMatchObject({
    imap: { username: 'user' },
    smtp: { username: ADDRESS },
  });
});

test.each([
  ['smtp.gmail.com', true],
  ['smtp.mail.me.com', false],
])('%s is known to store a Sent copy: %s', (smtpHost, expected) => {
  expect(describeServers({ smtpHost }).savesSentCopy).toBe(expected);
});
