import { parseInvitation } from '@daysheaf/formats/invitations';
import { selectOccurrenceReader } from '../../index.js';
import { createMailDevice } from '../testSupport/mailDevices.js';
import { advanceTime, useFakeTime } from '../testSupport/testDevices.js';
import { answerInvitation, selectInvitationState } from './invitations.js';

const MARCH = { fromMs: Date.parse('2027-03-01'), toMs: Date.parse('2027-04-01'), timeZone: 'UTC' };

function createInvitation(title, start, { method = 'REQUEST', lines = [] } = {}) {
  const calendarText = [
    'BEGIN:VCALENDAR',
    `METHOD:${method}`,
    'BEGIN:VEVENT',
    `UID:${title}@example.org`,
    `SUMMARY:${title}`,
    `DTSTART:202703${start}00Z`,
    'DURATION:PT1H',
    'ORGANIZER:mailto:desk@example.org',
    ...lines,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
  return parseInvitation(calendarText, { timeZone: 'UTC' });
}

async function createInvitedDevice() {
  const { device, mailbox } = await createMailDevice({});
  return {
    mailbox,
    getState: (invitation) => device.select(selectInvitationState, invitation),
    listStarts: () =>
      device
        .select(selectOccurrenceReader)(MARCH)
        .occurrences.map(({ start }) => start.slice(8, 16)),
    async sendAnswer(invitation, response) {
      await device.run(answerInvitation({ message: mailbox, invitation, response }));
      await advanceTime();
    },
  };
}

useFakeTime();

test('a reply is mailed, and an own calendar follows the accepted event', async () => {
  const { mailbox, getState, listStarts, sendAnswer } = await createInvitedDevice();
  const invitation = createInvitation('Choir', '10T1000');
  await sendAnswer(invitation, 'accepted');
  expect(getState(invitation)).toMatchObject({ response: 'accepted', conflicts: [] });

  const movedInvitation = createInvitation('Choir', '10T1030');
  expect(getState(movedInvitation)).toMatchObject({ response: null, conflicts: [] });
  await sendAnswer(movedInvitation, 'tentative');
  expect(listStarts()).toEqual(['10T10:30']);

  await sendAnswer(createInvitation('Choir', '12T1800'), 'declined');
  expect(listStarts()).toEqual([]);
  expect(mailbox.sentMessages).toMatchObject(
    ['accepted', 'tentative', 'declined'].map((response) => ({
      to: [{ address: 'desk@example.org' }],
      invitationReply: { response },
    })),
  );
});

test('only an overlapping event is a conflict', async () => {
  const { getState, sendAnswer } = await createInvitedDevice();
  await sendAnswer(createInvitation('Choir', '10T1000'), 'accepted');
  expect(getState(createInvitation('Lunch', '10T1059')).conflicts).toMatchObject([
    { title: 'Choir' },
  ]);
  expect(getState(createInvitation('Lunch', '10T1100')).conflicts).toEqual([]);
});

test('a reply to one moved occurrence keeps the rest of its series', async () => {
  const { listStarts, sendAnswer } = await createInvitedDevice();
  const lines = ['RRULE:FREQ=WEEKLY;COUNT=3'];
  await sendAnswer(createInvitation('Choir', '10T1000', { lines }), 'accepted');
  const moveOccurrence = (from, to) =>
    createInvitation('Choir', to, { lines: [`RECURRENCE-ID:202703${from}00Z`] });

  await sendAnswer(moveOccurrence('17T1000', '18T0900'), 'accepted');
  await sendAnswer(moveOccurrence('24T1000', '25T0900'), 'declined');
  expect(listStarts()).toEqual(['10T10:00', '18T09:00']);
});
