import { Router } from 'express';
import { ApiError } from '../ApiError.js';
import { findInstance, getItem, updateItem } from '../calendar/items.js';
import { matchesEtag } from '../calendar/matchesEtag.js';
import { parseInstantMs } from '../calendar/times.js';
import {
  CALENDAR_TIME_ZONE,
  DEFAULT_REMINDERS,
  formatEvent,
  getEtag,
  getItemId,
} from './formatEvent.js';
import { createListHandler, selectPage, sendInstances } from './listEvents.js';
import { requireScope } from './scopes.js';
import { insertEvent, patchEvent } from './writeEvents.js';

const CALENDAR_LIST_PATH = '/users/me/calendarList';
const EVENTS_PATH = '/calendars/:calendarId/events';
const EVENT_PATH = `${EVENTS_PATH}/:itemId`;

const formatCalendar = ({ id, name, colour, writable }, { email }) => ({
  kind: 'calendar#calendarListEntry',
  id,
  ...(id === email ? { summary: id, summaryOverride: name, primary: true } : { summary: name }),
  timeZone: CALENDAR_TIME_ZONE,
  backgroundColor: colour?.toLowerCase(),
  accessRole: writable ? 'owner' : 'reader',
  defaultReminders: DEFAULT_REMINDERS,
});

function loadCalendar(request, response, next, calendarId) {
  const { email, calendars } = request.account;
  request.calendar = calendars.find(
    ({ id }) => id === (calendarId === 'primary' ? email : calendarId),
  );
  next(request.calendar ? null : new ApiError(404, 'notFound', 'Not Found'));
}

function loadItem(request, response, next, itemId) {
  const [eventId, originalStart] = itemId.split('_');
  const event = request.calendar.events.find(({ id }) => id === eventId);
  request.item =
    event &&
    (originalStart
      ? findInstance(event, parseInstantMs(originalStart, event.times.timeZone))
      : getItem(event));
  const isFound = request.item && getItemId(request.item) === itemId;
  next(isFound ? null : new ApiError(404, 'notFound', 'Not Found'));
}

function deleteEvent({ item }, response) {
  if (item.isCancelled) throw new ApiError(410, 'deleted', 'Resource has been deleted');
  updateItem(item, { isCancelled: true });
  response.status(204).end();
}

const createEventHandler = (getResult) => (request, response) =>
  response.json(formatEvent(getResult(request), request.calendar));

/** Creates the routes of the Google Calendar API v3. */
export function createApiRouter(faults) {
  function checkWrite(request, response, next) {
    if (!request.calendar.writable) {
      const message = 'You need to have writer access to this calendar.';
      throw new ApiError(403, 'requiredAccessLevel', message);
    }
    if (request.item && !matchesEtag(request, faults, getEtag)) {
      throw new ApiError(412, 'conditionNotMet', 'Precondition Failed');
    }
    next();
  }

  return Router()
    .param('calendarId', loadCalendar)
    .param('itemId', loadItem)
    .use(CALENDAR_LIST_PATH, requireScope('calendar.calendarlist.readonly'))
    .use('/calendars', requireScope('calendar.events'))
    .get(CALENDAR_LIST_PATH, ({ account, query }, response) => {
      const entries = account.calendars.map((calendar) => formatCalendar(calendar, account));
      response.json({ kind: 'calendar#calendarList', ...selectPage(entries, query) });
    })
    .get(`${CALENDAR_LIST_PATH}/:calendarId`, ({ account, calendar }, response) => {
      response.json(formatCalendar(calendar, account));
    })
    .get(EVENTS_PATH, createListHandler(faults))
    .post(EVENTS_PATH, checkWrite, createEventHandler(insertEvent))
    .get(
      EVENT_PATH,
      createEventHandler(({ item }) => item),
    )
    .get(`${EVENT_PATH}/instances`, sendInstances)
    .patch(EVENT_PATH, checkWrite, createEventHandler(patchEvent))
    .delete(EVENT_PATH, checkWrite, deleteEvent);
}
