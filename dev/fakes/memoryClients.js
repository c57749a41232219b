import { DAY_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { PLANS } from './billingTerms.js';
import { createImageDocument } from './memoryNoteImages.js';
import { getIdentities } from './memorySignInMethods.js';

const MONTH_DAY_COUNT = 30;

function createBilling(backend, { clock, assertOnline }) {
  function getAccount(user) {
    assertOnline();
    return backend.getAccount(user.email);
  }

  return {
    getPlans: async () => PLANS,
    async purchase(planId, { user }) {
      const { trialDays } = PLANS.find(({ id }) => id === planId);
      getAccount(user).purchase = {
        plan: planId,
        status: trialDays > 0 ? 'trial' : 'active',
        expiresAt: clock.now() + (trialDays || MONTH_DAY_COUNT) * DAY_MS,
      };
      return { purchaseToken: user.uid };
    },
    restore: async ({ user }) => getAccount(user).purchase && { purchaseToken: user.uid },
    getEntitlement: async ({ user }) => getAccount(user).purchase,
    listSubscriptionPages: () => [{ storeName: 'Test store', url: 'https://store.test/plans' }],
  };
}

/**
 * Creates the services through which one device reaches an in-memory backend.
 * @param {object} backend
 * @param {object} device
 * @param {{session: object | null}} device.credentials Shared by the tabs and runs of one device.
 * @param {string} device.identityEmail The address that Apple and Google sign-in return.
 * @param {object} device.networkMonitor
 * @param {object} device.clock
 * @returns {{auth: object, functionsClient: object, recordBackend: object, billing: object}}
 */
export function createMemoryClients(
  backend,
  { credentials, identityEmail, networkMonitor, clock },
) {
  function assertOnline() {
    if (!networkMonitor.isOnline()) throw new ServiceError('offline', 'The device is offline.');
  }

  function getCaller() {
    const { account, generation } = credentials.session ?? {};
    if (generation !== account?.sessionGeneration) credentials.session = null;
    if (!credentials.session) throw new ServiceError('unauthenticated', 'There is no session.');
    if (account.isDeleted) throw new ServiceError('accountDeleted', 'The account was deleted.');
    return account;
  }

  function getOwnAccount(uid, deletedAccountReason = 'permissionDenied') {
    assertOnline();
    const account = credentials.session?.account;
    if (account?.user.uid !== uid) {
      throw new ServiceError('unauthenticated', 'The session cannot read the records of uid.');
    }
    if (account.isDeleted) throw new ServiceError(deletedAccountReason, 'The rules refuse uid.');
    return getCaller();
  }

  async function signIn(email) {
    assertOnline();
    const account = backend.getAccount(email);
    credentials.session = { account, generation: account.sessionGeneration };
    return account.user;
  }

  return {
    auth: {
      getCurrentUser: async () => credentials.session?.account.user ?? null,
      signInWithCustomToken: signIn,
      signInWithProvider: () => signIn(identityEmail),
      requestAppleGrant: async () => ({ type: 'appCode', value: identityEmail }),
      async linkProvider(provider) {
        assertOnline();
        getIdentities(getCaller()).set(provider, identityEmail);
      },
      async signOut() {
        credentials.session = null;
      },
    },
    functionsClient: {
      async call(name, data) {
        assertOnline();
        return backend.callables[name](data, getCaller);
      },
    },
    recordBackend: {
      readHead: async (uid) => getOwnAccount(uid).head,
      pullPage: async (request) => getOwnAccount(request.uid).pullPage(request),
      push: async (request) => getOwnAccount(request.uid, 'unauthenticated').push(request),
      readCacheDocument: async ({ uid, path }) =>
        getOwnAccount(uid).cacheDocuments.get(path) ?? null,
      hasDocument: async ({ uid, path }) => getOwnAccount(uid).cacheDocuments.has(path),
      createDocument: async (request) => createImageDocument(getOwnAccount(request.uid), request),
      subscribeToHead(uid, onHead) {
        const unsubscribe = credentials.session?.account.subscribeToHead((head) => {
          if (networkMonitor.isOnline()) onHead(head);
        });
        return () => unsubscribe?.();
      },
    },
    billing: createBilling(backend, { clock, assertOnline }),
  };
}
