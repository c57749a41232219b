import { SIGN_IN_CODE } from '@daysheaf/config';
import { ENTITLEMENT_ID, parseEmailAddress, PROFILE_ID, ServiceError } from '@daysheaf/core';
import { MemoryAccount } from './memoryAccount.js';
import { createCalendarCallables } from './memoryCalendarCallables.js';
import { createMailCallables } from './memoryMailCallables.js';
import { lockNoteImages } from './memoryNoteImages.js';
import { createSignInMethodCallables } from './memorySignInMethods.js';

function createSignInCallables({ getAccount, hasAccount, codesByEmail, getNowMs }) {
  let sentCodeCount = 0;

  function redeemCode({ email: typedEmail, code }) {
    const email = parseEmailAddress(typedEmail);
    const sentCode = codesByEmail.get(email);
    if (!sentCode || getNowMs() >= sentCode.sentAt + SIGN_IN_CODE.lifetimeMs) {
      throw new ServiceError('codeExpired', 'email has no unexpired code.');
    }
    if (code !== sentCode.code) sentCode.attemptCount += 1;
    if (sentCode.attemptCount >= SIGN_IN_CODE.maxAttemptCount) {
      throw new ServiceError('tooManyAttempts', 'The code has no attempts left.');
    }
    if (code !== sentCode.code) throw new ServiceError('wrongCode', 'code does not match.');
    codesByEmail.delete(email);
    return email;
  }

  return {
    requestSignInCode({ email: typedEmail }) {
      const email = parseEmailAddress(typedEmail);
      if (!email) throw new ServiceError('invalidArgument', 'email is not an address.');
      const lastSentAt = codesByEmail.get(email)?.sentAt ?? -Infinity;
      const retryAfterMs = lastSentAt + SIGN_IN_CODE.resendIntervalMs - getNowMs();
      if (retryAfterMs > 0) {
        throw new ServiceError('rateLimited', 'A code was just sent.', {
          details: { retryAfterMs },
        });
      }
      const code = String(++sentCodeCount).padStart(SIGN_IN_CODE.digitCount, '4');
      codesByEmail.set(email, { code, sentAt: getNowMs(), attemptCount: 0 });
      return {};
    },

    verifySignInCode({ expectedUid, ...credentials }) {
      const email = redeemCode(credentials);
      if (expectedUid && !(hasAccount(email) && getAccount(email).user.uid === expectedUid)) {
        throw new ServiceError('differentAccount', 'expectedUid does not own email.');
      }
      return { customToken: getAccount(email).user.email };
    },

    ...createSignInMethodCallables({ redeemCode, hasAccount }),
  };
}

function createAccountCallables({ getNowMs }) {
  function writeEntitlement(account, { plan, status, expiresAt }) {
    const fields = { plan, status: expiresAt <= getNowMs() ? 'expired' : status, expiresAt };
    account.writeRecords([{ collection: 'entitlements', id: ENTITLEMENT_ID, fields }], getNowMs());
    return { entitlement: account.getRecord('entitlements', ENTITLEMENT_ID) };
  }

  return {
    initializeAccount({ profile: fields }, getCaller) {
      const account = getCaller();
      if (!account.getRecord('profiles', PROFILE_ID)) {
        account.writeRecords([{ collection: 'profiles', id: PROFILE_ID, fields }], getNowMs());
      }
      return {};
    },

    verifyPurchase({ purchaseToken }, getCaller) {
      const account = getCaller();
      if (purchaseToken !== account.user.uid || !account.purchase) {
        throw new ServiceError('purchaseRefused', 'purchaseToken names no purchase of the caller.');
      }
      return writeEntitlement(account, account.purchase);
    },

    refreshEntitlement(data, getCaller) {
      const account = getCaller();
      const entitlement = account.getRecord('entitlements', ENTITLEMENT_ID) ?? null;
      if (!entitlement || entitlement.expiresAt > getNowMs()) return { entitlement };
      return writeEntitlement(account, account.purchase ?? entitlement);
    },
  };
}

/**
 * Creates an in-memory server that any number of `createMemoryServices` devices can share.
 * @param {{getNowMs?: () => number}} [options] The server's clock.
 * @returns {{getAccount: (email: string) => MemoryAccount,
 *   getSignInCode: (email: string) => string | undefined, callables: object}} `getAccount` creates
 *   the account if necessary.
 */
export function createMemoryBackend({ getNowMs = () => Date.now() } = {}) {
  const accounts = [];
  const codesByEmail = new Map();

  const findAccount = (email) =>
    accounts.find(({ user, isDeleted }) => user.email === email && !isDeleted);

  function getAccount(email) {
    const account = findAccount(email);
    if (account) return account;
    accounts.push(new MemoryAccount({ uid: `uid-${accounts.length + 1}`, email }));
    return accounts.at(-1);
  }

  const hasAccount = (email) => Boolean(findAccount(email));

  return {
    getAccount,
    getSignInCode: (email) => codesByEmail.get(email)?.code,
    callables: {
      ...createSignInCallables({ getAccount, hasAccount, codesByEmail, getNowMs }),
      ...createAccountCallables({ getNowMs }),
      ...createCalendarCallables({ getNowMs }),
      ...createMailCallables({ getNowMs }),
      lockNoteImages,
      deleteAccount(data, getCaller) {
        getCaller().isDeleted = true;
        return {};
      },
      getAccountStatus: ({ uid }) => ({
        isDeleted: accounts.some((account) => account.isDeleted && account.user.uid === uid),
      }),
      getLatestVersion: () => ({ version: null, storeUrl: null }),
    },
  };
}
