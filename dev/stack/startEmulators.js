import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST, PROJECT_ID } from '../ports.js';
import { ROOT_DIRECTORY } from './paths.js';
import { startServerProcess } from './startServerProcess.js';

async function writeFirebaseConfiguration({ workingDirectory, ports, watchSources }) {
  const sourceRulesPath = path.join(ROOT_DIRECTORY, 'firestore.rules');
  const rulesPath = watchSources ? sourceRulesPath : path.join(workingDirectory, 'firestore.rules');
  if (!watchSources) await copyFile(sourceRulesPath, rulesPath);

  const getAddress = (name) => ({ host: LOOPBACK_HOST, port: ports[name] });
  const configuration = {
    firestore: { rules: rulesPath },
    functions: {
      source: path.relative(workingDirectory, path.join(ROOT_DIRECTORY, 'dev/functions')),
      runtime: 'nodejs22',
      ignore: watchSources ? [] : ['*'],
    },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: ports.firestoreWebSocket },
      functions: getAddress('functions'),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      ui: { enabled: false },
      // The rules tests use a project id of their own.
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(workingDirectory, 'firebase.json'), JSON.stringify(configuration));
}

/** Writes CLI settings with no login, no telemetry consent and a fresh message of the day. */
async function writeCliSettings(workingDirectory) {
  await mkdir(path.join(workingDirectory, 'configstore'));
  await writeFile(
    path.join(workingDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
}

/**
 * Starts the Auth, Firestore and Functions emulators on loopback.
 * @param {{servers: object, signal: AbortSignal}} command The context that `runCommand` gives.
 * @param {object} options
 * @param {string} options.workingDirectory An empty directory for configuration and logs.
 * @param {Record<string, number>} options.ports
 * @param {boolean} options.watchSources Whether a changed file reloads the rules and functions.
 * @param {string} [options.importDirectory] An earlier export, loaded if it exists.
 */
export async function startEmulators(
  { servers, signal },
  { workingDirectory, ports, watchSources, importDirectory },
) {
  await writeFirebaseConfiguration({ workingDirectory, ports, watchSources });
  await writeCliSettings(workingDirectory);
  // Holds this stack's hub locator file and worker sockets, whose paths must be short.
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'daysheaf-'));
  servers.add({ stop: () => rm(temporaryDirectory, { recursive: true, force: true }) });

  const emulators = await startServerProcess({
    name: 'The Firebase emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--non-interactive',
      ...(importDirectory && existsSync(importDirectory) ? [`--import=${importDirectory}`] : []),
    ],
    cwd: workingDirectory,
    environment: {
      XDG_CONFIG_HOME: workingDirectory,
      TMPDIR: temporaryDirectory,
      NO_UPDATE_NOTIFIER: '1',
      // The CLI runs `npm show firebase-functions` at every start.
      npm_config_offline: 'true',
      npm_config_update_notifier: 'false',
      // Without this, functions are discovered through a server that listens on all interfaces.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      VSCODE_WEBHOOK_PORT: String(ports.closed),
    },
    logPath: path.join(workingDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
    signal,
  });
  servers.add(emulators);
}
