import { generateKeyPairSync } from 'node:crypto';
import { openStateFile } from '../../control/openStateFile.js';

/** The developer account that the Apple stand-in accepts. */
export const APPLE_CLIENT = {
  teamId: 'DEVTEAM001',
  keyId: 'DEVKEY0001',
  bundleId: 'com.daysheaf.app',
  servicesId: 'development-client',
};

/** Returns the stack's Sign in with Apple key as PEM. */
export const readAppleKey = (stateDirectory) =>
  openStateFile(stateDirectory, 'apple').read().privateKey;

/** Replaces the stack's Sign in with Apple key, and returns its public half. */
export function createAppleKey(stateDirectory) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  openStateFile(stateDirectory, 'apple').write({
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return publicKey;
}
