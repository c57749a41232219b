import { getInstant } from '../pages/accounts.js';
import {
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getHeading,
  getRegion,
  getTextbox,
} from '../pages/app.js';
import {
  createSeedMessage,
  expectServerFolder,
  expectSubjects,
  getMessageFrame,
  getMessagePane,
  getMessageRow,
  leaveAndReturn,
  listSubjects,
  openMailbox,
  openMessage,
  test,
} from '../pages/mail.js';

const createMessages = (...subjects) =>
  subjects.map((subject, index) => createSeedMessage(subject, index + 1));

/** Drags from the middle of a row, by touch where the browser has it. */
async function dragRow(page, subject, { dx = 0, dy = 0 }) {
  const box = await getMessageRow(page, subject).boundingBox();
  const getPoint = (fraction) => ({
    x: box.x + box.width / 2 + dx * (fraction - 0.5),
    y: box.y + box.height - 12 + dy * fraction,
  });
  if (await page.evaluate(() => navigator.maxTouchPoints === 0)) {
    await page.mouse.move(getPoint(0).x, getPoint(0).y);
    await page.mouse.down();
    await page.mouse.move(getPoint(1).x, getPoint(1).y, { steps: 20 });
    return page.mouse.up();
  }
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= 20; step += 1) await sendTouch('touchMove', [getPoint(step / 20)]);
  return sendTouch('touchEnd', []);
}

