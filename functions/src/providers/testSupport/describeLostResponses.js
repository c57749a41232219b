import { ServiceError } from '@daysheaf/core';
import {
  buildCreateCommand,
  buildDeleteCommand,
  buildUpdateCommand,
  createTimes,
} from './commands.js';
import { expectEvents, formatEvents } from './openTestCalendar.js';
import { createSeedEvent } from './seedEvents.js';

const SEED_EVENTS = [
  createSeedEvent('Single', '2027-01-20'),
  createSeedEvent('Daily', '2027-02-01', { rule: 'FREQ=DAILY;COUNT=4' }),
];
const NEXT_DAY = { times: createTimes('2027-02-04T09:00') };
const LATER_TIME = { times: createTimes('2027-02-03T13:00') };

// `single` is the event of 20 January, and `occurrence` the series' third, on 3 February.
const COMMAND_BUILDERS = {
  'a creation': () => buildCreateCommand({ times: createTimes('2027-03-01T09:00') }),
  'a move': ({ single }) => buildUpdateCommand(single, LATER_TIME),
  'a new rule': ({ single }) => buildUpdateCommand(single, { rule: 'FREQ=WEEKLY;COUNT=2' }),
  'a deletion': ({ single }) => buildDeleteCommand(single),
  'a move of one occurrence': ({ occurrence }) => buildUpdateCommand(occurrence, LATER_TIME),
  'a move of a series by its interval': ({ occurrence }) =>
    buildUpdateCommand(occurrence, NEXT_DAY, 'all'),
  'a changed rule': ({ occurrence }) =>
    buildUpdateCommand(occurrence, { rule: 'FREQ=DAILY;UNTIL=20270205T225959Z' }, 'all'),
  'a split': ({ occurrence }) => buildUpdateCommand(occurrence, NEXT_DAY, 'following'),
  'a deletion of following occurrences': ({ occurrence }) =>
    buildDeleteCommand(occurrence, 'following'),
  'a deletion of a series': ({ occurrence }) => buildDeleteCommand(occurrence, 'all'),
};

export function describeLostResponses(openCalendar) {
  async function prepareCommand(buildCommand) {
    const calendar = await openCalendar(SEED_EVENTS);
    const events = await calendar.listEvents();
    return { calendar, command: buildCommand({ single: events[0], occurrence: events[3] }) };
  }

  test.each(Object.entries(COMMAND_BUILDERS))(
    'applies %s once, whichever write loses its response',
    async (_, buildCommand) => {
      const uninterrupted = await prepareCommand(buildCommand);
      await uninterrupted.calendar.runCommand(uninterrupted.command);
      const expectedLines = formatEvents(await uninterrupted.calendar.listSourceEvents());
      const writeCount = uninterrupted.calendar.sendWrite.mock.calls.length;
      expect(writeCount).toBeGreaterThan(0);

      for (let lostWriteNumber = 1; lostWriteNumber <= writeCount; lostWriteNumber += 1) {
        const { calendar, command } = await prepareCommand(buildCommand);
        calendar.sendWrite.mockImplementation(async (url, init) => {
          const isLost = calendar.sendWrite.mock.calls.length === lostWriteNumber;
          const response = await calendar.sendRequest(url, init);
          if (isLost) throw new ServiceError('providerUnavailable', 'The response was lost.');
          return response;
        });
        await expect(calendar.runCommand(command)).rejects.toThrow('The response was lost.');
        await calendar.runCommand(command);
        await expectEvents(calendar, expectedLines);
      }
    },
  );
}
