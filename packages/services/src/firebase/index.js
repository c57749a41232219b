import { createFirebaseServices } from './createFirebaseServices.js';
import {
  createPersistence,
  linkPlatformProvider,
  reauthenticateWithApple,
  signInWithPlatformProvider,
} from './platformAuth';

/**
 * Entry of the lazily loaded chunk that holds all of Firebase.
 * @param {object} options Those of `createFirebaseServices` that are the same on every platform.
 * @returns {ReturnType<typeof createFirebaseServices>}
 */
export function createBackend(options) {
  return createFirebaseServices({
    ...options,
    persistence: createPersistence(options.secureStorage),
    signInWithPlatformProvider,
    linkPlatformProvider,
    reauthenticateWithApple,
  });
}
