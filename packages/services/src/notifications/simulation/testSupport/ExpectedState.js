import { compareFirings } from './compareFirings.js';
import { listExpectedFirings } from './listExpectedFirings.js';
import { MINUTE_MS } from './occurrences.js';

const REMINDER_SNOOZE_MS = 10 * MINUTE_MS;

function isSnoozeValid(record, { occurrenceAt }) {
  if (record.deleted || !(record.enabled ?? record.active)) return false;
  if (!record.title) return true;
  return occurrenceAt > record.doneUntil && (!!record.repeat || occurrenceAt === record.fireAt);
}

/** What the server and the phone should hold, kept from the user's actions alone. */
export class ExpectedState {
  /** The server's records by id. */
  records = new Map();
  /** The current period, as `listExpectedFirings` takes it. */
  period;
  #phoneRecords = new Map();
  #snoozes = new Map();
  #answerTimes = {};

  constructor(phone) {
    this.phone = phone;
  }

  writeRecord({ collection, id, fields }) {
    this.records.set(id, { collection, id, ...this.records.get(id), ...fields });
  }

  answerFiring({ record, snoozeCount, occurrenceAt }, action) {
    const { id, title, snoozeMin } = record;
    this.#snoozes.delete(id);
    this.#answerTimes[id] = Date.now();
    if (action === 'snooze' && title) {
      this.#snoozes.set(id, { at: Date.now() + REMINDER_SNOOZE_MS, occurrenceAt });
    } else if (action === 'snooze') {
      const at = Date.now() + snoozeMin * MINUTE_MS;
      this.#snoozes.set(id, { at, snoozeCount: snoozeCount + 1 });
    }
  }

  /** Records that the app has just run. */
  startPeriod({ hasSynced }) {
    if (hasSynced) this.#phoneRecords = new Map(this.records);
    for (const [id, snooze] of this.#snoozes) {
      if (!isSnoozeValid(this.#phoneRecords.get(id), snooze)) this.#snoozes.delete(id);
    }
    const records = [...this.#phoneRecords.values()].filter(({ deleted }) => !deleted);
    this.period = {
      platform: this.phone.platform,
      fromMs: Date.now(),
      zone: this.phone.centre.timeZone,
      isInForeground: this.phone.isInForeground,
      alarms: records.filter(({ enabled }) => enabled),
      reminders: records.filter(({ active }) => active),
      snoozes: [...this.#snoozes].map(([id, snooze]) => ({
        ...snooze,
        record: this.#phoneRecords.get(id),
      })),
      answerTimes: { ...this.#answerTimes },
    };
  }

  /** Consumes the period's deliveries, and returns the result of `compareFirings`. */
  endPeriod() {
    const period = { ...this.period, toMs: Date.now() };
    const deliveries = this.phone.deliveries.splice(0);
    return compareFirings(deliveries, listExpectedFirings(period), period);
  }
}
