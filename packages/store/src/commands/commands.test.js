import { MINUTE_MS, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { MemoryProvider } from '../../../../dev/fakes/memoryServices.js';
import {
  connectPasswordAccount,
  createEvent,
  deleteEvent,
  discardCommand,
  refreshCalendars,
  retryCommand,
  selectRefusedCommands,
  selectSyncStatus,
  selectUnsentCommandCount,
} from '../../index.js';
import {
  addEvents,
  createConnectedDevice,
  createFields,
  createTimes,
  listAgenda,
  listOccurrences,
  listProblems,
  recordChanges,
  throwReason,
  updateOccurrence,
} from '../testSupport/connectedCalendars.js';
import { advanceTime, useFakeTime } from '../testSupport/testDevices.js';

useFakeTime();

const LUNCH = createFields('Lunch', '02-02T11');
const DAILY = createFields('Stand-up', '02-02T09', 'FREQ=DAILY;COUNT=3');

const spyOnCommands = (backend) => jest.spyOn(backend.callables, 'runCalendarCommand');
const listRefusalReasons = (device) =>
  device.select(selectRefusedCommands).map(({ reason }) => reason);

function loseResponses(backend, provider) {
  return spyOnCommands(backend).mockImplementation((command) => {
    provider.runCommand(command);
    throwReason('unavailable')();
  });
}

test('changes made offline survive a restart and reach the new event in order', async () => {
  const { device, provider, calendarId } = await createConnectedDevice();
  await device.setOnline(false);
  await device.run(createEvent({ calendarId, fields: LUNCH }));
  await updateOccurrence(device, 0, { title: 'Brunch' });
  await updateOccurrence(device, 0, { title: 'Picnic' });

  const restarted = await device.restart();
  expect(listAgenda(restarted)).toEqual(['02-02T11 Picnic']);
  expect(restarted.select(selectSyncStatus)).toMatchObject({ state: 'offline', pendingCount: 3 });

  const agendas = recordChanges(restarted);
  await restarted.setOnline(true);
  expect(provider.events.find('Picnic')).toBeDefined();
  expect(agendas).toEqual([]);
  expect(restarted.select(selectSyncStatus)).toMatchObject({ state: 'synced', pendingCount: 0 });
  expect(restarted.services.storage.dump()['user-uid-1'].commands).not.toMatch(/unch/);
});

test('an update sends only the changed fields, with the values that the user saw', async () => {
  const { device, backend } = await createConnectedDevice([LUNCH]);
  const spy = spyOnCommands(backend);
  await updateOccurrence(device, 0, {});
  await updateOccurrence(device, 0, { title: 'Brunch' });
  expect(spy.mock.calls.map(([{ changes, base }]) => [changes, base])).toEqual([
    [{ title: 'Brunch' }, { title: 'Lunch' }],
  ]);
});

test('a change to the tail of a pending split goes to the new series', async () => {
  const { device, provider } = await createConnectedDevice([DAILY]);
  await device.setOnline(false);
  await updateOccurrence(device, 1, { title: 'Check-in' }, { scope: 'following' });
  await device.run(deleteEvent({ reference: listOccurrences(device)[2], scope: 'this' }));
  await device.setOnline(true);
  expect(provider.events.find('Check-in').exceptions).toEqual({ '2027-02-04T09:00:00Z': null });
  expect(listAgenda(device)).toEqual(['02-02T09 Stand-up', '02-03T09 Check-in']);
});

test('after a lost response a series is not moved twice, and other calendars keep updating', async () => {
  const { device, backend, provider } = await createConnectedDevice([DAILY]);
  const spy = loseResponses(backend, provider);
  const agendas = recordChanges(device);
  const moved = ['02-03T09 Stand-up', '02-04T09 Stand-up', '02-05T09 Stand-up'];

  await updateOccurrence(device, 0, { times: createTimes('02-03T09') }, { scope: 'all' });
  addEvents(provider, [
    { ...createFields('Retro', '02-20T09'), calendarId: provider.calendarIds[1] },
  ]);
  await advanceTime(MINUTE_MS);
  expect(agendas).toEqual([moved, [...moved, '02-20T09 Retro']]);
  expect(listProblems(device)).toMatchObject([{ kind: 'failed', failureReason: 'unavailable' }]);

  spy.mockRestore();
  await device.run(refreshCalendars());
  expect(agendas).toHaveLength(2);
  expect(listProblems(device)).toEqual([]);
  expect(listOccurrences(device)[0].isPending).toBeUndefined();
});

test('a create whose response was lost before a restart makes one event', async () => {
  const { device, backend, provider, calendarId } = await createConnectedDevice();
  const spy = loseResponses(backend, provider);
  await device.run(createEvent({ calendarId, fields: LUNCH }));
  const restarted = await device.restart();
  expect(listAgenda(restarted)).toEqual(['02-02T11 Lunch']);

  spy.mockRestore();
  await advanceTime(MINUTE_MS);
  expect(listAgenda(restarted)).toEqual(['02-02T11 Lunch']);
  expect(restarted.select(selectSyncStatus).pendingCount).toBe(0);
});

test('a failing account is retried with the same id and backoff, and stops no other', async () => {
  const { device, account, provider, calendarId } = await createConnectedDevice();
  const otherProvider = new MemoryProvider(account);
  await advanceTime();
  const spy = jest
    .spyOn(provider, 'runCommand')
    .mockImplementation(throwReason('providerUnavailable'));

  await device.run(createEvent({ calendarId, fields: LUNCH }));
  await device.run(createEvent({ calendarId, fields: DAILY }));
  await device.run(createEvent({ calendarId: otherProvider.calendarIds[0], fields: LUNCH }));
  expect(otherProvider.events.find('Lunch')).toBeDefined();

  await advanceTime(1_000 + 2_000 + 4_000);
  const commandIds = spy.mock.calls.map(([{ commandId }]) => commandId);
  expect(commandIds).toEqual(Array(4).fill(commandIds[0]));
});

test('a rate limit is waited out', async () => {
  const { device, backend, provider, calendarId } = await createConnectedDevice();
  spyOnCommands(backend).mockImplementationOnce(
    throwReason('rateLimited', { retryAfterMs: 30_000 }),
  );
  await device.run(createEvent({ calendarId, fields: LUNCH }));
  await advanceTime(29_000);
  expect(provider.events.find('Lunch')).toBeUndefined();
  await advanceTime(1_000);
  expect(provider.events.find('Lunch')).toBeDefined();
});

test('commands wait until their account is reconnected', async () => {
  const { device, provider } = await createConnectedDevice([LUNCH]);
  provider.updateAccount({ status: 'needsReauth' });
  await advanceTime();
  await updateOccurrence(device, 0, { title: 'Brunch' });
  await advanceTime(10 * MINUTE_MS);
  expect(provider.events.find('Brunch')).toBeUndefined();

  await device.run(connectPasswordAccount({ accountId: provider.id }));
  expect(provider.events.find('Brunch')).toBeDefined();
});

test('a conflict is rolled back with its content kept, and can then overwrite', async () => {
  const { device, provider, calendarId } = await createConnectedDevice([LUNCH]);
  provider.events.find('Lunch').title = 'Team lunch';
  await updateOccurrence(device, 0, { title: 'Brunch' });
  expect(listAgenda(device)).toEqual(['02-02T11 Team lunch']);

  const restarted = await device.restart();
  const [refused] = restarted.select(selectRefusedCommands);
  expect(refused).toMatchObject({
    reason: 'conflict',
    details: { current: { title: 'Team lunch' } },
    summary: { type: 'update', title: 'Brunch', calendarId, fields: { ...LUNCH, title: 'Brunch' } },
  });
  expect(restarted.select(selectUnsentCommandCount, provider.id)).toBe(1);

  await restarted.run(retryCommand({ id: refused.id, overwrite: true }));
  expect(provider.events.find('Brunch')).toBeDefined();
  expect(listRefusalReasons(restarted)).toEqual([]);
});

test('changes to an event whose creation is refused are kept, and can be retried or discarded', async () => {
  const { device, backend, calendarId } = await createConnectedDevice();
  spyOnCommands(backend).mockImplementationOnce(throwReason('providerRefused'));
  await device.setOnline(false);
  await device.run(createEvent({ calendarId, fields: LUNCH }));
  await updateOccurrence(device, 0, { title: 'Brunch' });
  await updateOccurrence(device, 0, { location: 'Canteen' });
  await device.setOnline(true);
  expect(listAgenda(device)).toEqual([]);
  expect(listRefusalReasons(device)).toEqual([
    'providerRefused',
    'dependencyRefused',
    'dependencyRefused',
  ]);

  const [creation, renaming, relocation] = device.select(selectRefusedCommands);
  await device.run(retryCommand({ id: creation.id }));
  await device.run(retryCommand({ id: renaming.id }));
  await device.run(discardCommand(relocation.id));
  expect(listOccurrences(device)).toMatchObject([{ title: 'Brunch', location: null }]);
  expect(listRefusalReasons(device)).toEqual([]);
});

test('Undo cancels a held change, and is refused once the change was sent', async () => {
  const { device, backend } = await createConnectedDevice([LUNCH]);
  const spy = spyOnCommands(backend);
  const moveLunch = () =>
    updateOccurrence(device, 0, { times: createTimes('02-03T12') }, { isUndoable: true });

  const cancelledMove = await moveLunch();
  await advanceTime(UNDO_TIMEOUT_MS - 1);
  await device.run(cancelledMove.undoThunk);
  await advanceTime(UNDO_TIMEOUT_MS);
  expect(listAgenda(device)).toEqual(['02-02T11 Lunch']);
  expect(spy).not.toHaveBeenCalled();

  const sentMove = await moveLunch();
  await advanceTime(UNDO_TIMEOUT_MS);
  await expect(device.run(sentMove.undoThunk)).rejects.toMatchObject({ reason: 'alreadySent' });
  expect(listAgenda(device)).toEqual(['02-03T12 Lunch']);
});

test('leaving the foreground sends a held change', async () => {
  const { device, provider } = await createConnectedDevice([LUNCH]);
  await device.run(deleteEvent({ reference: listOccurrences(device)[0], isUndoable: true }));
  device.services.appLifecycle.emit('background');
  await advanceTime();
  expect(provider.events.find('Lunch')).toBeUndefined();
});

test('any tab appends, and only the leader sends', async () => {
  const { device: follower, calendarId } = await createConnectedDevice();
  const leader = await follower.openTab();
  const [followerCall, leaderCall] = [follower, leader].map(({ services }) =>
    jest.spyOn(services.functionsClient, 'call'),
  );
  await Promise.all([
    follower.run(createEvent({ calendarId, fields: LUNCH })),
    leader.run(createEvent({ calendarId, fields: createFields('Retro', '02-20T09') })),
  ]);
  expect(followerCall).not.toHaveBeenCalled();
  expect(leaderCall).toHaveBeenCalledTimes(2);
  expect(listAgenda(follower)).toEqual(['02-02T11 Lunch', '02-20T09 Retro']);
});

test('a change that cannot be stored is taken back and never sent', async () => {
  const { device, provider } = await createConnectedDevice([LUNCH]);
  device.services.storage.failWrites('storageFull');
  await expect(updateOccurrence(device, 0, { title: 'Brunch' })).rejects.toMatchObject({
    reason: 'storageFull',
  });
  device.services.storage.failWrites(null);
  await advanceTime(MINUTE_MS);
  expect(listAgenda(device)).toEqual(['02-02T11 Lunch']);
  expect(provider.events.find('Brunch')).toBeUndefined();
});
