// Precaching downloads every chunk, which would compete with the first screen.
const REGISTRATION_DELAY_MS = 2_000;

/**
 * Registers the service worker that the build generates, so that the app loads offline.
 * @param {{warn: (eventName: string, error: unknown) => void}} logger
 */
export function registerServiceWorker(logger) {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;

  // An update in another tab removes the chunks of this tab's release from the cache.
  let hasController = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasController) window.location.reload();
    hasController = true;
  });
  setTimeout(() => {
    serviceWorker
      .register('/sw.js')
      .catch((error) => logger.warn('serviceWorkerRegistrationFailed', error));
  }, REGISTRATION_DELAY_MS);
}
