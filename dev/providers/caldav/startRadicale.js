import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request as sendRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import escapeHtml from 'escape-html';
import express from 'express';
import { startLoopbackServer } from '../../control/startLoopbackServer.js';
import { getOrigin, LOOPBACK_HOST } from '../../ports.js';
import { startServerProcess } from '../../stack/startServerProcess.js';
import { createFaultInjector } from '../createFaultInjector.js';
import { createEventDriver } from './createEventDriver.js';
import { createFaultMiddleware } from './createFaultMiddleware.js';
import { formatElement } from './davXml.js';

const DRIVER_USER = 'driver';
const READ_ONLY_PREFIX = 'shared-';

// Each rule is `[user, collection, permissions]`, and the first match applies.
const RIGHTS = [
  [DRIVER_USER, '.*', 'RrWw'],
  ['.+', '', 'R'],
  ['.+', `{user}/${READ_ONLY_PREFIX}[^/]+`, 'r'],
  ['.+', '{user}(/[^/]+)?', 'RrWw'],
].map(
  ([user, collection, permissions], index) =>
    `[${index}]\nuser: ${user}\ncollection: ${collection}\npermissions: ${permissions}\n`,
);

async function startProcess(directory) {
  const [rightsPath, logPath] = ['rights', 'log'].map((name) => path.join(directory, name));
  writeFileSync(rightsPath, RIGHTS.join(''));
  const { stop } = await startServerProcess({
    name: 'Radicale',
    command: [
      'radicale',
      `--server-hosts=${LOOPBACK_HOST}:0`,
      `--storage-filesystem-folder=${directory}`,
      '--auth-type=htpasswd',
      `--auth-htpasswd-filename=${path.join(directory, 'users')}`,
      '--auth-htpasswd-encryption=plain',
      '--auth-delay=0',
      '--rights-type=from_file',
      `--rights-file=${rightsPath}`,
      '--logging-level=info',
      // Without a value, this ignores the system's and the user's configuration.
      '--config',
    ],
    logPath,
    readyPattern: /Radicale server ready/,
  });
  const [, port] = /Listening on .*:(\d+)/.exec(readFileSync(logPath, 'utf8'));
  return { origin: getOrigin(port), stop };
}

// Corrupts the ETag or the sync token on the way, so that the refusal is Radicale's own.
function createProxy(origin, faults) {
  const readBody = express.text({ type: () => true });
  return express().use(createFaultMiddleware(faults), readBody, (request, response) => {
    const { takeFault } = response.locals;
    const { method, headers } = request;
    let { body = '' } = request;
    if (headers['if-match'] && takeFault('concurrentChange')) headers['if-match'] = '"stale"';
    if (body.includes('sync-collection') && takeFault('expiredCursor')) {
      body = body.replace(/[\da-f]{64}/, '0'.repeat(64));
    }
    sendRequest(origin + request.url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    )
      .on('error', () => response.destroy())
      .end(body);
  });
}

/**
 * Starts Radicale with temporary storage, behind a proxy that injects faults. Its `driver` has the
 * methods of the stand-in's that the adapter contract uses.
 * @returns {Promise<{origin: string, port: number, driver: object, stop: () => Promise<void>}>}
 */
export async function startRadicale() {
  const directory = mkdtempSync(path.join(tmpdir(), 'daysheaf-radicale-'));
  const passwords = new Map();
  function setPassword({ email, password = randomUUID() }) {
    const lines = [...passwords.set(email, password)].map((entry) => entry.join(':'));
    writeFileSync(path.join(directory, 'users'), lines.join('\n'));
  }
  setPassword({ email: DRIVER_USER });
  const radicale = await startProcess(directory);
  const faults = createFaultInjector();
  const proxy = await startLoopbackServer(createProxy(radicale.origin, faults));

  async function sendAsDriver(method, resourcePath, body) {
    const headers = {
      Authorization: `Basic ${btoa(`${DRIVER_USER}:${passwords.get(DRIVER_USER)}`)}`,
    };
    const response = await fetch(radicale.origin + resourcePath, { method, headers, body });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${resourcePath} gave ${response.status}: ${text}`);
  }

  const pathsByCalendar = new Map();
  const getPath = ({ email, calendarName }) => pathsByCalendar.get(`${email} ${calendarName}`);
  const eventDriver = createEventDriver({
    list(calendar) {
      const calendarDirectory = path.join(directory, 'collection-root', getPath(calendar));
      return readdirSync(calendarDirectory)
        .filter((name) => !name.startsWith('.'))
        .map((name) => ({ name, text: readFileSync(path.join(calendarDirectory, name), 'utf8') }));
    },
    write: (calendar, name, text) =>
      sendAsDriver(text === null ? 'DELETE' : 'PUT', getPath(calendar) + name, text),
  });

  async function createAccount({ email, password, calendars }) {
    setPassword({ email, password });
    await sendAsDriver('MKCOL', `/${email}/`);
    for (const { name, colour, writable = true, events = [] } of calendars) {
      const calendarPath = `/${email}/${writable ? '' : READ_ONLY_PREFIX}${randomUUID()}/`;
      pathsByCalendar.set(`${email} ${name}`, calendarPath);
      const properties =
        formatElement('displayname', escapeHtml(name)) +
        (colour ? formatElement('calendar-color', `${colour}FF`) : '');
      const body = formatElement('mkcalendar', formatElement('set', `<prop>${properties}</prop>`));
      await sendAsDriver('MKCALENDAR', calendarPath, body);
      await eventDriver.addEvents({ email, calendarName: name, events });
    }
    return { serverUrl: `${proxy.origin}/` };
  }

  return {
    ...proxy,
    driver: {
      ...eventDriver,
      createAccount,
      removeCalendar: (calendar) => sendAsDriver('DELETE', getPath(calendar)),
      revokeAccess: setPassword,
      setFault: faults.setFault,
    },
    async stop() {
      await Promise.all([proxy.stop(), radicale.stop()]);
      rmSync(directory, { recursive: true });
    },
  };
}
