import { Router } from 'express';
import { ApiError } from '../ApiError.js';
import { findInstance, getItem, updateItem } from '../calendar/items.js';
import { matchesEtag } from '../calendar/matchesEtag.js';
import { normalizeScope } from './createIdentityRouter.js';
import { ACCESS_DENIED, NOT_FOUND } from './errors.js';
import { formatEvent, getEtag, parseItemId } from './formatEvent.js';
import { createDeltaHandler, formatEventList, formatPage, formatView } from './listEvents.js';
import { insertEvent, patchEvent, replyToEvent } from './writeEvents.js';

export const CALENDAR_SCOPE = normalizeScope('Calendars.ReadWrite');

const CALENDAR_PATH = '/me/calendars/:calendarId';
const EVENT_PATH = `${CALENDAR_PATH}/events/:itemId`;

const formatCalendar = ({ id, name, colour, writable }, { email, calendars }) => ({
  id,
  name,
  color: 'auto',
  hexColor: colour?.toLowerCase() ?? '',
  isDefaultCalendar: id === calendars[0].id,
  canEdit: writable,
  owner: { name: email, address: email },
});

const formatCalendarList = (request) =>
  formatPage(request, request.account.calendars, (entry) => formatCalendar(entry, request.account));

function loadCalendar(request, response, next, calendarId) {
  request.calendar = request.account.calendars.find(({ id }) => id === calendarId);
  next(request.calendar ? null : new ApiError(...NOT_FOUND));
}

function loadItem(request, response, next, itemId) {
  const { eventId, originalStartMs } = parseItemId(itemId);
  const event = request.calendar.events.find(({ id }) => id === eventId);
  request.item =
    event && (originalStartMs === null ? getItem(event) : findInstance(event, originalStartMs));
  next(request.item && !request.item.isCancelled ? null : new ApiError(...NOT_FOUND));
}

const createJsonHandler =
  (getBody, status = 200) =>
  (request, response) =>
    response.status(status).json(getBody(request));

const createEventHandler = (getResult, status) =>
  createJsonHandler(
    (request) => formatEvent(getResult(request), request.account.email, request.query),
    status,
  );

const createReplyHandler = (reply) => (request, response) => {
  replyToEvent(request, reply);
  response.status(202).end();
};

function deleteEvent({ item }, response) {
  updateItem(item, { isCancelled: true });
  response.status(204).end();
}

/** Creates the calendar routes of Microsoft Graph v1.0. */
export function createApiRouter(faults) {
  function checkWrite(request, response, next) {
    if (!request.calendar.writable) throw new ApiError(...ACCESS_DENIED);
    if (request.item && !matchesEtag(request, faults, getEtag)) {
      throw new ApiError(
        412,
        'ErrorIrresolvableConflict',
        'The change key does not match the item.',
      );
    }
    next();
  }

  return Router()
    .param('calendarId', loadCalendar)
    .param('itemId', loadItem)
    .use(({ scopes }, response, next) => {
      next(scopes.includes(CALENDAR_SCOPE) ? null : new ApiError(...ACCESS_DENIED));
    })
    .get('/me/calendars', createJsonHandler(formatCalendarList))
    .get('/me/calendarView/delta', createDeltaHandler(faults))
    .get(CALENDAR_PATH, ({ account, calendar }, response) => {
      response.json(formatCalendar(calendar, account));
    })
    .get(`${CALENDAR_PATH}/calendarView`, (request, response) => {
      response.json(formatView(request, request.calendar.events));
    })
    .get(`${EVENT_PATH}/instances`, (request, response) => {
      response.json(formatView(request, [request.item.event]));
    })
    .get(`${CALENDAR_PATH}/events`, createJsonHandler(formatEventList))
    .post(`${CALENDAR_PATH}/events`, checkWrite, createEventHandler(insertEvent, 201))
    .get(
      EVENT_PATH,
      createEventHandler(({ item }) => item),
    )
    .patch(EVENT_PATH, checkWrite, createEventHandler(patchEvent))
    .delete(EVENT_PATH, checkWrite, deleteEvent)
    .post(`${EVENT_PATH}/accept`, checkWrite, createReplyHandler('accepted'))
    .post(`${EVENT_PATH}/tentativelyAccept`, checkWrite, createReplyHandler('tentativelyAccepted'))
    .post(`${EVENT_PATH}/decline`, checkWrite, createReplyHandler('declined'));
}
