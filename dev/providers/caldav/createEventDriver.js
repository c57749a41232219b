import { randomUUID } from 'node:crypto';
import { ServiceError } from '@daysheaf/core';
import ICAL from 'ical.js';
import { createSeedObject, createTimeProperty } from './createSeedObject.js';
import { listObjectInstances } from './listObjectInstances.js';

function changeObject(text, { title, location, start, end }) {
  const calendar = ICAL.Component.fromString(text);
  const event = calendar
    .getAllSubcomponents('vevent')
    .find((component) => !component.hasProperty('recurrence-id'));
  const timeZone = event.getFirstProperty('dtstart').getParameter('tzid');
  const properties = [
    title !== undefined && ['summary', {}, 'text', title],
    location !== undefined && ['location', {}, 'text', location],
    start && createTimeProperty('dtstart', start, timeZone),
    end && createTimeProperty('dtend', end, timeZone),
  ];
  for (const property of properties.filter(Boolean)) {
    event.removeAllProperties(property[0]);
    event.addProperty(new ICAL.Property(property));
  }
  return calendar.toString();
}

/**
 * Creates the driver methods that read and change events, for any store of calendar objects.
 * @param {object} objects Each function's first parameter is `{email, calendarName}`.
 * @param {(calendar: object) => Promise<{name: string, text: string}[]>} objects.list
 * @param {(calendar: object, name: string, text: string | null) => Promise<void>} objects.write
 *   Null deletes the object.
 */
export function createEventDriver({ list, write }) {
  async function getObject({ title, ...calendar }) {
    const titleLine = ICAL.stringify.property(['summary', {}, 'text', title], undefined, true);
    const object = (await list(calendar)).find(({ text }) =>
      text
        .replace(/\r?\n /g, '')
        .split(/\r?\n/)
        .includes(titleLine),
    );
    if (!object) throw new ServiceError('notFound', `No event has the title ${title}.`);
    return object;
  }

  return {
    async addEvents({ events, ...calendar }) {
      for (const event of events) {
        // Names with characters that need escaping, and without `.ics`, occur on real servers.
        await write(calendar, `${randomUUID()}@seed`, createSeedObject(event, calendar.email));
      }
    },
    async changeEvent({ changes, ...target }) {
      const { name, text } = await getObject(target);
      await write(target, name, changeObject(text, changes));
    },
    async removeEvent(target) {
      await write(target, (await getObject(target)).name, null);
    },
    async listInstances({ from, to, ...calendar }) {
      const range = { fromMs: Date.parse(from), toMs: Date.parse(to) };
      return (await list(calendar))
        .flatMap(({ text }) => listObjectInstances(text, range) ?? [])
        .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
    },
  };
}
