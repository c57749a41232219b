import which from 'which';
import { LOOPBACK_HOST } from '../ports.js';
import { CommandError } from './CommandError.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Returns Playwright's launch options for a browser that can reach only loopback: the one that
 * `CHROMIUM_PATH` names, or else Chromium on PATH. Throws a one-line message if there is none.
 * @returns {{executablePath: string, args: string[]}}
 */
export function getChromiumLaunchOptions() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      'Chromium was not found: put "chromium" on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return {
    executablePath,
    args: [
      // WebAuthn refuses an IP address as the page's host.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}, EXCLUDE localhost`,
      '--no-proxy-server',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
