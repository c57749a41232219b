import { HOUR_MS } from '@daysheaf/config';
import { createSeedEvent, getInstant, test } from '../pages/accounts.js';
import {
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getDialog,
  getRadio,
  getRegion,
  getTextbox,
  openTab,
} from '../pages/app.js';
import { chooseOption, editEvent, getEventRows } from '../pages/calendar.js';
import { dragEvent, openCalendar } from '../pages/calendarGrid.js';

const GUEST = { email: 'finance@example.test', response: 'accepted' };

for (const provider of ['Google', 'Outlook', 'iCloud', 'CalDAV']) {
  test(`an event that is created, moved and deleted arrives at ${provider}`, async ({
    page,
    signInOnTuesday,
    createSource,
  }) => {
    const source = await createSource(provider);
    await source.connect(await signInOnTuesday(page));
    await openTab(page, 'Calendar');

    await getButton(page, 'New event').click();
    await getTextbox(page, 'Title').fill('Site visit');
    await chooseOption(page, 'Calendar', /^Team/);
    await getTextbox(page, 'Start time').fill('1pm');
    await getTextbox(page, 'Location').fill('Depot; gate 2');
    await getButton(page, 'Save').click();
    const event = { title: 'Site visit', location: 'Depot; gate 2' };
    await source.expectEvents([
      { ...event, start: getInstant(0, '13:00'), end: getInstant(0, '14:00') },
    ]);
    await expectSyncStatus(page, 'Synced');

    await dragEvent(getEventRows(page, 'Site visit'), { days: 1, minutes: 30 });
    await source.expectEvents([
      { ...event, start: getInstant(1, '13:30'), end: getInstant(1, '14:30') },
    ]);

    await getEventRows(page, 'Site visit, 1:30 PM').click();
    await getButton(page, 'Delete event').click();
    await source.expectEvents([]);
    await expectSyncStatus(page, 'Synced');
    await expect(getEventRows(page, 'Site visit')).toHaveCount(0);
  });
}

test('a drag offers Undo, but asks first when guests would be notified', async ({
  page,
  signInOnTuesday,
  createSource,
}) => {
  const meeting = { attendees: [GUEST], meetingUrl: 'https://meet.google.com/abc-defg-hij' };
  const events = [createSeedEvent('Focus time', 0), createSeedEvent('Budget review', 1, meeting)];
  const source = await createSource('Google', { events });
  await source.connect(await signInOnTuesday(page));
  await openTab(page, 'Calendar');

  await dragEvent(getEventRows(page, 'Focus time'), { minutes: 60 });
  await getButton(page, 'Undo').click();
  await dragEvent(getEventRows(page, 'Budget review'), { minutes: 60 });
  const question = getDialog(page, 'Reschedule this event?');
  await expect(question).toContainText('finance@example.test will be notified.');
  await getButton(question, 'Cancel').click();
  await dragEvent(getEventRows(page, 'Budget review, 11:00 AM'), { minutes: 30 });
  await getButton(question, 'Reschedule').click();

  await source.expectEvents([
    { title: 'Focus time', start: getInstant(0, '11:00') },
    { title: 'Budget review', start: getInstant(1, '11:30'), ...meeting },
  ]);
});

test('an invitation is answered and joined, but not edited', async ({
  page,
  email,
  signInOnTuesday,
  createSource,
}) => {
  const meetingUrl = 'https://teams.microsoft.com/l/meetup-join/1';
  const invitation = {
    organiser: 'design@example.test',
    attendees: [{ email }],
    meetingUrl,
    notes: 'Read https://example.test/plan, not file:///plan or javascript:alert(1).',
  };
  const source = await createSource('Outlook', {
    events: [createSeedEvent('Roadmap', 0, invitation)],
  });
  await source.connect(await signInOnTuesday(page));
  await openTab(page, 'Today');
  await getEventRows(page, 'Roadmap').click();
  await expect(page).toHaveURL(/external-event/);
  await page.reload();
  await expect(getDialog(page, 'Event')).toContainText('Organiser');
  await expect(getButton(page, 'Edit event')).toBeHidden();
  await expectAccessible(page);

  await getRadio(page, 'Maybe').click();
  await source.expectEvents([{ attendees: [{ email, response: 'tentative' }] }]);
  await expect(getRadio(page, 'Maybe')).toBeChecked();

  await page.evaluate(() => (window.open = (url) => (window.openedUrl = url)));
  await getButton(page, 'Join').click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(meetingUrl);
  await page.getByRole('link').press('Enter');
  expect(await page.evaluate(() => window.openedUrl)).toBe('https://example.test/plan');
});

test('offline edits survive a reload, and never overwrite a change at the source silently', async ({
  page,
  email,
  signInOnTuesday,
  createSource,
  setBackendReachable,
}) => {
  const events = [createSeedEvent('Audit', 0), createSeedEvent('Workshop', 1)];
  const source = await createSource('iCloud', { events });
  await source.connect(await signInOnTuesday(page));
  await openTab(page, 'Calendar');
  await expect(getEventRows(page, '(Audit|Workshop)')).toHaveCount(2);

  await setBackendReachable(page, false);
  await editEvent(page, 'Audit', { Location: 'Room 1' });
  await editEvent(page, 'Workshop', { Notes: 'Bring a laptop' });
  for (const title of ['Audit', 'Workshop']) {
    await source.call('changeEvent', { title, changes: { location: 'Room 9' } });
  }
  await expect(getDialog(page, 'Edit event')).toBeHidden();
  await expect(page).not.toHaveURL(/external-event/);
  await page.reload();
  await expectSyncStatus(page, 'Offline, 2 pending');
  await expect(page.getByRole('status').filter({ hasText: /^Offline\./ })).toBeVisible();
  await expect(getEventRows(page, 'Audit.*aiting to sync')).toBeVisible();

  await setBackendReachable(page, true);
  const workshop = { location: 'Room 9', notes: 'Bring a laptop' };
  await source.expectEvents([{ location: 'Room 9' }, workshop]);
  await getButton(page, 'Review').click();
  await expect(getDialog(page, 'Unsaved changes')).toContainText(/Room 1.*Room 9/s);
  await expectAccessible(page);
  await getButton(page, 'Apply anyway').click();
  await source.expectEvents([{ location: 'Room 1' }, workshop]);
  await expectSyncStatus(page, 'Synced');

  await setBackendReachable(page, false);
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await page.goto('/today');
  await expect(getRegion(page, 'Schedule')).toContainText(`“${email}” was last updated`);
  await expect(page.getByText('No events today')).toHaveCount(0);
});

test('a month outside the synced window is fetched when it is opened', async ({
  page,
  signInOnTuesday,
  createSource,
}) => {
  const event = createSeedEvent('Lease ends', 700);
  const source = await createSource('Outlook', { events: [event] });
  await source.connect(await signInOnTuesday(page));
  await openCalendar(page, 'month', event.start.slice(0, 10));
  await expect(getEventRows(page, 'Lease ends')).toBeVisible();
});
