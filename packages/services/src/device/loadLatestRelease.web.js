import { ServiceError } from '@daysheaf/core';

const activateWorker = (worker) =>
  new Promise((resolve, reject) => {
    const handleState = () => {
      // Workbox's generated worker calls `skipWaiting` when it receives this message.
      if (worker.state === 'installed') worker.postMessage({ type: 'SKIP_WAITING' });
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('The service worker did not install.'));
    };
    worker.addEventListener('statechange', handleState);
    handleState();
  });

/**
 * Reloads the page with the release that is deployed now. A reload alone would be answered from the
 * current service worker's cache. Rejects with `offline` if the release cannot be downloaded.
 */
export async function loadLatestRelease() {
  try {
    const registration = await (await navigator.serviceWorker?.getRegistration())?.update();
    const newWorker = registration?.installing ?? registration?.waiting;
    if (newWorker) await activateWorker(newWorker);
    // Without a worker, reloading an unreachable site would leave the browser's error page.
    if (!registration) await fetch('/', { method: 'HEAD', cache: 'no-store' });
  } catch (cause) {
    throw new ServiceError('offline', 'The latest release could not be downloaded.', { cause });
  }
  window.location.reload();
}
