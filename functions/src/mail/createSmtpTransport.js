const SMTP_TIMEOUT_MS = 10_000;

/**
 * Creates a mail transport that sends plain text over SMTP.
 * @param {() => {url: string, from: string, requireTLS: boolean}} getSettings `url` is an
 *   `smtp://` or `smtps://` connection URL; `requireTLS` refuses a server without encryption.
 * @returns {{send: (message: {to: string, subject: string, text: string}) => Promise<void>}}
 */
export function createSmtpTransport(getSettings) {
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      const { url, from, requireTLS } = getSettings();
      const { protocol, hostname, port, username, password } = new URL(url);
      const transport = createTransport({
        host: hostname,
        port: Number(port) || undefined,
        secure: protocol === 'smtps:',
        requireTLS,
        auth: username
          ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
          : undefined,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      // A string recipient would be parsed as a list of addresses.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
