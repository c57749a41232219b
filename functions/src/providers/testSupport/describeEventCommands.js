import { getEventFields, getOwnResponse } from '@daysheaf/core';
import {
  buildCreateCommand,
  buildDeleteCommand,
  buildReplyCommand,
  buildUpdateCommand,
  createAllDayTimes,
  createTimes,
} from './commands.js';
import { expectEvents } from './openTestCalendar.js';
import { GUEST, MEETING_PROPERTIES, SINGLE_EVENT, WEEKLY_SERIES } from './seedEvents.js';

const NEW_GUEST = 'new-guest@example.test';
const FIELD_CASES = [
  ['texts', { title: 'Café; 会議, <b>', location: 'A\\B', notes: 'a < b & c\nNext line 🎉' }],
  ['empty texts', { location: '', notes: '' }],
  ['times in another zone', { times: createTimes('2027-07-06T18:00', 'America/New_York') }],
  ['all-day dates', { times: createAllDayTimes('2027-03-10', '2027-03-13') }],
  ['an alert', { alerts: [30] }],
  ['no alert', { alerts: [] }],
  ['guests', { guests: [GUEST, NEW_GUEST] }],
  ['no guests', { guests: [] }],
];

export function describeEventCommands(openCalendar) {
  async function openInvitation(event) {
    const calendar = await openCalendar();
    const attendees = [{ email: calendar.email }, { email: GUEST, response: 'tentative' }];
    const events = [{ ...event, organiser: 'organiser@example.test', attendees }];
    await calendar.callDriver('addEvents', { events });
    const listResponses = async (email) =>
      (await calendar.listSourceEvents()).map(
        (instance) => instance.attendees.find((attendee) => attendee.email === email).response,
      );
    return { ...calendar, listResponses };
  }

  test.each(FIELD_CASES)('creates an event with %s', async (_, fields) => {
    const calendar = await openCalendar();
    const command = buildCreateCommand(fields);
    const { eventId } = await calendar.runCommand(command);
    const events = await calendar.listEvents();
    expect(events).toMatchObject([{ eventId, canEdit: true }]);
    expect(getEventFields(events[0])).toEqual(command.fields);

    const { times, rule, guests, ...sourceFields } = command.fields;
    const attendees = guests.map((email) => ({ email, response: 'needsAction' }));
    expect(await calendar.listSourceEvents()).toMatchObject([
      { ...sourceFields, attendees, start: times.start, end: times.end },
    ]);
  });

  test.each(FIELD_CASES)('updates an event to %s and changes nothing else', async (_, changes) => {
    const calendar = await openCalendar([{ ...SINGLE_EVENT, ...MEETING_PROPERTIES }]);
    const [event] = await calendar.listEvents();
    const result = await calendar.runCommand(buildUpdateCommand(event, changes));
    expect(result).toEqual({ eventId: event.eventId });
    const events = await calendar.listEvents();
    expect(events.map(getEventFields)).toEqual([{ ...getEventFields(event), ...changes }]);

    const { meetingUrl, extension } = MEETING_PROPERTIES;
    const attendees = (changes.guests ?? [GUEST]).map((email) => ({
      email,
      // A provider may ask the guests again when the time changes.
      ...(email === GUEST && !changes.times && { response: 'accepted' }),
    }));
    expect(await calendar.listSourceEvents()).toMatchObject([{ meetingUrl, extension, attendees }]);
  });

  test('turns an all-day event into a timed one', async () => {
    const calendar = await openCalendar([
      { title: 'Fair', start: '2027-03-10', end: '2027-03-11' },
    ]);
    const [event] = await calendar.listEvents();
    await calendar.runCommand(
      buildUpdateCommand(event, { times: createTimes('2027-03-10T09:00') }),
    );
    await expectEvents(calendar, ['03-10T09:00 Fair']);
  });

  test('deletes an event, and accepts a second deletion', async () => {
    const calendar = await openCalendar([SINGLE_EVENT]);
    const [event] = await calendar.listEvents();
    expect(await calendar.runCommand(buildDeleteCommand(event))).toEqual({ eventId: null });
    await expectEvents(calendar, []);
    expect(await calendar.runCommand(buildDeleteCommand(event))).toEqual({ eventId: null });
  });

  test.each([
    ['create', () => buildCreateCommand()],
    ['update', (event) => buildUpdateCommand(event, { title: 'Audit' })],
    ['delete', buildDeleteCommand],
  ])('refuses to %s an event in a read-only calendar', async (_, buildCommand) => {
    const calendar = await openCalendar([SINGLE_EVENT], { writable: false });
    const [event] = await calendar.listEvents();
    const run = calendar.runCommand(buildCommand(event));
    await expect(run).rejects.toMatchObject({ reason: 'readOnly' });
    await expectEvents(calendar, ['02-02T09:00 Review']);
  });

  test("refuses to edit another organiser's meeting", async () => {
    const calendar = await openInvitation(SINGLE_EVENT);
    const [event] = await calendar.listEvents();
    expect([event.canEdit, getOwnResponse(event)]).toEqual([false, 'needsAction']);
    const run = calendar.runCommand(buildUpdateCommand(event, { title: 'Audit' }));
    await expect(run).rejects.toMatchObject({ reason: 'readOnly' });
  });

  test.each(['accepted', 'tentative', 'declined'])(
    'replies %s to an invitation',
    async (response) => {
      const calendar = await openInvitation(SINGLE_EVENT);
      const [event] = await calendar.listEvents();
      await calendar.runCommand(buildReplyCommand(event, response));
      const events = await calendar.listEvents();
      // Outlook removes a declined meeting from the calendar.
      const eventCount = response === 'declined' ? events.length : 1;
      expect(events.map(getOwnResponse)).toEqual(Array(eventCount).fill(response));
      expect(await calendar.listResponses(calendar.email)).toEqual(
        Array(eventCount).fill(response),
      );
      expect(await calendar.listResponses(GUEST)).toEqual(Array(eventCount).fill('tentative'));
    },
  );

  test.each([
    ['this', ['needsAction', 'accepted', 'needsAction', 'needsAction']],
    ['all', ['accepted', 'accepted', 'accepted', 'accepted']],
  ])('replies to a series with scope %s', async (scope, expectedResponses) => {
    const calendar = await openInvitation(WEEKLY_SERIES);
    const events = await calendar.listEvents();
    await calendar.runCommand(buildReplyCommand(events[1], 'accepted', scope));
    expect(await calendar.listResponses(calendar.email)).toEqual(expectedResponses);
    expect((await calendar.listEvents()).map(getOwnResponse)).toEqual(expectedResponses);
  });
}
