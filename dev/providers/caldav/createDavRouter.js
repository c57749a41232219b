import escapeHtml from 'escape-html';
import express from 'express';
import { getObjectProperties, getSyncToken, listObjects } from './calendarState.js';
import { CALDAV, formatElement, parseDavRequest, sendMultistatus } from './davXml.js';
import { handleObjectRequest } from './handleObjectRequest.js';
import { handleReport } from './handleReport.js';

const formatHrefs = (...hrefs) => hrefs.map((href) => formatElement('href', href)).join('');
const formatType = (name, namespace = CALDAV) =>
  formatElement('collection') + formatElement(name, '', namespace);

// The members of an iCloud calendar home that hold no events.
const OTHER_COLLECTIONS = {
  inbox: { resourcetype: formatType('schedule-inbox') },
  outbox: { resourcetype: formatType('schedule-outbox') },
  notification: { resourcetype: formatType('notification', 'http://calendarserver.org/ns/') },
  tasks: {
    resourcetype: formatType('calendar'),
    displayname: 'Reminders',
    'supported-calendar-component-set': '<comp name="VTODO"/>',
  },
};

const getCalendarProperties = (calendar) => ({
  resourcetype: formatType('calendar'),
  displayname: escapeHtml(calendar.name),
  'calendar-color': calendar.colour && `${calendar.colour}FF`,
  'supported-calendar-component-set': '<comp name="VEVENT"/>',
  'current-user-privilege-set': ['read', ...(calendar.writable ? ['write'] : [])]
    .map((name) => `<privilege><${name}/></privilege>`)
    .join(''),
  getctag: calendar.revision,
  'sync-token': getSyncToken(calendar),
});

// `listMembers` returns `[relative href, properties]` pairs, for Depth 1.
function sendProperties({ request, principalPath }, properties, listMembers = () => []) {
  const { formatEntry } = parseDavRequest(request.body);
  const ownProperties = { 'current-user-principal': formatHrefs(principalPath), ...properties };
  const members = request.get('Depth') === '0' ? [] : listMembers();
  sendMultistatus(request.res, [
    formatEntry(request.path, ownProperties),
    ...members.map(([href, memberProperties]) =>
      formatEntry(request.path + href, memberProperties),
    ),
  ]);
}

/**
 * Creates the CalDAV routes, with iCloud's paths. They need `account` and `takeFault(fault)` in
 * `response.locals`.
 */
export function createDavRouter() {
  const router = express.Router({ strict: true });
  router.use(express.text({ type: () => true, limit: '10mb' }), (request, { locals }, next) => {
    const rootPath = `/${encodeURIComponent(locals.account.email)}`;
    const paths = { principalPath: `${rootPath}/principal/`, homePath: `${rootPath}/calendars/` };
    Object.assign(locals, { request, ...paths });
    next();
  });
  router.param('email', (request, response, next, email) =>
    email === response.locals.account.email ? next() : response.sendStatus(403),
  );
  router.param('calendarId', (request, response, next, calendarId) => {
    const { locals } = response;
    locals.calendar = locals.account.calendars.find(({ id }) => id === calendarId);
    return locals.calendar ? next() : response.sendStatus(404);
  });

  router.get('/.well-known/caldav', (request, response) => response.sendStatus(400));
  router.propfind('/.well-known/caldav', (request, response) => response.redirect(301, '/'));
  router.propfind('/', (request, { locals }) => sendProperties(locals, {}));

  router.propfind('/:email/principal/', (request, response) => {
    if (request.get('Depth') !== '0') return response.sendStatus(400);
    const { account, principalPath, homePath } = response.locals;
    return sendProperties(response.locals, {
      'calendar-home-set': formatHrefs(`http://${request.host}${homePath}`),
      'calendar-user-address-set': formatHrefs(
        principalPath,
        `mailto:${escapeHtml(account.email)}`,
      ),
    });
  });

  router.propfind('/:email/calendars/', (request, { locals }) =>
    sendProperties(locals, { resourcetype: formatElement('collection') }, () => [
      ...Object.entries(OTHER_COLLECTIONS).map(([id, properties]) => [`${id}/`, properties]),
      ...locals.account.calendars.map((item) => [`${item.id}/`, getCalendarProperties(item)]),
    ]),
  );

  router
    .route('/:email/calendars/:calendarId/')
    .propfind((request, { locals }) =>
      sendProperties(locals, getCalendarProperties(locals.calendar), () =>
        listObjects(locals.calendar).map((item) => [
          encodeURI(item.name),
          getObjectProperties(item),
        ]),
      ),
    )
    .report(({ path, body }, response) =>
      handleReport({ ...response.locals, path, davRequest: parseDavRequest(body) }, response),
    );

  router.all('/:email/calendars/:calendarId/:name', (request, response) =>
    handleObjectRequest(response.locals, response),
  );
  return router;
}
