import tls from 'node:tls';
import { promisify } from 'node:util';
import { ServiceError } from '@daysheaf/core';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../../../dev/ports.js';
import { startDovecot } from '../../../../dev/providers/imap/startDovecot.js';
import { openTestMailbox } from './testSupport/openImapMailbox.js';
import { startFailingProxy, startProxy, startTcpServer } from './testSupport/startTcpServer.js';

const HOST = 'mail.example.test';
const LOGIN_PATTERN = /\b(AUTH|AUTHENTICATE|LOGIN)\b/;

let certificate;
let plainServer;
let tlsServer;
let tlsSmtpServer;

beforeAll(async () => {
  const { private: key, cert } = await generateCertificate([{ name: 'commonName', value: HOST }], {
    algorithm: 'sha256',
  });
  certificate = { key, cert };
  [plainServer, tlsServer] = await Promise.all([startDovecot(), startDovecot({ certificate })]);
  // It takes a login only after STARTTLS.
  tlsSmtpServer = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, session, done) => done(null, { user: username }),
  });
  await new Promise((resolve, reject) => {
    tlsSmtpServer.on('error', reject).listen(0, LOOPBACK_HOST, resolve);
  });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() =>
  Promise.all([
    plainServer.stop(),
    tlsServer.stop(),
    promisify(tlsSmtpServer.close).call(tlsSmtpServer),
  ]),
);

function trustCertificate() {
  const { connect } = tls;
  jest
    .spyOn(tls, 'connect')
    .mockImplementation((options, listener) =>
      connect({ ...options, ca: certificate.cert }, listener),
    );
}

describe.each(['imap', 'smtp'])('the %s connection', (server) => {
  const getPort = ({ port, submissionPort }) => (server === 'imap' ? port : submissionPort);
  const describeFailure = (reason) => ({ reason, details: { server } });

  /** Verifies an account under a policy that requires TLS of this server alone. */
  async function verifyWithTls(settings) {
    const mailbox = await openTestMailbox(tlsServer);
    const resolveServer = async ({ port }) => ({
      address: LOOPBACK_HOST,
      requiresTls: port === settings.port,
    });
    return mailbox
      .connectWith({ [server]: { host: HOST, ...settings }, resolveServer })
      .call('verify');
  }

  describe.each([
    ['implicit TLS', true],
    ['STARTTLS', false],
  ])('with %s', (_, isImplicitTls) => {
    let settings;
    beforeEach(async () => {
      const startTlsPort = server === 'imap' ? tlsServer.port : tlsSmtpServer.server.address().port;
      const proxy = await (isImplicitTls
        ? startProxy(getPort(tlsServer), { certificate })
        : startProxy(startTlsPort));
      settings = { ...proxy, isImplicitTls };
    });

    it('logs in at the resolved address if the certificate is trusted for the host', async () => {
      trustCertificate();
      await verifyWithTls(settings);
      expect(tls.connect.mock.calls).toMatchObject([[{ servername: HOST }, expect.anything()]]);
    });

    it.each([
      ['a self-signed certificate', HOST, false],
      ["another host's certificate", 'other.example.test', true],
      ['a certificate without the typed IP address', LOOPBACK_HOST, true],
    ])('refuses %s', async (__, host, isTrusted) => {
      if (isTrusted) trustCertificate();
      await expect(verifyWithTls({ ...settings, host })).rejects.toMatchObject(
        describeFailure('invalidCertificate'),
      );
      expect(settings.requests.join('')).not.toMatch(LOGIN_PATTERN);
    });
  });

  it('sends no password to a server without STARTTLS', async () => {
    const { port, requests } = await startProxy(getPort(plainServer));
    await expect(verifyWithTls({ port, isImplicitTls: false })).rejects.toMatchObject(
      describeFailure('insecureUrl'),
    );
    expect(requests.join('')).not.toMatch(LOGIN_PATTERN);
  });

  it('does not connect to a host that the policy refuses', async () => {
    const handleSocket = jest.fn();
    const refused = await startTcpServer(handleSocket);
    async function resolveServer({ port }) {
      if (port === refused.port) throw new ServiceError('privateHost', 'The host is private.');
      return { address: LOOPBACK_HOST, requiresTls: false };
    }
    const mailbox = (await openTestMailbox(plainServer)).connectWith({
      [server]: refused,
      resolveServer,
    });
    await expect(mailbox.call('verify')).rejects.toMatchObject(describeFailure('privateHost'));
    expect(handleSocket).not.toHaveBeenCalled();
  });

  it('gives hostUnreachable if the server disconnects before its greeting', async () => {
    const closing = await startTcpServer((socket) => socket.destroy());
    const mailbox = (await openTestMailbox(plainServer)).connectWith({ [server]: closing });
    await expect(mailbox.call('verify')).rejects.toMatchObject(describeFailure('hostUnreachable'));
  });

  it.each(
    {
      imap: [
        ['TAG NO [AUTHENTICATIONFAILED] Wrong password, try again later', 'needsReauth'],
        ['TAG NO Login failed', 'needsReauth'],
        ['TAG NO [UNAVAILABLE] Backend is down', 'providerUnavailable'],
        ['TAG NO [ALERT] Too many simultaneous connections', 'providerUnavailable'],
        ['TAG NO [LIMIT] Slow down', 'rateLimited'],
        [null, 'hostUnreachable'],
      ],
      smtp: [
        ['535 5.7.8 Wrong password', 'needsReauth'],
        ['454 4.7.0 Temporary authentication failure', 'providerUnavailable'],
        ['502 5.5.1 Not implemented', 'providerRefused'],
        [null, 'hostUnreachable'],
      ],
    }[server],
  )('takes the reply %s to a login as %s', async (reply, reason) => {
    const proxy = await startFailingProxy(getPort(plainServer), LOGIN_PATTERN, reply);
    const mailbox = (await openTestMailbox(plainServer)).connectWith({ [server]: proxy });
    await expect(mailbox.call('verify')).rejects.toMatchObject(describeFailure(reason));
  });
});
