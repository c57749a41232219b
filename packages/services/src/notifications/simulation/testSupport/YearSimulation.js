import { PhoneApp } from './PhoneApp.js';
import { createRecord, updateRecord } from '@daysheaf/store';
import { ExpectedState } from './ExpectedState.js';
import { DAY_MS, HOUR_MS, listTransitionDates, MINUTE_MS } from './occurrences.js';
import { RandomRecords } from './RandomRecords.js';

const START_TIME = '2027-01-04T09:00:00Z';
const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kolkata',
  'Pacific/Auckland',
];
// The app runs only at multiples of this, and a run takes no time, so no firing falls inside one.
const TIME_STEP_MS = 5_000;
const EPISODE_WEIGHTS = {
  visitApp: 22,
  editOnLaptop: 14,
  runBackgroundTask: 12,
  answerNotifications: 24,
  leaveUnopened: 4,
  changeZone: 3,
  powerOff: 2,
  forceStop: 2,
};

const isNearTransition = (zone) =>
  listTransitionDates(zone).some((date) => Math.abs(Date.parse(date) - Date.now()) < 14 * DAY_MS);

/** A year of one user's random actions, checked against `ExpectedState` after each run of the app. */
export class YearSimulation {
  /** How often each kind of firing and action occurred. */
  counts = {};
  #history = [];

  /** `profile` has the numbers of `alarms` and `reminders`, `zones`, and `RandomRecords`' options. */
  constructor({ platform, profile, seed }) {
    this.platform = platform;
    this.profile = { zones: ZONES, ...profile };
    this.random = new RandomRecords(seed, profile);
  }

