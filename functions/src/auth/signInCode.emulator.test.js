import { randomBytes } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { write } from 'firebase-functions/logger';
import { DEVELOPMENT_SIGN_IN_KEY } from '../../../dev/control/signInKey.js';
import { LOOPBACK_HOST } from '../../../dev/ports.js';
import { createSmtpTransport } from '../mail/createSmtpTransport.js';
import {
  auth,
  callControl,
  callFunction,
  createEmail,
  createUser,
  firestore,
  getOutcome,
  ports,
  setClockOffset,
  signIn,
} from '../testSupport/backendClient.js';
import { requestSignInCode } from './requestSignInCode.js';
import { getAddressId, hashCode } from './signInHashes.js';

jest.mock('firebase-functions/logger');

const listMail = (email) => callControl('GET', `/mail?to=${encodeURIComponent(email)}`);
const requestCode = (email, headers) => callFunction('requestSignInCode', { email }, headers);
const verifyCode = (email, code) => callFunction('verifySignInCode', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

// A transaction that loses every retry under contention writes nothing and gives `unavailable`.
async function runInParallel(count, call) {
  const outcomes = await Promise.all(Array.from({ length: count }, () => getOutcome(call())));
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome === 'unavailable') outcomes[index] = await getOutcome(call());
  }
  return outcomes;
}

async function receiveCode(email) {
  await requestCode(email);
  return (await listMail(email))[0].code;
}

async function signInWithCode(email) {
  const { customToken } = await verifyCode(email, await receiveCode(email));
  return signIn('signInWithCustomToken', { token: customToken });
}

async function readStoredCode(email) {
  const addressId = getAddressId(DEVELOPMENT_SIGN_IN_KEY, email);
  return (await firestore.doc(`signInCodes/${addressId}`).get()).data();
}

let email;
beforeEach(() => {
  email = createEmail();
});
afterEach(() => setClockOffset(0));

