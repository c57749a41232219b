/** Returns a MailAddress without a name for each address. */
export const createRecipients = (...addresses) =>
  addresses.map((address) => ({ name: '', address }));

/** Returns an attachment of an outgoing or seed message. */
export const createFile = (name, content, contentType = 'application/octet-stream') => ({
  name,
  contentType,
  content: Buffer.from(content).toString('base64'),
});

/** Returns a complete OutgoingMessage. */
export const createOutgoingMessage = (fields) => ({
  senderName: 'Sam Reed',
  to: [{ name: 'Ana Ruiz', address: 'ana@example.org' }],
  cc: [],
  bcc: [],
  subject: 'Lunch',
  text: 'See you at 9',
  thread: null,
  quote: null,
  source: null,
  attachments: [],
  invitationReply: null,
  ...fields,
});
