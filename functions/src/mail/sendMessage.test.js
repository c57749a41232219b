import { randomUUID } from 'node:crypto';
import { sendMessage } from './sendMessage.js';
import { createOutgoingMessage } from './testSupport/createOutgoingMessage.js';

jest.mock('../callables/logError.js', () => ({}));
jest.mock('./runWithMailAdapter.js', () => ({
  readMailAccount: async () => ({ address: 'user@example.test' }),
  runWithMailAdapter: (dependencies, accountKey, operation) =>
    operation({ sendMessage: async () => ({ rejectedAddresses: [], isCopyMissing: true }) }),
}));

test('a send without a Sent copy gives sentWithoutCopy', async () => {
  const command = { commandId: randomUUID(), message: createOutgoingMessage() };
  await expect(sendMessage({ clock: Date }, command)).rejects.toMatchObject({
    reason: 'sentWithoutCopy',
  });
});
