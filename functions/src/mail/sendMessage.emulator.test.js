import { randomUUID } from 'node:crypto';
import { write } from 'firebase-functions/logger';
import { dependencies } from '../calendar/testSupport/connectTestAccount.js';
import { openMailAdapter } from '../providers/openMailAdapter.js';
import { getOutcome } from '../testSupport/backendClient.js';
import { sendMessage } from './sendMessage.js';
import { connectTestMailbox } from './testSupport/connectTestMailbox.js';
import { createOutgoingMessage } from './testSupport/createOutgoingMessage.js';

jest.mock('firebase-functions/logger');
jest.mock('../providers/openMailAdapter.js');

test("an adapter's unexpected error closes it, logs no content and is outcomeUnknown", async () => {
  const { user, accountId } = await connectTestMailbox('imap');
  const message = createOutgoingMessage();
  const adapter = { sendMessage: jest.fn(), close: jest.fn() };
  adapter.sendMessage.mockRejectedValue(new TypeError(message.subject));
  openMailAdapter.mockResolvedValue(adapter);

  const command = { uid: user.uid, accountId, commandId: randomUUID(), message };
  expect(await getOutcome(sendMessage(dependencies, command))).toBe('outcomeUnknown');
  expect(adapter.close).toHaveBeenCalledTimes(1);
  expect(write.mock.calls).toMatchObject([[{ message: 'sendFailed' }]]);
  expect(JSON.stringify(write.mock.calls)).not.toContain(message.subject);
});
