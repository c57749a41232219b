import { getOrigin } from '../../dev/ports.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import { expect, getButton } from '../pages/app.js';
import {
  createSeedMessage,
  expectServerFolder,
  getMessageFrame,
  getMessageRow,
  openMessage,
  test,
} from '../pages/mail.js';

test.use({ viewport: { width: 1280, height: 800 } });

test('the next message inherits neither allowed images nor the scroll position', async ({
  page,
  openInbox,
  connectMailbox,
}) => {
  const getImageUrl = (subject) => `${getOrigin(getStackPorts().web)}/favicon.ico?${subject}`;
  const messages = ['First', 'Second'].map((subject, index) =>
    createSeedMessage(subject, 1 + index, {
      html: `<img src="${getImageUrl(subject)}">${'<p>Line</p>'.repeat(60)}<p>End of ${subject}</p>`,
    }),
  );
  const mailbox = await connectMailbox('imap', { messages });
  await openMessage(await openInbox(page), 'First');
  const frame = getMessageFrame(page);
  await getButton(page, 'Show images').click();
  await expect(frame.locator('img')).toHaveAttribute('src', getImageUrl('First'));
  await frame.getByText('End of First').scrollIntoViewIfNeeded();

  const pane = await openMessage(page, 'Second');
  await expect(frame.getByText('End of Second')).toBeAttached();
  await expect(frame.locator('img')).toHaveAttribute('src', /^data:/);
  await expect(pane.getByRole('heading', { name: 'Second' })).toBeInViewport();
  await expectServerFolder(mailbox, 'inbox', [{ unread: false }, { unread: false }]);

  await getButton(pane, 'Archive').click();
  await expect(getMessageRow(page, 'Second')).toBeHidden();
  await expect(frame.getByText('End of First')).toBeAttached();
});

test('a search shows its first match in a list that was scrolled', async ({
  page,
  openInbox,
  connectMailbox,
}) => {
  const messages = Array.from({ length: 40 }, (_, index) =>
    createSeedMessage(`${index % 2 === 0 ? 'Even' : 'Odd'} ${index}`, 1 + index),
  );
  await connectMailbox('imap', { messages });
  await getMessageRow(await openInbox(page), 'Even 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(getMessageRow(page, 'Odd 39')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox').fill('odd');
  await expect(getMessageRow(page, 'Odd 1')).toBeInViewport({ ratio: 1 });
  await openMessage(page, 'Odd 3');
  await expect(getMessageFrame(page).getByText('Text of Odd 3')).toBeVisible();
});
