import { randomUUID } from 'node:crypto';
import express from 'express';
import ICAL from 'ical.js';
import { startLoopbackServer } from '../../control/startLoopbackServer.js';
import { getCalendar, removeCalendar } from '../calendar/calendars.js';
import { createFaultInjector } from '../createFaultInjector.js';
import { DEFAULT_PASSWORD } from '../defaultPassword.js';
import { openAccountStore } from '../openAccountStore.js';
import { listObjects, writeObject } from './calendarState.js';
import { createDavRouter } from './createDavRouter.js';
import { createEventDriver } from './createEventDriver.js';
import { createFaultMiddleware } from './createFaultMiddleware.js';

// Joins the objects as text, since one of them can be malformed.
function formatFeed(calendar) {
  const components = listObjects(calendar).flatMap(({ text }) =>
    text.match(/^BEGIN:(VEVENT|VTIMEZONE)$.*?^END:\1$/gms),
  );
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `X-WR-CALNAME:${ICAL.design.icalendar.value.text.toICAL(calendar.name)}`,
    ...(calendar.colour ? [`X-APPLE-CALENDAR-COLOR:${calendar.colour}`] : []),
    ...new Set(components),
    'END:VCALENDAR\r\n',
  ].join('\r\n');
}

function createApp(accounts, faults) {
  const app = express();
  app.get('/published/:calendarId.ics', ({ params }, response) => {
    const isRequested = ({ id }) => id === params.calendarId;
    const account = accounts.list().find(({ calendars }) => calendars.some(isRequested));
    if (!account) return response.sendStatus(404);
    const sendFault = (fault) => response.sendStatus(fault === 'serverError' ? 503 : 429);
    if (faults.interceptRequest({ email: account.email, response, sendFault })) return undefined;
    return response.type('text/calendar').send(formatFeed(account.calendars.find(isRequested)));
  });
  app.use(createFaultMiddleware(faults), (request, response, next) => {
    const { locals } = response;
    locals.account = accounts.find(locals.email);
    if (!locals.account || locals.account.password !== locals.password) {
      return response.set('WWW-Authenticate', 'Basic realm="CalDAV"').sendStatus(401);
    }
    if (['PUT', 'DELETE'].includes(request.method)) response.on('close', accounts.save);
    return next();
  });
  return app.use(createDavRouter());
}

/**
 * Starts a CalDAV server that behaves like iCloud and publishes each calendar as a feed. The user
 * name is the account's e-mail address. docs/stand-ins.md describes `driver`.
 * @param {{port?: number, stateDirectory?: string}} [options]
 * @returns {Promise<{origin: string, port: number, driver: object, stop: () => Promise<void>}>}
 */
export async function startCaldavStandIn({ port, stateDirectory } = {}) {
  const accounts = openAccountStore(stateDirectory, 'caldav');
  const faults = createFaultInjector();
  const server = await startLoopbackServer(createApp(accounts, faults), port);

  function getAccount({ email }) {
    const { password, calendars } = accounts.get(email);
    const feeds = calendars.map(({ id, name }) => [name, `${server.origin}/published/${id}.ics`]);
    return { serverUrl: `${server.origin}/`, password, feedUrls: Object.fromEntries(feeds) };
  }

  const eventDriver = createEventDriver({
    list: (target) => listObjects(getCalendar(accounts, target)),
    write: (target, name, text) => writeObject(getCalendar(accounts, target), name, text),
  });
  const driver = accounts.createDriver({
    ...eventDriver,
    getAccount,
    getFault: faults.getFault,
    setFault: faults.setFault,
    async createAccount({ email, password = DEFAULT_PASSWORD, calendars }) {
      const account = { email, password, calendars: [] };
      accounts.put(account);
      for (const { name, colour, writable = true, events = [] } of calendars) {
        const id = randomUUID();
        account.calendars.push({ id, name, colour, writable, revision: 0, objects: [] });
        await eventDriver.addEvents({ email, calendarName: name, events });
      }
      return getAccount({ email });
    },
    removeCalendar: (target) => removeCalendar(accounts, target),
    revokeAccess({ email, password = randomUUID() }) {
      accounts.get(email).password = password;
    },
  });
  return { ...server, driver };
}
