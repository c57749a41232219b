import { buildDeleteCommand, buildUpdateCommand } from './commands.js';
import { expectEvents } from './openTestCalendar.js';
import { SINGLE_EVENT, WEEKLY_SERIES } from './seedEvents.js';

const TITLE_CONFLICT = { reason: 'conflict', details: { current: { title: 'Theirs' } } };

export function describeConcurrentChanges(openCalendar) {
  describe.each(['before the read', 'between the read and the write'])('%s', (moment) => {
    async function openChangedEvent(changes) {
      const calendar = await openCalendar([SINGLE_EVENT]);
      const [event] = await calendar.listEvents();
      const changeEvent = () => calendar.callDriver('changeEvent', { title: 'Review', changes });
      if (moment === 'before the read') await changeEvent();
      else {
        calendar.sendWrite.mockImplementationOnce(async (url, init) => {
          await changeEvent();
          return calendar.sendRequest(url, init);
        });
      }
      return { calendar, event };
    }

    test('keeps both changes to different fields', async () => {
      const { calendar, event } = await openChangedEvent({ location: 'Room 2' });
      await calendar.runCommand(buildUpdateCommand(event, { title: 'Mine' }));
      expect(await calendar.listSourceEvents()).toMatchObject([
        { title: 'Mine', location: 'Room 2' },
      ]);
    });

    test('refuses a change to the same field until base is left out', async () => {
      const { calendar, event } = await openChangedEvent({ title: 'Theirs' });
      const command = buildUpdateCommand(event, { title: 'Mine' });
      await expect(calendar.runCommand(command)).rejects.toMatchObject(TITLE_CONFLICT);
      await expectEvents(calendar, ['02-02T09:00 Theirs']);
      await calendar.runCommand({ ...command, base: {} });
      await expectEvents(calendar, ['02-02T09:00 Mine']);
    });

    test('accepts the same change made on both sides', async () => {
      const { calendar, event } = await openChangedEvent({ title: 'Ours' });
      await calendar.runCommand(buildUpdateCommand(event, { title: 'Ours' }));
      await expectEvents(calendar, ['02-02T09:00 Ours']);
    });

    test('refuses to delete an event that was renamed', async () => {
      const { calendar, event } = await openChangedEvent({ title: 'Theirs' });
      const run = calendar.runCommand(buildDeleteCommand(event));
      await expect(run).rejects.toMatchObject(TITLE_CONFLICT);
      await expectEvents(calendar, ['02-02T09:00 Theirs']);
    });
  });

  test('refuses to delete a single event that has become a series', async () => {
    const calendar = await openCalendar([SINGLE_EVENT]);
    const [event] = await calendar.listEvents();
    await calendar.runCommand(buildUpdateCommand(event, { rule: 'FREQ=DAILY;COUNT=2' }));
    const run = calendar.runCommand(buildDeleteCommand(event));
    await expect(run).rejects.toMatchObject({ reason: 'conflict' });
  });

  test.each([
    ['event', SINGLE_EVENT],
    ['occurrence', WEEKLY_SERIES],
  ])('does not recreate a deleted %s with an update', async (_, seedEvent) => {
    const calendar = await openCalendar([seedEvent]);
    const events = await calendar.listEvents();
    await calendar.runCommand(buildDeleteCommand(events.at(-1)));
    const run = calendar.runCommand(buildUpdateCommand(events.at(-1), { title: 'Mine' }));
    await expect(run).rejects.toMatchObject({ reason: 'notFound' });
    expect(await calendar.listSourceEvents()).toHaveLength(events.length - 1);
  });
}
