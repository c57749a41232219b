import { buildCreateCommand, buildUpdateCommand } from './commands.js';
import { expectEvents } from './openTestCalendar.js';
import { createSeedEvent, SINGLE_EVENT } from './seedEvents.js';

const UNAVAILABLE = { reason: 'providerUnavailable' };
const RATE_LIMITED = { reason: 'rateLimited', details: { retryAfterMs: expect.any(Number) } };

export function describeServerFaults(openCalendar) {
  async function openWithFault(fault, count, options) {
    const calendar = await openCalendar([SINGLE_EVENT], options);
    const [event] = await calendar.listEvents();
    await calendar.callDriver('setFault', { fault, count });
    return { ...calendar, renameCommand: buildUpdateCommand(event, { title: 'Audit' }) };
  }

  test.each(['expiredAccessToken', 'rateLimit', 'quota', 'concurrentChange'])(
    'completes a command after one %s',
    async (fault) => {
      const calendar = await openWithFault(fault, 1);
      await calendar.runCommand(calendar.renameCommand);
      await expectEvents(calendar, ['02-02T09:00 Audit']);
    },
  );

  test.each([
    ['serverError', UNAVAILABLE, {}],
    ['timeout', UNAVAILABLE, { timeoutMs: 4_000 }],
    ['rateLimit', RATE_LIMITED, {}],
    ['quota', RATE_LIMITED, {}],
  ])('reports a lasting %s as transient, not as needsReauth', async (fault, failure, options) => {
    const calendar = await openWithFault(fault, null, options);
    await expect(calendar.syncEvents()).rejects.toMatchObject(failure);
    await calendar.callDriver('setFault', { fault: null });
    await expectEvents(calendar, ['02-02T09:00 Review']);
  });

  test('reports an event that changes before every write as transient', async () => {
    const calendar = await openWithFault('concurrentChange', null);
    await expect(calendar.runCommand(calendar.renameCommand)).rejects.toMatchObject(UNAVAILABLE);
    await expectEvents(calendar, ['02-02T09:00 Review']);
  });

  test('lists everything again when the cursor has expired', async () => {
    const calendar = await openWithFault('expiredCursor', 1);
    await calendar.callDriver('removeEvent', { title: 'Review' });
    await calendar.callDriver('addEvents', { events: [createSeedEvent('Audit', '2027-03-01')] });
    expect(await calendar.syncEvents()).toMatchObject({
      changedEventIds: null,
      events: [{ title: 'Audit' }],
    });
  });

  test('makes one event when a create is retried after a dropped connection', async () => {
    const calendar = await openCalendar();
    const command = buildCreateCommand();
    await calendar.callDriver('setFault', { fault: 'lostResponse' });
    await expect(calendar.runCommand(command)).rejects.toMatchObject(UNAVAILABLE);
    const { eventId } = await calendar.runCommand(command);
    expect(await calendar.listEvents()).toMatchObject([{ eventId }]);
  });

  test('does not write again when an update is retried after a dropped connection', async () => {
    const calendar = await openWithFault('lostResponse', 1);
    await expect(calendar.runCommand(calendar.renameCommand)).rejects.toMatchObject(UNAVAILABLE);
    await calendar.runCommand(calendar.renameCommand);
    expect(calendar.sendWrite).toHaveBeenCalledTimes(1);
    await expectEvents(calendar, ['02-02T09:00 Audit']);
  });
}
