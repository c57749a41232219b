import { CALENDAR_SYNC } from '@daysheaf/config';
import { accountCollection, isValidRecord, providerCalendarCollection } from '@daysheaf/core';
import { createUser, getOutcome, readHead, readRecord } from '../testSupport/backendClient.js';
import { syncAccount } from './syncAccount.js';
import {
  connectTestAccount,
  createEntitledUser,
  createMonthEvent,
  dependencies,
  getMonth,
} from './testSupport/connectTestAccount.js';

const EVENTS = [createMonthEvent('Review'), createMonthEvent('Dentist', 1)];
const syncAt = (nowMs, { key }) =>
  syncAccount({ ...dependencies, clock: { now: () => nowMs } }, key);

describe.each(['google', 'microsoft', 'caldav', 'subscription'])('%s', (provider) => {
  test('caches the window and follows changes at the source', async () => {
    const testAccount = await connectTestAccount(provider, [
      ...EVENTS,
      createMonthEvent('Far', 20),
    ]);
    const { account, calendars, index, titles } = await testAccount.sync();
    expect(titles).toEqual(['Dentist', 'Review']);
    expect(index.months).toEqual(Array.from({ length: 16 }, (_, offset) => getMonth(offset - 3)));
    expect(account).toMatchObject({ status: 'ok', lastSyncAt: expect.any(Number) });
    expect(isValidRecord(accountCollection, account)).toBe(true);
    expect(isValidRecord(providerCalendarCollection, calendars.Work)).toBe(true);
    expect((await readHead(account.userId)).collectionRevisions).toMatchObject({
      accounts: account.revision,
      providerCalendars: calendars.Work.revision,
    });

    await testAccount.renameEvent('Review', 'Audit');
    await testAccount.callDriver('addEvents', { events: [createMonthEvent('Lunch', 1)] });
    expect((await testAccount.sync()).titles).toEqual(['Audit', 'Dentist', 'Lunch']);
    await testAccount.callDriver('removeEvent', { title: 'Dentist' });
    expect(await testAccount.sync()).toMatchObject({
      titles: ['Audit', 'Lunch'],
      unindexedChunkCount: 0,
    });
  });

  test('keeps the events through a server error, and recovers', async () => {
    const testAccount = await connectTestAccount(provider, EVENTS);
    const { account, titles } = await testAccount.sync();
    await testAccount.callDriver('setFault', { fault: 'serverError', count: null });
    expect(await testAccount.sync()).toMatchObject({
      account: {
        status: 'error',
        failureReason: 'providerUnavailable',
        lastSyncAt: account.lastSyncAt,
      },
      titles,
    });
    await testAccount.callDriver('setFault', { fault: null });
    expect(await testAccount.sync()).toMatchObject({
      account: { status: 'ok', failureReason: null },
      titles,
    });
  });

  test('reports a malformed event until it is removed', async () => {
    const malformedEvent = createMonthEvent('Broken', 0, { isMalformed: true });
    const testAccount = await connectTestAccount(provider, [...EVENTS, malformedEvent]);
    await testAccount.sync({ months: [getMonth(20)] });
    await testAccount.renameEvent('Review', 'Audit');
    expect(await testAccount.sync()).toMatchObject({
      calendars: { Work: { skippedEventCount: 1, skippedEvents: [{ title: 'Broken' }] } },
      titles: ['Audit', 'Dentist'],
    });
    await testAccount.callDriver('removeEvent', { title: 'Broken' });
    expect((await testAccount.sync()).calendars.Work.skippedEventCount).toBe(0);
  });
});

test.each(['google', 'microsoft', 'caldav'])(
  'revoked %s access needs reconnecting',
  async (provider) => {
    const testAccount = await connectTestAccount(provider, EVENTS);
    const { titles } = await testAccount.sync();
    await testAccount.callDriver('revokeAccess', { password: 'changed' });
    expect(await testAccount.sync()).toMatchObject({ account: { status: 'needsReauth' }, titles });
  },
);

test('a failing calendar keeps its events and stops no other', async () => {
  const otherCalendars = [{ name: 'Team', events: [createMonthEvent('Retro')] }];
  const testAccount = await connectTestAccount('caldav', EVENTS, { otherCalendars });
  const { account } = await testAccount.sync();
  const hugeSeries = createMonthEvent('Huge', 0, {
    rule: 'FREQ=HOURLY;COUNT=1100',
    notes: 'n'.repeat(99_000),
  });
  await testAccount.callDriver('addEvents', { calendarName: 'Team', events: [hugeSeries] });
  await testAccount.renameEvent('Review', 'Audit');
  const cache = await testAccount.sync();
  expect(cache).toMatchObject({
    account: { status: 'ok' },
    calendars: { Work: { failureReason: null }, Team: { failureReason: 'responseTooLarge' } },
    titles: ['Audit', 'Dentist', 'Retro'],
  });
  expect(cache.account.lastSyncAt).toBeGreaterThan(account.lastSyncAt);
});

test('a calendar that was removed at the source leaves a tombstone and no events', async () => {
  const otherCalendars = [{ name: 'Team', events: [createMonthEvent('Retro')] }];
  const testAccount = await connectTestAccount('google', EVENTS, { otherCalendars });
  const { id, userId } = (await testAccount.sync()).calendars.Team;
  await testAccount.callDriver('removeCalendar', { calendarName: 'Team' });
  expect(await testAccount.sync()).toMatchObject({
    titles: ['Dentist', 'Review'],
    unindexedChunkCount: 0,
  });
  expect(await readRecord(userId, `providerCalendars/${id}`)).toMatchObject({ deleted: true });
});

test('the window moves with the month', async () => {
  const testAccount = await connectTestAccount('google', [
    createMonthEvent('Oldest', -3),
    createMonthEvent('Newest', 13),
  ]);
  expect((await testAccount.sync()).titles).toEqual(['Oldest']);
  await syncAt(Date.parse(getMonth(1)), testAccount);
  expect(await testAccount.readCache()).toMatchObject({
    titles: ['Newest'],
    unindexedChunkCount: 0,
  });
});

test('a requested month is kept current, then dropped, and can be requested again', async () => {
  const months = [getMonth(20)];
  const testAccount = await connectTestAccount('google', [createMonthEvent('Far', 20)]);
  expect((await testAccount.sync({ months })).index.months).toContain(months[0]);
  await testAccount.renameEvent('Far', 'Renamed');
  expect((await testAccount.sync()).titles).toEqual(['Renamed']);

  await syncAt(Date.now() + CALENDAR_SYNC.extraMonthLifetimeMs, testAccount);
  const { index, titles } = await testAccount.readCache();
  expect([titles, index.months.includes(months[0])]).toEqual([[], false]);
  expect((await testAccount.sync({ months })).titles).toEqual(['Renamed']);
});

test('a month that could not be fetched is not listed as covered', async () => {
  const testAccount = await connectTestAccount('google', EVENTS);
  const { index } = await testAccount.sync();
  await testAccount.callDriver('setFault', { fault: 'serverError', count: null });
  expect((await testAccount.sync({ months: [getMonth(20)] })).index).toEqual(index);
});

test('only the entitled owner can sync an account', async () => {
  const { accountId } = (await connectTestAccount('google', EVENTS)).key;
  const syncAs = (user) => getOutcome(user.call('syncCalendarAccount', { accountId }));
  expect(await syncAs(await createUser())).toBe('entitlementRequired');
  expect(await syncAs(await createEntitledUser())).toBe('notFound');
});
