import { LIMITS } from '@daysheaf/config';
import { getOwnResponse } from '@daysheaf/core';
import {
  buildCreateCommand,
  buildDeleteCommand,
  buildReplyCommand,
  buildUpdateCommand,
  createTimes,
} from '../providers/testSupport/commands.js';
import { createUser, firestore, getOutcome } from '../testSupport/backendClient.js';
import { runCalendarCommand } from './calendarFunctions.js';
import { getSyncReferences } from './getSyncReferences.js';
import {
  connectTestAccount,
  createEntitledUser,
  createMonthEvent,
  dependencies,
  getMonth,
} from './testSupport/connectTestAccount.js';

const getTimes = (day) => createTimes(`${getMonth(0)}-${day}T10:00`, 'UTC');

async function openCalendar(provider, events = [createMonthEvent('Review')], options = {}) {
  const testAccount = await connectTestAccount(provider, events, options);
  const cache = await testAccount.sync();
  const ids = { accountId: testAccount.key.accountId, calendarId: cache.calendars.Work.id };
  return {
    ...testAccount,
    ...cache,
    ids,
    sendCommand: (command, user = testAccount.user) =>
      user.call('runCalendarCommand', { ...ids, ...command }),
    readEvents: async () => (await testAccount.readCache()).events,
  };
}

describe.each(['google', 'microsoft', 'caldav'])('%s', (provider) => {
  test('the cache holds the effect of a command when it is answered', async () => {
    const otherCalendars = [{ name: 'Team', events: [createMonthEvent('Retro', 1)] }];
    const { sendCommand, readEvents, events } = await openCalendar(provider, [], {
      otherCalendars,
    });
    const { eventId } = await sendCommand(buildCreateCommand({ times: getTimes(10) }));
    const [createdEvent] = await readEvents();
    expect(createdEvent).toMatchObject({ eventId, start: getTimes(10).start });

    await sendCommand(buildUpdateCommand(createdEvent, { times: getTimes(12) }));
    const [movedEvent] = await readEvents();
    expect(movedEvent).toMatchObject({ eventId, start: getTimes(12).start });

    await sendCommand(buildDeleteCommand(movedEvent));
    expect(await readEvents()).toEqual(events);
  });

  test('a series moves once although the response to its write was lost', async () => {
    const series = createMonthEvent('Daily', 0, { rule: 'FREQ=DAILY;COUNT=2', timeZone: 'UTC' });
    const { callDriver, sendCommand, readEvents, events } = await openCalendar(provider, [series]);
    const command = buildUpdateCommand(events[1], { times: getTimes(12) }, 'all');
    await callDriver('setFault', { fault: 'lostResponse' });
    expect(await getOutcome(sendCommand(command))).toBe('providerUnavailable');
    await sendCommand(command);
    expect((await readEvents()).map(({ start }) => start)).toEqual([
      getTimes(11).start,
      getTimes(12).start,
    ]);
  });
});

test('a reply reaches the cache', async () => {
  const { account, callDriver, sync, sendCommand, readEvents } = await openCalendar('google', []);
  const invitation = {
    organiser: 'organiser@example.test',
    attendees: [{ email: account.address }],
  };
  await callDriver('addEvents', { events: [createMonthEvent('Review', 0, invitation)] });
  await sendCommand(buildReplyCommand((await sync()).events[0], 'tentative'));
  expect((await readEvents()).map(getOwnResponse)).toEqual(['tentative']);
});

test('a repeated command returns its stored result, which holds no content', async () => {
  const { key, events, sendCommand, renameEvent, readEvents } = await openCalendar('google');
  const command = buildUpdateCommand(events[0], { title: 'Audit' });
  const result = await sendCommand(command);
  await renameEvent('Audit', 'Review');
  expect(await sendCommand(command)).toEqual(result);
  expect(await readEvents()).toEqual(events);
  const progress = await getSyncReferences(firestore, key).getCommand(command.commandId).get();
  expect(progress.data()).toEqual({ uid: key.uid, result, deleteAt: expect.anything() });
});

test('a command whose sync fails is transient, and its retry only syncs', async () => {
  const { key, ids, events, callDriver, sendCommand, readEvents } = await openCalendar('google');
  const command = buildUpdateCommand(events[0], { title: 'Audit' });
  // The first transaction acquires the lease, and the second stores the command's result.
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(async (update) => {
      await callDriver('setFault', { fault: 'serverError' });
      return runTransaction(update);
    });
  const call = runCalendarCommand.handle(dependencies, {
    uid: key.uid,
    data: { ...ids, ...command },
  });
  expect(await getOutcome(call)).toBe('providerUnavailable');
  expect(await readEvents()).toEqual(events);
  expect(await sendCommand(command)).toEqual({ eventId: events[0].eventId });
  expect(await readEvents()).toMatchObject([{ title: 'Audit' }]);
});

test("a conflict gives the source's value, and brings it into the cache", async () => {
  const { events, sendCommand, renameEvent, readEvents } = await openCalendar('google');
  await renameEvent('Review', 'Theirs');
  await expect(sendCommand(buildUpdateCommand(events[0], { title: 'Mine' }))).rejects.toMatchObject(
    {
      reason: 'conflict',
      current: { title: 'Theirs' },
    },
  );
  expect(await readEvents()).toMatchObject([{ title: 'Theirs' }]);
});

test('a shortened text causes no conflict, and is overwritten only knowingly', async () => {
  const title = '🎉'.repeat(LIMITS.eventTitleLength + 1);
  const {
    events: [event],
    callDriver,
    sendCommand,
  } = await openCalendar('caldav', [createMonthEvent(title)]);
  const listSourceEvents = () =>
    callDriver('listInstances', { from: `${getMonth(0)}-01`, to: `${getMonth(1)}-01` });
  expect(event.title).toBe(`${'🎉'.repeat(LIMITS.eventTitleLength - 1)}…`);

  await sendCommand(buildUpdateCommand(event, { location: 'Room 2' }));
  const command = buildUpdateCommand(event, { title: 'Party' });
  await expect(sendCommand(command)).rejects.toMatchObject({
    reason: 'textShortened',
    fieldNames: ['title'],
  });
  expect(await listSourceEvents()).toMatchObject([{ title, location: 'Room 2' }]);
  await sendCommand({ ...command, base: {} });
  expect(await listSourceEvents()).toMatchObject([{ title: 'Party' }]);
});

test('a command that finds access revoked marks the account', async () => {
  const { events, callDriver, sendCommand, readCache } = await openCalendar('google');
  await callDriver('revokeAccess');
  expect(await getOutcome(sendCommand(buildDeleteCommand(events[0])))).toBe('needsReauth');
  expect(await readCache()).toMatchObject({ account: { status: 'needsReauth' }, events });
});

test('a subscription refuses commands', async () => {
  const { events, sendCommand } = await openCalendar('subscription');
  expect(await getOutcome(sendCommand(buildDeleteCommand(events[0])))).toBe('readOnly');
});

test("a command needs an entitlement, the caller's account and that account's calendar", async () => {
  const { user, events, sendCommand, sync } = await openCalendar('google');
  const { accountId } = (await connectTestAccount('google', [], { user })).key;
  const command = buildDeleteCommand(events[0]);
  expect(await getOutcome(sendCommand(command, await createUser()))).toBe('entitlementRequired');
  expect(await getOutcome(sendCommand(command, await createEntitledUser()))).toBe('notFound');
  expect(await getOutcome(sendCommand({ ...command, accountId }))).toBe('notFound');
  expect((await sync()).events).toEqual(events);
});
