import { expectEvents, formatEvents } from './openTestCalendar.js';
import { createSeedEvent, SINGLE_EVENT, WEEKLY_SERIES } from './seedEvents.js';

const OTHER_EVENT = createSeedEvent('Dentist', '2027-03-01');

export function describeSync(openCalendar) {
  test('lists calendars with their colours and access', async () => {
    const otherCalendars = [{ name: 'Team & Co', colour: '#10B981', writable: false, events: [] }];
    const calendar = await openCalendar([], { otherCalendars });
    const calendars = await calendar.openAdapter().listCalendars();
    expect(calendars.toSorted((left, right) => right.writable - left.writable)).toEqual(
      [
        { name: 'Work', colour: '#3B82F6', writable: true, isPrimary: true },
        { name: 'Team & Co', colour: '#10B981', writable: false, isPrimary: false },
      ].map((fields) => ({ ...fields, externalId: expect.any(String) })),
    );
  });

  test('lists what overlaps the range, and nothing far outside it', async () => {
    const calendar = await openCalendar([
      createSeedEvent('Past', '2024-02-02'),
      { title: 'Holiday', start: '2026-12-20', end: '2027-01-03' },
      createSeedEvent('Anniversary', '2020-03-05', { rule: 'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=5' }),
      createSeedEvent('Future', '2030-02-02'),
    ]);
    await expectEvents(calendar, ['12-20 Holiday', '03-05T09:00 Anniversary']);
  });

  test('follows every page, empty ones included', async () => {
    const titles = Array.from({ length: 260 }, (_, index) => `Event ${index}`);
    const calendar = await openCalendar(
      titles.map((title) => createSeedEvent(title, '2027-02-02')),
    );
    const events = await calendar.listEvents();
    expect(events.map(({ title }) => title).sort()).toEqual(titles.sort());
  });

  test('gives identical events when nothing changed', async () => {
    const calendar = await openCalendar([OTHER_EVENT, WEEKLY_SERIES]);
    const firstResult = await calendar.syncEvents();
    const secondResult = await calendar.syncEvents();
    expect(firstResult.changedEventIds).toBeNull();
    expect(secondResult.changedEventIds).toEqual(firstResult.cursor === null ? null : []);
    expect(JSON.stringify(secondResult.events)).toBe(JSON.stringify(firstResult.events));
  });

  test('follows an addition, a change and a deletion', async () => {
    const calendar = await openCalendar([SINGLE_EVENT]);
    await calendar.syncEvents();
    await calendar.callDriver('addEvents', { events: [OTHER_EVENT] });
    await expectEvents(calendar, ['02-02T09:00 Review', '03-01T09:00 Dentist']);
    await calendar.callDriver('changeEvent', { title: 'Review', changes: { title: 'Audit' } });
    await expectEvents(calendar, ['02-02T09:00 Audit', '03-01T09:00 Dentist']);
    await calendar.callDriver('removeEvent', { title: 'Audit' });
    await expectEvents(calendar, ['03-01T09:00 Dentist']);
  });

  test('follows an event out of the range and back', async () => {
    const calendar = await openCalendar([SINGLE_EVENT]);
    const moveEvent = ({ title, start, end }) =>
      calendar.callDriver('changeEvent', { title, changes: { start, end } });
    await calendar.syncEvents();
    await moveEvent(createSeedEvent('Review', '2030-02-02'));
    await expectEvents(calendar, []);
    await moveEvent(SINGLE_EVENT);
    await expectEvents(calendar, ['02-02T09:00 Review']);
  });

  test('follows an edit and the deletion of a series', async () => {
    const series = { ...WEEKLY_SERIES, rule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=2' };
    const calendar = await openCalendar([series, OTHER_EVENT]);
    await calendar.syncEvents();
    const changes = { title: 'Later', start: '2027-02-02T12:00:00', end: '2027-02-02T13:00:00' };
    await calendar.callDriver('changeEvent', { title: 'Weekly', changes });
    await expectEvents(calendar, ['02-02T11:00 Later', '02-09T11:00 Later', '03-01T09:00 Dentist']);
    await calendar.callDriver('removeEvent', { title: 'Later' });
    await expectEvents(calendar, ['03-01T09:00 Dentist']);
  });

  test('reports a malformed event and loads the rest', async () => {
    const malformedEvent = createSeedEvent('Broken', '2027-02-10', { isMalformed: true });
    const calendar = await openCalendar([SINGLE_EVENT, malformedEvent, OTHER_EVENT]);
    const { events, skipped } = await calendar.syncEvents();
    expect(formatEvents(events)).toEqual(['02-02T09:00 Review', '03-01T09:00 Dentist']);
    expect(skipped).toEqual([
      { eventId: expect.any(String), title: 'Broken', explanation: expect.stringMatching(/\w/) },
    ]);
  });

  test('gives notFound for a calendar that was removed', async () => {
    const calendar = await openCalendar([], { otherCalendars: [{ name: 'Old', events: [] }] });
    const calendars = await calendar.openAdapter().listCalendars();
    await calendar.callDriver('removeCalendar', { calendarName: 'Old' });
    const sync = calendar.openAdapter().syncEvents({
      calendarId: calendars.find(({ name }) => name === 'Old').externalId,
      range: { fromMs: Date.parse('2027-01'), toMs: Date.parse('2027-02') },
      cursor: null,
    });
    await expect(sync).rejects.toMatchObject({ reason: 'notFound' });
    expect(await calendar.openAdapter().listCalendars()).toMatchObject([{ name: 'Work' }]);
  });

  test('gives needsReauth once access is revoked', async () => {
    const calendar = await openCalendar();
    await calendar.callDriver('revokeAccess', { password: 'changed' });
    const failure = { reason: 'needsReauth' };
    await expect(calendar.openAdapter().listCalendars()).rejects.toMatchObject(failure);
    await expect(calendar.syncEvents()).rejects.toMatchObject(failure);
  });
}
