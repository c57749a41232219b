// Precaching downloads every chunk, which would compete with the first screen.
const REGISTRATION_DELAY_MS = 2_000;

/**
 * Registers the service worker that the build generates, so that the app loads offline.
 * @param {{warn: (eventName: string, error: unknown) => void}} logger
 */
export function registerServiceWorker(logger) {
  setTimeout(() => {
    navigator.serviceWorker
      ?.register('/sw.js')
      .catch((error) => logger.warn('serviceWorkerRegistrationFailed', error));
  }, REGISTRATION_DELAY_MS);
}
