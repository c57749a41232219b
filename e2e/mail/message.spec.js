import { createSeedEvent, getDate, getInstant } from '../pages/accounts.js';
import { expect, expectAccessible, getButton, getRadio, getRegion } from '../pages/app.js';
import { getEventRows } from '../pages/calendar.js';
import {
  createSeedMessage,
  expectSubjects,
  getMessageFrame,
  getMessagePane,
  leaveAndReturn,
  openMessage,
  test,
} from '../pages/mail.js';

function createInvitation(title, attendee, dayOffset) {
  const formatTime = (time) => getInstant(dayOffset, time).replace(/[-:]/g, '');
  const calendarText = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'METHOD:REQUEST',
    'BEGIN:VEVENT',
    `UID:${dayOffset}@example.org`,
    `DTSTART:${formatTime('11:00')}`,
    `DTEND:${formatTime('12:00')}`,
    `SUMMARY:${title}`,
    'ORGANIZER:mailto:desk@example.org',
    `ATTENDEE;RSVP=TRUE:mailto:${attendee}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
  return createSeedMessage(title, dayOffset, { calendarText });
}

test('shows a conversation with its quotes collapsed, also after a reload', async ({
  page,
  hasTouch,
  openInbox,
  connectMailbox,
}) => {
  const messageId = '<question@example.test>';
  const answerText = 'Friday suits me.\n\nOn Monday, the user wrote:\n> Which day suits you?';
  await connectMailbox('imap', {
    messages: [
      createSeedMessage('Re: Visit', 1, { references: [messageId], text: answerText }),
      createSeedMessage('Visit', 60, { messageId, folder: 'sent', text: 'Which day suits you?' }),
      createSeedMessage('Unrelated', 90),
      { ...createSeedMessage('', 120), raw: btoa('Content-Type: multipart/mixed\n\xff\n\n--') },
    ],
  });
  await openInbox(page);
  await expectSubjects(page, ['Re: Visit', 'Unrelated', '(No subject)']);
  const pane = await openMessage(page, 'Re: Visit');
  await expect(page).toHaveURL(/\/message\//);
  await page.reload();

  const frame = getMessageFrame(page);
  await expect(frame.getByText('Friday suits me.')).toBeVisible();
  await expect(frame.getByText('Which day suits you?')).toBeHidden();
  await frame.locator('summary').click();
  await expect(frame.getByText('Which day suits you?')).toBeVisible();

  const conversation = getRegion(pane, 'Rest of this conversation');
  await conversation.getByRole('button').click();
  await expect(conversation.frameLocator('iframe').getByText('Which day')).toBeVisible();
  await expectAccessible(page);

  const missingUrl = page.url().replace(/message\/[^?]+/, 'message/unknown');
  await getButton(pane, 'Archive').click();
  await expect(getMessagePane(page).getByRole('heading', { level: 3 })).toHaveText(
    hasTouch ? [] : ['Unrelated'],
  );
  await page.goto(missingUrl);
  await expect(pane).toContainText('This message was deleted');
});

test('answers an invitation through its calendar, or else by mail', async ({
  page,
  email,
  openInbox,
  connectMailbox,
}) => {
  const attendees = [{ email }];
  const event = createSeedEvent('Budget review', 1, { organiser: 'desk@example.org', attendees });
  const google = await connectMailbox('google', {
    address: email,
    calendars: [{ name: 'Team', events: [event, createSeedEvent('Dentist', 2)] }],
    messages: [createInvitation('Budget review', email, 1)],
  });
  const imap = await connectMailbox('imap', {
    messages: [createInvitation('Choir practice', `imap-${email}`, 2)],
  });
  await openInbox(page);

  const pane = await openMessage(page, 'Budget review');
  await expect(pane).toContainText(/11:00\sAM – 12:00\sPM.*No conflicts/);
  await getRadio(pane, 'Maybe').click();
  await expect
    .poll(() =>
      google.call('listInstances', { calendarName: 'Team', from: getDate(1), to: getDate(2) }),
    )
    .toMatchObject([{ attendees: expect.arrayContaining([{ email, response: 'tentative' }]) }]);
  expect(await google.call('listDeliveries')).toEqual([]);
  await getButton(pane, 'Close').click();

  await openMessage(page, 'Choir practice');
  await expect(pane).toContainText(/Conflicts with 1 event.*Dentist/);
  await getRadio(pane, 'Accept').click();
  await expectAccessible(page);
  // The reply is queued only after the calendar's parser has loaded.
  await expect
    .poll(() => leaveAndReturn(page).then(() => imap.call('listDeliveries')))
    .toMatchObject([{ recipients: ['desk@example.org'], subject: 'Accepted: Choir practice' }]);
  await expect(getRadio(pane, 'Accept')).toBeChecked();
  await getButton(pane, 'Close').click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(getEventRows(page, 'Choir practice.*Invitations')).toBeVisible();
});
