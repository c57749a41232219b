import { CALENDAR_SYNC, MINUTE_MS } from '@daysheaf/config';
import { MemoryProvider } from '../../../../dev/fakes/memoryServices.js';
import {
  connectMailAccount,
  createEvent,
  createRecord,
  disconnectAccount,
  finishAccountConnection,
  loadCalendarRange,
  refreshCalendars,
  renameAccount,
  selectAccounts,
  selectCalendars,
  selectRecords,
  selectSyncingAccountIds,
  selectSyncStatus,
  signOut,
  startAccountConnection,
  subscribeToCalendar,
} from '../../index.js';
import {
  createConnectedDevice,
  createFields,
  getMonthRange,
  listAgenda,
  listProblemKinds,
  listProblems,
  recordChanges,
  setPlanStatus,
  throwReason,
  updateOccurrence,
} from '../testSupport/connectedCalendars.js';
import { advanceTime, signInDevice, useFakeTime } from '../testSupport/testDevices.js';

useFakeTime();

const LUNCH = createFields('Lunch', '02-02T11');

const dumpStorage = (device) => JSON.stringify(device.services.storage.dump());

function delayMethod(object, methodName, delayMs) {
  const method = object[methodName].bind(object);
  object[methodName] = (...parameters) =>
    new Promise((resolve) => setTimeout(resolve, delayMs)).then(() => method(...parameters));
}

test('a connection resolves once the account is listed, while its first sync continues', async () => {
  const { device, backend } = await createConnectedDevice();
  delayMethod(backend.callables, 'syncCalendarAccount', MINUTE_MS);
  const spy = jest.spyOn(device.services.functionsClient, 'call');

  expect(await device.run(startAccountConnection({ provider: 'microsoft' }))).toMatch(/^https:/);
  const accountId = await device.dispatch(finishAccountConnection('code'));
  expect(device.select(selectAccounts).at(-1)).toMatchObject({
    id: accountId,
    provider: 'microsoft',
  });
  expect(device.select(selectSyncingAccountIds)).toEqual([accountId]);
  expect(listProblems(device)).toMatchObject([{ kind: 'loading', accountId }]);

  const problemKinds = recordChanges(device, listProblemKinds);
  await advanceTime(MINUTE_MS);
  expect(problemKinds).toEqual([[]]);
  expect(spy.mock.calls.slice(2)).toEqual([
    [
      'syncCalendarAccount',
      { accountId, months: [], timeZone: 'Europe/Berlin' },
      { timeoutMs: CALENDAR_SYNC.timeoutMs },
    ],
  ]);
});

test('a subscription can be renamed but takes no events', async () => {
  const { device } = await createConnectedDevice();
  const accountId = await device.run(
    subscribeToCalendar({ url: 'https://club.example.test/a.ics' }),
  );
  await device.dispatch(renameAccount({ accountId, label: 'Club' }));
  const calendar = device.select(selectCalendars).find((info) => info.accountId === accountId);
  expect(calendar.groupLabel).toBe('Club');
  await expect(
    device.run(createEvent({ calendarId: calendar.id, fields: LUNCH })),
  ).rejects.toMatchObject({ reason: 'readOnly' });
});

test('disconnecting removes the events and commands from every device', async () => {
  const { device: laptop, backend, provider, calendarId } = await createConnectedDevice([LUNCH]);
  const phone = await signInDevice({ backend });
  await phone.setOnline(false);
  await updateOccurrence(phone, 0, { title: 'Lunch outside' }, { isUndoable: true });

  await laptop.run(disconnectAccount(provider.id));
  await phone.setOnline(true);
  for (const device of [laptop, phone]) {
    expect(listAgenda(device)).toEqual([]);
    expect(device.select(selectSyncStatus).pendingCount).toBe(0);
    expect(dumpStorage(device)).not.toMatch(/Lunch|eventChunks/);
  }
  await expect(phone.run(createEvent({ calendarId, fields: LUNCH }))).rejects.toMatchObject({
    reason: 'notFound',
  });
});

test('disconnecting removes the signature and the snoozes of that account only', async () => {
  const { device, provider } = await createConnectedDevice();
  for (const accountId of [provider.id, 'other']) {
    const snooze = { accountId, reference: 'reference', until: Date.now() + MINUTE_MS };
    await device.run(createRecord({ collection: 'mailSnoozes', id: accountId, fields: snooze }));
    await device.run(createRecord({ collection: 'mailSettings', id: accountId, fields: {} }));
  }
  await device.run(disconnectAccount(provider.id));
  for (const collection of ['mailSettings', 'mailSnoozes']) {
    expect(device.select((state) => selectRecords(state, collection))).toMatchObject([
      { id: 'other' },
    ]);
  }
});

