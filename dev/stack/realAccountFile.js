import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { getStackPath } from './paths.js';

// Every start empties this directory, so no stack inherits the opt-in from an earlier one.
const getSettingsPath = () => getStackPath('backend/realAccounts.json');

/** Lets the stack that is starting reach real providers. */
export function saveRealAccountSettings(settings) {
  writeFileSync(getSettingsPath(), JSON.stringify(settings), { mode: 0o600 });
}

/** Returns the running stack's settings for real providers, or null if it stays on loopback. */
export function loadRealAccountSettings() {
  return existsSync(getSettingsPath()) ? JSON.parse(readFileSync(getSettingsPath())) : null;
}
