const IMAP_STARTTLS_PORT = 143;
const SMTP_IMPLICIT_TLS_PORT = 465;
const SENT_COPY_HOSTS = ['smtp.gmail.com', 'smtp.googlemail.com'];

/**
 * @typedef {object} MailServer
 * @property {string} host
 * @property {number} port
 * @property {boolean} isImplicitTls Otherwise the connection must be upgraded with STARTTLS.
 * @property {string} username
 * @property {string} password
 */

/**
 * Returns the IMAP and SMTP part of a MailConnection. Each port implies its form of TLS (RFC 8314).
 * @param {{address: string, password: string, servers: object, imapUsername?: string}} options
 * @returns {{imap: MailServer, smtp: MailServer, savesSentCopy: boolean}}
 */
export function describeMailServers({ address, password, servers, imapUsername }) {
  const { imapHost, imapPort, smtpHost, smtpPort } = servers;
  const username = servers.username || address;
  return {
    imap: {
      host: imapHost,
      port: imapPort,
      isImplicitTls: imapPort !== IMAP_STARTTLS_PORT,
      username: imapUsername ?? username,
      password,
    },
    smtp: {
      host: smtpHost,
      port: smtpPort,
      isImplicitTls: smtpPort === SMTP_IMPLICIT_TLS_PORT,
      username,
      password,
    },
    savesSentCopy: SENT_COPY_HOSTS.includes(smtpHost),
  };
}
