/** Phones load the app from its installed bundle, so they need no service worker. */
export function registerServiceWorker() {}
