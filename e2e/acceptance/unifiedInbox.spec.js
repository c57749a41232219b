import { expect, expectAccessible } from '../pages/app.js';
import { createSeedMessage, expectSubjects, getMessageRow, test } from '../pages/mail.js';

test('Unified inbox', async ({ page, openInbox, connectMailbox }) => {
  await connectMailbox('google', {
    messages: [createSeedMessage('Third', 30), createSeedMessage('First', 10)],
  });
  await connectMailbox('microsoft', {
    messages: [createSeedMessage('Second', 20), createSeedMessage('Fourth', 40)],
  });
  await openInbox(page);

  const expectedBadges = { First: 'Gmail', Second: 'Outlook', Third: 'Gmail', Fourth: 'Outlook' };
  await expectSubjects(page, Object.keys(expectedBadges));
  for (const [subject, badge] of Object.entries(expectedBadges)) {
    await expect(getMessageRow(page, subject).getByText(badge)).toBeVisible();
  }
  await expectAccessible(page);
});
