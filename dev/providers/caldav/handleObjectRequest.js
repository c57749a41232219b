import ICAL from 'ical.js';
import { findObject, getEtag, listObjects, writeObject } from './calendarState.js';

// Returns the UID of an object that iCloud accepts, else null.
function getValidUid(text) {
  try {
    const calendar = ICAL.Component.fromString(text);
    const events = calendar.getAllSubcomponents('vevent');
    const uids = new Set(events.map((event) => event.getFirstPropertyValue('uid')));
    const hasEnd = (event) => event.hasProperty('dtend') || event.hasProperty('duration');
    const isValid = uids.size === 1 && events.every(hasEnd) && !calendar.hasProperty('method');
    return isValid ? [...uids][0] : null;
  } catch {
    return null;
  }
}

/** Answers a GET, PUT or DELETE of the object `request.params.name`. */
export function handleObjectRequest({ account, calendar, request, takeFault }, response) {
  const { name } = request.params;
  let object = findObject(calendar, name);
  if (!object && request.method !== 'PUT') return response.sendStatus(404);
  if (request.method === 'GET') {
    return response.type('text/calendar').set('ETag', getEtag(object)).send(object.text);
  }
  if (!['PUT', 'DELETE'].includes(request.method)) return response.sendStatus(405);
  if (!calendar.writable) return response.sendStatus(403);

  if (object && takeFault('concurrentChange')) {
    writeObject(calendar, name, object.text);
    object = findObject(calendar, name);
  }
  const expectedEtag = request.get('If-Match');
  if (expectedEtag && expectedEtag !== (object && getEtag(object))) return response.sendStatus(412);
  if (object && request.get('If-None-Match') === '*') return response.sendStatus(412);

  if (request.method === 'PUT') {
    const uid = getValidUid(request.body);
    const isUidTaken = account.calendars
      .flatMap(listObjects)
      .some((other) => other !== object && other.text.includes(`\nUID:${uid}\r`));
    if (!uid || isUidTaken) return response.sendStatus(403);
  }
  writeObject(calendar, name, request.method === 'PUT' ? request.body : null);
  // A server that alters what it stores sends no ETag here.
  return response.status(object ? 204 : 201).end();
}
