import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectSyncStatus,
  getSwitch,
} from '../pages/app.js';
import {
  createSeedMessage,
  expectSubjects,
  getMessagePane,
  leaveAndReturn,
  test,
} from '../pages/mail.js';

const listShownRequests = (page) =>
  page.evaluate(() =>
    window.daysheafFakes.notifier.calls
      .filter(({ method, request }) => method === 'schedule' && request.kind === 'mail')
      .map(({ request }) => request),
  );

test('new mail notifies once and opens, except in an account that is switched off', async ({
  page,
  openInbox,
  connectMailbox,
}) => {
  await openInbox(page);
  const muted = await connectMailbox('imap', { messages: [createSeedMessage('Old A', 8)] });
  const other = await connectMailbox('google', { messages: [createSeedMessage('Old B', 9)] });
  await expectSubjects(page, ['Old A', 'Old B']);

  await chooseMenuItem(page, 'Settings');
  await expect(page.getByText(/New mail can be up to 5 minutes late/)).toBeVisible();
  const mutedSwitch = getSwitch(page, `Mail notifications for ${muted.address}`);
  await mutedSwitch.click();
  await expect(mutedSwitch).not.toBeChecked();
  await expectAccessible(page);

  await muted.call('addMessages', { messages: [createSeedMessage('Quiet', 2)] });
  await other.call('addMessages', { messages: [createSeedMessage('Parcel', 1)] });
  await leaveAndReturn(page);
  await expect(page.getByRole('tab', { name: 'Mail, 4 unread' })).toBeVisible();
  await expect
    .poll(() => listShownRequests(page))
    .toMatchObject([{ title: 'Front Desk', body: 'Parcel', trigger: null }]);

  await page.reload();
  await expectSyncStatus(page, 'Synced');
  await expect(mutedSwitch).not.toBeChecked();
  await other.call('addMessages', { messages: [createSeedMessage('Ticket', 0)] });
  await leaveAndReturn(page);
  await expect.poll(() => listShownRequests(page)).toMatchObject([{ body: 'Ticket' }]);

  const [request] = await listShownRequests(page);
  await page.evaluate((response) => window.daysheafFakes.notifier.respond(response), {
    action: 'open',
    request,
  });
  await expect(getMessagePane(page).getByRole('heading', { name: 'Ticket' })).toBeVisible();
});