test('a mail-only account is never synced as a calendar, and is no calendar problem', async () => {
  const { device, account } = await createConnectedDevice();
  const spy = jest.spyOn(MemoryProvider.prototype, 'sync');
  const accountId = await device.run(
    connectMailAccount({ address: 'user@example.test', password: 'password' }),
  );
  await device.run(refreshCalendars());
  await device.run(loadCalendarRange(getMonthRange('2030-05')));
  await advanceTime(10 * MINUTE_MS);
  expect(spy).toHaveBeenCalled();
  expect(spy.mock.contexts).not.toContain(account.providers.get(accountId));
  expect(listProblems(device)).toEqual([]);
  spy.mockRestore();
});

test('an account that loses its calendars leaves no events on the device', async () => {
  const { device, provider } = await createConnectedDevice([LUNCH]);
  provider.updateAccount({ kind: 'mail', eventIndexHash: null });
  await advanceTime();
  expect(listAgenda(device)).toEqual([]);
  expect(dumpStorage(device)).not.toMatch(/Lunch|eventChunks/);
});

test('an answer that arrives after sign-out leaves nothing on the device', async () => {
  const { device, provider } = await createConnectedDevice([LUNCH]);
  delayMethod(provider, 'runCommand', 1_000);
  await updateOccurrence(device, 0, { title: 'Lunch outside' });
  await device.run(signOut());
  await advanceTime(MINUTE_MS);
  expect(listAgenda(device)).toEqual([]);
  expect(device.services.storage.dump()['user-uid-1']).toEqual({});
});

test('accounts sync on open, periodically while visible, and at most each minute on resume', async () => {
  const { device: firstRun, provider } = await createConnectedDevice();
  const spy = jest.spyOn(provider, 'sync');
  const device = await firstRun.restart();
  const { appLifecycle } = device.services;
  appLifecycle.emit('active');
  await advanceTime(4 * MINUTE_MS);
  expect(spy).toHaveBeenCalledTimes(1);
  await advanceTime(MINUTE_MS);
  expect(spy).toHaveBeenCalledTimes(2);

  appLifecycle.emit('background');
  await advanceTime(30 * MINUTE_MS);
  expect(spy).toHaveBeenCalledTimes(2);
  appLifecycle.emit('active');
  await advanceTime();
  expect(spy).toHaveBeenCalledTimes(3);

  await device.setOnline(false);
  await advanceTime(MINUTE_MS);
  await device.setOnline(true);
  expect(spy).toHaveBeenCalledTimes(4);
});

test('a slow or failing account delays no other, and is named until it recovers', async () => {
  const { device, account, provider } = await createConnectedDevice();
  const [slowProvider, failingProvider] = [
    new MemoryProvider(account),
    new MemoryProvider(account),
  ];
  await advanceTime();
  delayMethod(slowProvider, 'sync', MINUTE_MS);
  jest.spyOn(failingProvider, 'sync').mockImplementationOnce(throwReason('unavailable'));
  provider.events.add({ ...LUNCH, calendarId: provider.calendarIds[0] });

  device.dispatch(refreshCalendars());
  await advanceTime();
  expect(listAgenda(device)).toEqual(['02-02T11 Lunch']);
  expect(device.select(selectSyncingAccountIds)).toEqual([slowProvider.id]);
  expect(listProblems(device)).toMatchObject([{ kind: 'failed', accountId: failingProvider.id }]);
  await advanceTime(MINUTE_MS);
  expect(listProblemKinds(device)).toEqual([]);
});

test('without a plan nothing is called, and waiting work resumes with the plan', async () => {
  const { device, account, provider } = await createConnectedDevice([LUNCH]);
  await updateOccurrence(device, 0, { title: 'Brunch' }, { isUndoable: true });
  setPlanStatus(account, 'expired');
  await advanceTime();
  const spy = jest.spyOn(device.services.functionsClient, 'call');
  await device.run(refreshCalendars());
  await device.run(loadCalendarRange(getMonthRange('2030-05')));
  await advanceTime(10 * MINUTE_MS);
  expect(spy).not.toHaveBeenCalled();

  setPlanStatus(account, 'active');
  await advanceTime();
  expect(provider.events.find('Brunch')).toBeDefined();
});
