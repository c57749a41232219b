import { expect, getButton, getDialog, getTextbox } from './app.js';
import { leaveAndReturn } from './mail.js';

export const getRecipientInput = (editor, name) =>
  editor.getByRole('combobox', { name, exact: true });

/** Asserts the sends, oldest first, that a stand-in's account has accepted. */
export const expectDeliveries = (mailbox, deliveries) =>
  expect.poll(() => mailbox.call('listDeliveries')).toMatchObject(deliveries);

/** Opens the editor on a new message, fills it and returns it. */
export async function writeMessage(page, { to, subject, text = `Text of ${subject}` }) {
  await getButton(page, 'New message').click();
  const editor = getDialog(page, 'New message');
  await getRecipientInput(editor, 'To').fill(to);
  await getTextbox(editor, 'Subject').fill(subject);
  await getTextbox(editor, 'Message').fill(text);
  return editor;
}

export async function attachFiles(page, contentsByName) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Attach files').click(),
  ]);
  await chooser.setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    })),
  );
}

/** Sends the open draft without waiting for Undo to end. */
export async function sendAtOnce(page) {
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(page).not.toHaveURL(/\/draft\//);
  await leaveAndReturn(page);
}