describe('accounts', () => {
  test('a correct code creates a user with a verified address', async () => {
    const { uid } = await signInWithCode(email);
    expect(await auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  test('a known address signs in to its user, whatever its case and padding', async () => {
    const user = await createUser();
    expect((await signInWithCode(` ${user.email.toUpperCase()} `)).uid).toBe(user.uid);
  });

  test('an address with punctuation in its local part receives its code', async () => {
    const address = `o'neil+day/${email}`;
    const { uid } = await signInWithCode(address);
    expect((await auth.getUser(uid)).email).toBe(address);
  });

  test('an account that claims the address unverified is not shared with its owner', async () => {
    const claimant = await auth.createUser({ email });
    const { uid } = await signInWithCode(email);
    expect(uid).not.toBe(claimant.uid);
    expect((await auth.getUserByEmail(email)).uid).toBe(uid);
  });

  test('known and unknown addresses get the same replies, and no user is created', async () => {
    for (const address of [(await createUser()).email, email]) {
      expect(await getOutcome(verifyCode(address, '123456'))).toBe('codeExpired');
      expect(await requestCode(address)).toEqual({});
      const [{ code }] = await listMail(address);
      expect(await getOutcome(verifyCode(address, getWrongCode(code)))).toBe('wrongCode');
    }
    await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});

describe('a code', () => {
  test('is stored only as a hash that depends on the key', async () => {
    const code = await receiveCode(email);
    const storedCode = await readStoredCode(email);
    expect(storedCode).toEqual({
      codeHash: hashCode(DEVELOPMENT_SIGN_IN_KEY, email, code),
      attemptCount: 0,
      expiresAt: expect.any(Number),
      deleteAt: expect.anything(),
    });
    expect(storedCode.codeHash).not.toBe(hashCode(`${DEVELOPMENT_SIGN_IN_KEY}2`, email, code));
  });

  test.each([
    [9, 'accepted'],
    [10, 'codeExpired'],
  ])('after %i minutes gives %s', async (minuteCount, expectedOutcome) => {
    const code = await receiveCode(email);
    await setClockOffset(minuteCount * MINUTE_MS);
    expect(await getOutcome(verifyCode(email, code))).toBe(expectedOutcome);
  });

  test('works once, also when submitted in parallel', async () => {
    const code = await receiveCode(email);
    const outcomes = await runInParallel(3, () => verifyCode(email, code));
    expect(outcomes.sort()).toEqual(['accepted', 'codeExpired', 'codeExpired']);
  });

  test.each([
    [4, 'accepted'],
    [5, 'tooManyAttempts'],
  ])('after %i wrong attempts gives %s', async (attemptCount, expectedOutcome) => {
    const code = await receiveCode(email);
    for (let index = 0; index < attemptCount; index++) {
      await getOutcome(verifyCode(email, getWrongCode(code)));
    }
    expect(await getOutcome(verifyCode(email, code))).toBe(expectedOutcome);
  });

  test('allows only 5 of 8 parallel attempts', async () => {
    const code = await receiveCode(email);
    const outcomes = await runInParallel(8, () => verifyCode(email, getWrongCode(code)));
    expect(outcomes.sort()).toEqual([
      ...Array(4).fill('tooManyAttempts'),
      ...Array(4).fill('wrongCode'),
    ]);
    expect((await readStoredCode(email)).attemptCount).toBe(5);
    expect(await getOutcome(verifyCode(email, code))).toBe('tooManyAttempts');
  });

  test('is replaced by the next one, with new attempts', async () => {
    await getOutcome(verifyCode(email, getWrongCode(await receiveCode(email))));
    await setClockOffset(MINUTE_MS);
    const code = await receiveCode(email);
    expect(await readStoredCode(email)).toMatchObject({
      codeHash: hashCode(DEVELOPMENT_SIGN_IN_KEY, email, code),
      attemptCount: 0,
    });
  });
});

describe('send limits', () => {
  test('a second request within 30 s is refused, and the first code stays valid', async () => {
    const code = await receiveCode(email);
    const error = await requestCode(email).catch((failure) => failure);
    expect(error.reason).toBe('rateLimited');
    expect(error.retryAfterMs).toBeGreaterThan(0);
    expect(error.retryAfterMs).toBeLessThanOrEqual(30_000);
    expect(await getOutcome(verifyCode(email, code))).toBe('accepted');
    await setClockOffset(error.retryAfterMs);
    expect(await getOutcome(requestCode(email))).toBe('accepted');
  });

  test('parallel requests send one message', async () => {
    const outcomes = await runInParallel(3, () => requestCode(email));
    expect(outcomes.sort()).toEqual(['accepted', 'rateLimited', 'rateLimited']);
    expect(await listMail(email)).toHaveLength(1);
  });

  test('an address gets 5 codes in any hour', async () => {
    const requestAtMinute = async (minute) => {
      await setClockOffset(minute * MINUTE_MS);
      return getOutcome(requestCode(email));
    };
    for (const minute of [0, 10, 20, 30, 40])
      expect(await requestAtMinute(minute)).toBe('accepted');
    expect(await requestAtMinute(55)).toBe('rateLimited');
    expect(await requestAtMinute(60)).toBe('accepted');
    expect(await requestAtMinute(65)).toBe('rateLimited');
  });

  test('a client gets 30 codes an hour, whatever it puts in X-Forwarded-For', async () => {
    const network = `2001:db8:${randomBytes(2).toString('hex')}`;
    const requestAs = (forwardedFor) =>
      getOutcome(requestCode(createEmail(), { 'X-Forwarded-For': forwardedFor }));
    for (let index = 0; index < 30; index++) {
      expect(await requestAs(`192.0.2.${index}, ${network}:1::${index}`)).toBe('accepted');
    }
    expect(await requestAs(`192.0.2.99, ${network}:1::99`)).toBe('rateLimited');
    expect(await requestAs(`${network}:2::1`)).toBe('accepted');
    await setClockOffset(HOUR_MS);
    expect(await requestAs(`${network}:1::99`)).toBe('accepted');
  });
});

describe('mail failures', () => {
  const requestThrough = (mailTransport) =>
    getOutcome(
      requestSignInCode.handle(
        { firestore, clock: Date, mailTransport, getSignInKey: () => DEVELOPMENT_SIGN_IN_KEY },
        { data: { email }, clientAddress: null },
      ),
    );

  test.each([
    ['is unreachable', { url: `smtp://${LOOPBACK_HOST}:${ports.closed}` }],
    ['lacks the required TLS', { url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`, requireTLS: true }],
  ])('a server that %s gives mailUnavailable and allows a retry', async (title, settings) => {
    const transport = createSmtpTransport(() => ({ from: 'sender@example.test', ...settings }));
    expect(await requestThrough(transport)).toBe('mailUnavailable');
    expect(await listMail(email)).toEqual([]);
    expect(await readStoredCode(email)).toBeUndefined();
    expect(await getOutcome(requestCode(email))).toBe('accepted');
  });

  test('an unsent code that was guessed at still counts against the limit', async () => {
    const send = async ({ text }) => {
      await getOutcome(verifyCode(email, getWrongCode(/\d{6}/.exec(text)[0])));
      throw new Error('Connection closed');
    };
    expect(await requestThrough({ send })).toBe('mailUnavailable');
    expect(await getOutcome(requestCode(email))).toBe('rateLimited');
  });

  test('the log has the SMTP status and not the address', async () => {
    const error = Object.assign(new Error(`550 <${email}> rejected`), { responseCode: 550 });
    await requestThrough({ send: () => Promise.reject(error) });
    expect(write.mock.lastCall[0].error.responseCode).toBe(550);
    expect(JSON.stringify(write.mock.calls)).not.toContain(email);
  });
});
