import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_PRECACHED_FILE_BYTES = 8_000_000;

/**
 * Adds `sw.js` to a web export. It precaches every file, so that any screen opens offline. A new
 * release takes over when the user updates or all tabs are closed, since an open tab still needs its
 * own lazy chunks.
 * @param {string} webDirectory
 */
export async function generateServiceWorker(webDirectory) {
  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, 'sw.js'),
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    // Firebase Hosting serves the sign-in popup under /__/.
    navigateFallbackDenylist: [/^\/__\//],
    importScripts: ['/notificationClicks.js'],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}
