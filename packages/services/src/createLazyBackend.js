import { ServiceError } from '@daysheaf/core';

const RESUBSCRIBE_DELAY_MS = 10_000;

/**
 * Creates `auth`, `functionsClient` and `recordBackend` as proxies that import their
 * implementation at the first call. A failed import is repeated at the next call.
 * @param {() => Promise<{createBackend: Function}>} importBackend
 * @param {{logger: import('./createLogger.js').Logger}} options Passed to `createBackend`.
 * @returns {{auth: object, functionsClient: object, recordBackend: object}}
 */
export function createLazyBackend(importBackend, options) {
  let backendPromise;

  function loadBackend() {
    backendPromise ??= importBackend().then(
      ({ createBackend }) => createBackend(options),
      (cause) => {
        backendPromise = undefined;
        throw new ServiceError('offline', 'The Firebase chunk failed to load.', { cause });
      },
    );
    return backendPromise;
  }

  const createProxy = (serviceName, methodNames) =>
    Object.fromEntries(
      methodNames.map((methodName) => [
        methodName,
        async (...parameters) => (await loadBackend())[serviceName][methodName](...parameters),
      ]),
    );

  function subscribeToHead(uid, onHead) {
    let isSubscribed = true;
    let stopListener;
    let retryTimer;
    const scheduleRetry = (error) => {
      if (!isSubscribed) return;
      options.logger.warn('headListenerFailed', error);
      stopListener?.();
      retryTimer = setTimeout(startListener, RESUBSCRIBE_DELAY_MS);
    };
    const startListener = () =>
      loadBackend().then(({ listenToHead }) => {
        if (isSubscribed) stopListener = listenToHead(uid, onHead, scheduleRetry);
      }, scheduleRetry);

    startListener();
    return () => {
      isSubscribed = false;
      clearTimeout(retryTimer);
      stopListener?.();
    };
  }

  return {
    auth: createProxy('auth', [
      'getCurrentUser',
      'signInWithCustomToken',
      'signInWithProvider',
      'requestAppleGrant',
      'linkProvider',
      'signOut',
    ]),
    functionsClient: createProxy('functionsClient', ['call']),
    recordBackend: {
      ...createProxy('recordBackend', [
        'readHead',
        'pullPage',
        'push',
        'readCacheDocument',
        'hasDocument',
        'createDocument',
      ]),
      subscribeToHead,
    },
  };
}
