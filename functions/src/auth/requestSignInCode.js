import { randomInt } from 'node:crypto';
import { MINUTE_MS, SIGN_IN_CODE } from '@daysheaf/config';
import { emailSchema, ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { logError } from '../callables/logError.js';
import { discardUnsentCode, saveCode } from './codeStore.js';
import { getAddressId, getClientId, hashCode } from './signInHashes.js';

const { digitCount, lifetimeMs } = SIGN_IN_CODE;

const generateCode = () => String(randomInt(10 ** digitCount)).padStart(digitCount, '0');

const createMessage = (email, code) => ({
  to: email,
  subject: 'Your Daysheaf sign-in code',
  text: [
    `Your Daysheaf code is ${code}`,
    `Enter it in the app within ${lifetimeMs / MINUTE_MS} minutes. It works once. Don't share it with anyone.`,
    "If you didn't ask for a code, you can ignore this email.",
  ].join('\n\n'),
});

/** Callable that e-mails a code. It reads no account, so it cannot reveal whether one exists. */
export const requestSignInCode = {
  schema: v.strictObject({ email: emailSchema }),
  allowsSignedOut: true,
  secretNames: ['signInKey', 'smtpUrl'],
  async handle({ firestore, clock, mailTransport, getSignInKey }, { data, clientAddress }) {
    const signInKey = getSignInKey();
    const code = generateCode();
    const request = {
      addressId: getAddressId(signInKey, data.email),
      clientId: clientAddress && getClientId(signInKey, clientAddress),
      codeHash: hashCode(signInKey, data.email, code),
      nowMs: clock.now(),
    };
    await saveCode(firestore, request);
    try {
      await mailTransport.send(createMessage(data.email, code));
    } catch (error) {
      logError('signInMailFailed', error);
      await discardUnsentCode(firestore, request);
      throw new ServiceError('mailUnavailable', 'The SMTP server did not accept the message.');
    }
    return {};
  },
};
