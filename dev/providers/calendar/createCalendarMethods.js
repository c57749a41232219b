import { ServiceError } from '@daysheaf/core';
import { getCalendar, removeCalendar } from './calendars.js';
import { addEvent, expandEvents, getItem, isActive, updateItem } from './items.js';
import { findIanaZone, formatDate, formatInstant, parseInstantMs } from './times.js';

/**
 * @typedef {object} SeedEvent An event as every provider's driver takes it.
 * @property {string} title
 * @property {string} start A date, or a local time `YYYY-MM-DDTHH:mm:ss`, as are the other times.
 * @property {string} end Exclusive.
 * @property {string} [timeZone] An IANA or Windows name; UTC by default.
 * @property {string} [location]
 * @property {string} [notes]
 * @property {string} [rule] An RRULE value.
 * @property {string[]} [excludedStarts]
 * @property {{originalStart: string, start: string, end: string, title?: string}[]} [overrides]
 * @property {string} [organiser] An e-mail address; the account's by default.
 * @property {{email: string, name?: string, response?: string}[]} [attendees]
 * @property {string} [meetingUrl]
 * @property {number[]} [alerts] Minutes before the start.
 * @property {string} [extension] The value of a property that the adapters do not know.
 * @property {boolean} [isMalformed] Whether the event is served with an invalid start or rule.
 */

function parseSeedTimes({ start, end }, timeZone) {
  const [startMs, endMs] = [start, end].map((text) => parseInstantMs(text, timeZone));
  if (!timeZone || !(startMs <= endMs)) {
    throw new ServiceError('invalidArgument', `Invalid start ${start}, end ${end} or timeZone.`);
  }
  return { allDay: !start.includes('T'), startMs, endMs, timeZone };
}

function formatTimes({ allDay, startMs, endMs, timeZone }) {
  const format = (instantMs) =>
    allDay ? formatDate(instantMs, timeZone) : formatInstant(instantMs);
  return { allDay, start: format(startMs), end: format(endMs) };
}

/**
 * Creates the driver methods that read and change calendars as the provider's own app would.
 * @param {object} accounts The result of `openAccountStore`.
 * @param {object} seedFormat Converts between seeds and the provider's format:
 *   `createCalendarId(account)`, `createEvent(seed, {account, calendar, times})`,
 *   `createTextProperties({title, location})` and `readProperties(properties)`.
 */
export function createCalendarMethods(accounts, seedFormat) {
  function getItemByTitle({ title, ...reference }) {
    const event = getCalendar(accounts, reference)
      .events.filter(isActive)
      .find(({ properties }) => seedFormat.readProperties(properties).title === title);
    if (!event) throw new ServiceError('notFound', `No event has the title ${title}.`);
    return getItem(event);
  }

  function addSeed(account, calendar, seed) {
    const { excludedStarts = [], overrides = [], isMalformed } = seed;
    const timeZone = findIanaZone(seed.timeZone ?? 'UTC');
    const times = parseSeedTimes(seed, timeZone);
    const fields = seedFormat.createEvent(seed, { account, calendar, times });
    const { event } = addEvent(calendar, { ...fields, times, isMalformed });
    const getInstance = (start) => getItem(event, parseInstantMs(start, timeZone));
    for (const start of excludedStarts) updateItem(getInstance(start), { isCancelled: true });
    for (const override of overrides) {
      updateItem(getInstance(override.originalStart), {
        times: parseSeedTimes(override, timeZone),
        properties: seedFormat.createTextProperties(override),
      });
    }
  }

  return {
    addCalendar({ email, name, colour, writable = true, events = [] }) {
      const account = accounts.get(email);
      const calendar = {
        id: seedFormat.createCalendarId(account),
        name,
        colour,
        writable,
        events: [],
      };
      account.calendars.push(calendar);
      for (const seed of events) addSeed(account, calendar, seed);
    },
    removeCalendar: (reference) => removeCalendar(accounts, reference),
    addEvents({ events, ...reference }) {
      for (const seed of events)
        addSeed(accounts.get(reference.email), getCalendar(accounts, reference), seed);
    },
    changeEvent({ changes, ...reference }) {
      const item = getItemByTitle(reference);
      updateItem(item, {
        times: parseSeedTimes({ ...formatTimes(item.times), ...changes }, item.times.timeZone),
        properties: seedFormat.createTextProperties(changes),
      });
    },
    removeEvent(reference) {
      updateItem(getItemByTitle(reference), { isCancelled: true });
    },
    listInstances({ from, to, ...reference }) {
      const events = getCalendar(accounts, reference).events.filter(
        ({ isMalformed }) => !isMalformed,
      );
      return expandEvents(events, { fromMs: Date.parse(from), toMs: Date.parse(to) })
        .filter(isActive)
        .map(({ properties, times }) => ({
          ...seedFormat.readProperties(properties),
          ...formatTimes(times),
        }));
    },
  };
}