  /** Rejects at the first period with a fault. */
  async run() {
    const { platform, profile, random } = this;
    const timeZone = random.pickItem(profile.zones);
    this.app = await PhoneApp.install({ platform, timeZone, now: START_TIME });
    this.phone = this.app.phone;
    this.expected = new ExpectedState(this.phone);
    for (const collection of ['alarms', 'reminders']) {
      for (let index = 0; index < profile[collection]; index += 1) {
        await this.app.run(this.#createRecord(collection));
      }
    }
    await this.#leaveApp();

    const episodes = Object.entries(EPISODE_WEIGHTS).flatMap(([name, weight]) =>
      Array(weight).fill(name),
    );
    while (Date.now() < Date.parse(START_TIME) + 365 * DAY_MS) {
      await this.#advanceTime(0, random.hasChance(30) ? 10 * MINUTE_MS : 2 * DAY_MS);
      const name = random.pickItem(episodes);
      this.#addEvent(name);
      await this[name]();
    }
    this.#endPeriod();
    return this.counts;
  }

  async visitApp() {
    this.#endPeriod();
    this.app.isOnline = this.random.hasChance(85);
    await this.phone.open({ replaysResponse: this.random.hasChance(20) });
    this.expected.startPeriod({ hasSynced: this.app.isOnline });
    await this.#advanceTime(TIME_STEP_MS, this.random.hasChance(10) ? 3 * MINUTE_MS : TIME_STEP_MS);
    this.#endPeriod();
    if (this.app.isOnline && this.random.hasChance(80)) await this.app.run(this.#createEdit());
    await this.#leaveApp();
  }

  async editOnLaptop() {
    await this.app.runOnLaptop(this.#createEdit());
  }

  async runBackgroundTask() {
    this.#endPeriod();
    this.app.isOnline = this.random.hasChance(85);
    await this.phone.runBackgroundTasks();
    await this.#leaveApp();
  }

  async answerNotifications() {
    let at = this.phone.getNextDeliveryTime();
    while (at < Date.now() + 7 * DAY_MS) {
      await this.phone.advanceTo(at);
      const delivery = this.phone.deliveries.at(-1);
      await this.#advanceTime(0, this.random.hasChance(80) ? 2 * MINUTE_MS : HOUR_MS);
      if (delivery.actions.length === 0) return;
      const firing = this.#endPeriod().get(delivery);
      const action = this.random.pickItem(delivery.actions).identifier;
      this.#addEvent(`${firing.record.collection}.${action}`, firing.record.id);
      // Only Done and an opened app sync.
      this.app.isOnline = action === 'done' || this.platform === 'ios';
      await this.phone.respond(delivery, action, { reachesListeners: !!this.phone.process });
      this.expected.answerFiring(firing, action);
      await this.#leaveApp();
      at = action === 'snooze' ? this.phone.getNextDeliveryTime() : Infinity;
    }
  }

  async leaveUnopened() {
    await this.#advanceTime(7 * DAY_MS, 42 * DAY_MS);
    await this.visitApp();
  }

  async changeZone() {
    const { centre } = this.phone;
    const zone = this.random.pickItem(
      this.profile.zones.filter((other) => other !== centre.timeZone),
    );
    // A stale trigger's result across daylight saving rests on unconfirmed platform behaviour.
    if (![zone, centre.timeZone].some(isNearTransition)) {
      const repeatingSeries = [...centre.requests.values()]
        .filter(({ trigger }) => trigger.type !== 'date')
        .map(({ trigger, content }) => ({
          alarm: this.expected.period.alarms.find(({ label }) => label === content.title),
          weekday: trigger.weekday && (trigger.weekday - 1 || 7),
        }));
      this.expected.period.zoneChange = { at: Date.now(), zone, repeatingSeries };
      this.#addEvent('staleZone', zone);
    }
    centre.setTimeZone(zone);
    if (this.expected.period.zoneChange) await this.#advanceTime(0, 3 * DAY_MS);
    await this[this.random.pickItem(['visitApp', 'runBackgroundTask'])]();
  }

  async powerOff() {
    const outage = { fromMs: Date.now(), toMs: Date.now() + this.#pickDuration(HOUR_MS, DAY_MS) };
    this.expected.period.outage = outage;
    this.phone.powerOffUntil(outage.toMs);
    await this.#advanceTime(0, 3 * DAY_MS);
    await this.visitApp();
  }

  async forceStop() {
    const fromMs = Date.now();
    this.phone.forceStop();
    await this.#advanceTime(HOUR_MS, 3 * DAY_MS);
    if (this.platform === 'android') this.expected.period.outage = { fromMs, toMs: Date.now() };
    await this.visitApp();
  }

  #createRecord(collection) {
    const request = this.random.createRecord(collection, this.phone.centre.timeZone);
    const { deleted, ...fields } = request.fields;
    this.expected.writeRecord(request);
    return createRecord({ ...request, fields });
  }

  #createEdit() {
    const collection = this.random.pickItem(['alarms', 'reminders']);
    const records = [...this.expected.records.values()].filter(
      (record) => record.collection === collection && !record.deleted,
    );
    if (records.length < this.profile[collection]) return this.#createRecord(collection);
    const record = this.random.pickItem(records);
    const { name, fields } = this.random.hasChance(10)
      ? { name: 'delete', fields: { deleted: true } }
      : this.random.pickEdit(record, this.phone.centre.timeZone);
    this.#addEvent(`${collection}.${name}`, `${record.id} ${JSON.stringify(fields)}`);
    this.expected.writeRecord({ collection, id: record.id, fields });
    return updateRecord({ collection, id: record.id, changes: fields });
  }

  async #leaveApp() {
    await this.phone.sendToBackground();
    this.expected.startPeriod({ hasSynced: this.app.isOnline });
    this.app.isOnline = false;
    if (this.random.hasChance(50)) return;
    this.#addEvent('terminate');
    this.phone.terminate();
  }

  #pickDuration(minMs, maxMs) {
    return this.random.getInteger(minMs / TIME_STEP_MS, maxMs / TIME_STEP_MS) * TIME_STEP_MS;
  }

  #advanceTime(minMs, maxMs) {
    return this.phone.advanceTo(Date.now() + this.#pickDuration(minMs, maxMs));
  }

  #addCount(name, count = 1) {
    this.counts[name] = (this.counts[name] ?? 0) + count;
  }

  #addEvent(name, details = '') {
    this.#addCount(name);
    this.#history.push(`${new Date().toISOString()} ${name} ${details}`);
  }

  #endPeriod() {
    const { faults, firingsByDelivery, omissions, refillCount } = this.expected.endPeriod();
    faults.push(...this.app.problems.map(({ eventName, error }) => `${eventName}: ${error.stack}`));
    if (faults.length > 0) {
      const { fromMs, zone } = this.expected.period;
      const heading = `In the period from ${new Date(fromMs).toISOString()} in ${zone}:`;
      const lines = [heading, ...faults.slice(0, 8), 'Last events:', ...this.#history.slice(-8)];
      throw new Error(lines.join('\n'));
    }
    for (const { type, isRequired } of firingsByDelivery.values()) {
      this.#addCount(type);
      if (isRequired) this.#addCount(`${type}.required`);
    }
    omissions.forEach(({ type }) => this.#addCount(`${type}.omitted`));
    this.#addCount('refill', refillCount);
    return firingsByDelivery;
  }
}
