import { CALENDAR_SYNC } from '@daysheaf/config';
import {
  getDateRange,
  getEventChunkPath,
  getEventIndexPath,
  getLocalDate,
  getOrCompute,
  overlapsRange,
  shiftDate,
} from '@daysheaf/core';
import { MemoryEvents } from './memoryEvents.js';

const { pastMonthCount, futureMonthCount } = CALENDAR_SYNC;
const hashesByContent = new Map();

const getHash = (...content) =>
  getOrCompute(hashesByContent, JSON.stringify(content), () => `hash-${hashesByContent.size}`);
const getMonthRange = (month) => getDateRange(`${month}-01`, { months: 1 }, 'UTC');

/** A connected account on the in-memory server: its events at the source, and their cache. */
export class MemoryProvider {
  #account;
  #getNowMs;
  #months = [];
  #chunkPaths = [];
  #resultsByCommandId = new Map();

  events = new MemoryEvents();

  /**
   * Connects an account. Its events reach devices after `sync`.
   * @param {import('./memoryAccount.js').MemoryAccount} account
   * @param {object} [options] Its other properties are fields of the account record.
   * @param {object[]} [options.calendars] Fields of the provider calendars; the first is primary.
   * @param {() => number} [options.getNowMs]
   */
  constructor(
    account,
    { calendars = [{ name: 'Work' }], getNowMs = () => Date.now(), ...fields } = {},
  ) {
    this.#account = account;
    this.#getNowMs = getNowMs;
    this.id = `account-${account.providers.size + 1}`;
    this.calendarIds = calendars.map((calendar, index) => `${this.id}-calendar-${index + 1}`);
    account.providers.set(this.id, this);
    const address = `${this.id}@example.test`;
    this.updateAccount({
      provider: 'google',
      kind: 'calendar',
      label: address,
      address,
      status: 'ok',
      ...fields,
    });
    calendars.forEach((calendar, index) => {
      const id = this.calendarIds[index];
      const defaults = {
        externalId: id,
        colour: '#3B82F6',
        writable: true,
        isPrimary: index === 0,
      };
      this.updateCalendar(id, { ...defaults, accountId: this.id, ...calendar });
    });
  }

  /** Changes the account record, such as its `status`. */
  updateAccount(changes) {
    this.#updateRecord('accounts', this.id, changes);
  }

  /** Changes a calendar record, such as its `failureReason`. */
  updateCalendar(calendarId, changes) {
    this.#updateRecord('providerCalendars', calendarId, changes);
  }

  /** Writes the cache of the window, of `extraMonths` and of the months of earlier syncs. */
  sync(extraMonths = []) {
    const today = getLocalDate(this.#getNowMs(), 'UTC');
    const windowMonths = Array.from({ length: pastMonthCount + 1 + futureMonthCount }, (_, index) =>
      shiftDate(today, { months: index - pastMonthCount }).slice(0, 7),
    );
    const months = (this.#months = [
      ...new Set([...this.#months, ...windowMonths, ...extraMonths]),
    ].sort());
    const { cacheDocuments, user } = this.#account;
    for (const path of this.#chunkPaths.splice(0)) cacheDocuments.delete(path);

    const chunks = {};
    for (const chunk of this.calendarIds.flatMap((calendarId) => this.#createChunks(calendarId))) {
      const chunkId = getHash(chunk);
      chunks[chunkId] = { calendarId: chunk.calendarId, month: chunk.month };
      this.#chunkPaths.push(getEventChunkPath(user.uid, chunkId));
      cacheDocuments.set(this.#chunkPaths.at(-1), chunk);
    }
    const hash = getHash(months, chunks);
    cacheDocuments.set(getEventIndexPath(user.uid, this.id), { hash, months, chunks });
    this.updateAccount({ eventIndexHash: hash, lastSyncAt: this.#getNowMs() });
  }

  /** Applies a command once per `commandId`, and syncs. */
  runCommand(command) {
    try {
      return getOrCompute(this.#resultsByCommandId, command.commandId, () => ({
        eventId: this.events.applyCommand(command),
      }));
    } finally {
      this.sync();
    }
  }

  disconnect() {
    this.#account.purgeRecord('accounts', this.id);
    for (const id of this.calendarIds) this.#account.purgeRecord('providerCalendars', id);
  }

  #createChunks(calendarId) {
    const { fromMs } = getMonthRange(this.#months[0]);
    const { toMs } = getMonthRange(this.#months.at(-1));
    const instances = this.events.listInstances(calendarId, { fromMs, toMs });
    return this.#months.flatMap((month) => {
      const range = getMonthRange(month);
      const events = instances.filter(({ start, end }) =>
        overlapsRange({ startMs: Date.parse(start), endMs: Date.parse(end) }, range),
      );
      return events.length > 0
        ? { accountId: this.id, calendarId, month, eventsJson: JSON.stringify(events) }
        : [];
    });
  }

  #updateRecord(collection, id, changes) {
    const fields = { ...this.#account.getRecord(collection, id), ...changes };
    this.#account.writeRecords([{ collection, id, fields }], this.#getNowMs());
  }
}
