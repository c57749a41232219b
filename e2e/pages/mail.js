import { MINUTE_MS } from '@daysheaf/config';
import { getInstant, test as accountTest } from './accounts.js';
import { expect, expectScreen, getButton, getDialog } from './app.js';

const SIGN_IN_MS = Date.parse(getInstant(0, '10:05'));

/** Creates a message for a stand-in that arrived `ageMinutes` before the device signed in. */
export const createSeedMessage = (subject, ageMinutes = 1, fields = {}) => ({
  from: 'Front Desk <desk@example.org>',
  subject,
  text: `Text of ${subject}`,
  receivedAt: SIGN_IN_MS - ageMinutes * MINUTE_MS,
  ...fields,
});

export const getMessageRow = (page, subject) =>
  page.getByRole('button', { name: `, ${subject}, ` });
export const getMessagePane = (page) => getDialog(page, 'Message');
export const getMessageFrame = (page) =>
  getMessagePane(page).locator('iframe').first().contentFrame();

/** Resolves to the subjects of the mounted rows, in order. */
export const listSubjects = (page) =>
  page
    .getByRole('checkbox', { name: /^Select / })
    .evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel.replace('Select ', '')));

export const expectSubjects = (page, subjects) =>
  expect.poll(() => listSubjects(page)).toEqual(subjects);

/** Asserts the messages, newest first, that a stand-in's mailbox holds in a folder. */
export const expectServerFolder = (mailbox, folder, messages) =>
  expect.poll(() => mailbox.call('listMessages', { folder })).toMatchObject(messages);

export async function openMessage(page, subject) {
  await getMessageRow(page, subject).click({ position: { x: 10, y: 50 } });
  await expect(getMessageFrame(page).locator('body')).toBeAttached();
  return getMessagePane(page);
}

export async function openMailbox(page, name) {
  await getButton(page, 'Mailboxes').click();
  await getDialog(page, 'Mailboxes')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
  await expectScreen(page, name);
}

/** Hides and shows the tab, which ends Undo and sends the held commands. */
export const leaveAndReturn = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

export const test = accountTest.extend({
  /** Signs a page in and opens its inbox. The user exists before the test starts. */
  openInbox: ({ signInOnTuesday }, use) =>
    use(async (page) => {
      await signInOnTuesday(page);
      await page.getByRole('tab', { name: 'Mail' }).click();
      await expectScreen(page, 'Inbox');
      return page;
    }),
});
