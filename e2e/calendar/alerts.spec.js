import { createSeedEvent, getDate, getInstant, test } from '../pages/accounts.js';
import {
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getNotification,
  listPendingRequests,
} from '../pages/app.js';
import { leaveAndReturn } from '../pages/mail.js';

const listPlannedTitles = async (page) =>
  (await listPendingRequests(page)).map(({ title }) => title);

async function moveClockTo(page, time) {
  await page.clock.setSystemTime(Date.parse(getInstant(0, time)));
  await leaveAndReturn(page);
}

test('an alert shows a card, snoozes, and opens its occurrence', async ({
  page,
  seedAccount,
  signIn,
}) => {
  const fields = {
    calendarId: 'default',
    title: 'Choir',
    location: 'Town hall',
    start: `${getDate(-7)}T11:00:00`,
    end: `${getDate(-7)}T12:00:00`,
    recurrence: { rules: ['FREQ=WEEKLY'], hasNominalDuration: false },
    alerts: [15],
  };
  await seedAccount({ records: [{ collection: 'events', id: 'choir', fields }] });
  await signIn(page, { deviceTimeMs: Date.parse(getInstant(0, '10:05')) });
  await expect.poll(() => listPlannedTitles(page)).toContain('Choir');

  const card = getNotification(page, 'Choir');
  await moveClockTo(page, '10:45');
  await expect(card).toContainText(/11:00.* – 12:00.* · Town hall/);
  await expectAccessible(page);
  await getButton(card, 'Snooze').click();
  await expect(card).toBeHidden();

  await moveClockTo(page, '10:56');
  await card.getByText('Choir').click();
  await expect(getDialog(page, 'Event')).toContainText('15 minutes before');
  await expect(page).toHaveURL(new RegExp(`choir\\?occurrence=${getDate(0).replaceAll('-', '')}`));
  await expect(card).toBeHidden();
});

test('a connected calendar’s alert opens its event', async ({
  page,
  signInOnTuesday,
  createSource,
}) => {
  const events = [createSeedEvent('Review', 0, { alerts: [30] })];
  const source = await createSource('Google', { events });
  await signInOnTuesday(page);
  await source.connect(page);
  await expect.poll(() => listPlannedTitles(page)).toContain('Review');

  await moveClockTo(page, '10:30');
  await getNotification(page, 'Review').getByText('Review').click();
  await expect(getDialog(page, 'Event')).toContainText('30 minutes before');
});
