import {
  expandFields,
  getEventFields,
  getSeriesChanges,
  pickFields,
  ServiceError,
  splitSeries,
} from '@daysheaf/core';

const DEFAULT_FIELDS = { location: '', notes: '', rule: null, alerts: [] };
const DEFAULT_PROPERTIES = {
  uid: null,
  attendees: [],
  meetingUrl: null,
  isBusy: true,
  canEdit: true,
};

const createAttendee = (email) => ({
  email,
  name: '',
  response: 'needsAction',
  isOrganiser: false,
  isSelf: false,
});

/** The single events and series of one account at an in-memory provider. */
export class MemoryEvents {
  #events = [];
  #createdCount = 0;

  /** Takes `EventFields`, `calendarId` and any properties of an `ExternalEvent`; returns the id. */
  add(event) {
    const eventId = `event-${++this.#createdCount}`;
    this.#events.push({
      ...DEFAULT_FIELDS,
      ...DEFAULT_PROPERTIES,
      ...event,
      eventId,
      exceptions: {},
    });
    return eventId;
  }

  /** Returns the stored event with `title`. Assign to it to change the event at its source. */
  find(title) {
    return this.#events.find((event) => event.title === title);
  }

  /** Returns the `ExternalEvent` of each instance of a calendar in `range`. */
  listInstances(calendarId, range) {
    return this.#events
      .filter((event) => event.calendarId === calendarId)
      .flatMap((event) =>
        expandFields(event, range)
          .filter(({ recurrenceId }) => event.exceptions[recurrenceId] !== null)
          .map((instance) => {
            const exception = event.exceptions[instance.recurrenceId];
            const { calendarId, exceptions, times, guests, ...properties } = {
              ...event,
              ...exception,
            };
            const attendees = guests?.map(createAttendee) ?? properties.attendees;
            return {
              ...properties,
              ...times,
              ...instance,
              ...exception?.times,
              attendees,
              instanceId: null,
            };
          }),
      );
  }

  /** Applies the argument of `runCalendarCommand`, and returns the `eventId` of its result. */
  applyCommand({ type, calendarId, fields, target, scope, changes, base = {}, response }) {
    if (type === 'create') return this.add({ ...fields, calendarId });
    const instance = this.#readInstance(calendarId, target, base);
    const event = this.#events.find(({ eventId }) => eventId === target.eventId);
    const reply = (attendee) => (attendee.isSelf ? { ...attendee, response } : attendee);
    const update = {
      update: changes,
      reply: { attendees: instance.attendees.map(reply) },
      delete: null,
    }[type];
    const { recurrenceId } = target;
    if (recurrenceId && scope === 'this') {
      event.exceptions[recurrenceId] = update && { ...event.exceptions[recurrenceId], ...update };
      return event.eventId;
    }

    const occurrence = { times: getEventFields(instance).times, recurrenceId };
    const applyUpdate = (series) => ({
      ...series,
      ...getSeriesChanges({ series, occurrence, changes: update }),
    });
    const { headRule, tail } =
      scope === 'following' ? splitSeries({ series: event, recurrenceId }) : {};
    if (headRule) {
      event.rule = headRule;
      return update && this.add({ ...event, ...applyUpdate(tail) });
    }
    if (update) return Object.assign(event, applyUpdate(event)).eventId;
    this.#events = this.#events.filter((other) => other !== event);
    return null;
  }

  #readInstance(calendarId, { eventId, recurrenceId, start }, base) {
    const fromMs = Date.parse(recurrenceId ?? start);
    const instance = this.listInstances(calendarId, { fromMs, toMs: fromMs + 1 }).find(
      (other) => other.eventId === eventId && other.recurrenceId === recurrenceId,
    );
    if (!instance) throw new ServiceError('notFound', 'The source has no event for target.');
    const current = pickFields(getEventFields(instance), Object.keys(base));
    if (JSON.stringify(current) !== JSON.stringify(base)) {
      throw new ServiceError('conflict', 'The event differs from base.', { details: { current } });
    }
    return instance;
  }
}