async function chooseActions(page, subjects, ...names) {
  for (const subject of subjects) await getCheckbox(page, `Select ${subject}`).click();
  await getButton(page.getByRole('toolbar'), 'More actions').click();
  for (const name of names) await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('swipes and selections change messages on the server, with Undo', async ({
  page,
  openInbox,
  connectMailbox,
}) => {
  await openInbox(page);
  await expect(getHeading(page, 'No mail account yet')).toBeVisible();
  const messages = createMessages('Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo');
  const mailbox = await connectMailbox('imap', { messages, folders: ['Receipts'] });
  await expect(page.getByRole('tab', { name: 'Mail, 5 unread' })).toBeVisible();

  await dragRow(page, 'Alpha', { dx: -250 });
  await expectSubjects(page, ['Bravo', 'Charlie', 'Delta', 'Echo']);
  await getButton(page, 'Undo').click();
  await expectSubjects(page, ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo']);
  await dragRow(page, 'Alpha', { dx: 150 });
  await expect(page.getByRole('main').getByText('4 unread')).toBeVisible();
  await expect(getMessagePane(page)).toBeHidden();
  await dragRow(page, 'Bravo', { dx: -120 });
  await getButton(page, 'Delete').first().click();
  await expectSubjects(page, ['Alpha', 'Charlie', 'Delta', 'Echo']);

  await chooseActions(page, ['Alpha'], 'Flag');
  await chooseActions(page, ['Alpha', 'Charlie'], /^Move/, 'Receipts');
  await chooseActions(page, ['Delta'], 'Mark as junk');
  await getCheckbox(page, 'Select Echo').click();
  await expectAccessible(page);
  await getButton(page.getByRole('toolbar'), 'Archive').click();
  await expect(getHeading(page, 'Nothing in Inbox')).toBeVisible();

  await leaveAndReturn(page);
  await expectServerFolder(mailbox, 'archive', [{ subject: 'Echo' }]);
  await expectServerFolder(mailbox, 'trash', [{ subject: 'Bravo' }]);
  await expectServerFolder(mailbox, 'junk', [{ subject: 'Delta' }]);
  await expectServerFolder(mailbox, 'Receipts', [
    { subject: 'Alpha', unread: false, flagged: true },
    { subject: 'Charlie', unread: true, flagged: false },
  ]);
  await openMailbox(page, 'Receipts');
  await expect(page).toHaveURL(/account/);
  await page.reload();
  await expectScreen(page, 'Receipts');
  await expectSubjects(page, ['Alpha', 'Charlie']);
});

test('pages, filters and searches accounts of different volume', async ({
  page,
  openInbox,
  connectMailbox,
}) => {
  const busyMessages = Array.from({ length: 70 }, (_, index) =>
    createSeedMessage(`Busy ${index}`, 2 * index + 2, { unread: false }),
  );
  const longText = `${'Some filler. '.repeat(40)}The password is marzipan.`;
  await connectMailbox('google', { messages: busyMessages });
  await connectMailbox('imap', {
    messages: [
      createSeedMessage('Café booking', 3),
      createSeedMessage('Quiet and old', 139, { unread: false }),
      createSeedMessage('Filed away', 9_000, { folder: 'archive', text: longText }),
    ],
  });
  await openInbox(page);
  await expect
    .poll(async () => (await listSubjects(page)).slice(0, 3))
    .toEqual(['Busy 0', 'Café booking', 'Busy 1']);
  await getMessageRow(page, 'Busy 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect((await listSubjects(page)).slice(-3)).toEqual(['Busy 68', 'Quiet and old', 'Busy 69']);
  }).toPass();

  await getCheckbox(page, 'example.test').click();
  await expectSubjects(page, ['Café booking', 'Quiet and old']);
  await getCheckbox(page, 'Unread').click();
  await expectSubjects(page, ['Café booking']);
  const pane = await openMessage(page, 'Café booking');
  await expect(page.getByRole('tab', { name: 'Mail', exact: true })).toBeAttached();
  await expectSubjects(page, ['Café booking']);
  await getButton(pane, 'Close').click();
  await expectSubjects(page, []);
  await getCheckbox(page, 'Unread').click();

  await getButton(page, 'Search').or(page.getByRole('searchbox')).click();
  await page.getByRole('searchbox').fill('CAFE');
  await expectSubjects(page, ['Café booking']);
  await page.getByRole('searchbox').fill('marzipan');
  await expectSubjects(page, ['Filed away']);
  await page.getByRole('searchbox').fill('nougat');
  await expect(getHeading(page, 'No matches')).toBeVisible();
});

test('shows changes from another client, and names an account that needs reconnecting', async ({
  page,
  hasTouch,
  openInbox,
  connectMailbox,
}) => {
  const mailbox = await connectMailbox('microsoft', { messages: createMessages('Alpha', 'Bravo') });
  await page.clock.install();
  await openInbox(page);
  await expectSubjects(page, ['Alpha', 'Bravo']);

  await mailbox.call('changeMessage', { subject: 'Alpha', changes: { folder: 'archive' } });
  await (hasTouch
    ? dragRow(page, 'Bravo', { dy: 120 })
    : getButton(page, 'Check for mail').click());
  await expectSubjects(page, ['Bravo']);
  await mailbox.call('addMessages', { messages: [createSeedMessage('Charlie', 0)] });
  await page.clock.fastForward('01:05');
  await expectSubjects(page, ['Charlie', 'Bravo']);

  await mailbox.call('revokeAccess');
  await getButton(page, 'Check for mail').click();
  await expect(page.getByRole('alert')).toHaveText(`“${mailbox.address}” needs reconnecting.`);
  await expectSubjects(page, ['Charlie', 'Bravo']);
});

test('reads and archives saved mail offline, starting from Today', async ({
  page,
  signInOnTuesday,
  connectMailbox,
  setBackendReachable,
}) => {
  const mailbox = await connectMailbox('imap', { messages: createMessages('Alpha', 'Bravo') });
  const bodiesFetched = page.waitForResponse(
    (response) => response.request().postData()?.includes('"type":"messages"') ?? false,
  );
  await signInOnTuesday(page);
  await (await bodiesFetched).finished();
  await expect(getHeading(page, 'Unread mail, 2')).toBeVisible();
  await expectAccessible(page);

  await setBackendReachable(page, false);
  await page.reload();
  await getRegion(page, 'Unread mail').getByRole('button', { name: 'Alpha' }).click();
  await expect(getMessageFrame(page).getByText('Text of Alpha')).toBeVisible();
  await getButton(getMessagePane(page), 'Archive').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.goto('/mail');
  await expect(page.getByText('Offline. Showing saved mail.')).toBeVisible();
  await expectSubjects(page, ['Bravo']);

  await setBackendReachable(page, true);
  await expectServerFolder(mailbox, 'archive', [{ subject: 'Alpha', unread: false }]);
  await expect(page.getByText('Offline. Showing saved mail.')).toBeHidden();
});

test('a snoozed message returns at its time on another device', async ({
  page,
  openInbox,
  openDevice,
  connectMailbox,
}) => {
  await connectMailbox('imap', { messages: createMessages('Alpha', 'Bravo') });
  await openInbox(page);
  await chooseActions(page, ['Bravo'], 'Snooze');
  const sheet = getDialog(page, 'Snooze until');
  await getTextbox(sheet, 'Time').fill('25:00');
  await getButton(sheet, 'Snooze').click();
  await expect(sheet).toContainText('Enter a time such as');
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'This evening' }).click();
  await expectSubjects(page, ['Alpha']);
  await openMailbox(page, 'Snoozed');
  await expect(getMessageRow(page, 'Bravo')).toContainText(/Today, 6:00\sPM/);
  await expectSyncStatus(page, 'Synced');

  const otherPage = await openInbox(await openDevice());
  await expectSubjects(otherPage, ['Alpha']);
  await otherPage.clock.setSystemTime(Date.parse(getInstant(0, '18:00')));
  await leaveAndReturn(otherPage);
  await expectSubjects(otherPage, ['Bravo', 'Alpha']);
});
