import { ALARM_SOUNDS } from '@daysheaf/config';
import { DAY_MS, getDate, getInstant, listAlarmTimes, MINUTE_MS } from './occurrences.js';

const WEEKDAY_SETS = [[], [1, 2, 3, 4, 5], [6, 7], [1, 2, 3, 4, 5, 6, 7], [3], [1, 4, 7]];
// Daylight saving skips or repeats the first three in some zone.
const EDGE_TIMES = ['02:30', '01:30', '00:00', '23:59', '07:00', '07:02'];
const MONTH_END_DATES = ['2024-02-29', '2026-01-31', '2026-03-30', '2026-08-31', '2026-12-29'];

/** Seeded random choices, records and edits. */
export class RandomRecords {
  #state;
  #createdCount = 0;

  /** `profile` can restrict `alarmTimes`, `weekdaySets` and the reminders' `frequencies`. */
  constructor(seed, profile) {
    this.#state = seed;
    this.profile = profile;
  }

  /** Returns an integer from `minimum` to `maximum`, from SplitMix32. */
  getInteger(minimum, maximum) {
    this.#state = (this.#state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.#state ^ (this.#state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return minimum + (((bits ^ (bits >>> 15)) >>> 0) % (maximum - minimum + 1));
  }

  pickItem(items) {
    return items[this.getInteger(0, items.length - 1)];
  }

  hasChance(percentage) {
    return this.getInteger(1, 100) <= percentage;
  }

  /** Returns `{collection, id, fields}` for a new record. */
  createRecord(collection, zone) {
    const id = `${collection}-${++this.#createdCount}`;
    const fields =
      collection === 'reminders'
        ? { title: id, active: true, doneUntil: null, ...this.#pickReminderSchedule(zone) }
        : {
            label: id,
            enabled: true,
            sound: this.pickItem(ALARM_SOUNDS).id,
            snoozeMin: this.getInteger(1, 30),
            maxSnoozes: this.getInteger(0, 3),
            ...this.#pickAlarmSchedule(zone),
          };
    return { collection, id, fields: { ...fields, deleted: false } };
  }

  /** Returns `{name, fields}` for an edit of `record`. */
  pickEdit(record, zone) {
    const edits = record.title
      ? {
          toggle: () => ({ active: !record.active }),
          reschedule: () => this.#pickReminderSchedule(zone),
          rename: () => ({ title: `${record.id} ${this.getInteger(1, 999)}` }),
          markDone: () => ({ doneUntil: Date.now() }),
        }
      : {
          toggle: () => ({ enabled: !record.enabled }),
          reschedule: () => ({ ...this.#pickAlarmSchedule(zone), enabled: true }),
          changeSound: () => ({ sound: this.pickItem(ALARM_SOUNDS).id }),
          ...(record.weekdays.length > 0 && {
            skipNext: () => this.#addException(record, null, zone),
            moveNext: () => this.#addException(record, this.#pickTime(), zone),
          }),
        };
    const name = this.pickItem(Object.keys(edits));
    return { name, fields: edits[name]() };
  }

  #pickTime() {
    if (this.hasChance(30)) return this.pickItem(EDGE_TIMES);
    return new Date(this.getInteger(0, 1439) * MINUTE_MS).toISOString().slice(11, 16);
  }

  #pickFutureDate(maxDayCount, zone) {
    return getDate(Date.now() + this.getInteger(0, maxDayCount) * DAY_MS, zone);
  }

  #pickAlarmSchedule(zone) {
    const { alarmTimes } = this.profile;
    const time = alarmTimes ? this.pickItem(alarmTimes) : this.#pickTime();
    const weekdays = this.pickItem(this.profile.weekdaySets ?? WEEKDAY_SETS);
    const ringAt = getInstant(this.#pickFutureDate(2, zone), time, zone);
    return { time, weekdays, ringAt: weekdays.length > 0 ? null : ringAt, exceptions: [] };
  }

  #addException(alarm, time, zone) {
    const range = { fromMs: Date.now(), toMs: Date.now() + 70 * DAY_MS };
    const [{ date }] = listAlarmTimes(alarm, range, zone);
    const oldestDate = getDate(Date.now() - 2 * DAY_MS, zone);
    const others = alarm.exceptions.filter(({ id }) => id >= oldestDate && id !== date);
    return { exceptions: [...others.slice(-4), { id: date, time }] };
  }

  #pickReminderSchedule(zone) {
    const freq = this.pickItem(
      this.profile.frequencies ?? [null, 'daily', 'weekly', 'monthly', 'yearly'],
    );
    const time = this.#pickTime();
    const hasMonthEnd = ['monthly', 'yearly'].includes(freq) && this.hasChance(70);
    const startDate = hasMonthEnd ? this.pickItem(MONTH_END_DATES) : this.#pickFutureDate(9, zone);
    const weekdays = freq === 'weekly' ? this.pickItem(WEEKDAY_SETS) : [];
    return {
      fireAt: getInstant(startDate, time, zone),
      repeat: freq && { freq, weekdays, startDate, time },
    };
  }
}
