import {
  buildCreateCommand,
  buildDeleteCommand,
  buildReplyCommand,
  buildUpdateCommand,
  createTimes,
} from './commands.js';
import { createResponder, interceptRequests, loseResponse } from './faults.js';
import { createSeedEvent, SERIES_WITH_EXCEPTIONS, SINGLE_EVENT } from './seedEvents.js';

const TEST_TIMEOUT_MS = 120_000;
const DAILY_SERIES = createSeedEvent('Daily', '2027-02-01', { rule: 'FREQ=DAILY;COUNT=4' });
// Its third instance, on 23 February, has a deleted and an edited occurrence on either side.
const LONG_SERIES = {
  ...SERIES_WITH_EXCEPTIONS,
  rule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=7',
  excludedStarts: [...SERIES_WITH_EXCEPTIONS.excludedStarts, '2027-03-02T10:00:00'],
  overrides: [
    ...SERIES_WITH_EXCEPTIONS.overrides,
    { ...createSeedEvent('Own title', '2027-03-10'), originalStart: '2027-03-09T10:00:00' },
  ],
};
const NEXT_DAY = { times: createTimes('2027-02-04T09:00') };
const MOVE = { title: 'Moved', times: createTimes('2027-02-24T11:00', 'Europe/Amsterdam') };
const NEW_RULE = { rule: 'FREQ=WEEKLY;INTERVAL=1;BYDAY=FR,TU;UNTIL=20270316T120000Z' };

const bindUpdate = (changes, scope) => (event) => buildUpdateCommand(event, changes, scope);
const bindDeletion = (scope) => (event) => buildDeleteCommand(event, scope);

const CASES = [
  ['a creation', SINGLE_EVENT, () => buildCreateCommand(NEXT_DAY)],
  ['a move', SINGLE_EVENT, bindUpdate(MOVE)],
  ['a new rule', SINGLE_EVENT, bindUpdate({ rule: 'FREQ=WEEKLY;COUNT=2' })],
  ['a deletion', SINGLE_EVENT, bindDeletion()],
  ['a move of one occurrence', LONG_SERIES, bindUpdate(MOVE)],
  ['a move of a series', LONG_SERIES, bindUpdate(MOVE, 'all')],
  ['a move of a series by its interval', DAILY_SERIES, bindUpdate(NEXT_DAY, 'all')],
  ['a new title of a series', LONG_SERIES, bindUpdate({ title: 'Renamed' }, 'all')],
  ['a changed rule', LONG_SERIES, bindUpdate(NEW_RULE, 'all')],
  ['a rule that omits the start', SINGLE_EVENT, bindUpdate({ rule: 'FREQ=WEEKLY;BYDAY=FR' })],
  ['a removed rule', LONG_SERIES, bindUpdate({ rule: null }, 'all')],
  ['a split', LONG_SERIES, bindUpdate(MOVE, 'following')],
  ['a deletion of following occurrences', LONG_SERIES, bindDeletion('following')],
  ['a deletion of a series', LONG_SERIES, bindDeletion('all')],
];

export function describeRetries(openCalendar) {
  describe.each(CASES)('%s', (_, seedEvent, buildCommand) => {
    async function prepareCommand(faultIndex, fault) {
      const calendar = await openCalendar([seedEvent]);
      const command = buildCommand((await calendar.listEvents()).slice(0, 3).at(-1));
      const requests = interceptRequests(calendar, ({ index }) => index === faultIndex && fault);
      return { ...calendar, command, requests };
    }
    let requests, originalEvents, expectedEvents;
    beforeAll(async () => {
      const calendar = await prepareCommand();
      originalEvents = await calendar.listSourceEvents();
      await calendar.runCommand(calendar.command);
      expectedEvents = await calendar.listSourceEvents();
      ({ requests } = calendar);
    });

    test(
      'has the same result when any one request fails or loses its response',
      async () => {
        expect(expectedEvents).not.toEqual(originalEvents);
        for (const { index, isWrite } of requests) {
          for (const fault of [createResponder(503), ...(isWrite ? [loseResponse] : [])]) {
            const { runCommand, command, listSourceEvents } = await prepareCommand(index, fault);
            const reason = await runCommand(command).catch((error) => error.reason);
            expect(reason).toBe('providerUnavailable');
            await runCommand(command);
            expect([index, await listSourceEvents()]).toEqual([index, expectedEvents]);
          }
        }
      },
      TEST_TIMEOUT_MS,
    );

    test(
      'changes nothing if it is refused, so that it can be sent again as a new command',
      async () => {
        for (const { index } of requests.slice(requests.findIndex(({ isWrite }) => isWrite))) {
          const calendar = await prepareCommand(index, createResponder(403));
          await calendar.runCommand(calendar.command).catch(async () => {
            expect([index, await calendar.listSourceEvents()]).toEqual([index, originalEvents]);
            await calendar.runCommand({ ...calendar.command, commandId: crypto.randomUUID() });
          });
          expect([index, await calendar.listSourceEvents()]).toEqual([index, expectedEvents]);
        }
      },
      TEST_TIMEOUT_MS,
    );
  });

  test('accepts the retry of a declined invitation, which the source can have removed', async () => {
    const calendar = await openCalendar();
    const meeting = { organiser: 'organiser@example.test', attendees: [{ email: calendar.email }] };
    await calendar.callDriver('addEvents', { events: [{ ...SINGLE_EVENT, ...meeting }] });
    const command = buildReplyCommand((await calendar.listEvents())[0], 'declined');
    interceptRequests(calendar, ({ writeIndex }) => writeIndex === 0 && loseResponse);
    await expect(calendar.runCommand(command)).rejects.toThrow('The response was lost.');
    await expect(calendar.runCommand(command)).resolves.toHaveProperty('eventId');
  });
}
