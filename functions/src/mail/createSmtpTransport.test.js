import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpTransport } from './createSmtpTransport.js';

test('logs in with the decoded credentials of the URL and keeps the subject one header', async () => {
  let delivery;
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) => done(null, { user: { username, password } }),
    async onData(stream, { user, envelope }, done) {
      delivery = { user, recipients: envelope.rcptTo, message: await simpleParser(stream) };
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  try {
    await createSmtpTransport(() => ({
      url: `smtp://app%40example.test:p%2F%25ss@127.0.0.1:${listener.address().port}`,
      from: 'sender@example.test',
      requireTLS: false,
    })).send({ to: 'a@example.test', subject: 'Code\r\nBcc: b@example.test', text: 'Grüße' });
  } finally {
    await new Promise((resolve) => server.close(resolve));
  }

  expect(delivery.user).toEqual({ username: 'app@example.test', password: 'p/%ss' });
  expect(delivery.recipients).toMatchObject([{ address: 'a@example.test' }]);
  expect(delivery.message.headers.has('bcc')).toBe(false);
  expect(delivery.message.text.trim()).toBe('Grüße');
});
