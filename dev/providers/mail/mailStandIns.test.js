import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import { startGoogleStandIn } from '../google/startGoogleStandIn.js';
import { startImapStandIn } from '../imap/startImapStandIn.js';

const SENDER = 'sender@example.test';
const RECIPIENT = 'recipient@example.test';

let stateDirectory;
let google;
let imap;

async function startStandIns() {
  const options = { stateDirectory, mailStores: new Set() };
  [google, imap] = await Promise.all([startGoogleStandIn(options), startImapStandIn(options)]);
}
const stopStandIns = () => Promise.all([google.stop(), imap.stop()]);

async function sendMessage(fields, password) {
  const { servers, ...account } = await imap.driver.getAccount({ email: SENDER });
  const auth = { user: SENDER, pass: password ?? account.password };
  const transport = createTransport({ host: servers.smtpHost, port: servers.smtpPort, auth });
  return transport.sendMail({ from: SENDER, to: RECIPIENT, subject: 'Plan', ...fields });
}

beforeEach(async () => {
  stateDirectory = await mkdtemp(path.join(tmpdir(), 'daysheaf-mail-'));
  const accountWithoutMailbox = { id: '1', email: RECIPIENT, grant: null, calendars: [] };
  await writeFile(
    path.join(stateDirectory, 'google.json'),
    JSON.stringify({ [RECIPIENT]: accountWithoutMailbox }),
  );
  await startStandIns();
  await imap.driver.createAccount({ email: SENDER, savesSentCopy: true });
});
afterEach(async () => {
  await stopStandIns();
  await rm(stateDirectory, { recursive: true });
});

test('delivers to another stand-in, and keeps the mail over a restart outside the state file', async () => {
  const content = Buffer.alloc(100_000, 'a');
  await sendMessage({ attachments: [{ filename: 'plan.bin', content }] });
  await stopStandIns();
  await startStandIns();

  const expected = {
    subject: 'Plan',
    attachments: [{ name: 'plan.bin', content: content.toString('base64') }],
  };
  expect(await google.driver.listMessages({ email: RECIPIENT })).toMatchObject([
    { ...expected, unread: true },
  ]);
  expect(await imap.driver.listMessages({ email: SENDER, folder: 'sent' })).toMatchObject([
    { ...expected, unread: false },
  ]);
  expect((await stat(path.join(stateDirectory, 'google.json'))).size).toBeLessThan(5_000);
});

test('refuses a wrong password and an unknown recipient', async () => {
  await expect(sendMessage({}, 'wrong')).rejects.toMatchObject({ responseCode: 535 });
  expect((await sendMessage({ cc: 'unknown@example.test' })).rejected).toEqual([
    'unknown@example.test',
  ]);
  expect(await imap.driver.listDeliveries({ email: SENDER })).toMatchObject([
    { recipients: [RECIPIENT] },
  ]);
});

test.each([
  ['serverError', /451/, 0],
  ['lostResponse', /closed/, 1],
])(
  'fails a send with the fault %s as %s, after %i deliveries',
  async (fault, pattern, deliveryCount) => {
    await imap.driver.setFault({ email: SENDER, service: 'send', fault });
    await expect(sendMessage()).rejects.toThrow(pattern);
    expect(await google.driver.listMessages({ email: RECIPIENT })).toHaveLength(deliveryCount);
  },
);
