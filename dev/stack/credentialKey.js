import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const getKeyPath = (stateDirectory) => path.join(stateDirectory, 'credential.key');

/** Generates the key that encrypts a stack's account credentials, unless the stack has one. */
export function generateCredentialKey(stateDirectory) {
  const keyPath = getKeyPath(stateDirectory);
  if (existsSync(keyPath)) return;
  writeFileSync(keyPath, randomBytes(32).toString('base64'), { mode: 0o600 });
}

/** Returns the key that `generateCredentialKey` wrote. */
export function readCredentialKey(stateDirectory) {
  return readFileSync(getKeyPath(stateDirectory), 'utf8');
}
