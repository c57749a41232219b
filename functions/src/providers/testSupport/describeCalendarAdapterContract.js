import { describeConcurrentChanges } from './describeConcurrentChanges.js';
import { describeEventCommands } from './describeEventCommands.js';
import { describeEventReading } from './describeEventReading.js';
import { describeRetries } from './describeRetries.js';
import { describeSeriesCommands } from './describeSeriesCommands.js';
import { describeSeriesConflicts } from './describeSeriesConflicts.js';
import { describeSeriesSchedules } from './describeSeriesSchedules.js';
import { describeServerFaults } from './describeServerFaults.js';
import { describeSync } from './describeSync.js';
import { openTestCalendar } from './openTestCalendar.js';

/**
 * Declares the tests that every writable calendar adapter must pass.
 * @param {object} options
 * @param {string} options.provider
 * @param {(connection: object) => object} options.createAdapter
 * @param {() => Promise<{driver: object, stop: Function}>} options.startServer
 * @param {(server: object, account: object) => {baseUrl: string, fetch: Function}} options.connect
 *   One from connections.js.
 * @param {boolean} [options.supportsFaults] Whether the driver has `setFault`.
 */
export function describeCalendarAdapterContract({
  startServer,
  supportsFaults = true,
  ...options
}) {
  let server;
  beforeAll(async () => {
    server = await startServer({});
  });
  afterAll(() => server.stop());

  const openCalendar = (events, calendarOptions) =>
    openTestCalendar({ ...options, server }, events, calendarOptions);
  describe('sync', () => describeSync(openCalendar));
  describe('reading events', () => describeEventReading(openCalendar));
  describe('commands', () => describeEventCommands(openCalendar));
  describe('commands on a series', () => describeSeriesCommands(openCalendar));
  describe('schedules of a series', () => describeSeriesSchedules(openCalendar));
  describe('concurrent changes', () => describeConcurrentChanges(openCalendar));
  describe('concurrent changes to a series', () => describeSeriesConflicts(openCalendar));
  describe('retries', () => describeRetries(openCalendar));
  if (supportsFaults) describe('server faults', () => describeServerFaults(openCalendar));
}
